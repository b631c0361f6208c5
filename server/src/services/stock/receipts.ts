import {type Receipt, RECEIPT_STATUSES} from '@feed-erp/domain';
import {sql} from 'kysely';
import {anyOf, type Condition, mergedRanges} from '../../db/fragments';
import {toFigure, toFigureOrNull} from '../../db/values';
import {scopeOf} from '../catalogue/warehouses';
import {type Call, notFound, type Query, requireWarehouseReach} from '../core/call';
import {pageFrom, readIdCursor} from '../core/paging';

/** Newest first, and only the company's own. */
async function loadReceipts({db, company}: Call, ids: string[]): Promise<Receipt[]> {
    const rows = await db
        .selectFrom('receipts')
        .leftJoin('members', 'members.id', 'decidedBy')
        .selectAll('receipts')
        .select('name as decidedByName')
        .where('receipts.id', 'in', anyOf(ids))
        .orderBy('receipts.id', 'desc')
        .execute();
    const receipts = new Map<string, Receipt>();
    for (const {companyId, decidedBy, ...row} of rows.filter(each => each.companyId === company.id)) {
        const [confirmedBy, confirmedAt] = row.status === 'confirmed' ? [decidedBy, row.decidedAt] : [null, null];
        receipts.set(row.id, {...row, confirmedBy, confirmedAt, lines: []});
    }

    const lines = await db
        .selectFrom('receiptLines')
        .innerJoin('products', 'products.id', 'productId')
        .select(['receiptLines.id', 'receiptId', 'productId', 'name as productName', 'unit'])
        .select(['expectedQty', 'receivedQty'])
        .where('receiptId', 'in', anyOf(ids))
        .orderBy('receiptLines.id')
        .execute();
    for (const line of lines) {
        const figures = {expectedQty: toFigure(line.expectedQty), receivedQty: toFigureOrNull(line.receivedQty)};
        receipts.get(line.receiptId)?.lines.push({...line, ...figures});
    }
    return [...receipts.values()];
}

export async function findReceipt(call: Call, id: string): Promise<Receipt> {
    const [receipt] = await loadReceipts(call, [id]);
    if (!receipt) {
        throw notFound('receipt');
    }
    requireWarehouseReach(call, receipt.warehouseId);
    return receipt;
}

export const getReceipt: Query<'getReceipt'> = (call, {id}) => findReceipt(call, id);

export const listReceipts: Query<'listReceipts'> = async (call, {warehouseId, status, limit, cursor}) => {
    const scope = await scopeOf(call, warehouseId);
    const before = readIdCursor(cursor);
    const rest = before ? sql` and id < ${before}` : sql``;
    const ranges = RECEIPT_STATUSES.filter(each => status?.includes(each) ?? true).map(
        (each): Condition => sql`${sql.ref(scope.column)} = ${scope.id} and status = ${sql.lit(each)}${rest}`,
    );
    const merged = mergedRanges<{id: string}>('receipts', ['id'], ranges, {direction: 'desc', limit: limit + 1});
    const ids = (await merged.execute(call.db)).rows.map(row => row.id);
    const {items, nextCursor} = pageFrom(ids, limit, id => id);
    return {items: await loadReceipts(call, items), nextCursor};
};
