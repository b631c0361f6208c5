import {dispatchNumber, lineTotal, PAYMENT_METHOD_NAMES, STANDING_NAMES, standingsOf, weightOf} from '@feed-erp/domain';
import {anyOf, oneOf, rowLimit} from '../../../db/fragments';
import {toFigure, toFigureOrNull} from '../../../db/values';
import {warehouseIdsFor} from '../../catalogue/warehouses';
import {madeWithin} from '../../core/calendar';
import type {ReadAsCaller} from '../../core/call';
import {firstIds} from '../../core/finding';
import {ordersWhere} from '../../orders/finding/filter';
import {HAS_RETURNS, numberOf} from '../../orders/records/orders';
import {asNumber, inBatches, type Span} from './span';
import type {SheetToWrite} from './workbook';

/** About ten milliseconds of work, which is the longest that a booking waits. */
const ROWS_AT_ONCE = 300;
const LINES_OF_AN_ORDER = 3;

/** An order's own figures stand on its first line and a cancelled one has none, so that every column can be summed. */
export function ordersSheet(read: ReadAsCaller, {after: start, before, wallClock}: Span): SheetToWrite {
    return {
        name: 'Orders',
        columns: [
            {header: 'Date', kind: 'time'},
            {header: 'Order', kind: 'word'},
            {header: 'Customer', kind: 'name'},
            {header: 'Sales Executive', kind: 'word'},
            {header: 'Status', kind: 'word'},
            {header: 'Product', kind: 'name'},
            {header: 'Quantity', kind: 'quantity'},
            {header: 'Unit', kind: 'unit'},
            {header: 'Price', kind: 'money'},
            {header: 'Line total', kind: 'money'},
            {header: 'Discount', kind: 'money'},
            {header: 'Order total', kind: 'money'},
            {header: 'Town', kind: 'word'},
            {header: 'Warehouse', kind: 'word'},
        ],
        batches: inBatches(read, start, async (call, after) => {
            const {db} = call;
            const rest = ordersWhere({
                warehouseIds: await warehouseIdsFor(call),
                booked: {after, before},
                direction: 'asc',
            });
            const orderIds = await firstIds(call, rest, ROWS_AT_ONCE / LINES_OF_AN_ORDER);
            const ids = anyOf(orderIds);
            const orders = await db
                .selectFrom('orders')
                .innerJoin('customers', 'customers.id', 'orders.customerId')
                .innerJoin('members', 'members.id', 'orders.salesMemberId')
                .innerJoin('warehouses', 'warehouses.id', 'orders.warehouseId')
                .select(['orders.id', 'orders.createdAt', 'year', 'serial', 'status', 'discount', 'total', 'locality'])
                .select(['customers.name as customer', 'members.name as seller', 'warehouses.name as warehouse'])
                .select(['orderedBags', 'orderedKg', HAS_RETURNS])
                .where('orders.id', 'in', ids)
                .execute();
            const lines = await db
                .selectFrom('orderLines')
                .select(['orderId', 'productName', 'quantity', 'unit', 'unitPrice'])
                .where('orderId', 'in', ids)
                .where('removed', '=', 0n)
                .orderBy('orderId')
                .orderBy('id')
                .execute();
            const byId = new Map(orders.map(order => [order.id, order]));
            const rows = lines.map(({orderId, productName, quantity, unit, unitPrice}, index) => {
                const order = byId.get(orderId) as (typeof orders)[number];
                const first = lines[index - 1]?.orderId !== orderId;
                const billed = order.status !== 'cancelled';
                const standings = standingsOf({
                    status: order.status,
                    hasReturns: Boolean(order.hasReturns),
                    orderedBags: toFigure(order.orderedBags),
                    orderedKg: toFigure(order.orderedKg),
                });
                const row = [
                    wallClock(order.createdAt),
                    numberOf(order),
                    order.customer,
                    order.seller,
                    standings.map(standing => STANDING_NAMES[standing]).join(', '),
                    productName,
                    billed ? asNumber(quantity) : null,
                    unit,
                    asNumber(unitPrice),
                    billed ? Number(lineTotal({quantity: toFigure(quantity), unitPrice: toFigure(unitPrice)})) : null,
                ];
                const figures = billed ? [asNumber(order.discount), asNumber(order.total)] : [null, null];
                return first ? [...row, ...figures, order.locality, order.warehouse] : row;
            });
            return {rows, next: orderIds.at(-1)};
        }),
    };
}

