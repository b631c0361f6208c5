import {anyOf} from '../../db/fragments';
import type {Query} from '../core/call';
import {firstIds, firstMatching, type Search} from '../core/finding';
import {pageFrom, readIdCursor} from '../core/paging';
import {findCustomerRow} from '../directory/records';
import {selectPayments, toPayment} from '../orders/records/payments';
import {paymentDays} from './days';
import {paymentsWhere} from './filter';
import {asWholeReference, searchPayments} from './search';

export const listPayments: Query<'listPayments'> = async (call, {customerId, mine, q, reference, limit, cursor}) => {
    const payments = paymentsWhere({
        companyId: call.company.id,
        customerId: customerId && (await findCustomerRow(call, customerId)).id,
        byMemberId: mine ? call.member.id : undefined,
    });
    const before = readIdCursor(cursor);
    let search: Search | undefined;
    if (reference) {
        search = {matches: [asWholeReference(call, reference)]};
    } else if (q) {
        search = await searchPayments(call, payments, q);
    }
    const ids = await (search
        ? firstMatching(call, payments, search.matches, limit + 1, before)
        : firstIds(call, payments, limit + 1, before));
    const {items, nextCursor} = pageFrom(ids, limit, id => id);
    const rows = await selectPayments(call.db).where('payments.id', 'in', anyOf(items)).execute();
    rows.sort((a, b) => (a.id < b.id ? 1 : -1));
    const days = search ? [] : await paymentDays(call, payments, rows);
    return {items: rows.map(row => toPayment(row)), nextCursor, days, correctedFrom: search?.correctedFrom};
};
