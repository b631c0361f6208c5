/** What an amendment may do. The server throws each refusal, and the form shows it before anything is sent. */
import {
    agreedFree,
    agreementOf,
    loweredLine,
    orderTotals,
    priced,
    type PricedLine,
    shrunkTotals,
    type Totals,
} from './billing';
import {exceeds, type Figure, greatest, isPositive, ZERO} from './decimal';
import type {Company, Member, Role} from './entities/accounts';
import type {Product} from './entities/catalogue';
import type {Order, OrderLine, OrderStatus} from './entities/orders';
import {formatMeasure, formatMoney} from './format';
import {hasGoodsOut, isOpen} from './orderRules';
import {Problem} from './problems';

type OrderWithLines = Order & {lines: readonly OrderLine[]};

export interface Amender {
    member: Pick<Member, 'role'>;
    company: Pick<Company, 'currency'>;
}

/** What an amendment may say of a line. A term that it does not name follows from the line. */
export interface LineTerms {
    quantity: Figure;
    unitDiscount?: Figure | null;
    freeQty?: Figure | null;
}

/** What it may say of the bill. A term that is left out follows from the order. */
export interface BillTerms {
    discount?: Figure;
    freight?: Figure;
}

export function bookedLineOf(order: OrderWithLines | undefined, productId: string): OrderLine | undefined {
    return order?.lines.find(line => line.productId === productId);
}

/** A dispatch that stands has left goods out, or goods that have since come back. */
function hasEverLeft(line: OrderLine): boolean {
    return isPositive(line.dispatchedQty) || isPositive(line.returnedQty);
}

/** Amending a dispatched order corrects its bill, and leaves its quantities, warehouse and day as they are. */
export function isAmendable(status: OrderStatus, role: Role): boolean {
    return isOpen(status) || (status === 'dispatched' && role === 'admin');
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

function onNewTerms(line: OrderLine, {quantity, unitDiscount, freeQty}: LineTerms): OrderLine {
    const resized = exceeds(line.quantity, quantity) ? loweredLine(line, quantity) : {...line, quantity};
    return priced({...resized, unitDiscount: unitDiscount ?? line.unitDiscount, freeQty: freeQty ?? resized.freeQty});
}

/** The line once `role` has amended it. One that is left out goes, unless it has a return to show. */
export function amendedLine(line: OrderLine, terms?: LineTerms, role?: Role): OrderLine | undefined {
    if (!terms && !hasEverLeft(line)) {
        return undefined;
    }
    const after = onNewTerms(line, terms ?? {quantity: ZERO});
    const changed = after.quantity !== line.quantity || after.freeQty !== line.freeQty;
    const agreedAnew = changed && (role === 'admin' || !isPositive(line.dispatchedQty));
    return agreedAnew ? {...after, agreed: agreementOf(after)} : after;
}

function onlyAdministrator(path: string, deed: string, line?: OrderLine): Problem {
    const message = `Goods have gone out, so only an Administrator can ${deed}`;
    const named = line && {productId: line.productId, productName: line.productName};
    return new Problem('forbidden', `${message}.`, {...named, errors: [{path, message}]});
}

/** Sales cannot make goods cheaper once they are out. */
function cheapeningRefusal({member, company}: Amender, line: OrderLine, terms: LineTerms): Problem | undefined {
    if (member.role === 'admin' || !isPositive(line.dispatchedQty)) {
        return undefined;
    }
    const {quantity, unitDiscount, freeQty} = terms;
    if (unitDiscount && exceeds(unitDiscount, line.unitDiscount)) {
        return onlyAdministrator('unitDiscount', `lower the rate of ${line.productName}`, line);
    }
    const most = greatest(onNewTerms(line, {quantity}).freeQty, agreedFree(line, quantity));
    if (freeQty && exceeds(freeQty, most)) {
        const limit = isPositive(most) ? `more than ${formatMeasure(most, line.unit, company.currency)} of` : 'any';
        return onlyAdministrator('freeQty', `give ${limit} ${line.productName} free`, line);
    }
    return undefined;
}

/** A line with no `terms` is being left out. Without its `product`, a raise goes unchecked. */
export function lineRefusal(
    amender: Amender,
    line: OrderLine,
    terms?: LineTerms,
    product?: ProductToday | null,
): Problem | undefined {
    const {productId, productName, dispatchedQty, unit} = line;
    const {currency} = amender.company;
    const quantity = terms?.quantity ?? ZERO;
    const why = exceeds(dispatchedQty, quantity)
        ? `${productName} cannot go below the ${formatMeasure(dispatchedQty, unit, currency)} already dispatched.`
        : product && exceeds(quantity, line.quantity) && whyNoMore(line, product);
    return why
        ? new Problem('wrong_state', why, {productId, productName})
        : terms && cheapeningRefusal(amender, line, terms);
}

/** `lines` are the order's once it is amended. */
export function billRefusal(
    {member, company}: Amender,
    order: OrderWithLines,
    lines: readonly PricedLine[],
    {discount, freight}: BillTerms,
): Problem | undefined {
    if (member.role === 'admin' || !hasGoodsOut(order.lines)) {
        return undefined;
    }
    const most = shrunkTotals(lines, order).discount;
    if (discount && exceeds(discount, most)) {
        return onlyAdministrator('discount', `set a discount above ${formatMoney(most, company.currency)}`);
    }
    if (freight && exceeds(order.freight, freight)) {
        return onlyAdministrator('freight', `set freight below ${formatMoney(order.freight, company.currency)}`);
    }
    return undefined;
}

/** The totals once an order has `lines`. Unless a `discount` is set, the order's own stays, or shrinks if goods are out. */
export function amendedTotals(
    order: OrderWithLines,
    lines: readonly PricedLine[],
    {discount, freight = order.freight}: BillTerms,
): Totals {
    return discount === undefined && hasGoodsOut(order.lines)
        ? shrunkTotals(lines, order, freight)
        : orderTotals(lines, discount ?? order.discount, freight);
}
