import {field, fill, launchAs, meanwhile, openTab, restart, see, seeNo, tap} from '../support/phone';
import {EXTRAS, launchIntoDraft, reopenDraft, setAirplaneMode, writeDraft} from '../support/steps';
import {allOrders, company, fake, inNewWorld, mash, starter} from '../support/world';

inNewWorld();

const PRICE = /^Price of Calf Starter/;
const [QUANTITY, RATE, FREE] = ['Quantity of', 'Rate for', 'Free bags of'].map(words => `${words} Calf Starter`);

const off = (product, unitDiscount) => ({productId: product.id, unitDiscount});
const onlyOrder = async () => company.reload((await allOrders())[0]);

describe('a listed dealer', () => {
    let list;
    beforeEach(async () => {
        list = await company.admin.run('createPriceList', {name: 'Dealers', lines: [off(starter, 30), off(mash, 50)]});
        await company.admin.run('changeCustomer', {id: company.customerId, priceListId: list.id});
    });

    test('gets their rate unasked, after a restart with no signal and never having been opened', async () => {
        await company.addCustomer({name: 'Hill Poultry'});
        await launchAs(company.sales);
        await tap(/^Hill Poultry/, 'New order', 'Cancel', 'Back');
        await setAirplaneMode(true);
        await restart();
        await writeDraft();
        see('Price of Calf Starter: ₹220 a bag, in place of ₹250', 'Total: ₹8,800');
        await setAirplaneMode(false);
        await tap('Book order');
        see('40 bags × ₹220 = ₹8,800', '₹30 off ₹250');
    });

    test('sees the new total first if the list has changed', async () => {
        await launchIntoDraft();
        await meanwhile(() => company.admin.run('changePriceList', {id: list.id, lines: [off(starter, 10)]}));
        see(/^The price is now ₹240/, 'Total: ₹8,800');
        await tap('Book order');
        see('Calf Starter: ₹220 to ₹240', 'New total: ₹9,600');
        expect(await allOrders()).toEqual([]);
        await tap('Book at the new total');
        expect(await allOrders()).toMatchObject([{total: '9600.00'}]);
    });

    test('passes only typed rates on to another customer, and the form says so', async () => {
        await company.addCustomer({name: 'Hill Poultry'});
        await launchIntoDraft({'Calf Starter': '10', 'Layer Mash': '10'});
        await tap(PRICE);
        await fill({[RATE]: '200'});
        await tap(/^Lake Dairy/, /^Hill Poultry/);
        see('Calf Starter: 10 bags · ₹200 as typed');
        await tap('Move it');
        see('Repriced for Hill Poultry', 'Layer Mash: ₹350 to ₹400');
        await tap('Book order');
        expect(await allOrders()).toMatchObject([{customerName: 'Hill Poultry', total: '6000.00'}]);
    });

    test('can be charged the full price, and an emptied rate is the listed one', async () => {
        await launchIntoDraft();
        await tap(PRICE);
        await fill({[RATE]: ''});
        see('Total: ₹8,800');
        await fill({[RATE]: '250'});
        await tap('Book order');
        expect(await allOrders()).toMatchObject([{total: '10000.00'}]);
    });
});

describe('typed terms', () => {
    beforeEach(async () => {
        await launchIntoDraft({'Calf Starter': '10'});
        await tap(PRICE);
    });

    test('outlast a restart, and 10 + 1 bills 10 but weighs and reserves 11', async () => {
        await tap(EXTRAS);
        await fill({[RATE]: '₹ 240', [FREE]: '१', 'Freight (₹)': '300'});
        await restart();
        await reopenDraft();
        see('+ 1 free', 'Weight: 550 kg', '₹300 freight', 'Total: ₹2,700');
        await tap('Book order');
        see('10 bags × ₹240 = ₹2,400', '+ 1 free', 'Freight: + ₹300', 'Total: ₹2,700');
        await company.assertStock(starter, 95, 11);
    });

    test('free bags count against stock, and Take keeps their proportion', async () => {
        await fill({[QUANTITY]: '90', [FREE]: '9'});
        await tap('Take 95 of Calf Starter');
        expect(field(QUANTITY)).toHaveDisplayValue('86');
        await fill({[QUANTITY]: '200', [FREE]: '20'});
        await tap('Take 95 of Calf Starter', 'Book order');
        expect((await onlyOrder()).lines).toMatchObject([{quantity: '95.00', freeQty: '9.00'}]);
    });

    test('that cannot hold stay open and marked, and nothing is sent', async () => {
        await fill({[RATE]: '260'});
        await tap(PRICE, 'Book order');
        see('Rate for Calf Starter: Cannot be above the price, ₹250');
        await fill({[RATE]: '250', [FREE]: 'one'});
        await tap('Book order');
        see(/^Free quantity of Calf Starter: Enter a number/);
        expect(fake.sent('bookOrder')).toEqual([]);
    });

    test('keep their rate through a new price', async () => {
        await fill({[RATE]: '240'});
        await meanwhile(() => company.admin.run('changeProduct', {id: starter.id, price: 270}));
        await tap('Book order');
        see('Calf Starter: still ₹240, in place of ₹270');
        await tap('Book at the new total');
        expect(await allOrders()).toMatchObject([{total: '2400.00'}]);
    });
});

