import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import {test, type TestContext} from 'node:test';
import {sql} from 'kysely';
import {migrate, type Migrations, migrationState} from '../../src/db/migrate';
import {type Given, prepared, preparedInsert} from '../../src/db/prepared';
import {openSqlite} from '../../src/db/sqlite';
import type {Notice, Store} from '../../src/db/store';
import {TABLE_NAMES} from '../../src/db/tables';
import {MIGRATIONS} from '../../src/migrations';
import {scratch} from '../operations/support/command';
import {accepted, refused, together} from '../support/client';
import {testCompany} from '../support/company';
import {validInputs} from '../support/scene';
import {serverOn, testServer} from '../support/server';
import {dump, emptyStore, freshStore} from '../support/store';

const NAMES = Object.keys(MIGRATIONS);
const tablesOf = async ({db}: Store) => (await db.introspection.getTables()).map(table => table.name).sort();

async function closedAfter(t: TestContext, opening: Store | Promise<Store>) {
    const store = await opening;
    t.after(() => store.close());
    return store;
}

async function sqliteServer(t: TestContext) {
    const store = openSqlite(':memory:');
    await migrate(store, MIGRATIONS);
    const server = await serverOn(store);
    t.after(server.close);
    return server;
}

test('migrations run once and make exactly the listed tables; asking about them writes nothing', async t => {
    const store = await closedAfter(t, emptyStore());
    assert.deepEqual(await migrationState(store, MIGRATIONS), {applied: [], pending: NAMES, unknown: []});
    assert.deepEqual(await store.db.introspection.getTables({withInternalKyselyTables: true}), []);
    await Promise.all([migrate(store, MIGRATIONS), migrate(store, MIGRATIONS), migrate(store, MIGRATIONS)]);
    assert.deepEqual(await migrationState(store, MIGRATIONS), {applied: NAMES, pending: [], unknown: []});
    assert.deepEqual(await tablesOf(store), [...TABLE_NAMES].sort());
});

test('when one migration fails, none is applied', async t => {
    const store = await closedAfter(t, emptyStore());
    const failing: Migrations = {...MIGRATIONS, '29990101000000-fails': () => Promise.reject(new Error('halfway'))};
    await assert.rejects(migrate(store, failing), /halfway/);
    assert.deepEqual([await tablesOf(store), (await migrationState(store, MIGRATIONS)).applied], [[], []]);
});

test('a migration can rebuild a SQLite table that others refer to, but cannot leave them orphaned', async t => {
    const server = await sqliteServer(t);
    const {store} = server;
    await testCompany(server);
    const rebuilding = (rows: string): Migrations => ({
        ...MIGRATIONS,
        async '29990101000000-rebuild'(db) {
            const {rows: found} = await sql<{
                sql: string;
            }>`select sql from sqlite_schema where name = 'members'`.execute(db);
            await sql.raw(found[0].sql.replace(/"?members"?/, 'rebuilt')).execute(db);
            await sql.raw(`insert into rebuilt select * from members where ${rows}`).execute(db);
            await sql`drop table members`.execute(db);
            await sql`alter table rebuilt rename to members`.execute(db);
        },
    });
    const before = await dump(store);
    await assert.rejects(migrate(store, rebuilding("role = 'admin'")), /refers to a missing row of members/);
    await migrate(store, rebuilding('true'));
    assert.deepEqual(await dump(store), before);
    await assert.rejects(store.db.deleteFrom('members').execute(), /FOREIGN KEY/);
});

test('a database from a newer release is refused', async t => {
    const store = await closedAfter(t, emptyStore());
    await migrate(store, {...MIGRATIONS, '29990101000000-future': async () => {}});
    assert.deepEqual((await migrationState(store, MIGRATIONS)).unknown, ['29990101000000-future']);
    await assert.rejects(migrate(store, MIGRATIONS), /newer release.*29990101000000-future/);
});

test('notices go out after a commit, and never after a rollback', async t => {
    const store = await closedAfter(t, freshStore());
    const notice = (memberId: string): Notice => ({kind: 'signedOut', companyId: 'any', memberId});
    const first = new Promise(resolve => store.subscribe(resolve));
    const rolledBack = store.write('any', async (_db, publish) => {
        publish(notice('rolled back'));
        throw new Error('refused');
    });
    await assert.rejects(rolledBack, /refused/);
    await store.write('any', async (_db, publish) => publish(notice('committed')));
    assert.deepEqual(await first, notice('committed'));
});

