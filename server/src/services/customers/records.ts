import type {Customer} from '@feed-erp/domain';
import type {SelectQueryBuilder} from 'kysely';
import {type ById, prepared} from '../../db/prepared';
import type {Db} from '../../db/store';
import type {Tables} from '../../db/tables';
import {toFigure, toFigureOrNull} from '../../db/values';
import {type Call, requireInCompany} from '../core/call';
import {firstOrders} from '../orders/finding/ranges';

export type CustomerRow = Tables['customers'] & {salesMemberName: string};

export function selectCustomers(db: Db): SelectQueryBuilder<Tables, 'customers', CustomerRow> {
    return db
        .selectFrom('customers')
        .selectAll()
        .select(({selectFrom}) =>
            selectFrom('members')
                .select('members.name')
                .whereRef('members.id', '=', 'customers.salesMemberId')
                .$asScalar()
                .$notNull()
                .as('salesMemberName'),
        );
}

export function toCustomer(row: CustomerRow): Customer {
    return {
        id: row.id,
        companyId: row.companyId,
        name: row.name,
        phone: row.phone,
        locality: row.locality,
        lat: row.lat,
        lng: row.lng,
        creditLimit: toFigureOrNull(row.creditLimit),
        createdBy: row.createdBy,
        createdAt: row.createdAt,
        salesMemberId: row.salesMemberId,
        salesMemberName: row.salesMemberName,
        openingBalance: toFigure(row.openingBalance),
        outstanding: toFigure(row.outstanding),
        credit: toFigure(row.credit),
    };
}

const selectCustomer = prepared((db, {id}: ById) => selectCustomers(db).where('id', '=', id));

export async function findCustomerRow(call: Call, id: string): Promise<CustomerRow> {
    const [row] = await selectCustomer(call.db, {id});
    return requireInCompany(call, 'customer', row);
}

export async function findCustomer(call: Call, id: string): Promise<Customer> {
    return toCustomer(await findCustomerRow(call, id));
}

export async function latestOrderIds({db, company}: Call, customerId: string, count: number): Promise<string[]> {
    const scope = {column: 'companyId', id: company.id} as const;
    return (await firstOrders(db, {scope, customerId, direction: 'desc'}, count)).map(order => order.id);
}

/** What keeps a customer from being deleted, if anything does. */
export async function historyOf(call: Call, {id, openingBalance}: CustomerRow): Promise<string | undefined> {
    if ((await latestOrderIds(call, id, 1)).length > 0) {
        return 'orders';
    }
    if (await call.db.selectFrom('payments').select('id').where('customerId', '=', id).limit(1).executeTakeFirst()) {
        return 'payments';
    }
    return openingBalance ? 'an opening balance' : undefined;
}
