import {availableParallelism} from 'node:os';
import {MINUTE_MS} from '@feed-erp/domain';
import {hash, verify} from '@node-rs/argon2';
import fastq from 'fastq';
import {RateLimited} from './strikes';

/** OWASP's minimum for Argon2id, the library's default variant. */
const COST = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

/**
 * A hash takes a core and one of the four threads on which Node also compresses replies. So a flood of sign-ins waits
 * here, where it holds up no member's request.
 */
const HASHES_AT_ONCE = availableParallelism() < 4 ? 1 : 2;
const MOST_WAITING = 1_000;
const hashing = fastq.promise((job: () => Promise<unknown>) => job(), HASHES_AT_ONCE);

async function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    if (hashing.length() >= MOST_WAITING) {
        throw new RateLimited('sign-ins at once', MINUTE_MS);
    }
    return hashing.push(job) as Promise<Result>;
}

/** Keyboards differ in how they compose an accent, so one password can arrive in two spellings. */
export function hashPassword(password: string): Promise<string> {
    return inTurn(() => hash(password.normalize('NFC'), COST));
}

/** Takes as long with no hash as with one, so that the wait does not tell whether an account exists. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
    if (!passwordHash) {
        await hashPassword(password);
        return false;
    }
    return inTurn(() => verify(passwordHash, password.normalize('NFC')));
}
