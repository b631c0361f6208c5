import {Problem, type SignIn} from '@feed-erp/domain';
import {newId} from '../../db/ids';
import {type Given, prepared, preparedInsert} from '../../db/prepared';
import type {Db, Publish} from '../../db/store';
import {later} from '../core/calendar';
import type {GuestCall, Service} from '../core/call';
import {type Caller, findAccount, identify, type Identity, signInNeeded} from './identity';
import {passwordMatches} from './passwords';
import {guess, strikeCounter} from './strikes';
import {type Claims, TOKEN_LIFE_MS, tokensOf} from './tokens';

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
        const expiresAt = later(moment, TOKEN_LIFE_MS.refresh);
        await insertSignIns(db, [{id: signInId, memberId, generation: 0n, expiresAt}]);
        return {member, company, ...tokens.issue({companyId, memberId, signInId, generation: 0}, moment, expiresAt)};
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

    const found = await call.store.read(db => findAccount(db, email));
    // The count is of guesses at one password, so a new password lifts the lock at every address.
    const strikes = strikeCounter(call, 'password', [call.address, email, found?.passwordHash]);
    const account = await guess(call, strikes, async () =>
        (await passwordMatches(found?.passwordHash, password)) ? found : undefined,
    );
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

/**
 * Runs `work` for the holder of a refresh token, under the company's lock. A token works until its successor is used,
 * so a refresh whose reply was lost can be repeated. After that it shows that there are two holders, and as there is no
 * telling which is the member, the sign-in ends for both.
 */
export async function withRefreshToken<Result>(
    {store, now}: GuestCall,
    refreshToken: string,
    work: (db: Db, publish: Publish, holder: Identity & {claims: Claims}) => Promise<Result>,
): Promise<Result> {
    const claims = (await tokensOf(store)).read('refresh', refreshToken, now());
    const done =
        claims &&
        (await store.write(claims.companyId, async (db, publish) => {
            const identity = await identify(db, claims, now());
            const {generation} = await db
                .selectFrom('signIns')
                .select('generation')
                .where('id', '=', claims.signInId)
                .executeTakeFirstOrThrow();
            // Throwing here would roll the ending back.
            return generation > claims.generation + 1
                ? endSignIns(db, publish, claims)
                : {result: await work(db, publish, {...identity, claims})};
        }));
    if (!done) {
        throw signInNeeded();
    }
    return done.result;
}

export const refresh: Service<'refresh', GuestCall> = async (call, {refreshToken}) => {
    const tokens = await tokensOf(call.store);
    return withRefreshToken(call, refreshToken, async (db, _publish, {member, company, signedInUntil, claims}) => {
        const moment = call.now();
        const generation = claims.generation + 1;
        const renewedUntil = later(moment, TOKEN_LIFE_MS.refresh);
        // A clock that is behind must not cut the sign-in short.
        const expiresAt = signedInUntil && signedInUntil > renewedUntil ? signedInUntil : renewedUntil;
        await db
            .updateTable('signIns')
            .set({generation: BigInt(generation), expiresAt})
            .where('id', '=', claims.signInId)
            .execute();
        return {member, company, ...tokens.issue({...claims, generation}, moment, expiresAt)};
    });
};

/** A token that is no longer good has nothing left to end, which is not a fault. */
export const signOut: Service<'signOut', GuestCall> = async ({store, now}, {refreshToken}) => {
    const claims = (await tokensOf(store)).read('refresh', refreshToken, now());
    if (claims) {
        await store.write(claims.companyId, (db, publish) => endSignIns(db, publish, claims));
    }
};
