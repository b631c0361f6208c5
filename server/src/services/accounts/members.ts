import {type Member, Problem, WAREHOUSE_NEEDED} from '@feed-erp/domain';
import {newId} from '../../db/ids';
import type {Db} from '../../db/store';
import type {Tables} from '../../db/tables';
import {toFlag} from '../../db/values';
import {activeWarehouse, findWarehouse} from '../catalogue/warehouses';
import {announceToAdmins} from '../core/announce';
import {type Call, type Command, requireInCompany, type Query} from '../core/call';
import {mapPage, pageByName} from '../core/paging';
import {duplicate, invalid} from '../core/validation';
import {withdrawCodes} from './accessCodes';
import {toMember} from './identity';
import {endSignIns} from './signIns';

export function emailTaken(): Problem {
    return duplicate('email', 'This e-mail already has an account');
}

export async function addMember(
    db: Db,
    now: Date,
    fields: Omit<Tables['members'], 'id' | 'authUserId' | 'active'>,
): Promise<string> {
    // An e-mail is unique across companies, which no company's lock covers, so the constraint decides.
    const added = await db
        .insertInto('members')
        .values({...fields, id: newId(now), authUserId: newId(now), active: 1n})
        .onConflict(conflict => conflict.column('email').doNothing())
        .returning('id')
        .executeTakeFirst();
    if (!added) {
        throw emailTaken();
    }
    return added.id;
}

export async function findMember(call: Call, id: string): Promise<Member> {
    const row = await call.db.selectFrom('members').selectAll().where('id', '=', id).executeTakeFirst();
    return toMember(requireInCompany(call, 'member', row));
}

export const listMembers: Query<'listMembers'> = async ({db, company}, paging) => {
    const members = db.selectFrom('members').selectAll().where('companyId', '=', company.id);
    return mapPage(await pageByName(members, paging), toMember);
};

function isActiveAdmin({role, active}: Member): boolean {
    return role === 'admin' && active;
}

async function requireAnotherAdmin({db}: Call, {id, companyId}: Member): Promise<void> {
    const another = await db
        .selectFrom('members')
        .select('id')
        .where(where => where.and({companyId, role: 'admin', active: 1n}))
        .where('id', '<>', id)
        .executeTakeFirst();
    if (!another) {
        throw new Problem('wrong_state', 'A company needs one active Administrator. Appoint another first.');
    }
}

export const changeMember: Command<'changeMember'> = {
    replay: findMember,
    async apply(call, {id, ...change}) {
        const before = await findMember(call, id);
        const {role = before.role, active = before.active} = change;
        const leavesPost = before.role === 'warehouse' && role !== 'warehouse';
        const {warehouseId = leavesPost ? null : before.warehouseId} = change;
        const after = {...before, role, active, warehouseId};

        if (role === 'warehouse' && !warehouseId) {
            throw invalid({path: 'warehouseId', message: WAREHOUSE_NEEDED});
        }
        if (warehouseId) {
            await (role === 'warehouse' && active ? activeWarehouse : findWarehouse)(call, warehouseId);
        }
        if (isActiveAdmin(before) && !isActiveAdmin(after)) {
            await requireAnotherAdmin(call, before);
            await withdrawCodes(call.db, {companyId: before.companyId, issuedBy: id});
        }

        const {db, publish, company} = call;
        await db
            .updateTable('members')
            .set({role, warehouseId, active: toFlag(active)})
            .where('id', '=', id)
            .execute();
        if (active) {
            publish({kind: 'reassigned', companyId: company.id, member: {id, role, warehouseId}});
        } else {
            await withdrawCodes(db, {companyId: company.id, email: before.email});
            await endSignIns(db, publish, {companyId: company.id, memberId: id});
        }
        announceToAdmins(call, id, id);
        return after;
    },
};
