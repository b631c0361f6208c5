import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Payment} from '@feed-erp/domain';
import fc from 'fast-check';
import {checkBooks} from '../../src/services/audit';
import {companyOwed} from '../support/accounts';
import {accepted, refused} from '../support/client';
import {testServer} from '../support/server';

const server = await testServer();

const KINDS = ['book', 'cancel', 'close', 'pay', 'collect', 'useCredit', 'refund', 'reverse', 'opening'] as const;
const step = fc.record({kind: fc.constantFrom(...KINDS), amount: fc.integer({min: 2, max: 60}), pick: fc.nat(99)});

test('what is owed is always opening balance + orders + refunds − payments', async () => {
    const co = await companyOwed(server);
    const run = fc.asyncProperty(fc.array(step, {minLength: 25, maxLength: 40}), async steps => {
        const {id: customerId} = await co.addCustomer();
        const customer = () => co.admin.run('getCustomer', {id: customerId});
        const bills = new Map<string, number>();
        const standing = new Set<Payment>();
        let opening = 0;

        for (const {kind, amount, pick} of steps) {
            const orderId = [...bills.keys()][pick % bills.size];
            const order = orderId === undefined ? undefined : await co.reload({id: orderId});
            const payment = [...standing][pick % standing.size];
            if (kind === 'book') {
                bills.set((await accepted(co.book([[co.feed, amount]], {customerId}))).id, amount);
            } else if (kind === 'cancel' && order?.status === 'booked') {
                await accepted(co.cancel(order), 200);
                bills.set(order.id, 0);
            } else if (kind === 'close' && order?.status === 'booked') {
                await accepted(co.dispatch(order, [[co.feed, 1]]));
                await accepted(co.close(order), 200);
                bills.set(order.id, 1);
            } else if (kind === 'pay' && order && Number(order.balanceDue) > 0) {
                standing.add(await accepted(co.pay(order, Math.min(amount, Number(order.balanceDue)))));
            } else if (kind === 'collect') {
                standing.add(await co.collect(amount, {customerId}));
            } else if (kind === 'useCredit') {
                await co.sales.run('useCredit', {id: customerId});
            } else if (kind === 'refund') {
                const enough = amount <= Number((await customer()).credit);
                const refund = co.admin.send('recordRefund', {customerId, amount, method: 'cash'});
                await (enough ? accepted(refund).then(made => standing.add(made)) : refused(refund, 'overpayment'));
            } else if (kind === 'reverse' && payment) {
                await accepted(co.reverse(payment), 200);
                standing.delete(payment);
            } else if (kind === 'opening') {
                opening = pick % 2 ? amount : 2 - amount;
                await co.admin.run('changeCustomer', {id: customerId, openingBalance: opening});
            }

            const {outstanding, credit} = await customer();
            const billed = [...bills.values()].reduce((total, bill) => total + bill, opening);
            const owed = [...standing].reduce((total, each) => total - Number(each.amount), billed);
            assert.equal(Number(outstanding) - Number(credit), owed);
            if (kind === 'collect' || kind === 'useCredit') {
                assert.equal(Math.min(Number(outstanding), Number(credit)), 0);
            }
        }
        assert.deepEqual(await checkBooks(server.store), []);
    });
    await fc.assert(run, {numRuns: 8});
});
