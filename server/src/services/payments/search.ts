import {PHONE_MIN_DIGITS, plainText, readNumberSearch, referenceKey} from '@feed-erp/domain';
import {type SelectQueryBuilder, sql} from 'kysely';
import {anyOf, type Condition, rowLimit, unindexed} from '../../db/fragments';
import type {Tables} from '../../db/tables';
import type {Call} from '../core/call';
import {rowsOfMatches} from '../directory/histories';
import {searchCustomers} from '../directory/search';
import {fitting, type PaymentFilter} from './filter';

/** No index can find part of a reference, so that is looked for among this many of the latest payments. */
const LATEST_PAYMENTS = 3000;
/** `12` is an order or a reference. As part of a phone number it would bury them. */
const FEW_DIGITS = new RegExp(`^\\d{1,${PHONE_MIN_DIGITS - 1}}$`);

interface Key {
    id: string;
    customerId: string;
}

type Finder = (call: Call, filter: PaymentFilter, typed: string, limit: number) => Promise<{id: string}[]>;

function keys({db}: Call, filter: PaymentFilter, indexed: boolean): SelectQueryBuilder<Tables, 'payments', Key> {
    return db.selectFrom('payments').select(['payments.id', 'payments.customerId']).where(fitting(filter, {indexed}));
}

function newest(query: SelectQueryBuilder<Tables, 'payments', Key>, limit: number): Promise<Key[]> {
    return query.orderBy('payments.id', 'desc').limit(rowLimit(limit)).execute();
}

/** For the payments of a few records. PostgreSQL, if it saw that the order is an index's, might walk them all. */
function newestOfFew(call: Call, query: SelectQueryBuilder<Tables, 'payments', Key>, limit: number): Promise<Key[]> {
    return call.store.engine === 'sqlite'
        ? newest(query, limit)
        : query.orderBy(unindexed('payments.id'), 'desc').limit(rowLimit(limit)).execute();
}

export const byWholeReference: Finder = (call, filter, typed, limit) => {
    const query = keys(call, filter, false)
        .where('referenceKey', '=', referenceKey(typed))
        .where('referenceKey', '<>', sql.lit(''))
        .where('companyId', '=', filter.companyId);
    return newest(query, limit);
};

const byPartOfReference: Finder = async (call, {before, ...filter}, typed, limit) => {
    const key = referenceKey(typed);
    if (!key) {
        return [];
    }
    const latest = keys(call, filter, true)
        .select('referenceKey')
        .orderBy('id', 'desc')
        .limit(rowLimit(LATEST_PAYMENTS));
    return call.db
        .selectFrom(latest.as('latest'))
        .select('id')
        .where(sql<string>`replace("referenceKey", ${key}, '')`, '<>', sql.ref<string>('referenceKey'))
        .$if(before !== undefined, query => query.where('id', '<', before ?? ''))
        .orderBy('id', 'desc')
        .limit(rowLimit(limit))
        .execute();
};

const byOrderNumber: Finder = async (call, filter, typed, limit) => {
    const {db, company} = call;
    const {prefix = 'SO', year, digits} = readNumberSearch(typed) ?? {};
    if (prefix !== 'SO' || !digits) {
        return [];
    }
    const years = db.selectFrom('orderCounters').select('year').where('companyId', '=', company.id);
    const orders = db
        .selectFrom('orders')
        .select('id')
        .where(where => where.and({companyId: company.id, serial: BigInt(digits)}))
        .where('year', 'in', year ? [BigInt(year)] : years);
    const money = db.selectFrom('allocations').select('moneyId').where('debtId', 'in', orders);
    return newestOfFew(call, keys(call, filter, false).where('payments.id', 'in', money), limit);
};

/** PostgreSQL takes any JSON set for 100 ids, and would read the whole table for one customer's payments. */
function ofCustomers({store}: Call, ids: string[]): Condition {
    return store.engine === 'sqlite' ? sql`"customerId" in ${anyOf(ids)}` : sql`"customerId" = any(${ids})`;
}

const byCustomer: Finder = async (call, filter, typed, limit) => {
    if (FEW_DIGITS.test(plainText(typed))) {
        return [];
    }
    const search = await searchCustomers(call, typed);
    if (filter.customerId) {
        return search.finds(filter.customerId) ? newest(keys(call, filter, true), limit) : [];
    }
    return rowsOfMatches(
        {
            readAfter: (before = filter.before, size) => newest(keys(call, {...filter, before}, true), size),
            readOf: (ids, size) => newestOfFew(call, keys(call, filter, false).where(ofCustomers(call, ids)), size),
        },
        search,
        limit,
    );
};

/** At least the newest `limit` payments that have this customer, reference or order, in no order. */
export const searchPayments: Finder = async (...search) => {
    const found = [];
    for (const finder of [byCustomer, byWholeReference, byPartOfReference, byOrderNumber]) {
        found.push(...(await finder(...search)));
    }
    return found;
};
