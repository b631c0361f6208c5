import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {accepted, invalidAt, refused} from '../support/client';
import {testCompany} from '../support/company';
import {testServer} from '../support/server';

const server = await testServer();

test('a booking reserves its stock, and its reply is the order as it is later read', async () => {
    const co = await testCompany(server);
    const pellet = await co.addProduct(95, {name: 'Zinc Pellet', bagWeightKg: 50});
    const salt = await co.addProduct(20, {name: 'Agri Salt', unit: 'kg', price: '12.50'});
    const order = await accepted(
        co.book(
            [
                [pellet, 40],
                [salt, '2.5'],
            ],
            {discount: '31.25'},
        ),
    );
    assert.deepEqual(order, await co.reload(order));
    assert.deepEqual(
        [order.number, order.status, order.subtotal, order.total, order.remainingBags, order.remainingKg],
        ['SO-2027-00001', 'booked', '10031.25', '10000.00', '40.00', '2.50'],
    );
    assert.deepEqual(
        order.lines.map(line => line.productName),
        ['Zinc Pellet', 'Agri Salt'],
    );
    assert.deepEqual(order.timeline, [
        {
            type: 'booked',
            revision: 1,
            byMemberId: co.sales.member.id,
            at: '2027-03-10T06:00:00.000Z',
            byName: 'Sales Executive',
            note: '40 bags Zinc Pellet, 2.5 kg Agri Salt',
        },
    ]);
    await co.assertStock(pellet, 95, 40);
    await co.assertStock(salt, 20, 2.5);
});

test('acceptance check 9: a Warehouse Manager who books through the API is refused', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(95);
    const problem = await refused(co.book([[feed, 1]], {}, co.manager), 'forbidden');
    assert.equal(problem.status, 403);
    assert.deepEqual(await co.admin.all('listOrders'), []);
    await co.assertStock(feed, 95, 0);
});

test('a shortfall names every short line with what is available, and reserves nothing', async () => {
    const co = await testCompany(server);
    const [ample, short] = [await co.addProduct(100), await co.addProduct(55, {name: 'Layer Mash'})];
    const unstocked = await co.addProduct(0, {name: 'Fish Meal'});
    const problem = await refused(
        co.book([
            [ample, 1],
            [short, 60],
            [unstocked, 1],
        ]),
        'insufficient_stock',
    );
    assert.equal(problem.detail, 'Layer Mash: 55 available; Fish Meal: 0 available');
    assert.deepEqual([problem.productId, problem.productName, problem.available], [short.id, 'Layer Mash', '55.00']);
    assert.deepEqual(
        problem.shortages?.map(each => each.productId),
        [short.id, unstocked.id],
    );
    await co.assertStock(ample, 100, 0);
});

test('lines of one product are merged before any check', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(55);
    await refused(
        co.book([
            [feed, 30],
            [feed, 30],
        ]),
        'insufficient_stock',
    );
    const {lines} = await accepted(
        co.book([
            [feed, 30],
            [feed, 25],
        ]),
    );
    assert.deepEqual(
        lines.map(line => line.quantity),
        ['55.00'],
    );
});

test('each line is rounded half up before the lines are summed', async () => {
    const co = await testCompany(server);
    const loose = {unit: 'kg', price: '0.05'};
    const order = await accepted(
        co.book([
            [await co.addProduct(1, loose), '0.1'],
            [await co.addProduct(1, loose), '0.1'],
        ]),
    );
    assert.equal(order.total, '0.02');
});

test('a third decimal place is refused, never rounded, and the detail names the field', async () => {
    const co = await testCompany(server);
    const problem = await invalidAt(co.book([[await co.addProduct(5), '1.2345']]), 'lines.0.quantity');
    assert.equal(problem.detail, 'Quantity on line 1: Use 2 decimal places at most');
});

test('numbers are read as people type them', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct('1,00,000');
    const order = await accepted(co.book([[feed, '१२']], {discount: '₹ 1,000'}));
    assert.equal(order.total, '2000.00');
    await co.assertStock(feed, 100_000, 12);
});

test('a discount runs from 0 to the subtotal, and an order of 0 is paid', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(5);
    await invalidAt(co.book([[feed, 1]], {discount: '250.01'}), 'discount');
    await invalidAt(co.book([[feed, 1]], {discount: -1}), 'discount');
    const free = await accepted(co.book([[feed, 1]], {discount: 250}));
    assert.deepEqual([free.total, free.paymentStatus, free.balanceDue], ['0.00', 'paid', '0.00']);
});

