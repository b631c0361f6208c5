import {BackHandler} from 'react-native';
import {field, launchAs, openTab, see, seeNo, tap, title} from '../support/phone';
import {launchIntoDispatch, launchIntoDraft, reopenDraft} from '../support/steps';
import {allOrders, company, inNewWorld} from '../support/world';
import {pressBack, touch} from './standIns/keyboard';
import {launchIntoNewCustomer} from './steps';

inNewWorld();

describe("Android's Back", () => {
    test('closes the keyboard, then asks before it drops typed text, and a further press keeps it', async () => {
        await launchIntoNewCustomer();
        await touch('Name');
        await pressBack();
        seeNo('Discard what you typed?');
        await pressBack();
        see('Discard what you typed?');
        await pressBack();
        seeNo('Discard what you typed?');
        expect(field('Name')).toHaveDisplayValue('Hill Poultry');

        await pressBack();
        await tap('Discard');
        expect(title()).toBe('Customers');
    });

    test('closes an untouched form, returns to the first tab, and then leaves the app', async () => {
        const exit = jest.spyOn(BackHandler, 'exitApp');
        await launchAs(company.sales);
        await tap('Add customer');
        await pressBack();
        await openTab('Orders');
        await pressBack();
        expect(title()).toBe('Customers');
        expect(exit).not.toHaveBeenCalled();
        await pressBack();
        expect(exit).toHaveBeenCalledTimes(1);
    });

    test('answers an open question with no', async () => {
        await launchIntoDispatch();
        await pressBack();
        seeNo('Confirm dispatch');
        expect(field('Quantity of Calf Starter')).toHaveDisplayValue('25');
        expect(await allOrders()).toMatchObject([{status: 'booked'}]);
    });

    test('closes a picker first, then the order, which stays a draft', async () => {
        await launchIntoDraft();
        await tap('Add product');
        await pressBack();
        seeNo('Close the list');
        expect(title()).toBe('New order');
        await pressBack();
        await reopenDraft();
        see('Total: ₹10,000');
    });
});
