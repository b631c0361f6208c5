import assert from 'node:assert/strict';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {gunzipSync} from 'node:zlib';
import type {EndpointName, Input} from '@feed-erp/domain';
import Database from 'better-sqlite3';
import {migrate} from '../../src/db/migrate';
import type {Store} from '../../src/db/store';
import {MIGRATIONS} from '../../src/migrations';
import {checkBooks} from '../../src/services/audit';
import {runEndpoint} from '../../src/services/execute';
import {scratch} from '../operations/support/command';
import {FIXTURES} from '../operations/support/folders';
import {emptyStore} from '../support/store';

/** Gives the engine under test the tables and rows that release 0.1.0 stored. */
async function loadRelease(store: Store) {
    const file = join(scratch(), 'released.sqlite');
    writeFileSync(file, gunzipSync(readFileSync(join(FIXTURES, '0.1.0', 'feed-erp.sqlite.gz'))));
    const released = new Database(file).defaultSafeIntegers();
    const column = (query: string) => released.prepare<[], string>(query).pluck().all();
    const applied = column('select name from kysely_migration');
    await migrate(store, Object.fromEntries(Object.entries(MIGRATIONS).filter(([name]) => applied.includes(name))));
    for (const table of column("select name from sqlite_schema where type = 'table' and name not like 'kysely%'")) {
        for (const row of released.prepare(`select * from "${table}"`).all()) {
            await store.db
                .insertInto(table as never)
                .values(row as never)
                .execute();
        }
    }
    released.close();
}

test('payments of 0.1.0 read the same and can be reversed, and its refunds due become credit', async t => {
    const store = await emptyStore();
    t.after(() => store.close());
    await loadRelease(store);
    const {db} = store;
    await db.updateTable('payments').set({reference: 'चेक ७०१२०'}).where('reference', '=', 'Cheque 70120').execute();
    const stored = await db
        .selectFrom('payments')
        .select(['id', 'orderId', 'customerId', 'amount', 'method', 'reference', 'byMemberId', 'at'])
        .orderBy('id', 'desc')
        .execute();
    await migrate(store);
    assert.deepEqual(await checkBooks(store), []);

    const actor = await db.selectFrom('members').selectAll().where('role', '=', 'admin').executeTakeFirstOrThrow();
    const run = <Name extends EndpointName>(name: Name, input: Input<Name>) => runEndpoint(store, name, input, {actor});
    const {items} = await run('listPayments', {});
    assert.equal(stored.length, 20);
    assert.deepEqual(
        items.map(({id, orderId, customerId, amount, method, reference, byMemberId, at}) => {
            return {
                id,
                orderId,
                customerId,
                amount: BigInt(amount.replace('.', '')),
                method,
                reference,
                byMemberId,
                at,
            };
        }),
        stored,
    );
    assert.equal((await run('listPayments', {reference: 'चेक-70120'})).items.length, 1);

    // Half of an order of ₹98,400 was paid, and the order was then cancelled.
    const [advance] = (await run('listPayments', {reference: 'upi70250'})).items;
    assert(advance?.orderId);
    const {customerId: id, orderId} = advance;
    const customer = await run('getCustomer', {id});
    assert.deepEqual([customer.credit, customer.salesMemberId], ['49200.00', customer.createdBy]);
    assert.equal((await run('getDashboard', {})).credit, '49200.00');
    assert.deepEqual(
        (await run('listStatement', {id})).items
            .filter(row => row.orderId === orderId)
            .map(row => [row.kind, row.amount]),
        [
            ['cancelled', '-98400.00'],
            ['payment', '-49200.00'],
            ['booked', '98400.00'],
        ],
    );

    for (const payment of items) {
        await run('reversePayment', {id: payment.id, reason: 'Bounced'});
    }
    assert.deepEqual(
        [(await run('getCustomer', {id})).credit, (await run('getOrder', {id: orderId})).paidAmount],
        ['0.00', '0.00'],
    );
    assert.deepEqual(await checkBooks(store), []);
});