test('changed prices book nothing and are all listed; a booked order keeps its prices', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const [steady, cheaper] = [await co.addProduct(5), await co.addProduct(5, {price: 240})];
    await co.admin.run('changeProduct', {id: feed.id, price: 260});
    const lines = [feed, steady, cheaper].map(({id}) => ({productId: id, quantity: 1, expectedUnitPrice: 250}));
    const problem = await refused(co.book([], {lines}), 'price_changed');
    assert.deepEqual([problem.productId, problem.unitPrice], [feed.id, '260.00']);
    assert.deepEqual(problem.priceChanges, [
        {productId: feed.id, unitPrice: '260.00'},
        {productId: cheaper.id, unitPrice: '240.00'},
    ]);
    assert.deepEqual(await co.reload(order), order);
});

test('passing the credit limit needs a confirmation, which the timeline records', async () => {
    const co = await testCompany(server);
    const {id: customerId} = await co.addCustomer({creditLimit: 10_000});
    const {feed, order: reaching} = await co.usualOrder({customerId, confirmCredit: true});
    assert.deepEqual(
        reaching.timeline.map(entry => entry.type),
        ['booked'],
    );

    const problem = await refused(co.book([[feed, 1]], {customerId}), 'credit_limit');
    assert.deepEqual([problem.creditLimit, problem.outstanding, problem.total], ['10000.00', '10000.00', '250.00']);
    const {timeline} = await accepted(co.book([[feed, 1]], {customerId, confirmCredit: true}));
    assert.deepEqual(
        [timeline[1]?.type, timeline[1]?.byName, timeline[1]?.note],
        ['credit_confirmed', 'Sales Executive', 'Booked past a credit limit of ₹10,000, with ₹10,000 owed'],
    );
});

test('a credit limit of 0 means no credit, and a blank one means no limit', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(5);
    const {id} = await co.addCustomer({creditLimit: 0});
    await refused(co.book([[feed, 1]], {customerId: id}), 'credit_limit');
    await co.sales.run('changeCustomer', {id, creditLimit: ' '});
    await accepted(co.book([[feed, 1]], {customerId: id}));
});

test('the checks run in order: state, price, stock, credit', async () => {
    const co = await testCompany(server);
    const {id: productId} = await co.addProduct(5);
    const {id: customerId} = await co.addCustomer({creditLimit: 0});
    const attempt = (quantity: number, expectedUnitPrice: number) =>
        co.book([], {customerId, lines: [{productId, quantity, expectedUnitPrice}]});
    await co.admin.run('changeProduct', {id: productId, archived: true});
    await refused(attempt(6, 1), 'wrong_state');
    await co.admin.run('changeProduct', {id: productId, archived: false});
    await refused(attempt(6, 1), 'price_changed');
    await refused(attempt(6, 250), 'insufficient_stock');
    await refused(attempt(5, 250), 'credit_limit');
});

test('a booking needs a clientRequestId, and a refusal does not use it up or take a number', async () => {
    const co = await testCompany(server);
    const [feed, clientRequestId] = [await co.addProduct(5), randomUUID()];
    await invalidAt(co.book([[feed, 1]], {clientRequestId: undefined}), 'clientRequestId');
    await refused(co.book([[feed, 6]], {clientRequestId}), 'insufficient_stock');
    assert.equal((await accepted(co.book([[feed, 5]], {clientRequestId}))).number, 'SO-2027-00001');
});

test("numbers restart at the new year in the company's time zone", async t => {
    const own = await testServer({}, t);
    own.clock.set('2027-12-31T18:29:59.999Z');
    const co = await testCompany(own);
    const {feed, order} = await co.usualOrder();
    own.clock.advance(1);
    const next = await accepted(co.book([[feed, 1]]));
    assert.deepEqual([order.number, next.number], ['SO-2027-00001', 'SO-2028-00001']);

    const numbers = async (query: object) => (await co.sales.all('listOrders', {...query})).map(each => each.number);
    assert.deepEqual(await numbers({today: true}), ['SO-2028-00001']);
    assert.deepEqual(await numbers({q: '00001'}), ['SO-2028-00001', 'SO-2027-00001']);
    assert.deepEqual(await numbers({q: 'so 2027 1'}), ['SO-2027-00001']);
    assert.equal((await co.admin.run('getDashboard')).ordersToday, 1);
});
