import {LIMITS, ORDER_STATUSES} from '@feed-erp/domain';
import {anyOf} from '../../../db/fragments';
import {localTime} from '../../core/calendar';
import type {Call, ReadAsCaller} from '../../core/call';
import {pageByName} from '../../core/paging';
import {selectCustomers} from '../../directory/records';
import {listStock} from '../../stock/listing';
import {asNumber, inBatches} from './span';
import type {SheetToWrite} from './workbook';

const CUSTOMERS_AT_ONCE = 200;
/** The oldest age, in days, of each column but the last. */
const AGES = [30, 60, 90];

/** What is due on these customers' orders and refunds, and since when. */
async function datedDues({db}: Call, customerIds: string[]): Promise<{customerId: string; at: string; due: bigint}[]> {
    const orders = await db
        .selectFrom('orders')
        .select(['customerId', 'createdAt as at', 'total', 'paidAmount'])
        .where('customerId', 'in', anyOf(customerIds))
        .where('status', 'in', ORDER_STATUSES)
        .where('owing', '=', 1n)
        .execute();
    const refunds = await db
        .selectFrom('payments')
        .select(['customerId', 'at', 'unallocated'])
        .where('customerId', 'in', anyOf(customerIds))
        .where(({eb, lit}) => eb('unallocated', '<>', lit(0).$castTo<bigint>()))
        .execute();
    return [
        ...orders.map(({customerId, at, total, paidAmount}) => ({customerId, at, due: total - paidAmount})),
        ...refunds
            .map(({customerId, at, unallocated}) => ({customerId, at, due: -unallocated}))
            .filter(({due}) => due > 0n),
    ];
}

/** An opening balance is older than anything in the app, and counts as over 90 days. */
export function balancesSheet(read: ReadAsCaller): SheetToWrite {
    return {
        name: 'Balances',
        columns: [
            {header: 'Customer', kind: 'name'},
            {header: 'Town', kind: 'word'},
            {header: 'Phone', kind: 'code'},
            {header: 'Sales Executive', kind: 'word'},
            ...['0–30 days', '31–60 days', '61–90 days', 'Over 90 days', 'Outstanding', 'Credit', 'Owes'].map(
                header => ({header, kind: 'money'}) as const,
            ),
        ],
        batches: inBatches(read, '', async (call, cursor) => {
            const customers = selectCustomers(call.db).where('companyId', '=', call.company.id);
            const {items, nextCursor} = await pageByName(customers, {limit: CUSTOMERS_AT_ONCE, cursor});
            const withBalance = items.filter(({outstanding, credit}) => outstanding || credit);
            const today = localTime(call).startOf('day');
            const since = AGES.map(days => today.minus({days}).toJSDate().toISOString());
            const aged = new Map(
                withBalance.map(({id, openingUnallocated: due}) => [id, [0n, 0n, 0n, due > 0n ? due : 0n]]),
            );
            for (const {customerId, at, due} of await datedDues(call, [...aged.keys()])) {
                const [sums = [], column] = [aged.get(customerId), since.filter(start => at < start).length];
                sums[column] = (sums[column] ?? 0n) + due;
            }
            const rows = withBalance.map(({id, name, locality, phone, salesMemberName, outstanding, credit}) => [
                ...[name, locality || null, phone || null, salesMemberName],
                ...[...(aged.get(id) ?? []), outstanding, credit, outstanding - credit].map(asNumber),
            ]);
            return {rows, next: nextCursor};
        }),
    };
}

export function stockSheet(read: ReadAsCaller): SheetToWrite {
    return {
        name: 'Stock',
        columns: [
            {header: 'Product', kind: 'name'},
            {header: 'SKU', kind: 'code'},
            {header: 'Warehouse', kind: 'word'},
            {header: 'Unit', kind: 'unit'},
            {header: 'On hand', kind: 'quantity'},
            {header: 'Reserved', kind: 'quantity'},
            {header: 'Available', kind: 'quantity'},
            {header: 'Price', kind: 'money'},
        ],
        batches: inBatches(read, '', async (call, cursor) => {
            const warehouses = await call.db
                .selectFrom('warehouses')
                .select(['id', 'name'])
                .where('companyId', '=', call.company.id)
                .execute();
            const names = new Map(warehouses.map(({id, name}) => [id, name]));
            const {items, nextCursor} = await listStock(call, {limit: LIMITS.pageSize, cursor});
            const rows = items.map(({productName, sku, warehouseId, unit, onHand, reserved, available, price}) => [
                ...[productName, sku, names.get(warehouseId) ?? null, unit],
                ...[onHand, reserved, available, price].map(Number),
            ]);
            return {rows, next: nextCursor};
        }),
    };
}
