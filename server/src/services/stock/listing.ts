import {availability, type StockRow, type Unit} from '@feed-erp/domain';
import {type SelectQueryBuilder, sql} from 'kysely';
import type {Flag, Hundredths, Tables} from '../../db/tables';
import {toFigure} from '../../db/values';
import {type Scope, scopeOf} from '../catalogue/warehouses';
import type {Call, Query} from '../core/call';
import {fetchPage, mapPage, readCursor, writeCursor} from '../core/paging';

interface LevelRow extends Record<'onHand' | 'reserved', Hundredths | null> {
    productId: string;
    productName: string;
    sortKey: string;
    unit: Unit;
    reorderLevel: Hundredths;
    archived: Flag;
    warehouseId: string;
}

const BY_NAME = ['products.sortKey', 'products.id', 'warehouses.id'];

/** Each product at each warehouse in the scope, whether or not it has ever been stocked there. */
function selectLevels(
    {db, company}: Call,
    scope: Scope,
): SelectQueryBuilder<Tables, 'products' | 'warehouses' | 'stockLevels', LevelRow> {
    const levels = db
        .selectFrom('products')
        .innerJoin('warehouses', 'warehouses.companyId', 'products.companyId')
        .leftJoin('stockLevels', join =>
            join.onRef('productId', '=', 'products.id').onRef('warehouseId', '=', 'warehouses.id'),
        )
        .select(['products.id as productId', 'products.name as productName', 'products.sortKey', 'unit'])
        .select(['reorderLevel', 'archived', 'warehouses.id as warehouseId', 'onHand', 'reserved'])
        .where('products.companyId', '=', company.id)
        .where(sql<boolean>`(archived = 0 or "onHand" > 0 or reserved > 0)`);
    const scoped =
        scope.column === 'warehouseId' ? levels.where('warehouses.id', '=', scope.id) : levels.where('active', '=', 1n);
    return scoped as unknown as ReturnType<typeof selectLevels>;
}

function toStockRow(row: LevelRow): StockRow {
    const {productId, productName, unit, warehouseId} = row;
    const onHand = toFigure(row.onHand ?? 0n);
    const reserved = toFigure(row.reserved ?? 0n);
    const reorderLevel = toFigure(row.reorderLevel);
    const {available, low} = availability(onHand, reserved, reorderLevel);
    const archived = Boolean(row.archived);
    return {productId, productName, unit, warehouseId, onHand, reserved, available, reorderLevel, low, archived};
}

export const listStock: Query<'listStock'> = async (call, {warehouseId, limit, cursor}) => {
    const levels = selectLevels(call, await scopeOf(call, warehouseId));
    const after = cursor ? readCursor(cursor, BY_NAME.length) : undefined;
    const cursorOf = (row: LevelRow): string => writeCursor(row.sortKey, row.productId, row.warehouseId);
    return mapPage(await fetchPage(levels, {columns: BY_NAME, direction: 'asc', after, cursorOf}, limit), toStockRow);
};

/** An archived product is not going to be reordered, so it is left out. */
export async function lowStock(call: Call, scope: Scope): Promise<StockRow[]> {
    const rows = await selectLevels(call, scope)
        .orderBy(sql.join(BY_NAME.map(sql.ref)))
        .execute();
    return rows.map(toStockRow).filter(row => row.low && !row.archived);
}
