import assert from 'node:assert';
import {
    can,
    type Dispatch,
    LIMITS,
    type OrderDetail,
    type Payment,
    type TimelineEntry,
    type TimelineType,
} from '@feed-erp/domain';
import {idSet, wanted} from '../../../db/fragments';
import {type Given, prepared} from '../../../db/prepared';
import {type Call, type Query, requireWarehouseReach} from '../../core/call';
import {firstWithin, groupBy} from '../../core/lists';
import {paymentsOfOrders} from './payments';
import {dispatchesOfOrders} from './dispatches';
import {type OrderWithLines, ordersWithLines} from './orders';

/** Whether a member who may not read payments sees an entry. A new type does not compile until it is listed. */
const SHOWN_WITHOUT_MONEY: Record<TimelineType, boolean> = {
    booked: true,
    amended: true,
    dispatched: true,
    undone: true,
    returned: true,
    cancelled: true,
    closed: true,
    credit_confirmed: false,
    payment: false,
    payment_moved: false,
    payment_reversed: false,
    refund: false,
};

/** In characters: several hundred ordinary entries. */
const TIMELINE_ROOM = 150_000;
const ENTRY_OVERHEAD = 200;

const selectEntries = prepared((db, {ids}: Given<{ids: string}>) =>
    db
        .selectFrom(wanted(ids))
        .innerJoin('timelineEntries', 'timelineEntries.orderId', 'wanted.key')
        .innerJoin('members', 'members.id', 'byMemberId')
        .select(['orderId', 'timelineEntries.type', 'timelineEntries.revision', 'at', 'byMemberId', 'name', 'note'])
        .orderBy('timelineEntries.id', 'desc'),
);

type EntryRow = Awaited<ReturnType<typeof selectEntries>>[number];

function toEntry({type, revision, at, byMemberId, name, note}: EntryRow): TimelineEntry {
    return {type, revision: revision === null ? null : Number(revision), at, byMemberId, byName: name, note};
}

/** The booking and as many of the latest entries as there is room for, oldest first. */
function timelineFrom(newestFirst: EntryRow[]): TimelineEntry[] {
    const latest = firstWithin(newestFirst.slice(0, -1), TIMELINE_ROOM, row => ENTRY_OVERHEAD + row.note.length);
    return [...newestFirst.slice(-1), ...latest.reverse()].map(toEntry);
}

function toDetail(
    order: OrderWithLines,
    entries: EntryRow[] = [],
    dispatches: Dispatch[] = [],
    payments: Payment[] = [],
): OrderDetail {
    const timeline = timelineFrom(entries);
    const detail = {...order, dispatches, payments: payments.slice(-LIMITS.pageSize), timeline};
    const whole =
        timeline.length === entries.length &&
        payments.length <= LIMITS.pageSize &&
        dispatches.length >= entries.filter(entry => entry.type === 'dispatched').length;
    return whole ? detail : {...detail, abridged: true};
}

/** Adds dispatches, payments and timeline to the orders, in the same few queries however many they are. */
export async function withHistories(call: Call, orders: OrderWithLines[]): Promise<OrderDetail[]> {
    const ids = orders.map(order => order.id);
    const seesMoney = can(call.member, 'payment.read');
    const rows = (await selectEntries(call.db, {ids: idSet(ids)})).filter(
        row => seesMoney || SHOWN_WITHOUT_MONEY[row.type],
    );
    const entries = groupBy(rows, row => row.orderId);
    // The timeline tells which orders have anything more to read. Most that are open have not.
    const having = (kind: (row: EntryRow) => boolean): OrderWithLines[] =>
        orders.filter(order => entries.get(order.id)?.some(kind));
    const sent = having(row => row.type === 'dispatched');
    const paid = having(row => !SHOWN_WITHOUT_MONEY[row.type]).map(order => order.id);
    const dispatches = sent.length > 0 ? await dispatchesOfOrders(call, sent) : undefined;
    const payments = paid.length > 0 ? await paymentsOfOrders(call, paid) : undefined;
    return orders.map(order =>
        toDetail(order, entries.get(order.id), dispatches?.get(order.id), payments?.get(order.id)),
    );
}

export async function withHistory(call: Call, order: OrderWithLines): Promise<OrderDetail> {
    const [detail] = await withHistories(call, [order]);
    assert(detail);
    return detail;
}

/** An order as a write leaves it, with the entries that the write added to its timeline. */
export type Written<Each = OrderWithLines> = Each & Pick<OrderDetail, 'timeline'>;

/** For a client that has the revision before this write. It reads nothing. */
export function withNewHistory(order: Written, dispatches: Dispatch[] = []): OrderDetail {
    return {...order, dispatches, payments: [], historyAfter: order.revision - 1};
}

/** In the order of `ids`. Refuses them all unless the member may read each. */
export async function findOrderDetails(call: Call, ids: readonly string[]): Promise<OrderDetail[]> {
    const orders = await ordersWithLines(call, ids);
    orders.forEach(order => requireWarehouseReach({...call, action: 'order.read'}, order.warehouseId));
    return withHistories(call, orders);
}

export async function findOrderDetail(call: Call, id: string): Promise<OrderDetail> {
    const [detail] = await findOrderDetails(call, [id]);
    assert(detail);
    return detail;
}

export const getOrder: Query<'getOrder'> = (call, {id}) => findOrderDetail(call, id);
