import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {gunzipSync} from 'node:zlib';
import Database from 'better-sqlite3';
import {assertShowsChangesAndAccounts} from '../support/sampleTrade';
import {signIn} from './support/client';
import {scratch, serve, succeeds} from './support/command';
import {FIXTURE_PASSWORD, FIXTURES, restored} from './support/folders';

/** The figures are worked out from the sample trade's quantities and prices, not read from the fixture. */
async function assertOpensWhole(t, release: string, data: string) {
    const admin = await signIn(await serve(t, data), 'admin@example.test', FIXTURE_PASSWORD);
    await succeeds(['check', '--data', data]);

    // The first release's sample company had no truck of three orders.
    const first = release === '0.1.0';
    const counts = await Promise.all(
        ['/orders', '/customers', '/products', '/members', '/receipts'].map(path => admin.list(path)),
    );
    assert.deepEqual(
        counts.map(records => records.length),
        [first ? 31 : 34, 25, 13, 5, 12],
    );
    if (!first) {
        await assertShowsChangesAndAccounts(admin);
    }

    const [{id: customerId}] = await admin.list('/customers', {q: 'Kamdhenu'});
    const [order] = await admin.list('/orders', {customerId});
    // 40 bags at 1,450 and 20 at 1,580.
    assert.deepEqual([order.status, order.total, order.balanceDue], ['dispatched', '89600.00', '89600.00']);

    const {warehouseId} = order;
    const calfStarter = (await admin.list('/stock', {warehouseId})).find(row => row.productName === 'Calf Starter');
    // 70 received; 10, 12 and half of 20 dispatched.
    assert.deepEqual([calfStarter.onHand, calfStarter.reserved], ['38.00', '10.00']);

    const lines = [{productId: calfStarter.productId, quantity: 1}];
    await admin.post('/orders', {clientRequestId: randomUUID(), customerId, warehouseId, lines});
}

function dataOf(release: string) {
    const data = scratch();
    const database = gunzipSync(readFileSync(join(FIXTURES, release, 'feed-erp.sqlite.gz')));
    writeFileSync(join(data, 'feed-erp.sqlite'), database);
    return data;
}

async function schemaOnceServed(t, data: string) {
    await (await serve(t, data)).stop();
    const database = new Database(join(data, 'feed-erp.sqlite'));
    t.after(() => database.close());
    return database.prepare('select name, sql from sqlite_schema order by name').all();
}

for (const release of readdirSync(FIXTURES).filter(name => /^\d/.test(name))) {
    test(`the database of ${release} opens with its records, and takes a new order`, t =>
        assertOpensWhole(t, release, dataOf(release)));

    test(`so does the backup of ${release}`, async t =>
        assertOpensWhole(t, release, await restored(join(FIXTURES, release, 'backup.tar.gz'))));

    test(`no migration of ${release} has been edited since "npm run fixtures"`, async t =>
        assert.deepEqual(await schemaOnceServed(t, dataOf(release)), await schemaOnceServed(t, scratch())));
}
