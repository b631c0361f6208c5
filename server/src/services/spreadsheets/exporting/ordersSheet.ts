import {STANDING_NAMES, standingsOf} from '@feed-erp/domain';
import {anyOf} from '../../../db/fragments';
import type {Hundredths} from '../../../db/tables';
import {toFigure} from '../../../db/values';
import {warehouseIdsFor} from '../../catalogue/warehouses';
import type {Call} from '../../core/call';
import {firstIds} from '../../core/finding';
import {ordersWhere} from '../../orders/finding/filter';
import {HAS_RETURNS, numberOf} from '../../orders/records/orders';
import {inBatches, inParts} from './batches';
import {amountOf, asNumber, kgOf} from './figures';
import type {Span} from './span';
import type {Row, SheetToWrite} from './workbook';

const ORDERS_AT_ONCE = 100;

interface OrderCells {
    /** On every line, so that the sheet can be filtered by them. */
    facts: Row;
    /** On the first line alone, so that they can be summed. A cancelled order has no figures. */
    totals?: Row;
}

function ifAny(figure: Hundredths): number | null {
    return figure ? asNumber(figure) : null;
}

async function cellsOfOrders({db}: Call, {wallClock}: Span, ids: string[]): Promise<Map<string, OrderCells>> {
    const orders = await db
        .selectFrom('orders')
        .innerJoin('customers', 'customers.id', 'orders.customerId')
        .innerJoin('members', 'members.id', 'orders.salesMemberId')
        .innerJoin('warehouses', 'warehouses.id', 'orders.warehouseId')
        .select(['orders.id', 'orders.createdAt', 'year', 'serial', 'status', 'discount', 'total', 'locality'])
        .select(['customers.name as customer', 'members.name as seller', 'warehouses.name as warehouse'])
        .select(['freight', 'orderedBags', 'orderedKg', HAS_RETURNS])
        .where('orders.id', 'in', anyOf(ids))
        .execute();
    return new Map(
        orders.map(order => {
            const {id, createdAt, customer, locality, seller, warehouse, status, discount, freight, total} = order;
            const standings = standingsOf({
                status,
                hasReturns: Boolean(order.hasReturns),
                orderedBags: toFigure(order.orderedBags),
                orderedKg: toFigure(order.orderedKg),
            });
            const standing = standings.map(each => STANDING_NAMES[each]).join(', ');
            const facts = [wallClock(createdAt), numberOf(order), customer, locality, seller, warehouse, standing];
            return [id, {facts, totals: status === 'cancelled' ? undefined : [discount, freight, total].map(asNumber)}];
        }),
    );
}

async function* orderRows(call: Call, span: Span): AsyncGenerator<Row[]> {
    const warehouseIds = await warehouseIdsFor(call);
    const idsAfter = (after: string): Promise<string[]> =>
        firstIds(call, ordersWhere({warehouseIds, booked: {...span, after}, direction: 'asc'}), ORDERS_AT_ONCE);
    for await (const ids of inBatches(idsAfter, span.after)) {
        const orders = await cellsOfOrders(call, span, ids);
        const theirLines = call.db
            .selectFrom('orderLines as line')
            .innerJoin('products', 'products.id', 'line.productId')
            .select(['orderId', 'productName', 'sku', 'line.unit', 'line.bagWeightKg'])
            .select(['quantity', 'freeQty', 'unitPrice', 'unitDiscount'])
            .where('orderId', 'in', anyOf(ids))
            .where('removed', '=', 0n)
            .orderBy('orderId')
            .orderBy('line.id');
        let previousId: string | undefined;
        for await (const lines of inParts(theirLines)) {
            yield lines.map(line => {
                const {orderId, productName, sku, unit, quantity, freeQty, unitPrice, unitDiscount} = line;
                const {facts, totals} = orders.get(orderId) as OrderCells;
                const row = [...facts, productName, sku, unit, asNumber(unitPrice), ifAny(unitDiscount)];
                if (totals) {
                    row.push(asNumber(quantity), ifAny(freeQty), kgOf(line, quantity), amountOf(line));
                    row.push(...(orderId === previousId ? [] : totals));
                }
                previousId = orderId;
                return row;
            });
        }
    }
}

export function ordersSheet(call: Call, span: Span): SheetToWrite {
    return {
        name: 'Orders',
        columns: {
            Date: 'time',
            Order: 'word',
            Customer: 'name',
            Town: 'word',
            'Sales Executive': 'word',
            Warehouse: 'word',
            Status: 'word',
            Product: 'name',
            SKU: 'code',
            Unit: 'unit',
            Price: 'money',
            'Unit discount': 'money',
            Quantity: 'quantity',
            'Of which free': 'quantity',
            'Kg ordered': 'quantity',
            'Line total': 'money',
            Discount: 'money',
            Freight: 'money',
            'Order total': 'money',
        },
        batches: orderRows(call, span),
    };
}
