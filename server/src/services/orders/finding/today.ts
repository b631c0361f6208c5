import {type Figure, ORDER_STATUSES} from '@feed-erp/domain';
import {toFigure} from '../../../db/values';
import {warehouseIdsFor} from '../../catalogue/warehouses';
import {todaysIds} from '../../core/calendar';
import type {Call} from '../../core/call';
import {cargoWithin} from './cargo';
import {measureOrders} from './filter';
import {registerOf} from './register';

export interface TodaysTrade {
    ordersToday: number;
    bookedToday: Figure;
    dispatchedTodayKg: Figure;
}

/** Leaves out cancelled orders, undone dispatches, and bags whose weight is unknown. */
export async function todaysTrade(call: Call): Promise<TodaysTrade> {
    const warehouseIds = await warehouseIdsFor(call);
    const today = todaysIds(call);
    const orders = {warehouseIds, booked: today, statuses: ORDER_STATUSES.filter(status => status !== 'cancelled')};
    return {
        ordersToday: Number(await measureOrders(call, orders, 'count(*)')),
        bookedToday: toFigure(await measureOrders(call, orders, 'sum(total)')),
        dispatchedTodayKg: (await cargoWithin(call, registerOf(warehouseIds), today)).knownKg,
    };
}
