import {credentials, type Member, Problem, type ResetCode} from '@feed-erp/domain';
import {newId} from '../../db/ids';
import type {Db, Store} from '../../db/store';
import type {Clock, Command} from '../core/call';
import {validate} from '../core/validation';
import {issueCode, withdrawResetCodes} from './accessCodes';
import {findAccount, identify} from './identity';
import {findMember} from './members';

/** Only the latest code works. */
async function issueFor(db: Db, now: Date, id: string, member: Member): Promise<ResetCode> {
    const {companyId, email, role, active} = member;
    if (!active) {
        throw new Problem('wrong_state', 'This member is deactivated. Reactivate them first.');
    }
    await withdrawResetCodes(db, now, member);
    const fields = {id, companyId, email, role, warehouseId: null, memberId: member.id};
    const {code, expiresAt} = await issueCode(db, now, fields);
    return {code, expiresAt};
}

export const issueResetCode: Command<'issueResetCode'> = {
    apply: async (call, {id}) => issueFor(call.db, call.now, call.newRecordId, await findMember(call, id)),
    replay: ({db}, _memberId, newRecordId) =>
        db
            .selectFrom('accessCodes')
            .select(['code', 'expiresAt'])
            .where('id', '=', newRecordId)
            .executeTakeFirstOrThrow(),
};

/** For whoever runs the server, when no Administrator can sign in. Throws a Problem for an unknown e-mail. */
export async function issueResetCodeByEmail(
    store: Store,
    typedEmail: string,
    now: Clock = () => new Date(),
): Promise<ResetCode> {
    const {email} = validate(credentials.pick({email: true}), {email: typedEmail});
    const account = await store.read(db => findAccount(db, email));
    if (!account) {
        throw new Problem('not_found', `No member has the e-mail ${email}.`);
    }
    return store.write(account.companyId, async db => {
        const moment = now();
        return issueFor(db, moment, newId(moment), (await identify(db, account, moment)).member);
    });
}
