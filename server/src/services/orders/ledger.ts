import {
    isOpen,
    isPositive,
    type Order,
    type OrderLine,
    remainingOf,
    settlementOf,
    sum,
    type TimelineEntry,
    type Unit,
} from '@feed-erp/domain';
import {newId} from '../../db/ids';
import type {Tables} from '../../db/tables';
import {toFlag, toHundredths} from '../../db/values';
import {announce} from '../core/announce';
import {authorship, type WriteCall} from '../core/call';
import {numberOf} from './records';

const FIGURES = ['subtotal', 'discount', 'total', 'paidAmount', 'remainingBags', 'remainingKg'] as const;
type Changeable = (typeof FIGURES)[number] | 'status' | 'cancelReason';

export type Happening = Pick<TimelineEntry, 'type' | 'note'>;

export function remaindersOf(lines: readonly OrderLine[]): Pick<Order, 'remainingBags' | 'remainingKg'> {
    const left = (unit: Unit): string => sum(lines.filter(line => line.unit === unit).map(remainingOf));
    return {remainingBags: left('bag'), remainingKg: left('kg')};
}

function changeableColumns(order: Order): Pick<Tables['orders'], Changeable | 'owing'> {
    const figures = Object.fromEntries(FIGURES.map(field => [field, toHundredths(order[field])]));
    return {
        ...(figures as Record<(typeof FIGURES)[number], bigint>),
        status: order.status,
        cancelReason: order.cancelReason,
        owing: toFlag(isPositive(order.balanceDue)),
    };
}

/** Keeps the running figures, the timeline and the sockets in step with a change to an order. */
async function post(call: WriteCall, before: Order | undefined, after: Order, happenings: Happening[]): Promise<void> {
    const {db, now} = call;
    const {id, customerId, warehouseId} = after;
    const owed = toHundredths(after.balanceDue) - (before ? toHundredths(before.balanceDue) : 0n);
    const opened = toFlag(isOpen(after.status)) - toFlag(before !== undefined && isOpen(before.status));
    if (owed) {
        await db
            .updateTable('customers')
            .set(column => ({outstanding: column('outstanding', '+', owed)}))
            .where('id', '=', customerId)
            .execute();
    }
    if (owed || opened) {
        await db
            .updateTable('warehouses')
            .set(column => ({
                unpaidBalance: column('unpaidBalance', '+', owed),
                openOrders: column('openOrders', '+', opened),
            }))
            .where('id', '=', warehouseId)
            .execute();
    }
    await db
        .insertInto('timelineEntries')
        .values(happenings.map(happening => ({orderId: id, id: newId(now), ...happening, ...authorship(call)})))
        .execute();
    announce(call, {type: 'order.changed', id, warehouseId});
}

/** Numbers the order and stores it. The counter is a row, so a booking that rolls back leaves no gap. */
export async function openOrder(
    call: WriteCall,
    year: number,
    draft: Omit<Order, 'number' | keyof ReturnType<typeof settlementOf>>,
    happenings: Happening[],
): Promise<Order> {
    const {id, companyId, customerId, warehouseId, salesMemberId, clientRequestId, createdAt} = draft;
    const counter = await call.db
        .insertInto('orderCounters')
        .values({companyId, year: BigInt(year), serial: 1n})
        .onConflict(conflict =>
            conflict
                .columns(['companyId', 'year'])
                .doUpdateSet(column => ({serial: column('orderCounters.serial', '+', 1n)})),
        )
        .returning(['year', 'serial'])
        .executeTakeFirstOrThrow();
    const order = {...draft, number: numberOf(counter), ...settlementOf(draft)};
    const fixed = {id, companyId, customerId, warehouseId, salesMemberId, clientRequestId, createdAt};
    await call.db
        .insertInto('orders')
        .values({...fixed, ...counter, ...changeableColumns(order)})
        .execute();
    await post(call, undefined, order, happenings);
    return order;
}

/** Every change to a booked order goes through here. */
export async function amendOrder(
    call: WriteCall,
    before: Order,
    change: Partial<Pick<Order, Changeable>>,
    happening: Happening,
): Promise<Order> {
    const changed = {...before, ...change};
    const after = {...changed, ...settlementOf(changed)};
    await call.db.updateTable('orders').set(changeableColumns(after)).where('id', '=', before.id).execute();
    await post(call, before, after, [happening]);
    return after;
}

export async function saveLines({db}: WriteCall, {warehouseId}: Order, lines: OrderLine[]): Promise<void> {
    const rows = lines.map(({id, orderId, productId, quantity, unitPrice, dispatchedQty}) => ({
        id,
        orderId,
        productId,
        warehouseId,
        quantity: toHundredths(quantity),
        unitPrice: toHundredths(unitPrice),
        dispatchedQty: toHundredths(dispatchedQty),
    }));
    await db
        .insertInto('orderLines')
        .values(rows)
        .onConflict(conflict =>
            conflict.columns(['orderId', 'id']).doUpdateSet(({ref}) => ({
                quantity: ref('excluded.quantity'),
                dispatchedQty: ref('excluded.dispatchedQty'),
            })),
        )
        .execute();
}
