import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Receipt} from '@feed-erp/domain';
import {accepted, idsOf, invalidAt, refused, type User} from '../support/client';
import {testCompany} from '../support/company';
import {testServer} from '../support/server';

const server = await testServer();

function confirm(by: User, {id, lines}: Receipt, ...quantities: number[]) {
    const counted = quantities.map((receivedQty, index) => ({receiptLineId: lines[index]?.id, receivedQty}));
    return by.send('confirmReceipt', {id, lines: counted});
}

test('a receipt adds what was received, be it less, more or none, and leaves no back-order', async () => {
    const co = await testCompany(server);
    const feeds = [await co.addProduct(0), await co.addProduct(0), await co.addProduct(0)];
    const pending = await accepted(co.expect(feeds.map(feed => [feed, 100])));
    await co.assertStock(feeds[0]!, 0, 0);
    await invalidAt(confirm(co.manager, pending, 95, 105), 'lines');
    await invalidAt(confirm(co.manager, pending, 95, 105, -1), 'lines.2.receivedQty');

    const done = await accepted(confirm(co.manager, pending, 95, 105, 0), 200);
    assert.deepEqual(
        [done.status, done.confirmedBy, done.decidedByName],
        ['confirmed', co.manager.member.id, 'Warehouse Manager'],
    );
    assert.deepEqual(
        done.lines.map(line => line.receivedQty),
        ['95.00', '105.00', '0.00'],
    );
    await co.assertStock(feeds[0]!, 95, 0);
    assert.deepEqual(
        (await co.manager.all('listMovements')).map(move => move.quantity),
        ['105.00', '95.00'],
    );
    assert.deepEqual(await co.manager.all('listReceipts', {status: 'pending'}), []);
});

test('confirmed and rejected receipts are final, and a rejection needs a reason', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(0);
    const [good, bad] = [await accepted(co.expect([[feed, 10]])), await accepted(co.expect([[feed, 10]]))];
    await refused(confirm(co.manager, {...good, lines: bad.lines}, 10), 'not_found');
    await accepted(confirm(co.manager, good, 10), 200);
    await invalidAt(co.manager.send('rejectReceipt', {id: bad.id}), 'reason');
    const rejected = await co.manager.run('rejectReceipt', {id: bad.id, reason: 'Damp'});
    assert.deepEqual([rejected.status, rejected.rejectReason, rejected.confirmedBy], ['rejected', 'Damp', null]);
    for (const receipt of [good, bad]) {
        await refused(confirm(co.manager, receipt, 10), 'wrong_state');
        await refused(co.manager.send('rejectReceipt', {id: receipt.id, reason: 'Again'}), 'wrong_state');
    }
    await co.assertStock(feed, 10, 0);
});

test('lines of one product on a receipt are merged', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(0);
    const {status, lines} = await accepted(
        co.receive(
            [
                [feed, 3],
                [feed, 4],
            ],
            {},
            co.manager,
        ),
    );
    assert.deepEqual([status, lines.length, lines[0]?.receivedQty], ['confirmed', 1, '7.00']);
    await co.assertStock(feed, 7, 0);
});

test('receipts are listed newest first across statuses, and the workload counts what waits', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(0);
    const elsewhere = {warehouseId: await co.addWarehouse()};
    const made = [];
    for (const make of [co.expect, co.receive, co.expect, co.receive]) {
        made.unshift(await accepted(make([[feed, 10]])));
    }
    const far = await accepted(co.expect([[feed, 1]], elsewhere));
    await accepted(co.book([[feed, 1]]));
    assert.deepEqual(await co.manager.all('listReceipts', {limit: 3}), made);
    assert.deepEqual(idsOf(await co.admin.all('listReceipts', {status: 'pending'})), idsOf([far, made[1]!, made[3]!]));
    assert.deepEqual(await co.manager.run('getWorkload'), {awaitingDispatch: 1, pendingReceipts: 2});
    assert.deepEqual(await co.admin.run('getWorkload'), {awaitingDispatch: 1, pendingReceipts: 3});
    assert.deepEqual(await co.admin.run('getWorkload', elsewhere), {awaitingDispatch: 0, pendingReceipts: 1});
});

