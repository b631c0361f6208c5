import {Problem, type SignIn} from '@feed-erp/domain';
import {newId} from '../../db/ids';
import {type Given, prepared, preparedInsert} from '../../db/prepared';
import type {Db, Publish} from '../../db/store';
import {later} from '../core/calendar';
import type {GuestCall, Service} from '../core/call';
import {type Caller, findAccount, identify, signInNeeded} from './identity';
import {passwordMatches} from './passwords';
import {guess, strikeCounter} from './strikes';
import {TOKEN_LIFE_MS, tokensOf} from './tokens';

const deleteExpired = prepared((db, {memberId, at}: Given<{memberId: string; at: string}>) =>
    db.deleteFrom('signIns').where('memberId', '=', memberId).where('expiresAt', '<=', at),
);
const insertSignIns = preparedInsert('signIns');

/** Runs `admit` under `lock` and signs in the member that it names, in one transaction. */
export async function signInAfter(
    {store, now}: GuestCall,
    lock: string,
    admit: (db: Db, publish: Publish, now: Date) => Promise<Caller>,
): Promise<SignIn> {
    const tokens = await tokensOf(store);
    return store.write(lock, async (db, publish) => {
        const moment = now();
        const {companyId, memberId} = await admit(db, publish, moment);
        const {member, company} = await identify(db, {companyId, memberId}, moment);
        const signInId = newId(moment);
        await deleteExpired(db, {memberId, at: moment.toISOString()});
        await insertSignIns(db, [
            {id: signInId, memberId, generation: 0n, expiresAt: later(moment, TOKEN_LIFE_MS.refresh)},
        ]);
        return {member, company, ...tokens.issue({companyId, memberId, signInId, generation: 0}, moment)};
    });
}

/** Ends one sign-in, or without `signInId` all of the member's, along with their sockets. */
export async function endSignIns(db: Db, publish: Publish, {companyId, memberId, signInId}: Caller): Promise<void> {
    const all = db.deleteFrom('signIns').where('memberId', '=', memberId);
    await (signInId ? all.where('id', '=', signInId) : all).execute();
    publish({kind: 'signedOut', companyId, memberId, signInId});
}

export const signIn: Service<'signIn', GuestCall> = async (call, {email, password}) => {
    const wrong = (): Problem => new Problem('unauthenticated', 'The e-mail or password is wrong.');

    const account = await guess(call, strikeCounter(call, 'password', email), async () => {
        const found = await call.store.read(db => findAccount(db, email));
        return (await passwordMatches(found?.passwordHash, password)) ? found : undefined;
    });
    if (!account) {
        throw wrong();
    }
    return signInAfter(call, account.companyId, async db => {
        // A reset code may have been redeemed while the old password was being checked.
        if ((await findAccount(db, email))?.passwordHash !== account.passwordHash) {
            throw wrong();
        }
        return account;
    });
};

/** A refresh token works until its successor is used, so a refresh whose reply was lost can be repeated. */
export const refresh: Service<'refresh', GuestCall> = async ({store, now}, {refreshToken}) => {
    const tokens = await tokensOf(store);
    const claims = tokens.read('refresh', refreshToken, now());
    if (!claims) {
        throw signInNeeded();
    }
    return store.write(claims.companyId, async db => {
        const moment = now();
        const {member, company} = await identify(db, claims, moment);
        const generation = claims.generation + 1;
        const {numUpdatedRows} = await db
            .updateTable('signIns')
            .set({generation: BigInt(generation), expiresAt: later(moment, TOKEN_LIFE_MS.refresh)})
            .where('id', '=', claims.signInId)
            .where('generation', '<=', BigInt(generation))
            .executeTakeFirstOrThrow();
        if (!numUpdatedRows) {
            throw signInNeeded();
        }
        return {member, company, ...tokens.issue({...claims, generation}, moment)};
    });
};

/** A token that is no longer good has nothing left to end, which is not a fault. */
export const signOut: Service<'signOut', GuestCall> = async ({store, now}, {refreshToken}) => {
    const claims = (await tokensOf(store)).read('refresh', refreshToken, now());
    if (claims) {
        await store.write(claims.companyId, (db, publish) => endSignIns(db, publish, claims));
    }
};
