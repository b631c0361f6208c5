import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test, type TestContext} from 'node:test';
import {sql} from 'kysely';
import {migrate} from '../../src/db/migrate';
import {openPostgres} from '../../src/db/postgres';
import {MIGRATIONS} from '../../src/migrations';
import {checkBooks} from '../../src/services/audit';
import {accepted, namesOf, outcomes, refused, together, userOf} from '../support/client';
import {PASSWORD, testCompany} from '../support/company';
import {serverOn} from '../support/server';
import {drain, listen} from '../support/socket';
import {administer, needsPostgres, throwAwayDatabase} from '../support/store';

/** Two servers that start together on one new database, and a company made on the first. */
async function twoServers(t: TestContext) {
    const database = await throwAwayDatabase();
    const [first, second] = await together(2, async () => {
        const store = await openPostgres(database.url);
        await migrate(store, MIGRATIONS);
        return serverOn(store);
    });
    assert.ok(first && second);
    t.after(async () => {
        const faults = await checkBooks(first.store).finally(() => Promise.all([first.close(), second.close()]));
        await database.drop();
        assert.deepEqual(faults, []);
    });
    return {database, first, second, co: await testCompany(first)};
}

const dropConnections = (name: string, only = 'true') =>
    administer(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}' and ${only}`);

test('two servers share tokens, stock, request ids and search', needsPostgres, async t => {
    const {second, co} = await twoServers(t);
    const sellers = [co.sales, userOf(second.app, co.sales)];
    const [feed, clientRequestId] = [await co.addProduct(100), randomUUID()];
    const repeats = await together(16, index => co.book([[feed, 10]], {clientRequestId}, sellers[index % 2]));
    assert.deepEqual(outcomes(repeats), {201: 1, 200: 15});
    const rivals = await together(32, index => co.book([[feed, 10]], {}, sellers[index % 2]));
    assert.deepEqual(outcomes(rivals), {201: 9, insufficient_stock: 23});

    const search = async () => namesOf(await sellers[1]!.all('listCustomers', {q: 'dairy'}));
    assert.deepEqual(await search(), ['Lake Dairy']);
    await co.addCustomer({name: 'Ford Dairy'});
    assert.deepEqual(await search(), ['Ford Dairy', 'Lake Dairy']);
    await accepted(second.guest.send('refresh', co.sales), 200);
});

test('two servers share the limit on wrong passwords', needsPostgres, async t => {
    const {first, second, co} = await twoServers(t);
    const signIn = (index: number, password = 'not this one') =>
        (index % 2 ? first : second).guest.send('signIn', {email: co.sales.member.email, password});
    assert.deepEqual(outcomes(await together(14, signIn)), {unauthenticated: 10, rate_limited: 4});
    assert.deepEqual(outcomes(await together(2, index => signIn(index, PASSWORD))), {rate_limited: 2});
});

test("events, reassignments and deactivations reach another server's sockets", needsPostgres, async t => {
    const {second, co} = await twoServers(t);
    const feed = await co.addProduct(10);
    const listener = await listen(userOf(second.app, co.manager));
    const {id} = await accepted(co.book([[feed, 1]]));
    await listener.takeUntil(message => 'id' in message && message.id === id);

    await co.admin.run('changeMember', {id: co.manager.member.id, warehouseId: await co.addWarehouse()});
    await accepted(co.book([[feed, 1]]));
    assert.deepEqual(
        (await drain(co.admin, listener))[0]?.map(event => event.type),
        ['team.changed', 'team.changed'],
    );
    await co.admin.run('changeMember', {id: co.manager.member.id, active: false});
    assert.equal(await listener.closed, 4401);
});

test(
    'a server answers 503 while its database is away, then recovers and has clients refetch',
    needsPostgres,
    async t => {
        const {database, first, co} = await twoServers(t);
        const [feed, listener] = [await co.addProduct(10), await listen(co.manager)];
        await administer(`alter database ${database.name} allow_connections false`);
        await dropConnections(database.name);
        await refused(co.book([[feed, 1]]), 'unavailable');
        await refused(co.sales.send('listOrders'), 'unavailable');
        assert.equal((await first.app.inject('/health')).statusCode, 503);

        await administer(`alter database ${database.name} allow_connections true`);
        await listener.takeUntil(message => message.type === 'order.changed' && !message.id);
        const {id} = await accepted(co.book([[feed, 1]]));
        await listener.takeUntil(message => 'id' in message && message.id === id);
        assert.equal((await first.app.inject('/health')).statusCode, 200);
    },
);

test('a deactivation that a server did not hear of still closes its socket', needsPostgres, async t => {
    const {database, first, co} = await twoServers(t);
    const listener = await listen(co.sales);
    await first.store.db.updateTable('members').set({active: 0n}).where('id', '=', co.sales.member.id).execute();
    await dropConnections(database.name, `query ~ '^(listen|select 1$)'`);
    assert.equal(await listener.closed, 4401);
});

test('a connection lost in the middle of a write keeps none of it, and frees its lock', needsPostgres, async t => {
    const {first, co} = await twoServers(t);
    const interrupted = first.store.write(co.admin.company.id, async db => {
        await db.updateTable('warehouses').set({name: 'Half written'}).execute();
        await sql`select pg_terminate_backend(pg_backend_pid())`.execute(db);
    });
    await assert.rejects(interrupted, {code: 'unavailable'});
    await co.addWarehouse();
    assert.deepEqual(namesOf(await co.admin.all('listWarehouses')), ['Central', 'Riverside']);
});
