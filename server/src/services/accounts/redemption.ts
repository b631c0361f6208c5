import {Problem} from '@feed-erp/domain';
import type {Db} from '../../db/store';
import {named} from '../../db/values';
import {announceToAdmins} from '../core/announce';
import type {GuestCall, Service} from '../core/call';
import {type AccessCode, findUsableCode} from './accessCodes';
import {addMember} from './members';
import {hashPassword} from './passwords';
import {endSignIns, signInAfter} from './signIns';
import {guess, strikeCounter} from './strikes';

function wrongCode(): Problem {
    return new Problem('not_found', 'That code is wrong, used or expired. Ask your Administrator for a new one.');
}

async function requirePostOpen(db: Db, {role, warehouseId}: AccessCode): Promise<void> {
    const post = db.selectFrom('warehouses').select('id').where('id', '=', warehouseId).where('active', '=', 1n);
    if (role === 'warehouse' && !(await post.executeTakeFirst())) {
        throw new Problem('wrong_state', 'The warehouse in this invite has been deactivated. Ask for a new invite.');
    }
}

export const redeemCode: Service<'redeemCode', GuestCall> = async (call, {code, password, name}) => {
    const found = await guess(call, strikeCounter(call, 'code'), () =>
        call.store.read(db => findUsableCode(db, call.now(), code)),
    );
    if (!found) {
        throw wrongCode();
    }
    const {id, companyId, email, role, warehouseId} = found;
    const passwordHash = await hashPassword(password);

    return signInAfter(call, companyId, async (db, publish, now) => {
        // It may have been used or revoked while the password was being hashed.
        if (!(await findUsableCode(db, now, code))) {
            throw wrongCode();
        }
        await db.updateTable('accessCodes').set({usedAt: now.toISOString()}).where('id', '=', id).execute();

        let {memberId} = found;
        if (memberId) {
            const change = {passwordHash, ...(name && named(name))};
            await db.updateTable('members').set(change).where('id', '=', memberId).execute();
            await endSignIns(db, publish, {companyId, memberId});
        } else {
            await requirePostOpen(db, found);
            const account = {...named(name ?? email.slice(0, email.indexOf('@'))), email, passwordHash};
            memberId = await addMember(db, now, {...account, companyId, role, warehouseId});
        }
        announceToAdmins({company: {id: companyId}, publish}, memberId);
        return {companyId, memberId};
    });
};
