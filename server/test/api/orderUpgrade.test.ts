import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {after, test} from 'node:test';
import {gunzipSync} from 'node:zlib';
import Database from 'better-sqlite3';
import {migrate} from '../../src/db/migrate';
import {TABLE_NAMES} from '../../src/db/tables';
import {MIGRATIONS} from '../../src/migrations';
import {checkBooks} from '../../src/services/audit';
import {FIXTURE_PASSWORD, FIXTURES} from '../operations/support/folders';
import {accepted, userOf} from '../support/client';
import {serverOn} from '../support/server';
import {emptyStore} from '../support/store';

/** The database that 0.1.0 stored, as a copy in memory, which cannot be in WAL mode. */
function releasedDatabase() {
    const bytes = gunzipSync(readFileSync(`${FIXTURES}/0.1.0/feed-erp.sqlite.gz`));
    return new Database(bytes.fill(1, 18, 20)).defaultSafeIntegers();
}

const old = releasedDatabase();
const column = (query: string) => old.prepare(query).pluck().all() as string[];
const dispatchIds = column('select id from dispatches order by at, id');
// One vehicle in three spellings, and a dispatch on each side of the company's new year.
const rewrite = old.prepare('update dispatches set vehicleNo = ?, at = coalesce(?, at) where id = ?');
rewrite.run('ZZ 01 AB 1', '2025-12-31T18:29:59.999Z', dispatchIds[0]);
rewrite.run('zz-01-ab-1', '2025-12-31T18:30:00.000Z', dispatchIds[1]);
rewrite.run('ZZ01AB1', null, dispatchIds.at(-1));

const store = await emptyStore();
const released = column('select name from kysely_migration');
await migrate(store, Object.fromEntries(Object.entries(MIGRATIONS).filter(([name]) => released.includes(name))));
const tables = column(`select name from sqlite_schema where type = 'table'`);
for (const table of TABLE_NAMES.filter(name => tables.includes(name))) {
    for (const row of old.prepare(`select * from "${table}"`).all()) {
        await store.db
            .insertInto(table)
            .values(row as never)
            .execute();
    }
}
await migrate(store);
const server = await serverOn(store);
after(server.close);
const admin = userOf(
    server.app,
    await server.guest.run('signIn', {email: 'admin@example.test', password: FIXTURE_PASSWORD}),
);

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
        const marked = column(`select orderId from timelineEntries where type = '${type}' order by orderId`);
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
