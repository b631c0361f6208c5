import {LIMITS, type Receipt, RECEIPT_STATUSES, type ReceiptLine} from '@feed-erp/domain';
import {type RawBuilder, type SelectQueryBuilder, sql} from 'kysely';
import {anyOf, rowLimit} from '../../db/fragments';
import type {Db} from '../../db/store';
import type {Tables} from '../../db/tables';
import {toFigure, toFigureOrNull} from '../../db/values';
import {scopeOf} from '../catalogue/warehouses';
import {type Call, type Query, requireInCompany, requireWarehouseReach} from '../core/call';
import {pageFrom, readCursor, writeCursor} from '../core/paging';

type ReceiptRow = Tables['receipts'] & {decidedByName: string | null; position: string};

const LINES_IN_PAGE = 5 * LIMITS.lines;

/** A receipt is listed when it was decided, or until then when it was recorded. The indexes hold this expression. */
export const POSITION = sql<string>`(coalesce("decidedAt", receipts."createdAt") || receipts.id)`;

/** Pending receipts are few, however long the company has traded, so they are sorted with no index. */
const BY_DAY = sql<string>`(coalesce("expectedOn", 'undated') || receipts.id)`;

/** Compares text without its letter case, spaces, hyphens and dots. An index holds this expression for `reference`. */
function sameText(column: 'supplier' | 'reference', text: string): RawBuilder<boolean> {
    // Both engines lower only A to Z here.
    const key = text.replace(/[ .-]/g, '').replace(/[A-Z]/g, letter => letter.toLowerCase());
    return sql`lower(replace(replace(replace(${sql.ref(column)}, ' ', ''), '-', ''), '.', '')) = ${key}`;
}

function selectReceipts(db: Db, position = POSITION): SelectQueryBuilder<Tables, 'receipts', ReceiptRow> {
    const decider = sql<string | null>`(select name from members where members.id = "decidedBy")`;
    return db
        .selectFrom('receipts')
        .selectAll()
        .select([decider.as('decidedByName'), position.as('position')]);
}

function toReceipt(row: ReceiptRow, lines: ReceiptLine[]): Receipt {
    const confirmed = row.status === 'confirmed';
    return {
        id: row.id,
        warehouseId: row.warehouseId,
        fromWarehouseId: row.fromWarehouseId,
        supplier: row.supplier,
        reference: row.reference,
        expectedOn: row.expectedOn,
        status: row.status,
        rejectReason: row.rejectReason,
        createdBy: row.createdBy,
        createdAt: row.createdAt,
        confirmedBy: confirmed ? row.decidedBy : null,
        confirmedAt: confirmed ? row.decidedAt : null,
        decidedByName: row.decidedByName,
        decidedAt: row.decidedAt,
        lines,
    };
}

/** By receipt. */
async function loadLines(db: Db, receiptIds: string[]): Promise<Map<string, ReceiptLine[]>> {
    const rows = await db
        .selectFrom('receiptLines')
        .innerJoin('products', 'products.id', 'productId')
        .select(['receiptLines.id', 'receiptId', 'productId', 'expectedQty', 'receivedQty'])
        .select(['name', 'sku', 'unit', 'bagWeightKg'])
        .where('receiptId', 'in', anyOf(receiptIds))
        .orderBy('receiptLines.id')
        .execute();
    const lines = new Map(receiptIds.map(id => [id, [] as ReceiptLine[]]));
    for (const {id, receiptId, productId, name, sku, unit, bagWeightKg, expectedQty, receivedQty} of rows) {
        lines.get(receiptId)?.push({
            id,
            receiptId,
            productId,
            productName: name,
            sku,
            unit,
            bagWeightKg: toFigureOrNull(bagWeightKg),
            expectedQty: toFigure(expectedQty),
            receivedQty: toFigureOrNull(receivedQty),
        });
    }
    return lines;
}

export async function findReceipt(call: Call, id: string): Promise<Receipt> {
    const row = requireInCompany(
        call,
        'receipt',
        await selectReceipts(call.db).where('id', '=', id).executeTakeFirst(),
    );
    requireWarehouseReach(call, row.warehouseId);
    return toReceipt(row, (await loadLines(call.db, [id])).get(id) ?? []);
}

export const getReceipt: Query<'getReceipt'> = (call, {id}) => findReceipt(call, id);

/** How many of the receipts, from the first, have lines that fit in one page. */
async function countFitting(db: Db, receiptIds: string[]): Promise<number> {
    const counts = await db
        .selectFrom('receiptLines')
        .select(['receiptId', db.fn.countAll().as('count')])
        .where('receiptId', 'in', anyOf(receiptIds))
        .groupBy('receiptId')
        .execute();
    const sizes = new Map(counts.map(({receiptId, count}) => [receiptId, Number(count)]));
    let total = 0;
    return receiptIds.filter(id => (total += sizes.get(id) ?? 0) <= LINES_IN_PAGE).length;
}

export const listReceipts: Query<'listReceipts'> = async (call, input) => {
    const {db, company} = call;
    const {warehouseId, status, byDay, supplier, reference, limit, cursor} = input;
    const scope = await scopeOf(call, warehouseId);
    const position = byDay ? BY_DAY : POSITION;
    let listed = selectReceipts(db, position)
        .where(scope.column, '=', scope.id)
        .orderBy(position, byDay ? 'asc' : 'desc')
        .limit(rowLimit(limit + 1));
    if (cursor) {
        listed = listed.where(position, byDay ? '>' : '<', readCursor(cursor, 1)[0] ?? '');
    }
    if (supplier) {
        listed = listed.where(sameText('supplier', supplier));
    }
    if (reference) {
        listed = listed.where('companyId', '=', company.id).where(sameText('reference', reference));
    }

    // Each status is a range of an index. Asked for together, they would be read whole and sorted.
    const rows: ReceiptRow[] = [];
    const statuses = byDay ? (['pending'] as const) : RECEIPT_STATUSES;
    for (const each of statuses.filter(known => status?.includes(known) ?? true)) {
        rows.push(...(await listed.where('status', '=', each).execute()));
    }
    if (!byDay) {
        rows.sort((a, b) => (a.position < b.position ? 1 : -1));
    }

    const ids = rows.slice(0, limit).map(row => row.id);
    const {items, nextCursor} = pageFrom(rows, await countFitting(db, ids), row => writeCursor(row.position));
    const lines = await loadLines(db, ids.slice(0, items.length));
    return {items: items.map(row => toReceipt(row, lines.get(row.id) ?? [])), nextCursor};
};
