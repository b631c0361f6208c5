import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS} from '@feed-erp/domain';
import {runEndpoint} from '../../src/services/execute';
import {companyOwed} from '../support/accounts';
import {accepted, type Fields, idsOf} from '../support/client';
import {testServer} from '../support/server';

const server = await testServer();

test("a page gives the whole of each of its days, in the company's zone, by method and collector", async () => {
    server.clock.set('2027-03-10T18:25:00.000Z');
    const co = await companyOwed(server);
    await co.collect(100, {method: 'cash'});
    await co.collect(20, {method: 'upi'});
    await co.collect(3, {method: 'cash'}, co.admin);
    server.clock.advance(10 * MINUTE_MS);
    await accepted(co.reverse(await co.collect(9999)), 200);
    await co.collect(500);
    await accepted(co.refund(40));

    const days = async (input: Fields<'listPayments'>) =>
        (await co.sales.run('listPayments', input)).days.map(({date, total, byMethod, byCollector}) =>
            [
                `${date} ${total}`,
                ...byMethod.map(({method, amount}) => `${method} ${amount}`),
                ...byCollector.map(each => `${each.name} ${each.total} in ${each.byMethod.map(({method}) => method)}`),
            ].join('; '),
        );
    const eleventh =
        '2027-03-11 460.00; cash -40.00; cheque 500.00; Administrator -40.00 in cash; Sales Executive 500.00 in cheque';
    const tenth =
        '2027-03-10 123.00; cash 103.00; upi 20.00; Administrator 3.00 in cash; Sales Executive 120.00 in cash,upi';
    assert.deepEqual(await days({limit: 4}), [eleventh, tenth]);
    const {nextCursor: cursor} = await co.sales.run('listPayments', {limit: 5});
    assert.deepEqual(await days({cursor}), [tenth]);
    assert.deepEqual(await days({mine: 'true', limit: 1}), [
        '2027-03-11 500.00; cheque 500.00; Sales Executive 500.00 in cheque',
    ]);
    assert.equal((await co.admin.all('listPayments', {mine: 'true', limit: 1})).length, 2);
});

test('a day in the middle of a page leaves out what is reversed, as the first and last do', async () => {
    const co = await companyOwed(server);
    const actor = co.sales.member;
    for (const day of [1, 2, 3]) {
        const now = () => new Date(`2027-04-0${day}T06:00:00.000Z`);
        const collect = (amount: number) =>
            runEndpoint(
                server.store,
                'recordPayment',
                {customerId: co.customerId, amount, method: 'upi'},
                {actor, now},
            );
        await collect(day);
        await accepted(co.reverse(await collect(100)), 200);
    }
    const {days} = await co.sales.run('listPayments');
    assert.deepEqual(
        days.map(({date, total}) => `${date} ${total}`),
        ['2027-04-03 3.00', '2027-04-02 2.00', '2027-04-01 1.00'],
    );
});

test('payments are found by customer, reference or order, in their own company', async () => {
    const [co, other] = [await companyOwed(server, 100, 100), await companyOwed(server, 100)];
    await other.collect(5, {reference: 'Chq 004-512'});
    const {id: customerId} = await co.addCustomer({name: 'Ridge Poultry', phone: '90000 22222', locality: 'Ford'});
    const lump = await co.collect(150, {reference: 'Chq 004-512'});
    const onSecond = await accepted(co.pay(co.orders[1]!, 10));
    const ridge = await co.collect(7, {customerId, reference: 'chq004512'}, co.admin);

    const found = async (input: Fields<'listPayments'>) =>
        idsOf(await co.sales.all('listPayments', {limit: 1, ...input}));
    const expected: [Fields<'listPayments'>, {id: string}[]][] = [
        [{q: 'lake'}, [onSecond, lump]],
        [{q: 'poultri'}, [ridge]],
        [{q: 'poultry', mine: 'true'}, []],
        [{q: 'lake', customerId}, []],
        [{q: '004512'}, [ridge, lump]],
        [{q: 'SO-2027-00001'}, [lump]],
        [{q: 'so 2'}, [onSecond, lump]],
        [{q: '222'}, []],
        [{q: '9000022222'}, [ridge]],
        [{reference: '-'}, []],
        [{reference: 'CHQ ००४५१२'}, [ridge, lump]],
        [{reference: 'CHQ 004512', customerId: co.customerId}, [lump]],
        [{reference: '004512'}, []],
    ];
    for (const [input, payments] of expected) {
        assert.deepEqual(await found(input), idsOf(payments), JSON.stringify(input));
    }
});
