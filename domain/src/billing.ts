import {
    add,
    atLeastZero,
    exceeds,
    type Figure,
    greatest,
    isPositive,
    least,
    multiply,
    negate,
    ONE,
    share,
    subtract,
    sum,
    wholeShare,
    ZERO,
} from './decimal';
import type {OrderLine, OrderStatus, PaymentStatus} from './entities/orders';
import {formatQuantity} from './format';
import {LIMITS} from './limits';
import type {FieldError} from './problems';

export interface Totals {
    subtotal: Figure;
    discount: Figure;
    freight: Figure;
    total: Figure;
}

export interface OrderBalance {
    paymentStatus: PaymentStatus;
    balanceDue: Figure;
    refundDue: Figure;
}

/** A line with no terms can leave them out. */
export interface PricedLine {
    quantity: Figure;
    unitPrice: Figure;
    unitDiscount?: Figure;
    freeQty?: Figure;
}

/** An order's totals, with the lines that make them. */
type Bill = Totals & {lines: OrderLine[]};

/** What the dealer pays for one unit. */
export function rateOf({unitPrice, unitDiscount = ZERO}: Pick<PricedLine, 'unitPrice' | 'unitDiscount'>): Figure {
    return subtract(unitPrice, unitDiscount);
}

export function billedQuantity({quantity, freeQty = ZERO}: Pick<PricedLine, 'quantity' | 'freeQty'>): Figure {
    return subtract(quantity, freeQty);
}

export function lineTotal(line: PricedLine): Figure {
    return multiply(billedQuantity(line), rateOf(line));
}

/** Sets the amount of a line that has just been made. */
export function priced(line: Omit<OrderLine, 'amount'>): OrderLine {
    return Object.assign(line, {amount: lineTotal(line)});
}

export const TOO_MANY_FREE = {path: 'freeQty', message: 'Cannot be more than the quantity'};

/** What stops a line from being booked on these terms, if anything does. */
export function lineError({
    quantity,
    unitPrice,
    unitDiscount = ZERO,
    freeQty = ZERO,
}: PricedLine): FieldError | undefined {
    if (exceeds(unitDiscount, unitPrice)) {
        return {path: 'unitDiscount', message: 'Cannot be more than the price'};
    }
    return exceeds(freeQty, quantity) ? TOO_MANY_FREE : undefined;
}

/** The proportion that a line's free quantity follows from here on. */
export function agreementOf({quantity, freeQty}: Pick<OrderLine, 'quantity' | 'freeQty'>): OrderLine['agreed'] {
    return isPositive(freeQty) ? {quantity, freeQty} : undefined;
}

/** How much of `quantity` is free in the line's agreed proportion. */
export function agreedFree({agreed}: OrderLine, quantity: Figure): Figure {
    return agreed ? wholeShare(quantity, agreed.freeQty, agreed.quantity) : ZERO;
}

/** The free quantity falls in the agreed proportion, but never so far that more is billed than before. */
export function loweredLine(line: OrderLine, quantity: Figure): OrderLine {
    const fewest = subtract(quantity, billedQuantity(line));
    const most = least(line.freeQty, quantity);
    return priced({...line, quantity, freeQty: least(greatest(agreedFree(line, quantity), fewest), most)});
}

/** The free quantity to go with a billed one that is typed. Both 60 and 61 of 100 + 10 bill 55, and it takes the fewer. */
export function freeBeside(line: OrderLine, billed: Figure): Figure {
    const {agreed, freeQty, dispatchedQty} = line;
    if (!agreed || !exceeds(billedQuantity(line), billed) || !isPositive(billedQuantity(agreed))) {
        return freeQty;
    }
    const nearest = least(wholeShare(billed, agreed.freeQty, billedQuantity(agreed)), freeQty);
    const fewer = loweredLine(line, greatest(add(billed, subtract(nearest, ONE)), dispatchedQty));
    return billedQuantity(fewer) === billed ? fewer.freeQty : nearest;
}

function totalsOf(subtotal: Figure, discount: Figure, freight: Figure): Totals {
    return {subtotal, discount, freight, total: add(subtract(subtotal, discount), freight)};
}

/** Each line is rounded and the lines are summed. Then the discount comes off, and freight is added. */
export function orderTotals(lines: readonly PricedLine[], discount: Figure, freight = ZERO): Totals {
    return totalsOf(sum(lines.map(lineTotal)), discount, freight);
}

/** What stops an order with these totals from being booked, if anything does. */
export function totalsError({subtotal, discount, total}: Totals): FieldError | undefined {
    if (exceeds(greatest(subtotal, total), LIMITS.amount)) {
        const path = exceeds(subtotal, LIMITS.amount) ? 'lines' : 'freight';
        return {path, message: `An order can total ${formatQuantity(LIMITS.amount)} at most`};
    }
    return exceeds(discount, subtotal) ? {path: 'discount', message: 'The discount is above the subtotal'} : undefined;
}

/** The totals once `lines` are all that is billed. The discount shrinks in proportion to the subtotal. */
export function shrunkTotals(lines: readonly PricedLine[], before: Totals, freight = before.freight): Totals {
    const subtotal = sum(lines.map(lineTotal));
    const discount = exceeds(before.subtotal, subtotal)
        ? share(before.discount, subtotal, before.subtotal)
        : before.discount;
    return totalsOf(subtotal, discount, freight);
}

/** The bill once the remainder is closed: only what went out is billed. */
export function closedTotals(booked: readonly OrderLine[], before: Totals): Bill {
    const lines = booked.map(line => loweredLine(line, line.dispatchedQty));
    return {...shrunkTotals(lines, before), lines};
}

/** The bill once these quantities have come back. */
export function returnedTotals(order: Bill, returned: readonly {orderLineId: string; quantity: Figure}[]): Bill {
    const quantities = new Map(returned.map(line => [line.orderLineId, line.quantity]));
    const lines = order.lines.map(line => {
        const back = quantities.get(line.id) ?? ZERO;
        return {
            ...loweredLine(line, subtract(line.quantity, back)),
            dispatchedQty: subtract(line.dispatchedQty, back),
            returnedQty: add(line.returnedQty, back),
        };
    });
    return {...shrunkTotals(lines, order), lines};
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
