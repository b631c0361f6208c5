import {rowLimit} from '../db/fragments';
import type {Store} from '../db/store';

const LOCK = 'health';
const TRUSTED_MS = 30_000;
/** More than a booking writes, so that the last free blocks of a disk do not pass for room. */
const TRIAL_BYTES = 256 * 1024;

export interface Health {
    /** Rejects unless the database takes writes. */
    check(): Promise<void>;
    /** Says that a request has met an outage, so that the next check does not rest on an earlier success. */
    doubt(): void;
}

/** Only a write shows a full disk or a read-only database. Anyone may ask, so a success is trusted for a while. */
export function healthOf(store: Store): Health {
    let trial = {outcome: Promise.resolve(), until: 0};

    async function tryWriting(): Promise<void> {
        const value = '.'.repeat(TRIAL_BYTES);
        await store.write(LOCK, async db => {
            await db.deleteFrom('secrets').where('name', '=', LOCK).execute();
            await db.insertInto('secrets').values({name: LOCK, value}).execute();
        });
        await store.write(LOCK, db => db.deleteFrom('secrets').where('name', '=', LOCK).execute());
    }

    return {
        doubt: () => (trial.until = 0),
        async check() {
            if (performance.now() >= trial.until) {
                trial = {outcome: tryWriting(), until: performance.now() + TRUSTED_MS};
            }
            await trial.outcome;
            await store.write(LOCK, db => db.selectFrom('companies').select('id').limit(rowLimit(1)).execute());
        },
    };
}
