import {
    amountOrZero,
    type Figure,
    type Goods,
    orderTotals,
    type ProblemFacts,
    quantityOrZero,
    type Totals,
    ZERO,
} from '@feed-erp/domain';
import type {Draft, DraftLine} from '../../services/draft';

export type CountedLine = Omit<DraftLine, 'quantity'> & Goods;

/** A line whose quantity cannot be read yet counts for nothing. */
export function countLine(line: DraftLine): CountedLine {
    return {...line, quantity: quantityOrZero.safeParse(line.quantity).data ?? ZERO};
}

export function draftTotals({lines, discount}: Pick<Draft, 'lines' | 'discount'>): Totals {
    return orderTotals(lines.map(countLine), amountOrZero.safeParse(discount).data ?? ZERO);
}

/** The lines at the prices that a `price_changed` refusal gave. */
export function repriced(lines: DraftLine[], {priceChanges = []}: ProblemFacts): DraftLine[] {
    const prices = new Map<string, Figure>(priceChanges.map(({productId, unitPrice}) => [productId, unitPrice]));
    return lines.map(line => ({...line, unitPrice: prices.get(line.productId) ?? line.unitPrice}));
}
