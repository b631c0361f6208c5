import {randomInt} from 'node:crypto';
import {DAY_MS} from '@feed-erp/domain';
import type {Db} from '../../db/store';
import type {Tables} from '../../db/tables';
import {later} from '../core/calendar';

export type AccessCode = Tables['accessCodes'];

/** Without 0, O, 1, I and L, which are misread when a code is passed on. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const CODE_LIFE_MS = 7 * DAY_MS;
/** The expiry of a withdrawn code: before any time that a clock can be set back to. */
const WITHDRAWN = new Date(0).toISOString();

/** Only the latest code for an e-mail works. */
export async function issueCode(
    db: Db,
    now: Date,
    fields: Omit<AccessCode, 'code' | 'expiresAt' | 'usedAt'>,
): Promise<AccessCode> {
    await withdrawCodes(db, {companyId: fields.companyId, email: fields.email});
    const code = Array.from({length: CODE_LENGTH}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
    const issued = await db
        .insertInto('accessCodes')
        .values({...fields, code, expiresAt: later(now, CODE_LIFE_MS), usedAt: null})
        .onConflict(conflict => conflict.column('code').doNothing())
        .returningAll()
        .executeTakeFirst();
    return issued ?? issueCode(db, now, fields);
}

export function findCode(db: Db, code: string): Promise<AccessCode | undefined> {
    return db.selectFrom('accessCodes').selectAll().where('code', '=', code).executeTakeFirst();
}

export function isUsable(code: AccessCode | undefined, now: Date): boolean {
    return !!code && !code.usedAt && code.expiresAt > now.toISOString();
}

/** Withdraws the company's unused codes for one e-mail, or from one issuer. */
export async function withdrawCodes(
    db: Db,
    which: {companyId: string} & ({email: string} | {issuedBy: string}),
): Promise<void> {
    await db
        .updateTable('accessCodes')
        .set({expiresAt: WITHDRAWN})
        .where(where => where.and(which))
        .where('expiresAt', '>', WITHDRAWN)
        .where('usedAt', 'is', null)
        .execute();
}
