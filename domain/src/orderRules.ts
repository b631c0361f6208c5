import {add, atLeastZero, exceeds, type Figure, isPositive, multiply, negate, share, subtract, sum} from './decimal';
import type {OrderStatus, PaymentStatus} from './entities/orders';
import {formatQuantity} from './format';
import {LIMITS} from './limits';
import type {FieldError} from './problems';

export interface Totals {
    subtotal: Figure;
    discount: Figure;
    total: Figure;
}

export interface OrderBalance {
    paymentStatus: PaymentStatus;
    balanceDue: Figure;
    refundDue: Figure;
}

interface PricedLine {
    quantity: Figure;
    unitPrice: Figure;
}

interface ProgressLine {
    quantity: Figure;
    dispatchedQty: Figure;
}

/** The statuses of an order that still holds a reservation. */
export const OPEN_STATUSES: readonly OrderStatus[] = ['booked', 'partially_dispatched'];

export function isOpen(status: OrderStatus): boolean {
    return OPEN_STATUSES.includes(status);
}

export function isCancellable(status: OrderStatus): boolean {
    return status === 'booked';
}

export function isClosable(status: OrderStatus): boolean {
    return status === 'partially_dispatched';
}

export function lineTotal({quantity, unitPrice}: PricedLine): Figure {
    return multiply(quantity, unitPrice);
}

/** Each line is rounded, the lines are summed, then the discount comes off. */
export function orderTotals(lines: readonly PricedLine[], discount: Figure): Totals {
    const subtotal = sum(lines.map(lineTotal));
    return {subtotal, discount, total: subtract(subtotal, discount)};
}

/** What stops an order with these totals from being booked, if anything does. */
export function totalsError({subtotal, discount}: Totals): FieldError | undefined {
    if (exceeds(subtotal, LIMITS.amount)) {
        return {path: 'lines', message: `An order can total ${formatQuantity(LIMITS.amount)} at most`};
    }
    return exceeds(discount, subtotal) ? {path: 'discount', message: 'The discount is above the subtotal'} : undefined;
}

/** The totals once the remainder is closed: only what went out is billed, and the discount shrinks with it. */
export function closedTotals(lines: readonly (PricedLine & ProgressLine)[], before: Totals): Totals {
    const sent = lines.map(line => ({quantity: line.dispatchedQty, unitPrice: line.unitPrice}));
    return orderTotals(sent, share(before.discount, sum(sent.map(lineTotal)), before.subtotal));
}

export function remainingOf(line: ProgressLine): Figure {
    return subtract(line.quantity, line.dispatchedQty);
}

export function statusAfterDispatch(lines: readonly ProgressLine[]): OrderStatus {
    return lines.some(line => isPositive(remainingOf(line))) ? 'partially_dispatched' : 'dispatched';
}

export function balanceOf(order: {status: OrderStatus; total: Figure; paidAmount: Figure}): OrderBalance {
    const {status, total, paidAmount} = order;
    const unpaid = subtract(total, paidAmount);
    const due = status === 'cancelled' ? negate(paidAmount) : unpaid;
    const whileShort = isPositive(paidAmount) ? 'partial' : 'unpaid';
    return {
        paymentStatus: isPositive(unpaid) ? whileShort : 'paid',
        balanceDue: atLeastZero(due),
        refundDue: atLeastZero(negate(due)),
    };
}

export function orderNumber(year: number, serial: number): string {
    return `SO-${year}-${String(serial).padStart(5, '0')}`;
}
