import type {Member, OrderDetail} from '@feed-erp/domain';
import {ordersLike} from './duplicates';
import {
    anythingOut,
    type Customer,
    figure,
    figureIfAny,
    type Goods,
    isOpen,
    type Line,
    lowering,
    type Order,
    resized,
    shrunk,
    standingDispatches,
    statusOf,
    subtotalOf,
    sumOf,
    totalOf,
} from './records';
import {amendedLine, anyTerm, inputOf, isUnsound, listedOff, mostFree, newLine, type TypedLine} from './typedLines';
import {nextNumber, revisionSeen, step, type StepMakers, unlessStale, type World} from './world';

const reason = 'Changed plans';
const HIGHEST_FREIGHT = 90_000;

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
        return {product, quantity: (dice.chance(5) && dice.partOf(free)) || dice.quantity()};
    };
    const copied = (again?.lines ?? []).filter(line => line.quantity > 0);
    const goods: Goods[] = copied.length ? copied : Array.from({length: dice.between(1, 3)}, anyLine);
    const offs = new Map(goods.map(({product}) => [product, anyTerm(dice, product.price)]));
    const typed = goods.map(({product, quantity}): TypedLine => {
        return {product, quantity, off: dice.chance(80) ? offs.get(product) : undefined, free: anyTerm(dice, quantity)};
    });
    const merged = [...offs.keys()].map((product): TypedLine => {
        const own = typed.filter(line => line.product === product);
        const [quantity, free] = [sumOf(own, line => line.quantity), sumOf(own, line => line.free ?? 0)];
        return {product, quantity, free, off: own.find(line => line.off !== undefined)?.off};
    });
    const lines = merged.map(line => newLine(customer, line));
    const discount = dice.oneOf([0, 0, dice.between(0, 500), dice.partOf(subtotalOf(lines))]);
    const freight = anyTerm(dice, HIGHEST_FREIGHT) ?? 0;
    const credit = creditAnswer(world, customer, totalOf({lines, discount, freight}));
    const short = lines.some(line => line.quantity > available(warehouseId, line.product));
    const [days, priceSeenIsOld] = [dice.chance(3) ? -1 : dice.between(0, 2), dice.chance(3)];
    const listSeenIsOld = dice.chance(3);

    return step({
        name: 'bookOrder',
        by,
        input: {
            ...credit.fields,
            customerId: customer.id,
            warehouseId,
            discount: figure(discount),
            freight: figure(freight),
            deliverOn: world.day(days),
            lines: typed.map(line => ({
                ...inputOf(line),
                expectedUnitPrice: figure(line.product.price + Number(priceSeenIsOld)),
                expectedUnitDiscount: figure(listedOff(customer, line.product) + Number(listSeenIsOld)),
            })),
        },
        matches: ordersLike(world, customer, lines),
        refusals: {
            invalid_input:
                discount > subtotalOf(lines) ||
                days < 0 ||
                lines.some(isUnsound) ||
                typed.some(({quantity, free = 0}) => free > quantity),
            wrong_state: lines.some(line => line.product.archived),
            price_changed: priceSeenIsOld || (listSeenIsOld && merged.some(line => line.off === undefined)),
            insufficient_stock: short,
            credit_limit: credit.warns && !short,
        },
        apply(reply) {
            const order: Order = {
                ...{id: reply.id, number: nextNumber(world, 'SO', orders), customer, warehouseId, bookedBy: by.id},
                ...{lines, discount, freight, note: null, revision: 1, cancelled: false, overLimit: credit.past},
                dispatches: [],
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

/** The lines as the user would have them, the order's own first. Those at 0 are left out. */
function editedLines({dice, products}: World, order: Order, sameGoods: boolean): TypedLine[] {
    const edited = order.lines.map(line => {
        const {product, quantity: booked, sent, price, off} = line;
        const edge = dice.oneOf([0, sent, Math.max(0, sent - 1)]);
        const choices = [booked, booked, booked + dice.quantity(), dice.between(sent, booked), edge];
        const quantity = sameGoods ? booked : dice.oneOf(choices);
        const most = mostFree(line, quantity);
        const terms = {
            off: anyTerm(dice, price, off, off, off + 1),
            free: anyTerm(dice, quantity, most, most, most + 1),
        };
        return {product, quantity, ...(quantity > 0 && terms)};
    });
    const [product, quantity] = [dice.oneOf(products), dice.quantity()];
    const adding = !sameGoods && dice.chance(30) && !edited.some(line => line.product === product);
    return adding
        ? [...edited, {product, quantity, off: anyTerm(dice, product.price), free: anyTerm(dice, quantity)}]
        : edited;
}

const termsOf = ({
    lines,
    discount,
    freight,
    warehouseId,
    note,
}: Pick<Order, 'lines' | 'discount' | 'freight' | 'warehouseId' | 'note'>) =>
    JSON.stringify([
        lines.filter(line => line.quantity).map(line => [line.product.id, line.quantity, line.off, line.free]),
        [discount, freight, warehouseId, note],
    ]);

function amend(world: World, correcting = false) {
    const {dice, available} = world;
    const order = dice.recent(world.orders, correcting ? each => statusOf(each) === 'dispatched' : isOpen);
    if (!order) {
        return undefined;
    }
    const by = correcting && dice.chance(70) ? world.admin : editorOf(world, order);
    const byAdmin = by.role === 'admin';
    const {stale, expectedRevision} = revisionSeen(world, order, true);
    const [newLines, sameGoods] = [dice.chance(80), correcting && dice.chance(85)];
    const wanted = newLines ? editedLines(world, order, sameGoods) : undefined;
    const typed = wanted?.filter(line => line.quantity > 0);
    const edited =
        wanted?.map((line, place) =>
            order.lines[place] ? amendedLine(order.lines[place], line, byAdmin) : newLine(order.customer, line),
        ) ?? order.lines;
    const warehouseId = !sameGoods && dice.chance(25) ? dice.oneOf(world.warehouseIds) : order.warehouseId;
    const note = dice.oneOf([order.note, order.note, order.note, null, 'Call first']);

    const [moving, out, subtotal] = [warehouseId !== order.warehouseId, anythingOut(order), subtotalOf(edited)];
    const standing = out ? shrunk(order.discount, subtotalOf(order.lines), subtotal) : order.discount;
    const asked = dice.chance(30) ? dice.oneOf([0, standing, standing + 1, dice.partOf(subtotal)]) : undefined;
    const freight = anyTerm(dice, HIGHEST_FREIGHT, order.freight, Math.max(0, order.freight - 1));
    const terms = {lines: edited, discount: asked ?? standing, freight: freight ?? order.freight, warehouseId, note};

    const riseOf = (line: Line) =>
        line.quantity - (order.lines.find(each => each.product === line.product)?.quantity ?? 0);
    const raised = edited.filter(line => riseOf(line) > 0);
    const short = edited.some(line => {
        const needed = moving ? line.quantity : riseOf(line);
        return needed > 0 && needed > available(warehouseId, line.product);
    });
    const cheaper =
        (out && (terms.discount > standing || terms.freight < order.freight)) ||
        order.lines.some((was, place) => {
            const {quantity, off, free} = edited[place]!;
            return was.sent > 0 && (off > was.off || free > mostFree(was, quantity));
        });
    const corrects = byAdmin && !order.cancelled && !moving && edited.every(line => riseOf(line) === 0);
    const rise = totalOf(terms) - totalOf(order);
    const credit = creditAnswer(world, order.customer, rise);

    return step({
        name: 'amendOrder',
        by,
        input: {
            ...credit.fields,
            ...{id: order.id, expectedRevision, warehouseId, note},
            discount: figureIfAny(asked),
            freight: figureIfAny(freight),
            lines: typed?.map(inputOf),
        },
        refusals: unlessStale(stale, {
            forbidden: !mayChange(by, order) || (cheaper && !byAdmin),
            invalid_input: typed?.length === 0 || terms.discount > subtotal || edited.some(isUnsound),
            wrong_state:
                !(isOpen(order) || corrects) ||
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
            const kept = edited.filter(line => !newLines || !isOpen(order) || line.quantity > 0 || line.returned > 0);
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
    correct: [4, world => amend(world, true)],
    cancel: [3, ending('cancelOrder', 'booked', order => (order.cancelled = true))],
    close: [
        3,
        ending('closeOrder', 'partially_dispatched', order =>
            lowering(order, () => order.lines.forEach(line => Object.assign(line, resized(line, line.sent)))),
        ),
    ],
};
