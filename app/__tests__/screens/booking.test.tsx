import {
    choose,
    field,
    fill,
    launchAs,
    meanwhile,
    openTab,
    see,
    seeNo,
    tap,
    title,
    wait,
    waitOutTheDeadline,
} from '../support/phone';
import {EXTRAS, launchIntoDraft} from '../support/steps';
import {allOrders, bookedOrder, company, fake, inNewWorld, mash, starter} from '../support/world';

inNewWorld();

const edit = (product, fields) => meanwhile(() => company.admin.run('changeProduct', {id: product.id, ...fields}));

test('Go back on a new price means being asked again', async () => {
    await launchIntoDraft();
    await edit(starter, {price: 260});
    await tap('Book order', 'Go back', 'Book order');
    see('The price has changed', 'Total before: ₹10,000', 'New total: ₹10,400');
    expect(await allOrders()).toEqual([]);
});

test("a colleague's booking while the credit warning is up brings a fresh warning", async () => {
    await company.admin.run('changeCustomer', {id: company.customerId, creditLimit: 5_000});
    await launchIntoDraft();
    await tap('Book order');
    see('Owes: ₹0');
    await meanwhile(() => company.book([[mash, 10]]));
    await tap('Book anyway');
    see(/^What they owe has risen from ₹0/, 'Owes: ₹4,000', 'Would owe: ₹14,000');
    expect(await allOrders()).toHaveLength(1);
    await tap('Book anyway');
    see('Over limit');
});

test('a limit that is lowered while its warning is up brings a fresh warning', async () => {
    const limit = creditLimit => company.admin.run('changeCustomer', {id: company.customerId, creditLimit});
    await limit(9_000);
    await launchIntoDraft();
    await tap('Book order');
    await meanwhile(() => limit(1_000));
    await tap('Book anyway');
    see(/^Their limit has been lowered from ₹9,000/, 'Credit limit: ₹1,000');
    expect(await allOrders()).toEqual([]);
    await tap('Book anyway');
    see('Over limit');
});

test('a price that falls below the discount is asked about, and the folded discount then opens, marked', async () => {
    await launchIntoDraft({'Calf Starter': '2'});
    await tap(EXTRAS);
    await fill({'Discount (₹)': '400'});
    await tap(EXTRAS);
    seeNo('Discount (₹)');
    see('₹400 off');
    await edit(starter, {price: 150});
    await tap('Book order');
    see('The price has changed', 'Calf Starter: ₹250 to ₹150', 'New subtotal: ₹300', 'Discount: ₹400');
    await tap('Use the new price');
    see('Subtotal: ₹300', 'Total: Discount too high', 'The discount is above the subtotal');
    expect(fake.sent('bookOrder')).toHaveLength(1);
    await fill({'Discount (₹)': '40'});
    await tap('Book order');
    expect(await allOrders()).toMatchObject([{total: '260.00'}]);
});

test('a discount goes with the last line', async () => {
    await company.addCustomer({name: 'Hill Poultry'});
    await launchIntoDraft();
    await tap(EXTRAS);
    await fill({'Discount (₹)': '500'});
    await tap('Remove Calf Starter', /^Lake Dairy/, /^Hill Poultry/);
    see('Total: ₹0');
    await tap('Add product', /^Layer Mash/);
    await fill({'Quantity of Layer Mash': '5'});
    await tap('Book order');
    expect(await allOrders()).toMatchObject([{customerName: 'Hill Poultry', discount: '0.00', total: '2000.00'}]);
});

test('a booking whose reply is lost is held, and not shown as short of its own bags', async () => {
    await launchIntoDraft({'Layer Mash': '17'});
    fake.timeOut('bookOrder', 'after');
    await tap('Book order');
    await waitOutTheDeadline();
    await company.assertStock(mash, 20, 17);
    see(/^Not confirmed/);
    seeNo(/3 available/, /^Take /);
});

test('the booked order shows from the reply alone', async () => {
    await launchIntoDraft();
    ['getOrder', 'getOpenOrders'].forEach(fake.holdRequest);
    await tap('Book order');
    expect(title()).toBe('Order');
    see(/SO-2027-00001/, '40 bags waiting at Central');
});

describe('the note and the day', () => {
    test('are booked, and shown on the order and its row', async () => {
        await launchIntoDraft();
        await tap(EXTRAS);
        await choose('Fri 12 Mar');
        await fill({'Note for the warehouse': ' Back gate '});
        await tap('Book order');
        see('Back gate', 'Deliver Fri 12 Mar');
        expect(await allOrders()).toMatchObject([{note: 'Back gate', deliverOn: '2027-03-12'}]);
        await openTab('Orders');
        see(/^Lake Dairy.*40 bags · Deliver Fri 12 Mar/);
    });

    test("a draft's day that has passed is marked, and nothing is sent", async () => {
        await launchIntoDraft();
        await tap(EXTRAS);
        await choose('Today');
        jest.setSystemTime(Date.now() + 24 * 3_600_000);
        await wait(61_000);
        see('The delivery day has passed. Choose another.');
        await tap('Book order');
        expect(fake.sent('bookOrder')).toEqual([]);
    });
});

