import {type Debtor, ORDER_STATUSES} from '@feed-erp/domain';
import {type RawBuilder, sql} from 'kysely';
import {rowLimit} from '../../db/fragments';
import type {Query} from '../core/call';
import {mapPage, pageFrom, writeCursor} from '../core/paging';
import {readWholeCursor} from './cursors';
import {type CustomerRow, selectCustomers, toCustomer} from '../directory/records';

const OWED = sql<bigint>`(outstanding - credit)`;

/** The first entry of each status's range in the index is its oldest. */
const OLDEST_ORDER: RawBuilder<string | null> = sql.raw(
    `(select min(since) from (${ORDER_STATUSES.filter(status => status !== 'cancelled')
        .map(
            status => `select (select o."createdAt" from orders o where o."customerId" = customers.id
                and o.status = '${status}' and o.owing = 1 order by o.id limit 1) as since`,
        )
        .join(' union all ')}) oldest)`,
);

const OLDEST_REFUND = sql<string | null>`(select min(p.at) from payments p
    where p."customerId" = customers.id and p.unallocated <> 0 and p.amount < 0)`;

function oldestDueOf(row: CustomerRow & {orderAt: string | null; refundAt: string | null}): Debtor['oldestDue'] {
    const {orderAt, refundAt, openingUnallocated, createdAt} = row;
    if (openingUnallocated > 0n) {
        return {kind: 'opening', at: createdAt};
    }
    return refundAt && (!orderAt || refundAt < orderAt)
        ? {kind: 'refund', at: refundAt}
        : {kind: 'order', at: orderAt ?? createdAt};
}

export const listDebtors: Query<'listDebtors'> = async ({db, company}, {limit, cursor}) => {
    const last = cursor ? readWholeCursor(cursor, 2) : undefined;
    const debtors = selectCustomers(db)
        .select([OLDEST_ORDER.as('orderAt'), OLDEST_REFUND.as('refundAt')])
        .where('companyId', '=', company.id)
        .whereRef('outstanding', '>', 'credit');
    const rest = last
        ? debtors.where(OWED, '<=', last.whole).where(sql<boolean>`(${OWED} < ${last.whole} or id < ${last.rest[0]})`)
        : debtors;
    const rows = await rest
        .orderBy(OWED, 'desc')
        .orderBy('id', 'desc')
        .limit(rowLimit(limit + 1))
        .execute();
    const page = pageFrom(rows, limit, row => writeCursor(String(row.outstanding - row.credit), row.id));
    return mapPage(page, row => ({oldestDue: oldestDueOf(row), ...toCustomer(row)}));
};
