import {
    add,
    amendedLine,
    amountOrZero,
    atLeastZero,
    billedQuantity,
    exceeds,
    type Figure,
    formatForTyping,
    least,
    type OrderLine,
    orderTotals,
    type PricedLine,
    type ProblemFacts,
    type Product,
    quantityOrZero,
    subtract,
    type Totals,
    wholeShare,
    ZERO,
} from '@feed-erp/domain';
import type {Draft, DraftLine} from '../../services/draft';
import type {ListedDiscount} from '../../services/priceLists';
import type {Formats} from '../../utils/formats';

export type CountedLine = Omit<DraftLine, 'quantity'> & Required<PricedLine>;

/** A line for the product as the catalogue and the customer's price list have it now. */
export function lineFor({id, name, unit, bagWeightKg, price}: Product, listed: ListedDiscount): DraftLine {
    const unitDiscount = listed(id, price);
    return {productId: id, productName: name, unit, bagWeightKg, unitPrice: price, unitDiscount, quantity: ''};
}

/** A line as it was booked. */
export function lineFrom(line: OrderLine): DraftLine {
    const {productId, productName, unit, bagWeightKg, unitPrice, unitDiscount, freeQty} = line;
    const quantity = formatForTyping(billedQuantity(line));
    return {productId, productName, unit, bagWeightKg, unitPrice, unitDiscount, freeQty, quantity};
}

/** What cannot be read yet counts for nothing. */
export function countQuantity(typed: string): Figure {
    return (typed && quantityOrZero.safeParse(typed).data) || ZERO;
}

export function countAmount(typed?: string): Figure {
    return (typed && amountOrZero.safeParse(typed).data) || ZERO;
}

export function hasTypedRate({rate}: DraftLine): boolean {
    return !!rate?.trim();
}

/** The line as the server counts it: its quantity has the free part in it. */
export function countLine(line: DraftLine): CountedLine {
    const rate = hasTypedRate(line) && amountOrZero.safeParse(line.rate).data;
    const unitDiscount = rate ? atLeastZero(subtract(line.unitPrice, rate)) : (line.unitDiscount ?? ZERO);
    const freeQty = line.free === undefined ? (line.freeQty ?? ZERO) : countQuantity(line.free);
    return {...line, unitDiscount, freeQty, quantity: add(countQuantity(line.quantity), freeQty)};
}

/** The line cut to `quantity` in all, with its free part in proportion. */
export function cutTo(line: DraftLine, quantity: Figure, booked?: OrderLine): DraftLine {
    const counted = countLine(line);
    const following = booked && line.free === undefined && amendedLine(booked, {quantity});
    const free = following
        ? following.freeQty
        : least(wholeShare(quantity, counted.freeQty, counted.quantity), quantity);
    return {
        ...line,
        quantity: formatForTyping(subtract(quantity, free)),
        ...(free !== counted.freeQty && {free: formatForTyping(free)}),
    };
}

export function draftTotals({lines, discount, freight}: Draft): Totals {
    return orderTotals(lines.map(countLine), countAmount(discount), countAmount(freight));
}

/** A discount above the subtotal leaves no total to show. */
export function describeTotal({subtotal, discount, total}: Totals, {money}: Formats): string {
    return exceeds(discount, subtotal) ? 'Discount too high' : money(total);
}

/** The draft at the prices and listed rates that a `price_changed` refusal gave. */
export function repriced(draft: Draft, {priceChanges = []}: ProblemFacts): Draft {
    const lines = draft.lines.map(line => ({
        ...line,
        ...priceChanges.find(({productId}) => productId === line.productId),
    }));
    return {...draft, lines};
}
