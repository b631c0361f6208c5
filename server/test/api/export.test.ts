import assert from 'node:assert/strict';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {DAY_MS, MINUTE_MS} from '@feed-erp/domain';
import {readXlsx} from 'hucre/xlsx';
import {migrate} from '../../src/db/migrate';
import {openSqlite} from '../../src/db/sqlite';
import {MIGRATIONS} from '../../src/migrations';
import {accepted, invalidAt, refused, userOf} from '../support/client';
import {PASSWORD, testCompany} from '../support/company';
import {csvFile} from '../support/scene';
import {serverOn, testServer} from '../support/server';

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

const sum = rows => rows.reduce((total, [figure]) => total + figure, 0);
const exported = async ({admin}, from = '2020-01-01', to = '2040-01-01') =>
    sheetsOf(await admin.run('downloadExport', {from, to}));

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
    const sheets = await exported(co);
    assert.deepEqual([sum(sheets.Orders('Quantity')), sum(sheets['Dispatches and returns']('Sent'))], [480, 480]);
});

test("every line has its order's facts, and its own SKU, weight and terms", async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(99, {sku: '007', bagWeightKg: 50});
    const lick = await co.addProduct(99, {sku: 'LICK'});
    const lines = [
        {productId: feed.id, quantity: 11, freeQty: 1, unitDiscount: 20},
        {productId: lick.id, quantity: 11},
    ];
    const order = await accepted(co.book([], {lines, discount: 50, freight: 300}));
    await accepted(co.dispatch(order, [[feed, 4]], {collected: true, vehicleNo: undefined}));

    const sheets = await exported(co);
    const facts = [order.number, 'Lake Dairy', 'Lakeside', 'Sales Executive', 'Central'];
    assert.deepEqual(sheets.Orders('Order', 'Customer', 'Town', 'Sales Executive', 'Warehouse'), [facts, facts]);
    assert.deepEqual(
        sheets.Orders(
            'SKU',
            'Kg ordered',
            'Price',
            'Unit discount',
            'Of which free',
            'Line total',
            'Freight',
            'Order total',
        ),
        [
            ['007', 550, 250, 20, 1, 2300, 300, 5300],
            ['LICK', null, 250, null, null, 2750, null, null],
        ],
    );
    assert.deepEqual(sheets['Dispatches and returns']('Town', 'Warehouse', 'Vehicle', 'SKU', 'Kg sent'), [
        ['Lakeside', 'Central', 'Collected', '007', 200],
    ]);
});

test('receipts and transfers are listed by the day on which they were decided', async () => {
    server.clock.set('2028-05-01T06:00:00.000Z');
    const co = await testCompany(server);
    const feed = await co.addProduct(100, {sku: 'CS', bagWeightKg: 50});
    const warehouseId = await co.addWarehouse();
    const {id, lines} = await accepted(
        co.expect([[feed, 30]], {warehouseId, fromWarehouseId: co.warehouseId, supplier: undefined}),
    );
    await co.wait(DAY_MS);
    await accepted(co.expect([[feed, 7]]));
    await co.admin.run('rejectReceipt', {id: (await accepted(co.expect([[feed, 8]]))).id, reason: 'Wet'});
    server.clock.advance(MINUTE_MS);
    await co.admin.run('confirmReceipt', {id, lines: [{receiptLineId: lines[0].id, receivedQty: 29}]});

    const columns = ['Kind', 'From', 'Warehouse', 'Status', 'SKU', 'Expected', 'Received', 'Kg received', 'Reason'];
    const on = async day => (await exported(co, day, day))['Receipts and transfers'](...columns);
    assert.deepEqual(await on('2028-05-01'), [
        ['Receipt', 'Feed Mill', 'Central', 'Confirmed', 'CS', 100, 100, 5000, null],
    ]);
    assert.deepEqual(await on('2028-05-02'), [
        ['Receipt', 'Feed Mill', 'Central', 'Pending', 'CS', 7, null, null, null],
        ['Receipt', 'Feed Mill', 'Central', 'Rejected', 'CS', 8, null, null, 'Wet'],
        ['Transfer', 'Central', 'Riverside', 'Confirmed', 'CS', 30, 29, 1450, null],
    ]);
});

