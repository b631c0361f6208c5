import {randomBytes} from 'node:crypto';
import {DAY_MS, MINUTE_MS, type SignIn} from '@feed-erp/domain';
import {createSigner, createVerifier} from 'fast-jwt';
import {LruMap} from 'toad-cache';
import type {Store} from '../../db/store';
import type {Caller} from './identity';

export const TOKEN_LIFE_MS = {access: 15 * MINUTE_MS, refresh: 30 * DAY_MS, download: 2 * MINUTE_MS};
type Use = keyof typeof TOKEN_LIFE_MS;

export interface Claims extends Required<Caller> {
    /** How many times the sign-in had been refreshed when the token was issued. */
    generation: number;
}

type Payload = Claims & {use: Use; exp: number};

export interface Tokens {
    /** The refresh token lasts as long as its sign-in. */
    issue(claims: Claims, now: Date, signedInUntil: string): Pick<SignIn, 'accessToken' | 'refreshToken'>;
    /** For a link that a browser opens. It belongs to no sign-in. */
    issueDownload(caller: Caller, now: Date): string;
    /** Nothing for a token that is forged, expired or meant for another use. */
    read(use: 'access' | 'refresh', token: string, now: Date): Claims | undefined;
    read(use: 'download', token: string, now: Date): Caller | undefined;
}

const SECRET_NAME = 'tokens';
const REMEMBERED_TOKENS = 1_000;

async function loadSecret(store: Store): Promise<string> {
    const {value} = await store.write(SECRET_NAME, async db => {
        const stored = await db.selectFrom('secrets').selectAll().where('name', '=', SECRET_NAME).executeTakeFirst();
        const secret = stored ?? {name: SECRET_NAME, value: randomBytes(32).toString('hex')};
        if (!stored) {
            await db.insertInto('secrets').values(secret).execute();
        }
        return secret;
    });
    return value;
}

function tokensSignedWith(key: string): Tokens {
    const signer = createSigner({key, algorithm: 'HS256', noTimestamp: true});
    const sign = (claims: Caller, use: Use, expiresAt: number): string =>
        signer({...claims, use, exp: Math.floor(expiresAt / 1000)});
    // The library would judge expiry by the process's clock rather than the one passed in.
    const verify = createVerifier({key, algorithms: ['HS256'], ignoreExpiration: true});
    // A good signature stays good. Use and expiry are still checked on every call, as is the sign-in.
    const verified = new LruMap<Payload>(REMEMBERED_TOKENS);
    return {
        issue({companyId, memberId, signInId, generation}, now, signedInUntil) {
            const claims = {companyId, memberId, signInId, generation};
            return {
                accessToken: sign(claims, 'access', now.getTime() + TOKEN_LIFE_MS.access),
                refreshToken: sign(claims, 'refresh', Date.parse(signedInUntil)),
            };
        },
        issueDownload: ({companyId, memberId}, now) =>
            sign({companyId, memberId}, 'download', now.getTime() + TOKEN_LIFE_MS.download),
        read(use: Use, token: string, now: Date) {
            try {
                const claims: Payload = verified.get(token) ?? verify(token);
                verified.set(token, claims);
                return claims.use === use && claims.exp * 1000 > now.getTime() ? claims : undefined;
            } catch {
                return undefined;
            }
        },
    };
}

const loaded = new WeakMap<Store, Tokens>();

/**
 * The secret lives in the database, so servers that share it accept the same tokens.
 * The first call needs a transaction of its own: make it before opening another.
 */
export async function tokensOf(store: Store): Promise<Tokens> {
    let tokens = loaded.get(store);
    if (!tokens) {
        tokens = tokensSignedWith(await loadSecret(store));
        loaded.set(store, tokens);
    }
    return tokens;
}
