import assert from 'node:assert/strict';
import {test} from 'node:test';
import {runEndpoint} from '../../src/services/execute';
import {accepted, idsOf, invalidAt, namesOf, refused} from '../support/client';
import {testCompany} from '../support/company';
import {testServer} from '../support/server';

const server = await testServer();

test('text is trimmed, blank is missing, and coordinates are optional and can be cleared', async () => {
    const co = await testCompany(server);
    await invalidAt(co.sales.send('createCustomer', {name: ' \t', phone: '55555', locality: 'Ford'}), 'name');
    const {id, name, lat, lng, creditLimit} = await co.addCustomer({name: "  O'Farm; drop table orders  "});
    assert.deepEqual([name, lat, lng, creditLimit], ["O'Farm; drop table orders", null, null, null]);
    const located = await co.sales.run('changeCustomer', {id, lat: 18.520431, lng: -73});
    assert.deepEqual([located.name, located.lat, located.lng], [name, 18.520431, -73]);
    assert.deepEqual(await co.sales.run('changeCustomer', {id, lat: null, lng: null}), {...located, lat, lng});
});

test('Sales reads and books for any customer, but edits and deletes only their own', async () => {
    const co = await testCompany(server);
    const [colleague, {id}] = [await co.hire('sales'), await co.addCustomer()];
    await refused(colleague.send('changeCustomer', {id, name: 'Taken'}), 'forbidden');
    await refused(colleague.send('deleteCustomer', {id}), 'forbidden');
    await accepted(co.book([[await co.addProduct(1), 1]], {}, colleague));
    assert.equal((await co.admin.run('changeCustomer', {id, name: 'Renamed'})).createdBy, co.sales.member.id);
    await accepted(co.sales.send('deleteCustomer', {id}), 204);
    await refused(co.sales.send('getCustomer', {id}), 'not_found');
});

test('even a cancelled order stops its customer being deleted, and an edit keeps the balance', async () => {
    const co = await testCompany(server);
    const {order} = await co.usualOrder();
    assert.equal((await co.sales.run('changeCustomer', {id: co.customerId, name: 'New'})).outstanding, '10000.00');
    await accepted(co.cancel(order), 200);
    await refused(co.sales.send('deleteCustomer', {id: co.customerId}), 'in_use');
});

test("a customer's usual products come most often ordered first", async () => {
    const co = await testCompany(server);
    const detail = () => co.sales.run('getCustomer', {id: co.customerId});
    assert.deepEqual([(await detail()).hasOrders, (await detail()).usualProductIds], [false, []]);
    const [once, twice] = [await co.addProduct(9), await co.addProduct(9)];
    for (const feed of [twice, twice, once]) {
        await accepted(co.book([[feed, 1]]));
    }
    assert.deepEqual([(await detail()).hasOrders, (await detail()).usualProductIds], [true, idsOf([twice, once])]);
});

test('search ignores case, Latin accents and spacing of phones; vowel signs, % and _ count', async () => {
    const co = await testCompany(server);
    for (const name of ['Café Poultry', 'कमल डेयरी', 'कमाल डेयरी', '100% Feeds', 'A_B Traders', 'AxB Traders']) {
        await co.addCustomer({name, phone: '11111', locality: 'Ford'});
    }
    const expected = {
        CAFE: ['Café Poultry'],
        'ford oultr': ['Café Poultry'],
        कमाल: ['कमाल डेयरी'],
        '%': ['100% Feeds'],
        a_b: ['A_B Traders'],
        traders: ['A_B Traders', 'AxB Traders'],
        '+91 987 654-3987': ['Lake Dairy'],
        nobody: [],
    };
    for (const [q, names] of Object.entries(expected)) {
        assert.deepEqual(namesOf(await co.sales.all('listCustomers', {q, limit: 1})), names, q);
    }
});

test('search follows edits and deletes at once, and keeps to its own company', async () => {
    const [co, other] = [await testCompany(server), await testCompany(server)];
    const found = async (q: string) => idsOf(await co.sales.all('listCustomers', {q}));
    assert.deepEqual(await found('lake'), [co.customerId]);
    await co.sales.run('changeCustomer', {id: co.customerId, name: 'Ridge Farm', locality: 'Ridge'});
    assert.deepEqual([await found('lake'), await found('ridge')], [[], [co.customerId]]);
    const ids = [co.customerId, other.customerId].join();
    assert.deepEqual(idsOf(await co.sales.all('listCustomers', {ids})), [co.customerId]);
    await co.sales.run('deleteCustomer', {id: co.customerId});
    assert.deepEqual(await found('ridge'), []);
});

test('the directory gives only what changed since last time, with deletes', async () => {
    const co = await testCompany(server);
    const sync = (since?: string) => co.sales.run('syncDirectory', {since});
    const first = await sync();
    assert.deepEqual([namesOf(first.items), first.restart, first.more], [['Lake Dairy'], false, false]);
    await co.usualOrder();
    assert.deepEqual(await sync(first.since), {...first, items: []});

    const [kept, gone] = [await co.addCustomer({name: 'Kept'}), await co.addCustomer({name: 'Gone'})];
    await co.sales.run('changeCustomer', {id: co.customerId, name: 'Edited'});
    await co.sales.run('changeCustomer', {id: kept.id, name: 'Kept Twice'});
    await co.sales.run('deleteCustomer', {id: gone.id});
    const next = await sync(first.since);
    assert.deepEqual([namesOf(next.items), next.removedIds], [['Edited', 'Kept Twice'], [gone.id]]);
});

test("the directory gives the balances that changed since last time, and no other company's", async () => {
    const [co, other] = [await testCompany(server), await testCompany(server)];
    const quiet = await co.addCustomer({name: 'Quiet Farm', creditLimit: 500, openingBalance: -70}, co.admin);
    await co.usualOrder({customerId: (await co.addCustomer({name: 'Early Farm'})).id});
    server.clock.advance(120_000);
    const {since, balancesSince, items} = await co.sales.run('syncDirectory');
    const {creditLimit, owed} = items.find(({id}) => id === quiet.id)!;
    assert.deepEqual([creditLimit, owed], ['500.00', '-70.00']);

    await co.pay((await co.usualOrder()).order, 4000);
    await other.usualOrder();
    const {balances} = await co.sales.run('syncDirectory', {since, balancesSince});
    assert.deepEqual(balances, [{id: co.customerId, owed: '6000.00'}]);
});

test('the directory restarts for a position from another history, even at a revision that it has', async () => {
    const [co, other] = [await testCompany(server), await testCompany(server)];
    const {since: foreign} = await other.sales.run('syncDirectory');
    for (const since of [foreign, '99.' + co.customerId, 'nonsense']) {
        const {restart, items} = await co.sales.run('syncDirectory', {since});
        assert.deepEqual([restart, idsOf(items)], [true, [co.customerId]]);
    }
});

test('the directory comes 500 at a time, and a page holds 50 unless asked', async () => {
    const co = await testCompany(server);
    for (let count = 0; count < 500; count += 1) {
        const fields = {name: `Dealer ${count}`, phone: '55555', locality: 'Ford'};
        await runEndpoint(server.store, 'createCustomer', fields, {actor: co.sales.member});
    }
    const first = await co.sales.run('syncDirectory');
    const second = await co.sales.run('syncDirectory', {since: first.since});
    assert.deepEqual(
        [first.items.length, first.more, namesOf(second.items), second.more],
        [500, true, ['Dealer 499'], false],
    );
    assert.equal((await co.sales.run('listCustomers')).items.length, 50);
    assert.equal(new Set(idsOf(await co.sales.all('listCustomers', {limit: 500}))).size, 501);
});
