import assert from 'node:assert';
import {
    balanceOf,
    type Figure,
    isOpen,
    isPositive,
    type Order,
    type OrderLine,
    remainingOf,
    sum,
    type TimelineEntry,
    type Unit,
} from '@feed-erp/domain';
import {newId} from '../../db/ids';
import {toFlag, toHundredths} from '../../db/values';
import {announce} from '../core/announce';
import {authorship, type WriteCall} from '../core/call';
import {postOrderToAccount} from '../payments/account';
import {
    addToWarehouse,
    type ChangeableColumns,
    insertOrders,
    insertTimelineEntries,
    takeSerial,
    updateOrder,
    upsertLines,
} from './ledgerWrites';
import {numberOf} from './records';

type Changeable = keyof ChangeableColumns & keyof Order;

export type TimelineNote = Pick<TimelineEntry, 'type' | 'note'>;

export function remaindersOf(lines: readonly OrderLine[]): Pick<Order, 'remainingBags' | 'remainingKg'> {
    const left = (unit: Unit): Figure => sum(lines.filter(line => line.unit === unit).map(remainingOf));
    return {remainingBags: left('bag'), remainingKg: left('kg')};
}

function changeableColumns(order: Order): ChangeableColumns {
    return {
        subtotal: toHundredths(order.subtotal),
        discount: toHundredths(order.discount),
        total: toHundredths(order.total),
        paidAmount: toHundredths(order.paidAmount),
        remainingBags: toHundredths(order.remainingBags),
        remainingKg: toHundredths(order.remainingKg),
        status: order.status,
        cancelReason: order.cancelReason,
        owing: toFlag(isPositive(order.balanceDue)),
    };
}

/** Keeps the running figures, the timeline and the sockets in step with a change to an order. */
async function post(
    call: WriteCall,
    before: Order | undefined,
    after: Order,
    timelineNotes: TimelineNote[],
): Promise<void> {
    const {db, now} = call;
    const {id, warehouseId} = after;
    const owed = toHundredths(after.balanceDue) - (before ? toHundredths(before.balanceDue) : 0n);
    const opened = toFlag(isOpen(after.status)) - toFlag(before !== undefined && isOpen(before.status));
    await postOrderToAccount(call, before, after, timelineNotes[0]?.type ?? 'booked');
    if (owed || opened) {
        await addToWarehouse(db, {id: warehouseId, owed, opened});
    }
    await insertTimelineEntries(
        db,
        timelineNotes.map(({type, note}) => ({orderId: id, id: newId(now), type, note, ...authorship(call)})),
    );
    announce(call, {type: 'order.changed', id, warehouseId});
}

/** Numbers the order and stores it. The counter is a row, so a booking that rolls back leaves no gap. */
export async function openOrder(
    call: WriteCall,
    year: number,
    draft: Omit<Order, 'number' | keyof ReturnType<typeof balanceOf>>,
    timelineNotes: TimelineNote[],
): Promise<Order> {
    const {id, companyId, customerId, warehouseId, salesMemberId, clientRequestId, createdAt} = draft;
    const [counter] = await takeSerial(call.db, {companyId, year: BigInt(year)});
    assert(counter);
    const order = {number: numberOf(counter), ...draft, ...balanceOf(draft)};
    const columns = changeableColumns(order);
    await insertOrders(call.db, [
        {id, companyId, customerId, warehouseId, salesMemberId, clientRequestId, createdAt, ...counter, ...columns},
    ]);
    await post(call, undefined, order, timelineNotes);
    return order;
}

/** Every change to a booked order goes through here. */
export async function saveOrderChange(
    call: WriteCall,
    before: Order,
    change: Partial<Pick<Order, Changeable>>,
    timelineNote: TimelineNote,
): Promise<Order> {
    const changed = {...before, ...change};
    const after = {...changed, ...balanceOf(changed)};
    await updateOrder(call.db, {id: before.id, ...changeableColumns(after)});
    await post(call, before, after, [timelineNote]);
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
    await upsertLines(db, rows);
}
