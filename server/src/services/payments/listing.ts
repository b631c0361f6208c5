import {anyOf, rowLimit} from '../../db/fragments';
import type {Call, Query} from '../core/call';
import {mapPage, pageFrom, readIdCursor} from '../core/paging';
import {findCustomerRow} from '../directory/records';
import {paymentDays} from './days';
import {fitting, type PaymentFilter} from './filter';
import {type PaymentRow, selectPayments, toPayment} from '../orders/records/payments';
import {byWholeReference, searchPayments} from './search';

function newestRows({db}: Call, filter: PaymentFilter, limit: number): Promise<PaymentRow[]> {
    return selectPayments(db).where(fitting(filter)).orderBy('payments.id', 'desc').limit(rowLimit(limit)).execute();
}

async function newestAmong({db}: Call, found: {id: string}[], limit: number): Promise<PaymentRow[]> {
    const ids = [...new Set(found.map(({id}) => id))].sort().slice(-limit);
    const rows = await selectPayments(db).where('payments.id', 'in', anyOf(ids)).execute();
    return rows.sort((a, b) => (a.id < b.id ? 1 : -1));
}

export const listPayments: Query<'listPayments'> = async (call, {customerId, mine, q, reference, limit, cursor}) => {
    const filter = {
        companyId: call.company.id,
        customerId: customerId && (await findCustomerRow(call, customerId)).id,
        byMemberId: mine ? call.member.id : undefined,
        before: readIdCursor(cursor),
    };
    const typed = reference ?? q;
    const finder = reference ? byWholeReference : searchPayments;
    const rows = typed
        ? await newestAmong(call, await finder(call, filter, typed, limit + 1), limit + 1)
        : await newestRows(call, filter, limit + 1);
    const page = pageFrom(rows, limit, row => row.id);
    return {days: typed ? [] : await paymentDays(call, filter, page.items), ...mapPage(page, toPayment)};
};
