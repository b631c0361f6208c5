import {
    amountOwed,
    atLeastZero,
    closedTotals,
    type DebtKind,
    type Due,
    exceeds,
    type Figure,
    least,
    OPEN_STATUSES,
    subtract,
    sum,
} from '@feed-erp/domain';
import {sql} from 'kysely';
import {toFigure} from '../../db/values';
import type {Call, Query} from '../core/call';
import {firstIds} from '../core/finding';
import {type CustomerRow, findCustomerRow, toCustomer} from '../directory/records';
import {ordersWhere} from '../orders/finding/filter';
import {ordersWithIds, ordersWithLines} from '../orders/records/orders';
import {unallocatedPayments} from '../orders/records/payments';
import {DEBT_LABELS} from './wording';

const LISTED_DUES = 100;
const FIRST_BATCH = 10;

/** Oldest first, which is the opening balance and then the order of ids. */
async function duesOf(call: Call, customer: CustomerRow, limit: number): Promise<Due[]> {
    const {id: customerId, openingBalance, openingUnallocated, createdAt} = customer;
    const unpaid = await firstIds(call, ordersWhere({customerId, unpaid: true, direction: 'asc'}), limit);
    const orders = await ordersWithIds(call, unpaid);
    const refunds = (await unallocatedPayments(call, customerId)).filter(row => row.unallocated < 0n);
    const other = (kind: Exclude<DebtKind, 'order'>, id: string, at: string, total: bigint, due: bigint): Due => {
        return {kind, id, label: DEBT_LABELS[kind], at, total: toFigure(total), balanceDue: toFigure(due)};
    };
    const dated = [
        ...orders.map(({id, number, createdAt: at, total, balanceDue}): Due => {
            return {kind: 'order', id, label: number, at, total, balanceDue};
        }),
        ...refunds.map(({id, at, amount, unallocated}) => other('refund', id, at, -amount, -unallocated)),
    ].sort((a, b) => (a.id < b.id ? -1 : 1));
    const opening = other('opening', customerId, createdAt, openingBalance, openingUnallocated);
    return (openingUnallocated > 0n ? [opening, ...dated] : dated).slice(0, limit);
}

/** Enough of the oldest dues to take `amount`, or all of them. */
export async function duesCovering(
    call: Call,
    customer: CustomerRow,
    amount: Figure,
    limit = FIRST_BATCH,
): Promise<Due[]> {
    const dues = await duesOf(call, customer, limit);
    const short = dues.length === limit && exceeds(amount, sum(dues.map(due => due.balanceDue)));
    return short ? duesCovering(call, customer, amount, limit * 4) : dues;
}

/** What is paid on an order goes first to the goods that have left. Freight leaves with the first of them. */
async function dueOnUndispatchedGoods(call: Call, customerId: string): Promise<Figure> {
    const orders = await call.db
        .selectFrom('orders')
        .select(['id', 'status', 'total', 'paidAmount'])
        .where('customerId', '=', customerId)
        .where('status', 'in', OPEN_STATUSES)
        .where('owing', '=', sql.lit(1n))
        .execute();
    const waiting = orders.filter(order => order.status === 'booked');
    const begunIds = orders.filter(order => order.status !== 'booked').map(order => order.id);
    const begun = await ordersWithLines(call, begunIds);
    return sum([
        ...waiting.map(order => toFigure(order.total - order.paidAmount)),
        ...begun.map(order => least(order.balanceDue, subtract(order.total, closedTotals(order.lines, order).total))),
    ]);
}

export const getAccount: Query<'getAccount'> = async (call, {id}) => {
    const row = await findCustomerRow(call, id);
    const customer = toCustomer(row);
    return {
        outstanding: customer.outstanding,
        credit: customer.credit,
        undispatched: least(await dueOnUndispatchedGoods(call, id), atLeastZero(amountOwed(customer))),
        dues: await duesOf(call, row, LISTED_DUES),
    };
};
