import assert from 'node:assert/strict';
import {test} from 'node:test';
import {accepted, namesOf, refused} from '../support/client';
import {newEmail, PASSWORD, testCompany} from '../support/company';
import {testServer} from '../support/server';

const server = await testServer();

test('a SKU is unique in its company whatever the letter case', async () => {
    const [co, other] = [await testCompany(server), await testCompany(server)];
    const [first, second] = [await co.addProduct(0, {sku: 'É-50'}), await co.addProduct(0)];
    const {errors} = await refused(co.admin.send('createProduct', {...second, sku: ' é-50 '}), 'duplicate');
    assert.equal(errors?.[0]?.path, 'sku');
    await refused(co.admin.send('changeProduct', {id: second.id, sku: 'é-50'}), 'duplicate');
    assert.equal((await co.admin.run('changeProduct', {id: first.id, sku: 'é-50'})).sku, 'é-50');
    assert.equal((await other.addProduct(0, {sku: 'É-50'})).sku, 'É-50');
});

test('an edit changes only what it names, and a product sold by the kg has no bag weight', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(0, {bagWeightKg: 50, reorderLevel: 5});
    assert.deepEqual(await co.admin.run('changeProduct', {id: feed.id, price: 9}), {...feed, price: '9.00'});
    assert.equal((await co.admin.run('changeProduct', {id: feed.id, unit: 'kg'})).bagWeightKg, null);
});

test('once used, even on a pending receipt, a product keeps its unit and cannot be deleted', async () => {
    const co = await testCompany(server);
    const [used, unused] = [await co.addProduct(0), await co.addProduct(0)];
    await accepted(co.expect([[used, 1]]));
    await refused(co.admin.send('changeProduct', {id: used.id, unit: 'kg'}), 'in_use');
    await refused(co.admin.send('deleteProduct', {id: used.id}), 'in_use');
    await accepted(co.admin.send('deleteProduct', {id: unused.id}), 204);
    assert.deepEqual(await co.sales.all('listProducts'), [{...used, used: true}]);
});

test('warehouses are added, renamed and listed by name', async () => {
    const co = await testCompany(server);
    await co.admin.run('changeWarehouse', {id: await co.addWarehouse(), name: ' annex '});
    assert.deepEqual(namesOf(await co.manager.all('listWarehouses', {limit: 1})), ['annex', 'Central']);
});

test('a warehouse with stock, open work or an active manager cannot be deactivated', async () => {
    const co = await testCompany(server);
    const [warehouseId, feed] = [await co.addWarehouse(), await co.addProduct(0)];
    const deactivate = () => co.admin.send('changeWarehouse', {id: warehouseId, active: false});
    const keptOpenBy = async (reason: RegExp) => assert.match((await refused(deactivate(), 'in_use')).detail, reason);

    await accepted(co.receive([[feed, 5]], {warehouseId}));
    await keptOpenBy(/stock/);
    const order = await accepted(co.book([[feed, 5]], {warehouseId}));
    await accepted(co.adjust(feed, -5, {warehouseId}));
    await keptOpenBy(/orders/);
    await accepted(co.cancel(order), 200);
    const {id} = await accepted(co.expect([[feed, 5]], {warehouseId}));
    await keptOpenBy(/receipts/);
    await co.admin.run('rejectReceipt', {id, reason: 'Closing down'});
    const {member} = await co.hire('warehouse', warehouseId);
    await keptOpenBy(/manager/);
    await co.admin.run('changeMember', {id: member.id, active: false});
    assert.equal((await accepted(deactivate(), 200)).active, false);
});

test('a deactivated warehouse takes no stock, orders or managers', async () => {
    const co = await testCompany(server);
    const [warehouseId, feed] = [await co.addWarehouse(), await co.addProduct(5)];
    const invite = () => co.admin.send('createInvite', {email: newEmail(), role: 'warehouse', warehouseId});
    const {code} = await accepted(invite());
    await co.admin.run('changeWarehouse', {id: warehouseId, active: false});
    const attempts = [
        ...[co.book, co.expect, co.receive].map(start => start([[feed, 1]], {warehouseId})),
        co.adjust(feed, 1, {warehouseId}),
        invite(),
        server.guest.send('redeemCode', {code, password: PASSWORD}),
        co.admin.send('changeMember', {id: co.manager.member.id, warehouseId}),
    ];
    for (const attempt of attempts) {
        await refused(attempt, 'wrong_state');
    }
    assert.equal((await co.admin.all('listStock')).length, 1);
});
