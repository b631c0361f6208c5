import {matchNumber, type NumberSearch, readNumberSearch} from '@feed-erp/domain';
import {sql} from 'kysely';
import {among, type Condition} from '../../../db/fragments';
import type {Call} from '../../core/call';
import {firstIds, firstMatching, type History, meetsAny, narrowed} from '../../core/finding';
import {findOrder} from '../records/orders';
import {idsWithSerial, numberedIn} from './numbers';

/** More customers than this are likely to have more orders than one member has. */
const MANY_CUSTOMERS = 500;

export interface OrderList extends History {
    /** Only the orders that this member booked, or that are their customers'. */
    memberId?: string;
}

type Finder = (limit: number, afterId?: string) => Promise<string[]>;

function ownedBy(memberId: string): Condition[] {
    return [
        sql`"salesMemberId" = ${memberId}`,
        sql`"customerId" in (select id from customers where customers."salesMemberId" = ${memberId})`,
    ];
}

/** Goes through the list itself, which suits a test that many orders pass. */
export function inTurn(call: Call, orders: OrderList, test: Condition = sql`true`): Finder {
    const {memberId} = orders;
    const passing = narrowed(orders, test);
    return (...page) =>
        memberId ? firstMatching(call, passing, ownedBy(memberId), ...page) : firstIds(call, passing, ...page);
}

function byIndex(call: Call, orders: OrderList, matches: Condition[]): Finder {
    const listed = orders.memberId ? narrowed(orders, meetsAny(ownedBy(orders.memberId))) : orders;
    return (...page) => firstMatching(call, listed, matches, ...page);
}

function byCustomer(call: Call, orders: OrderList, customerIds: string[]): Finder {
    const matches = among('customerId', customerIds);
    return orders.memberId && customerIds.length > MANY_CUSTOMERS
        ? inTurn(call, orders, meetsAny(matches))
        : byIndex(call, orders, matches);
}

/** `matchNumber` in SQL. */
function hasNumberLike({year, digits = ''}: NumberSearch): Condition {
    const ending: Condition = sql`serial % ${sql.lit(10 ** digits.length)} = ${sql.lit(Number(digits))}`;
    return year ? sql`${numberedIn('orders', year)} and ${ending}` : ending;
}

/** Orders whose numbers end in the digits, apart from that very number. With no digits, all of the year's. */
async function byPartOfNumber(call: Call, orders: OrderList, number: NumberSearch): Promise<Finder> {
    const {year, digits = ''} = number;
    const [serial, step] = [Number(digits), 10 ** digits.length];
    if (digits.length <= 1) {
        return inTurn(call, orders, sql`${hasNumberLike(number)} and serial <> ${sql.lit(serial)}`);
    }
    const counters = await call.db
        .selectFrom('orderCounters')
        .selectAll()
        .where('companyId', '=', call.company.id)
        .execute();
    const last = Math.max(0, ...counters.map(counter => Number(counter.serial)));
    const serials = Array.from({length: (last - serial) / step}, (_, place) => serial + (place + 1) * step);
    const years = year ? [year] : counters.map(counter => Number(counter.year));
    const numbered: Condition = sql`"companyId" = ${call.company.id}
        and year in (${sql.join(years.map(sql.lit))}) and serial in (${sql.join(serials.map(sql.lit))})`;
    return byIndex(call, orders, serials.length > 0 ? [numbered] : []);
}

/**
 * The orders with that very number, then those whose numbers end so, and then those of the customers that match. `12`
 * is also part of many phone numbers, and in one run by date their orders would bury the twelfth.
 */
export async function searchOrders(
    call: Call,
    orders: OrderList,
    {typed, customerIds}: {typed: string; customerIds: string[]},
    limit: number,
    afterId?: string,
): Promise<string[]> {
    const number = readNumberSearch(typed);
    if (!number || number.prefix === 'DN') {
        return byCustomer(call, orders, customerIds)(limit, afterId);
    }
    const ranks: [rank: ReturnType<typeof matchNumber>, find: Finder][] = [
        ['exact', byIndex(call, orders, among('id', await idsWithSerial(call, 'orders', number)))],
        ['part', await byPartOfNumber(call, orders, number)],
        [undefined, byCustomer(call, narrowed(orders, sql`not (${hasNumberLike(number)})`), customerIds)],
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
