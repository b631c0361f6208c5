import {matchNumber, type NumberSearch, readNumberSearch} from '@feed-erp/domain';
import {sql} from 'kysely';
import type {Condition} from '../../../db/fragments';
import {idBoundary} from '../../../db/ids';
import {DAY_MS} from '../../core/calendar';
import type {Call} from '../../core/call';
import {type History, rowsOfMatches} from '../../directory/histories';
import {searchCustomers} from '../../directory/search';
import {
    firstListed,
    firstOrdersOf,
    following,
    isNarrow,
    narrowed,
    numberedOrders,
    type OrderFilter,
    type OrderKey,
} from './ranges';
import {findOrder} from '../records/orders';

type Finder = (filter: OrderFilter, limit: number) => Promise<OrderKey[]>;

async function ordersByCustomer(call: Call, filter: OrderFilter, typed: string, limit: number): Promise<OrderKey[]> {
    const search = await searchCustomers(call, typed);
    if (filter.customerId) {
        return search.finds(filter.customerId) ? firstListed(call, filter, limit) : [];
    }
    const history: History<OrderKey> = {
        readAfter: (lastId, count) => firstListed(call, following(filter, lastId), count),
        readOf: (customerIds, count) => firstOrdersOf(call, filter, customerIds, count),
    };
    return rowsOfMatches(history, search, limit);
}

/** Year by year, the orders with the serials that `serialsUpTo` picks from those in use. */
function bySerials(call: Call, {year: typedYear}: NumberSearch, serialsUpTo: (last: number) => number[]): Finder {
    return async (filter, limit) => {
        const counters = await call.db
            .selectFrom('orderCounters')
            .select(['year', 'serial'])
            .where('companyId', '=', call.company.id)
            .orderBy('year', filter.direction)
            .execute();
        const found: OrderKey[] = [];
        for (const {year, serial} of counters) {
            const wanted = found.length < limit && (!typedYear || typedYear === Number(year));
            const serials = wanted ? serialsUpTo(Number(serial)) : [];
            if (serials.length > 0) {
                found.push(...(await numberedOrders(call, filter, {year, serials}, limit)));
            }
        }
        return found.slice(0, limit);
    };
}

/** `matchNumber` in SQL. The sums hide the columns from their index. */
function hasNumberLike({year, digits = ''}: NumberSearch): Condition {
    const ending = sql`serial % ${sql.lit(10 ** digits.length)} = ${sql.lit(Number(digits))}`;
    return year ? sql`(year + 0 = ${sql.lit(year)} and ${ending})` : sql`(${ending})`;
}

/** A day's margin covers any time zone. */
function aroundYear(filter: OrderFilter, year: number): OrderFilter {
    const after = idBoundary(Math.max(0, Date.UTC(year, 0) - DAY_MS));
    const before = idBoundary(Math.max(0, Date.UTC(year + 1, 0) + DAY_MS));
    const later = following({...filter, direction: 'asc'}, after);
    return {...following({...later, direction: 'desc'}, before), direction: filter.direction};
}

/** Orders whose numbers end in the digits, apart from that very number. With no digits, all of the year's. */
function byPartOfNumber(call: Call, search: NumberSearch): Finder {
    const {year, digits = ''} = search;
    const [serial, step] = [Number(digits), 10 ** digits.length];
    const serialsUpTo = (last: number): number[] =>
        Array.from({length: Math.floor((last - serial) / step)}, (_, place) => serial + (place + 1) * step);
    const inPart: Condition = sql`${hasNumberLike(search)} and serial + 0 <> ${sql.lit(serial)}`;
    // Where one order in ten matches, or there are few to read, reading them in turn beats looking up each number.
    return (filter, limit) =>
        digits.length <= 1 || isNarrow(filter)
            ? firstListed(call, narrowed(year ? aroundYear(filter, year) : filter, inPart), limit)
            : bySerials(call, search, serialsUpTo)(filter, limit);
}

/**
 * The orders with that very number, then those whose numbers end so, and then those of the customers that match. `12`
 * is also part of many phone numbers, and in one run by date their orders would bury the twelfth.
 */
export async function searchOrders(
    call: Call,
    filter: OrderFilter,
    typed: string,
    {afterId, limit}: {afterId?: string; limit: number},
): Promise<OrderKey[]> {
    const number = readNumberSearch(typed);
    if (!number || number.prefix === 'DN') {
        return ordersByCustomer(call, following(filter, afterId), typed, limit);
    }
    const ranks: [rank: ReturnType<typeof matchNumber>, find: Finder][] = [
        ['exact', bySerials(call, number, () => (number.digits ? [Number(number.digits)] : []))],
        ['part', byPartOfNumber(call, number)],
        [
            undefined,
            (rest, count) => ordersByCustomer(call, narrowed(rest, sql`not ${hasNumberLike(number)}`), typed, count),
        ],
    ];
    const rankReached = afterId ? matchNumber(number, (await findOrder(call, afterId)).number) : 'exact';
    const found: OrderKey[] = [];
    for (const [rank, find] of ranks.slice(ranks.findIndex(([each]) => each === rankReached))) {
        if (found.length < limit) {
            found.push(
                ...(await find(rank === rankReached ? following(filter, afterId) : filter, limit - found.length)),
            );
        }
    }
    return found;
}
