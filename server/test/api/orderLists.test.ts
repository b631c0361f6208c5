import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Order} from '@feed-erp/domain';
import {newId} from '../../src/db/ids';
import {accepted, idsOf} from '../support/client';
import {testCompany} from '../support/company';
import {DAY, testServer} from '../support/server';

const server = await testServer();
// Yesterday's orders are booked by turning the clock back, which leaves today's tokens good.
const co = await testCompany(server);
const feed = await co.addProduct(1000);
const riverside = await co.addWarehouse();
await accepted(co.receive([[feed, 1000]], {warehouseId: riverside}));

// Enough idle customers that one match is rare and "idle" is common, which are searched in different ways.
const customers = [
    await co.addCustomer({name: 'Rare Poultry', phone: '77777', locality: 'Upland'}),
    await co.addCustomer({name: 'Busy Goats', phone: '88128', locality: 'Upland'}),
    await co.addCustomer({name: 'Idle Once', phone: '77777', locality: 'Lowland'}),
];
for (let count = 0; count < 60; count += 1) {
    await co.addCustomer({name: 'Idle Dealer', phone: '77777', locality: 'Lowland'});
}

const orders: Order[] = [];
server.clock.advance(-DAY);
for (let index = 0; index < 60; index += 1) {
    server.clock.advance(index === 30 ? DAY : 0);
    const customerId = customers[index === 0 ? 2 : index % 2]?.id;
    const order = await accepted(
        co.book([[feed, 2]], {customerId, warehouseId: index % 3 ? co.warehouseId : riverside}),
    );
    if (index % 7 < 3) {
        await accepted(co.pay(order, index % 7 ? 500 : 100));
    }
    if (index % 5 === 1) {
        await accepted(co.cancel(order), 200);
    } else if (index % 5 > 2) {
        await accepted(co.dispatch(order, [[feed, (index % 5) - 2]], {}, co.admin));
    }
    orders.push(await co.reload(order));
}

type Choice = [query: object, keeps: (order: Order) => boolean];
const ANY: Choice = [{}, () => true];
const FILTERS: Choice[][] = [
    [
        ANY,
        [{status: 'booked,partially_dispatched,booked'}, ({status}) => /^(booked|partially)/.test(status)],
        [{status: 'cancelled'}, ({status}) => status === 'cancelled'],
    ],
    [ANY, [{warehouseId: riverside}, ({warehouseId}) => warehouseId === riverside]],
    [ANY, [{customerId: customers[1]?.id}, ({customerName}) => customerName === 'Busy Goats']],
    [ANY, [{unpaid: true}, ({balanceDue}) => balanceDue !== '0.00']],
    [ANY, [{today: true}, ({createdAt}) => createdAt.startsWith('2027-03-10')]],
    [
        ANY,
        [{q: 'rare'}, ({customerName}) => customerName === 'Rare Poultry'],
        [{q: 'UPLAND'}, ({customerLocality}) => customerLocality === 'Upland'],
        [{q: 'idle'}, ({customerName}) => customerName === 'Idle Once'],
    ],
];

test('every mix of filters gives the right orders, in order, across pages', async () => {
    const mixes = FILTERS.reduce<Choice[][]>(
        (partial, choices) => partial.flatMap(mix => choices.map(choice => [...mix, choice])),
        [[]],
    );
    for (const mix of mixes) {
        const query = Object.assign({limit: 7}, ...mix.map(([fields]) => fields));
        const expected = idsOf(orders.filter(order => mix.every(([, keeps]) => keeps(order))));
        assert.deepEqual(
            idsOf(await co.sales.all('listOrders', {...query, sort: 'oldest'})),
            expected,
            JSON.stringify(query),
        );
        assert.deepEqual(idsOf(await co.sales.all('listOrders', query)), expected.toReversed(), JSON.stringify(query));
    }
});

test("a manager's list and search keep to their warehouse", async () => {
    const own = orders.filter(order => order.warehouseId === co.warehouseId);
    assert.deepEqual(idsOf(await co.manager.all('listOrders', {sort: 'oldest'})), idsOf(own));
    assert.deepEqual(await co.manager.all('listOrders', {q: orders[0]?.number}), []);
    assert.deepEqual(await co.manager.all('listOrders', {q: 'idle'}), []);
});

test('an order is found by its number however that is typed', async () => {
    for (const q of ['SO-2027-00013', 'so 2027 13', 'SO202700013', '2027-13', '00013', '#13', '13', '१३']) {
        assert.deepEqual(idsOf(await co.sales.all('listOrders', {q})), [orders[12]?.id], q);
    }
    assert.deepEqual(await co.sales.all('listOrders', {q: 'SO-2026-00013'}), []);
    assert.deepEqual(await co.sales.all('listOrders', {q: '13', status: 'cancelled'}), []);
});

test('digits that are also in a phone number give that order first, then those of the customer', async () => {
    const others = orders.filter(order => order.customerPhone === '88128' && order !== orders[11]).toReversed();
    for (const limit of [1, 50]) {
        assert.deepEqual(idsOf(await co.sales.all('listOrders', {q: '12', limit})), idsOf([orders[11]!, ...others]));
    }
});

test('a common word is still found under thousands of newer orders from other customers', async () => {
    const {db} = server.store;
    const model = await db.selectFrom('orders').selectAll().where('id', '=', orders[1]!.id).executeTakeFirstOrThrow();
    const line = await db
        .selectFrom('orderLines')
        .selectAll()
        .where('orderId', '=', model.id)
        .executeTakeFirstOrThrow();
    // Copies of a cancelled order are far quicker to make than bookings, and move no stock or balance.
    const unpaid = {...model, year: 2000n, paidAmount: 0n};
    for (let batch = 0; batch < 12; batch += 1) {
        const copies = Array.from({length: 500}, (_, index) => ({
            ...unpaid,
            id: newId(server.clock.now()),
            serial: BigInt(batch * 500 + index + 1),
        }));
        await db.insertInto('orders').values(copies).execute();
        await db
            .insertInto('orderLines')
            .values(copies.map(({id}) => ({...line, orderId: id})))
            .execute();
    }
    await db.insertInto('orderCounters').values({companyId: model.companyId, year: 2000n, serial: 6000n}).execute();
    assert.deepEqual(idsOf(await co.sales.all('listOrders', {q: 'idle'})), [orders[0]?.id]);
});
