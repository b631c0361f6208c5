import {z} from 'zod';
import {productLabel} from './catalogue';
import {figure, id, instant} from './common';
import {calendarDay} from './dispatches';

const catalogued = {...productLabel, sku: z.string(), bagWeightKg: figure.nullable()};

export const stockRow = z.object({
    ...catalogued,
    price: figure,
    warehouseId: id,
    onHand: figure,
    reserved: figure,
    available: figure,
    incoming: figure.describe('What pending receipts expect. It cannot be booked'),
    incomingOn: calendarDay.nullable().describe('The earliest of their days'),
    incomingThen: figure.describe('How much of it is expected on that day'),
    reorderLevel: figure,
    low: z.boolean(),
    archived: z.boolean(),
});
export type StockRow = z.infer<typeof stockRow>;

export const RECEIPT_STATUSES = ['pending', 'confirmed', 'rejected'] as const;
export type ReceiptStatus = (typeof RECEIPT_STATUSES)[number];

export const stockMovement = z.object({
    id,
    warehouseId: id,
    productId: id,
    type: z.enum(['receipt', 'dispatch', 'adjustment']),
    quantity: figure,
    refId: id.describe("The receipt, the dispatch, or for an adjustment the transfer's receipt or the movement itself"),
    byMemberId: id,
    at: instant,
    byName: z.string(),
    note: z.string().describe("The customer's name, the supplier's name or the adjustment's reason"),
    reference: z.string().nullable().describe("The order's number or the receipt's reference"),
    orderId: id.nullable(),
    transfer: z
        .object({status: z.enum(RECEIPT_STATUSES), receivedQty: figure.nullable()})
        .nullable()
        .describe('What has become of goods that were sent to another warehouse'),
});
export type StockMovement = z.infer<typeof stockMovement>;

export const receiptLine = z.object({
    id,
    receiptId: id,
    ...catalogued,
    expectedQty: figure,
    receivedQty: figure.nullable(),
});
export type ReceiptLine = z.infer<typeof receiptLine>;

export const receipt = z.object({
    id,
    warehouseId: id,
    fromWarehouseId: id.nullable().describe('Where a transfer left from. Its name then is the supplier'),
    supplier: z.string(),
    reference: z.string(),
    expectedOn: calendarDay.nullable(),
    status: z.enum(RECEIPT_STATUSES),
    rejectReason: z.string().nullable(),
    createdBy: id,
    createdAt: instant,
    confirmedBy: id.nullable(),
    confirmedAt: instant.nullable(),
    decidedByName: z.string().nullable().describe('Who confirmed or rejected it'),
    decidedAt: instant.nullable(),
    lines: z.array(receiptLine),
});
export type Receipt = z.infer<typeof receipt>;
