import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LIMITS, type Receipt} from '@feed-erp/domain';
import {accepted, idsOf, invalidAt, refused, type User} from '../support/client';
import {type Line, testCompany} from '../support/company';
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

test("a stock row has its product's SKU, weight and price, and one product is listed in every warehouse", async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(5, {sku: 'CS-50', bagWeightKg: 50});
    await co.addProduct(9);
    const far = await co.addWarehouse();
    const rows = async (by: User) =>
        (await by.all('listStock', {productId: feed.id})).map(row => [row.warehouseId, row.onHand]);
    const {sku, bagWeightKg, price} = (await co.stockOf(feed))!;
    assert.deepEqual([sku, bagWeightKg, price], ['CS-50', '50.00', '250.00']);
    assert.deepEqual(await rows(co.sales), [
        [co.warehouseId, '5.00'],
        [far, '0.00'],
    ]);

    await co.admin.run('changeProduct', {id: feed.id, archived: true});
    await accepted(co.adjust(feed, -5));
    assert.deepEqual(await rows(co.manager), [[co.warehouseId, '0.00']]);
    await refused((await testCompany(server)).admin.send('listStock', {productId: feed.id}), 'not_found');
});

test('stock can be narrowed to what orders hold', async () => {
    const co = await testCompany(server);
    await co.addProduct(9);
    await co.addWarehouse();
    const {feed} = await co.usualOrder();
    assert.deepEqual(await co.admin.all('listStock', {reserved: true}), [await co.stockOf(feed)]);
});

test('low stock is paged, and the dashboard holds only its first page', async () => {
    const co = await testCompany(server);
    for (let index = 0; index < 7; index += 1) {
        await co.addWarehouse(`Depot ${index}`);
        await co.addProduct(index * 2, {name: `Feed ${index}`, reorderLevel: 6});
    }
    await co.addProduct(0, {reorderLevel: 6, archived: true});
    const {feed} = await co.usualOrder();
    await accepted(co.adjust(feed, -70));
    const closed = await co.addWarehouse('Closed');
    await co.admin.run('changeWarehouse', {id: closed, active: false});

    const expected = (await co.admin.all('listStock')).filter(row => row.low && !row.archived);
    assert.equal(expected.length, 7 * 8 - 4 + 1);
    assert.deepEqual(await co.admin.all('listStock', {low: true, limit: 5}), expected);
    const {lowStock, lowStockCount} = await co.admin.run('getDashboard');
    assert.deepEqual([lowStock, lowStockCount], [expected.slice(0, LIMITS.defaultPageSize), expected.length]);
});

test('a receipt is listed by when it was decided', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(0);
    const early = await accepted(co.expect([[feed, 10]]));
    const late = await accepted(co.receive([[feed, 10]]));
    server.clock.advance(1);
    await accepted(confirm(co.manager, early, 10), 200);
    assert.deepEqual(idsOf(await co.manager.all('listReceipts', {limit: 1})), idsOf([early, late]));
});

test('a page of long receipts is cut short, and its cursor loses none', async () => {
    const co = await testCompany(server);
    const lines: Line[] = [];
    while (lines.length < LIMITS.lines) {
        lines.push([await co.addProduct(0, {name: `Feed ${lines.length}`}), 1]);
    }
    const made = [];
    while (made.length < 7) {
        made.unshift(await accepted(co.expect(lines)));
    }
    assert.equal((await co.admin.run('listReceipts', {limit: LIMITS.pageSize})).items.length, 5);
    assert.deepEqual(await co.admin.all('listReceipts'), made);
});

test("a supplier's reference is found however it is typed", async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(0);
    const first = await accepted(co.receive([[feed, 1]], {supplier: 'S.K. Mills', reference: 'INV-12'}));
    await accepted(co.receive([[feed, 1]], {supplier: 'Other Mills', reference: 'INV-12'}));
    await accepted(co.receive([[feed, 1]], {supplier: 'S.K. Mills', reference: 'INV-120'}));
    assert.deepEqual(await co.manager.all('listReceipts', {supplier: 'sk mills', reference: 'inv 12'}), [first]);
});

test('a receipt is refused when a unit is no longer the one that was seen', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(0);
    await co.admin.run('changeProduct', {id: feed.id, unit: 'kg'});
    const seen = (unit: string) => ({lines: [{productId: feed.id, unit, receivedQty: 40, expectedQty: 40}]});
    for (const send of [co.expect, co.receive]) {
        assert.equal((await refused(send([], seen('bag')), 'changed')).productId, feed.id);
    }
    await accepted(co.receive([], seen('kg')));
    await co.assertStock(feed, 40, 0);
});
