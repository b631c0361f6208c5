import {field, fill, meanwhile, openTab, restart, see, seeNo, tabs, tap, waitOutTheDeadline} from '../support/phone';
import {EXTRAS, launchIntoDraft, reopenDraft, setAirplaneMode} from '../support/steps';
import {allOrders, company, failStorageOnce, fake, inNewWorld} from '../support/world';

inNewWorld();

test('survives a restart exactly as typed, and is gone once booked', async () => {
    await launchIntoDraft({'Calf Starter': '१२', 'Layer Mash': '2,5'});
    await tap(EXTRAS);
    await fill({'Discount (₹)': '₹ 100'});
    await restart();
    await reopenDraft();
    see(/^Lake Dairy/, 'Total: ₹3,900');
    expect(field('Quantity of Calf Starter')).toHaveDisplayValue('१२');
    await tap(EXTRAS);
    expect(field('Discount (₹)')).toHaveDisplayValue('₹ 100');

    await tap('Book order');
    expect(await allOrders()).toMatchObject([{total: '3900.00'}]);
    await restart();
    await openTab('Orders');
    seeNo(/^Draft for/);
});

describe('for each customer', () => {
    beforeEach(async () => {
        await company.addCustomer({name: 'Hill Poultry'});
        await launchIntoDraft();
    });

    async function draftForHill() {
        await tap('Cancel', 'Back', /^Hill Poultry/, 'New order', 'Add product', /^Layer Mash/);
        await fill({'Quantity of Layer Mash': '5'});
    }

    test('a round without signal loses none, and each is sent only by a tap', async () => {
        await tap('Cancel');
        await setAirplaneMode(true);
        await openTab('Orders');
        await tap('New order', /^Choose customer/, /^Hill Poultry/, 'Add product', /^Layer Mash/);
        await tap(EXTRAS);
        await fill({'Quantity of Layer Mash': '5', 'Note for the warehouse': 'Back gate'});
        await restart();
        await setAirplaneMode(false);
        await openTab('Orders');
        see(/^Draft for Lake Dairy, Calf Starter, ₹10,000, Not booked/, /^Draft for Hill Poultry, Layer Mash, ₹2,000/);
        expect(fake.sent('bookOrder')).toEqual([]);

        await tap(/^Draft for Hill Poultry/, 'Book order', 'Back');
        expect(await allOrders()).toMatchObject([{customerName: 'Hill Poultry', note: 'Back gate'}]);
        seeNo(/^Draft for Hill Poultry/);
        see(/^Draft for Lake Dairy/);
    });

    test("one customer's unconfirmed booking does not hold up another's", async () => {
        fake.timeOut('bookOrder', 'before');
        await tap('Book order');
        await waitOutTheDeadline();
        await draftForHill();
        await tap('Book order');
        expect(await allOrders()).toMatchObject([{customerName: 'Hill Poultry', total: '2000.00'}]);

        await openTab('Orders');
        await tap(/^Draft for Lake Dairy.*Not confirmed/, 'Send again');
        expect(await allOrders()).toMatchObject([{customerName: 'Lake Dairy'}, {customerName: 'Hill Poultry'}]);
    });

    test('a draft written for the wrong customer moves to the right one, once that is agreed', async () => {
        await tap(EXTRAS);
        await fill({'Discount (₹)': '500', 'Note for the warehouse': 'Back gate'});
        await tap(/^Lake Dairy/, /^Hill Poultry/);
        see('Move this order to Hill Poultry?', 'Calf Starter: 40 bags', 'Discount: ₹500', 'Note: Back gate');
        await tap('Go back');
        await tap(/^Lake Dairy/, /^Hill Poultry/, 'Move it', 'Cancel');
        await openTab('Orders');
        see(/^Draft for Hill Poultry, Calf Starter, ₹9,500/);
        seeNo(/^Draft for Lake Dairy/);
    });

    test('or stays with the first, while the other starts from nothing', async () => {
        await tap(/^Lake Dairy/, /^Hill Poultry/, 'Start another order');
        see(/^Hill Poultry/, 'Total: ₹0');
        await tap('Cancel');
        await openTab('Orders');
        see(/^Draft for Lake Dairy.*₹10,000/);
    });

    test('choosing a customer who has a draft overwrites neither', async () => {
        await draftForHill();
        await tap(/^Hill Poultry/, /^Lake Dairy/, 'Open their draft');
        see('Total: ₹10,000');
        await tap('Cancel');
        await openTab('Orders');
        see(/^Draft for Lake Dairy.*₹10,000/, /^Draft for Hill Poultry.*₹2,000/);
    });

    test('the Orders tab counts them', async () => {
        await draftForHill();
        await tap('Cancel');
        expect(tabs()).toEqual(['Customers', 'Orders, 2 not booked', 'Payments']);
        await tap('New order', 'Book order');
        expect(tabs()).toContain('Orders, 1 not booked');
        expect(fake.sent('getWorkload')).toEqual([]);
    });

    test('discarding one leaves the others', async () => {
        await draftForHill();
        await tap('Discard this order', 'Discard', 'Cancel');
        await openTab('Orders');
        see(/^Draft for Lake Dairy/);
        seeNo(/^Draft for Hill Poultry/);
    });
});

test('keeps its warehouse when another is added', async () => {
    await launchIntoDraft();
    await meanwhile(() => company.addWarehouse('Annex'));
    await tap('Book order');
    expect(await allOrders()).toMatchObject([{warehouseId: company.warehouseId}]);
});

test('is not taken for blank when the storage fails to give it', async () => {
    await launchIntoDraft();
    failStorageOnce('getItem', /draft$/);
    await restart();
    see("This device's storage could not be read");
    await tap('Try again');
    await reopenDraft();
    see('Total: ₹10,000');
});
