import assert from 'node:assert/strict';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import {startCluster} from '../../../scripts/postgresCluster';
import {needsPostgres} from '../support/store';
import {clientOf} from './support/client';
import {fails, scratch, serve, succeeds} from './support/command';
import {onPostgres} from './support/engine';
import {tamper} from './support/folders';
import {listen} from './support/socket';
import {Ledger, openShop} from './support/trade';

async function tradeAWhile(ledger: Ledger, shop, servers, writes: number) {
    const enough = new AbortController();
    const trading = Promise.all(servers.map(server => ledger.trade(shop, server, {signal: enough.signal})));
    await Promise.race([ledger.afterMore(writes), trading]);
    enough.abort();
    await trading;
    assert.deepEqual(ledger.unconfirmed, []);
}

test('two servers started together on one PostgreSQL share sign-ins, events and stock', needsPostgres, async t => {
    const [database, ledger] = [await onPostgres(), new Ledger()];
    const [one, other] = await Promise.all([serve(t, scratch(), database), serve(t, scratch(), database)]);
    const shop = await openShop(one);
    const socket = await listen(other, shop.accessToken);

    const booked = await ledger.book(shop.at(one), shop.booking());
    await socket.hears({type: 'order.changed', id: booked!.body.id});
    await tradeAWhile(ledger, shop, [one, other], 150);
    await ledger.assertMatches(shop.at(other));
    await succeeds(['check', ...database]);

    await clientOf(one).send('POST', '/auth/logout', {refreshToken: shop.refreshToken});
    assert.equal(await socket.closed, 4401);
});

test('a server recovers by itself from a restart and a crash of PostgreSQL under load', needsPostgres, async t => {
    const [cluster, ledger] = [await startCluster(), new Ledger()];
    const database = ['--database-url', cluster.url];
    const server = await serve(t, scratch(), database);
    const shop = await openShop(server);
    const socket = await listen(server, shop.accessToken);

    for (const mode of ['fast', 'immediate'] as const) {
        const trading = ledger.trade(shop, server);
        await Promise.race([ledger.afterMore(40), trading]);
        cluster.stop(mode);
        await trading;
        assert.deepEqual(new Set(ledger.unconfirmed.map(write => write.status)), new Set([503]));
        assert.equal((await clientOf(server).send('GET', '/health')).status, 503);

        cluster.start();
        // An event with no id has a phone fetch whatever it missed.
        await socket.hears({type: 'order.changed', id: undefined});
        await ledger.resend(shop.at(server));
        const booked = await ledger.book(shop.at(server), shop.booking());
        await socket.hears({type: 'order.changed', id: booked!.body.id});
    }

    await ledger.assertMatches(shop.at(server));
    await succeeds(['check', ...database]);
    assert.ok(!server.output.stderr.includes(new URL(cluster.url).password));
});

test(
    'once a folder has served PostgreSQL, no command takes its old SQLite file for the data',
    needsPostgres,
    async t => {
        const data = scratch();
        await (await serve(t, data)).stop();
        await serve(t, data, await onPostgres());

        await fails(['backup', join(scratch(), 'feed.backup'), '--data', data], ['pg_dump']);
        for (const command of [['serve'], ['check'], ['reset-password', 'admin@example.test']]) {
            await fails([...command, '--data', data], ['is in PostgreSQL', '--database-url']);
        }
    },
);

describe('move-to-postgres', () => {
    async function sqliteShop(t, writes: number) {
        const [data, ledger] = [scratch(), new Ledger()];
        const server = await serve(t, data);
        const shop = await openShop(server);
        await tradeAWhile(ledger, shop, [server], writes);
        return {data, ledger, server, shop};
    }

    test('carries every record, sign-in and request id over, and trade goes on', needsPostgres, async t => {
        const {data, ledger, server, shop} = await sqliteShop(t, 1_100);
        const booking = shop.booking();
        await ledger.book(shop.at(server), booking);
        const paths = ['/orders', '/payments', '/stock', '/stock/movements', '/customers', '/receipts', '/members'];
        const everythingAt = address => Promise.all(paths.map(path => shop.at(address).list(path)));
        const before = await everythingAt(server);
        await server.stop();
        const database = await onPostgres();
        const triedTooSoon = await serve(t, scratch(), database);
        await clientOf(triedTooSoon, shop.accessToken).send('GET', '/me');
        await triedTooSoon.stop();

        await succeeds(['move-to-postgres', '--data', data, ...database]);

        await fails(['serve', '--data', data], ['is in PostgreSQL']);
        const moved = {port: (await serve(t, data, database)).port, ca: server.ca};
        assert.deepEqual(await everythingAt(moved), before);
        assert.equal((await shop.at(moved).send('POST', '/orders', booking)).status, 200);
        await tradeAWhile(ledger, shop, [moved], 20);
        await ledger.assertMatches(shop.at(moved));
        await succeeds(['check', ...database]);
    });

    test(
        'moves nothing from a running server, from books that are wrong, or onto a company',
        needsPostgres,
        async t => {
            const {data, server} = await sqliteShop(t, 10);
            const [database, occupied] = [await onPostgres(), await onPostgres()];
            const move = ['move-to-postgres', '--data', data];

            await fails([...move, ...database], ['Stop the server']);
            await server.stop();

            const elsewhere = await serve(t, scratch(), occupied);
            const theirs = await openShop(elsewhere);
            await fails([...move, ...occupied], ['already has a company']);
            assert.equal((await theirs.at(elsewhere).list('/products')).length, 3);

            tamper(data, 'update stockLevels set onHand = onHand + 1');
            await fails([...move, ...database], ['Nothing was moved', 'do not balance']);

            tamper(data, 'update stockLevels set onHand = onHand - 1');
            await succeeds(['check', '--data', data]);
            await succeeds([...move, ...database]);
        },
    );
});