test('only a short line asks what the other warehouses have, and one tap switches', async () => {
    const annexId = await company.addWarehouse('Depot');
    await company.receive([[starter, 200]], {warehouseId: annexId});
    await launchIntoDraft();
    expect(fake.sent('listStock').filter(({path}) => path.includes('productId'))).toEqual([]);
    await fill({'Quantity of Calf Starter': '120'});
    await wait();
    see('95 available', 'Depot has 200 bags');
    await tap('Switch to Depot for Calf Starter', 'Book order');
    expect(await allOrders()).toMatchObject([{warehouseId: annexId, orderedBags: '120.00'}]);
});

describe('what changes under the form is marked before sending', () => {
    let bran;
    beforeEach(async () => {
        bran = await company.addProduct(0, {name: 'Bran', bagWeightKg: 40});
    });

    async function expectStopped(mark: RegExp) {
        see(mark);
        await tap('Book order');
        expect(fake.sent('bookOrder')).toEqual([]);
    }

    test('a unit', async () => {
        await launchIntoDraft({Bran: '40'});
        await edit(bran, {unit: 'kg', bagWeightKg: null, price: 6});
        await meanwhile(() => company.receive([[bran, 100]]));
        await expectStopped(/now sold by the kg, at ₹6 a kg/);
        await tap('Use 40 kg of Bran', 'Book order');
        expect(await allOrders()).toMatchObject([{orderedKg: '40.00', total: '240.00'}]);
    });

    test('a bag weight', async () => {
        await launchIntoDraft();
        await edit(starter, {bagWeightKg: 25});
        await expectStopped(/from 50 kg a bag to 25 kg a bag/);
        await tap('Use the new weight of Calf Starter');
        see('Weight: 1,000 kg');
        await tap('Book order');
        expect(await allOrders()).toHaveLength(1);
    });

    test.each([
        ['unit', {unit: 'kg', bagWeightKg: null}, 'Use 40 kg + 4 free of Bran'],
        ['bag', {bagWeightKg: 80}, 'Use the new weight of Bran'],
    ])('a rate that was typed for another %s is not charged for the new one', async (_, change, fix) => {
        await launchIntoDraft({Bran: '40'});
        await tap(/^Price of Bran/);
        await fill({'Rate for Bran': '5', 'Free bags of Bran': '4'});
        await edit(bran, {...change, price: 10});
        await meanwhile(() => company.receive([[bran, 100]]));
        await expectStopped(/The rate that you typed will be cleared/);
        await tap(fix, 'Book order');
        expect(await allOrders()).toMatchObject([{total: '400.00'}]);
    });

    test('a bag weight that the phone did not hear of is refused by the server', async () => {
        await launchIntoDraft();
        fake.silenceSockets();
        await edit(starter, {bagWeightKg: 25});
        await tap('Book order');
        see(/from 50 kg a bag to 25 kg a bag/);
        expect(await allOrders()).toEqual([]);
    });

    test('a deleted product', async () => {
        await launchIntoDraft({Bran: '40'});
        await meanwhile(() => company.admin.run('deleteProduct', {id: bran.id}));
        await expectStopped(/^This product has been deleted/);
    });

    test('a deleted customer', async () => {
        await launchIntoDraft();
        await meanwhile(() => company.admin.run('deleteCustomer', {id: company.customerId}));
        await expectStopped(/^Lake Dairy has been deleted/);
        expect(field('Quantity of Calf Starter')).toHaveDisplayValue('40');
    });

    test('a deactivated warehouse, which is never swapped unasked', async () => {
        const id = await company.addWarehouse('Depot');
        await launchIntoDraft();
        await choose('Depot');
        await meanwhile(() => company.admin.run('changeWarehouse', {id, active: false}));
        await expectStopped(/^Depot has been deactivated/);
        await choose('Central');
        await tap('Book order');
        expect(await allOrders()).toMatchObject([{warehouseId: company.warehouseId}]);
    });
});

test('an order keeps its booked name and weight', async () => {
    await bookedOrder([starter, 40]);
    await company.admin.run('changeProduct', {id: starter.id, name: 'Calf Grower', bagWeightKg: 25});
    await launchAs(company.sales);
    await openTab('Orders');
    await tap(/^Lake Dairy/);
    see(/^Calf Starter, 40 bags.*2,000 kg/);
    seeNo(/Calf Grower/);
});
