import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS, type Order} from '@feed-erp/domain';
import {newId} from '../../src/db/ids';
import {accepted, idsOf, refused, together} from '../support/client';
import {type Line, testCompany} from '../support/company';
import {testServer} from '../support/server';

const server = await testServer();
// Yesterday's orders are booked by turning the clock back, which leaves today's tokens good.
const co = await testCompany(server);
const feed = await co.addProduct(1000);
const riverside = await co.addWarehouse();
await accepted(co.receive([[feed, 1000]], {warehouseId: riverside}));

const customers = [
    await co.addCustomer({name: 'Rare Poultry', phone: '77777', locality: 'Upland'}, co.admin),
    await co.addCustomer({name: 'Busy Goats', phone: '88128', locality: 'Upland'}),
    await co.addCustomer({name: 'Idle Once', phone: '77777', locality: 'Lowland'}),
];

const orders: Order[] = [];
server.clock.advance(-DAY_MS);
for (let index = 0; index < 60; index += 1) {
    server.clock.advance(index === 30 ? DAY_MS : 0);
    const customerId = customers[index === 0 ? 2 : index % 2]?.id;
    const warehouseId = index % 3 ? co.warehouseId : riverside;
    const order = await accepted(co.book([[feed, 2]], {customerId, warehouseId}, index % 4 ? co.admin : co.sales));
    if (index % 7 < 3) {
        await accepted(co.pay(order, index % 7 ? 500 : 100));
    }
    if (index % 5 === 1) {
        await accepted(co.cancel(order, co.admin), 200);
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
    [
        ANY,
        [{mine: true}, order => [order.salesMemberId, order.customerSalesMemberId].includes(co.sales.member.id)],
        [{productId: feed.id}, ({remainingBags}) => remainingBags !== '0.00'],
    ],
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

test('an exact number comes first, then the numbers that end so, then customers, whatever the page size', async () => {
    const numbered = [2, 52, 42, 32, 22, 12].map(serial => orders[serial - 1]!);
    const others = orders.filter(order => order.customerPhone === '88128' && !numbered.includes(order)).toReversed();
    for (const limit of [1, 4, 50]) {
        assert.deepEqual(idsOf(await co.sales.all('listOrders', {q: '2', limit})), idsOf([...numbered, ...others]));
    }
});

test('a year finds its orders, and a misspelt dealer is found', async () => {
    assert.deepEqual(idsOf(await co.sales.all('listOrders', {q: 'SO-2027', limit: 25})), idsOf(orders).toReversed());
    assert.deepEqual(await co.sales.all('listOrders', {q: 'SO-2026'}), []);
    assert.deepEqual(await co.sales.all('listOrders', {q: 'DN-2027-00013'}), []);
    const rare = orders.filter(order => order.customerName === 'Rare Poultry');
    assert.deepEqual(idsOf(await co.sales.all('listOrders', {q: 'rare poltry', sort: 'oldest'})), idsOf(rare));
});

test('a list for one product gives the open orders that reserve it, and how much each does', async () => {
    const other = await testCompany(server);
    const [bran, salt] = [await other.addProduct(100), await other.addProduct(100)];
    const both: Line[] = [
        [bran, 10],
        [salt, 5],
    ];
    const [partly, sent, dropped] = await together(3, () => accepted(other.book(both)));
    await accepted(other.dispatch(partly!, [[bran, 4]]));
    await accepted(other.dispatch(sent!, [[bran, 10]]));
    await accepted(other.amend(dropped!, [[salt, 5]]), 200);
    const listed = await other.manager.all('listOrders', {productId: bran.id});
    assert.deepEqual(
        listed.map(({id, reservedQty, orderedBags}) => [id, reservedQty, orderedBags]),
        [[partly?.id, '6.00', '15.00']],
    );
    await refused(co.sales.send('listOrders', {productId: bran.id}), 'not_found');
});

test('a customer is still found under thousands of newer orders from other customers', async () => {
    const {db} = server.store;
    const model = await db.selectFrom('orders').selectAll().where('id', '=', orders[1]!.id).executeTakeFirstOrThrow();
    const line = await db
        .selectFrom('orderLines')
        .selectAll()
        .where('orderId', '=', model.id)
        .executeTakeFirstOrThrow();
    // Copies of a cancelled order are far quicker to make than bookings, and move no stock or balance.
    const unpaid = {...model, year: 2028n, paidAmount: 0n, revision: 1n};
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
    await db.insertInto('orderCounters').values({companyId: model.companyId, year: 2028n, serial: 6000n}).execute();
    assert.deepEqual(idsOf(await co.sales.all('listOrders', {q: 'idle'})), [orders[0]?.id]);
});

test('"23" finds order 00123 after 00023, among the thousands that the test above made', async () => {
    const numbersFor = async (q: string) =>
        (await co.sales.all('listOrders', {q, limit: 20})).map(order => order.number);
    const numbers = await numbersFor('23');
    assert.deepEqual(numbers.slice(0, 3), ['SO-2028-00023', 'SO-2027-00023', 'SO-2028-05923']);
    assert.deepEqual([numbers.length, numbers.at(-1)], [61, 'SO-2028-00123']);
    assert.deepEqual(await numbersFor('5923'), ['SO-2028-05923']);
});
