import {PAYMENT_METHOD_NAMES} from '@feed-erp/domain';
import {rowLimit} from '../../../db/fragments';
import {madeWithin} from '../../core/calendar';
import type {Call} from '../../core/call';
import {numberOrNull} from '../../orders/records/payments';
import {inPages, ROWS_AT_ONCE} from './batches';
import {asNumber} from './figures';
import type {Span} from './span';
import type {Row, SheetToWrite} from './workbook';

/** A refund is negative. What was reversed stands in a column of its own, as Payments leaves it out of its totals. */
async function* paymentRows({db, company}: Call, {after, before, wallClock}: Span): AsyncGenerator<Row[]> {
    const pages = inPages(async cursor => {
        const items = await db
            .selectFrom('payments')
            .innerJoin('customers', 'customers.id', 'payments.customerId')
            .innerJoin('members', 'members.id', 'payments.byMemberId')
            .leftJoin('orders', 'orders.id', 'payments.orderId')
            .select(['payments.id', 'at', 'year', 'serial', 'method', 'reference', 'amount'])
            .select(['reversedAt', 'reverseReason', 'customers.name as customer', 'members.name as collector'])
            .where('payments.companyId', '=', company.id)
            .where(madeWithin('payments', {after: cursor || after, before}))
            .orderBy('payments.id')
            .limit(rowLimit(ROWS_AT_ONCE))
            .execute();
        return {items, nextCursor: items.at(-1)?.id ?? null};
    });
    for await (const payments of pages) {
        yield payments.map(payment => {
            const {at, customer, method, reference, collector, amount, reversedAt, reverseReason} = payment;
            return [
                ...[wallClock(at), customer, numberOrNull(payment), PAYMENT_METHOD_NAMES[method], reference, collector],
                ...(reversedAt ? [null, asNumber(amount), wallClock(reversedAt), reverseReason] : [asNumber(amount)]),
            ];
        });
    }
}

export function paymentsSheet(call: Call, span: Span): SheetToWrite {
    return {
        name: 'Payments',
        columns: {
            Date: 'time',
            Customer: 'name',
            Order: 'word',
            Method: 'word',
            Reference: 'code',
            'Collected by': 'word',
            Amount: 'money',
            'Reversed amount': 'money',
            'Reversed on': 'time',
            Reason: 'name',
        },
        batches: paymentRows(call, span),
    };
}
