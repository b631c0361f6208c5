import {type Member, Problem, type Profile} from '@feed-erp/domain';
import {type Given, prepared} from '../../db/prepared';
import type {Db} from '../../db/store';
import type {Tables} from '../../db/tables';

/** Who a call claims to be. Only calls made without a transport have no sign-in. */
export interface Caller {
    companyId: string;
    memberId: string;
    signInId?: string;
}

export function signInNeeded(): Problem {
    return new Problem('unauthenticated', 'Sign in to continue.');
}

export function toMember(row: Pick<Tables['members'], keyof Member>): Member {
    const {id, companyId, authUserId, name, email, role, warehouseId} = row;
    return {id, companyId, authUserId, name, email, role, warehouseId, active: Boolean(row.active)};
}

const selectAccount = prepared((db, {email}: Given<{email: string}>) =>
    db
        .selectFrom('members')
        .select(['companyId', 'id as memberId', 'passwordHash', 'passwordRequestId'])
        .where('email', '=', email),
);

export type Account = Caller & Pick<Tables['members'], 'passwordHash' | 'passwordRequestId'>;

/** An e-mail has one account on a server, whatever its company. */
export async function findAccount(db: Db, email: string): Promise<Account | undefined> {
    return (await selectAccount(db, {email}))[0];
}

const selectIdentity = prepared((db, {memberId, signInId}: Given<{memberId: string; signInId: string}>) =>
    db
        .selectFrom('members')
        .innerJoin('companies', 'companies.id', 'members.companyId')
        .leftJoin('signIns', join => join.on('signIns.id', '=', signInId))
        .selectAll('members')
        .select(['companies.name as companyName', 'currency', 'timeZone', 'createdAt', 'expiresAt'])
        .where('members.id', '=', memberId),
);

export type Identity = Profile & {signedInUntil: string | null};

/** Reads the member afresh, so that a change of role, a deactivation or a sign-out bites on the very next call. */
export async function identify(db: Db, caller: Caller, now: Date): Promise<Identity> {
    const [row] = await selectIdentity(db, {memberId: caller.memberId, signInId: caller.signInId ?? ''});
    if (row?.companyId !== caller.companyId) {
        throw signInNeeded();
    }
    if (!row.active) {
        throw new Problem('member_inactive', 'This account has been deactivated. Ask your Administrator.');
    }
    const {companyId, companyName, currency, timeZone, createdAt, expiresAt} = row;
    if (caller.signInId && (expiresAt ?? '') <= now.toISOString()) {
        throw signInNeeded();
    }
    return {
        member: toMember(row),
        company: {id: companyId, name: companyName, currency, timeZone, createdAt},
        signedInUntil: expiresAt,
    };
}
