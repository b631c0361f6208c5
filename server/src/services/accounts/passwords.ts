import {hash, verify} from '@node-rs/argon2';

/** OWASP's minimum for Argon2id, the library's default variant. */
const COST = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

/** Keyboards differ in how they compose an accent, so one password can arrive in two spellings. */
export function hashPassword(password: string): Promise<string> {
    return hash(password.normalize('NFC'), COST);
}

/** Takes as long with no hash as with one, so that the wait does not tell whether an account exists. */
export async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
    if (!passwordHash) {
        await hashPassword(password);
        return false;
    }
    return verify(passwordHash, password.normalize('NFC'));
}
