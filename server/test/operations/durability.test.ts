// FEED_TEST_KILLS sets the size. FEED_TEST_MINUTES ends a long run early.
import assert from 'node:assert/strict';
import {randomInt} from 'node:crypto';
import {test, type TestContext} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {findFaults} from '../../src/operations/maintenance/check';
import {dataFolder} from '../../src/storage/dataFolder';
import {EVERY_WRITE} from '../support/everyWrite';
import {roundOfEveryWrite} from '../support/officeRound';
import {scratch, serve, succeeds, withFileSizeLimit} from './support/command';
import {engineUnderTest} from './support/engine';
import {Ledger, openShop, routeOf} from './support/trade';

const KILLS = Number(process.env.FEED_TEST_KILLS ?? 4);
const MOST_MS = Number(process.env.FEED_TEST_MINUTES ?? Infinity) * 60_000;
/** The books are checked after each kill, which takes longer as they grow. */
const KILLS_OF_ONE_SHOP = 25;

interface Tally {
    kills: number;
    writes: number;
    lostReplies: number;
    /** The kinds of write that a kill has cut off. */
    cutOff: Set<string>;
}

async function killRepeatedly(t: TestContext, kills: number, tally: Tally) {
    const [data, engine, ledger] = [scratch(), await engineUnderTest(), new Ledger(roundOfEveryWrite)];
    let server = await serve(t, data, engine);
    const shop = await openShop(server);

    for (let kill = 0; kill < kills && performance.now() < MOST_MS; kill += 1) {
        const trading = ledger.trade(shop, server);
        await Promise.race([ledger.afterMore(randomInt(1, 60)), trading]);
        // Longer than a write takes, or the kill would always come early in the one after a reply.
        await sleep(randomInt(40));
        await server.stop('SIGKILL');
        await trading;
        assert.deepEqual(new Set(ledger.unconfirmed.map(write => write.status)), new Set([undefined]));
        ledger.unconfirmed.forEach(({write}) => tally.cutOff.add(routeOf(write)));

        assert.deepEqual(await findFaults({folder: dataFolder(data), databaseUrl: engine[1]}), []);
        server = await serve(t, data, engine);
        tally.lostReplies += await ledger.resend(shop.at(server));
        tally.kills += 1;
    }

    // However few the kills, every kind of write is made on what they left.
    const enough = new AbortController();
    const trading = ledger.trade(shop, server, {clients: 1, signal: enough.signal});
    await Promise.race([ledger.afterMore(80), trading]);
    enough.abort();
    await trading;
    assert.deepEqual(ledger.unconfirmed, []);
    const made = new Set(ledger.acknowledged.map(({write}) => routeOf(write)));
    assert.deepEqual(
        EVERY_WRITE.filter(({route}) => !made.has(route)),
        [],
    );
    await ledger.assertMatches(shop.at(server));
    await server.stop();
    await succeeds(['check', '--data', data, ...engine]);
    tally.writes += ledger.acknowledged.length;
}

test('kill -9 under load loses nothing acknowledged and leaves nothing half written', async t => {
    const tally: Tally = {kills: 0, writes: 0, lostReplies: 0, cutOff: new Set()};
    while (tally.kills < KILLS && performance.now() < MOST_MS) {
        await killRepeatedly(t, Math.min(KILLS_OF_ONE_SHOP, KILLS - tally.kills), tally);
    }
    t.diagnostic(
        `${tally.kills} kills, ${tally.writes} writes, ${tally.lostReplies} seen committed with the reply lost`,
    );
    t.diagnostic(`${tally.cutOff.size} routes cut off: ${[...tally.cutOff].sort().join(', ')}`);
});

test('SIGTERM under load answers or drops each write whole, and exits with 0', async t => {
    const [data, engine, ledger] = [scratch(), await engineUnderTest(), new Ledger()];
    const server = await serve(t, data, engine);
    const shop = await openShop(server);

    const trading = ledger.trade(shop, server);
    await Promise.race([ledger.afterMore(60), trading]);
    const {status, stderr} = await server.stop();
    await trading;

    assert.deepEqual({status, stderr}, {status: 0, stderr: ''});
    await ledger.assertMatches(shop.at(await serve(t, data, engine)));
});

test('a write that the disk refuses is reported, changes nothing, and can be sent again', async t => {
    const [data, ledger] = [scratch(), new Ledger()];
    const cramped = await serve(t, data, [], withFileSizeLimit(2_000, {logIsFull: true}));
    const shop = await openShop(cramped);

    await ledger.trade(shop, cramped);

    assert.ok(ledger.acknowledged.length > 0);
    assert.deepEqual(new Set(ledger.unconfirmed.map(write => write.status)), new Set([503]));
    await ledger.assertMatches(shop.at(cramped));

    await cramped.stop('SIGKILL');
    await succeeds(['check', '--data', data]);
    const roomy = shop.at(await serve(t, data));
    assert.equal(await ledger.resend(roomy), 0);
    await ledger.assertMatches(roomy);
});
