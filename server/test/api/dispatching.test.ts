import assert from 'node:assert/strict';
import {test} from 'node:test';
import {accepted, invalidAt, refused} from '../support/client';
import {testCompany} from '../support/company';
import {testServer} from '../support/server';

const server = await testServer();

test('an order goes out in part and then in full', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const first = await accepted(co.dispatch(order, [[feed, 25]]));
    const partly = await co.reload(order);
    assert.deepEqual(
        [partly.status, partly.remainingBags, partly.dispatches],
        ['partially_dispatched', '15.00', [first]],
    );
    assert.equal(partly.timeline[1]?.note, '25 bags Calf Starter · Vehicle KA 05 MX 7310 · Driver Day Driver');
    await co.assertStock(feed, 75, 15);

    await accepted(co.dispatch(order, [[feed, 15]]));
    const done = await co.reload(order);
    assert.deepEqual([done.status, done.lines[0]?.dispatchedQty], ['dispatched', '40.00']);
    await co.assertStock(feed, 60, 0);
});

test('a dispatch writes a movement that names who, the customer and the order', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const {id} = await accepted(co.dispatch(order, [[feed, 25]]));
    const [latest, receipt] = await co.manager.all('listMovements', {productId: feed.id, limit: 1});
    assert.deepEqual(
        [
            latest?.type,
            latest?.quantity,
            latest?.refId,
            latest?.byName,
            latest?.note,
            latest?.reference,
            latest?.orderId,
        ],
        ['dispatch', '-25.00', id, 'Warehouse Manager', 'Lake Dairy', order.number, order.id],
    );
    assert.deepEqual([receipt?.type, receipt?.note, receipt?.reference], ['receipt', 'Feed Mill', 'DN-7']);
});

test('more than remains is a stock error, also once the order is complete', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const {available, onHand, remaining} = await refused(
        co.dispatch(order, [
            [feed, 20],
            [feed, 21],
        ]),
        'insufficient_stock',
    );
    assert.deepEqual([available, onHand, remaining], ['40.00', '100.00', '40.00']);
    await accepted(co.dispatch(order, [[feed, 40]]));
    assert.equal((await refused(co.dispatch(order, [[feed, 1]]), 'insufficient_stock')).available, '0.00');
});

test('lines at 0 are skipped, but not all of them, and vehicle and driver are required', async () => {
    const co = await testCompany(server);
    const [mash, bran] = [await co.addProduct(10), await co.addProduct(10)];
    const order = await accepted(
        co.book([
            [mash, 5],
            [bran, 5],
        ]),
    );
    await invalidAt(
        co.dispatch(order, [
            [mash, 0],
            [bran, 0],
        ]),
        'lines',
    );
    await invalidAt(co.dispatch(order, [[mash, 1]], {vehicleNo: ' '}), 'vehicleNo');
    await invalidAt(co.dispatch(order, [[mash, 1]], {driverName: undefined}), 'driverName');
    assert.equal(
        (
            await accepted(
                co.dispatch(order, [
                    [mash, 5],
                    [bran, 0],
                ]),
            )
        ).lines.length,
        1,
    );
    assert.equal((await co.reload(order)).status, 'partially_dispatched');
});

test("another order's line is not found, and a newer order may go out first", async () => {
    const co = await testCompany(server);
    const {feed, order: older} = await co.usualOrder();
    const newer = await accepted(co.book([[feed, 5]]));
    await refused(co.dispatch(newer, [[feed, 1]], {orderId: older.id}), 'not_found');
    await accepted(co.dispatch(newer, [[feed, 5]]));
});

test('on-hand below reserved refuses bookings and bounds dispatch', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    await accepted(co.adjust(feed, -70));
    await co.assertStock(feed, 30, 40);
    assert.equal((await refused(co.book([[feed, 1]]), 'insufficient_stock')).detail, 'Calf Starter: 0 available');
    assert.equal((await refused(co.dispatch(order, [[feed, 31]]), 'insufficient_stock')).available, '30.00');
    await accepted(co.dispatch(order, [[feed, 30]]));
    await co.assertStock(feed, 0, 10);
});

