import assert from 'node:assert/strict';
import {randomInt} from 'node:crypto';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {scratch, serve, succeeds, withFileSizeLimit} from './support/command';
import {engineUnderTest} from './support/engine';
import {Ledger, openShop} from './support/trade';

const KILLS = Number(process.env.FEED_TEST_KILLS ?? 4);

test('kill -9 under load loses nothing acknowledged and leaves nothing half written', async t => {
    const [data, engine, ledger] = [scratch(), await engineUnderTest(), new Ledger()];
    let server = await serve(t, data, engine);
    const shop = await openShop(server);
    let lostReplies = 0;

    for (let kill = 0; kill < KILLS; kill += 1) {
        const trading = ledger.trade(shop, server);
        await Promise.race([ledger.afterMore(randomInt(1, 120)), trading]);
        // Without this, the kill would always come just after a reply.
        await sleep(randomInt(5));
        await server.stop('SIGKILL');
        await trading;
        assert.deepEqual(new Set(ledger.unconfirmed.map(write => write.status)), new Set([undefined]));

        await succeeds(['check', '--data', data, ...engine]);
        server = await serve(t, data, engine);
        lostReplies += await ledger.resend(shop.at(server));
    }

    await ledger.assertMatches(shop.at(server));
    t.diagnostic(`${KILLS} kills, ${ledger.acknowledged.length} writes, ${lostReplies} committed with the reply lost`);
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
