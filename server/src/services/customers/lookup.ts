import {type CustomerDetail, nationalNumber} from '@feed-erp/domain';
import {anyOf, unindexed} from '../../db/fragments';
import {toFigureOrNull} from '../../db/values';
import {findMember} from '../accounts/members';
import type {Call, Query} from '../core/call';
import {mapPage, nameCursor, pageByName, pageFrom, readCursor} from '../core/paging';
import {type CustomerRow, findCustomerRow, selectCustomers, toCustomer} from '../directory/records';
import {searchCustomers} from '../directory/search';
import {compareByName} from '../directory/searchIndex';
import {historyOf, latestOrderIds} from './history';

const ORDERS_THAT_SET_HABITS = 20;

export const listCustomers: Query<'listCustomers'> = async (call, {q, phone, ids, limit, cursor}) => {
    const customers = selectCustomers(call.db);
    if (!q && !phone) {
        const listed = ids
            ? customers.where('id', 'in', anyOf(ids)).where(unindexed('companyId'), '=', call.company.id)
            : customers.where('companyId', '=', call.company.id);
        return mapPage(await pageByName(listed, {limit, cursor}), toCustomer);
    }

    const [sortKey = '', id = ''] = cursor ? readCursor(cursor, 2) : [];
    const number = phone && nationalNumber(phone);
    const {entries, correctedFrom} = await searchCustomers(call, q ?? number ?? '');
    const wanted = ids && new Set(ids);
    const rest = entries
        .filter(match => (wanted?.has(match.id) ?? true) && (!phone || (!!number && match.phone === number)))
        .filter(match => compareByName(match, {sortKey, id}) > 0);
    const {items, nextCursor} = pageFrom(rest, limit, nameCursor);
    const rows = await customers.where('id', 'in', anyOf(items.map(match => match.id))).execute();
    return {items: rows.sort(compareByName).map(toCustomer), nextCursor, correctedFrom};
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

async function creditLimitChangeOf(call: Call, row: CustomerRow): Promise<CustomerDetail['creditLimitChange']> {
    const {limitChangedBy, limitChangedAt: at, limitChangedFrom} = row;
    if (!limitChangedBy || !at) {
        return null;
    }
    return {byName: (await findMember(call, limitChangedBy)).name, at, from: toFigureOrNull(limitChangedFrom)};
}

export const getCustomer: Query<'getCustomer'> = async (call, {id}) => {
    const row = await findCustomerRow(call, id);
    const orderIds = await latestOrderIds(call, id, ORDERS_THAT_SET_HABITS);
    const hasOrders = orderIds.length > 0;
    return {
        usualProductIds: await usualProductIds(call, orderIds),
        hasOrders,
        deletable: !hasOrders && !(await historyOf(call, row)),
        creditLimitChange: await creditLimitChangeOf(call, row),
        ...toCustomer(row),
    };
};
