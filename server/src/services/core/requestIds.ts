import {Problem, write} from '@feed-erp/domain';
import {preparedInsert} from '../../db/prepared';
import type {WriteCall} from './call';

/** In place of the id of what was made, for a request id that was used up by a refusal. */
export const NOTHING_SAVED = '';

const withRequestId = write.pick({clientRequestId: true});
const asLastAttempt = write.required().refine(fields => fields.lastAttempt);
const insertRequest = preparedInsert('requests', insert => insert.onConflict(conflict => conflict.doNothing()));

export function isLastAttempt(fields: unknown): boolean {
    return asLastAttempt.safeParse(fields).success;
}

/** Takes the request id for this call, or gives what the call that already took it made. A rollback frees it. */
export async function claim(
    {db, member, newRecordId}: WriteCall,
    target: string,
    fields: unknown,
): Promise<string | undefined> {
    const clientRequestId = withRequestId.safeParse(fields).data?.clientRequestId;
    if (!clientRequestId) {
        return undefined;
    }
    const key = {memberId: member.id, clientRequestId, target};
    if (await insertRequest(db, [{madeId: newRecordId, ...key}])) {
        return undefined;
    }
    const first = await db
        .selectFrom('requests')
        .select('madeId')
        .where(where => where.and(key))
        .executeTakeFirstOrThrow();
    if (first.madeId === NOTHING_SAVED) {
        throw new Problem('wrong_state', 'The server had already refused this, and saved nothing. Try it afresh.');
    }
    return first.madeId;
}
