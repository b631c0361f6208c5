import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';
import {openPostgres} from '../../src/db/postgres';
import {administer, needsPostgres, POSTGRES_URL} from '../support/store';
import {clientOf} from './support/client';
import {fails, scratch, serve, until, WITH_MEMORY_CAP, within} from './support/command';
import {onPostgres} from './support/engine';
import {pgBouncerFor, relayTo, WITH_SBIN} from './support/relay';
import {listen} from './support/socket';
import {openShop} from './support/trade';

const statusesOf = (replies: {status: number}[]) => [...new Set(replies.map(reply => reply.status))];

async function shopAt(t, url: string) {
    const server = await serve(t, scratch(), ['--database-url', url], WITH_MEMORY_CAP);
    const shop = await openShop(server);
    const book = () => shop.at(server).send('POST', '/orders', shop.booking());
    const {company} = await shop.at(server).get('/me');
    return {server, shop, book, companyId: company.id, bookMany: () => Promise.all(Array.from({length: 40}, book))};
}

describe('PostgreSQL', {...needsPostgres, concurrency: true, timeout: 180_000}, () => {
    test('a server that froze in a write delays its company by seconds, and no other company', async t => {
        const [, url] = await onPostgres();
        const {server, companyId, bookMany} = await shopAt(t, url);
        const other = await openShop(server);
        const frozen = await openPostgres(url);
        t.after(() => frozen.close());
        const thaw = await new Promise<() => void>(locked => {
            frozen.write(companyId, () => new Promise<void>(resolve => locked(resolve))).catch(() => undefined);
        });

        let waiting = true;
        const bookings = bookMany().finally(() => (waiting = false));
        await sleep(500);
        await other.at(server).post('/orders', other.booking());
        assert.ok(waiting);
        assert.deepEqual(statusesOf(await within(20, bookings).finally(thaw)), [201]);
    });

    test('a lock that is never released gives 503', async t => {
        const [, url] = await onPostgres();
        const {book, bookMany} = await shopAt(t, url);
        const outsider = new pg.Client(url);
        await outsider.connect();
        await outsider.query('begin; lock table orders');
        assert.deepEqual(statusesOf(await within(30, bookMany()).finally(() => outsider.end())), [503]);
        assert.match((await book()).body.number, /-00001$/);
    });

    test('a frozen database gives 503, is picked up again, and does not hold up a stop', async t => {
        const relay = await relayTo(t, (await onPostgres())[1]);
        const {server, shop, book, bookMany} = await shopAt(t, relay.url);
        relay.freeze();
        const others = [shop.at(server).send('GET', '/stock'), clientOf(server).send('GET', '/health')];
        assert.deepEqual(statusesOf((await within(20, Promise.all([bookMany(), ...others]))).flat()), [503]);

        relay.thaw();
        await until(async () => (await book()).status === 201, 'a booking');

        relay.freeze();
        book().catch(() => undefined);
        await sleep(300);
        assert.equal((await within(8, server.stop())).status, 0);
    });

    const skip = spawnSync('pgbouncer', ['--version'], {env: WITH_SBIN}).status !== 0 && 'needs pgbouncer';
    test('behind PgBouncer in session mode a server starts, books and sends events', {skip}, async t => {
        const {server, shop, book} = await shopAt(t, await pgBouncerFor(t, (await onPostgres())[1]));
        const socket = await listen(server, shop.accessToken);
        await socket.hears({type: 'order.changed', id: (await book()).body.id});
    });

    test('a database that cannot hold every name is refused', async t => {
        const name = `feed_test_${randomUUID().slice(0, 8)}`;
        await administer(`create database ${name} template template0 encoding 'LATIN1' locale 'C'`);
        t.after(() => administer(`drop database ${name} with (force)`));
        const url = Object.assign(new URL(POSTGRES_URL!), {pathname: name}).href;
        await fails(['serve', '--database-url', url], ['LATIN1', 'createdb --encoding=UTF8']);
    });

    test('an empty database is refused by a folder that has served another', async t => {
        const data = scratch();
        await (await serve(t, data, await onPostgres())).stop();
        await fails(['serve', '--data', data, ...(await onPostgres())], ['is empty']);
    });
});
