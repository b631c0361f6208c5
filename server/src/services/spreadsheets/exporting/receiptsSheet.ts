import {RECEIPT_STATUSES, type ReceiptStatus} from '@feed-erp/domain';
import {oneOf, rowLimit} from '../../../db/fragments';
import type {Call} from '../../core/call';
import {POSITION} from '../../stock/receipts';
import {inBatches, inParts} from './batches';
import {asNumber, kgOf} from './figures';
import type {Span} from './span';
import type {Row, SheetToWrite} from './workbook';

const RECEIPTS_AT_ONCE = 20;
const STATUS_NAMES: Record<ReceiptStatus, string> = {pending: 'Pending', confirmed: 'Confirmed', rejected: 'Rejected'};

/** A position is a time and then an id. Each status is a range of an index. */
async function positionsAfter({db, company}: Call, after: string, end: string): Promise<string[]> {
    const positions: string[] = [];
    for (const status of RECEIPT_STATUSES) {
        const rows = await db
            .selectFrom('receipts')
            .select(POSITION.as('position'))
            .where(where => where.and({companyId: company.id, status}))
            .where(POSITION, '>', after)
            .where(POSITION, '<', end)
            .orderBy(POSITION)
            .limit(rowLimit(RECEIPTS_AT_ONCE))
            .execute();
        positions.push(...rows.map(row => row.position));
    }
    return positions.sort().slice(0, RECEIPTS_AT_ONCE);
}

/** Under the day on which Receipts lists it. */
async function* receiptRows(call: Call, {start, end, wallClock}: Span): AsyncGenerator<Row[]> {
    for await (const positions of inBatches(after => positionsAfter(call, after, end), start)) {
        const theirLines = call.db
            .selectFrom('receipts')
            .innerJoin('warehouses', 'warehouses.id', 'receipts.warehouseId')
            .innerJoin('receiptLines as line', 'line.receiptId', 'receipts.id')
            .innerJoin('products', 'products.id', 'line.productId')
            .select(['createdAt', 'decidedAt', 'supplier', 'reference', 'status', 'rejectReason'])
            .select(['warehouses.name as warehouse', 'products.name as product', 'sku', 'unit', 'bagWeightKg'])
            .select(['fromWarehouseId', 'expectedQty', 'receivedQty'])
            .where('receipts.id', 'in', oneOf(positions.map(position => position.slice(start.length))))
            .orderBy(POSITION)
            .orderBy('line.id');
        for await (const lines of inParts(theirLines)) {
            yield lines.map(line => [
                wallClock(line.decidedAt ?? line.createdAt),
                line.fromWarehouseId ? 'Transfer' : 'Receipt',
                line.supplier,
                line.warehouse,
                line.reference,
                STATUS_NAMES[line.status],
                line.product,
                line.sku,
                line.unit,
                asNumber(line.expectedQty),
                ...(line.receivedQty === null
                    ? [null, null]
                    : [asNumber(line.receivedQty), kgOf(line, line.receivedQty)]),
                line.rejectReason,
            ]);
        }
    }
}

export function receiptsSheet(call: Call, span: Span): SheetToWrite {
    return {
        name: 'Receipts and transfers',
        columns: {
            Date: 'time',
            Kind: 'word',
            From: 'name',
            Warehouse: 'word',
            Reference: 'code',
            Status: 'word',
            Product: 'name',
            SKU: 'code',
            Unit: 'unit',
            Expected: 'quantity',
            Received: 'quantity',
            'Kg received': 'quantity',
            Reason: 'name',
        },
        batches: receiptRows(call, span),
    };
}
