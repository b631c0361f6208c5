import type {Customer} from '@feed-erp/domain';
import {type ById, prepared} from '../../db/prepared';
import type {Tables} from '../../db/tables';
import {toFigure, toFigureOrNull} from '../../db/values';
import {type Call, requireInCompany} from '../core/call';
import {firstOrders} from '../orders/ranges';

export function toCustomer({sortKey, revision, creditLimit, outstanding, ...plain}: Tables['customers']): Customer {
    return {...plain, creditLimit: toFigureOrNull(creditLimit), outstanding: toFigure(outstanding)};
}

const selectCustomer = prepared((db, {id}: ById) => db.selectFrom('customers').selectAll().where('id', '=', id));

export async function findCustomer(call: Call, id: string): Promise<Customer> {
    const [row] = await selectCustomer(call.db, {id});
    return toCustomer(requireInCompany(call, 'customer', row));
}

export async function latestOrderIds({db, company}: Call, customerId: string, count: number): Promise<string[]> {
    const scope = {column: 'companyId', id: company.id} as const;
    return (await firstOrders(db, {scope, customerId, direction: 'desc'}, count)).map(order => order.id);
}
