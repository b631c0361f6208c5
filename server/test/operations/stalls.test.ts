import assert from 'node:assert/strict';
import {once} from 'node:events';
import type {AddressInfo, Socket} from 'node:net';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {connect} from 'node:tls';
import Database from 'better-sqlite3';
import fastify from 'fastify';
import {cutDeadConnections} from '../../src/http/connections';
import {dataFolder} from '../../src/storage/dataFolder';
import {localIdentity} from '../../src/tls/localIdentity';
import {certificateNames} from '../../src/tls/names';
import {clientOf} from './support/client';
import {scratch, serve, WITH_MEMORY_CAP, withFileSizeLimit, within} from './support/command';
import {Ledger, openShop} from './support/trade';

test("another program's lock holds up writes for a few seconds, and nothing else", async t => {
    const folder = dataFolder(scratch());
    const server = await serve(t, folder.root, [], WITH_MEMORY_CAP);
    const shop = await openShop(server);
    const book = () => shop.at(server).send('POST', '/orders', shop.booking());
    const outsider = new Database(folder.database).exec('begin immediate');
    t.after(() => outsider.close());

    let answered = 0;
    const bookings = Promise.all(Array.from({length: 50}, () => book().finally(() => (answered += 1))));
    await sleep(300);
    await shop.at(server).list('/stock');
    assert.equal(answered, 0);
    assert.deepEqual(new Set((await within(10, bookings)).map(reply => reply.status)), new Set([503]));

    const waiting = book();
    await sleep(300);
    outsider.exec('rollback');
    assert.match((await waiting).body.number, /-00001$/);
});

test('/health answers 503 once the disk refuses writes', async t => {
    const server = await serve(t, scratch(), [], withFileSizeLimit(3_000));
    const health = async () => (await clientOf(server).send('GET', '/health')).status;
    const shop = await openShop(server);
    assert.equal(await health(), 200);
    await new Ledger().trade(shop, server);
    assert.deepEqual([await health(), await health()], [503, 503]);
});

test(
    'a reader that has stopped is cut off after half a minute, and a slow or idle one is not',
    {timeout: 120_000},
    async t => {
        const {cert, key, authority} = await localIdentity(
            dataFolder(scratch()),
            certificateNames('127.0.0.1', []),
            new Date(),
        );
        t.mock.timers.enable({apis: ['setInterval']});
        const app = fastify({https: {cert, key}, forceCloseConnections: true});
        const large = Buffer.alloc(96 * 2 ** 20);
        app.get('/large', async () => large);
        const accepted: Socket[] = [];
        app.server.on('connection', socket => accepted.push(socket));
        cutDeadConnections(app as never);
        await app.listen({host: '127.0.0.1', port: 0});
        t.after(() => app.close());

        const reader = async (path: string) => {
            const socket = connect({
                host: '127.0.0.1',
                port: (app.server.address() as AddressInfo).port,
                ca: String(authority),
            });
            t.after(() => socket.destroy());
            socket.on('error', () => undefined).write(`GET ${path} HTTP/1.1\r\nHost: localhost\r\n\r\n`);
            await once(socket, 'readable');
            return socket;
        };
        const [, slow] = [await reader('/large'), await reader('/large'), await reader('/nothing')];
        await sleep(500);

        for (let seconds = 0; seconds < 35; seconds += 5) {
            assert.ok(seconds > 20 || !accepted[0].destroyed);
            for (const goal = slow.bytesRead + 8 * 2 ** 20; slow.bytesRead < goal;) {
                if (!slow.read()) {
                    await once(slow, 'readable');
                }
            }
            t.mock.timers.tick(5_000);
        }
        assert.deepEqual(
            accepted.map(socket => socket.destroyed),
            [true, false, false],
        );
    },
);
