import {matchNumber, type NumberSearch, readNumberSearch} from '@feed-erp/domain';
import {sql} from 'kysely';
import {among, type Condition} from '../../../db/fragments';
import type {Call} from '../../core/call';
import {firstIds, firstMatching, type History, narrowed} from '../../core/finding';
import {findOrder} from '../records/orders';
import {idsWithSerial, numberedIn} from './numbers';

type Finder = (limit: number, afterId?: string) => Promise<string[]>;

/** `matchNumber` in SQL. */
function hasNumberLike({year, digits = ''}: NumberSearch): Condition {
    const ending: Condition = sql`serial % ${sql.lit(10 ** digits.length)} = ${sql.lit(Number(digits))}`;
    return year ? sql`${numberedIn('orders', year)} and ${ending}` : ending;
}

/**
 * The orders with that very number, then those whose numbers end so, and then those of the customers that match. `12`
 * is also part of many phone numbers, and in one run by date their orders would bury the twelfth.
 */
export async function searchOrders(
    call: Call,
    orders: History,
    {typed, customerIds}: {typed: string; customerIds: string[]},
    limit: number,
    afterId?: string,
): Promise<string[]> {
    const number = readNumberSearch(typed);
    const ofCustomers = among('customerId', customerIds);
    if (!number || number.prefix === 'DN') {
        return firstMatching(call, orders, ofCustomers, limit, afterId);
    }
    const exact = among('id', await idsWithSerial(call, 'orders', number));
    const inPart: Condition = sql`"companyId" = ${call.company.id} and ${hasNumberLike(number)}
        and serial > ${sql.lit(Number(number.digits ?? 0))}`;
    const others = narrowed(orders, sql`not (${hasNumberLike(number)})`);
    const ranks: [rank: ReturnType<typeof matchNumber>, find: Finder][] = [
        ['exact', (...page) => firstMatching(call, orders, exact, ...page)],
        [
            'part',
            (...page) =>
                number.digits
                    ? firstMatching(call, orders, [inPart], ...page)
                    : firstIds(call, narrowed(orders, numberedIn('orders', number.year ?? 0)), ...page),
        ],
        [undefined, (...page) => firstMatching(call, others, ofCustomers, ...page)],
    ];
    const rankReached = afterId ? matchNumber(number, (await findOrder(call, afterId)).number) : 'exact';
    const found: string[] = [];
    for (const [rank, find] of ranks.slice(ranks.findIndex(([each]) => each === rankReached))) {
        if (found.length < limit) {
            found.push(...(await find(limit - found.length, rank === rankReached ? afterId : undefined)));
        }
    }
    return found;
}
