import {LIMITS, OPEN_STATUSES} from '@feed-erp/domain';
import {type SelectQueryBuilder, sql} from 'kysely';
import {anyOf, rowLimit, unindexed} from '../db/fragments';
import type {Tables} from '../db/tables';
import {scopeOf} from './catalogue/warehouses';
import type {Call, Query} from './core/call';
import {findOrderDetails} from './orders/records/detail';

type Versions = SelectQueryBuilder<Tables, 'orders' | 'customers', {id: string; version: string}>;

/** Money leaves an order's revision alone, and its customer's name, town and phone are not stored with it. */
const VERSION = sql<string>`orders.revision || '.' || orders."paidAmount" || '.' || customers.revision`;

/** A Sales Executive may read every order, but keeps only those that they booked or whose customer is theirs. */
function selectVersions({db, member}: Call): Versions {
    const all = db
        .selectFrom('orders')
        .innerJoin('customers', 'customers.id', 'orders.customerId')
        .select(['orders.id', VERSION.as('version')]);
    return member.role === 'sales'
        ? all.where(({or, eb}) =>
              or([
                  eb(unindexed('orders.salesMemberId'), '=', member.id),
                  eb(unindexed('customers.salesMemberId'), '=', member.id),
              ]),
          )
        : all;
}

export const listOpenOrders: Query<'listOpenOrders'> = async call => {
    const scope = await scopeOf(call, null);
    const rows = await selectVersions(call)
        .where(`orders.${scope.column}`, '=', scope.id)
        .where('orders.status', 'in', OPEN_STATUSES)
        // Shown that the order is the key's, a planner might walk all of history by id to find the few that are open.
        .orderBy(unindexed('orders.id'))
        .limit(rowLimit(LIMITS.openOrders + 1))
        .execute();
    return {items: rows.slice(0, LIMITS.openOrders), more: rows.length > LIMITS.openOrders};
};

export const getOpenOrders: Query<'getOpenOrders'> = async (call, {ids}) => {
    const scope = await scopeOf(call, null);
    const rows = await selectVersions(call)
        .where('orders.id', 'in', anyOf(ids))
        .where(unindexed(`orders.${scope.column}`), '=', scope.id)
        .execute();
    const versions = new Map(rows.map(({id, version}) => [id, version]));
    const orders = await findOrderDetails(call, [...versions.keys()]);
    return {items: orders.map(order => ({version: versions.get(order.id) ?? '', order}))};
};
