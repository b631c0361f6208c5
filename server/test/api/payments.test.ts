import assert from 'node:assert/strict';
import {test} from 'node:test';
import {accepted, idsOf, invalidAt, refused} from '../support/client';
import {testCompany} from '../support/company';
import {testServer} from '../support/server';

const server = await testServer();

test('payments take an order from unpaid through partial to paid, and no further', async () => {
    const co = await testCompany(server);
    const {order} = await co.usualOrder();
    await invalidAt(co.pay(order, 0), 'amount');
    const first = await accepted(co.pay(order, 4000, {method: 'bank', reference: 'NEFT 88'}));
    const partly = await co.reload(order);
    assert.deepEqual([partly.paymentStatus, partly.payments, await co.outstanding()], ['partial', [first], '6000.00']);
    assert.equal(partly.timeline[1]?.note, '₹4,000 · Bank transfer · NEFT 88');

    assert.equal((await refused(co.pay(order, '6000.01'), 'overpayment')).balanceDue, '6000.00');
    assert.equal((await accepted(co.pay(order, 6000, {reference: ' '}))).reference, '');
    assert.deepEqual([(await co.reload(order)).paymentStatus, await co.outstanding()], ['paid', '0.00']);
    await refused(co.pay(order, 1), 'overpayment');
});

test('a part-paid order can be cancelled: its payments stay, as a refund due', async () => {
    const co = await testCompany(server);
    const {order} = await co.usualOrder();
    await accepted(co.pay(order, 4000));
    const {payments, balanceDue, refundDue} = await accepted(co.cancel(order), 200);
    assert.deepEqual([payments.length, balanceDue, refundDue, await co.outstanding()], [1, '0.00', '4000.00', '0.00']);
});

test('a manager sees the totals and the customer, but no payments or credit figures', async () => {
    const co = await testCompany(server);
    const {id: customerId} = await co.addCustomer({creditLimit: 777});
    const {order} = await co.usualOrder({customerId, confirmCredit: true});
    await accepted(co.pay(order, 4000, {reference: 'CHQ-SECRET'}));
    const seen = await co.reload(order, co.manager);
    assert.deepEqual([seen.total, seen.paymentStatus, seen.customerLocality], ['10000.00', 'partial', 'Lakeside']);
    assert.deepEqual([seen.payments, seen.timeline.map(entry => entry.type)], [[], ['booked']]);
    assert.doesNotMatch(JSON.stringify(seen), /CHQ-SECRET|₹777|"777/);
});

test('payments are listed newest first, for the company or one customer', async () => {
    const co = await testCompany(server);
    const {id: customerId} = await co.addCustomer();
    const [one, other] = [(await co.usualOrder()).order, (await co.usualOrder({customerId})).order];
    const made = [await accepted(co.pay(one, 1)), await accepted(co.pay(other, 2)), await accepted(co.pay(one, 3))];
    assert.deepEqual(await co.sales.all('listPayments', {limit: 2}), made.toReversed());
    assert.deepEqual(idsOf(await co.sales.all('listPayments', {customerId})), [made[1]?.id]);
});

test('balances stay exact past 2^53 hundredths', async () => {
    const co = await testCompany(server);
    const bullion = await co.addProduct(1000, {price: '99999999999.99'});
    // 901 of these come to an odd number just above 2^53, which a float cannot hold.
    for (let count = 0; count < 901; count += 1) {
        await accepted(co.book([[bullion, 1]]));
    }
    assert.equal(await co.outstanding(), '90099999999990.99');
    assert.equal((await co.admin.run('getDashboard')).unpaidBalance, '90099999999990.99');
});