test('copying the rows of a SQLite database in the listed order gives a working one, tokens included', async t => {
    const source = await sqliteServer(t);
    const co = await testCompany(source);
    const inputs = validInputs(co);
    for (const name of ['closeOrder', 'recordPayment', 'confirmReceipt', 'issueResetCode'] as const) {
        await co.admin.run(name, await inputs[name]());
    }
    const target = await testServer({}, t);
    for (const table of TABLE_NAMES) {
        for (const row of await source.store.db.selectFrom(table).selectAll().execute()) {
            await target.store.db.insertInto(table).values(row).execute();
        }
    }
    assert.deepEqual(await dump(target.store), await dump(source.store));
    const request = {url: '/orders?q=lake', headers: {authorization: `Bearer ${co.admin.accessToken}`}};
    assert.deepEqual((await target.app.inject(request)).json(), await co.admin.run('listOrders'));
});

test('SQLite syncs every commit, also when an existing file is opened again', async () => {
    const file = join(scratch(), 'test.db');
    assert.throws(() => openSqlite(file, {mustExist: true}));
    for (let opening = 0; opening < 2; opening += 1) {
        const store = openSqlite(file);
        await migrate(store, MIGRATIONS);
        const {rows} = await sql`select * from pragma_journal_mode, pragma_synchronous, pragma_foreign_keys`.execute(
            store.db,
        );
        assert.deepEqual(rows, [{journal_mode: 'wal', synchronous: 2n, foreign_keys: 1n}]);
        assert.deepEqual((await sql`pragma fullfsync`.execute(store.db)).rows, [{fullfsync: 1n}]);
        await store.close();
    }
});

test('a write that SQLite has no room for is refused whole, and succeeds once there is', async t => {
    const server = await sqliteServer(t);
    const {store} = server;
    const co = await testCompany(server);
    const feed = await co.addProduct(1000);
    await sql`pragma max_page_count = 1`.execute(store.db);
    let booked = 0;
    while (booked < 1000 && (await co.book([[feed, 1]])).status === 201) {
        booked += 1;
    }
    await refused(co.book([[feed, 1]]), 'unavailable');
    await co.assertStock(feed, 1000, booked);
    await sql`pragma max_page_count = 100000`.execute(store.db);
    assert.equal(Number((await accepted(co.book([[feed, 1]]))).number.slice(-5)), booked + 1);
});

test('a load that fails on its last order saves none, and even as a last attempt can be sent again', async t => {
    const server = await sqliteServer(t);
    const {store} = server;
    const co = await testCompany(server);
    const feed = await co.addProduct(100);
    const orders = await together(3, () => accepted(co.book([[feed, 10]])));
    const request = {clientRequestId: randomUUID(), lastAttempt: true};
    const send = () =>
        co.load(
            orders.map(order => [order, [[feed, 10]]]),
            request,
        );
    const before = await dump(store);
    await sql`
        create trigger failing before insert on "timelineEntries" when new."orderId" = ${sql.lit(orders[2]!.id)}
        begin select raise(abort, 'failed'); end`.execute(store.db);
    await refused(send(), 'internal');
    assert.deepEqual(await dump(store), before);

    await sql`drop trigger failing`.execute(store.db);
    await accepted(send());
    await co.assertStock(feed, 70, 0);
});

test('a prepared query takes new values on every call, for any number of rows, on each database', async t => {
    const insert = preparedInsert('secrets', query => query.onConflict(conflict => conflict.doNothing()));
    const select = prepared((db, {name}: Given<{name: string}>) =>
        db.selectFrom('secrets').select('value').where('name', '=', name).where('value', '<>', 'hidden'),
    );
    const memory = await closedAfter(t, openSqlite(':memory:'));
    await migrate(memory, MIGRATIONS);

    for (const {db} of [memory, await closedAfter(t, freshStore())]) {
        assert.equal(await insert(db, [{name: 'a', value: 'first'}]), 1);
        assert.equal(await insert(db, [{value: 'hidden', name: 'b'}]), 1);
        const rows = ['a', 'c', 'd'].map(name => ({name, value: `${name} again`}));
        assert.equal(await insert(db, rows), 2);
        const found = await Promise.all(['a', 'b', 'd'].map(name => select(db, {name})));
        assert.deepEqual(found, [[{value: 'first'}], [], [{value: 'd again'}]]);
        await assert.rejects(select(db, {} as never), /given no name/);
    }
});
