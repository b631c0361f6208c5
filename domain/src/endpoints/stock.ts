import {pageOf} from '../entities/common';
import {receipt, stockMovement, stockRow} from '../entities/stock';
import {reasonGiven} from '../requests/fields';
import {
    levelQuery,
    movementQuery,
    newReceipt,
    receiptConfirmation,
    receiptQuery,
    stockAdjustment,
    unplannedReceipt,
} from '../requests/stock';
import type {Endpoint} from './endpoint';

export const STOCK_ENDPOINTS = {
    listStock: {
        summary: 'Stock of each product, by name',
        method: 'GET',
        path: '/stock',
        action: 'stock.read',
        query: levelQuery,
        reply: pageOf(stockRow),
        outdatedBy: ['stock.changed', 'product.changed', 'team.changed'],
    },
    listMovements: {
        summary: 'Stock movements, newest first',
        method: 'GET',
        path: '/stock/movements',
        action: 'stock.read',
        query: movementQuery,
        reply: pageOf(stockMovement),
        outdatedBy: ['stock.changed', 'customer.changed'],
    },
    adjustStock: {
        summary: 'Correct on-hand stock',
        method: 'POST',
        path: '/stock/adjustments',
        action: 'stock.adjust',
        body: stockAdjustment,
        reply: stockMovement,
        creates: true,
    },
    listReceipts: {
        summary: 'Receipts, latest recorded or decided first. A page of long ones holds fewer than the limit',
        method: 'GET',
        path: '/receipts',
        action: 'receipt.read',
        query: receiptQuery,
        reply: pageOf(receipt),
        outdatedBy: ['receipt.changed', 'product.changed'],
    },
    getReceipt: {
        summary: 'One receipt',
        method: 'GET',
        path: '/receipts/:id',
        action: 'receipt.read',
        reply: receipt,
        outdatedBy: ['receipt.changed', 'product.changed'],
    },
    expectReceipt: {
        summary: 'Record expected incoming stock',
        method: 'POST',
        path: '/receipts',
        action: 'receipt.expect',
        body: newReceipt,
        reply: receipt,
        creates: true,
    },
    receiveUnplanned: {
        summary: 'Create and confirm a receipt in one step',
        method: 'POST',
        path: '/receipts/unplanned',
        action: 'receipt.receive',
        body: unplannedReceipt,
        reply: receipt,
        creates: true,
    },
    confirmReceipt: {
        summary: 'Confirm a receipt and add its stock',
        method: 'POST',
        path: '/receipts/:id/confirm',
        action: 'receipt.receive',
        body: receiptConfirmation,
        reply: receipt,
    },
    rejectReceipt: {
        summary: 'Reject a receipt',
        method: 'POST',
        path: '/receipts/:id/reject',
        action: 'receipt.receive',
        body: reasonGiven,
        reply: receipt,
    },
} as const satisfies Record<string, Endpoint>;
