import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS, MINUTE_MS} from '@feed-erp/domain';
import {readXlsx} from 'hucre/xlsx';
import {accepted, invalidAt, refused, userOf} from '../support/client';
import {testCompany} from '../support/company';
import {testServer} from '../support/server';

const server = await testServer();

async function sheetsOf(bytes) {
    const {sheets} = await readXlsx(bytes);
    assert.ok(sheets.every(({cells}) => [...(cells?.values() ?? [])].every(cell => !cell.formula)));
    return Object.fromEntries(
        sheets.map(({name, rows: [headers, ...rows]}) => [
            name,
            (...columns: string[]) => rows.map(row => columns.map(column => row[headers.indexOf(column)])),
        ]),
    );
}

test("a span's trade is exported in the company's zone, with the screens' totals", async () => {
    // A minute before the company's 11 March.
    server.clock.set('2027-03-10T18:29:00.000Z');
    const co = await testCompany(server);
    const {admin, sales, customerId} = co;
    await admin.run('changeCustomer', {id: customerId, name: '=1+1 <&> "Dairy"', openingBalance: 700});
    const [feed, mix] = [
        await co.addProduct(95, {bagWeightKg: 50}),
        await co.addProduct(30, {name: '+Mix', unit: 'kg', price: 80}),
    ];
    await accepted(co.book([[feed, 1]]));
    server.clock.advance(2 * MINUTE_MS);
    const order = await accepted(
        co.book(
            [
                [feed, 40],
                [mix, 12.5],
            ],
            {discount: 1100},
        ),
    );
    await accepted(co.cancel(await accepted(co.book([[feed, 2]]))), 200);
    await accepted(co.undo(await accepted(co.dispatch(order, [[feed, 5]]))), 200);
    await accepted(
        co.dispatch(order, [
            [feed, 20],
            [mix, 12.5],
        ]),
    );
    await accepted(
        co.takeBack(order, [], {lines: [{orderLineId: order.lines[0].id, quantity: 4, damagedQty: 1}]}),
        200,
    );
    await accepted(co.pay(order, 4000, {reference: '007'}));
    await admin.run('reversePayment', {id: (await accepted(co.pay(order, 99))).id, reason: 'Bounced'});

    const {body, headers} = await admin.send('downloadExport', {from: '2027-03-11', to: '2027-03-11'});
    assert.equal(headers['content-disposition'], 'attachment; filename="feed-erp-2027-03-11-to-2027-03-11.xlsx"');
    const sheets = await sheetsOf(body);
    const [at, seller] = [new Date('2027-03-11T00:01:00Z'), sales.member.name];
    assert.deepEqual(sheets.Orders('Date', 'Order', 'Customer', 'Sales Executive')[0], [
        at,
        order.number,
        '=1+1 <&> "Dairy"',
        seller,
    ]);
    assert.deepEqual(sheets.Orders('Status', 'Product', 'Quantity', 'Line total', 'Discount', 'Order total'), [
        ['Partially Dispatched, Part returned', 'Calf Starter', 36, 9000, 1000, 9000],
        ['Partially Dispatched, Part returned', '+Mix', 12.5, 1000, null, null],
        ['Cancelled', 'Calf Starter', null, null, null, null],
    ]);
    assert.deepEqual(sheets['Dispatches and returns']('Dispatch', 'Product', 'Sent', 'Kg sent', 'Returned'), [
        ['DN-2027-00001 (undone)', 'Calf Starter', null, null, null],
        ['DN-2027-00002', 'Calf Starter', 20, 1000, null],
        ['DN-2027-00002', '+Mix', 12.5, 12.5, null],
        ['Return', 'Calf Starter', null, null, 4],
    ]);
    assert.deepEqual(sheets.Payments('Reference', 'Collected by', 'Amount', 'Reversed amount', 'Reason'), [
        ['007', seller, 4000, null, null],
        [null, seller, null, 99, 'Bounced'],
    ]);
    assert.deepEqual(sheets.Stock('Product', 'On hand', 'Reserved', 'Available'), [
        ['+Mix', 17.5, 0, 17.5],
        ['Calf Starter', 78, 21, 57],
    ]);
    const {bookedToday, dispatchedTodayKg, unpaidBalance} = await admin.run('getDashboard');
    assert.deepEqual([bookedToday, dispatchedTodayKg, unpaidBalance], ['9000.00', '1012.50', '5950.00']);
    assert.deepEqual(sheets.Balances('0–30 days', 'Over 90 days', 'Outstanding', 'Owes'), [[5250, 700, 5950, 5950]]);
});

test('what is due moves to the next column on its 31st, 61st and 91st day', async () => {
    const co = await testCompany(server);
    await co.usualOrder();
    const columns = [];
    for (const days of [30, 1, 29, 1, 29, 1]) {
        await co.wait(days * DAY_MS);
        const {Balances} = await sheetsOf(await co.admin.run('downloadExport', {from: '1900-01-01', to: '9999-12-31'}));
        columns.push(Balances('0–30 days', '31–60 days', '61–90 days', 'Over 90 days')[0].indexOf(10_000));
    }
    assert.deepEqual(columns, [0, 1, 1, 2, 2, 3]);
});

test('a long span has every line once', async () => {
    const co = await testCompany(server);
    const [feed, mash] = [await co.addProduct(999), await co.addProduct(999)];
    for (let count = 0; count < 160; count += 1) {
        const lines = [
            [feed, 1],
            [mash, 2],
        ];
        await accepted(co.dispatch(await accepted(co.book(lines)), lines));
    }
    const sheets = await sheetsOf(await co.admin.run('downloadExport', {from: '2027-01-01', to: '2029-01-01'}));
    const sum = rows => rows.reduce((total, [figure]) => total + figure, 0);
    assert.deepEqual([sum(sheets.Orders('Quantity')), sum(sheets['Dispatches and returns']('Sent'))], [480, 480]);
});

test('a link works for two minutes, for workbooks alone, and takes no other token', async () => {
    const {admin} = await testCompany(server);
    const {guest} = server;
    const days = {from: '2027-01-01', to: '2027-01-31'};
    const {token} = await admin.run('getDownloadToken');
    await accepted(guest.send('downloadExport', {...days, token}), 200);
    await refused(guest.send('downloadExport', {...days, token: admin.accessToken}), 'unauthenticated');
    await refused(guest.send('listCustomers', {token}), 'unauthenticated');
    await refused(userOf(server.app, {...admin, accessToken: token}).send('getProfile'), 'unauthenticated');
    server.clock.advance(2 * MINUTE_MS + 1_000);
    await refused(guest.send('downloadExport', {...days, token}), 'unauthenticated');
    await invalidAt(admin.send('downloadExport', {...days, from: '2027-02-01'}), 'to');
    await invalidAt(admin.send('downloadExport', {...days, from: '2027-02-30'}), 'from');
});
