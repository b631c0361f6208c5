import assert from 'node:assert/strict';
import {test} from 'node:test';
import {checkBooks} from '../../src/services/audit';
import {releasedStore, upgraded} from '../support/releases';

test('payments of 0.1.0 read the same and can be reversed, and its refunds due become credit', async t => {
    const store = await releasedStore('0.1.0');
    const {db} = store;
    await db.updateTable('payments').set({reference: 'चेक ७०१२०'}).where('reference', '=', 'Cheque 70120').execute();
    const stored = await db
        .selectFrom('payments')
        .select(['id', 'orderId', 'customerId', 'amount', 'method', 'reference', 'byMemberId', 'at'])
        .orderBy('id', 'desc')
        .execute();
    const {admin, close} = await upgraded(store);
    t.after(close);
    assert.deepEqual(await checkBooks(store), []);

    const {run} = admin;
    const {items} = await run('listPayments', {});
    assert.equal(stored.length, 20);
    assert.deepEqual(
        items.map(({id, orderId, customerId, amount, method, reference, byMemberId, at}) => {
            return {
                id,
                orderId,
                customerId,
                amount: BigInt(amount.replace('.', '')),
                method,
                reference,
                byMemberId,
                at,
            };
        }),
        stored,
    );
    assert.equal((await run('listPayments', {reference: 'चेक-70120'})).items.length, 1);

    // Half of an order of ₹98,400 was paid, and the order was then cancelled.
    const [advance] = (await run('listPayments', {reference: 'upi70250'})).items;
    assert(advance?.orderId);
    const {customerId: id, orderId} = advance;
    const customer = await run('getCustomer', {id});
    assert.deepEqual([customer.credit, customer.salesMemberId], ['49200.00', customer.createdBy]);
    assert.equal((await run('getDashboard', {})).credit, '49200.00');
    assert.deepEqual(
        (await run('listStatement', {id})).items
            .filter(row => row.orderId === orderId)
            .map(row => [row.kind, row.amount]),
        [
            ['cancelled', '-98400.00'],
            ['payment', '-49200.00'],
            ['booked', '98400.00'],
        ],
    );

    for (const payment of items) {
        await run('reversePayment', {id: payment.id, reason: 'Bounced'});
    }
    assert.deepEqual(
        [(await run('getCustomer', {id})).credit, (await run('getOrder', {id: orderId})).paidAmount],
        ['0.00', '0.00'],
    );
    assert.deepEqual(await checkBooks(store), []);
});
