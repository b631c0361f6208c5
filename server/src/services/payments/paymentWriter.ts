/** The one writer of payments and refunds. Until it is allocated, a payment is credit and a refund is outstanding. */
import {type Payment, referenceKey} from '@feed-erp/domain';
import {referenceDigitsOf} from '../../db/matchKeys';
import {type Given, prepared, preparedInsert} from '../../db/prepared';
import type {Hundredths} from '../../db/tables';
import {toHundredths} from '../../db/values';
import {asBalances, postToBalance} from '../balances/posting';
import {authorship, type WriteCall} from '../core/call';
import type {Tendered} from './wording';

const insertPayments = preparedInsert('payments');

export const addToUnallocated = prepared((db, {id, rise}: Given<{id: string; rise: Hundredths}>) =>
    db
        .updateTable('payments')
        .set(column => ({unallocated: column('unallocated', '+', rise)}))
        .where('id', '=', id),
);

export async function enterPayment(
    call: WriteCall,
    {customerId, orderId}: Pick<Payment, 'customerId' | 'orderId'>,
    tendered: Tendered,
): Promise<void> {
    const {method, reference} = tendered;
    const amount = toHundredths(tendered.amount);
    await insertPayments(call.db, [
        {
            id: call.newRecordId,
            companyId: call.company.id,
            orderId,
            customerId,
            amount,
            unallocated: amount,
            method,
            reference,
            referenceKey: referenceKey(reference),
            referenceDigits: referenceDigitsOf(reference),
            reversedBy: null,
            reversedAt: null,
            reverseReason: null,
            ...authorship(call),
        },
    ]);
    const kind = amount > 0n ? 'payment' : 'refund';
    await postToBalance(call, customerId, asBalances(-amount), {kind, orderId, paymentId: call.newRecordId});
}

/** For a payment or a refund that has been freed from its allocations. */
export async function enterReversal(
    call: WriteCall,
    {id, customerId, orderId, amount}: Payment,
    reason: string,
): Promise<void> {
    const {db, member, now} = call;
    await db
        .updateTable('payments')
        .set({unallocated: 0n, reversedBy: member.id, reversedAt: now.toISOString(), reverseReason: reason})
        .where('id', '=', id)
        .execute();
    const {outstanding, credit} = asBalances(-toHundredths(amount));
    const cause = {kind: 'reversal', orderId, paymentId: id} as const;
    await postToBalance(call, customerId, {outstanding: -outstanding, credit: -credit}, cause);
}
