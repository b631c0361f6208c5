import {toFigure} from '../db/values';
import {type Scope, scopeOf, selectWarehousesIn} from './catalogue/warehouses';
import type {Call, Query} from './core/call';
import {todaysTrade} from './orders/finding/today';
import {totalInCredit} from './payments/debtors';
import {countLowStock, lowStock} from './stock/listing';

async function runningFigures({db}: Call, scope: Scope): Promise<{awaitingDispatch: number; dueOnOrders: bigint}> {
    const rows = await selectWarehousesIn(db, scope).execute();
    return {
        awaitingDispatch: rows.reduce((count, row) => count + Number(row.openOrders), 0),
        dueOnOrders: rows.reduce((total, row) => total + row.unpaidBalance, 0n),
    };
}

export const getDashboard: Query<'getDashboard'> = async call => {
    const scope = await scopeOf(call, null);
    const {awaitingDispatch, dueOnOrders} = await runningFigures(call, scope);
    const totals = await call.db
        .selectFrom('accountTotals')
        .select(['otherDues', 'credit'])
        .where('companyId', '=', call.company.id)
        .executeTakeFirst();
    const [outstanding, credit] = [dueOnOrders + (totals?.otherDues ?? 0n), totals?.credit ?? 0n];
    const inCredit = await totalInCredit(call);
    return {
        ...(await todaysTrade(call)),
        awaitingDispatch,
        unpaidBalance: toFigure(outstanding),
        credit: toFigure(credit),
        owed: toFigure(outstanding - (credit - inCredit)),
        inCredit: toFigure(inCredit),
        lowStock: await lowStock(call, scope),
        lowStockCount: await countLowStock(call, scope),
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
