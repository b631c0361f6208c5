import {type Invite, Problem} from '@feed-erp/domain';
import {activeWarehouse} from '../catalogue/warehouses';
import {announceToAdmins} from '../core/announce';
import {type Call, type Command, nothing, requireInCompany, type Query} from '../core/call';
import {mapPage, pageNewestFirst} from '../core/paging';
import {type AccessCode, issueCode} from './accessCodes';
import {findAccount} from './identity';
import {emailTaken} from './members';

function toInvite({memberId, ...invite}: AccessCode): Invite {
    return invite;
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

export const listInvites: Query<'listInvites'> = async ({db, company, now}, paging) => {
    // An e-mail with an account rules out accepted invites and reset codes alike.
    const open = db
        .selectFrom('accessCodes')
        .leftJoin('members', 'members.email', 'accessCodes.email')
        .selectAll('accessCodes')
        .where('accessCodes.companyId', '=', company.id)
        .where('expiresAt', '>', now.toISOString())
        .where('members.id', 'is', null);
    return mapPage(await pageNewestFirst(open, 'accessCodes', paging), toInvite);
};

export const createInvite: Command<'createInvite'> = {
    replay: findInvite,
    async apply(call, {email, role, warehouseId = null}) {
        const {db, now, company, newRecordId: id} = call;
        if (warehouseId) {
            await activeWarehouse(call, warehouseId);
        }
        if (await findAccount(db, email)) {
            throw emailTaken();
        }
        announceToAdmins(call, id);
        return toInvite(
            await issueCode(db, now, {id, companyId: company.id, email, role, warehouseId, memberId: null}),
        );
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
