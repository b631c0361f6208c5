import {availability, LIMITS, type Page, type StockRow} from '@feed-erp/domain';
import {type SelectQueryBuilder, sql} from 'kysely';
import {anyOf, unindexed} from '../../db/fragments';
import type {Hundredths, Tables} from '../../db/tables';
import {toFigure, toFigureOrNull} from '../../db/values';
import {findProduct} from '../catalogue/products';
import {type Scope, scopeOf, selectWarehousesIn} from '../catalogue/warehouses';
import type {Call, Query} from '../core/call';
import {fetchPage, mapPage, type Paging, readCursor, writeCursor} from '../core/paging';

type LevelRow = Tables['products'] &
    Record<'onHand' | 'reserved' | 'incoming' | 'incomingThen', Hundredths | null> & {
        warehouseId: string;
        incomingOn: string | null;
    };
type Levels = SelectQueryBuilder<Tables, 'products' | 'warehouses' | 'stockLevels', LevelRow>;

const BY_NAME = ['products.sortKey', 'products.id', 'warehouses.id'];

const STILL_STOCKED = sql<boolean>`(archived = 0 or "onHand" > 0 or reserved > 0 or incoming > 0)`;
/** `availability` in SQL. An archived product is not going to be reordered. */
const LOW = sql<boolean>`(archived = 0 and coalesce("onHand" - reserved, 0) < "reorderLevel")`;
/** Rules most products out before they are paired with every warehouse. */
const MAY_BE_LOW = sql<boolean>`("reorderLevel" > 0 or exists (
    select 1 from "stockLevels" short where short."productId" = products.id and short."onHand" < short.reserved
))`;

/** Each product at each warehouse in the scope, whether or not it has ever been stocked there. */
function selectLevels({db, company}: Call, scope: Scope): Levels {
    const levels = db
        .selectFrom('products')
        .crossJoin('warehouses')
        .leftJoin('stockLevels', join =>
            join.onRef('productId', '=', 'products.id').onRef('warehouseId', '=', 'warehouses.id'),
        )
        .selectAll('products')
        .select(['warehouses.id as warehouseId', 'onHand', 'reserved', 'incoming', 'incomingOn', 'incomingThen'])
        .where('products.companyId', '=', company.id);
    const scoped =
        scope.column === 'warehouseId'
            ? levels.where('warehouses.id', '=', scope.id)
            : levels.where('warehouses.companyId', '=', company.id).where('active', '=', 1n);
    return scoped as unknown as Levels;
}

function toStockRow(row: LevelRow): StockRow {
    const onHand = toFigure(row.onHand ?? 0n);
    const reserved = toFigure(row.reserved ?? 0n);
    const reorderLevel = toFigure(row.reorderLevel);
    const {available, low} = availability(onHand, reserved, reorderLevel);
    return {
        productId: row.id,
        productName: row.name,
        unit: row.unit,
        sku: row.sku,
        bagWeightKg: toFigureOrNull(row.bagWeightKg),
        price: toFigure(row.price),
        warehouseId: row.warehouseId,
        onHand,
        reserved,
        available,
        incoming: toFigure(row.incoming ?? 0n),
        incomingOn: row.incomingOn,
        incomingThen: toFigure(row.incomingThen ?? 0n),
        reorderLevel,
        low,
        archived: Boolean(row.archived),
    };
}

async function pageOfLevels(levels: Levels, {limit, cursor}: Paging): Promise<Page<StockRow>> {
    const after = cursor ? readCursor(cursor, BY_NAME.length) : undefined;
    // The cursor spans two tables, so no index serves it. Its first key alone lets a late page start where it should.
    const rest = after ? levels.where('products.sortKey', '>=', after[0] ?? '') : levels;
    const cursorOf = (row: LevelRow): string => writeCursor(row.sortKey, row.id, row.warehouseId);
    return mapPage(await fetchPage(rest, {columns: BY_NAME, direction: 'asc', after, cursorOf}, limit), toStockRow);
}

function onlyLow(levels: Levels): Levels {
    return levels.where(MAY_BE_LOW).where(LOW);
}

export const listStock: Query<'listStock'> = async (call, {warehouseId, productId, reserved, low, ...paging}) => {
    const all = selectLevels(call, await scopeOf(call, warehouseId));
    let levels = productId
        ? all.where('products.id', '=', (await findProduct(call, productId)).id)
        : all.where(STILL_STOCKED);
    if (reserved) {
        levels = levels.where('reserved', '>', 0n);
    }
    return pageOfLevels(low ? onlyLow(levels) : levels, paging);
};

/** The first page of what is low. */
export async function lowStock(call: Call, scope: Scope): Promise<StockRow[]> {
    return (await pageOfLevels(onlyLow(selectLevels(call, scope)), {limit: LIMITS.defaultPageSize})).items;
}

/**
 * Counts without pairing every product with every warehouse. A product with a reorder level is low wherever it has
 * never been, so the count starts from that and is corrected by the levels that exist.
 */
export async function countLowStock({db, company}: Call, scope: Scope): Promise<number> {
    const warehouses = await selectWarehousesIn(db, scope).where('active', '=', 1n).execute();
    const products = db.selectFrom('products').where('companyId', '=', company.id).where('archived', '=', 0n);
    const reordered = sql<bigint>`count(*) filter (where "reorderLevel" > 0)`.as('reordered');
    const catalogue = await products.select(reordered).executeTakeFirstOrThrow();
    const levels = await products
        .innerJoin('stockLevels', 'productId', 'products.id')
        .where(unindexed('warehouseId'), 'in', anyOf(warehouses.map(({id}) => id)))
        .select([reordered, sql<bigint>`count(*) filter (where ${LOW})`.as('low')])
        .executeTakeFirstOrThrow();
    return Number(catalogue.reordered) * warehouses.length - Number(levels.reordered) + Number(levels.low);
}
