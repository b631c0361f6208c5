import {type Figure, ORDER_STATUSES, weigh} from '@feed-erp/domain';
import {toFigure} from '../../../db/values';
import {warehouseIdsFor} from '../../catalogue/warehouses';
import {todaysIds} from '../../core/calendar';
import type {Call} from '../../core/call';
import {measureOrders} from './filter';
import {goodsSentWithin, registerOf} from './register';

interface TodaysTrade {
    ordersToday: number;
    bookedToday: Figure;
    dispatchedTodayKg: Figure;
    unweighedBagsToday: Figure;
}

/** Leaves out cancelled orders and undone dispatches. */
export async function todaysTrade(call: Call): Promise<TodaysTrade> {
    const warehouseIds = await warehouseIdsFor(call);
    const today = todaysIds(call);
    const orders = {warehouseIds, booked: today, statuses: ORDER_STATUSES.filter(status => status !== 'cancelled')};
    const sent = weigh(await goodsSentWithin(call, registerOf(warehouseIds), today));
    return {
        ordersToday: Number(await measureOrders(call, orders, 'count(*)')),
        bookedToday: toFigure(await measureOrders(call, orders, 'sum(total)')),
        dispatchedTodayKg: sent.knownWeightKg,
        unweighedBagsToday: sent.unweighedBags,
    };
}