test("nothing done in February changes January's Day book", async () => {
    // The company's last moment of January.
    server.clock.set('2029-01-31T18:29:59.999Z');
    const [co, other] = [await testCompany(server), await testCompany(server)];
    const {admin, sales, customerId} = co;
    await other.usualOrder();
    const {feed, order} = await co.usualOrder({freight: 100});
    const unwanted = await accepted(co.book([[feed, 2]]));
    await accepted(co.dispatch(order, [[feed, 20]]));
    const cheque = await accepted(co.pay(order, 4000, {method: 'cheque', reference: '004417'}));
    const leaver = await co.addCustomer({name: 'Hill Farm', openingBalance: 700}, admin);
    await co.addCustomer({name: 'Vale Farm', phone: null, openingBalance: -50}, admin);
    const dayBook = async (from, to) =>
        (await exported(co, from, to))['Day book']('Date', 'Customer', 'Entry', 'Note', 'By', 'Amount');

    const january = await dayBook('2029-01-01', '2029-01-31');
    assert.deepEqual(
        january,
        [
            ['Lake Dairy', `${order.number} booked`, '40 bags Calf Starter · Freight ₹100', 'Sales Executive', 10_100],
            ['Lake Dairy', `${unwanted.number} booked`, null, 'Sales Executive', 500],
            ['Lake Dairy', `Payment on ${order.number}`, 'Cheque · 004417', 'Sales Executive', -4000],
            ['Hill Farm', 'Opening balance', null, 'Administrator', 700],
            ['Vale Farm', 'Opening advance', null, 'Administrator', -50],
        ].map(row => [new Date('2029-01-31T23:59:59Z'), ...row]),
    );

    server.clock.advance(1);
    await admin.run('changeCustomer', {id: customerId, name: 'Lake Diary'});
    await admin.run('changeCustomer', {id: customerId, name: 'Lake Foods'});
    await admin.run('importCustomers', {file: csvFile('Name', 'VALE FARM')});
    await admin.run('changeProfile', {name: 'Owner'});
    await admin.run('changeProduct', {id: feed.id, name: 'Calf Grower', price: 300});
    await admin.run('reversePayment', {id: cheque.id, reason: 'Bounced'});
    await accepted(co.takeBack(order, [[feed, 4]]), 200);
    await accepted(co.amend(order, [[feed, 30]]), 200);
    await accepted(co.close(order), 200);
    await accepted(co.cancel(unwanted), 200);
    await admin.run('changeCustomer', {id: leaver.id, name: 'Gone', openingBalance: 0});
    await admin.run('deleteCustomer', {id: leaver.id});
    server.clock.advance(MINUTE_MS);
    await admin.run('changeCustomer', {id: customerId, name: 'Lake Group'});
    const {code} = await admin.run('issueResetCode', {id: sales.member.id});
    await server.guest.run('redeemCode', {code, password: PASSWORD, name: 'Field Officer'});

    assert.deepEqual(await dayBook('2029-01-01', '2029-01-31'), january);
    assert.deepEqual(
        (await dayBook('2029-02-01', '2029-02-28')).map(row => row.slice(1)),
        [
            ['Lake Foods', 'Payment reversed', 'Cheque · 004417 · Bounced', 'Owner', 4000],
            ['Lake Foods', `Return on ${order.number}`, 'Calf Starter 40 → 36 bags', 'Warehouse Manager', -1000],
            ['Lake Foods', `${order.number} changed`, 'Calf Starter 36 → 30 bags', 'Sales Executive', -1500],
            ['Lake Foods', `${order.number} closed`, 'Calf Starter 30 → 16 bags', 'Owner', -3500],
            ['Lake Foods', `${unwanted.number} cancelled`, null, 'Sales Executive', -500],
            ['Gone', 'Opening balance corrected', null, 'Owner', -700],
        ],
    );
});

test('more rows of one moment, or lines of a few orders, than are read at once are all there', async () => {
    const co = await testCompany(server);
    const numbered = (count, rest) => Array.from({length: count}, (_, index) => `No ${index},${rest}`);
    await co.admin.run('importCustomers', {file: csvFile('Name,Balance', ...numbered(1100, '1'))});
    await co.admin.run('importProducts', {
        warehouseId: co.warehouseId,
        file: csvFile('Name,Price,Stock', ...numbered(200, '10,5')),
    });
    const lines = (await co.admin.all('listProducts')).map(product => [product, 1]);
    for (let count = 0; count < 3; count += 1) {
        await accepted(co.book(lines));
    }
    const sheets = await exported(co);
    assert.deepEqual(
        [
            sheets.Orders('Line total'),
            sheets.Orders('Order total'),
            sheets['Day book']('Amount'),
            sheets.Balances('Owes'),
            sheets['Receipts and transfers']('Received'),
        ].map(sum),
        [6000, 6000, 7100, 7100, 1000],
    );
});

async function exportWhileBooking(on) {
    const co = await testCompany(on);
    const feed = await co.addProduct(100_000, {price: 1});
    await accepted(co.book([[feed, 1]]));
    const {longRead} = on.store;
    let booked = 1;
    // A colleague's booking is saved after each query of the export.
    const interruption = {
        transformQuery: ({node}) => node,
        async transformResult({result}) {
            await accepted(co.book([[feed, 1]]));
            booked += 1;
            return result;
        },
    };
    on.store.longRead = work => longRead(db => work(db.withPlugin(interruption)));
    const sheets = await exported(co).finally(() => (on.store.longRead = longRead));
    assert.deepEqual(
        [
            sheets.Orders('Order total'),
            sheets['Day book']('Amount'),
            sheets.Balances('Owes'),
            sheets.Stock('Reserved'),
        ].map(sum),
        [1, 1, 1, 1],
    );
    assert.ok(booked > 10);
    await co.assertStock(feed, 100_000, booked);
}

test('all sheets show one moment, and bookings are saved meanwhile', () => exportWhileBooking(server));

test('the same holds for a SQLite file', async t => {
    const folder = mkdtempSync(join(tmpdir(), 'feed-erp-test-'));
    const store = openSqlite(join(folder, 'books.sqlite'), {watched: true});
    await migrate(store, MIGRATIONS);
    const onFile = await serverOn(store);
    t.after(() => onFile.close().then(() => rmSync(folder, {recursive: true})));
    await exportWhileBooking(onFile);
});

test("users' text stays text", async () => {
    const co = await testCompany(server);
    const names = ['=SUM(A1)', '@A1', '-5', '1e5', 'TRUE', '</v>&amp;', 'a_x0041_x0042_', '$& \uFFFF', 'श्री 🐄'];
    for (const name of names) {
        await co.addCustomer({name, openingBalance: 1}, co.admin);
    }
    assert.deepEqual((await exported(co))['Day book']('Customer').flat(), names);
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
