import {field, fill, meanwhile, openTab, restart, see, seeNo, tap} from '../support/phone';
import {launchIntoDraft, reopenDraft} from '../support/steps';
import {allOrders, company, failStorageOnce, inNewWorld} from '../support/world';

inNewWorld();

test('survives a restart exactly as typed, and is gone once booked', async () => {
    await launchIntoDraft({'Calf Starter': '१२', 'Layer Mash': '2,5'});
    await fill({'Discount (₹)': '₹ 100'});
    await restart();
    await reopenDraft();
    see(/^Lake Dairy/, 'Total: ₹3,900');
    expect(field('Quantity of Calf Starter')).toHaveDisplayValue('१२');
    expect(field('Discount (₹)')).toHaveDisplayValue('₹ 100');

    await tap('Book order');
    expect(await allOrders()).toMatchObject([{total: '3900.00'}]);
    await restart();
    await openTab('Orders');
    seeNo('Continue draft order');
});

test("is not replaced by another customer's order without a question", async () => {
    await company.addCustomer({name: 'Hill Poultry'});
    await launchIntoDraft();
    await tap('Cancel', 'Back', /^Hill Poultry/, 'New order', 'Continue that order');
    see(/^Lake Dairy/, 'Total: ₹10,000');
    await tap('Cancel', 'New order', 'Discard it and start for Hill Poultry');
    see(/^Hill Poultry/, 'Total: ₹0');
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
