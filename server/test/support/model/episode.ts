import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS, Problem} from '@feed-erp/domain';
import {checkBooks} from '../../../src/services/audit';
import {idsOf} from '../client';
import {EVERY_WRITE} from '../everyWrite';
import {serverOn} from '../server';
import {freshStore} from '../store';
import {ACCOUNT_STEPS} from './accountSteps';
import {compareEverything, compareTouched} from './comparison';
import {diceFrom} from './dice';
import {DISPATCH_STEPS} from './dispatchSteps';
import {compareOffice} from './office';
import {ORDER_STEPS} from './orderSteps';
import {PRICE_LIST_STEPS} from './priceListSteps';
import {RECEIPT_STEPS} from './receiptSteps';
import {STOCK_STEPS} from './stockSteps';
import {TEAM_STEPS} from './teamSteps';
import {UPKEEP_STEPS} from './upkeepSteps';
import {firstOfAll, newWorld, type Step, type World} from './world';

const OFFICE_STEPS = {...TEAM_STEPS, ...UPKEEP_STEPS};
export const STEPS = {
    ...OFFICE_STEPS,
    ...STOCK_STEPS,
    ...RECEIPT_STEPS,
    ...PRICE_LIST_STEPS,
    ...ORDER_STEPS,
    ...DISPATCH_STEPS,
    ...ACCOUNT_STEPS,
};
const DECK = Object.entries(STEPS).flatMap(([kind, [weight]]) => Array<string>(weight).fill(kind));

const STEPS_BETWEEN_AUDITS = 500;
/** So that an episode runs over the new year, when numbers start again. */
const START = '2027-12-10T06:00:00.000Z';

/** The reply, or the code of the refusal. */
function attempt(world: World, {name, input, by}: Step, fields: object) {
    return world.call(name, {...input, ...fields}, by).then(
        reply => ({reply, code: undefined, facts: undefined}),
        error =>
            error instanceof Problem
                ? {reply: error.message, code: error.code, facts: error.facts}
                : Promise.reject(error),
    );
}

/** Asks about duplicates, mostly, naming none, all, or all but one. */
function askAboutDuplicates({dice}: World, step: Step) {
    const ids = idsOf(step.matches ?? [])
        .slice(-20)
        .reverse();
    const seen = step.matches && dice.oneOf([undefined, [], [], ids, ids.slice(1), ids.slice(0, -1)]);
    Object.assign(step.input, {notDuplicateOf: seen});
    if (seen && seen.length < ids.length) {
        step.refusals = firstOfAll('possible_duplicate', step.refusals);
    }
    return ids;
}

/** Sends a step as a phone might: once, again, or withdrawn before or after it arrives. Gives what became of it. */
async function play(world: World, step: Step) {
    const request = {clientRequestId: randomUUID()};
    const duplicateIds = askAboutDuplicates(world, step);
    const {canBeWithdrawn} = EVERY_WRITE.find(({name}) => name === step.name)!;
    if (canBeWithdrawn && step.by.active && world.dice.chance(3)) {
        assert.equal((await attempt(world, step, {...request, withdraw: true})).code, 'withdrawn');
        assert.equal((await attempt(world, step, request)).code, 'wrong_state');
        return 'withdrawn';
    }
    const answer = await attempt(world, step, request);
    const refusals = Object.entries(step.refusals).flatMap(([code, applies]) => (applies ? [code] : []));
    if (answer.code) {
        assert.ok(refusals.includes(answer.code), `${answer.code} (${answer.reply}), but the model says [${refusals}]`);
        if (answer.code === 'possible_duplicate') {
            assert.deepEqual(answer.facts.duplicateIds, duplicateIds);
        }
        return answer.code;
    }
    assert.deepEqual(refusals, [], `saved, but the model says [${refusals}]`);
    step.apply(answer.reply as never);
    if (world.dice.chance(12)) {
        const repeat = await attempt(world, step, {...request, withdraw: world.dice.chance(30)});
        // The repeat of a write that signs in has tokens of its own.
        assert.deepEqual(repeat, canBeWithdrawn ? answer : {...answer, reply: repeat.reply});
    }
    return 'saved';
}

export interface Tally {
    /** How often each kind of step had each outcome. */
    seen: Record<string, number>;
    /** The endpoints that have saved something. */
    saved: Set<string>;
}

/** Plays `count` random writes on a new database, and adds what became of each to the tally. One seed gives one story. */
export async function playEpisode(seed: number, count: number, {seen, saved}: Tally) {
    const [server, dice] = [await serverOn(await freshStore()), diceFrom(seed)];
    let latest: {played: number; kind: string; step: Step} | undefined;
    try {
        server.clock.set(START);
        const world = await newWorld(server, dice);
        const unsaved = new Set(Object.keys(STEPS));
        for (let played = 1; played <= count;) {
            server.clock.advance(dice.chance(3) ? dice.between(1, 3 * DAY_MS) : dice.between(1, 30 * MINUTE_MS));
            const deck = unsaved.size > 0 && dice.chance(15) ? [...unsaved] : DECK;
            const kind = world.customers.length < 3 ? 'addCustomer' : dice.oneOf(deck);
            const step = STEPS[kind]![1](world);
            if (!step) {
                continue;
            }
            latest = {played, kind, step};
            const outcome = await play(world, step);
            seen[`${kind} ${outcome}`] = (seen[`${kind} ${outcome}`] ?? 0) + 1;
            if (outcome === 'saved') {
                unsaved.delete(kind);
                saved.add(step.name);
            }
            await (kind in OFFICE_STEPS ? compareOffice(world) : compareTouched(world, step, outcome === 'saved'));
            if (played % STEPS_BETWEEN_AUDITS === 0 || played === count) {
                await compareEverything(world);
                await compareOffice(world);
                assert.deepEqual(await checkBooks(server.store), []);
            }
            played += 1;
        }
    } catch (error) {
        const where = `step ${latest?.played}, ${latest?.kind} by ${latest?.step.by.role} ${JSON.stringify(latest?.step.input)}`;
        throw new Error(`FEED_TEST_SEED=${seed} fails at ${where}`, {cause: error});
    } finally {
        await server.close();
    }
}
