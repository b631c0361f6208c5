import {
    atLeastZero,
    type Cargo,
    cargoOf,
    isPositive,
    type OrderDetail,
    type OrderLine,
    subtract,
    type Figure,
} from '@feed-erp/domain';
import {goodsToGo} from '../../utils/goods';
import type {OnHand} from './useOnHand';

export interface QueuedOrder extends OrderDetail {
    goods: OrderLine[];
    cargo: Cargo;
    /** The lines that stock cannot cover once the older orders have had theirs, each with what is missing. */
    shortages: OrderLine[];
}

/** Shares out what is on hand among `orders`, which are oldest first. */
export function planQueue(orders: readonly OrderDetail[], onHand: OnHand): QueuedOrder[] {
    const left = new Map<string, Figure>();
    return orders.map(order => {
        const goods = goodsToGo(order);
        const shortages = goods.flatMap(line => {
            const key = order.warehouseId + line.productId;
            const there = left.get(key) ?? onHand(order.warehouseId, line.productId);
            if (there === undefined) {
                return [];
            }
            left.set(key, atLeastZero(subtract(there, line.quantity)));
            const missing = subtract(line.quantity, there);
            return isPositive(missing) ? [{...line, quantity: missing}] : [];
        });
        return {...order, goods, cargo: cargoOf(goods), shortages};
    });
}

/** The day that an order waits for, if that is still to come. */
export function laterDay({deliverOn}: OrderDetail, today: string): string | undefined {
    return deliverOn !== null && deliverOn > today ? deliverOn : undefined;
}

/** Puts the orders for later days last, day by day, and otherwise keeps the order. */
export function dueFirst(queue: readonly QueuedOrder[], today: string): QueuedOrder[] {
    const dayOf = (order: QueuedOrder): string => laterDay(order, today) ?? today;
    const days = [...new Set(queue.map(dayOf))].sort();
    return days.flatMap(day => queue.filter(each => dayOf(each) === day));
}
