import {exceeds, type Figure, isPositive, subtract} from './decimal';
import type {Order, OrderStatus} from './entities/orders';

export interface ProgressLine {
    quantity: Figure;
    dispatchedQty: Figure;
}

/** The statuses of an order that still holds a reservation. */
export const OPEN_STATUSES: readonly OrderStatus[] = ['booked', 'partially_dispatched'];

export function isOpen(status: OrderStatus): boolean {
    return OPEN_STATUSES.includes(status);
}

export function isCancellable(status: OrderStatus): boolean {
    return status === 'booked';
}

export function isClosable(status: OrderStatus): boolean {
    return status === 'partially_dispatched';
}

/** Who may amend or cancel an order, beside an Administrator. */
export function ownersOf(order: Pick<Order, 'salesMemberId' | 'customerSalesMemberId'>): {ownerIds: string[]} {
    return {ownerIds: [order.salesMemberId, order.customerSalesMemberId]};
}

export function remainingOf(line: ProgressLine): Figure {
    return subtract(line.quantity, line.dispatchedQty);
}

export function hasGoodsOut(lines: readonly ProgressLine[]): boolean {
    return lines.some(line => isPositive(line.dispatchedQty));
}

/** The status of an order that has not been cancelled. */
export function statusOf(lines: readonly ProgressLine[]): OrderStatus {
    if (!lines.some(line => exceeds(line.quantity, line.dispatchedQty))) {
        return 'dispatched';
    }
    return hasGoodsOut(lines) ? 'partially_dispatched' : 'booked';
}

/** What people are told of an order: its status, or that goods have come back. */
export type Standing = OrderStatus | 'part_returned' | 'returned';

export const STANDING_NAMES: Record<Standing, string> = {
    booked: 'Booked',
    partially_dispatched: 'Partially Dispatched',
    dispatched: 'Dispatched',
    cancelled: 'Cancelled',
    part_returned: 'Part returned',
    returned: 'Returned',
};

type Progress = Pick<Order, 'status' | 'hasReturns' | 'orderedBags' | 'orderedKg'>;

/** All that went out has come back, and nothing remains to send. */
export function isReturned({status, hasReturns, orderedBags, orderedKg}: Progress): boolean {
    return hasReturns && (status === 'cancelled' || ![orderedBags, orderedKg].some(isPositive));
}

/** A return takes the place of Dispatched, and stands beside any other status. */
export function standingsOf(order: Progress): Standing[] {
    if (!order.hasReturns) {
        return [order.status];
    }
    const returned = isReturned(order) ? 'returned' : 'part_returned';
    return order.status === 'dispatched' ? [returned] : [order.status, returned];
}

function documentNumber(prefix: string, year: number, serial: number): string {
    return `${prefix}-${year}-${String(serial).padStart(5, '0')}`;
}

export function orderNumber(year: number, serial: number): string {
    return documentNumber('SO', year, serial);
}

export function dispatchNumber(year: number, serial: number): string {
    return documentNumber('DN', year, serial);
}
