import {randomInt} from 'node:crypto';
import type {Member} from '@feed-erp/domain';
import type {Db} from '../../db/store';
import type {Tables} from '../../db/tables';
import {DAY_MS, later} from '../core/calendar';

export type AccessCode = Tables['accessCodes'];

/** Without 0, O, 1, I and L, which are misread when a code is passed on. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const CODE_LIFE_MS = 7 * DAY_MS;

export async function issueCode(
    db: Db,
    now: Date,
    fields: Omit<AccessCode, 'code' | 'expiresAt' | 'usedAt'>,
): Promise<AccessCode> {
    const code = Array.from({length: CODE_LENGTH}, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
    const issued = await db
        .insertInto('accessCodes')
        .values({...fields, code, expiresAt: later(now, CODE_LIFE_MS), usedAt: null})
        .onConflict(conflict => conflict.column('code').doNothing())
        .returningAll()
        .executeTakeFirst();
    return issued ?? issueCode(db, now, fields);
}

export function findUsableCode(db: Db, now: Date, code: string): Promise<AccessCode | undefined> {
    return db
        .selectFrom('accessCodes')
        .selectAll()
        .where('code', '=', code)
        .where('usedAt', 'is', null)
        .where('expiresAt', '>', now.toISOString())
        .executeTakeFirst();
}

export async function withdrawResetCodes(db: Db, now: Date, {id, companyId}: Member): Promise<void> {
    await db
        .updateTable('accessCodes')
        .set({expiresAt: now.toISOString()})
        .where('companyId', '=', companyId)
        .where('expiresAt', '>', now.toISOString())
        .where('memberId', '=', id)
        .execute();
}
