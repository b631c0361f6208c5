import {
    atLeastZero,
    type Figure,
    isPositive,
    type OrderDetail,
    type OrderLine,
    remainingOf,
    type StockRow,
    subtract,
    weigh,
    type Weighed,
} from '@feed-erp/domain';
import type {OnHand, StockOf} from './useOnHand';

export interface QueuedOrder extends OrderDetail {
    /** The lines that have something left, each with that as its quantity. */
    goods: OrderLine[];
    /** The lines that stock cannot cover once the orders ahead have had theirs, each with what is missing. */
    shortages: (OrderLine & {stock?: StockRow})[];
}

/** Shares out what is on hand among `orders`, each in its turn. */
export function planQueue(orders: readonly OrderDetail[], onHand: OnHand, stockOf?: StockOf): QueuedOrder[] {
    const left = new Map<string, Figure>();
    return orders.map(order => {
        const goods = order.lines
            .map(line => ({...line, quantity: remainingOf(line)}))
            .filter(line => isPositive(line.quantity));
        const shortages = goods.flatMap(line => {
            const key = order.warehouseId + line.productId;
            const there = left.get(key) ?? onHand(order.warehouseId, line.productId);
            if (there === undefined) {
                return [];
            }
            left.set(key, atLeastZero(subtract(there, line.quantity)));
            const missing = subtract(line.quantity, there);
            const stock = stockOf?.(order.warehouseId, line.productId);
            return isPositive(missing) ? [{...line, quantity: missing, stock}] : [];
        });
        return {...order, goods, shortages};
    });
}

/** The day that an order waits for, if that is still to come. */
export function laterDay({deliverOn}: OrderDetail, today: string): string | undefined {
    return deliverOn !== null && deliverOn > today ? deliverOn : undefined;
}

/** What is left to send, by `laterDay`. */
export function weighByDay(queue: readonly QueuedOrder[], today: string): Map<string | undefined, Weighed> {
    const days = new Set(queue.map(order => laterDay(order, today)));
    const goodsFor = (day?: string): OrderLine[] =>
        queue.flatMap(order => (laterDay(order, today) === day ? order.goods : []));
    return new Map([...days].map(day => [day, weigh(goodsFor(day))]));
}

/** The turn in which orders get stock: oldest first as they come, but those for later days last, day by day. */
export function dueFirst(queue: readonly OrderDetail[], today: string): OrderDetail[] {
    const dayOf = (order: OrderDetail): string => laterDay(order, today) ?? today;
    const days = [...new Set(queue.map(dayOf))].sort();
    return days.flatMap(day => queue.filter(each => dayOf(each) === day));
}
