import {
    amountOrZero,
    exceeds,
    type Figure,
    formatForTyping,
    type Goods,
    type OrderLine,
    orderTotals,
    type ProblemFacts,
    type Product,
    quantityOrZero,
    type Totals,
    ZERO,
} from '@feed-erp/domain';
import type {Draft, DraftLine} from '../../services/draft';
import type {Formats} from '../../utils/formats';

type CountedLine = Omit<DraftLine, 'quantity'> & Goods;

/** A line for the product as the catalogue has it now. */
export function lineFor({id, name, unit, bagWeightKg, price}: Product, quantity = ''): DraftLine {
    return {productId: id, productName: name, unit, bagWeightKg, unitPrice: price, quantity};
}

/** A line as it was booked. */
export function lineFrom({productId, productName, unit, bagWeightKg, unitPrice, quantity}: OrderLine): DraftLine {
    return {productId, productName, unit, bagWeightKg, unitPrice, quantity: formatForTyping(quantity)};
}

/** A line whose quantity cannot be read yet counts for nothing. */
export function countLine(line: DraftLine): CountedLine {
    return {...line, quantity: quantityOrZero.safeParse(line.quantity).data ?? ZERO};
}

export function countDiscount({discount}: Pick<Draft, 'discount'>): Figure {
    return amountOrZero.safeParse(discount).data ?? ZERO;
}

export function draftTotals(draft: Draft): Totals {
    return orderTotals(draft.lines.map(countLine), countDiscount(draft));
}

/** A discount above the subtotal leaves no total to show. */
export function describeTotal({subtotal, discount, total}: Totals, {money}: Formats): string {
    return exceeds(discount, subtotal) ? 'Discount too high' : money(total);
}

/** The draft at the prices that a `price_changed` refusal gave. */
export function repriced(draft: Draft, {priceChanges = []}: ProblemFacts): Draft {
    const prices = new Map<string, Figure>(priceChanges.map(({productId, unitPrice}) => [productId, unitPrice]));
    const lines = draft.lines.map(line => {
        const unitPrice = prices.get(line.productId);
        return unitPrice ? {...line, unitPrice} : line;
    });
    return {...draft, lines};
}
