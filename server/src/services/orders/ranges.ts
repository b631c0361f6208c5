import {ORDER_STATUSES, type OrderStatus} from '@feed-erp/domain';
import {sql} from 'kysely';
import {anyOf, type Condition, type Direction, mergedRanges, rowLimit, unindexed} from '../../db/fragments';
import type {Db} from '../../db/store';
import type {Scope} from '../catalogue/warehouses';
import type {Call} from '../core/call';

export interface OrderFilter {
    scope: Scope;
    direction: Direction;
    /** Already checked to be the company's. */
    customerId?: string | null;
    statuses?: readonly OrderStatus[] | null;
    unpaid?: boolean | null;
    /** Bounds on the id, which are bounds on the time of booking. Neither is included. */
    after?: string;
    before?: string;
}

export interface OrderKey {
    id: string;
    customerId: string;
}

/** The filter for the orders that follow `id` in the filter's own direction. */
export function following(filter: OrderFilter, id: string | undefined): OrderFilter {
    if (!id) {
        return filter;
    }
    const {after = id, before = id} = filter;
    return filter.direction === 'asc'
        ? {...filter, after: id > after ? id : after}
        : {...filter, before: id < before ? id : before};
}

function statusesOf({statuses}: OrderFilter): OrderStatus[] {
    return ORDER_STATUSES.filter(status => statuses?.includes(status) ?? true);
}

function owingsOf({unpaid}: OrderFilter): number[] {
    return unpaid ? [1] : [0, 1];
}

function within({after, before}: OrderFilter): Condition {
    return sql`${after ? sql` and id > ${after}` : sql``}${before ? sql` and id < ${before}` : sql``}`;
}

/** Naming every value of both columns lets an index be searched past them, down to the id. */
function inAnyRange(filter: OrderFilter): Condition {
    const [statuses, owings] = [statusesOf(filter).map(sql.lit), owingsOf(filter).map(sql.lit)];
    return sql`status in (${sql.join(statuses)}) and owing in (${sql.join(owings)})${within(filter)}`;
}

/** A customer is the company's own, so only a warehouse narrows its orders further. */
function ofCustomers({scope}: OrderFilter, customers: Condition): Condition {
    return scope.column === 'warehouseId' ? sql`${customers} and ${unindexed('warehouseId')} = ${scope.id}` : customers;
}

function ownerOf(filter: OrderFilter): Condition {
    const {scope, customerId} = filter;
    return customerId
        ? ofCustomers(filter, sql`"customerId" = ${customerId}`)
        : sql`${sql.ref(scope.column)} = ${scope.id}`;
}

/** Reads about `limit` index entries, whatever the filter and however deep the page. */
export async function firstOrders(db: Db, filter: OrderFilter, limit: number): Promise<OrderKey[]> {
    const shared = sql`${ownerOf(filter)}${within(filter)}`;
    const ranges = statusesOf(filter).flatMap(status =>
        owingsOf(filter).map(
            (owing): Condition => sql`${shared} and ${sql.raw(`status = '${status}' and owing = ${owing}`)}`,
        ),
    );
    const merged = mergedRanges<OrderKey>('orders', ['id', 'customerId'], ranges, {direction: filter.direction, limit});
    return (await merged.execute(db)).rows;
}

/**
 * Searches each customer's ranges. SQLite leaves a range at its first entry that cannot make the page, if it can see
 * that the order is the index's. PostgreSQL, shown the same, might walk every order by id instead.
 */
export function firstOrdersOf(
    {db, store}: Call,
    filter: OrderFilter,
    customerIds: string[],
    limit: number,
): Promise<OrderKey[]> {
    return db
        .selectFrom('orders')
        .select(['id', 'customerId'])
        .where(ofCustomers(filter, sql`"customerId" in ${anyOf(customerIds)}`))
        .where(inAnyRange(filter))
        .orderBy(store.engine === 'sqlite' ? 'id' : unindexed('id'), filter.direction)
        .limit(rowLimit(limit))
        .execute();
}

/** The orders with this serial, in one year or in any. */
export function numberedOrders(
    db: Db,
    filter: OrderFilter,
    {companyId, year, serial}: {companyId: string; year?: bigint; serial: bigint},
): Promise<OrderKey[]> {
    const {scope, customerId, direction} = filter;
    const years = db.selectFrom('orderCounters').select('year').where('companyId', '=', companyId);
    return db
        .selectFrom('orders')
        .select(['id', 'customerId'])
        .where(where => where.and({companyId, serial}))
        .where('year', 'in', year === undefined ? years : [year])
        .where(unindexed(scope.column), '=', scope.id)
        .$if(Boolean(customerId), query => query.where(unindexed('customerId'), '=', customerId ?? ''))
        .where(sql<boolean>`(${inAnyRange(filter)}) is true`)
        .orderBy(unindexed('id'), direction)
        .execute();
}

export async function countOrders(db: Db, filter: OrderFilter): Promise<number> {
    const {count} = await db
        .selectFrom('orders')
        .select(({fn}) => fn.countAll().as('count'))
        .where(ownerOf(filter))
        .where(inAnyRange(filter))
        .executeTakeFirstOrThrow();
    return Number(count);
}
