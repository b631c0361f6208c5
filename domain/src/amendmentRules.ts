/** What an amendment may do. The server throws each refusal, and the form shows it before anything is sent. */
import {orderTotals, type PricedLine, shrunkTotals, type Totals} from './billing';
import {exceeds, type Figure, isPositive, ZERO} from './decimal';
import type {Company, Member} from './entities/accounts';
import type {Product} from './entities/catalogue';
import type {Order, OrderLine} from './entities/orders';
import {formatMeasure, formatMoney} from './format';
import {hasGoodsOut} from './orderRules';
import {Problem} from './problems';

type OrderWithLines = Order & {lines: readonly OrderLine[]};

export interface Amender {
    member: Pick<Member, 'role'>;
    company: Pick<Company, 'currency'>;
}

/** What an amendment may say of a line. */
interface LineTerms {
    quantity: Figure;
}

/** What it may say of the bill. A term that is left out follows from the order. */
export interface BillTerms {
    discount?: Figure;
}

export function bookedLineOf(order: OrderWithLines | undefined, productId: string): OrderLine | undefined {
    return order?.lines.find(line => line.productId === productId);
}

/** A dispatch that stands has left goods out, or goods that have since come back. */
function hasEverLeft(line: OrderLine): boolean {
    return isPositive(line.dispatchedQty) || isPositive(line.returnedQty);
}

/** Whether the order's warehouse can still be changed. */
export function isMovable(order: OrderWithLines): boolean {
    return !order.lines.some(hasEverLeft);
}

/** Only a day that is being set must not be past. `booked` is the one that the order has. */
export function isPastDay(day: string | null, today: string, booked?: string | null): boolean {
    return day !== null && day !== booked && day < today;
}

/** How much of a product the order already has from that warehouse. Only what is beyond it has to be available. */
export function quantityHeld(order: OrderWithLines, warehouseId: string | undefined, productId: string): Figure {
    return (order.warehouseId === warehouseId && bookedLineOf(order, productId)?.quantity) || ZERO;
}

type ProductToday = Pick<Product, 'archived' | 'price' | 'bagWeightKg'>;

/** More of a line is not sold on terms that have ceased to hold. */
function whyNoMore({productName, unitPrice, bagWeightKg}: OrderLine, product: ProductToday): string | undefined {
    if (product.archived) {
        return `${productName} has been archived, so no more can be added.`;
    }
    if (product.price === unitPrice && product.bagWeightKg === bagWeightKg) {
        return undefined;
    }
    const changed = product.price === unitPrice ? 'bag weight' : 'price';
    return `The ${changed} of ${productName} has changed since this was booked, so the extra needs an order of its own.`;
}

/** A line with no `terms` is being left out. Without its `product`, a raise goes unchecked. */
export function lineRefusal(
    {company}: Amender,
    line: OrderLine,
    terms?: LineTerms,
    product?: ProductToday | null,
): Problem | undefined {
    const {productId, productName, dispatchedQty, unit} = line;
    const quantity = terms?.quantity ?? ZERO;
    const why = exceeds(dispatchedQty, quantity)
        ? `${productName} cannot go below the ${formatMeasure(dispatchedQty, unit, company.currency)} already dispatched.`
        : product && exceeds(quantity, line.quantity) && whyNoMore(line, product);
    return why ? new Problem('wrong_state', why, {productId, productName}) : undefined;
}

/** The line on its new terms. One that is left out goes, unless it has a return to show. */
export function amendedLine(line: OrderLine, terms?: LineTerms): OrderLine | undefined {
    return terms || hasEverLeft(line) ? {...line, quantity: terms?.quantity ?? ZERO} : undefined;
}

/** `lines` are the order's once it is amended. */
export function billRefusal(
    {member, company}: Amender,
    order: OrderWithLines,
    lines: readonly PricedLine[],
    {discount}: BillTerms,
): Problem | undefined {
    if (member.role === 'admin' || !hasGoodsOut(order.lines)) {
        return undefined;
    }
    const most = shrunkTotals(lines, order).discount;
    if (discount && exceeds(discount, most)) {
        const message = `Goods have gone out, so only an Administrator can set a discount above ${formatMoney(most, company.currency)}`;
        return new Problem('forbidden', `${message}.`, {errors: [{path: 'discount', message}]});
    }
    return undefined;
}

/** The totals once an order has `lines`. Unless a `discount` is set, the order's own stays, or shrinks if goods are out. */
export function amendedTotals(order: OrderWithLines, lines: readonly PricedLine[], {discount}: BillTerms): Totals {
    return discount === undefined && hasGoodsOut(order.lines)
        ? shrunkTotals(lines, order)
        : orderTotals(lines, discount ?? order.discount);
}
