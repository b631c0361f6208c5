/**
 * The rules once more, as plainly as they can be put and with no code from the product. Figures are whole hundredths.
 * It keeps no running totals: everything is added up from the records when it is asked for.
 */
export interface ModelLine {
    product: number;
    quantity: number;
    price: number;
    sent: number;
}

export interface ModelOrder {
    customer: number;
    warehouse: number;
    lines: ModelLine[];
    discount: number;
    paid: number;
    cancelled: boolean;
}

/** `[product, quantity]`. */
export type Wanted = [number, number][];

const total = (values: number[]) => values.reduce((a, b) => a + b, 0);
const roundedRatio = (top: bigint, bottom: bigint) => Number((2n * top + bottom) / (2n * bottom));
const subtotalOf = (lines: ModelLine[]) =>
    total(lines.map(line => roundedRatio(BigInt(line.quantity * line.price), 100n)));

function merged(wanted: Wanted): Wanted {
    const products = [...new Set(wanted.map(([product]) => product))];
    return products.map(each => [each, total(wanted.map(([product, quantity]) => (product === each ? quantity : 0)))]);
}

export const totalOf = (order: ModelOrder) => subtotalOf(order.lines) - order.discount;
export const dueOf = (order: ModelOrder) => (order.cancelled ? 0 : Math.max(0, totalOf(order) - order.paid));

export function statusOf({cancelled, lines}: ModelOrder) {
    if (cancelled || lines.every(line => line.sent === 0)) {
        return cancelled ? 'cancelled' : 'booked';
    }
    return lines.every(line => line.sent === line.quantity) ? 'dispatched' : 'partially_dispatched';
}

/** Each operation gives the code of its refusal, or nothing when it has been applied. */
export class Model {
    readonly orders: ModelOrder[] = [];
    readonly archived = new Set<number>();
    private readonly moves: {warehouse: number; product: number; quantity: number}[] = [];

    constructor(
        readonly prices: number[],
        readonly creditLimits: (number | null)[],
    ) {}

    onHand(warehouse: number, product: number) {
        return total(
            this.moves.map(move => (move.warehouse === warehouse && move.product === product ? move.quantity : 0)),
        );
    }

    reserved(warehouse: number, product: number) {
        const lines = this.orders
            .filter(order => order.warehouse === warehouse && !order.cancelled)
            .flatMap(order => order.lines);
        return total(lines.map(line => (line.product === product ? line.quantity - line.sent : 0)));
    }

    outstanding(customer: number) {
        return total(this.orders.filter(order => order.customer === customer).map(dueOf));
    }

    receive(warehouse: number, wanted: Wanted) {
        if (wanted.some(([product]) => this.archived.has(product))) {
            return 'wrong_state';
        }
        this.moves.push(...wanted.map(([product, quantity]) => ({warehouse, product, quantity})));
    }

    adjust(warehouse: number, product: number, quantity: number) {
        if (this.onHand(warehouse, product) + quantity < 0) {
            return 'insufficient_stock';
        }
        this.moves.push({warehouse, product, quantity});
    }

    book(customer: number, warehouse: number, wanted: Wanted, discount: number, confirmed: boolean) {
        const lines = merged(wanted).map(([product, quantity]) => ({
            product,
            quantity,
            price: this.prices[product]!,
            sent: 0,
        }));
        const order = {customer, warehouse, lines, discount, paid: 0, cancelled: false};
        if (lines.some(line => this.archived.has(line.product))) {
            return 'wrong_state';
        }
        if (totalOf(order) < 0) {
            return 'invalid_input';
        }
        if (
            lines.some(
                ({product, quantity}) => quantity > this.onHand(warehouse, product) - this.reserved(warehouse, product),
            )
        ) {
            return 'insufficient_stock';
        }
        if (!confirmed && this.outstanding(customer) + totalOf(order) > (this.creditLimits[customer] ?? Infinity)) {
            return 'credit_limit';
        }
        this.orders.push(order);
    }

    /** A quantity for each line of the order. */
    dispatch(order: ModelOrder, quantities: number[]) {
        const {warehouse} = order;
        const going = order.lines.map((line, index) => ({line, quantity: quantities[index]!}));
        if (total(quantities) === 0) {
            return 'invalid_input';
        }
        if (order.cancelled) {
            return 'wrong_state';
        }
        if (
            going.some(
                ({line, quantity}) =>
                    quantity > line.quantity - line.sent || quantity > this.onHand(warehouse, line.product),
            )
        ) {
            return 'insufficient_stock';
        }
        for (const {line, quantity} of going) {
            line.sent += quantity;
            this.moves.push({warehouse, product: line.product, quantity: -quantity});
        }
    }

    cancel(order: ModelOrder) {
        if (statusOf(order) !== 'booked') {
            return 'wrong_state';
        }
        order.cancelled = true;
    }

    close(order: ModelOrder) {
        if (statusOf(order) !== 'partially_dispatched') {
            return 'wrong_state';
        }
        const before = BigInt(subtotalOf(order.lines));
        order.lines.forEach(line => (line.quantity = line.sent));
        order.discount = before ? roundedRatio(BigInt(order.discount) * BigInt(subtotalOf(order.lines)), before) : 0;
    }

    pay(order: ModelOrder, amount: number) {
        if (order.cancelled || amount > dueOf(order)) {
            return order.cancelled ? 'wrong_state' : 'overpayment';
        }
        order.paid += amount;
    }
}
