import assert from 'node:assert/strict';
import {test} from 'node:test';
import {amountOwed, MINUTE_MS} from '@feed-erp/domain';
import {sql} from 'kysely';
import {newId} from '../../src/db/ids';
import {checkBooks} from '../../src/services/audit';
import {type CustomerToSave, saveCustomers} from '../../src/services/customers/saving';
import {companyOwed} from '../support/accounts';
import {accepted, idsOf, invalidAt, namesOf, refused} from '../support/client';
import {testCompany} from '../support/company';
import {testServer} from '../support/server';

const server = await testServer();

test('a customer needs only a name, and a phone that is given must be whole', async () => {
    const {sales} = await testCompany(server);
    const {id, phone, locality} = await sales.run('createCustomer', {name: 'Walk-in'});
    assert.deepEqual([phone, locality], ['', '']);
    await invalidAt(sales.send('changeCustomer', {id, phone: '12'}), 'phone');
    assert.equal((await sales.run('changeCustomer', {id, phone: '55555', locality: ' '})).phone, '55555');
    assert.equal((await sales.run('changeCustomer', {id, phone: ''})).phone, '');
});

test('a phone number finds its customers by its last ten digits, and no others', async () => {
    const co = await testCompany(server);
    await co.addCustomer({name: 'No phone', phone: ''});
    await co.addCustomer({name: 'Twin', phone: '+91-9876543987'});
    const found = async (phone: string) => namesOf(await co.sales.all('listCustomers', {phone}));
    assert.deepEqual(
        [await found('098765 43987'), await found('43987'), await found('none')],
        [['Lake Dairy', 'Twin'], [], []],
    );
});

test('only an Administrator sets an opening balance or a Sales Executive', async () => {
    const co = await testCompany(server);
    await refused(co.sales.send('createCustomer', {name: 'A', openingBalance: 5}), 'forbidden');
    await refused(co.sales.send('createCustomer', {name: 'A', salesMemberId: co.admin.member.id}), 'forbidden');
    await invalidAt(co.admin.send('createCustomer', {name: 'A', salesMemberId: co.manager.member.id}), 'salesMemberId');
    const stranger = (await testCompany(server)).sales.member.id;
    await refused(co.admin.send('createCustomer', {name: 'A', salesMemberId: stranger}), 'not_found');

    const made = await co.addCustomer({openingBalance: '-1,500', salesMemberId: co.sales.member.id}, co.admin);
    assert.deepEqual(
        [made.openingBalance, made.credit, made.salesMemberName],
        ['-1500.00', '1500.00', 'Sales Executive'],
    );
    await refused(co.sales.send('changeCustomer', {id: made.id, openingBalance: null}), 'forbidden');
    // A client may send back all that it read.
    assert.deepEqual(await co.sales.run('changeCustomer', {...made, name: 'B'}), {...made, name: 'B'});
});

test('a payment or an opening balance stops a customer being deleted', async () => {
    const co = await companyOwed(server);
    const deletable = async (id: string) => (await co.admin.run('getCustomer', {id})).deletable;
    await accepted(co.reverse(await co.collect(5)), 200);
    const {id} = await co.addCustomer({openingBalance: 5}, co.admin);
    for (const each of [co.customerId, id]) {
        assert.equal(await deletable(each), false);
        await refused(co.admin.send('deleteCustomer', {id: each}), 'in_use');
    }
    await co.admin.run('changeCustomer', {id, openingBalance: 0});
    assert.equal(await deletable(id), true);
    await accepted(co.admin.send('deleteCustomer', {id}), 204);
});

test('a change of credit limit records who made it, when and from what', async () => {
    const co = await testCompany(server);
    const {id} = await co.addCustomer({creditLimit: 100});
    const change = async () => (await co.admin.run('getCustomer', {id})).creditLimitChange;
    assert.equal(await change(), null);
    await co.sales.run('changeCustomer', {id, creditLimit: null});
    await co.admin.run('changeCustomer', {id, name: 'Renamed', creditLimit: ''});
    assert.deepEqual(await change(), {byName: 'Sales Executive', at: server.clock.now().toISOString(), from: '100.00'});
});

test("all of a member's customers can be handed over, also after the member has left", async () => {
    const co = await testCompany(server);
    const [{id}, successor] = [co.sales.member, await co.hire('sales')];
    const count = async (member: string) => (await co.admin.run('countCustomersOf', {id: member})).count;
    await co.addCustomer();
    await co.addCustomer({}, co.admin);
    await refused(co.sales.send('handOverCustomers', {id, toMemberId: successor.member.id}), 'forbidden');
    await co.admin.run('changeMember', {id, active: false});
    await invalidAt(co.admin.send('handOverCustomers', {id: co.admin.member.id, toMemberId: id}), 'toMemberId');
    assert.equal(await count(id), 2);
    const handOver = (expectedCount?: number) =>
        co.admin.send('handOverCustomers', {id, toMemberId: successor.member.id, expectedCount});
    assert.match((await refused(handOver(1), 'changed')).detail, /from 1 to 2/);
    await accepted(handOver(2), 200);
    assert.match((await refused(handOver(2), 'changed')).detail, /^Nothing to hand over/);
    await accepted(handOver(), 200);
    assert.deepEqual([await count(id), await count(successor.member.id), await count(co.admin.member.id)], [0, 2, 1]);
    assert.equal((await successor.run('changeCustomer', {id: co.customerId, locality: 'Ford'})).createdBy, id);
});

