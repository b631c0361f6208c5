import {createHash} from 'node:crypto';
import {HOUR_MS, MINUTE_MS, Problem} from '@feed-erp/domain';
import {newId} from '../../db/ids';
import {type Given, prepared} from '../../db/prepared';
import type {Db} from '../../db/store';
import {later} from '../core/calendar';
import type {GuestCall} from '../core/call';

const LIMITS = {
    password: {most: 10, windowMs: 15 * MINUTE_MS, counted: 'wrong passwords'},
    code: {most: 10, windowMs: 15 * MINUTE_MS, counted: 'wrong codes'},
    company: {most: 20, windowMs: HOUR_MS, counted: 'new companies'},
};

/** How far the clocks of servers on one database may differ. */
const CLOCK_SKEW_MS = MINUTE_MS;

export class RateLimited extends Problem {
    readonly retryAfterSeconds: number;

    constructor(counted: string, waitMs: number) {
        const minutes = Math.ceil(waitMs / MINUTE_MS);
        super('rate_limited', `Too many ${counted}. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`);
        this.retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
    }
}

/** Counts in the database, so that the limit holds across servers and restarts. */
interface StrikeCounter {
    /** The lock to hold between `requireRoom` and `add`. */
    key: string;
    requireRoom(db: Db): Promise<void>;
    add(db: Db): Promise<void>;
}

const selectStrikes = prepared((db, {key, at, latest}: Given<{key: string; at: string; latest: string}>) =>
    db
        .selectFrom('strikes')
        .select('expiresAt')
        .where('key', '=', key)
        .where('expiresAt', '>', at)
        .where('expiresAt', '<=', latest)
        .orderBy('expiresAt', 'desc'),
);

/** Calls with the same `kind` and `subject` share a count. */
export function strikeCounter({now}: GuestCall, kind: keyof typeof LIMITS, subject: unknown[]): StrikeCounter {
    const {most, windowMs, counted} = LIMITS[kind];
    const key = createHash('sha256')
        .update(JSON.stringify([kind, subject]))
        .digest('base64url');
    return {
        key,
        async requireRoom(db) {
            const moment = now();
            // A later strike was made before the clock was set back, and would lock for that much longer.
            const latest = later(moment, windowMs + CLOCK_SKEW_MS);
            const strikes = await selectStrikes(db, {key, at: moment.toISOString(), latest});
            const blocking = strikes[most - 1];
            if (blocking) {
                throw new RateLimited(counted, Date.parse(blocking.expiresAt) - moment.getTime());
            }
        },
        async add(db) {
            const moment = now();
            await db.deleteFrom('strikes').where('expiresAt', '<=', moment.toISOString()).execute();
            await db
                .insertInto('strikes')
                .values({key, id: newId(moment), expiresAt: later(moment, windowMs)})
                .execute();
        },
    };
}

/**
 * Makes one guess, which gives nothing or false when it is wrong. The limit is checked again before the answer is given, so
 * guesses sent all at once learn no more than guesses sent in turn.
 */
export async function guess<Found>(
    {store}: GuestCall,
    strikes: StrikeCounter,
    attempt: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
    await store.read(strikes.requireRoom);
    const found = await attempt();
    await store.write(strikes.key, async db => {
        await strikes.requireRoom(db);
        if (!found) {
            await strikes.add(db);
        }
    });
    return found;
}
