import {anyOf, unindexed} from '../../db/fragments';
import type {Call, Query} from '../core/call';
import {mapPage, nameCursor, pageByName, pageFrom, readCursor} from '../core/paging';
import {findCustomer, latestOrderIds, toCustomer} from './records';
import {searchCustomers} from './search';
import {compareByName, take} from './searchIndex';

const ORDERS_THAT_SET_HABITS = 20;

export const listCustomers: Query<'listCustomers'> = async (call, {q, ids, limit, cursor}) => {
    const customers = call.db.selectFrom('customers').selectAll();
    if (!q) {
        const listed = ids
            ? customers.where('id', 'in', anyOf(ids)).where(unindexed('companyId'), '=', call.company.id)
            : customers.where('companyId', '=', call.company.id);
        return mapPage(await pageByName(listed, {limit, cursor}), toCustomer);
    }

    const [sortKey = '', id = ''] = cursor ? readCursor(cursor, 2) : [];
    const matches = (await searchCustomers(call, q)).matches({sortKey, id});
    const wanted = ids && new Set(ids);
    const rest = take(matches, limit + 1, match => wanted?.has(match.id) ?? true);
    const {items, nextCursor} = pageFrom(rest, limit, nameCursor);
    const rows = await customers.where('id', 'in', anyOf(items.map(match => match.id))).execute();
    return {items: rows.sort(compareByName).map(toCustomer), nextCursor};
};

async function usualProductIds({db}: Call, orderIds: string[]): Promise<string[]> {
    const rows = await db
        .selectFrom('orderLines')
        .select('productId')
        .where('orderId', 'in', anyOf(orderIds))
        .groupBy('productId')
        .orderBy(({fn}) => fn.countAll(), 'desc')
        .orderBy(({fn}) => fn.max('id'), 'desc')
        .execute();
    return rows.map(row => row.productId);
}

export const getCustomer: Query<'getCustomer'> = async (call, {id}) => {
    const customer = await findCustomer(call, id);
    const orderIds = await latestOrderIds(call, id, ORDERS_THAT_SET_HABITS);
    return {...customer, usualProductIds: await usualProductIds(call, orderIds), hasOrders: orderIds.length > 0};
};
