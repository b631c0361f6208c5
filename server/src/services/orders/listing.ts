import {anyOf} from '../../db/fragments';
import {scopeOf} from '../catalogue/warehouses';
import {todaysIds} from '../core/calendar';
import type {Query} from '../core/call';
import {pageFrom, readIdCursor} from '../core/paging';
import {findCustomer} from '../customers/records';
import {firstOrders, following, type OrderFilter} from './ranges';
import {selectOrders, toOrder} from './records';
import {searchOrders} from './search';

export const listOrders: Query<'listOrders'> = async (call, query) => {
    const {customerId, q, limit} = query;
    const filter: OrderFilter = {
        scope: await scopeOf(call, query.warehouseId),
        direction: query.sort === 'oldest' ? 'asc' : 'desc',
        customerId: customerId && (await findCustomer(call, customerId)).id,
        statuses: query.status,
        unpaid: query.unpaid,
        ...(query.today && todaysIds(call)),
    };
    const afterId = readIdCursor(query.cursor);
    const keys = q
        ? await searchOrders(call, filter, q, {afterId, limit: limit + 1})
        : await firstOrders(call.db, following(filter, afterId), limit + 1);

    const {items, nextCursor} = pageFrom(keys, limit, key => key.id);
    const ids = items.map(key => key.id);
    const rows = await selectOrders(call.db).where('orders.id', 'in', anyOf(ids)).execute();
    const orders = new Map(rows.map(row => [row.id, toOrder(row)]));
    return {items: ids.flatMap(id => orders.get(id) ?? []), nextCursor};
};
