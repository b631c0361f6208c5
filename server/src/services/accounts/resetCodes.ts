import {credentials, type Member, Problem, type ResetCode} from '@feed-erp/domain';
import {newId} from '../../db/ids';
import type {Db, Store} from '../../db/store';
import {announceToAdmins} from '../core/announce';
import {type Clock, type Command, nothing, type Query} from '../core/call';
import {validate} from '../core/validation';
import {type AccessCode, issueCode, withdrawCodes} from './accessCodes';
import {findAccount, identify} from './identity';
import {findMember} from './members';

async function issueFor(
    db: Db,
    now: Date,
    member: Member,
    issue: Pick<AccessCode, 'id' | 'issuedBy'>,
): Promise<ResetCode> {
    const {companyId, email, role, active} = member;
    if (!active) {
        throw new Problem('wrong_state', 'This member is deactivated. Reactivate them first.');
    }
    const fields = {...issue, companyId, email, role, warehouseId: null, memberId: member.id};
    const {code, expiresAt} = await issueCode(db, now, fields);
    return {code, expiresAt};
}

export const issueResetCode: Command<'issueResetCode'> = {
    async apply(call, {id}) {
        const {db, now, member, newRecordId} = call;
        announceToAdmins(call, id);
        return issueFor(db, now, await findMember(call, id), {id: newRecordId, issuedBy: member.id});
    },
    replay: ({db}, _memberId, newRecordId) =>
        db
            .selectFrom('accessCodes')
            .select(['code', 'expiresAt'])
            .where('id', '=', newRecordId)
            .executeTakeFirstOrThrow(),
};

export const getResetCode: Query<'getResetCode'> = async (call, {id}) => {
    const {companyId} = await findMember(call, id);
    const open = await call.db
        .selectFrom('accessCodes')
        .leftJoin('members', 'members.id', 'accessCodes.issuedBy')
        .select(['code', 'expiresAt', 'issuedBy', 'members.name as issuedByName'])
        .where('accessCodes.companyId', '=', companyId)
        .where('expiresAt', '>', call.now.toISOString())
        .where('memberId', '=', id)
        .where('usedAt', 'is', null)
        .executeTakeFirst();
    if (!open) {
        return {resetCode: null};
    }
    const {code, expiresAt, issuedBy, issuedByName} = open;
    return {resetCode: {code: issuedBy === call.member.id ? code : null, expiresAt, issuedByName}};
};

export const revokeResetCode: Command<'revokeResetCode'> = {
    replay: nothing,
    async apply(call, {id}) {
        const {companyId, email} = await findMember(call, id);
        const latest = await call.db
            .selectFrom('accessCodes')
            .select('usedAt')
            .where(where => where.and({companyId, memberId: id}))
            .orderBy('id', 'desc')
            .executeTakeFirst();
        if (latest?.usedAt) {
            throw new Problem('wrong_state', 'This code has been used to set a new password, so it cannot be revoked.');
        }
        await withdrawCodes(call.db, {companyId, email});
        announceToAdmins(call, id);
    },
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
        const {member} = await identify(db, account, moment);
        return issueFor(db, moment, member, {id: newId(moment), issuedBy: null});
    });
}
