import type {Problem} from '@feed-erp/domain';
import {announceToAdmins} from '../core/announce';
import type {GuestCall, Service} from '../core/call';
import {invalid} from '../core/validation';
import {withdrawCodes} from './accessCodes';
import {findAccount} from './identity';
import {hashPassword, passwordMatches} from './passwords';
import {passwordWasSetBy} from './resends';
import {endSignIns, withRefreshToken} from './signIns';
import {guess, strikeCounter} from './strikes';

function wrongPassword(): Problem {
    return invalid({path: 'currentPassword', message: 'This is not your current password'});
}

/** It stands outside the members' write path, which would hold the company's lock while it hashed. */
export const changePassword: Service<'changePassword', GuestCall> = async (call, input) => {
    const {refreshToken, clientRequestId, currentPassword, newPassword} = input;
    const before = await withRefreshToken(call, refreshToken, (db, _publish, {member}) =>
        findAccount(db, member.email),
    );
    const repeated = passwordWasSetBy(before, clientRequestId);

    // Counted for the password whatever the address, as whoever guesses here has the member's phone or token.
    const strikes = strikeCounter(call, 'password', [before?.passwordHash]);
    if (
        !(await guess(call, strikes, () =>
            passwordMatches(before?.passwordHash, repeated ? newPassword : currentPassword),
        ))
    ) {
        throw wrongPassword();
    }
    if (repeated) {
        return;
    }
    const passwordHash = await hashPassword(newPassword);

    await withRefreshToken(call, refreshToken, async (db, publish, {member, company, claims}) => {
        const account = await findAccount(db, member.email);
        if (passwordWasSetBy(account, clientRequestId)) {
            return;
        }
        if (account?.passwordHash !== before?.passwordHash) {
            throw wrongPassword();
        }
        const change = {passwordHash, passwordRequestId: clientRequestId ?? null};
        await db.updateTable('members').set(change).where('id', '=', member.id).execute();
        const others = db.selectFrom('signIns').select('id').where('memberId', '=', member.id);
        for (const {id} of await others.where('id', '<>', claims.signInId).execute()) {
            await endSignIns(db, publish, {...claims, signInId: id});
        }
        await withdrawCodes(db, {companyId: company.id, email: member.email});
        announceToAdmins({company, publish}, member.id);
    });
};
