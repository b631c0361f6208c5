import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {accepted, type Answer, CHECKED, idsOf, outcomes, together, type User} from '../support/client';
import {companyFields, type Line, newEmail, PASSWORD, testCompany} from '../support/company';
import {eitherWay} from '../support/races';
import {csvFile} from '../support/scene';
import {testServer} from '../support/server';

const server = await testServer();

test('the last bags go to as many as they cover, numbered without gaps', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(70);
    const answers = await together(24, () => co.book([[feed, 10]]));
    assert.deepEqual(outcomes(answers), {201: 7, insufficient_stock: 17});
    const numbers = answers.flatMap(({body}) => body.number ?? []).sort();
    assert.deepEqual(
        numbers,
        [1, 2, 3, 4, 5, 6, 7].map(serial => `SO-2027-0000${serial}`),
    );
    await co.assertStock(feed, 70, 70);
});

test('bookings and receipts that name products in opposite orders all go through', async () => {
    const co = await testCompany(server);
    const lines: Line[] = [
        [await co.addProduct(100), 1],
        [await co.addProduct(100), 1],
    ];
    const answers = await together<object>(24, index =>
        (index % 3 ? co.book : co.receive)(index % 2 ? lines : lines.toReversed()),
    );
    assert.deepEqual(outcomes(answers as never), {201: 24});
    await co.assertStock(lines[0]![0], 108, 16);
});

test('one request id sent many times at once is one order', async () => {
    const co = await testCompany(server);
    const [feed, clientRequestId] = [await co.addProduct(10), randomUUID()];
    const answers = await together(16, () => co.book([[feed, 10]], {clientRequestId}));
    assert.deepEqual(outcomes(answers), {201: 1, 200: 15});
    assert.equal(new Set(idsOf(answers.map(answer => answer.body))).size, 1);
});

test('one event that two people enter at once is one record, which the other is shown', async () => {
    const co = await testCompany(server);
    const people = [co.admin, await co.hire('admin')];
    await eitherWay(async both => {
        const [feed, bran] = [await co.addProduct(100), await co.addProduct(0)];
        const {id: customerId} = await co.addCustomer();
        const money = {customerId, method: 'cash', ...CHECKED};
        const events: ((by: User) => Promise<Answer<{id: string}>>)[] = [
            by => by.send('recordPayment', {...money, amount: 900}),
            by => by.send('recordRefund', {...money, amount: 200}),
            by => co.book([[feed, 40]], {customerId, ...CHECKED}, by),
            by => co.receive([[bran, 200]], {reference: 'none', ...CHECKED}, by),
            by => by.send('createCustomer', {name: `Neighbour of ${customerId}`, ...CHECKED}),
        ];
        for (const enter of events) {
            const answers = await both(...people.map(by => () => enter(by)));
            assert.deepEqual(outcomes(answers), {201: 1, possible_duplicate: 1});
            assert.deepEqual(
                answers.flatMap(({body}) => body.duplicateIds ?? []),
                answers.flatMap(({body}) => body.id ?? []),
            );
        }
        await co.assertStock(feed, 100, 40);
        await co.assertStock(bran, 200, 0);
        assert.equal((await co.admin.run('getCustomer', {id: customerId})).credit, '700.00');
    });
});

test('one count that is entered many times at once moves the stock once', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(100);
    assert.deepEqual(outcomes(await together(8, () => co.adjust(feed, -5, {expectedOnHand: 100}))), {
        201: 1,
        changed: 7,
    });
    await co.assertStock(feed, 95, 0);
});

test('of several dispatches of the same goods, one goes and the rest see a stock error', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const answers = await together(8, index => co.dispatch(order, [[feed, 40]], {}, index % 2 ? co.admin : co.manager));
    assert.deepEqual(outcomes(answers), {201: 1, insufficient_stock: 7});
    await co.assertStock(feed, 60, 0);
});

test('a cancel and a dispatch never both succeed', async () => {
    const co = await testCompany(server);
    await eitherWay(async both => {
        const {feed, order} = await co.usualOrder();
        const [cancel, dispatch] = await both<{status: number}>(
            () => co.cancel(order),
            () => co.dispatch(order, [[feed, 10]]),
        );
        const cancelled = cancel?.status === 200;
        assert.deepEqual([cancel?.status, dispatch?.status], cancelled ? [200, 409] : [409, 201]);
        await (cancelled ? co.assertStock(feed, 100, 0) : co.assertStock(feed, 90, 30));
    });
});

test('bookings at once do not slip past the credit limit together', async () => {
    const co = await testCompany(server);
    const {id: customerId} = await co.addCustomer({creditLimit: 750});
    const feeds = await together(10, () => co.addProduct(1));
    const answers = await Promise.all(feeds.map(feed => co.book([[feed, 1]], {customerId})));
    assert.deepEqual(outcomes(answers), {201: 3, credit_limit: 7});
});

test('payments at once never pass the total', async () => {
    const co = await testCompany(server);
    const {order} = await co.usualOrder();
    assert.deepEqual(outcomes(await together(10, () => co.pay(order, 3000))), {201: 3, overpayment: 7});
    assert.equal(await co.outstanding(), '1000.00');
});

