import {Problem, type SignIn, type ValidInput} from '@feed-erp/domain';
import type {Db} from '../../db/store';
import {named} from '../../db/values';
import {announceToAdmins} from '../core/announce';
import type {GuestCall, Service} from '../core/call';
import {type AccessCode, findCode, isUsable} from './accessCodes';
import {findAccount} from './identity';
import {addMember} from './members';
import {hashPassword} from './passwords';
import {renameMember} from './profile';
import {passwordWasSetBy, signInIfRepeated} from './resends';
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

type Redemption = ValidInput<'redeemCode'>;

/** The code if it can be used, or if this very request has used it. */
async function findOffered(
    db: Db,
    now: Date,
    {code, email, clientRequestId}: Redemption,
): Promise<AccessCode | undefined> {
    const found = await findCode(db, code);
    if (!found || (email && email !== found.email)) {
        return undefined;
    }
    return isUsable(found, now) || passwordWasSetBy(await findAccount(db, found.email), clientRequestId)
        ? found
        : undefined;
}

async function spendCode(call: GuestCall, found: AccessCode, input: Redemption): Promise<SignIn> {
    const {id, companyId, email, role, warehouseId} = found;
    const {code, name, clientRequestId: passwordRequestId = null} = input;
    const password = {passwordHash: await hashPassword(input.password), passwordRequestId};

    return signInAfter(call, companyId, async (db, publish, now) => {
        // It may have been used or revoked while the password was being hashed.
        if (!isUsable(await findCode(db, code), now)) {
            throw wrongCode();
        }
        await db.updateTable('accessCodes').set({usedAt: now.toISOString()}).where('id', '=', id).execute();

        let {memberId} = found;
        if (memberId) {
            await db.updateTable('members').set(password).where('id', '=', memberId).execute();
            if (name) {
                await renameMember(db, now, memberId, name);
            }
            await endSignIns(db, publish, {companyId, memberId});
        } else {
            await requirePostOpen(db, found);
            const account = {...named(name ?? email.slice(0, email.indexOf('@'))), email, ...password};
            memberId = await addMember(db, now, {...account, companyId, role, warehouseId});
        }
        announceToAdmins({company: {id: companyId}, publish}, memberId);
        return {companyId, memberId};
    });
}

export const redeemCode: Service<'redeemCode', GuestCall> = async (call, input) => {
    // A guess that names an e-mail can hit only that e-mail's code. So it has a count of its own, and other people's
    // wrong codes at a shared address keep nobody out.
    const strikes = strikeCounter(call, 'code', [call.address, input.email]);
    const found = await guess(call, strikes, () => call.store.read(db => findOffered(db, call.now(), input)));
    if (!found) {
        throw wrongCode();
    }
    return spendCode(call, found, input).catch(refusal =>
        signInIfRepeated(call, {...input, email: found.email}, refusal),
    );
};
