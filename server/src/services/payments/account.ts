import type {Order, TimelineEntry} from '@feed-erp/domain';
import {type Given, prepared} from '../../db/prepared';
import type {Hundredths} from '../../db/tables';
import {toHundredths} from '../../db/values';
import type {WriteCall} from '../core/call';

const addToCustomer = prepared((db, {id, owed}: Given<{id: string; owed: Hundredths}>) =>
    db
        .updateTable('customers')
        .set(column => ({outstanding: column('outstanding', '+', owed)}))
        .where('id', '=', id),
);

/** Keeps the customer's account in step with an order that has been booked (no `before`) or has changed. */
export async function postOrderToAccount(
    {db}: WriteCall,
    before: Order | undefined,
    after: Order,
    _cause: TimelineEntry['type'],
): Promise<void> {
    const owed = toHundredths(after.balanceDue) - (before ? toHundredths(before.balanceDue) : 0n);
    if (owed) {
        await addToCustomer(db, {id: after.customerId, owed});
    }
}