test('those who owe come largest first, net of credit, with their oldest due', async () => {
    const co = await companyOwed(server, 100);
    server.clock.advance(MINUTE_MS);
    const oldestUnpaid = await accepted(co.book([[co.feed, 300]]));
    await accepted(co.dispatch(oldestUnpaid, [[co.feed, 300]]));
    server.clock.advance(MINUTE_MS);
    await accepted(co.book([[co.feed, 200]]));
    await accepted(co.pay(co.orders[0]!, 100));
    await accepted(co.cancel(co.orders[0]!), 200);
    const others = [];
    for (const openingBalance of [450, 70, 70, 0, -5]) {
        others.push(await co.addCustomer({openingBalance}, co.admin));
    }
    const debtors = await co.admin.all('listDebtors', {limit: 1});
    assert.deepEqual(idsOf(debtors), [others[0]?.id, co.customerId, others[2]?.id, others[1]?.id]);
    assert.deepEqual(
        debtors.slice(0, 2).map(debtor => debtor.oldestDue),
        [
            {kind: 'opening', at: others[0]?.createdAt},
            {kind: 'order', at: oldestUnpaid.createdAt},
        ],
    );
});

test('the oldest due is the first that credit does not cover, to the last paisa', async () => {
    const co = await companyOwed(server, ...Array(11).fill(10));
    server.clock.advance(MINUTE_MS);
    const latest = await accepted(co.book([[co.feed, 50]]));
    const oldestWith = async (advance: number) => {
        await co.setOpening(-advance);
        return (await co.admin.all('listDebtors', {withCredit: 'true'}))[0]?.oldestDue;
    };
    assert.deepEqual(await oldestWith(109.99), {kind: 'order', at: co.orders[10]?.createdAt});
    assert.deepEqual(await oldestWith(110), {kind: 'order', at: latest.createdAt});
    assert.equal(await oldestWith(160), null);
});

test("Dashboard's sums are those of the list, in which one customer's credit pays for no other's dues", async () => {
    const co = await companyOwed(server, 4000);
    await co.setOpening(-4000);
    for (const openingBalance of [-30, 700, 0, -30, -200]) {
        await co.addCustomer({openingBalance}, co.admin);
    }
    const listed = await co.admin.all('listDebtors', {withCredit: 'true', limit: 1});
    assert.deepEqual(listed.map(amountOwed).map(Number), [700, 0, -30, -30, -200]);
    const {owed, inCredit, unpaidBalance, credit} = await co.admin.run('getDashboard');
    assert.deepEqual([owed, inCredit, unpaidBalance, credit].map(Number), [700, 260, 4700, 4260]);
});

test('a batch of customers is saved with their balances under one event', async () => {
    const co = await testCompany(server);
    const {store, clock} = server;
    const {member, company} = co.admin;
    const added = Array.from({length: 450}, (_, index) => ({
        name: `Dealer ${index}`,
        openingBalance: index % 2 ? '-1.00' : '3.00',
    }));
    const rows = [...added, {id: co.customerId, openingBalance: '25.00'}] as CustomerToSave[];
    const notices: unknown[] = [];
    await store.write(company.id, db => {
        const [now, publish] = [clock.now(), (notice: unknown) => notices.push(notice)];
        return saveCustomers(
            {store, db, now, member, company, publish, action: 'customer.add', newRecordId: newId(now)},
            rows,
        );
    });
    const {unpaidBalance, credit} = await co.admin.run('getDashboard');
    assert.deepEqual([notices.length, unpaidBalance, credit], [1, '700.00', '225.00']);
    assert.equal((await co.sales.run('syncDirectory')).items.length, 451);
    assert.deepEqual(namesOf(await co.sales.all('listCustomers', {q: 'dealer 449'})), ['Dealer 449']);
});

test('the books notice each figure of an account that is out', async () => {
    const co = await companyOwed(server, 100);
    await co.setOpening(10);
    await co.collect(150);
    const ofCustomer = `"customerId" = '${co.customerId}'`;
    const tamperings = [
        ['customers', 'credit', `id = '${co.customerId}'`, /the credit is 40.01/],
        [
            'customers',
            'openingBalance',
            `id = '${co.customerId}'`,
            /the opening balance, orders, refunds and payments give -39.99/,
        ],
        ['payments', 'unallocated', ofCustomer, /the unallocated part of a payment is 40.01/],
        ['allocations', 'amount', `"debtId" = '${co.customerId}'`, /left of the opening balance is 0.00/],
        ['statementEntries', 'balance', ofCustomer, /a balance on the statement is 100.01/],
        ['accountTotals', 'otherDues', `"companyId" = '${co.admin.company.id}'`, /due apart from orders is 0.01/],
    ] as const;
    for (const [table, column, where, fault] of tamperings) {
        const shift = (by: number) =>
            sql.raw(`update "${table}" set "${column}" = "${column}" + ${by} where ${where}`).execute(server.store.db);
        await shift(1);
        const faults = await checkBooks(server.store);
        await shift(-1);
        assert.match(faults.join('\n'), fault);
    }
});
