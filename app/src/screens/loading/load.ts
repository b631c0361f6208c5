import {
    atLeastZero,
    dispatchable,
    exceeds,
    type Figure,
    formatForTyping,
    isPositive,
    type OrderDetail,
    type OrderLine,
    readTypedNumber,
    remainingOf,
    subtract,
    ZERO,
} from '@feed-erp/domain';
import {byProduct} from '../../utils/goods';
import {planQueue} from '../queue/queue';
import type {OnHand} from '../queue/useOnHand';

interface LineValues {
    orderLineId: string;
    /** As typed. */
    quantity: string;
    /** What the sheet filled in, to tell whether the user has typed over it. */
    offered: string;
}

/** One order as the form holds it. */
export interface OrderValues {
    orderId: string;
    expectedRevision: number;
    lines: LineValues[];
}

export interface PlannedLine {
    line: OrderLine;
    /** Its quantity's name in the form. */
    field: string;
    going: Figure;
    remaining: Figure;
    onHand?: Figure;
    /** The most that can leave, after what the orders above it take. */
    canGo: Figure;
}

export interface PlannedOrder {
    order: OrderDetail;
    seenRevision: number;
    lines: PlannedLine[];
}

type Orders = ReadonlyMap<string, OrderDetail>;

function figureOf(typed: string): Figure {
    return atLeastZero(readTypedNumber(typed).value ?? ZERO);
}

/** The user has typed a quantity of their own, and some of the line is to go. */
export function isTypedPart({quantity, offered}: LineValues): boolean {
    return quantity !== offered && isPositive(figureOf(quantity));
}

/** What is on hand, drawn down as one line after another is loaded. */
function openStacks(onHand: OnHand): {
    canGo(order: OrderDetail, line: OrderLine): Figure;
    take(order: OrderDetail, line: OrderLine, quantity: Figure): void;
} {
    const left = new Map<string, Figure>();
    const leftOf = (order: OrderDetail, {productId}: OrderLine): Figure | undefined =>
        left.get(productId) ?? onHand(order.warehouseId, productId);
    return {
        canGo: (order, line) => dispatchable(remainingOf(line), leftOf(order, line) ?? remainingOf(line)),
        take(order, line, quantity) {
            const there = leftOf(order, line);
            if (there !== undefined) {
                left.set(line.productId, atLeastZero(subtract(there, quantity)));
            }
        },
    };
}

export function unfilled({id, revision}: OrderDetail): OrderValues {
    return {orderId: id, expectedRevision: revision, lines: []};
}

/**
 * Brings the orders that are `chosen` up to date and fills in all that can go. A quantity that the user typed stays,
 * and comes down only if it no longer fits.
 */
export function fillIn(
    values: readonly OrderValues[],
    orders: Orders,
    onHand: OnHand,
    chosen: (order: OrderValues) => boolean = () => true,
): OrderValues[] {
    const stacks = openStacks(onHand);
    return values.map(before => {
        const order = orders.get(before.orderId);
        if (!order) {
            return before;
        }
        const lines = order.lines
            .filter(line => isPositive(remainingOf(line)))
            .map((line): LineValues => {
                const earlier = before.lines.find(({orderLineId}) => orderLineId === line.id);
                const canGo = stacks.canGo(order, line);
                const offered = formatForTyping(canGo);
                const typedFits =
                    earlier && earlier.quantity !== earlier.offered && !exceeds(figureOf(earlier.quantity), canGo);
                const kept =
                    earlier && (typedFits || !chosen(before))
                        ? earlier
                        : {orderLineId: line.id, quantity: offered, offered};
                stacks.take(order, line, figureOf(kept.quantity));
                return kept;
            });
        return chosen(before) ? {orderId: order.id, expectedRevision: order.revision, lines} : before;
    });
}

export function planLoad(values: readonly OrderValues[], orders: Orders, onHand: OnHand): PlannedOrder[] {
    const stacks = openStacks(onHand);
    return values.flatMap(({orderId, expectedRevision, lines: typed}, place) => {
        const order = orders.get(orderId);
        if (!order) {
            return [];
        }
        const lines = typed.flatMap(({orderLineId, quantity}, index): PlannedLine[] => {
            const line = order.lines.find(({id}) => id === orderLineId);
            if (!line) {
                return [];
            }
            const [going, canGo] = [figureOf(quantity), stacks.canGo(order, line)];
            stacks.take(order, line, going);
            const field = `orders.${place}.lines.${index}.quantity`;
            return [
                {
                    line,
                    field,
                    going,
                    canGo,
                    remaining: remainingOf(line),
                    onHand: onHand(order.warehouseId, line.productId),
                },
            ];
        });
        return [{order, seenRevision: expectedRevision, lines}];
    });
}

export function goodsGoing(load: readonly PlannedOrder[]): OrderLine[] {
    const lines = load.flatMap(planned => planned.lines).filter(({going}) => isPositive(going));
    return lines.map(({line, going}) => ({...line, quantity: going}));
}

export function goesInFull({lines}: PlannedOrder): boolean {
    return lines.every(({going, remaining}) => !exceeds(remaining, going));
}

/**
 * The orders ahead that would be short of a product that the load takes, each with what it would be missing. The queue
 * is that of the load's warehouse, in turn.
 */
export function leftShort(
    load: readonly PlannedOrder[],
    queue: readonly OrderDetail[],
    onHand: OnHand,
): {order: OrderDetail; missing: OrderLine[]}[] {
    const going = goodsGoing(load);
    const taken = new Map(byProduct(going).map(({productId, quantity}) => [productId, quantity]));
    const after: OnHand = (warehouseId, productId) => {
        const there = onHand(warehouseId, productId);
        return there && atLeastZero(subtract(there, taken.get(productId) ?? ZERO));
    };
    const turns = new Map(queue.map(({id}, turn) => [id, turn]));
    const isAhead = (id: string, of: string): boolean => (turns.get(id) ?? 0) < (turns.get(of) ?? 0);
    const overtaken = (line: OrderLine): boolean =>
        going.some(({orderId, productId}) => productId === line.productId && isAhead(line.orderId, orderId));
    const others = queue.filter(({id, lines}) => lines.some(overtaken) && !load.some(({order}) => order.id === id));
    return planQueue(others, after)
        .map(order => ({order, missing: order.shortages.filter(overtaken)}))
        .filter(({missing}) => missing.length > 0);
}
