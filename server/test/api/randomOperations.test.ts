// FEED_TEST_OPERATIONS and FEED_TEST_SEED set the size and the first seed. FEED_TEST_MINUTES ends a long run early.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {EVERY_WRITE} from '../support/everyWrite';
import {playEpisode, STEPS, type Tally} from '../support/model/episode';

const EPISODE = 1_000;
const OPERATIONS = Number(process.env.FEED_TEST_OPERATIONS ?? EPISODE);
const SEED = Number(process.env.FEED_TEST_SEED ?? 1);
const MOST_MS = Number(process.env.FEED_TEST_MINUTES ?? Infinity) * 60_000;

async function playAll() {
    const tally: Tally = {seen: {}, saved: new Set()};
    let played = 0;
    for (let seed = SEED; played < OPERATIONS && performance.now() < MOST_MS; seed += 1) {
        const count = Math.min(EPISODE, OPERATIONS - played);
        await playEpisode(seed, count, tally);
        played += count;
    }
    return {...tally, played};
}

// From its first test on, the runner tracks every promise, which would take a third of the time.
const playing = playAll();
await Promise.allSettled([playing]);

test('random operations of every kind agree with an independent model, and each account adds up after each', async t => {
    const {seen, saved, played} = await playing;
    assert.deepEqual(
        EVERY_WRITE.filter(({name}) => !saved.has(name)),
        [],
    );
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
