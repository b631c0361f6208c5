import {atLeastZero, exceeds, type Figure, isPositive, multiply, negate, share, subtract, sum, ZERO} from './decimal';
import type {Role} from './entities/accounts';
import type {Order, OrderLine, OrderStatus, PaymentStatus} from './entities/orders';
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

/** The totals once `lines` are all that is billed. The discount shrinks in proportion to the subtotal. */
function shrunkTotals(lines: readonly PricedLine[], before: Totals): Totals {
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

/** The totals once an order has `lines`. Unless a `discount` is set, the order's own stays, or shrinks if goods are out. */
export function amendedTotals(
    order: Totals & {lines: readonly ProgressLine[]},
    lines: readonly PricedLine[],
    discount?: Figure,
): Totals {
    return discount === undefined && hasGoodsOut(order.lines)
        ? shrunkTotals(lines, order)
        : orderTotals(lines, discount ?? order.discount);
}

/** The highest discount that this role may set in an amendment, where there is a bound other than the subtotal. */
export function discountCeiling(
    role: Role,
    order: Totals & {lines: readonly ProgressLine[]},
    lines: readonly PricedLine[],
): Figure | undefined {
    return role !== 'admin' && hasGoodsOut(order.lines) ? shrunkTotals(lines, order).discount : undefined;
}

/** Why a line cannot be raised, if it cannot: more of it would be sold on terms that no longer hold. */
export function whyNotRaisable(
    line: Pick<OrderLine, 'productName' | 'unitPrice' | 'bagWeightKg'>,
    product: {price: Figure; bagWeightKg: Figure | null},
): string | undefined {
    if (product.price === line.unitPrice && product.bagWeightKg === line.bagWeightKg) {
        return undefined;
    }
    const changed = product.price === line.unitPrice ? 'bag weight' : 'price';
    return `The ${changed} of ${line.productName} has changed since this was booked, so the extra needs an order of its own.`;
}

/** Who may amend or cancel an order, beside an Administrator. */
export function ownersOf(order: Pick<Order, 'salesMemberId' | 'customerSalesMemberId'>): {ownerIds: string[]} {
    return {ownerIds: [order.salesMemberId, order.customerSalesMemberId]};
}

export function remainingOf(line: ProgressLine): Figure {
    return subtract(line.quantity, line.dispatchedQty);
}

export function hasGoodsOut(lines: readonly ProgressLine[]): boolean {
    return lines.some(line => isPositive(line.dispatchedQty));
}

/** The status of an order that has not been cancelled. */
export function statusOf(lines: readonly ProgressLine[]): OrderStatus {
    if (!lines.some(line => exceeds(line.quantity, line.dispatchedQty))) {
        return 'dispatched';
    }
    return hasGoodsOut(lines) ? 'partially_dispatched' : 'booked';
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

function documentNumber(prefix: string, year: number, serial: number): string {
    return `${prefix}-${year}-${String(serial).padStart(5, '0')}`;
}

export function orderNumber(year: number, serial: number): string {
    return documentNumber('SO', year, serial);
}

export function dispatchNumber(year: number, serial: number): string {
    return documentNumber('DN', year, serial);
}
