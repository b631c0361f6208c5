import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {cpSync, existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {describe, test} from 'node:test';
import Database from 'better-sqlite3';
import * as tar from 'tar';
import {packAsItIs} from '../../src/operations/backups/backup';
import {dataFolder} from '../../src/storage/dataFolder';
import {companyFields, newEmail, PASSWORD} from '../support/company';
import {clientOf, signIn} from './support/client';
import {fails, scratch, serve, succeeds, withFileSizeLimit} from './support/command';
import {contentsOf, FIXTURES, FROM_THE_FUTURE, opened, restored, tamper} from './support/folders';
import {dispatchOf, Ledger, openShop} from './support/trade';

const BACKUP = join(FIXTURES, '0.1.0/backup.tar.gz');
const newFile = () => join(scratch(), 'feed.backup');

describe('backup', () => {
    test('taken under load restores whole, with the same authority', async t => {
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
        const admin = await signIn(asBefore, shop.email);
        const kept = new Set((await admin.list('/orders')).map(order => order.id));
        assert.ok(before.every(id => kept.has(id)));
        const next = await admin.post('/orders', shop.booking());
        assert.equal(Number(next.number.split('-')[2]), kept.size + 1);
    });

    test('holds nothing that signs a token or opens an account', async t => {
        const [data, file] = [scratch(), newFile()];
        const server = await serve(t, data);
        const {code} = await (await openShop(server)).at(server).post('/invites', {email: newEmail(), role: 'admin'});
        const live = new Database(join(data, 'feed-erp.sqlite'), {readonly: true});
        const secret = live.prepare("select value from secrets where name = 'tokens'").pluck().get() as string;
        live.close();

        await succeeds(['backup', file, '--data', data]);

        const bytes = readFileSync(join(await opened(file), 'feed-erp.sqlite'));
        assert.deepEqual(
            [code, secret, 'Test Dairy'].map(text => bytes.includes(text)),
            [false, false, true],
        );
    });

    for (const release of ['0.1.0', '0.2.0']) {
        test(`leaves out an authority of ${release}, whose root has a key, and its restore says so`, async () => {
            const [data, file] = [await restored(join(FIXTURES, release, 'backup.tar.gz')), newFile()];
            assert.ok(existsSync(join(data, 'tls/ca-key.pem')));
            await succeeds(['backup', file, '--data', data]);
            assert.deepEqual(readdirSync(await opened(file)), ['feed-erp-backup.json', 'feed-erp.sqlite']);
            assert.match(await succeeds(['restore', file, '--data', scratch()]), /has no certificate authority/);
        });
    }

    test('clears away what a killed one left, and not the work of one that is running', async () => {
        const [data, file] = [await restored(BACKUP), newFile()];
        const [killed, running] = [spawnSync('true').pid, process.pid].map(pid => `.feed-erp-${pid}-AbC123`);
        for (const name of [killed, running]) {
            cpSync(data, join(dirname(file), name), {recursive: true});
        }
        await succeeds(['backup', file, '--data', data]);
        assert.deepEqual(readdirSync(dirname(file)), [running, 'feed.backup']);
    });

    test('of a database with no company replaces no backup', async t => {
        const [data, file] = [scratch(), newFile()];
        await (await serve(t, data)).stop();
        cpSync(BACKUP, file);
        await fails(['backup', file, '--data', data], ['no company', 'was not replaced']);
        assert.deepEqual(readFileSync(file), readFileSync(BACKUP));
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
    test('says when the backup was made, its last numbers and what to redo', async t => {
        const [data, file] = [scratch(), newFile()];
        const server = await serve(t, data);
        const shop = await openShop(server);
        await shop.at(server).post('/orders', shop.booking());
        const order = await shop.at(server).post('/orders', shop.booking());
        const dispatch = await shop.at(server).post('/dispatches', dispatchOf(order, 1));
        await succeeds(['backup', file, '--data', data]);
        const {createdAt} = JSON.parse(readFileSync(join(await opened(file), 'feed-erp-backup.json'), 'utf8'));

        const printed = await succeeds(['restore', file, '--data', scratch()]);

        const numbers = `${companyFields().companyName}: last order ${order.number}, last dispatch ${dispatch.number}\n`;
        for (const words of [createdAt, numbers, 'Enter again every later order', 'must sign in again']) {
            assert.ok(printed.includes(words), `"${words}" is not in: ${printed}`);
        }
        assert.match(await succeeds(['restore', BACKUP, '--data', scratch()]), /last order SO-\d{4}-\d{5}\n/);
    });

    test('revives no sign-in and no code, even from an archive that has them', async t => {
        const [folder, file] = [dataFolder(scratch()), newFile()];
        const server = await serve(t, folder.root);
        const shop = await openShop(server);
        const {code} = await shop.at(server).post('/invites', {email: newEmail(), role: 'admin'});
        await server.stop();
        await packAsItIs(folder, file);

        const again = await serve(t, await restored(file));

        const replies = [
            await shop.at(again).send('GET', '/me'),
            await clientOf(again).send('POST', '/auth/refresh', {refreshToken: shop.refreshToken}),
            await clientOf(again).send('POST', '/invites/accept', {code, password: PASSWORD, name: 'Late'}),
        ];
        assert.deepEqual(
            replies.map(reply => reply.status),
            [401, 401, 404],
        );
        await signIn(again, shop.email);
    });

    async function refuses(file: string, words: string, options?) {
        const parent = scratch();
        await fails(['restore', file, '--data', join(parent, 'data')], [file, words], options);
        assert.deepEqual(readdirSync(parent), []);
    }

    async function repacked(change: (folder: string) => void) {
        const [folder, file] = [await opened(BACKUP), newFile()];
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

    for (const existing of ['feed-erp.sqlite', 'feed-erp.sqlite-wal', 'feed-erp.sqlite-journal', 'tls/ca.pem']) {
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
