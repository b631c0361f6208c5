/**
 * Finds a page of orders without reading the rest, however long the history.
 *
 * Orders are indexed three ways, by company, by warehouse and by customer, and each index goes on `status, owing, id`.
 * For one status and one value of `owing` the entries are a range that is already in order of booking, since ids sort
 * by time. Any filter is a choice among those eight ranges, so a page is their merge, stopped at the limit.
 *
 * Left to themselves the planners would sort every match, or walk the whole table by id. So the queries here name each
 * range, and hide with `unindexed` any column whose index would mislead them.
 */
import {isOpen, ORDER_STATUSES, type OrderStatus} from '@feed-erp/domain';
import {type SelectQueryBuilder, sql} from 'kysely';
import {oneOf, type Condition, type Direction, likely, mergedRanges, rowLimit, unindexed} from '../../../db/fragments';
import type {Db} from '../../../db/store';
import type {Tables} from '../../../db/tables';
import type {Scope} from '../../catalogue/warehouses';
import type {Call} from '../../core/call';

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
    /** Only orders that this member booked, or that are their customers'. */
    memberId?: string;
    /** Tested on each order that the ranges give, so each should pass many, or come with narrow ranges. */
    conditions?: readonly Condition[];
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

export function narrowed(filter: OrderFilter, condition: Condition): OrderFilter {
    return {...filter, conditions: [...(filter.conditions ?? []), condition]};
}

function statusesOf({statuses}: OrderFilter): OrderStatus[] {
    return ORDER_STATUSES.filter(status => statuses?.includes(status) ?? true);
}

/** Whether its ranges hold few orders, however long the history: one customer's, or only those that are open. */
export function isNarrow(filter: OrderFilter): boolean {
    return Boolean(filter.customerId) || statusesOf(filter).every(isOpen);
}

function owingsOf({unpaid}: OrderFilter): number[] {
    return unpaid ? [1] : [0, 1];
}

function ofMembersCustomers(memberId: string): Condition {
    return sql`"customerId" in (select id from customers where customers."salesMemberId" = ${memberId})`;
}

/** The filter's tests that no index answers. */
function testsOf({memberId, conditions = []}: OrderFilter): readonly Condition[] {
    if (!memberId) {
        return conditions;
    }
    const ofCustomer = ofMembersCustomers(memberId);
    return [sql`("salesMemberId" = ${memberId} or ${ofCustomer})`, ...conditions];
}

function idsWithin({after, before}: OrderFilter): Condition {
    return sql`${after ? sql` and id > ${after}` : sql``}${before ? sql` and id < ${before}` : sql``}`;
}

/** All of the filter that does not choose a range, to follow another condition. */
function within(filter: OrderFilter): Condition {
    const tests = testsOf(filter);
    return tests.length > 0
        ? sql`${idsWithin(filter)} and ${likely(sql`${sql.join(tests, sql` and `)}`)}`
        : idsWithin(filter);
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
    const paging = {direction: filter.direction, limit, covers: testsOf(filter).length === 0};
    const merged = mergedRanges<OrderKey>('orders', ['id', 'customerId'], ranges, paging);
    return (await merged.execute(db)).rows;
}

/**
 * Searches each customer's ranges. SQLite leaves a range at its first entry that cannot make the page, if it can see
 * that the order is the index's. PostgreSQL, shown the same, might walk every order by id instead.
 */
function firstAmong({db, store}: Call, filter: OrderFilter, customers: Condition, limit: number): Promise<OrderKey[]> {
    return db
        .selectFrom('orders')
        .select(['id', 'customerId'])
        .where(ofCustomers(filter, customers))
        .where(inAnyRange(filter))
        .orderBy(store.engine === 'sqlite' ? 'id' : unindexed('id'), filter.direction)
        .limit(rowLimit(limit))
        .execute();
}

export function firstOrdersOf(
    call: Call,
    filter: OrderFilter,
    customerIds: string[],
    limit: number,
): Promise<OrderKey[]> {
    return firstAmong(call, filter, sql`"customerId" in ${oneOf(customerIds)}`, limit);
}

