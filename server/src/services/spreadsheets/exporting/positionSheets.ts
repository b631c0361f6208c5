import {LIMITS, ORDER_STATUSES} from '@feed-erp/domain';
import {anyOf} from '../../../db/fragments';
import {localTime} from '../../core/calendar';
import type {Call} from '../../core/call';
import {pageByName} from '../../core/paging';
import {selectCustomers} from '../../directory/records';
import {listStock} from '../../stock/listing';
import {inPages} from './batches';
import {asNumber} from './figures';
import type {Row, SheetToWrite} from './workbook';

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
async function* balanceRows(call: Call): AsyncGenerator<Row[]> {
    const customers = selectCustomers(call.db).where('companyId', '=', call.company.id);
    const today = localTime(call).startOf('day');
    const since = AGES.map(days => today.minus({days}).toJSDate().toISOString());
    for await (const items of inPages(cursor => pageByName(customers, {limit: CUSTOMERS_AT_ONCE, cursor}))) {
        const withBalance = items.filter(({outstanding, credit}) => outstanding || credit);
        const aged = new Map(
            withBalance.map(({id, openingUnallocated: due}) => [id, [0n, 0n, 0n, due > 0n ? due : 0n]]),
        );
        for (const {customerId, at, due} of await datedDues(call, [...aged.keys()])) {
            const [sums = [], column] = [aged.get(customerId), since.filter(start => at < start).length];
            sums[column] = (sums[column] ?? 0n) + due;
        }
        yield withBalance.map(({id, name, locality, phone, salesMemberName, outstanding, credit}) => [
            ...[name, locality, phone, salesMemberName],
            ...[...(aged.get(id) ?? []), outstanding, credit, outstanding - credit].map(asNumber),
        ]);
    }
}

export function balancesSheet(call: Call): SheetToWrite {
    return {
        name: 'Balances',
        columns: {
            Customer: 'name',
            Town: 'word',
            Phone: 'code',
            'Sales Executive': 'word',
            '0–30 days': 'money',
            '31–60 days': 'money',
            '61–90 days': 'money',
            'Over 90 days': 'money',
            Outstanding: 'money',
            Credit: 'money',
            Owes: 'money',
        },
        batches: balanceRows(call),
    };
}

async function* stockRows(call: Call): AsyncGenerator<Row[]> {
    const warehouses = await call.db
        .selectFrom('warehouses')
        .select(['id', 'name'])
        .where('companyId', '=', call.company.id)
        .execute();
    const names = new Map(warehouses.map(({id, name}) => [id, name]));
    for await (const items of inPages(cursor => listStock(call, {limit: LIMITS.pageSize, cursor}))) {
        yield items.map(({productName, sku, warehouseId, unit, onHand, reserved, available, price}) => [
            ...[productName, sku, names.get(warehouseId) ?? null, unit],
            ...[onHand, reserved, available, price].map(Number),
        ]);
    }
}

export function stockSheet(call: Call): SheetToWrite {
    return {
        name: 'Stock',
        columns: {
            Product: 'name',
            SKU: 'code',
            Warehouse: 'word',
            Unit: 'unit',
            'On hand': 'quantity',
            Reserved: 'quantity',
            Available: 'quantity',
            Price: 'money',
        },
        batches: stockRows(call),
    };
}
