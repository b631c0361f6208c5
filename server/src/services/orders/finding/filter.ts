import {isOpen, ORDER_STATUSES, type OrderStatus} from '@feed-erp/domain';
import {sql} from 'kysely';
import {allHold, type Condition, type Direction, oneOf, rowByRow} from '../../../db/fragments';
import {type IdRange, madeWithin} from '../../core/calendar';
import type {Call} from '../../core/call';
import type {History} from '../../core/finding';

/** It names warehouses or a customer, or both, which are already checked to be the company's. */
type OrderFilter = ({warehouseIds: string[]} | {customerId: string}) & {
    warehouseIds?: string[];
    customerId?: string | null;
    statuses?: readonly OrderStatus[] | null;
    unpaid?: boolean | null;
    booked?: IdRange;
    direction?: Direction;
};

export function ordersWhere(filter: OrderFilter): History {
    const {warehouseIds, customerId, unpaid, booked, direction = 'desc'} = filter;
    const statuses = filter.statuses ?? ORDER_STATUSES;
    const inWarehouses: Condition = warehouseIds ? sql`"warehouseId" in ${oneOf(warehouseIds)}` : sql`true`;
    return {
        table: 'orders',
        owner: customerId ? sql`"customerId" = ${customerId} and ${rowByRow(inWarehouses)}` : inWarehouses,
        conditions: [
            // Both indexes go on `status, owing, id`, so the first two are named even when every value passes.
            sql`status in ${oneOf(statuses)} and owing in ${sql.raw(unpaid ? '(1)' : '(0, 1)')}`,
            ...(booked ? [madeWithin('orders', booked)] : []),
        ],
        direction,
        short: statuses.every(isOpen) || Boolean(unpaid && (customerId || direction === 'asc')),
    };
}

/** Reads every order that passes. */
export async function measureOrders(
    {db}: Call,
    filter: OrderFilter,
    measure: 'count(*)' | 'sum(total)',
): Promise<bigint> {
    const {owner, conditions} = ordersWhere(filter);
    const {figure} = await db
        .selectFrom('orders')
        .select(sql.raw<bigint | null>(measure).as('figure'))
        .where(allHold([owner, ...conditions]))
        .executeTakeFirstOrThrow();
    return figure ?? 0n;
}
