import {field, fill, launchAs, openTab, see, seeNo, tap, title} from '../support/phone';
import {EXTRAS, launchIntoDraft} from '../support/steps';
import {bookedOrder, company, inNewWorld, starter} from '../support/world';

inNewWorld();

test('a prefilled amount has both of its places', async () => {
    await company.pay(await bookedOrder([starter, 40]), '0.50');
    await company.admin.run('changeCustomer', {id: company.customerId, creditLimit: 20_000.5, openingBalance: -70.1});
    await company.admin.run('changeProduct', {id: starter.id, price: 250.5});
    await launchAs(company.admin);
    await tap('Customers', /^Lake Dairy/, 'Record payment', /^SO-2027-00001/);
    expect(field('Amount (₹)')).toHaveDisplayValue('9999.50');
    await tap('Cancel', 'Refund credit');
    expect(field('Amount (₹)')).toHaveDisplayValue('70.10');
    await tap('Cancel', /^Edit/);
    expect(field('Credit limit (₹)')).toHaveDisplayValue('20000.50');
    expect(field('Opening balance (₹)')).toHaveDisplayValue('70.10');
    await tap('Cancel');
    await openTab('Catalogue');
    await tap(/^Calf Starter/);
    expect(field(/^Price/)).toHaveDisplayValue('250.50');
});

test('a quantity or an amount that is more than digits and a point shows how it was read', async () => {
    await launchIntoDraft();
    seeNo(/^Read as/);
    await tap(EXTRAS);
    await fill({'Quantity of Calf Starter': '४०', 'Discount (₹)': '15,00'});
    see('Read as 40', 'Read as 15');
    await fill({'Discount (₹)': '1,500'});
    see('Read as 1500');
    await fill({'Quantity of Calf Starter': 'forty', 'Discount (₹)': '15.5'});
    seeNo(/^Read as/);
});

test('saving an edit in which nothing was changed closes it, and claims nothing', async () => {
    await launchAs(company.sales);
    await tap(/^Lake Dairy/, /^Edit/, 'Save customer');
    expect(title()).toBe('Customer');
    seeNo(/^Done/);
});
