import {z} from 'zod';
import {UNITS} from '../entities/catalogue';
import {RECEIPT_STATUSES} from '../entities/stock';
import {
    blankable,
    checkedWrite,
    choice,
    figureSeen,
    linesOf,
    merging,
    quantity,
    quantityOrZero,
    recordId,
    signedQuantity,
    text,
    write,
} from './fields';
import {commaList, stockQuery, switchedOn} from './queries';

const delivery = checkedWrite.extend({warehouseId: recordId, supplier: text, reference: text});

const productSeen = {
    productId: recordId,
    unit: choice(UNITS).optional().describe('The unit that the user saw. If it is no longer so, nothing is saved'),
};

export const newReceipt = delivery.extend({
    lines: linesOf(z.object({...productSeen, expectedQty: quantity})).transform(merging('productId', 'expectedQty')),
});

export const unplannedReceipt = delivery.extend({
    lines: linesOf(z.object({...productSeen, receivedQty: quantity})).transform(merging('productId', 'receivedQty')),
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
    expectedOnHand: blankable(figureSeen).describe('The on-hand figure that the user saw. Any other is refused'),
});

export const levelQuery = stockQuery.extend({
    productId: blankable(recordId).describe('One product, even if it is archived and none is left'),
    reserved: switchedOn.describe('Only what open orders hold some of'),
    low: switchedOn.describe('Only what is below its reorder level and not archived'),
});

export const movementQuery = stockQuery.extend({productId: blankable(recordId)});

export const receiptQuery = stockQuery.extend({
    status: blankable(commaList(choice(RECEIPT_STATUSES))).describe(`A comma list of ${RECEIPT_STATUSES.join(', ')}`),
    supplier: blankable(text).describe('The whole name, whatever its letter case, spaces, hyphens and dots'),
    reference: blankable(text).describe('The whole reference, compared as the supplier is'),
});
