import type {Call} from '../core/call';
import type {CustomerRow} from '../directory/records';
import {firstOrders} from '../orders/finding/ranges';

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
