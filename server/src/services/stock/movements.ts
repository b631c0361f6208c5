import {add, formatQuantity, isNegative, Problem, type ReceiptStatus, type StockMovement} from '@feed-erp/domain';
import {type SelectQueryBuilder, sql} from 'kysely';
import {anyOf, rowLimit} from '../../db/fragments';
import type {Db} from '../../db/store';
import type {Hundredths, Tables} from '../../db/tables';
import {toFigure, toFigureOrNull} from '../../db/values';
import {findProduct} from '../catalogue/products';
import {activeWarehouse, scopeOf, selectWarehousesIn} from '../catalogue/warehouses';
import type {Call, Command, Query} from '../core/call';
import {pageFrom, readIdCursor} from '../core/paging';
import {shiftStock, withStock} from './levels';

type MovementRow = Tables['stockMovements'] & {
    byName: string;
    status: ReceiptStatus | null;
    receivedQty: Hundredths | null;
};

/** The only adjustments that refer to a receipt are a transfer's. */
const TRANSFER_ID = sql`case when type = 'adjustment' then "refId" end`;
const OF_TRANSFER = [
    sql<ReceiptStatus | null>`(select status from receipts where receipts.id = ${TRANSFER_ID})`.as('status'),
    sql<Hundredths | null>`(select "receivedQty" from "receiptLines" line
        where line."receiptId" = ${TRANSFER_ID} and line."productId" = "stockMovements"."productId")`.as('receivedQty'),
];

function selectMovements(db: Db): SelectQueryBuilder<Tables, 'stockMovements' | 'members', MovementRow> {
    return db
        .selectFrom('stockMovements')
        .innerJoin('members', 'members.id', 'byMemberId')
        .selectAll('stockMovements')
        .select(['name as byName', ...OF_TRANSFER]);
}

function toMovement(row: MovementRow): StockMovement {
    const {id, warehouseId, productId, type, refId, byMemberId, at, byName, note, reference, orderId} = row;
    const quantity = toFigure(row.quantity);
    const transfer = row.status && {status: row.status, receivedQty: toFigureOrNull(row.receivedQty)};
    return {
        id,
        warehouseId,
        productId,
        type,
        quantity,
        refId,
        byMemberId,
        at,
        byName,
        note,
        reference,
        orderId,
        transfer,
    };
}

async function findMovement({db}: Call, id: string): Promise<StockMovement> {
    return toMovement(await selectMovements(db).where('stockMovements.id', '=', id).executeTakeFirstOrThrow());
}

export const listMovements: Query<'listMovements'> = async (call, {warehouseId, productId, limit, cursor}) => {
    const {db} = call;
    const warehouses = await selectWarehousesIn(db, await scopeOf(call, warehouseId)).execute();
    let latest = db
        .selectFrom('stockMovements')
        .select('id')
        .orderBy('id', 'desc')
        .limit(rowLimit(limit + 1));
    if (productId) {
        latest = latest.where('productId', '=', (await findProduct(call, productId)).id);
    }
    const before = readIdCursor(cursor);
    if (before) {
        latest = latest.where('id', '<', before);
    }

    const ids: string[] = [];
    for (const {id} of warehouses) {
        ids.push(...(await latest.where('warehouseId', '=', id).execute()).map(row => row.id));
    }
    const {items, nextCursor} = pageFrom(ids.sort().reverse(), limit, id => id);
    const rows = await selectMovements(db)
        .where('stockMovements.id', 'in', anyOf(items))
        .orderBy('stockMovements.id', 'desc')
        .execute();
    return {items: rows.map(toMovement), nextCursor};
};

export const adjustStock: Command<'adjustStock'> = {
    replay: findMovement,
    async apply(call, {warehouseId, productId, quantity, reason, expectedOnHand}) {
        await activeWarehouse(call, warehouseId);
        const lines = await withStock(call, warehouseId, [{productId}]);
        for (const {stock} of lines) {
            const onHand = toFigure(stock.onHand);
            const facts = {productId, productName: stock.name, onHand};
            const detail = `${stock.name}: ${formatQuantity(onHand, call.company.currency)} on hand`;
            if (expectedOnHand && expectedOnHand !== onHand) {
                throw new Problem('changed', `The stock has changed. ${detail}.`, facts);
            }
            if (isNegative(add(onHand, quantity))) {
                const shortage = {...facts, available: onHand};
                throw new Problem('insufficient_stock', detail, {...shortage, shortages: [shortage]});
            }
        }
        const cause = {id: call.newRecordId, type: 'adjustment', note: reason, reference: null, orderId: null} as const;
        await shiftStock(call, warehouseId, lines, () => ({move: quantity}), cause);
        return findMovement(call, call.newRecordId);
    },
};
