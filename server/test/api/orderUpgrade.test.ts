import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {checkBooks} from '../../src/services/audit';
import {accepted, idsOf} from '../support/client';
import {releasedStore, upgraded} from '../support/releases';

const store = await releasedStore('0.1.0');
const dispatchIds = idsOf(await store.db.selectFrom('dispatches').select('id').orderBy('at').orderBy('id').execute());
// One vehicle in three spellings, and a dispatch on each side of the company's new year.
const rewrite = (place: number, vehicleNo: string, at?: string) =>
    store.db.updateTable('dispatches').set({vehicleNo, at}).where('id', '=', dispatchIds.at(place)!).execute();
await rewrite(0, 'ZZ 01 AB 1', '2025-12-31T18:29:59.999Z');
await rewrite(1, 'zz-01-ab-1', '2025-12-31T18:30:00.000Z');
await rewrite(-1, 'ZZ01AB1');
const {admin, close} = await upgraded(store);
after(close);

test('the books of 0.1.0 balance once upgraded', async () => {
    assert.deepEqual(await checkBooks(store), []);
});

test("its dispatches are numbered in order of time, by the year in the company's zone", async () => {
    const register = (await admin.all('listDispatches')).toReversed();
    assert.deepEqual(
        register.map(dispatch => [dispatch.id, dispatch.loadId]),
        dispatchIds.map(id => [id, id]),
    );
    const numbers = register.map(dispatch => dispatch.number);
    assert.deepEqual(numbers.slice(0, 2), ['DN-2025-00001', 'DN-2026-00001']);
    assert.deepEqual(numbers, [...new Set(numbers)].sort());
});

test('its vehicles that differ by hyphens are one', async () => {
    const vehicles = (await admin.all('listVehicles')).map(vehicle => vehicle.vehicleNo);
    assert.deepEqual(
        vehicles.filter(number => /^zz/i.test(number)),
        ['ZZ01AB1'],
    );
    assert.equal((await admin.all('listDispatches', {q: 'zz 01 ab 1'})).length, 3);
});

test('its orders are marked over the limit or closed short from their timelines', async () => {
    const orders = await admin.all('listOrders', {sort: 'oldest'});
    for (const [mark, type] of [
        ['overLimit', 'credit_confirmed'],
        ['closedShort', 'closed'],
    ] as const) {
        const entries = store.db.selectFrom('timelineEntries').select('orderId as id').where('type', '=', type);
        const marked = idsOf(await entries.execute()).sort();
        assert.ok(marked.length > 0);
        assert.deepEqual(
            orders.filter(order => order[mark]).map(order => order.id),
            marked,
        );
    }
});

test('its orders keep their names and weights, and can be undone, amended and sent again', async () => {
    const [{id}] = (await admin.all('listOrders', {q: 'Kamdhenu'})) as [{id: string}];
    const {lines, dispatches, revision, orderedBags} = await admin.run('getOrder', {id});
    const [{productId, id: orderLineId, productName, bagWeightKg}] = lines as [(typeof lines)[number]];
    const product = (await admin.all('listProducts')).find(each => each.id === productId);
    assert.deepEqual(
        [productName, bagWeightKg, revision, orderedBags],
        [product?.name, product?.bagWeightKg, 1, '60.00'],
    );

    for (const dispatch of dispatches) {
        await accepted(admin.send('undoDispatch', {id: dispatch.id, reason: 'Never left'}), 200);
    }
    const expectedRevision = revision + dispatches.length;
    await accepted(admin.send('amendOrder', {id, expectedRevision, lines: [{productId, quantity: 1}]}), 200);
    const sent = await admin.run('dispatchOrder', {
        orderId: id,
        vehicleNo: 'V1',
        driverName: 'Day Driver',
        lines: [{orderLineId, quantity: 1}],
    });
    assert.equal((await admin.all('listDispatches', {q: 'DN-2027'})).length, Number(sent.number.slice(-5)));
    assert.deepEqual(await checkBooks(store), []);
});

test('an order that it dispatched is marked by its first return', async () => {
    const {id} = (await admin.all('listOrders', {status: 'dispatched'})).find(order => order.revision === 1)!;
    const line = (await admin.run('getOrder', {id})).lines.find(each => Number(each.dispatchedQty) >= 1)!;
    await admin.run('returnGoods', {id, reason: 'Wet', lines: [{orderLineId: line.id, quantity: 1}]});
    const {revision, hasReturns} = await admin.run('getOrder', {id});
    assert.deepEqual([revision, hasReturns], [2, true]);
    assert.deepEqual(idsOf((await admin.all('listOrders')).filter(order => order.hasReturns)), [id]);
});
