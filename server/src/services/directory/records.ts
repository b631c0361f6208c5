import type {Customer} from '@feed-erp/domain';
import type {SelectQueryBuilder} from 'kysely';
import {type ById, prepared} from '../../db/prepared';
import type {Db} from '../../db/store';
import type {Tables} from '../../db/tables';
import {toFigure, toFigureOrNull} from '../../db/values';
import {type Call, requireInCompany} from '../core/call';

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
        priceListId: row.priceListId,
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
