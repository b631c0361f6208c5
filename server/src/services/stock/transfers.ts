/** A transfer is a receipt at one warehouse. This is its other end: adjustments, which refer to it, at the sender. */
import {negate, type Receipt} from '@feed-erp/domain';
import {findWarehouse} from '../catalogue/warehouses';
import type {WriteCall} from '../core/call';
import {type Cause, requireAvailable, shiftStock, withStock} from './levels';

async function causeOf(call: WriteCall, {id, warehouseId, reference, rejectReason}: Receipt): Promise<Cause> {
    const {name} = await findWarehouse(call, warehouseId);
    const note = rejectReason ? `Back from ${name}: ${rejectReason}` : `Transfer to ${name}`;
    return {type: 'adjustment', refId: id, note, reference: reference || null, orderId: null};
}

/** Takes no bag that an order holds. */
export async function sendTransfer(call: WriteCall, fromWarehouseId: string, receipt: Receipt): Promise<void> {
    const lines = await withStock(call, fromWarehouseId, receipt.lines);
    requireAvailable(lines.map(({expectedQty, stock}) => ({quantity: expectedQty, stock})));
    const cause = await causeOf(call, receipt);
    await shiftStock(call, fromWarehouseId, lines, line => ({move: negate(line.expectedQty)}), cause);
}

export async function takeTransferBack(call: WriteCall, fromWarehouseId: string, receipt: Receipt): Promise<void> {
    const lines = await withStock(call, fromWarehouseId, receipt.lines);
    await shiftStock(call, fromWarehouseId, lines, line => ({move: line.expectedQty}), await causeOf(call, receipt));
}
