/**
 * The model is the rules once more, as plainly as they can be put and with no code from the product. Figures are whole
 * hundredths. It keeps no running totals: everything is added up from the records when it is asked for.
 */
import type {Account} from './account';

export interface Product {
    id: string;
    sku: string;
    price: number;
    bagWeight: number | null;
    archived: boolean;
}

export interface PriceList {
    id: string;
    name: string;
    offs: Map<Product, number>;
}

export interface Customer {
    id: string;
    name: string;
    creditLimit: number | null;
    salesMemberId: string;
    priceList?: PriceList;
    /** 0 for none. */
    phone: number;
    account: Account;
    /** How each payment or refund was entered, by its id. */
    tenders: Map<string, {by: string; at: number; reference: number}>;
}

export interface Goods {
    product: Product;
    quantity: number;
}

export interface Line extends Goods {
    id: string;
    price: number;
    bagWeight: number | null;
    off: number;
    free: number;
    agreed: {quantity: number; free: number};
    sent: number;
    returned: number;
}

export interface Order {
    id: string;
    number: string;
    customer: Customer;
    warehouseId: string;
    bookedBy: string;
    at: number;
    lines: Line[];
    discount: number;
    freight: number;
    note: string | null;
    revision: number;
    cancelled: boolean;
    overLimit: boolean;
    dispatches: Dispatch[];
}

export interface Dispatch {
    id: string;
    number: string;
    order: Order;
    warehouseId: string;
    at: number;
    goods: [Line, number][];
    undone: boolean;
    returnedSince: boolean;
}

export interface Move extends Goods {
    warehouseId: string;
}

export interface Receipt {
    id: string;
    warehouseId: string;
    /** Where a transfer left from. */
    from?: string;
    day?: string;
    supplier: string;
    reference: number;
    goods: Goods[];
    /** By product. */
    lineIds: Record<string, string>;
    status: 'pending' | 'confirmed' | 'rejected';
    at: number;
}

export const figure = (hundredths: number) => (hundredths / 100).toFixed(2);
export const figureIfAny = (hundredths?: number | null) =>
    typeof hundredths === 'number' ? figure(hundredths) : hundredths;
export const sumOf = <Item>(items: Item[], valueOf: (item: Item) => number) =>
    items.reduce((sum, item) => sum + valueOf(item), 0);

const roundedRatio = (a: number, b: number, divisor: number) =>
    Number((2n * BigInt(a) * BigInt(b) + BigInt(divisor)) / (2n * BigInt(divisor)));

export const amountOf = (line: Line) => roundedRatio(line.quantity - line.free, line.price - line.off, 100);
export const subtotalOf = (lines: Line[]) => sumOf(lines, line => Math.max(0, amountOf(line)));
export const totalOf = ({lines, discount, freight}: Pick<Order, 'lines' | 'discount' | 'freight'>) =>
    subtotalOf(lines) - discount + freight;
export const remainderOf = (line: Line) => line.quantity - line.sent;
export const anythingOut = (order: Order) => order.lines.some(line => line.sent > 0);
export const standingDispatches = (order: Order) => order.dispatches.filter(dispatch => !dispatch.undone);

export function statusOf(order: Order) {
    if (order.cancelled) {
        return 'cancelled';
    }
    if (order.lines.every(line => remainderOf(line) === 0)) {
        return 'dispatched';
    }
    return anythingOut(order) ? 'partially_dispatched' : 'booked';
}

export const isOpen = (order: Order) => !['cancelled', 'dispatched'].includes(statusOf(order));

/** The discount once the subtotal has gone from `before` to `after`. */
export const shrunk = (discount: number, before: number, after: number) =>
    after < before ? roundedRatio(discount, after, before) : discount;

export const inProportion = ({agreed}: Line, quantity: number) =>
    agreed.free && 100 * roundedRatio(quantity, agreed.free, 100 * agreed.quantity);

/** The line at another quantity, with no free quantity named. */
export function resized(line: Line, quantity: number): Line {
    if (quantity >= line.quantity) {
        return {...line, quantity};
    }
    const free = Math.min(inProportion(line, quantity), line.free, quantity);
    const billed = Math.min(quantity - free, line.quantity - line.free);
    return {...line, quantity, free: quantity - billed};
}

/** Runs `lower` on the order's lines, and shrinks the discount in proportion. */
export function lowering(order: Order, lower: () => void) {
    const before = subtotalOf(order.lines);
    lower();
    order.discount = shrunk(order.discount, before, subtotalOf(order.lines));
}
