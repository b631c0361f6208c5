import type {Call} from '../core/call';
import {firstIds} from '../core/finding';
import type {CustomerRow} from '../directory/records';
import {ordersWhere} from '../orders/finding/filter';

export function latestOrderIds(call: Call, customerId: string, count: number): Promise<string[]> {
    return firstIds(call, ordersWhere({customerId}), count);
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
