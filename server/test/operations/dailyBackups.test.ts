import assert from 'node:assert/strict';
import {existsSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {DAY_MS} from '@feed-erp/domain';
import {backupName, backupsIn, surplusAmong} from '../../src/operations/backups/backupFiles';
import {signIn} from './support/client';
import {scratch, serve, until, withClockAhead} from './support/command';
import {restored} from './support/folders';
import {openShop} from './support/trade';

const listing = (directory: string) => (existsSync(directory) ? readdirSync(directory) : []);

async function statusOnce(admin, field: 'lastAt' | 'failed') {
    await until(async () => (await admin.get('/backups/status'))[field], field);
    return admin.get('/backups/status');
}

test('a server backs itself up once it has a company, and at a start only if a day has passed', async t => {
    const data = scratch();
    const first = await serve(t, data);
    const shop = await openShop(first);
    const status = await statusOnce(shop.at(first), 'lastAt');
    assert.deepEqual({...status, lastAt: 0}, {automatic: true, lastAt: 0, overdue: false, failed: false});
    const order = await shop.at(first).post('/orders', shop.booking());
    await first.stop();

    const backupsAfter = async (days: number) => {
        const server = await serve(t, data, [], withClockAhead(days * DAY_MS));
        await statusOnce(await signIn(server, shop.email), 'lastAt');
        await until(
            () => listing(join(data, 'backups')).filter(name => name[0] !== '.').length > days - 0.5,
            'a backup',
        );
        await server.stop();
        return listing(join(data, 'backups'));
    };
    assert.equal((await backupsAfter(0.9)).length, 1);
    const [, newest] = await backupsAfter(1.6);
    assert.match(newest, /^feed-erp-\d{4}-\d\d-\d\dT\d{6}Z-\w{8}\.tar\.gz$/);

    const admin = await signIn(await serve(t, await restored(join(data, 'backups', newest))), shop.email);
    assert.equal((await admin.get(`/orders/${order.id}`)).number, order.number);
});

test('in --backup-dir it removes its own surplus backups and no other file', async t => {
    const [data, directory] = [scratch(), scratch()];
    const first = await serve(t, data, ['--backup-dir', directory]);
    const shop = await openShop(first);
    await statusOnce(shop.at(first), 'lastAt');
    await first.stop();
    const [own] = listing(directory);
    rmSync(join(directory, own));
    const daysAgo = (days: number, series = own.slice(-15, -7)) =>
        backupName(series, new Date(Date.now() - days * DAY_MS));
    const others = ['notes.txt', daysAgo(400, 'another'), daysAgo(-400)];
    for (const name of [...others, ...Array.from({length: 60}, (_, index) => daysAgo(index + 2))]) {
        writeFileSync(join(directory, name), '');
    }

    await serve(t, data, ['--backup-dir', directory]);

    await until(() => listing(directory).length === 11 + others.length, 'the surplus to go');
    assert.deepEqual(
        others.filter(name => !existsSync(join(directory, name))),
        [],
    );
    assert.deepEqual(listing(join(data, 'backups')), []);
});

test('day after day, 7 daily and 4 weekly backups are kept', async () => {
    const directory = scratch();
    for (let day = 0; day < 70; day += 1) {
        const now = new Date(Date.parse('2027-01-01T09:00:00Z') + day * DAY_MS);
        writeFileSync(join(directory, backupName('series', now)), '');
        surplusAmong(await backupsIn(directory, 'series', now)).forEach(({name}) => rmSync(join(directory, name)));
    }
    const mondays = ['02-08', '02-15', '02-22', '03-01'];
    const days = ['03-05', '03-06', '03-07', '03-08', '03-09', '03-10', '03-11'];
    assert.deepEqual(
        listing(directory).map(name => name.slice(14, 19)),
        [...mondays, ...days],
    );
});

test('a backup that fails is logged and reported, and trade goes on', async t => {
    const inTheWay = join(scratch(), 'a-file');
    writeFileSync(inTheWay, '');
    const server = await serve(t, scratch(), ['--backup-dir', inTheWay]);
    const shop = await openShop(server);

    const status = await statusOnce(shop.at(server), 'failed');

    assert.deepEqual(status, {automatic: true, lastAt: null, overdue: false, failed: true});
    await shop.at(server).post('/orders', shop.booking());
    assert.match((await server.stop()).stderr, /The daily backup failed/);
});
