import {balanceOf, type Order, type OrderLine, orderNumber, priced} from '@feed-erp/domain';
import {type SelectQueryBuilder, sql} from 'kysely';
import {idSet, wanted} from '../../../db/fragments';
import {type ById, type Given, prepared} from '../../../db/prepared';
import type {Db} from '../../../db/store';
import type {Tables} from '../../../db/tables';
import {toFigure, toFigureOrNull} from '../../../db/values';
import {type Call, requireInCompany} from '../../core/call';
import {groupBy} from '../../core/lists';

type OrderRow = Tables['orders'] &
    Pick<Order, 'customerName' | 'customerPhone' | 'customerLocality' | 'customerSalesMemberId'> & {
        hasReturns: bigint | null;
    };

export type OrderWithLines = Order & {lines: OrderLine[]};

/** A column for a query of `orders`. A return raises the revision, which a dispatch made by 0.1.0 left at 1. */
export const HAS_RETURNS = sql<bigint | null>`case when orders.revision > 1 then
    (select max("returnedQty") from "orderLines" where "orderId" = orders.id) end`.as('hasReturns');

function selectOrders(db: Db): SelectQueryBuilder<Tables, 'orders' | 'customers', OrderRow> {
    return db
        .selectFrom('orders')
        .innerJoin('customers', 'customers.id', 'orders.customerId')
        .selectAll('orders')
        .select(['name as customerName', 'phone as customerPhone', 'locality as customerLocality'])
        .select(['customers.salesMemberId as customerSalesMemberId', HAS_RETURNS]);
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
        customerSalesMemberId: row.customerSalesMemberId,
        warehouseId: row.warehouseId,
        salesMemberId: row.salesMemberId,
        status,
        revision: Number(row.revision),
        note: row.note,
        deliverOn: row.deliverOn,
        overLimit: Boolean(row.overLimit),
        closedShort: Boolean(row.closedShort),
        hasReturns: Boolean(row.hasReturns),
        subtotal: toFigure(row.subtotal),
        discount: toFigure(row.discount),
        freight: toFigure(row.freight),
        total,
        paidAmount,
        orderedBags: toFigure(row.orderedBags),
        orderedKg: toFigure(row.orderedKg),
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

/** In the order of `ids`. */
export async function ordersWithIds(call: Call, ids: readonly string[]): Promise<Order[]> {
    const rows = await selectWanted(call.db, {ids: idSet(ids)});
    const byId = new Map(rows.map(row => [row.id, row]));
    return ids.map(id => toOrder(requireInCompany(call, 'order', byId.get(id))));
}

const selectLines = prepared((db, {ids}: Given<{ids: string}>) =>
    db
        .selectFrom(wanted(ids))
        .innerJoin('orderLines', 'orderLines.orderId', 'wanted.key')
        .selectAll('orderLines')
        .where('removed', '=', 0n)
        .orderBy('orderLines.id'),
);

function toLine(row: Tables['orderLines']): OrderLine {
    return priced({
        id: row.id,
        orderId: row.orderId,
        productId: row.productId,
        productName: row.productName,
        unit: row.unit,
        bagWeightKg: toFigureOrNull(row.bagWeightKg),
        quantity: toFigure(row.quantity),
        unitPrice: toFigure(row.unitPrice),
        unitDiscount: toFigure(row.unitDiscount),
        freeQty: toFigure(row.freeQty),
        agreed: row.agreedFreeQty
            ? {quantity: toFigure(row.agreedQty), freeQty: toFigure(row.agreedFreeQty)}
            : undefined,
        dispatchedQty: toFigure(row.dispatchedQty),
        returnedQty: toFigure(row.returnedQty),
    });
}

/** In the order of `ids`, each with its lines as they were entered. */
export async function ordersWithLines(call: Call, ids: readonly string[]): Promise<OrderWithLines[]> {
    const orders = await ordersWithIds(call, ids);
    const lines = groupBy((await selectLines(call.db, {ids: idSet(ids)})).map(toLine), line => line.orderId);
    return orders.map(order => Object.assign(order, {lines: lines.get(order.id) ?? []}));
}

export async function findOrderWithLines(call: Call, id: string): Promise<OrderWithLines> {
    const [order] = await ordersWithLines(call, [id]);
    return requireInCompany(call, 'order', order);
}
