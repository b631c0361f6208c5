// FEED_TEST_OPERATIONS and FEED_TEST_SEED set the size and the first seed. FEED_TEST_MINUTES ends a long run early.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {playEpisode, STEPS} from '../support/model/episode';

const EPISODE = 1_000;
const OPERATIONS = Number(process.env.FEED_TEST_OPERATIONS ?? EPISODE);
const SEED = Number(process.env.FEED_TEST_SEED ?? 1);
const MOST_MS = Number(process.env.FEED_TEST_MINUTES ?? Infinity) * 60_000;

test('random operations agree with an independent model, and each account adds up after each', async t => {
    const seen: Record<string, number> = {};
    let played = 0;
    for (let seed = SEED; played < OPERATIONS && performance.now() < MOST_MS; seed += 1) {
        const count = Math.min(EPISODE, OPERATIONS - played);
        await playEpisode(seed, count, seen);
        played += count;
    }
    t.diagnostic(`${played} operations: ${JSON.stringify(seen, Object.keys(seen).sort())}`);
    const expected = [
        ...Object.keys(STEPS).map(kind => `${kind} saved`),
        ...['book', 'payOrder', 'lumpSum', 'receive', 'addCustomer'].map(kind => `${kind} possible_duplicate`),
        'adjust changed',
    ];
    assert.deepEqual(
        expected.filter(outcome => !seen[outcome]),
        [],
    );
});