/** The orders that pass the filter, for a query that brings an index of its own. */
function selectPassing(db: Db, filter: OrderFilter): SelectQueryBuilder<Tables, 'orders', OrderKey> {
    return db
        .selectFrom('orders')
        .select(['id', 'customerId'])
        .where(likely(sql`${ownerOf(filter)} and ${inAnyRange(filter)}`));
}

const FEW_ORDERS = 1_000;

/** The orders of the member's customers, provided that so few pass the filter that all can be read. */
async function ofCustomersIfFew(db: Db, filter: OrderFilter, memberId: string): Promise<OrderKey[] | undefined> {
    const orders = await firstOrders(db, filter, FEW_ORDERS);
    if (orders.length === FEW_ORDERS) {
        return undefined;
    }
    const customers = await db
        .selectFrom('customers')
        .select('id')
        .where('id', 'in', oneOf([...new Set(orders.map(order => order.customerId))]))
        .where(unindexed('salesMemberId'), '=', memberId)
        .execute();
    const theirs = new Set(customers.map(customer => customer.id));
    return orders.filter(order => theirs.has(order.customerId));
}

/**
 * `firstOrders`, for any filter. In the ranges of finished orders, a member who has few would be looked for to the end
 * of history. So there the orders that they booked and those of their customers are each read from an index, and merged.
 */
export async function firstListed(call: Call, filter: OrderFilter, limit: number): Promise<OrderKey[]> {
    const {memberId, direction} = filter;
    if (!memberId || isNarrow(filter) || filter.unpaid) {
        return firstOrders(call.db, filter, limit);
    }
    const rest = {...filter, memberId: undefined};
    const booked = await selectPassing(call.db, rest)
        .where(sql<boolean>`"salesMemberId" = ${memberId}${idsWithin(filter)}`)
        .orderBy('id', direction)
        .limit(rowLimit(limit))
        .execute();
    // Once their bookings fill the page, only their customers' orders among those can change it.
    const [edge] = booked.slice(limit - 1);
    const among = edge ? {...rest, [direction === 'asc' ? 'before' : 'after']: edge.id} : rest;
    const others =
        (edge && (await ofCustomersIfFew(call.db, among, memberId))) ??
        (await firstAmong(call, among, ofMembersCustomers(memberId), limit));
    const keys = [...new Map([...booked, ...others].map(key => [key.id, key])).values()];
    return keys.sort((a, b) => (a.id < b.id === (direction === 'asc') ? -1 : 1)).slice(0, limit);
}

/** The orders of one year that have any of these serials, of which there is at least one. */
export function numberedOrders(
    {db, company}: Call,
    filter: OrderFilter,
    {year, serials}: {year: bigint; serials: number[]},
    limit: number,
): Promise<OrderKey[]> {
    return selectPassing(db, filter)
        .where(where => where.and({companyId: company.id, year}))
        .where('serial', 'in', sql<bigint>`(${sql.join(serials.map(sql.lit))})`)
        .orderBy(unindexed('id'), filter.direction)
        .limit(rowLimit(limit))
        .execute();
}

/** Reads every order that passes, so the filter should be narrow. */
export function sumOrders(db: Db, filter: OrderFilter): Promise<{count: bigint; total: bigint}> {
    return db
        .selectFrom('orders')
        .select(({fn}) => [
            fn.countAll<bigint>().as('count'),
            sql<bigint>`cast(coalesce(sum(total), 0) as bigint)`.as('total'),
        ])
        .where(ownerOf(filter))
        .where(inAnyRange(filter))
        .executeTakeFirstOrThrow();
}

/** Reads only an index. */
export async function countOrders(db: Db, filter: OrderFilter): Promise<number> {
    const {count} = await db
        .selectFrom('orders')
        .select(({fn}) => fn.countAll().as('count'))
        .where(ownerOf(filter))
        .where(inAnyRange(filter))
        .executeTakeFirstOrThrow();
    return Number(count);
}
