import {allocate, type Debtor, ORDER_STATUSES} from '@feed-erp/domain';
import {type RawBuilder, sql} from 'kysely';
import {rowLimit} from '../../db/fragments';
import type {Hundredths} from '../../db/tables';
import {toFigure} from '../../db/values';
import type {Call, Query} from '../core/call';
import {pageFrom, readWholeCursor, writeCursor} from '../core/paging';
import {type CustomerRow, selectCustomers, toCustomer} from '../directory/records';
import {duesCovering} from './dues';

// Word for word the expression and the condition of the index `customersByOwed`.
const OWED = sql<bigint>`(outstanding - credit)`;
const HAS_BALANCE = sql<boolean>`(outstanding > 0 or credit > 0)`;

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

type DebtorRow = CustomerRow & {orderAt: string | null; refundAt: string | null};

async function oldestDueOf(call: Call, row: DebtorRow): Promise<Debtor['oldestDue']> {
    const {orderAt, refundAt, openingUnallocated, createdAt} = row;
    if (row.outstanding <= row.credit) {
        return null;
    }
    // Few have both dues and credit, so only their dues are read one by one.
    if (row.credit) {
        const pastCredit = toFigure(row.credit + 1n);
        const dues = await duesCovering(call, row, pastCredit);
        const due = allocate(pastCredit, dues, each => each.balanceDue).at(-1)?.item;
        return due ? {kind: due.kind, at: due.at} : null;
    }
    if (openingUnallocated > 0n) {
        return {kind: 'opening', at: createdAt};
    }
    return refundAt && (!orderAt || refundAt < orderAt)
        ? {kind: 'refund', at: refundAt}
        : {kind: 'order', at: orderAt ?? createdAt};
}

export const listDebtors: Query<'listDebtors'> = async (call, {withCredit, limit, cursor}) => {
    const last = cursor ? readWholeCursor(cursor, 2) : undefined;
    const debtors = selectCustomers(call.db)
        .select([OLDEST_ORDER.as('orderAt'), OLDEST_REFUND.as('refundAt')])
        .where('companyId', '=', call.company.id)
        .where(HAS_BALANCE)
        .$if(!withCredit, query => query.where(OWED, '>', 0n));
    const rest = last
        ? debtors.where(OWED, '<=', last.whole).where(sql<boolean>`(${OWED} < ${last.whole} or id < ${last.rest[0]})`)
        : debtors;
    const rows = await rest
        .orderBy(OWED, 'desc')
        .orderBy('id', 'desc')
        .limit(rowLimit(limit + 1))
        .execute();
    const page = pageFrom(rows, limit, row => writeCursor(String(row.outstanding - row.credit), row.id));
    const items: Debtor[] = [];
    for (const row of page.items) {
        items.push({oldestDue: await oldestDueOf(call, row), ...toCustomer(row)});
    }
    return {...page, items};
};

/** The credit that customers hold beyond their own dues. It reads only those who have some. */
export async function totalInCredit({db, company}: Call): Promise<Hundredths> {
    const {owed} = await db
        .selectFrom('customers')
        .select(sql<bigint>`cast(coalesce(sum(${OWED}), 0) as bigint)`.as('owed'))
        .where('companyId', '=', company.id)
        .where(HAS_BALANCE)
        .where(OWED, '<', 0n)
        .executeTakeFirstOrThrow();
    return -owed;
}
