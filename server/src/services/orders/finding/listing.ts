import {isOpen, type ListedOrder, OPEN_STATUSES, type Order} from '@feed-erp/domain';
import {sql} from 'kysely';
import {anyOf, type Condition} from '../../../db/fragments';
import {toFigure} from '../../../db/values';
import {findProduct} from '../../catalogue/products';
import {scopeOf} from '../../catalogue/warehouses';
import {todaysIds} from '../../core/calendar';
import type {Call, Query} from '../../core/call';
import {pageFrom, readIdCursor} from '../../core/paging';
import {findCustomer} from '../../directory/records';
import {firstListed, following, type OrderFilter} from './ranges';
import {ordersWithIds} from '../records/orders';
import {searchOrders} from './search';

/** A scalar subquery, which neither planner turns into a scan of all the lines. */
function reserves(productId: string): Condition {
    return sql`(select max(l.quantity - l."dispatchedQty") from "orderLines" l
        where l."orderId" = orders.id and l."productId" = ${productId}) > 0`;
}

async function withReservedQty({db}: Call, orders: Order[], productId: string): Promise<ListedOrder[]> {
    const lines = await db
        .selectFrom('orderLines')
        .select(['orderId', 'quantity', 'dispatchedQty'])
        .where('orderId', 'in', anyOf(orders.map(order => order.id)))
        .where(where => where.and({productId, removed: 0n}))
        .execute();
    const reserved = new Map(lines.map(line => [line.orderId, toFigure(line.quantity - line.dispatchedQty)]));
    return orders.map(order => ({...order, reservedQty: reserved.get(order.id)}));
}

export const listOrders: Query<'listOrders'> = async (call, query) => {
    const {customerId, q, limit} = query;
    const productId = query.productId && (await findProduct(call, query.productId)).id;
    const filter: OrderFilter = {
        scope: await scopeOf(call, query.warehouseId),
        direction: query.sort === 'oldest' ? 'asc' : 'desc',
        customerId: customerId && (await findCustomer(call, customerId)).id,
        statuses: productId ? (query.status ?? OPEN_STATUSES).filter(isOpen) : query.status,
        unpaid: query.unpaid,
        memberId: query.mine ? call.member.id : undefined,
        conditions: productId ? [reserves(productId)] : [],
        ...(query.today && todaysIds(call)),
    };
    const afterId = readIdCursor(query.cursor);
    if (filter.statuses?.length === 0) {
        return {items: [], nextCursor: null};
    }
    const keys = q
        ? await searchOrders(call, filter, q, {afterId, limit: limit + 1})
        : await firstListed(call, following(filter, afterId), limit + 1);

    const {items, nextCursor} = pageFrom(keys, limit, key => key.id);
    const orders = await ordersWithIds(
        call,
        items.map(key => key.id),
    );
    return {items: productId ? await withReservedQty(call, orders, productId) : orders, nextCursor};
};
