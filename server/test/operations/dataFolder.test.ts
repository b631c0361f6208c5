import assert from 'node:assert/strict';
import {
    copyFileSync,
    cpSync,
    readdirSync,
    readFileSync,
    renameSync,
    rmSync,
    statSync,
    truncateSync,
    utimesSync,
    writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import Database from 'better-sqlite3';
import {type DataFolder, dataFolder} from '../../src/storage/dataFolder';
import {clientOf} from './support/client';
import {fails, scratch, serve, succeeds} from './support/command';
import {contentsOf, FIXTURES, opened, tamper} from './support/folders';
import {Ledger, openShop} from './support/trade';

const BACKUP = join(FIXTURES, '0.1.0/backup.tar.gz');

async function runningShop(t) {
    const folder = dataFolder(scratch());
    // Where no backup can be made, so that none has the files open while a test compares them.
    const server = await serve(t, folder.root, ['--backup-dir', '/dev/null']);
    const shop = await openShop(server);
    const book = () => shop.at(server).send('POST', '/orders', shop.booking());
    return {folder, server, shop, book};
}

test('a folder has one server, and another as soon as that one is killed', async t => {
    const {folder, server, book} = await runningShop(t);
    await fails(['serve', '--data', folder.root, '--port', '0'], ['Another server', folder.root]);
    assert.equal((await book()).status, 201);
    await server.stop('SIGKILL');
    await serve(t, folder.root);
});

describe('under a running server', () => {
    const mishaps: Record<string, (folder: DataFolder) => unknown> = {
        'a deleted folder': ({root}) => rmSync(root, {recursive: true}),
        'a deleted database': ({database}) => rmSync(database),
        'a deleted log': ({database}) => rmSync(`${database}-wal`),
        'a replaced folder'({root}) {
            renameSync(root, `${root}-old`);
            cpSync(`${root}-old`, root, {recursive: true});
        },
        'another database copied over the file': async ({database}) =>
            copyFileSync(dataFolder(await opened(BACKUP)).database, database),
        async 'its own backup copied over the file'({root, database}) {
            const file = join(scratch(), 'feed.tar.gz');
            await succeeds(['backup', file, '--data', root]);
            copyFileSync(dataFolder(await opened(file)).database, database);
        },
        'a database cut short': ({database}) => truncateSync(database, 8192),
    };
    for (const [what, happen] of Object.entries(mishaps)) {
        test(`${what} has writes and /health answer 503`, async t => {
            const {folder, server, book} = await runningShop(t);
            assert.equal((await clientOf(server).send('GET', '/health')).status, 200);
            await happen(folder);
            for (const {status, body} of [await book(), await book(), await clientOf(server).send('GET', '/health')]) {
                assert.equal(status, 503);
                assert.match(body.detail, /deleted or replaced/);
            }
        });
    }

    test('a touch, such as a backup tool may give, stops nothing and loses nothing', async t => {
        const {folder, server, shop, book} = await runningShop(t);
        for (const time of [new Date(), new Date(0)]) {
            [folder.database, `${folder.database}-wal`].forEach(file => utimesSync(file, time, time));
            assert.equal((await book()).status, 201);
        }
        await server.stop('SIGKILL');
        assert.equal((await shop.at(await serve(t, folder.root)).list('/orders')).length, 2);
    });

    test('an earlier copy of the same size is not taken for a touch', async t => {
        const {folder, server, shop, book} = await runningShop(t);
        const earlier = join(scratch(), 'earlier');
        const rename = name => shop.at(server).send('PATCH', `/warehouses/${shop.warehouseId}`, {name});
        tamper(folder.root, 'pragma wal_checkpoint');
        copyFileSync(folder.database, earlier);
        await rename('East');
        tamper(folder.root, 'pragma wal_checkpoint');
        assert.equal((await rename('West')).status, 200);
        assert.equal(statSync(earlier).size, statSync(folder.database).size);

        copyFileSync(earlier, folder.database);
        assert.equal((await book()).status, 503);
    });

    test('a folder that is moved away and back loses nothing', async t => {
        const {folder, book} = await runningShop(t);
        renameSync(folder.root, `${folder.root}-away`);
        assert.equal((await book()).status, 503);
        renameSync(`${folder.root}-away`, folder.root);
        assert.match((await book()).body.number, /-00001$/);
    });

    test("checkpoints, its own and another program's, are no mishap", async t => {
        const {folder, server, shop, book} = await runningShop(t);
        for (const mode of ['passive', 'truncate', 'restart']) {
            tamper(folder.root, `pragma wal_checkpoint(${mode})`);
            assert.deepEqual([(await book()).status, (await book()).status], [201, 201], mode);
        }
        const [ledger, enough, before] = [new Ledger(), new AbortController(), contentsOf(folder.root)];
        const trading = ledger.trade(shop, server, {signal: enough.signal});
        await Promise.race([ledger.afterMore(600), trading]);
        enough.abort();
        await trading;
        assert.notEqual(contentsOf(folder.root)['feed-erp.sqlite'], before['feed-erp.sqlite']);
        assert.deepEqual(ledger.unconfirmed, []);
    });
});

describe('a folder that has had a database', () => {
    const losses: Record<string, (file: string) => unknown> = {
        'is empty': file => truncateSync(file),
        'is missing': file => rmSync(file),
    };
    for (const [words, lose] of Object.entries(losses)) {
        test(`is neither served nor backed up once that ${words}`, async t => {
            const [{folder, server}, good] = [await runningShop(t), join(scratch(), 'good.tar.gz')];
            await succeeds(['backup', good, '--data', folder.root]);
            await server.stop('SIGKILL');
            lose(folder.database);
            const [untouched, backup] = [contentsOf(folder.root), readFileSync(good)];

            await fails(['serve', '--data', folder.root], [words, 'feed-erp restore']);
            await fails(['backup', good, '--data', folder.root], [folder.root]);

            assert.deepEqual([contentsOf(folder.root), readFileSync(good)], [untouched, backup]);
        });
    }

    test('is known by its marker alone, and a database with no tables is an empty one', async () => {
        const {root, database, sqliteMarker} = dataFolder(scratch());
        writeFileSync(sqliteMarker, '');
        await fails(['serve', '--data', root], ['is missing']);
        new Database(database).exec('vacuum').close();
        await fails(['serve', '--data', root], ['is empty']);
    });

    test('is not left behind by --database-url', async t => {
        const {folder, server} = await runningShop(t);
        await server.stop();
        await fails(
            ['serve', '--data', folder.root, '--database-url', 'postgres://127.0.0.1:1/feed'],
            ['move-to-postgres'],
        );
        assert.ok(!readdirSync(folder.root).includes('uses-postgresql.txt'));
    });
});
