import {dispatchNumber} from '@feed-erp/domain';
import {anyOf, oneOf, rowLimit} from '../../../db/fragments';
import {warehouseIdsFor} from '../../catalogue/warehouses';
import {madeWithin} from '../../core/calendar';
import type {Call} from '../../core/call';
import {inBatches, ROWS_AT_ONCE} from './batches';
import {asNumber, kgOf} from './figures';
import type {Span} from './span';
import type {Row, SheetToWrite} from './workbook';

/** From the stock movements, in which a return is a dispatch the other way. An undone dispatch has no figures. */
async function* dispatchRows(call: Call, span: Span): AsyncGenerator<Row[]> {
    const movements = call.db
        .selectFrom('stockMovements')
        .select('id')
        .where('warehouseId', 'in', oneOf(await warehouseIdsFor(call)))
        .orderBy('id')
        .limit(rowLimit(ROWS_AT_ONCE));
    const idsAfter = async (after: string): Promise<string[]> =>
        (await movements.where(madeWithin('stockMovements', {...span, after})).execute()).map(({id}) => id);
    for await (const ids of inBatches(idsAfter, span.after)) {
        const moves = await call.db
            .selectFrom('stockMovements as move')
            .innerJoin('orders', 'orders.id', 'move.orderId')
            .innerJoin('customers', 'customers.id', 'orders.customerId')
            .innerJoin('warehouses', 'warehouses.id', 'move.warehouseId')
            .innerJoin('products', 'products.id', 'move.productId')
            .leftJoin('dispatches', 'dispatches.id', 'move.refId')
            .leftJoin('orderLines as line', join =>
                join
                    .onRef('line.orderId', '=', 'move.orderId')
                    .onRef('line.productId', '=', 'move.productId')
                    .on('removed', '=', 0n),
            )
            .select(['move.at', 'move.quantity', 'move.reference', 'customers.name as customer', 'locality'])
            .select(['dispatches.year', 'dispatches.serial', 'vehicleNo', 'undoneAt', 'warehouses.name as warehouse'])
            .select(['sku', 'products.unit', 'line.bagWeightKg'])
            // The line of an undone dispatch may have been taken off its order.
            .select(({fn}) => fn.coalesce('productName', 'products.name').as('product'))
            .where('move.id', 'in', anyOf(ids))
            .where('move.type', '=', 'dispatch')
            .orderBy('move.id')
            .execute();
        yield moves
            .filter(({quantity, undoneAt}) => !(undoneAt && quantity > 0n))
            .map(move => {
                const {year, serial, undoneAt, quantity} = move;
                const number = year && serial ? dispatchNumber(Number(year), Number(serial)) : 'Return';
                const sent = !undoneAt && quantity < 0n;
                return [
                    span.wallClock(move.at),
                    undoneAt ? `${number} (undone)` : number,
                    move.reference,
                    move.customer,
                    move.locality,
                    move.warehouse,
                    move.vehicleNo === '' ? 'Collected' : move.vehicleNo,
                    move.product,
                    move.sku,
                    move.unit,
                    sent ? asNumber(-quantity) : null,
                    sent ? kgOf(move, -quantity) : null,
                    quantity > 0n ? asNumber(quantity) : null,
                ];
            });
    }
}

export function dispatchesSheet(call: Call, span: Span): SheetToWrite {
    return {
        name: 'Dispatches and returns',
        columns: {
            Date: 'time',
            Dispatch: 'name',
            Order: 'word',
            Customer: 'name',
            Town: 'word',
            Warehouse: 'word',
            Vehicle: 'word',
            Product: 'name',
            SKU: 'code',
            Unit: 'unit',
            Sent: 'quantity',
            'Kg sent': 'quantity',
            Returned: 'quantity',
        },
        batches: dispatchRows(call, span),
    };
}
