import {fold, LIMITS} from '@feed-erp/domain';
import type {Call} from '../core/call';
import {searchCustomers} from '../customers/search';
import {type Search, take} from '../customers/searchIndex';
import {firstOrders, firstOrdersOf, following, numberedOrders, type OrderFilter, type OrderKey} from './ranges';

/** `SO-2027-00012`, `so 2027 12`, `SO202700012`, `#00012` or `12`. */
const ORDER_NUMBER = /^(?:so)?[\s#/-]*(?:(\d{4})(?:[\s/-]+|(?=\d{5})))?(\d{1,9})$/;
/** From this share of the customers up, reading orders in turn fills a page sooner than gathering each customer's. */
const COMMON_SHARE = 0.02;
/** Small at first, for a word that most customers match. The sum is twice what fills a page at the common share. */
const READING_BATCHES = [128, 256, 512, 512, 512, 1024, 1024, 1024];

/** Gives up, with nothing, when the matching customers have ordered far less than their share. */
async function readUntilFull(
    call: Call,
    filter: OrderFilter,
    search: Search,
    limit: number,
): Promise<OrderKey[] | undefined> {
    const found: OrderKey[] = [];
    let lastId: string | undefined;
    for (const size of READING_BATCHES) {
        const batchSize = size * Math.max(1, Math.round(limit / LIMITS.defaultPageSize));
        const batch = await firstOrders(call.db, following(filter, lastId), batchSize);
        found.push(...batch.filter(order => search.finds(order.customerId)));
        if (found.length >= limit || batch.length < batchSize) {
            return found.slice(0, limit);
        }
        lastId = batch.at(-1)?.id;
    }
    return undefined;
}

async function ordersByCustomer(call: Call, filter: OrderFilter, typed: string, limit: number): Promise<OrderKey[]> {
    const search = await searchCustomers(call, typed);
    if (filter.customerId) {
        return search.finds(filter.customerId) ? firstOrders(call.db, filter, limit) : [];
    }
    const commonFrom = Math.ceil(search.outOf * COMMON_SHARE);
    const few = take(search.matches(), commonFrom);
    const common = few.length === commonFrom;
    const read = common && (await readUntilFull(call, filter, search, limit));
    if (read) {
        return read;
    }
    const customerIds = Array.from(common ? search.matches() : few, match => match.id);
    return firstOrdersOf(call, filter, customerIds, limit);
}

async function ordersByNumber(call: Call, filter: OrderFilter, search: string): Promise<OrderKey[]> {
    const [, year, serial] = ORDER_NUMBER.exec(fold(search)) ?? [];
    if (!serial) {
        return [];
    }
    const number = {companyId: call.company.id, year: year ? BigInt(year) : undefined, serial: BigInt(serial)};
    return numberedOrders(call.db, filter, number);
}

/**
 * The orders with that number, and then those of the customers that match. `12` is also part of many phone numbers,
 * and in one run by date their orders would bury the twelfth.
 */
export async function searchOrders(
    call: Call,
    filter: OrderFilter,
    search: string,
    {afterId, limit}: {afterId?: string; limit: number},
): Promise<OrderKey[]> {
    const numbered = await ordersByNumber(call, filter, search);
    const place = numbered.findIndex(order => order.id === afterId);
    const pastNumbered = afterId !== undefined && place < 0;
    const rest = pastNumbered ? following(filter, afterId) : filter;
    const others = await ordersByCustomer(call, rest, search, limit + numbered.length);
    return [
        ...(pastNumbered ? [] : numbered.slice(place + 1)),
        ...others.filter(order => !numbered.some(({id}) => id === order.id)),
    ].slice(0, limit);
}
