import {PHONE_MIN_DIGITS, plainText, readNumberSearch, referenceKey} from '@feed-erp/domain';
import {sql} from 'kysely';
import {among, type Condition, oneOf, rowLimit} from '../../db/fragments';
import type {Call} from '../core/call';
import {firstMatching, type History, type Search} from '../core/finding';
import {searchCustomers} from '../directory/search';
import {idsWithSerial} from '../orders/finding/numbers';

/** No index can find part of a reference, so that is looked for among this many of the latest payments. */
const LATEST_PAYMENTS = 3000;
/** `12` is an order or a reference. As part of a phone number it would bury them. */
const FEW_DIGITS = new RegExp(`^\\d{1,${PHONE_MIN_DIGITS - 1}}$`);

export function asWholeReference({company}: Call, typed: string): Condition {
    // The last part is the condition of the index `paymentsByReference`.
    return sql`"companyId" = ${company.id} and "referenceKey" = ${referenceKey(typed)} and "referenceKey" <> ''`;
}

async function asPartOfReference({db}: Call, {owner}: History, typed: string): Promise<Condition[]> {
    const latest = db
        .selectFrom('payments')
        .select(['id', 'referenceKey'])
        .where(owner)
        .orderBy('id', 'desc')
        .limit(rowLimit(LATEST_PAYMENTS));
    const rows = await db
        .selectFrom(latest.as('latest'))
        .select('id')
        .where(sql<boolean>`replace("referenceKey", ${referenceKey(typed)}, '') <> "referenceKey"`)
        .execute();
    const ids = rows.map(row => row.id);
    return among('id', ids);
}

async function asOrderNumber(call: Call, typed: string): Promise<Condition[]> {
    const number = readNumberSearch(typed);
    const ids = number && number.prefix !== 'DN' ? await idsWithSerial(call, 'orders', number) : [];
    return ids.length > 0 ? [sql`id in (select "moneyId" from allocations where "debtId" in ${oneOf(ids)})`] : [];
}

export async function searchPayments(call: Call, payments: History, typed: string): Promise<Search> {
    const asTyped = [
        asWholeReference(call, typed),
        ...(await asPartOfReference(call, payments, typed)),
        ...(await asOrderNumber(call, typed)),
    ];
    const customers = !FEW_DIGITS.test(plainText(typed)) && (await searchCustomers(call, typed));
    if (!customers || (customers.correctedFrom && (await firstMatching(call, payments, asTyped, 1)).length > 0)) {
        return {matches: asTyped};
    }
    return {matches: [...asTyped, ...among('customerId', customers.ids)], correctedFrom: customers.correctedFrom};
}
