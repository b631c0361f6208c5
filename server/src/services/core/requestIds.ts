import {setImmediate as nextTurn} from 'node:timers/promises';
import {DAY_MS, LIMITS, Problem, write} from '@feed-erp/domain';
import {sql} from 'kysely';
import type {z} from 'zod';
import {rowLimit} from '../../db/fragments';
import {idBoundary} from '../../db/ids';
import {preparedInsert} from '../../db/prepared';
import type {Store} from '../../db/store';
import type {WriteCall} from './call';

/** In place of the id of what was made, for a request id that was used up by a refusal. */
export const NOTHING_SAVED = '';

const KEPT_MS = 2 * LIMITS.resendDays * DAY_MS;
/** Whatever their age, so that a clock far ahead cannot forget what a phone is about to send again. */
const NEWEST_KEPT = 1_000;
const PRUNED_AT_ONCE = 500;
const insertRequest = preparedInsert('requests', insert => insert.onConflict(conflict => conflict.doNothing()));

/** How a write asks to be repeated. What cannot be read counts as missing here, and is refused with the rest later. */
export function repeatFieldsOf(fields: unknown): z.output<typeof write> {
    return write.safeParse(fields).data ?? {};
}

/** Takes the request id for this call, or gives what the call that already took it made. A rollback frees it. */
export async function claim(
    {db, member, newRecordId}: WriteCall,
    target: string,
    clientRequestId: string | undefined,
): Promise<string | undefined> {
    if (!clientRequestId) {
        return undefined;
    }
    const key = {memberId: member.id, clientRequestId, target};
    if (await insertRequest(db, [{recordId: newRecordId, ...key}])) {
        return undefined;
    }
    const first = await db
        .selectFrom('requests')
        .select('recordId')
        .where(where => where.and(key))
        .executeTakeFirstOrThrow();
    if (first.recordId === NOTHING_SAVED) {
        throw new Problem('wrong_state', 'The server had already refused this, and saved nothing. Try it afresh.');
    }
    return first.recordId;
}

async function pruneFor(store: Store, memberId: string, expiredBefore: string): Promise<void> {
    const oldestKept = await store.read(db =>
        db
            .selectFrom('requests')
            .select('recordId')
            .where('memberId', '=', memberId)
            .orderBy('recordId', 'desc')
            .limit(rowLimit(1))
            .offset(NEWEST_KEPT - 1)
            .executeTakeFirst(),
    );
    const [before = ''] = [oldestKept?.recordId ?? '', expiredBefore].sort();
    const isExpired = sql<boolean>`"memberId" = ${memberId} and "recordId" > ${NOTHING_SAVED} and "recordId" < ${before}`;
    for (let after: string | undefined = ''; before && after !== undefined; await nextTurn()) {
        const from: string = after;
        const pruned = await store.write(memberId, db => {
            const next = db
                .selectFrom('requests')
                .select('clientRequestId')
                .where(isExpired)
                .where('clientRequestId', '>', from)
                .orderBy('clientRequestId')
                .limit(rowLimit(PRUNED_AT_ONCE));
            return db
                .deleteFrom('requests')
                .where(isExpired)
                .where('clientRequestId', 'in', next)
                .returning('clientRequestId')
                .execute();
        });
        after = pruned
            .map(row => row.clientRequestId)
            .sort()
            .at(-1);
    }
}

/** Forgets the request ids that no phone will send again, a few at a time so that no booking waits for it. */
export async function pruneRequestIds(store: Store, now: Date): Promise<void> {
    const expiredBefore = idBoundary(now.getTime() - KEPT_MS);
    for (const {id} of await store.read(db => db.selectFrom('members').select('id').execute())) {
        await pruneFor(store, id, expiredBefore);
        await nextTurn();
    }
}
