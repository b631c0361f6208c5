import {z} from 'zod';
import {UNITS} from '../entities/catalogue';
import {RECEIPT_STATUSES} from '../entities/stock';
import {
    blankable,
    checkedWrite,
    choice,
    day,
    fieldRule,
    figureSeen,
    linesOf,
    merging,
    quantity,
    quantityOrZero,
    recordId,
    signedQuantity,
    text,
    textOrEmpty,
    write,
} from './fields';
import {commaList, stockQuery, switchedOn} from './queries';

const productSeen = {
    productId: recordId,
    unit: choice(UNITS).optional().describe('The unit that the user saw. If it is no longer so, nothing is saved'),
};

export const newReceipt = checkedWrite
    .extend({
        warehouseId: recordId,
        fromWarehouseId: blankable(recordId).describe('Makes it a transfer: the goods leave that warehouse at once'),
        supplier: textOrEmpty.describe('Required, except on a transfer, which has none'),
        reference: textOrEmpty.describe('Required, except on a transfer'),
        expectedOn: blankable(day).describe("A day in the company's time zone, not in the past"),
        lines: linesOf(z.object({...productSeen, expectedQty: quantity})).transform(
            merging('productId', 'expectedQty'),
        ),
    })
    .check(
        fieldRule(
            'fromWarehouseId',
            form => !form.fromWarehouseId || form.fromWarehouseId !== form.warehouseId,
            'Choose another warehouse',
        ),
        fieldRule('supplier', form => form.fromWarehouseId || form.supplier),
        fieldRule('supplier', form => !(form.fromWarehouseId && form.supplier), 'A transfer has no supplier'),
        fieldRule('reference', form => form.fromWarehouseId || form.reference),
    );

export const unplannedReceipt = checkedWrite.extend({
    warehouseId: recordId,
    supplier: text,
    reference: text,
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
    byDay: switchedOn.describe('Only pending ones, the earliest expected first, and those with no day last'),
    supplier: blankable(text).describe('The whole name, whatever its letter case, spaces, hyphens and dots'),
    reference: blankable(text).describe('The whole reference, compared as the supplier is'),
});
