import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {strToU8, unzipSync, zipSync} from 'fflate';
import {invalidAt, refused} from '../support/client';
import {counts, faultsOf, importer, workbook} from '../support/importer';
import {testServer} from '../support/server';
import {drain, listen} from '../support/socket';

const server = await testServer();

const CLEAN =
    'Name,Phone,Town,Credit limit,Balance\nD’Souza Dairy,00000 00201,Sinnar,"1,00,000","85,000.50"\nकृषि आहार,,,,-1500\n';
const TABS =
    'Name\tPhone\tTown\tCredit limit\tBalance\r\nD’Souza Dairy\t00000 00201\tSinnar\t1,00,000\t85,000.50\r\nकृषि आहार\t\t\t\t-1500';

for (const [form, content] of Object.entries({
    'a clean file': CLEAN,
    'pasted cells': TABS,
    'cells with more commas than tabs': `Feeds, Ltd\n${TABS.replace('-1500', '-1,500\t\t')}`,
    'a byte order mark': `\ufeff${CLEAN}`,
    "Excel's Unicode text": Buffer.from(`\ufeff${TABS}`, 'utf16le'),
    'semicolons and old Mac line ends': TABS.replaceAll('\t', ';').replaceAll('\r\n', '\r'),
    'spaces after the commas': CLEAN.replaceAll(/,(?=["A-Z]|00000)/g, ', '),
    'titles, empty rows, a total and a footer': `Valley Feeds, Nashik\n\n${TABS.replaceAll('\r\n', '\n\t\t\n')}\nGrand Total\t\t\t\t83,500.50\nThank you`,
    'a footer with no total': `${CLEAN}\nGenerated on 5 Jan`,
    'a header repeated by a page break': CLEAN.replace('कृषि', 'Name,Phone,Town,Credit limit,Balance\nकृषि'),
    'other headers, in any case': CLEAN.replace(/.*/, ' PARTY NAME ,mobile no.,Billing-City,CreditLimit (₹),Bal.'),
    'Dr, Cr and a currency': CLEAN.replace('"85,000.50"', '"₹ 85,000.50 Dr"').replace('-1500', '1500 Cr.'),
    'brackets for an advance': CLEAN.replace('-1500', '"(1,500.00)"'),
    'a Dr/Cr column': CLEAN.replace('Balance', 'Balance,Dr/Cr').replace('.50"', '.50",Dr').replace('-1500', '1500,Cr'),
    'a side with no header': CLEAN.replace('Balance', 'Balance,')
        .replace('.50"', '.50",Dr')
        .replace('-1500', '1500,Cr'),
    'a pair of columns': CLEAN.replace('Balance', 'Receivable Balance,Payable Balance').replace('-1500', '0,1500'),
    'an opening and a closing balance': CLEAN.replace('Balance', 'Opening Balance,Closing Balance').replace(
        /,("85|-15)/g,
        ',7,$1',
    ),
    'a header over two rows': await workbook([
        ['Particulars', 'Phone', 'Town', 'Credit', 'Opening Balance', null, 'Closing Balance'],
        [null, null, null, 'Limit', 'Debit', 'Credit', 'Debit', 'Credit'],
        ['D’Souza Dairy', [201, '00000 00000'], 'Sinnar', 100_000, 7, null, 85_000.5],
        ['कृषि आहार', null, null, null, 7, null, null, 1500],
    ]),
    'formulas, and a number format with both sides': await workbook([
        ['Name', 'Phone', 'Town', 'Credit limit', 'Balance'],
        [
            'D’Souza Dairy',
            '00000 00201',
            'Sinnar',
            {formula: '2*50000', result: 100_000.00000000001},
            [-85_000.5, '0.00" Cr";0.00" Dr"'],
        ],
        ['कृषि आहार', null, null, null, [1500, '0.00" Cr";0.00" Dr"']],
    ]),
})) {
    test(`customers read the same from ${form}`, async () => {
        const {customers, listed} = await importer(server);
        const result = await customers(content);
        assert.deepEqual([counts(result), result.balanceTotal], [[2, 0, 0, []], '83500.50']);
        assert.deepEqual(await listed('name', 'phone', 'locality', 'creditLimit', 'outstanding', 'credit'), [
            ['D’Souza Dairy', '00000 00201', 'Sinnar', '100000.00', '85000.50', '0.00'],
            ['कृषि आहार', '', '', null, '0.00', '1500.00'],
        ]);
    });
}

test('a dry run says what was understood and uses up nothing, and a repeat answers as the first did', async () => {
    const {customers, listed, admin} = await importer(server);
    const [content, clientRequestId] = [CLEAN.replace('Balance', 'Balance,GSTIN,Credit'), randomUUID()];
    const preview = await customers(content, {dryRun: true, clientRequestId});
    assert.deepEqual(preview.columns.at(-1), {header: 'Balance', field: 'Opening Balance'});
    assert.deepEqual([preview.saved, preview.ignoredColumns, await listed('name')], [false, ['GSTIN', 'Credit'], []]);
    assert.deepEqual(preview.firstRows, [
        {
            row: 2,
            outcome: 'added',
            name: 'D’Souza Dairy',
            details: ['Sinnar', '00000 00201', 'limit ₹1,00,000', 'owes ₹85,000.50'],
        },
        {row: 3, outcome: 'added', name: 'कृषि आहार', details: ['advance ₹1,500']},
    ]);
    const socket = await listen(admin);
    for (let time = 0; time < 2; time += 1) {
        assert.deepEqual(await customers(content, {clientRequestId}), {...preview, saved: true});
    }
    assert.deepEqual(await drain(admin, socket), [[{type: 'customer.changed'}]]);
    assert.deepEqual(counts(await customers(content)), [0, 0, 2, []]);
});

test('a row updates the one customer that it fits, and takes no balance once they have traded', async () => {
    const co = await importer(server);
    const {customers, listed} = co;
    await customers('Name,Phone,Town\nPatil,00000 00301,Sinnar\nPatil,00000 00302,Yeola');
    const update = `Name,Phone,Town,Balance,Salesman\npatil,+91 0000000301,,50,${co.sales.member.email.toUpperCase()}\nPatil,,Niphad,,`;
    assert.deepEqual(counts(await customers(update)), [1, 1, 0, []]);
    assert.deepEqual(await listed('locality', 'openingBalance', 'salesMemberId'), [
        ['Sinnar', '50.00', co.sales.member.id],
        ['Yeola', '0.00', co.admin.member.id],
        ['Niphad', '0.00', co.admin.member.id],
    ]);
    assert.deepEqual(faultsOf(await customers('Name,Town\nPatil,\nNew,\nPatil,yeola\nnew,Far\nPatil,Yeola')), [
        '2 Name: "Patil": This fits two customers. Give the phone or the town',
        '5 Name: "new": Row 3 is the same customer. If they are two, give each a phone or a town',
        '6 Name: "Patil": Row 4 is the same customer. If they are two, give each a phone or a town',
    ]);

    await co.usualOrder();
    const traded = await customers('Name,Balance\nLake Dairy,999');
    assert.deepEqual([counts(traded), traded.balanceTotal], [[0, 0, 1, []], '0.00']);
    assert.match(traded.notes[0], /already have an order or a payment: row 2/);
});

test('a last customer with only a name is no footer, and a column of "Customer" is no header', async () => {
    const {customers, listed} = await importer(server);
    await customers('Name,Type,Balance\nHill,Customer,5\n\nTotal Feeds');
    assert.deepEqual(await listed('name'), [['Hill'], ['Total Feeds']]);
});

test('every fault is named by row, column and cause, and nothing is saved', async () => {
    const {customers, listed} = await importer(server);
    const rows = [
        'Dealers',
        '',
        'Name,Mobile,Balance,Salesman',
        'Good,,10',
        'A,9.82E+09',
        'B,12',
        'C,,1.000',
        ',0000000208,5',
        'D,,-5 Dr',
        'E,,,Nobody',
        'F,,1,00,000',
    ];
    const faults = faultsOf(await customers(Buffer.from(`${rows.join('\n')}\nJos\u00e9`, 'latin1')));
    [
        /^5 Mobile: "9.82E\+09": The spreadsheet has cut/,
        /^6 Mobile: "12": Enter the full phone/,
        /^7 Balance: .*1.000 is unclear/,
        /^8 Name: Required/,
        /^9 Balance: .*unclear whether/,
        /^10 Salesman: .*No active Sales Executive/,
        /^11 Salesman: The row has more cells/,
        /^11 Salesman: "00"/,
        /^12 Name: .*not in UTF-8/,
    ].forEach((pattern, index) => assert.match(faults[index], pattern));
    assert.deepEqual([faults.length, await listed('name')], [9, []]);

    const cells = [
        ['Name', 'Balance'],
        ['A', {error: '#REF!'}],
        ['B', new Date()],
        ['C', {formula: 'A1'}],
    ];
    assert.deepEqual(
        faultsOf(await customers(await workbook(cells))).map(fault => fault.split('.')[0]),
        ['2 Balance: Has the error #REF!', '3 Balance: Has a date', '4 Balance: Has a formula with no saved result'],
    );
});

test('a quotation mark that is never closed swallows no rows', async () => {
    const {customers, sendCustomers} = await importer(server);
    const {detail} = await invalidAt(sendCustomers('Name,Notes\nA,\nB,"5 inch\nC,\n'), 'file');
    assert.match(detail, /Row 3: A quotation mark/);
    assert.match(faultsOf(await customers('Name,Notes\nA,"5 inch\nB,"x"y\nC,\n'))[0], /^2 Notes: A quotation mark/);
});

test('what is no table is refused with its cause', async () => {
    const {sendCustomers, admin} = await importer(server);
    for (const [content, cause] of [
        ['', /It is empty/],
        ['a,b\n1,2', /No header was found.*Party Name/],
        ['Name,Phone\n', /no rows under it/],
        [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old xls workbook, or has a password/],
        [(await workbook([['Name'], ['A']])).subarray(0, 900), /damaged/],
    ] as const) {
        assert.match((await invalidAt(sendCustomers(content), 'file')).detail, cause);
    }
    await invalidAt(admin.send('importCustomers', {file: 'Name,Phone'}), 'file');
});

test('20,000 rows are taken, and a file past a limit is refused', async () => {
    const {customers, sendCustomers} = await importer(server);
    const names = (count: number) => ['Name', ...Array.from({length: count}, (_, index) => `Dealer ${index}`)];
    assert.equal((await customers(names(20_000).join('\n'), {dryRun: true})).added, 20_000);

    const parts = unzipSync(await workbook([['Name'], ['A']]));
    const withSheet = (rows: string) =>
        zipSync(
            {...parts, 'xl/worksheets/sheet1.xml': strToU8(`<worksheet><sheetData>${rows}</sheetData></worksheet>`)},
            {level: 1},
        );
    const swelling = Buffer.from(withSheet(' '.repeat(40_000_000)));
    const undeclared = Buffer.from(swelling);
    undeclared.writeUInt32LE(0, undeclared.lastIndexOf('xl/worksheets/sheet1.xml') - 22);
    for (const content of [
        names(20_001).join('\n'),
        'x'.repeat(5 * 1024 * 1024 + 1),
        'x'.repeat(6 * 1024 * 1024),
        `Name${',x'.repeat(300)}`,
        withSheet('<row><c><v>1</v></c></row>'.repeat(30_000)),
        withSheet('<row r="1000000"><c r="Z1000000"><v>1</v></c></row>'),
        swelling,
        undeclared,
    ]) {
        await refused(sendCustomers(content), 'too_large');
    }
});

test('a large body is not read for someone who may not import', async () => {
    const {sales} = await importer(server);
    const file = 'x'.repeat(8 * 1024 * 1024);
    await refused(server.guest.send('importCustomers', {file}), 'unauthenticated');
    await refused(sales.send('importCustomers', {file}), 'forbidden');
});

const PRODUCTS = [
    'Item Name,Item Code,Base Unit,Weight,Sale Price,Minimum Stock Quantity,Stock',
    'Dairy Pellet,CF-20,BAGS (Bag),50 kg,"1,450.00/Bag",100,400 Bags',
    'Mineral Mix,,Kgs,0,135.50,,62.5 kg',
].join('\n');

test('products come in with their defaults and opening stock, and a price list changes only prices', async () => {
    const {products, admin, assertStock} = await importer(server);
    assert.deepEqual(counts(await products(PRODUCTS)), [2, 0, 0, []]);
    const again = await products(PRODUCTS);
    assert.deepEqual([counts(again), again.notes.length], [[0, 0, 2, []], 1]);
    assert.deepEqual(counts(await products('Code\tRate\ncf-20\t₹ 1,475')), [0, 1, 0, []]);
    assert.deepEqual(counts(await products('Name\tRate\nMineral Mix\t140')), [0, 1, 0, []]);
    assert.deepEqual(
        counts(
            await products(
                await workbook([
                    ['Name', 'SKU', 'Price'],
                    ['Starter', [25, '0000'], 9],
                ]),
            ),
        ),
        [1, 0, 0, []],
    );

    const listed = await admin.all('listProducts');
    assert.deepEqual(
        listed.map(({sku, unit, bagWeightKg, price, reorderLevel}) => [sku, unit, bagWeightKg, price, reorderLevel]),
        [
            ['CF-20', 'bag', '50.00', '1475.00', '100.00'],
            ['Mineral Mix', 'kg', null, '140.00', '0.00'],
            ['0025', 'bag', null, '9.00', '0.00'],
        ],
    );
    await assertStock(listed[0], 400, 0);
    await assertStock(listed[1], 62.5, 0);
    assert.deepEqual(
        (await admin.all('listReceipts')).map(({status, supplier}) => [status, supplier]),
        [['confirmed', 'Opening stock']],
    );
});

test("a product's faults are named, and stock needs its warehouse where there are several", async () => {
    const {products, sendProducts, addWarehouse} = await importer(server);
    await products(PRODUCTS);
    const rows = [
        'Name,SKU,Unit,Price,Stock',
        'A,,Nos,1',
        ',NEW-1,,5',
        'B',
        ',CF-20,kg',
        'C,,bag,1,5 kg',
        'D,,,1',
        'd,,,2',
        'E,,,1,4 Nos',
        'CF-20,,,1',
    ];
    assert.deepEqual(faultsOf(await products(rows.join('\n'))), [
        '2 Unit: "Nos": The unit must be bags or kg',
        '3 Name: Required, as no product has the SKU NEW-1 yet',
        '4 Price: Required, as B is a new product',
        '5 Unit: Dairy Pellet has been used, so its unit cannot change',
        '6 Stock: "5 kg": This is counted by the bag',
        '8 Name: "d": Row 7 is the same product',
        '9 Stock: "4 Nos": The unit must be bags or kg, not Nos',
        '10 Name: "CF-20": Row 5 is the same product',
    ]);
    const warehouseId = await addWarehouse();
    await invalidAt(sendProducts(PRODUCTS), 'warehouseId');
    assert.deepEqual(counts(await products(PRODUCTS, {warehouseId})), [0, 2, 0, []]);
});

test('each sample imports without a fault', async () => {
    const co = await importer(server);
    for (const of of ['customers', 'products'] as const) {
        assert.deepEqual(counts(await co[of](await co.admin.run('downloadSample', {of}))), [2, 0, 0, []]);
    }
});
