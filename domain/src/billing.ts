import {atLeastZero, exceeds, type Figure, isPositive, multiply, negate, share, subtract, sum, ZERO} from './decimal';
import type {OrderStatus, PaymentStatus} from './entities/orders';
import {formatQuantity} from './format';
import {LIMITS} from './limits';
import type {ProgressLine} from './orderRules';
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

export interface PricedLine {
    quantity: Figure;
    unitPrice: Figure;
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

/** The totals once `lines` are all that is billed. The discount shrinks in proportion to the subtotal. */
export function shrunkTotals(lines: readonly PricedLine[], before: Totals): Totals {
    const subtotal = sum(lines.map(lineTotal));
    const discount = exceeds(before.subtotal, subtotal)
        ? share(before.discount, subtotal, before.subtotal)
        : before.discount;
    return {subtotal, discount, total: subtract(subtotal, discount)};
}

/** The totals once the remainder is closed: only what went out is billed. */
export function closedTotals(lines: readonly (PricedLine & ProgressLine)[], before: Totals): Totals {
    return shrunkTotals(
        lines.map(line => ({quantity: line.dispatchedQty, unitPrice: line.unitPrice})),
        before,
    );
}

/** The totals once these quantities have come back. */
export function returnedTotals(
    order: Totals & {lines: readonly (PricedLine & {id: string})[]},
    returned: readonly {orderLineId: string; quantity: Figure}[],
): Totals {
    const back = new Map(returned.map(line => [line.orderLineId, line.quantity]));
    const kept = order.lines.map(({id, quantity, unitPrice}) => ({
        quantity: subtract(quantity, back.get(id) ?? ZERO),
        unitPrice,
    }));
    return shrunkTotals(kept, order);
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
