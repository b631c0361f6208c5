import assert from 'node:assert/strict';
import type {OrderDetail} from '@feed-erp/domain';
import {accepted, type Fields} from './client';
import {testCompany} from './company';
import type {TestServer} from './server';

type Identified = {id: string};

/** A company whose customer has orders of these totals, oldest first, for a product at ₹1 a bag. */
export async function companyOwed(server: TestServer, ...totals: number[]) {
    const co = await testCompany(server);
    const {admin, sales, customerId} = co;
    const feed = await co.addProduct(1_000_000, {price: 1});
    const orders: OrderDetail[] = [];
    for (const total of totals) {
        orders.push(await accepted(co.book([[feed, total]])));
    }

    const collect = (amount: number | string, more: Fields<'recordPayment'> = {}, by = sales) =>
        by.run('recordPayment', {customerId, amount, method: 'cheque', ...more});
    const refund = (amount: number, by = admin) => by.send('recordRefund', {customerId, amount, method: 'cash'});
    const reverse = ({id}: Identified, by = admin) => by.send('reversePayment', {id, reason: 'Bounced'});
    const useCredit = () => sales.run('useCredit', {id: customerId});
    const setOpening = (openingBalance: number | string | null) =>
        admin.run('changeCustomer', {id: customerId, openingBalance});
    const dues = () => Promise.all(orders.map(async order => Number((await co.reload(order)).balanceDue)));
    const statement = async () => (await sales.all('listStatement', {id: customerId, limit: 2})).toReversed();

    /** What a payment pays, as `[label, amount]`, and its advance. */
    async function whereIs({id}: Identified) {
        const {allocations, advance} = await sales.run('getPayment', {id});
        return [...allocations.map(({label, amount}) => [label, Number(amount)]), Number(advance)];
    }

    /** On the customer, on Dashboard, and at the end of the statement. */
    async function assertAccount(outstanding: number, credit: number) {
        const customer = await admin.run('getCustomer', {id: customerId});
        const dashboard = await admin.run('getDashboard');
        const balance = (await statement()).at(-1)?.balance ?? '0';
        assert.deepEqual(
            [customer.outstanding, customer.credit, dashboard.unpaidBalance, dashboard.credit, balance].map(Number),
            [outstanding, credit, outstanding, credit, outstanding - credit],
        );
    }

    return {
        ...co,
        feed,
        orders,
        collect,
        refund,
        reverse,
        useCredit,
        setOpening,
        dues,
        statement,
        whereIs,
        assertAccount,
    };
}