/** From the stock movements, in which a return is a dispatch the other way. An undone dispatch has no figures. */
export function dispatchesSheet(read: ReadAsCaller, {after: start, before, wallClock}: Span): SheetToWrite {
    return {
        name: 'Dispatches and returns',
        columns: [
            {header: 'Date', kind: 'time'},
            {header: 'Dispatch', kind: 'name'},
            {header: 'Order', kind: 'word'},
            {header: 'Customer', kind: 'name'},
            {header: 'Vehicle', kind: 'word'},
            {header: 'Product', kind: 'name'},
            {header: 'Unit', kind: 'unit'},
            {header: 'Sent', kind: 'quantity'},
            {header: 'Kg sent', kind: 'quantity'},
            {header: 'Returned', kind: 'quantity'},
        ],
        batches: inBatches(read, start, async (call, after) => {
            const {db} = call;
            const keys = await db
                .selectFrom('stockMovements')
                .select('id')
                .where('warehouseId', 'in', oneOf(await warehouseIdsFor(call)))
                .where(madeWithin('stockMovements', {after, before}))
                .orderBy('id')
                .limit(rowLimit(ROWS_AT_ONCE))
                .execute();
            const ids = keys.map(({id}) => id);
            const moves = await db
                .selectFrom('stockMovements as move')
                .innerJoin('orders', 'orders.id', 'move.orderId')
                .innerJoin('customers', 'customers.id', 'orders.customerId')
                .leftJoin('dispatches', 'dispatches.id', 'move.refId')
                .leftJoin('orderLines as line', join =>
                    join
                        .onRef('line.orderId', '=', 'move.orderId')
                        .onRef('line.productId', '=', 'move.productId')
                        .on('removed', '=', 0n),
                )
                .select(['move.at', 'move.quantity', 'move.reference', 'customers.name as customer'])
                .select([
                    'dispatches.year',
                    'dispatches.serial',
                    'vehicleNo',
                    'undoneAt',
                    'productName',
                    'unit',
                    'bagWeightKg',
                ])
                .where('move.id', 'in', anyOf(ids))
                .where('move.type', '=', 'dispatch')
                .orderBy('move.id')
                .execute();
            const rows = moves
                .filter(({quantity, undoneAt}) => !(undoneAt && quantity > 0n))
                .map(
                    ({
                        at,
                        quantity,
                        reference,
                        customer,
                        year,
                        serial,
                        vehicleNo,
                        undoneAt,
                        productName,
                        unit,
                        bagWeightKg,
                    }) => {
                        const number = year && serial ? dispatchNumber(Number(year), Number(serial)) : 'Return';
                        const row = [
                            wallClock(at),
                            undoneAt ? `${number} (undone)` : number,
                            reference,
                            customer,
                            vehicleNo,
                            productName,
                            unit,
                        ];
                        if (undoneAt || !unit) {
                            return row;
                        }
                        const weight = weightOf({
                            unit,
                            bagWeightKg: toFigureOrNull(bagWeightKg),
                            quantity: toFigure(-quantity),
                        });
                        return quantity > 0n
                            ? [...row, null, null, asNumber(quantity)]
                            : [...row, asNumber(-quantity), weight && Number(weight)];
                    },
                );
            return {rows, next: ids.at(-1)};
        }),
    };
}

/** A refund is negative. What was reversed stands in a column of its own, as Payments leaves it out of its totals. */
export function paymentsSheet(read: ReadAsCaller, {after: start, before, wallClock}: Span): SheetToWrite {
    return {
        name: 'Payments',
        columns: [
            {header: 'Date', kind: 'time'},
            {header: 'Customer', kind: 'name'},
            {header: 'Order', kind: 'word'},
            {header: 'Method', kind: 'word'},
            {header: 'Reference', kind: 'word'},
            {header: 'Collected by', kind: 'word'},
            {header: 'Amount', kind: 'money'},
            {header: 'Reversed amount', kind: 'money'},
            {header: 'Reversed on', kind: 'time'},
            {header: 'Reason', kind: 'name'},
        ],
        batches: inBatches(read, start, async ({db, company}, after) => {
            const payments = await db
                .selectFrom('payments')
                .innerJoin('customers', 'customers.id', 'payments.customerId')
                .innerJoin('members', 'members.id', 'payments.byMemberId')
                .leftJoin('orders', 'orders.id', 'payments.orderId')
                .select([
                    'payments.id',
                    'at',
                    'year',
                    'serial',
                    'method',
                    'reference',
                    'amount',
                    'reversedAt',
                    'reverseReason',
                ])
                .select(['customers.name as customer', 'members.name as collector'])
                .where('payments.companyId', '=', company.id)
                .where('payments.id', '>', after)
                .where('payments.id', '<', before)
                .orderBy('payments.id')
                .limit(rowLimit(ROWS_AT_ONCE))
                .execute();
            const rows = payments.map(
                ({at, customer, year, serial, method, reference, collector, amount, reversedAt, reverseReason}) => [
                    wallClock(at),
                    customer,
                    year && serial ? numberOf({year, serial}) : null,
                    PAYMENT_METHOD_NAMES[method],
                    reference || null,
                    collector,
                    ...(reversedAt
                        ? [null, asNumber(amount), wallClock(reversedAt), reverseReason]
                        : [asNumber(amount)]),
                ],
            );
            return {rows, next: payments.at(-1)?.id};
        }),
    };
}
