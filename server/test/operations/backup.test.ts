import assert from 'node:assert/strict';
import {cpSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {describe, test} from 'node:test';
import * as tar from 'tar';
import {clientOf} from './support/client';
import {fails, scratch, serve, succeeds, withFileSizeLimit} from './support/command';
import {contentsOf, FIXTURES, FROM_THE_FUTURE, restored, tamper} from './support/folders';
import {Ledger, openShop} from './support/trade';

const BACKUP = join(FIXTURES, '0.1.0/backup.tar.gz');
const newFile = () => join(scratch(), 'feed.backup');

describe('backup', () => {
    test('taken under load restores whole, with the same authority and sign-ins', async t => {
        const [data, file, ledger, enough] = [scratch(), newFile(), new Ledger(), new AbortController()];
        const server = await serve(t, data);
        const shop = await openShop(server);
        const trading = ledger.trade(shop, server, {clients: 4, signal: enough.signal});
        await Promise.race([ledger.afterMore(100), trading]);

        const before = ledger.idsOf('/orders');
        await succeeds(['backup', file, '--data', data]);
        enough.abort();
        await trading;
        assert.deepEqual(ledger.unconfirmed, []);
        assert.equal(statSync(file).mode.toString(8), '100600');
        assert.deepEqual(readdirSync(dirname(file)), ['feed.backup']);

        const copy = await restored(file);
        await succeeds(['check', '--data', copy]);
        const asBefore = {port: (await serve(t, copy)).port, ca: server.ca};
        const kept = new Set((await shop.at(asBefore).list('/orders')).map(order => order.id));
        assert.ok(before.every(id => kept.has(id)));
        await clientOf(asBefore).post('/auth/refresh', {refreshToken: shop.refreshToken});
        const next = await shop.at(asBefore).post('/orders', shop.booking());
        assert.equal(Number(next.number.split('-')[2]), kept.size + 1);
    });

    test('replaces an earlier backup, and no other file', async () => {
        const [data, earlier, notes] = [await restored(BACKUP), newFile(), newFile()];
        cpSync(BACKUP, earlier);
        await succeeds(['backup', earlier, '--data', data]);
        assert.notDeepEqual(readFileSync(earlier), readFileSync(BACKUP));

        writeFileSync(notes, 'Some notes');
        const untouched = contentsOf(data);
        for (const file of [notes, join(data, 'feed-erp.sqlite'), data]) {
            await fails(['backup', file, '--data', data], [file, 'is not a backup']);
        }
        assert.equal(readFileSync(notes, 'utf8'), 'Some notes');
        assert.deepEqual(contentsOf(data), untouched);
    });

    test('that the disk refuses leaves the earlier one as it was', async () => {
        const [data, file] = [await restored(BACKUP), newFile()];
        cpSync(BACKUP, file);
        const untouched = contentsOf(dirname(file));
        await fails(['backup', file, '--data', data], ['Cannot write the backup'], withFileSizeLimit(64));
        assert.deepEqual(contentsOf(dirname(file)), untouched);
    });

    test('of a folder with no data fails, and makes nothing', async () => {
        const cwd = scratch();
        await fails(['backup', 'feed.backup'], ['There is no data in'], {cwd});
        assert.deepEqual(readdirSync(cwd), []);
    });

    test('points to pg_dump when the data is in PostgreSQL', async () => {
        const env = {FEED_DATABASE_URL: 'postgres://127.0.0.1:1/feed'};
        await fails(['backup', newFile(), '--data', await restored(BACKUP)], ['pg_dump'], {env});
    });
});

describe('restore', () => {
    async function refuses(file: string, words: string, options?) {
        const parent = scratch();
        await fails(['restore', file, '--data', join(parent, 'data')], [file, words], options);
        assert.deepEqual(readdirSync(parent), []);
    }

    async function repacked(change: (folder: string) => void) {
        const [folder, file] = [scratch(), newFile()];
        await tar.extract({file: BACKUP, cwd: folder});
        change(folder);
        await tar.create({file, cwd: folder, gzip: true}, readdirSync(folder));
        return file;
    }

    const whole = readFileSync(BACKUP);
    const changedAt = (index: number) => Buffer.from(whole).fill(255 - whole.at(index)!, index, index + 1);
    const damage = {
        'an empty file': Buffer.alloc(0),
        'another kind of file': Buffer.from('Some notes\n'.repeat(500)),
        'the first half': whole.subarray(0, whole.length / 2),
        'all but the last byte': whole.subarray(0, -1),
        'a changed byte near the start': changedAt(40),
        'a changed byte in the middle': changedAt(Math.floor(whole.length / 2)),
        'a changed byte near the end': changedAt(whole.length - 6),
    };
    for (const [what, bytes] of Object.entries(damage)) {
        test(`refuses ${what} by name, and leaves nothing`, async () => {
            const file = newFile();
            writeFileSync(file, bytes);
            await refuses(file, 'is damaged');
        });
    }

    test('refuses a sound archive whose contents fail their checksums', async () => {
        await refuses(await repacked(folder => tamper(folder, 'delete from payments')), 'feed-erp.sqlite does not');
        await refuses(await repacked(folder => rmSync(join(folder, 'tls/ca-key.pem'))), 'ca-key.pem does not');
    });

    test('refuses a later format, and data from a newer release', async () => {
        const laterFormat = folder => writeFileSync(join(folder, 'feed-erp-backup.json'), '{"format": 2}');
        await refuses(await repacked(laterFormat), 'format 2');

        const [data, file] = [await restored(BACKUP), newFile()];
        tamper(data, FROM_THE_FUTURE);
        await succeeds(['backup', file, '--data', data]);
        await refuses(file, 'newer release');
    });

    test('says so when the backup is missing', () => refuses(newFile(), 'There is no backup'));

    test('leaves nothing when the disk refuses, and does not blame the backup', async () => {
        const data = scratch();
        await fails(
            ['restore', BACKUP, '--data', data],
            ['Cannot restore', data, 'file too large'],
            withFileSizeLimit(64),
        );
        assert.deepEqual(readdirSync(data), []);
    });

    for (const existing of ['feed-erp.sqlite', 'feed-erp.sqlite-wal', 'tls/ca.pem']) {
        test(`never overwrites ${existing}`, async () => {
            const data = scratch();
            mkdirSync(join(data, 'tls'));
            writeFileSync(join(data, existing), 'Precious');
            const untouched = contentsOf(data);
            await fails(['restore', BACKUP, '--data', data], [existing, 'never overwrites']);
            assert.deepEqual(contentsOf(data), untouched);
        });
    }

    test('brings back a lost database beside the authority that it was backed up with', async () => {
        const data = await restored(BACKUP);
        const complete = contentsOf(data);
        rmSync(join(data, 'feed-erp.sqlite'));
        await succeeds(['restore', BACKUP, '--data', data]);
        assert.deepEqual(contentsOf(data), complete);
    });
});