test('an adjustment takes a reason and a sign, and never takes on-hand below 0', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(0);
    await invalidAt(co.adjust(feed, 0), 'quantity');
    await invalidAt(co.adjust(feed, 1, {reason: ''}), 'reason');
    const found = await accepted(co.adjust(feed, '10.5'));
    assert.deepEqual([found.type, found.refId, found.note], ['adjustment', found.id, 'Torn bags']);
    assert.equal((await refused(co.adjust(feed, '-10.51'), 'insufficient_stock')).available, '10.50');
    await accepted(co.adjust(feed, '-10.5'));
    await co.assertStock(feed, 0, 0);
});

test('low stock is available below the reorder level, in each warehouse', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(61, {reorderLevel: 60});
    await accepted(co.book([[feed, 1]]));
    assert.equal((await co.stockOf(feed))?.low, false);
    const empty = await co.addWarehouse();
    const low = async () => (await co.admin.run('getDashboard')).lowStock.map(row => [row.warehouseId, row.available]);
    assert.deepEqual(await low(), [[empty, '0.00']]);
    await accepted(co.book([[feed, '0.01']]));
    assert.deepEqual(await low(), [
        [co.warehouseId, '59.99'],
        [empty, '0.00'],
    ]);
});

test('stock is listed by name, for one warehouse or for all', async () => {
    const co = await testCompany(server);
    for (const name of ['maize', 'Égg Booster', 'Bran']) {
        await co.addProduct(0, {name});
    }
    await co.addWarehouse();
    const names = async (by: User) => (await by.all('listStock', {limit: 1})).map(row => row.productName);
    assert.deepEqual(await names(co.manager), ['Bran', 'Égg Booster', 'maize']);
    assert.deepEqual(await names(co.sales), ['Bran', 'Bran', 'Égg Booster', 'Égg Booster', 'maize', 'maize']);
});

test('an archived product takes no new work, finishes the old, and leaves Stock with its last bag', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const pending = await accepted(co.expect([[feed, 5]]));
    await co.admin.run('changeProduct', {id: feed.id, archived: true});
    for (const start of [co.book, co.expect, co.receive]) {
        await refused(start([[feed, 1]]), 'wrong_state');
    }
    await accepted(confirm(co.manager, pending, 5), 200);
    await accepted(co.dispatch(order, [[feed, 40]]));
    await co.assertStock(feed, 65, 0);
    await accepted(co.adjust(feed, -65));
    assert.equal(await co.stockOf(feed), undefined);
});

test('the dashboard starts at zero and leaves cancelled orders out', async () => {
    const co = await testCompany(server);
    const figures = () => co.admin.run('getDashboard');
    assert.deepEqual(await figures(), {ordersToday: 0, awaitingDispatch: 0, unpaidBalance: '0.00', lowStock: []});
    const {feed, order} = await co.usualOrder();
    await accepted(co.cancel(await accepted(co.book([[feed, 1]]))), 200);
    await accepted(co.book([[feed, 2]]));
    await accepted(co.dispatch(order, [[feed, 40]]));
    await accepted(co.pay(order, 4000));
    assert.deepEqual(await figures(), {ordersToday: 2, awaitingDispatch: 1, unpaidBalance: '6500.00', lowStock: []});
});

test("the company's movements interleave its warehouses', newest first, across pages", async () => {
    const co = await testCompany(server);
    const [feed, other] = [await co.addProduct(0), await co.addProduct(0)];
    await co.admin.run('createWarehouse', {name: 'Annexe'});
    const warehouses = await co.admin.all('listWarehouses');
    for (const [index, place] of [0, 1, 1, 1, 0, 0, 1].entries()) {
        const where = {warehouseId: warehouses[place]?.id, productId: (index === 2 ? other : feed).id};
        await co.admin.run('adjustStock', {...where, quantity: index + 1, reason: 'Count'});
    }
    const listed = async (filter: object) =>
        (await co.admin.all('listMovements', {...filter, limit: 2})).map(move => Number(move.quantity));
    assert.deepEqual(await listed({}), [7, 6, 5, 4, 3, 2, 1]);
    assert.deepEqual(await listed({productId: feed.id}), [7, 6, 5, 4, 2, 1]);
    assert.deepEqual(await listed({warehouseId: warehouses[1]?.id}), [7, 4, 3, 2]);
});
