import type {Payment} from '@feed-erp/domain';
import {type SelectQueryBuilder, sql} from 'kysely';
import {idSet, wanted} from '../../../db/fragments';
import {type ById, type Given, prepared} from '../../../db/prepared';
import type {Db} from '../../../db/store';
import type {Tables} from '../../../db/tables';
import {toFigure} from '../../../db/values';
import {type Call, requireInCompany} from '../../core/call';
import {numberOf} from './orders';

type Numbered = {year: bigint | null; serial: bigint | null};
export type PaymentRow = Tables['payments'] & Numbered & {byName: string; customerName: string};

export function selectPayments(db: Db): SelectQueryBuilder<Tables, 'payments', PaymentRow> {
    const query = db
        .selectFrom('payments')
        .innerJoin('customers', 'customers.id', 'payments.customerId')
        .innerJoin('members', 'members.id', 'payments.byMemberId')
        .leftJoin('orders', 'orders.id', 'payments.orderId')
        .selectAll('payments')
        .select(['members.name as byName', 'customers.name as customerName', 'orders.year', 'orders.serial']);
    return query as never;
}

/** For an order that was joined with a left join. */
export function numberOrNull({year, serial}: Numbered): string | null {
    return year === null || serial === null ? null : numberOf({year, serial});
}

export function toPayment(row: PaymentRow, part = row.amount): Payment {
    return {
        id: row.id,
        orderId: row.orderId,
        amount: toFigure(part),
        fullAmount: toFigure(row.amount),
        method: row.method,
        reference: row.reference,
        byMemberId: row.byMemberId,
        at: row.at,
        byName: row.byName,
        orderNumber: numberOrNull(row),
        customerId: row.customerId,
        customerName: row.customerName,
        reversedAt: row.reversedAt,
    };
}

const selectPayment = prepared((db, {id}: ById) => selectPayments(db).where('payments.id', '=', id));

export async function findPaymentRow(call: Call, id: string): Promise<PaymentRow> {
    const [row] = await selectPayment(call.db, {id});
    return requireInCompany(call, 'payment', row);
}

export async function findPayment(call: Call, id: string): Promise<Payment> {
    return toPayment(await findPaymentRow(call, id));
}

/** How much of a payment is on a debt, or was when it was reversed. */
export const PART = sql<bigint>`(allocations.amount + "reversedAmount")`;

const selectOfOrders = prepared((db, {ids}: Given<{ids: string}>) =>
    selectPayments(db)
        .innerJoin('allocations', 'allocations.moneyId', 'payments.id')
        .innerJoin(wanted(ids), 'wanted.key', 'allocations.debtId')
        .select(['debtId', PART.as('part')]),
);

/** Each order's payments, oldest first, with the part that is on it. */
export async function paymentsOfOrders({db}: Call, orderIds: readonly string[]): Promise<Map<string, Payment[]>> {
    const rows = await selectOfOrders(db, {ids: idSet(orderIds)});
    const payments = new Map(orderIds.map((id): [string, Payment[]] => [id, []]));
    for (const row of rows.filter(({part}) => part > 0n).sort((a, b) => (a.id < b.id ? -1 : 1))) {
        payments.get(row.debtId)?.push(toPayment(row, row.part));
    }
    return payments;
}

const selectUnallocated = prepared((db, {id}: ById) =>
    db
        .selectFrom('payments')
        .select(['id', 'at', 'amount', 'unallocated'])
        .where('customerId', '=', id)
        .where('unallocated', '<>', sql.lit(0n)),
);

/** A customer's advances, and their refunds that are to be recovered. */
export function unallocatedPayments({db}: Call, customerId: string): ReturnType<typeof selectUnallocated> {
    return selectUnallocated(db, {id: customerId});
}
