import {z} from 'zod';
import {RECEIPT_STATUSES} from '../entities/stock';
import {
    blankable,
    choice,
    linesOf,
    merging,
    quantity,
    quantityOrZero,
    recordId,
    signedQuantity,
    text,
    write,
} from './fields';
import {commaList, stockQuery} from './queries';

const delivery = write.extend({warehouseId: recordId, supplier: text, reference: text});

export const newReceipt = delivery.extend({
    lines: linesOf(z.object({productId: recordId, expectedQty: quantity})).transform(
        merging('productId', 'expectedQty'),
    ),
});

export const unplannedReceipt = delivery.extend({
    lines: linesOf(z.object({productId: recordId, receivedQty: quantity})).transform(
        merging('productId', 'receivedQty'),
    ),
});

export const receiptConfirmation = write.extend({
    lines: linesOf(z.object({receiptLineId: recordId, receivedQty: quantityOrZero})).transform(
        merging('receiptLineId', 'receivedQty'),
    ),
});

export const stockAdjustment = write.extend({
    warehouseId: recordId,
    productId: recordId,
    quantity: signedQuantity,
    reason: text,
});

export const movementQuery = stockQuery.extend({productId: blankable(recordId)});

export const receiptQuery = stockQuery.extend({
    status: blankable(commaList(choice(RECEIPT_STATUSES))).describe(`A comma list of ${RECEIPT_STATUSES.join(', ')}`),
});
