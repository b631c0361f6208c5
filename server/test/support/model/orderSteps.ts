import type {Member, OrderDetail} from '@feed-erp/domain';
import {ordersLike} from './duplicates';
import {
    anythingOut,
    type Customer,
    figure,
    figureIfAny,
    isOpen,
    type Line,
    lowering,
    type Order,
    type Product,
    shrunk,
    standingDispatches,
    statusOf,
    subtotalOf,
    sumOf,
    totalOf,
} from './records';
import {nextNumber, revisionSeen, step, type StepMakers, unlessStale, type World} from './world';

const reason = 'Changed plans';

const newLine = (product: Product, quantity: number): Line => {
    const {price, bagWeight} = product;
    return {id: '', product, price, bagWeight, quantity, sent: 0, returned: 0};
};

function takeLineIds(order: Order, reply: OrderDetail) {
    order.lines.forEach(line => (line.id ||= reply.lines.find(each => each.productId === line.product.id)?.id ?? ''));
}

const mayChange = ({id, role}: Member, order: Order) =>
    role === 'admin' || id === order.bookedBy || id === order.customer.salesMemberId;

/** Mostly someone who may change the order. */
const editorOf = ({dice, admin, sales, colleague}: World, order: Order) =>
    dice.recent([admin, sales, colleague], member => mayChange(member, order))!;

/** How the user answers the credit warning for a rise in what the customer owes, and whether that is enough. */
function creditAnswer({dice}: World, {account, creditLimit}: Customer, rise: number) {
    const owed = account.owed();
    const confirmCredit = dice.chance(75);
    const shown = confirmCredit ? dice.oneOf([undefined, owed, owed, owed + 1, owed - 1]) : undefined;
    const limit = creditLimit ?? 0;
    const limitShown = dice.oneOf([undefined, limit, limit, limit + 1, Math.max(0, limit - 1)]);
    const past = creditLimit !== null && owed + rise > creditLimit;
    return {
        past,
        warns: past && (!confirmCredit || owed > (shown ?? owed) || limit < (limitShown ?? limit)),
        fields: {confirmCredit, expectedOutstanding: figureIfAny(shown), expectedCreditLimit: figureIfAny(limitShown)},
    };
}

function book(world: World) {
    const {dice, orders, available} = world;
    const again = dice.chance(25) ? dice.recent(orders, () => true) : undefined;
    const [customer, warehouseId, by] = [
        again?.customer ?? world.customer(),
        dice.oneOf(world.warehouseIds),
        world.seller(),
    ];
    if (!customer) {
        return undefined;
    }
    const anyLine = () => {
        const product = dice.oneOf(world.products);
        const free = Math.max(0, available(warehouseId, product));
        return newLine(product, (dice.chance(5) && dice.partOf(free)) || dice.quantity());
    };
    const copied = (again?.lines ?? []).filter(line => line.quantity > 0);
    const typed = copied.length ? copied : Array.from({length: dice.between(1, 3)}, anyLine);
    const lines = [...new Set(typed.map(line => line.product))].map(product =>
        newLine(
            product,
            sumOf(typed, line => (line.product === product ? line.quantity : 0)),
        ),
    );
    const discount = dice.oneOf([0, 0, dice.between(0, 500), dice.partOf(subtotalOf(lines))]);
    const credit = creditAnswer(world, customer, totalOf({lines, discount}));
    const short = lines.some(line => line.quantity > available(warehouseId, line.product));
    const [days, priceSeenIsOld] = [dice.chance(3) ? -1 : dice.between(0, 2), dice.chance(3)];

    return step({
        name: 'bookOrder',
        by,
        input: {
            ...credit.fields,
            customerId: customer.id,
            warehouseId,
            discount: figure(discount),
            deliverOn: world.day(days),
            lines: typed.map(({product, quantity}) => ({
                productId: product.id,
                quantity: figure(quantity),
                expectedUnitPrice: figure(product.price + Number(priceSeenIsOld)),
            })),
        },
        matches: ordersLike(world, customer, lines),
        refusals: {
            invalid_input: discount > subtotalOf(lines) || days < 0,
            wrong_state: lines.some(line => line.product.archived),
            price_changed: priceSeenIsOld,
            insufficient_stock: short,
            credit_limit: credit.warns && !short,
        },
        apply(reply) {
            const order: Order = {
                ...{id: reply.id, number: nextNumber(world, 'SO', orders), customer, warehouseId, bookedBy: by.id},
                ...{lines, discount, note: null, revision: 1, cancelled: false, overLimit: credit.past, dispatches: []},
                at: world.now(),
            };
            takeLineIds(order, reply);
            orders.push(order);
            customer.account.book(order);
            this.touches = {orders: [order], stock: true};
        },
        touches: {customers: [customer], stock: true},
    });
}

