import {z} from 'zod';
import {linesOf, merging, quantity, quantityOrZero, recordId, signedQuantity, text, write} from './fields';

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