test('a receipt confirmed twice at once adds its stock once', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(0);
    const {id, lines} = await accepted(co.expect([[feed, 10]]));
    const counted = {id, lines: [{receiptLineId: lines[0]?.id, receivedQty: 10}]};
    assert.deepEqual(outcomes(await together(6, () => co.manager.send('confirmReceipt', counted))), {
        200: 1,
        wrong_state: 5,
    });
    await co.assertStock(feed, 10, 0);
});

test('the last two Administrators cannot both step down, or remove each other', async () => {
    for (const [target, change, refusal] of [
        [0, {role: 'sales'}, 'wrong_state'],
        [1, {active: false}, 'member_inactive'],
    ] as const) {
        const co = await testCompany(server);
        const admins = [co.admin, await co.hire('admin')];
        const answers = await together(2, index =>
            admins[index]!.send('changeMember', {id: admins[(index + target) % 2]?.member.id, ...change}),
        );
        assert.deepEqual(outcomes(answers), {200: 1, [refusal]: 1});
    }
});

test('a customer is either deleted or booked for, never both', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(100);
    await eitherWay(async both => {
        const {id} = await co.addCustomer();
        const [removal, booking] = await both<{status: number}>(
            () => co.sales.send('deleteCustomer', {id}),
            () => co.book([[feed, 1]], {customerId: id}),
        );
        assert.deepEqual([removal?.status, booking?.status], removal?.status === 204 ? [204, 404] : [409, 201]);
    });
});

test('a product is either deleted or received, never both', async () => {
    const co = await testCompany(server);
    await eitherWay(async both => {
        const feed = await co.addProduct(0);
        const [removal, receipt] = await both<{status: number}>(
            () => co.admin.send('deleteProduct', {id: feed.id}),
            () => co.receive([[feed, 1]]),
        );
        assert.deepEqual([removal?.status, receipt?.status], removal?.status === 204 ? [204, 404] : [409, 201]);
    });
});

test('a code, an e-mail and a SKU each go to one of those who ask at once', async () => {
    const co = await testCompany(server);
    const {code} = await co.admin.run('createInvite', {email: newEmail(), role: 'sales'});
    const redeem = () => server.guest.send('redeemCode', {code, password: PASSWORD});
    assert.deepEqual(outcomes(await together(4, redeem)), {200: 1, not_found: 3});
    const fields = companyFields();
    assert.deepEqual(outcomes(await together(4, () => server.guest.send('createCompany', fields))), {
        201: 1,
        duplicate: 3,
    });
    const product = {name: 'Bran', sku: 'B1', unit: 'bag', price: 1, reorderLevel: 0};
    assert.deepEqual(outcomes(await together(4, () => co.admin.send('createProduct', product))), {
        201: 1,
        duplicate: 3,
    });
});

test('warehouses of one name, asked for at once, are one', async () => {
    const co = await testCompany(server);
    const answers = await together(4, index => co.admin.send('createWarehouse', {name: index % 2 ? 'Annex' : 'ANNEX'}));
    assert.deepEqual(outcomes(answers), {201: 1, duplicate: 3});
});

test('of two changes of a password at once, one stands and the other is refused', async () => {
    const {sales} = await testCompany(server);
    const passwords = ['first new password', 'second new password'];
    const changes = await together(2, index =>
        server.guest.send('changePassword', {
            refreshToken: sales.refreshToken,
            currentPassword: PASSWORD,
            newPassword: passwords[index],
        }),
    );
    const signIns = await together(2, index =>
        server.guest.send('signIn', {email: sales.member.email, password: passwords[index]}),
    );
    const succeeded = ({status}: {status: number}) => status < 300;
    assert.equal(changes.filter(succeeded).length, 1);
    assert.deepEqual(signIns.map(succeeded), changes.map(succeeded));
});

test('a write and its withdrawal are told the same', async () => {
    const co = await testCompany(server);
    await eitherWay(async both => {
        const [feed, clientRequestId] = [await co.addProduct(10), randomUUID()];
        const [write, withdrawal] = await both(
            () => co.book([[feed, 1]], {clientRequestId}),
            () => co.book([[feed, 1]], {clientRequestId, withdraw: true}),
        );
        const saved = write?.status === 201;
        assert.deepEqual([write?.status, withdrawal?.status], saved ? [201, 200] : [409, 409]);
        await co.assertStock(feed, 10, Number(saved));
    });
});

test('one file imported several times at once adds its rows, balances and stock once', async () => {
    const co = await testCompany(server);
    const files = {
        importCustomers: {file: csvFile('Name,Balance', 'Ford Farm,500', 'Hill Dairy,250')},
        importProducts: {file: csvFile('Name,Price,Stock', 'Bran,900,5', 'Mash,800,7'), warehouseId: co.warehouseId},
    };
    for (const name of ['importCustomers', 'importProducts'] as const) {
        const results = await together(4, () => co.admin.run(name, files[name]));
        assert.deepEqual(results.map(result => result.added).sort(), [0, 0, 0, 2]);
    }
    assert.equal((await co.admin.run('getDashboard')).unpaidBalance, '750.00');
    assert.deepEqual(
        (await co.admin.all('listStock')).map(row => row.onHand),
        ['5.00', '7.00'],
    );
});
