import {scopeOf} from '../catalogue/warehouses';
import {todaysIds} from '../core/calendar';
import type {Query} from '../core/call';
import {pageFrom, readIdCursor} from '../core/paging';
import {findCustomer} from '../customers/records';
import {firstOrders, following, type OrderFilter} from './ranges';
import {ordersWithIds} from './records';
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
    return {
        items: await ordersWithIds(
            call,
            items.map(key => key.id),
        ),
        nextCursor,
    };
};