/** The lines as the user would have them. Those at 0 are left out. */
function editedLines({dice, products}: World, order: Order): Line[] {
    const edited = order.lines.map(line => {
        const {quantity, sent} = line;
        const edge = dice.oneOf([0, sent, Math.max(0, sent - 1)]);
        const choices = [quantity, quantity, quantity + dice.quantity(), dice.between(sent, quantity), edge];
        return {...line, quantity: dice.oneOf(choices)};
    });
    const extra = dice.oneOf(products);
    const adding = dice.chance(30) && !edited.some(line => line.product === extra);
    return adding ? [...edited, newLine(extra, dice.quantity())] : edited;
}

const termsOf = ({lines, discount, warehouseId, note}: Pick<Order, 'lines' | 'discount' | 'warehouseId' | 'note'>) =>
    JSON.stringify([
        lines.filter(line => line.quantity).map(line => [line.product.id, line.quantity]),
        discount,
        warehouseId,
        note,
    ]);

function amend(world: World) {
    const {dice, available} = world;
    const order = dice.recent(world.orders, isOpen);
    if (!order) {
        return undefined;
    }
    const by = editorOf(world, order);
    const {stale, expectedRevision} = revisionSeen(world, order, true);
    const newLines = dice.chance(80);
    const edited = newLines ? editedLines(world, order) : order.lines;
    const typed = edited.filter(line => line.quantity > 0);
    const warehouseId = dice.chance(25) ? dice.oneOf(world.warehouseIds) : order.warehouseId;
    const note = dice.oneOf([order.note, order.note, order.note, null, 'Call first']);

    const [moving, out, subtotal] = [warehouseId !== order.warehouseId, anythingOut(order), subtotalOf(edited)];
    const standing = out ? shrunk(order.discount, subtotalOf(order.lines), subtotal) : order.discount;
    const asked = dice.chance(30) ? dice.oneOf([0, standing, standing + 1, dice.partOf(subtotal)]) : undefined;
    const terms = {lines: edited, discount: asked ?? standing, warehouseId, note};

    const riseOf = (line: Line) =>
        line.quantity - (order.lines.find(each => each.product === line.product)?.quantity ?? 0);
    const raised = edited.filter(line => riseOf(line) > 0);
    const short = edited.some(line => {
        const needed = moving ? line.quantity : riseOf(line);
        return needed > 0 && needed > available(warehouseId, line.product);
    });
    const rise = totalOf(terms) - totalOf(order);
    const credit = creditAnswer(world, order.customer, rise);

    return step({
        name: 'amendOrder',
        by,
        input: {
            ...credit.fields,
            ...{id: order.id, expectedRevision, warehouseId, note},
            discount: figureIfAny(asked),
            lines: newLines
                ? typed.map(line => ({productId: line.product.id, quantity: figure(line.quantity)}))
                : undefined,
        },
        refusals: unlessStale(stale, {
            forbidden: !mayChange(by, order) || (out && terms.discount > standing && by.role !== 'admin'),
            invalid_input: (newLines && typed.length === 0) || terms.discount > subtotal,
            wrong_state:
                !isOpen(order) ||
                edited.some(line => line.quantity < line.sent) ||
                (moving && standingDispatches(order).length > 0) ||
                raised.some(
                    ({product, price, bagWeight}) =>
                        product.archived || product.price !== price || product.bagWeight !== bagWeight,
                ),
            insufficient_stock: short,
            credit_limit: rise > 0 && credit.warns && !short,
        }),
        apply(reply) {
            if (termsOf(terms) === termsOf(order)) {
                return;
            }
            // Dispatches point at the lines, so those that stay must stay the same objects.
            const kept = edited.filter(line => !newLines || line.quantity > 0 || line.returned > 0);
            const lines = kept.map(line => Object.assign(order.lines.find(each => each.id === line.id) ?? line, line));
            Object.assign(order, terms, {lines, revision: order.revision + 1});
            order.overLimit ||= rise > 0 && credit.past;
            takeLineIds(order, reply);
        },
        touches: {orders: [order], stock: true},
    });
}

function ending(name: 'cancelOrder' | 'closeOrder', from: string, end: (order: Order) => void) {
    return (world: World) => {
        const order = world.dice.recent(world.orders, each => statusOf(each) === from);
        if (!order) {
            return undefined;
        }
        const by = name === 'cancelOrder' ? editorOf(world, order) : world.admin;
        const {stale, expectedRevision} = revisionSeen(world, order);
        return step({
            name,
            by,
            input: {id: order.id, expectedRevision, reason},
            refusals: unlessStale(stale, {forbidden: !mayChange(by, order), wrong_state: statusOf(order) !== from}),
            apply() {
                end(order);
                order.revision += 1;
            },
            touches: {orders: [order], stock: true},
        });
    };
}

export const ORDER_STEPS: StepMakers = {
    book: [18, book],
    amend: [14, amend],
    cancel: [3, ending('cancelOrder', 'booked', order => (order.cancelled = true))],
    close: [
        3,
        ending('closeOrder', 'partially_dispatched', order =>
            lowering(order, () => order.lines.forEach(line => (line.quantity = line.sent))),
        ),
    ],
};