describe('an order of 80 + 8 at ₹220 with ₹500 freight', () => {
    async function open(user, sent = 0) {
        const lines = [{...off(starter, 30), quantity: 88, freeQty: 8}];
        const order = (await company.book([], {lines, freight: 500})).body;
        await (sent && company.dispatch(order, [[starter, sent]]));
        await launchAs(user);
        await (user === company.admin ? tap('Orders') : openTab('Orders'));
        await tap(/^Lake Dairy/);
    }

    test('keeps its free bags when raised, and loses them in proportion when lowered', async () => {
        await open(company.sales);
        await tap('Change order');
        expect(field(QUANTITY)).toHaveDisplayValue('80');
        await fill({[QUANTITY]: '85'});
        see('+ 8 free');
        await fill({[QUANTITY]: '5'});
        seeNo(/^\+ \d+ free/);
        await fill({[QUANTITY]: '50'});
        await tap('Review change');
        see('Calf Starter: 80 + 8 free to 50 bags + 5 free', 'Total before: ₹18,100', 'New total: ₹11,500');
        await tap('Confirm change');
        expect(await onlyOrder()).toMatchObject({total: '11500.00', lines: [{quantity: '55.00', freeQty: '5.00'}]});
    });

    test('with goods out, Sales can lower it to what has gone but cannot cheapen it', async () => {
        await open(company.sales, 60);
        await tap('Change order', PRICE, EXTRAS);
        await fill({[RATE]: '210'});
        see(/only an Administrator can lower the rate/);
        await fill({[RATE]: '220', [QUANTITY]: '55', 'Freight (₹)': ''});
        await tap('Review change');
        see(/only an Administrator can set freight below ₹500/);
        await fill({'Freight (₹)': '600'});
        await tap('Review change');
        see('Freight: ₹500 to ₹600');
        await tap('Confirm change');
        expect(await onlyOrder()).toMatchObject({status: 'dispatched', total: '12700.00'});
        seeNo('Correct the bill');
    });

    test('shows the bill before and after closing, and a return', async () => {
        await open(company.admin, 60);
        await tap('Close remainder');
        see('Calf Starter, billed: 80 + 8 free to 55 bags + 5 free', 'Freight stays: ₹500', 'New total: ₹12,600');
        await fill({Reason: 'Enough'});
        await tap('Close remainder', 'Return goods');
        await fill({[QUANTITY]: '16', Reason: 'Damp'});
        await tap('Review return');
        see('Calf Starter, billed: 55 + 5 free to 40 bags + 4 free', 'Bill before: ₹12,600', 'Bill after: ₹9,300');
        await tap('Confirm return');
        see('Total: ₹9,300');
    });

    test('has its bill corrected once dispatched, while its quantity stays', async () => {
        await open(company.admin, 88);
        await tap('Correct the bill', PRICE);
        seeNo(QUANTITY, 'Add product');
        await fill({[FREE]: '89'});
        see('Cannot be more than the quantity');
        await fill({[RATE]: '200', [FREE]: '10'});
        await tap('Review change');
        see('Calf Starter: 80 + 8 free to 78 bags + 10 free · ₹220 to ₹200 a bag', 'New total: ₹16,100');
        await tap('Confirm change');
        expect(await onlyOrder()).toMatchObject({status: 'dispatched', total: '16100.00', orderedBags: '88.00'});
    });

    test('has its freight waived once all of it has come back', async () => {
        await open(company.admin, 88);
        await tap('Return goods');
        await fill({[QUANTITY]: '88', Reason: 'Damp'});
        await tap('Review return', 'Confirm return', 'Correct the bill', /^Discount, freight, note/);
        await fill({'Freight (₹)': ''});
        await tap('Review change', 'Confirm change');
        expect(await onlyOrder()).toMatchObject({total: '0.00'});
    });
});
