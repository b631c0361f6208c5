/** An order's lines as a user types them, and what the rules make of each. */
import type {Dice} from './dice';
import {
    type Customer,
    figure,
    figureIfAny,
    type Goods,
    inProportion,
    type Line,
    type Product,
    resized,
} from './records';

export interface TypedLine extends Goods {
    off?: number;
    free?: number;
}

/** Mostly nothing. Otherwise a tenth of `whole`, any part of it, just too much, or one of `edges`. */
export const anyTerm = (dice: Dice, whole: number, ...edges: number[]) =>
    dice.chance(70)
        ? undefined
        : dice.oneOf([0, Math.ceil(whole / 10), dice.between(0, whole), dice.partOf(whole), ...edges]);

export const inputOf = ({product, quantity, off, free}: TypedLine) => ({
    productId: product.id,
    quantity: figure(quantity),
    unitDiscount: figureIfAny(off),
    freeQty: figureIfAny(free),
});

export const listedOff = ({priceList}: Customer, product: Product) =>
    Math.min(priceList?.offs.get(product) ?? 0, product.price);

export function newLine(customer: Customer, typed: TypedLine): Line {
    const {product, quantity, off = listedOff(customer, product), free = 0} = typed;
    const {price, bagWeight} = product;
    return {id: '', product, price, bagWeight, quantity, off, free, agreed: {quantity, free}, sent: 0, returned: 0};
}

export function amendedLine(line: Line, typed: TypedLine, byAdmin: boolean): Line {
    const {quantity, off = line.off, free = resized(line, quantity).free} = typed;
    const agreedAnew = (quantity !== line.quantity || free !== line.free) && (byAdmin || line.sent === 0);
    return {...line, quantity, off, free, agreed: agreedAnew ? {quantity, free} : line.agreed};
}

/** The most that Sales may name once any of the line is out. */
export const mostFree = (line: Line, quantity: number) =>
    Math.max(resized(line, quantity).free, inProportion(line, quantity));

export const isUnsound = (line: Line) => line.off > line.price || line.free > line.quantity;
