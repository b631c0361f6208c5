import {BackHandler, DeviceEventEmitter, NativeModules} from 'react-native';
import {requestMultiple} from 'react-native-permissions';
import {field, fill, launch, launchAs, meanwhile, see, seeNo, signIn, tap, title} from '../support/phone';
import {launchIntoDispatch, launchIntoDraft, reopenDraft} from '../support/steps';
import {company, fake, inNewWorld} from '../support/world';

inNewWorld();

async function launchIntoNewCustomer() {
    await launchAs(company.sales);
    await tap('Add customer');
    await fill({Name: 'Hill Poultry', Phone: '90000 11111', 'Village or town': 'Hilltop'});
}

describe('the warning on a rooted device', () => {
    const WARNING = /rooted or jailbroken/;

    test('blocks nothing, and can be dismissed', async () => {
        NativeModules.JailMonkey.isJailBroken.mockReturnValueOnce(true);
        await launch();
        see(WARNING);
        await signIn(company.sales);
        see(WARNING, /^Lake Dairy/);
        await tap('Dismiss');
        seeNo(WARNING);
    });

    test('does not show on an ordinary phone', async () => {
        await launch();
        see('Feed ERP');
        seeNo(WARNING);
    });
});

test.each([
    ['granted', 'Location: 22.56450, 72.92890', {lat: 22.5645, lng: 72.9289}],
    ['denied', /permission was denied/, {lat: null, lng: null}],
])('location is asked for only on the tap, and the customer saves when it is %s', async (answer, shown, point) => {
    jest.mocked(requestMultiple).mockClear().mockResolvedValueOnce({'android.permission.ACCESS_FINE_LOCATION': answer});
    await launchIntoNewCustomer();
    expect(requestMultiple).not.toHaveBeenCalled();
    await tap('Capture location');
    see(shown);
    await tap('Save customer');
    expect(await company.admin.all('listCustomers', {q: 'Hill'})).toMatchObject([point]);
    expect(requestMultiple).toHaveBeenCalledTimes(1);
});

describe("Android's back button", () => {
    const back = () => meanwhile(() => DeviceEventEmitter.emit('hardwareBackPress'));

    test('asks before it drops typed text, and a second press keeps it', async () => {
        await launchIntoNewCustomer();
        await back();
        see('Discard what you typed?');
        await back();
        seeNo('Discard what you typed?');
        expect(field('Name')).toHaveDisplayValue('Hill Poultry');

        await back();
        await tap('Discard');
        expect(title()).toBe('Customers');
    });

    test('closes an untouched form, and then the app', async () => {
        const exit = jest.spyOn(BackHandler, 'exitApp');
        await launchAs(company.sales);
        await tap('Add customer');
        await back();
        expect(title()).toBe('Customers');
        expect(exit).not.toHaveBeenCalled();
        await back();
        expect(exit).toHaveBeenCalledTimes(1);
    });

    test('answers an open question with no', async () => {
        await launchIntoDispatch();
        await back();
        seeNo('Confirm dispatch');
        expect(field('Quantity of Calf Starter')).toHaveDisplayValue('25');
        expect(fake.sent('dispatchOrder')).toEqual([]);
    });

    test('closes a picker first, then the order, which stays a draft', async () => {
        await launchIntoDraft();
        await tap('Add product');
        await back();
        seeNo('Close the list');
        expect(title()).toBe('New order');
        await back();
        await reopenDraft();
        see('Total: ₹10,000');
    });
});
