import {LIMITS, OPEN_STATUSES} from '@feed-erp/domain';
import {type SelectQueryBuilder, sql} from 'kysely';
import {anyOf, type Condition, oneOf, rowLimit, unindexed} from '../db/fragments';
import type {Tables} from '../db/tables';
import {warehouseIdsFor} from './catalogue/warehouses';
import type {Call, Query} from './core/call';
import {findOrderDetails} from './orders/records/detail';

type Versions = SelectQueryBuilder<Tables, 'orders' | 'customers', {id: string; version: string}>;

/** Money leaves an order's revision alone, and its customer's name, town and phone are not stored with it. */
const VERSION = sql<string>`orders.revision || '.' || orders."paidAmount" || '.' || customers.revision`;

/** A Sales Executive's own are those that they booked or whose customer is theirs. */
function isOwn({member: {id, role}}: Call): Condition {
    return role === 'sales'
        ? sql`(${unindexed('orders.salesMemberId')} = ${id} or ${unindexed('customers.salesMemberId')} = ${id})`
        : sql`(orders.id is not null)`;
}

function selectVersions(call: Call, all?: boolean | null): Versions {
    return call.db
        .selectFrom('orders')
        .innerJoin('customers', 'customers.id', 'orders.customerId')
        .select(['orders.id', VERSION.as('version')])
        .$if(!all, orders => orders.where(isOwn(call)));
}

export const listOpenOrders: Query<'listOpenOrders'> = async (call, {all}) => {
    const rows = await selectVersions(call, all)
        .where('orders.warehouseId', 'in', oneOf(await warehouseIdsFor(call)))
        .where('orders.status', 'in', OPEN_STATUSES)
        .orderBy(isOwn(call), 'desc')
        // Shown that the order is the key's, a planner might walk all of history by id to find the few that are open.
        .orderBy(unindexed('orders.id'))
        .limit(rowLimit(LIMITS.openOrders + 1))
        .execute();
    return {items: rows.slice(0, LIMITS.openOrders), more: rows.length > LIMITS.openOrders};
};

export const getOpenOrders: Query<'getOpenOrders'> = async (call, {ids, all}) => {
    const rows = await selectVersions(call, all)
        .where('orders.id', 'in', anyOf(ids))
        .where(unindexed('orders.warehouseId'), 'in', oneOf(await warehouseIdsFor(call)))
        .execute();
    const versions = new Map(rows.map(({id, version}) => [id, version]));
    const orders = await findOrderDetails(call, [...versions.keys()]);
    return {items: orders.map(order => ({version: versions.get(order.id) ?? '', order}))};
};
