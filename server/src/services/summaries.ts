import {type Figure, ORDER_STATUSES} from '@feed-erp/domain';
import {toFigure} from '../db/values';
import {type Scope, scopeOf, selectWarehousesIn} from './catalogue/warehouses';
import {todaysIds} from './core/calendar';
import type {Call, Query} from './core/call';
import {countOrders} from './orders/ranges';
import {lowStock} from './stock/listing';

async function runningFigures({db}: Call, scope: Scope): Promise<{awaitingDispatch: number; unpaidBalance: Figure}> {
    const rows = await selectWarehousesIn(db, scope).execute();
    return {
        awaitingDispatch: rows.reduce((count, row) => count + Number(row.openOrders), 0),
        unpaidBalance: toFigure(rows.reduce((total, row) => total + row.unpaidBalance, 0n)),
    };
}

export const getDashboard: Query<'getDashboard'> = async call => {
    const scope = await scopeOf(call, null);
    const statuses = ORDER_STATUSES.filter(status => status !== 'cancelled');
    return {
        ordersToday: await countOrders(call.db, {scope, statuses, direction: 'asc', ...todaysIds(call)}),
        ...(await runningFigures(call, scope)),
        lowStock: await lowStock(call, scope),
    };
};

export const getWorkload: Query<'getWorkload'> = async (call, {warehouseId}) => {
    const scope = await scopeOf(call, warehouseId);
    const {awaitingDispatch} = await runningFigures(call, scope);
    const {count} = await call.db
        .selectFrom('receipts')
        .select(({fn}) => fn.countAll().as('count'))
        .where(scope.column, '=', scope.id)
        .where('status', '=', 'pending')
        .executeTakeFirstOrThrow();
    return {awaitingDispatch, pendingReceipts: Number(count)};
};
