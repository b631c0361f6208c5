import {isOpen, type ListedOrder, OPEN_STATUSES, type Order} from '@feed-erp/domain';
import {sql} from 'kysely';
import {anyOf, type Condition} from '../../../db/fragments';
import {toFigure} from '../../../db/values';
import {findProduct} from '../../catalogue/products';
import {warehouseIdsFor} from '../../catalogue/warehouses';
import {todaysIds} from '../../core/calendar';
import type {Call, Query} from '../../core/call';
import {narrowed} from '../../core/finding';
import {pageFrom, readIdCursor} from '../../core/paging';
import {findCustomer} from '../../directory/records';
import {searchCustomers} from '../../directory/search';
import {ordersWithIds} from '../records/orders';
import {ordersWhere} from './filter';
import {inTurn, type OrderList, searchOrders} from './search';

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

async function filtered(call: Call, query: Parameters<Query<'listOrders'>>[1]): Promise<OrderList> {
    const {customerId, productId, status, today} = query;
    const all = ordersWhere({
        warehouseIds: await warehouseIdsFor(call, query.warehouseId),
        customerId: customerId && (await findCustomer(call, customerId)).id,
        statuses: productId ? (status ?? OPEN_STATUSES).filter(isOpen) : status,
        unpaid: query.unpaid,
        booked: today ? todaysIds(call) : undefined,
        direction: query.sort === 'oldest' ? 'asc' : 'desc',
    });
    const orders = {...all, short: all.short || Boolean(today), memberId: query.mine ? call.member.id : undefined};
    return productId ? narrowed(orders, reserves((await findProduct(call, productId)).id)) : orders;
}

export const listOrders: Query<'listOrders'> = async (call, query) => {
    const {productId, q, limit} = query;
    const list = await filtered(call, query);
    const page = [limit + 1, readIdCursor(query.cursor)] as const;
    const customers = q ? await searchCustomers(call, q) : undefined;
    const ids = await (q && customers
        ? searchOrders(call, list, {typed: q, customerIds: customers.ids}, ...page)
        : inTurn(call, list)(...page));

    const {items, nextCursor} = pageFrom(ids, limit, id => id);
    const orders = await ordersWithIds(call, items);
    return {
        items: productId ? await withReservedQty(call, orders, productId) : orders,
        nextCursor,
        correctedFrom: customers?.correctedFrom,
    };
};