test('the six latest vehicles are offered as typed, each once, with its last driver', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const trips = ['V 1', 'V 2', 'V 3', 'V 4', 'V 5', 'V 6', 'V 7', 'v3'];
    for (const [index, vehicleNo] of trips.entries()) {
        await accepted(co.dispatch(order, [[feed, 1]], {vehicleNo, driverName: `Driver ${index}`}));
    }
    const warehouseId = await co.addWarehouse();
    await accepted(co.receive([[feed, 5]], {warehouseId}));
    const elsewhere = await accepted(co.book([[feed, 5]], {warehouseId}));
    await accepted(co.dispatch(elsewhere, [[feed, 1]], {vehicleNo: 'V7'}, co.admin));

    const own = await co.manager.all('listVehicles');
    assert.deepEqual(own[0], {vehicleNo: 'v3', driverName: 'Driver 7', driverPhone: null});
    assert.deepEqual(
        own.map(each => each.vehicleNo),
        ['v3', 'V 7', 'V 6', 'V 5', 'V 4', 'V 2'],
    );
    const everywhere = await co.admin.all('listVehicles');
    assert.deepEqual(
        everywhere.map(each => each.vehicleNo),
        ['V7', 'v3', 'V 6', 'V 5', 'V 4', 'V 2'],
    );
});

test('a cancel takes a reason, frees the stock, and is final', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    await invalidAt(co.sales.send('cancelOrder', {id: order.id, reason: ''}), 'reason');
    const {status, cancelReason, balanceDue, remainingBags} = await accepted(co.cancel(order), 200);
    assert.deepEqual(
        [status, cancelReason, balanceDue, remainingBags],
        ['cancelled', 'Ordered by mistake', '0.00', '0.00'],
    );
    await co.assertStock(feed, 100, 0);
    for (const attempt of [co.cancel(order), co.close(order), co.pay(order, 1), co.dispatch(order, [[feed, 1]])]) {
        await refused(attempt, 'wrong_state');
    }
});

test('an order is cancelled only before any dispatch, by whoever booked it or an Administrator', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    await refused(co.cancel(order, await co.hire('sales')), 'forbidden');
    await accepted(co.cancel(await accepted(co.book([[feed, 1]])), co.admin), 200);
    await accepted(co.dispatch(order, [[feed, 1]]));
    await refused(co.cancel(order), 'wrong_state');
});

test('closing the remainder bills what went out, shrinks the discount and keeps the first quantities', async () => {
    const co = await testCompany(server);
    const [mash, bran] = [await co.addProduct(100), await co.addProduct(100, {name: 'Wheat Bran'})];
    const order = await accepted(
        co.book(
            [
                [mash, 30],
                [bran, 10],
            ],
            {discount: '0.04'},
        ),
    );
    await refused(co.close(order), 'wrong_state');
    await accepted(co.pay(order, 2000));
    await accepted(co.dispatch(order, [[mash, 5]]));

    const closed = await accepted(co.close(order), 200);
    assert.deepEqual(
        [closed.status, closed.subtotal, closed.discount, closed.total, closed.paymentStatus, closed.refundDue],
        ['dispatched', '1250.00', '0.01', '1249.99', 'paid', '750.01'],
    );
    assert.deepEqual(
        closed.lines.map(line => line.quantity),
        ['5.00', '0.00'],
    );
    assert.equal(
        closed.timeline.at(-1)?.note,
        'The rest is not wanted · First ordered: 30 bags Calf Starter, 10 bags Wheat Bran',
    );
    await co.assertStock(mash, 95, 0);
    await co.assertStock(bran, 100, 0);
    await refused(co.close(order), 'wrong_state');
});
