import {type Invite, Problem} from '@feed-erp/domain';
import type {SelectQueryBuilder} from 'kysely';
import type {Tables} from '../../db/tables';
import {activeWarehouse} from '../catalogue/warehouses';
import {announceToAdmins} from '../core/announce';
import {type Call, type Command, nothing, requireInCompany, type Query} from '../core/call';
import {countRows, requireCapacity} from '../core/capacity';
import {mapPage, pageNewestFirst} from '../core/paging';
import {type AccessCode, issueCode} from './accessCodes';
import {findAccount} from './identity';
import {emailTaken} from './members';

function toInvite({id, companyId, email, role, warehouseId, code, expiresAt, usedAt}: AccessCode): Invite {
    return {id, companyId, email, role, warehouseId, code, expiresAt, usedAt};
}

async function findInvite(call: Call, id: string): Promise<Invite> {
    const row = await call.db
        .selectFrom('accessCodes')
        .selectAll()
        .where('id', '=', id)
        .where('memberId', 'is', null)
        .executeTakeFirst();
    return toInvite(requireInCompany(call, 'invite', row));
}

function selectOpenInvites({db, company, now}: Call): SelectQueryBuilder<Tables, 'accessCodes', AccessCode> {
    // An e-mail with an account rules out accepted invites and reset codes alike.
    return db
        .selectFrom('accessCodes')
        .selectAll()
        .where('companyId', '=', company.id)
        .where('expiresAt', '>', now.toISOString())
        .where(({not, exists, selectFrom}) =>
            not(exists(selectFrom('members').select('members.id').whereRef('members.email', '=', 'accessCodes.email'))),
        );
}

export const listInvites: Query<'listInvites'> = async (call, paging) =>
    mapPage(await pageNewestFirst(selectOpenInvites(call), 'accessCodes', paging), row => ({
        ...toInvite(row),
        code: row.issuedBy === call.member.id ? row.code : null,
    }));

/** An invite keeps a place in the team, so that accepting it never fails for want of one. */
async function requireRoomToInvite(call: Call, email: string): Promise<void> {
    const invites = await countRows(selectOpenInvites(call).where('email', '<>', email));
    const members = await countRows(call.db.selectFrom('members').where('companyId', '=', call.company.id));
    requireCapacity('invites', invites + 1);
    requireCapacity('members', members + invites + 1);
}

export const createInvite: Command<'createInvite'> = {
    replay: findInvite,
    async apply(call, {email, role, warehouseId = null}) {
        const {db, now, company, member, newRecordId: id} = call;
        if (warehouseId) {
            await activeWarehouse(call, warehouseId);
        }
        if (await findAccount(db, email)) {
            throw emailTaken();
        }
        await requireRoomToInvite(call, email);
        announceToAdmins(call, id);
        const fields = {id, companyId: company.id, email, role, warehouseId, memberId: null, issuedBy: member.id};
        return toInvite(await issueCode(db, now, fields));
    },
};

export const revokeInvite: Command<'revokeInvite'> = {
    replay: nothing,
    async apply(call, {id}) {
        if ((await findInvite(call, id)).usedAt) {
            throw new Problem('wrong_state', 'This invite has been accepted. Deactivate the member instead.');
        }
        await call.db.deleteFrom('accessCodes').where('id', '=', id).execute();
        announceToAdmins(call, id);
    },
};
