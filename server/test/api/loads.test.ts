import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {LIMITS, type OrderDetail} from '@feed-erp/domain';
import {accepted, idsOf, invalidAt, outcomes, refused, together} from '../support/client';
import {type Line, testCompany} from '../support/company';
import {testServer} from '../support/server';
import {dump} from '../support/store';

const server = await testServer();

test('a load sends several orders that share a product, and its reply is all that is later read', async () => {
    const co = await testCompany(server);
    const [feed, salt] = [await co.addProduct(100, {bagWeightKg: 50}), await co.addProduct(30, {unit: 'kg'})];
    const first = await accepted(
        co.book(
            [
                [feed, 40],
                [salt, 12.5],
            ],
            {note: 'Back gate'},
        ),
    );
    const second = await accepted(co.book([[feed, 20]]));
    await accepted(co.pay(second, 100));
    const send = (clientRequestId: string) =>
        co.load(
            [
                [second, [[feed, 5]]],
                [
                    first,
                    [
                        [feed, 40],
                        [salt, 12.5],
                    ],
                ],
            ],
            {clientRequestId, driverPhone: '90000 00001'},
        );
    const requestId = randomUUID();
    const load = await accepted(send(requestId));
    assert.deepEqual(await accepted(send(requestId), 200), load);

    assert.equal(load.weightKg, '2262.50');
    assert.deepEqual(
        load.dispatches.map(each => [
            each.number,
            each.loadId,
            each.orderNumber,
            each.orderNote,
            each.bags,
            each.kg,
            each.weightKg,
        ]),
        [
            ['DN-2027-00001', load.id, second.number, null, '5.00', '0.00', '250.00'],
            ['DN-2027-00002', load.id, first.number, 'Back gate', '40.00', '12.50', '2012.50'],
        ],
    );
    assert.deepEqual(load.dispatches.toReversed(), await co.sales.all('listDispatches'));
    assert.deepEqual(load.dispatches[1], await co.manager.run('getDispatch', {id: load.dispatches[1]?.id}));
    assert.deepEqual(load.orders, [await co.reload(second, co.manager), await co.reload(first, co.manager)]);
    assert.deepEqual(
        load.orders.map(({status, payments}) => [status, payments]),
        [
            ['partially_dispatched', []],
            ['dispatched', []],
        ],
    );
    assert.deepEqual(
        (await co.manager.all('listVehicles')).map(each => each.driverPhone),
        ['90000 00001'],
    );
    await co.assertStock(feed, 55, 15);
});

test('a refused load saves nothing, and names the order or product at fault', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(90);
    const [first, second, cancelled] = (await together(3, () => accepted(co.book([[feed, 30]])))) as [
        OrderDetail,
        OrderDetail,
        OrderDetail,
    ];
    const gone = await accepted(co.cancel(cancelled), 200);
    await accepted(co.adjust(feed, -40));
    const warehouseId = await co.addWarehouse();
    await accepted(co.receive([[feed, 1]], {warehouseId}));
    const elsewhere = await accepted(co.book([[feed, 1]], {warehouseId}));
    const beside = (order: OrderDetail, quantity: number, by = co.manager) =>
        co.load(
            [
                [first, [[feed, 30]]],
                [order, [[feed, quantity]]],
            ],
            {},
            by,
        );

    const {admin: stranger} = await testCompany(server);
    const before = await dump(server.store);
    const short = await refused(beside(second, 21), 'insufficient_stock');
    assert.deepEqual([short.productId, short.available], [feed.id, '50.00']);
    assert.equal((await refused(beside(second, 31), 'insufficient_stock')).orderId, second.id);
    assert.equal((await refused(beside(cancelled, 1), 'changed')).orderId, cancelled.id);
    assert.equal((await refused(beside(gone, 1), 'wrong_state')).orderId, cancelled.id);
    await refused(beside(elsewhere, 1), 'forbidden');
    await invalidAt(beside(elsewhere, 1, co.admin), 'orders');
    await invalidAt(beside(first, 1), 'orders');
    await invalidAt(beside(second, 0), 'orders.1.lines');
    await invalidAt(co.load([]), 'orders');
    await refused(beside({...second, lines: first.lines}, 1), 'not_found');
    await refused(beside(second, 1, stranger), 'not_found');
    assert.deepEqual(await dump(server.store), before);
    assert.equal((await accepted(beside(second, 20))).weightKg, null);
});

test('a load is all or nothing, wherever in it the order at fault comes', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(100);
    const orders = await together(4, () => accepted(co.book([[feed, 10]])));
    const stops = orders.map((order): [OrderDetail, Line[]] => [order, [[feed, 10]]]);
    const before = await dump(server.store);
    for (const [place, order] of orders.entries()) {
        const tooMuch = await refused(co.load(stops.with(place, [order, [[feed, 11]]])), 'insufficient_stock');
        const stale = await refused(co.load(stops.with(place, [{...order, revision: 0}, [[feed, 10]]])), 'changed');
        assert.deepEqual([tooMuch.orderId, stale.orderId], [order.id, order.id]);
        assert.deepEqual(await dump(server.store), before);
    }

    await accepted(co.adjust(feed, -61));
    assert.equal((await refused(co.load(stops), 'insufficient_stock')).available, '39.00');
    await co.assertStock(feed, 39, 40);
});

test('two people who record the same part load send it once', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const answers = await together(2, place => co.load([[order, [[feed, 20]]]], {}, place ? co.admin : co.manager));
    assert.deepEqual(outcomes(answers), {201: 1, changed: 1});
    await co.assertStock(feed, 80, 20);
});

test("dispatch numbers restart at the new year in the company's time zone", async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const today = server.clock.now().toISOString();
    const numbers = [];
    for (const instant of ['2026-12-31T18:29:59.998Z', '2026-12-31T18:29:59.999Z', '2026-12-31T18:30:00.000Z', today]) {
        server.clock.set(instant);
        numbers.push((await accepted(co.dispatch(order, [[feed, 1]]))).number);
    }
    assert.deepEqual(numbers, ['DN-2026-00001', 'DN-2026-00002', 'DN-2027-00001', 'DN-2027-00002']);
});

test('the largest load is saved, and no reply about it runs to megabytes', async () => {
    const co = await testCompany(server);
    const products = await together(60, () => co.addProduct(0));
    await accepted(co.receive(products.map(product => [product, 1000])));
    const each = (quantity: number) => products.map((product): Line => [product, quantity]);
    const orders = await together(LIMITS.ordersInLoad + 1, () => accepted(co.book(each(18))));
    const stops = orders.map((order): [OrderDetail, Line[]] => [order, each(1)]);
    await invalidAt(co.load(stops), 'orders');
    const load = await accepted(co.load(stops.slice(1)));
    assert.deepEqual([load.dispatches.length, load.orders.length], [50, 8]);

    const {items, nextCursor, days} = await co.manager.run('listDispatches', {limit: LIMITS.pageSize});
    assert.deepEqual([items.length, nextCursor, days[0]?.bags], [15, items.at(-1)?.id, '3000.00']);
    assert.deepEqual(idsOf(await co.manager.all('listDispatches')), idsOf(load.dispatches).toReversed());

    const order = orders[0]!;
    const sent = [];
    while (sent.length < 16) {
        assert.equal((await co.reload(order)).abridged, undefined);
        sent.push(await accepted(co.dispatch(order, each(1))));
    }
    const {abridged, dispatches} = await co.reload(order);
    assert.deepEqual([abridged, idsOf(dispatches)], [true, idsOf(sent.slice(1))]);
});
