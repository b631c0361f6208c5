import {type Order, type OrderLine, orderNumber, balanceOf} from '@feed-erp/domain';
import type {SelectQueryBuilder} from 'kysely';
import {idSet, wanted} from '../../db/fragments';
import {type ById, type Given, prepared} from '../../db/prepared';
import type {Db} from '../../db/store';
import type {Tables} from '../../db/tables';
import {toFigure, toFigureOrNull} from '../../db/values';
import {type Call, requireInCompany} from '../core/call';

type OrderRow = Tables['orders'] & Pick<Order, 'customerName' | 'customerPhone' | 'customerLocality'>;

function selectOrders(db: Db): SelectQueryBuilder<Tables, 'orders' | 'customers', OrderRow> {
    return db
        .selectFrom('orders')
        .innerJoin('customers', 'customers.id', 'orders.customerId')
        .selectAll('orders')
        .select(['name as customerName', 'phone as customerPhone', 'locality as customerLocality']);
}

export function numberOf({year, serial}: {year: bigint; serial: bigint}): string {
    return orderNumber(Number(year), Number(serial));
}

function toOrder(row: OrderRow): Order {
    const {status} = row;
    const total = toFigure(row.total);
    const paidAmount = toFigure(row.paidAmount);
    const {paymentStatus, balanceDue, refundDue} = balanceOf({status, total, paidAmount});
    return {
        id: row.id,
        companyId: row.companyId,
        number: numberOf(row),
        customerId: row.customerId,
        customerName: row.customerName,
        customerPhone: row.customerPhone,
        customerLocality: row.customerLocality,
        warehouseId: row.warehouseId,
        salesMemberId: row.salesMemberId,
        status,
        subtotal: toFigure(row.subtotal),
        discount: toFigure(row.discount),
        total,
        paidAmount,
        remainingBags: toFigure(row.remainingBags),
        remainingKg: toFigure(row.remainingKg),
        clientRequestId: row.clientRequestId,
        createdAt: row.createdAt,
        cancelReason: row.cancelReason,
        paymentStatus,
        balanceDue,
        refundDue,
    };
}

const selectOrder = prepared((db, {id}: ById) => selectOrders(db).where('orders.id', '=', id));

export async function findOrder(call: Call, id: string): Promise<Order> {
    const [row] = await selectOrder(call.db, {id});
    return toOrder(requireInCompany(call, 'order', row));
}

const selectWanted = prepared((db, {ids}: Given<{ids: string}>) =>
    selectOrders(db).innerJoin(wanted(ids), 'wanted.key', 'orders.id'),
);

/** In the order of `ids`, which must be known to be the company's. */
export async function ordersWithIds({db}: Call, ids: string[]): Promise<Order[]> {
    const rows = await selectWanted(db, {ids: idSet(ids)});
    const byId = new Map(rows.map(row => [row.id, row]));
    return ids.map(id => toOrder(byId.get(id) as OrderRow));
}

const selectLines = prepared((db, {id}: ById) =>
    db
        .selectFrom('orderLines')
        .innerJoin('products', 'products.id', 'orderLines.productId')
        .selectAll('orderLines')
        .select(['name as productName', 'unit', 'bagWeightKg'])
        .where('orderId', '=', id)
        .orderBy('orderLines.id'),
);

/** In the order in which they were entered. */
export async function linesOfOrder({db}: Call, orderId: string): Promise<OrderLine[]> {
    const rows = await selectLines(db, {id: orderId});
    return rows.map(({warehouseId, ...row}) => ({
        ...row,
        bagWeightKg: toFigureOrNull(row.bagWeightKg),
        quantity: toFigure(row.quantity),
        unitPrice: toFigure(row.unitPrice),
        dispatchedQty: toFigure(row.dispatchedQty),
    }));
}
