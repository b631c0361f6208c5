import {type Figure, ORDER_STATUSES} from '@feed-erp/domain';
import {toFigure} from '../../../db/values';
import {scopeOf} from '../../catalogue/warehouses';
import {todaysIds} from '../../core/calendar';
import type {Call} from '../../core/call';
import {knownWeightWithin, warehouseIdsIn} from './dispatchRanges';
import {sumOrders} from './ranges';

export interface TodaysTrade {
    ordersToday: number;
    bookedToday: Figure;
    dispatchedTodayKg: Figure;
}

/** Leaves out cancelled orders, undone dispatches, and bags whose weight is unknown. */
export async function todaysTrade(call: Call): Promise<TodaysTrade> {
    const scope = await scopeOf(call, null);
    const today = todaysIds(call);
    const statuses = ORDER_STATUSES.filter(status => status !== 'cancelled');
    const {count, total} = await sumOrders(call.db, {scope, statuses, direction: 'asc', ...today});
    const dispatchedTodayKg = await knownWeightWithin(call, await warehouseIdsIn(call, scope), today);
    return {ordersToday: Number(count), bookedToday: toFigure(total), dispatchedTodayKg};
}
