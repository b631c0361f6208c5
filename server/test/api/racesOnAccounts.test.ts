import assert from 'node:assert/strict';
import {test} from 'node:test';
import {companyOwed} from '../support/accounts';
import {accepted, type Answer, outcomes, together} from '../support/client';
import {eitherWay} from '../support/races';
import {csvFile} from '../support/scene';
import {testServer} from '../support/server';

const server = await testServer();
const shared = await companyOwed(server);

/** A new customer with an order for ₹100, who has paid `advance` before booking it. */
async function newAccount(advance = 0) {
    const {id} = await shared.addCustomer();
    const payment = advance ? await shared.collect(advance, {customerId: id}) : undefined;
    const order = await accepted(shared.book([[shared.feed, 100]], {customerId: id}));
    async function assertAccount(outstanding: number, credit: number) {
        const customer = await shared.admin.run('getCustomer', {id});
        assert.deepEqual([customer.outstanding, customer.credit].map(Number), [outstanding, credit]);
    }
    const refund = (amount: number) => shared.admin.send('recordRefund', {customerId: id, amount, method: 'cash'});
    const useCredit = () => shared.sales.send('useCredit', {id});
    return {id, payment: payment!, order, assertAccount, refund, useCredit};
}

test('lump sums at once pay each due once, and the rest is an advance', async () => {
    const co = await companyOwed(server, 100, 200, 300);
    await together(8, () => co.collect(90));
    assert.deepEqual(await co.dues(), [0, 0, 0]);
    await co.assertAccount(0, 120);
});

test('refunds at once never pass the credit', async () => {
    const account = await newAccount(100);
    assert.deepEqual(outcomes(await together(8, () => account.refund(30))), {201: 3, overpayment: 5});
    await account.assertAccount(100, 10);
});

test('a payment reversed several times at once is taken back once', async () => {
    const account = await newAccount(60);
    assert.deepEqual(outcomes(await together(6, () => shared.reverse(account.payment))), {200: 1, wrong_state: 5});
    await account.assertAccount(100, 0);
});

test('credit used several times at once is used once', async () => {
    const account = await newAccount(30);
    await together(6, account.useCredit);
    await account.assertAccount(70, 0);
});

test('credit is either used or refunded, never both', async () => {
    await eitherWay(async both => {
        const account = await newAccount(60);
        const [, refund] = await both<Answer>(account.useCredit, () => account.refund(60));
        await account.assertAccount(refund?.status === 201 ? 100 : 40, 0);
    });
});

test('a payment that bounces while it is being used or refunded pays for nothing', async () => {
    await eitherWay(async both => {
        const account = await newAccount(60);
        const [refund] = await both<Answer>(
            () => account.refund(20),
            account.useCredit,
            () => shared.reverse(account.payment),
        );
        await account.assertAccount(refund?.status === 201 ? 120 : 100, 0);
    });
});

test('a payment that meets a lowering of its order is refused, or its excess is credit', async () => {
    await eitherWay(async both => {
        const {order, assertAccount} = await newAccount();
        const lowering = {id: order.id, expectedRevision: 1, lines: [{productId: shared.feed.id, quantity: 40}]};
        const [payment, amendment] = await both<Answer>(
            () => shared.pay(order, 100),
            () => shared.sales.send('amendOrder', lowering),
        );
        assert.equal(amendment?.status, 200);
        await (payment?.status === 201 ? assertAccount(0, 60) : assertAccount(40, 0));
    });
});

test('of opening balances set at once, the last stands alone', async () => {
    const co = await companyOwed(server);
    await together(8, index => co.setOpening(100 * index - 350));
    const opening = Number((await co.admin.run('getCustomer', {id: co.customerId})).openingBalance);
    await co.assertAccount(Math.max(opening, 0), Math.max(-opening, 0));
});

test('a customer is either deleted or given money or a balance, never both', async () => {
    const gifts = [
        (id: string) => shared.sales.send('recordPayment', {customerId: id, amount: 5, method: 'cash'}),
        (id: string) => shared.admin.send('changeCustomer', {id, openingBalance: 5}),
    ];
    for (const give of gifts) {
        await eitherWay(async both => {
            const {id} = await shared.addCustomer();
            const [removal, gift] = await both<Answer>(
                () => shared.sales.send('deleteCustomer', {id}),
                () => give(id),
            );
            assert.deepEqual(
                [removal?.body?.code, gift?.body.code],
                removal?.status === 204 ? [undefined, 'not_found'] : ['in_use', undefined],
            );
        });
    }
});

test('an imported balance that meets a first payment is taken before it or not at all', async () => {
    let customers = 0;
    await eitherWay(async both => {
        const {id, name} = await shared.addCustomer({name: `Imported Dairy ${(customers += 1)}`});
        await both<unknown>(
            () => shared.admin.run('importCustomers', {file: csvFile('Name,Balance', `${name},500`)}),
            () => shared.collect(200, {customerId: id}),
        );
        const {openingBalance, outstanding, credit} = await shared.admin.run('getCustomer', {id});
        assert.deepEqual([outstanding, credit].map(Number), Number(openingBalance) ? [300, 0] : [0, 200]);
    });
});

test('customers handed to two members at once all go to one', async () => {
    const co = await companyOwed(server);
    await together(4, () => co.addCustomer());
    const heirs = [co.admin, await co.hire('sales')].map(heir => heir.member.id);
    await together(2, index => co.admin.run('handOverCustomers', {id: co.sales.member.id, toMemberId: heirs[index]}));
    const counts = await together(2, index => co.admin.run('countCustomersOf', {id: heirs[index]}));
    assert.deepEqual(counts.map(({count}) => count).sort(), [0, 5]);
});
