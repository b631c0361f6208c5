import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {migrate, migrationState} from '../../src/db/migrate';
import {openSqlite} from '../../src/db/sqlite';
import {MIGRATIONS} from '../../src/migrations';
import {dataFolder} from '../../src/storage/dataFolder';
import {fails, scratch, serve, succeeds} from './support/command';
import {contentsOf, FROM_THE_FUTURE, restored, tamper} from './support/folders';

const [FIRST] = Object.entries(MIGRATIONS);

/** Data as a release with only the first migration would have left it. */
async function olderData() {
    const folder = dataFolder(scratch());
    const store = openSqlite(folder.database);
    await migrate(store, Object.fromEntries([FIRST]));
    await store.close();
    tamper(folder.root, "insert into companies values ('1', 'Older Feeds', 'INR', 'UTC', '2026-01-01T00:00:00.000Z')");
    return folder;
}

async function stateOf(data: string) {
    const store = openSqlite(dataFolder(data).database, {readOnly: true});
    const {applied} = await migrationState(store, MIGRATIONS);
    const companies = await store.db.selectFrom('companies').select('name').execute();
    await store.close();
    return {applied, companies};
}

const AS_IT_WAS = {applied: [FIRST[0]], companies: [{name: 'Older Feeds'}]};

test('a start upgrades older data, after a backup that restores it as it was', async t => {
    const {root, copiesBeforeUpgrade} = await olderData();
    await fails(['check', '--data', root], ['older release', 'feed-erp serve']);

    assert.match((await serve(t, root)).banner, /^Upgrading the database.*\n(.*\n)* +\d+ s +Checking references\n/);

    assert.deepEqual(await stateOf(root), {...AS_IT_WAS, applied: Object.keys(MIGRATIONS)});
    await succeeds(['check', '--data', root]);
    const [copy] = readdirSync(copiesBeforeUpgrade);
    assert.deepEqual(await stateOf(await restored(join(copiesBeforeUpgrade, copy))), AS_IT_WAS);
});

test('a migration that fails part of the way changes nothing', async t => {
    const {root} = await olderData();
    tamper(root, 'create table receipts (inTheWay)');
    await fails(['serve', '--data', root], ['Cannot upgrade', 'receipts']);
    assert.deepEqual(await stateOf(root), AS_IT_WAS);

    tamper(root, 'drop table receipts');
    await serve(t, root);
});

test('nothing is upgraded under a server that still has the file open', async () => {
    const {root, database} = await olderData();
    const olderServer = openSqlite(database);
    await migrationState(olderServer, MIGRATIONS);
    await fails(['serve', '--data', root], ['Stop the server']);
    await olderServer.close();
    assert.deepEqual(await stateOf(root), AS_IT_WAS);
});

test("a newer release's data is refused untouched", async t => {
    const {root, copiesBeforeUpgrade} = dataFolder(scratch());
    await (await serve(t, root)).stop();
    assert.ok(!existsSync(copiesBeforeUpgrade));
    tamper(root, FROM_THE_FUTURE);
    const untouched = contentsOf(root);

    for (const command of [['serve'], ['reset-password', 'admin@example.test']]) {
        await fails([...command, '--data', root], ['newer release']);
        assert.deepEqual(contentsOf(root), untouched);
    }
    await fails(['check', '--data', root], ['newer release']);
});
