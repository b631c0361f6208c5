import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {invalidAt} from '../support/client';
import {BOLD, counts, faultsOf, importer, INDENTED, workbook} from '../support/importer';
import {testServer} from '../support/server';

const server = await testServer();
const office = await importer(server);

const preview = (content, more = {}) => office.customers(content, {dryRun: true, ...more});
const shown = ({firstRows}) => firstRows.map(({name, details}) => [name, ...details].join(', '));
const fieldsOf = ({sheetColumns}) => sheetColumns.map(({field}) => field);
const [dr, cr] = ['Dr', 'Cr'].map(side => amount => [amount, `""0.00" ${side}"`]);

test("Tally's Group Summary gives the ledgers of the first visible sheet, which add up to its total", async () => {
    const rows = [
        ['Valley Feeds'],
        [null, 'Sundry Debtors'],
        ['Particulars', 'Valley Feeds'],
        [null, '1-Apr-26 to 31-Dec-26'],
        [null, 'Opening', 'Transactions', null, 'Closing'],
        [null, 'Balance', 'Debit', 'Credit', 'Balance'],
        [['Nashik', null, BOLD], dr(30), 700, 230, dr(500)],
        [['Hill', null, INDENTED], dr(20), 700, 120, dr(600)],
        [['Lake', null, INDENTED], dr(10), null, 110, cr(100)],
        [['Pune', null, BOLD], null, 50, null, dr(50)],
        [['Grand Total', null, BOLD], dr(30), 750, 230, dr(550)],
    ];
    const result = await preview(await workbook(rows, [['Name'], ['Hidden']]));
    assert.deepEqual(shown(result), ['Hill, owes ₹600', 'Lake, advance ₹100', 'Pune, owes ₹50']);
    assert.deepEqual([result.headerRow, result.fileTotal], [3, {amount: '550.00', agrees: true}]);
    assert.deepEqual(result.sheetColumns.slice(3), [
        {letter: 'D', header: 'Transactions Credit', sample: '120', field: null},
        {letter: 'E', header: 'Closing Balance', sample: '600.00 Dr', field: 'openingBalance'},
    ]);
    assert.deepEqual(result.notes, [
        'Passed over as a group: row 7 (Nashik).',
        'Passed over as a total, a header or a footer: row 11 (Grand Total).',
        'Taken, though a name in bold may be a closed group: row 10 (Pune).',
    ]);
});

for (const [form, content] of Object.entries({
    'sides in brackets': 'Ledger Name,Balance (Dr),Balance (Cr)\nHill,600,\nLake,,100',
    'sides under a header': "Party's Name,Opening,,Closing Balance,\n,Dr,Cr,Dr,Cr\nHill,1,,600,\nLake,1,,,100",
    'a side under a header of its own': 'Dealer Name,Balance,Type\nHill,600,Dr\nLake,100,Cr',
    'an opening balance and another': 'Name,Op Bal,Outstanding\nHill,1,600\nLake,1,(-)100',
    'a row for each bill': 'Ref. No.,Party,Pending Amount\n1,Hill,250\n2,Lake,100 Cr\n3,Hill,350\n,Total,500',
    'padded figures': 'Name,Balance\nHill,600.000\nLake,-100.0000',
    'subtotals and carried sums':
        'Name,Bal\nHill,600\nPune Total,600\nCarried Over,600\nBrought Forward,600\n,9\nLake,-100',
    'suppliers, who count in the total':
        'Name,Ledger Group,Bal\nHill,,600\nMill,Sundry Creditors,-70\nLake,,-100\nSacks,vendor,-30\nTotal,,400',
})) {
    test(`balances read the same from ${form}`, async () => {
        const result = await preview(content);
        assert.deepEqual([shown(result), result.faults], [['Hill, owes ₹600', 'Lake, advance ₹100'], []]);
    });
}

test('500.000 is unclear unless the file shows that the point is its decimal mark', async () => {
    for (const other of ['1.500', '"2,5"\nC,1.5']) {
        assert.match(faultsOf(await preview(`Name,Balance\nA,500.000\nB,${other}`))[0], /^2 Balance: .* is unclear/);
    }
});

test('a total that disagrees stops everything, and one that cannot be checked is noted', async () => {
    const {customers, listed} = await importer(server);
    const pasted = 'Particulars\tBalance\nNashik\t600\nHill\t600\nGrand Total\t600\nPrinted on\t5 Jan';
    const result = await customers(pasted, {skipFaults: true});
    assert.match(faultsOf(result).join(), /^4 Balance: The balances add up to ₹1,200, but this total is ₹600/);
    assert.match(result.notes.at(-1), /Tally's groups look like any other row/);
    assert.deepEqual([result.saved, await listed('name')], [false, []]);
    const unread = await preview('Name,Balance\nHill,600\nLake,some\nTotal,700');
    assert.deepEqual([unread.fileTotal, unread.faultCount], [null, 1]);
    assert.match(unread.notes.at(-1), /total is not checked.*row 4/);
});

test('leaving out faults leaves out whole records, and saves only if any other is left', async () => {
    const {customers, listed} = await importer(server);
    const bills = 'Name,Bill No,Outstanding\nHill,1,5\nLake,2,7\nHill,3,x\nRiver,4,1,000';
    const {saved, leftOut} = await customers(bills, {skipFaults: true});
    assert.deepEqual([saved, leftOut, await listed('name', 'openingBalance')], [true, 3, [['Lake', '7.00']]]);
    const running = await customers('Name,Bill No,Balance\nHill,1,5\nHill,2,9', {skipFaults: true});
    assert.deepEqual([running.saved, running.leftOut, running.faultCount], [false, 2, 1]);
});

test('what the Administrator says replaces the guesses for the column and for the field', async () => {
    const file = 'Name,Firm,Town,Debit,Credit,Due,Paid ahead\nA,Hill,Sinnar,9,2,600,100';
    const saying = async columns => shown(await preview(file, {columns}));
    assert.deepEqual(await saying({}), ['A, Sinnar, owes ₹7']);
    assert.deepEqual(await saying({B: 'name', C: null, F: 'openingBalance'}), ['Hill, owes ₹600']);
    assert.deepEqual(await saying({F: 'openingBalance', G: 'advance'}), ['A, Sinnar, owes ₹500']);
    await invalidAt(office.sendCustomers(file, {columns: {Z: 'name'}}), 'columns');
    await invalidAt(office.sendCustomers(file, {columns: {A: 'sku'}}), 'columns.A');

    const sided = 'Name,Balance,Dr/Cr\nLake,100,Cr';
    const columns = Object.fromEntries((await preview(sided)).sheetColumns.map(({letter, field}) => [letter, field]));
    assert.deepEqual(shown(await preview(sided, {columns})), ['Lake, advance ₹100']);
});

test('with no known header, the header is the first of the widest rows', async () => {
    const file = 'Outstanding\nFirm\tKind\tDue\tSide\nHill\tDealer\t1,00,000\tDr\nLake\tFarmer\t100\tCr';
    const unsaid = await preview(file, {columns: {}});
    assert.deepEqual([unsaid.headerRow, fieldsOf(unsaid)], [2, [null, null, null, null]]);
    assert.deepEqual(faultsOf(unsaid), ['2 : Say which column has the names']);
    const said = await preview(file, {columns: {A: 'name', C: 'openingBalance'}});
    assert.deepEqual(shown(said), ['Hill, owes ₹1,00,000', 'Lake, advance ₹100']);
});

test('a credit limit of 0 is none only where no cell is empty', async () => {
    const file = 'Name,Credit Limit\nHill,0\nLake,500';
    const [full, gappy] = [await preview(file), await preview(`${file}\nRiver,`)];
    assert.deepEqual([shown(full)[0], shown(gappy)[0]], ['Hill', 'Hill, limit ₹0']);
    assert.match(full.notes[0], /of 0 sets no limit.*row 2/);
    assert.match(gappy.notes[0], /of 0 allows no credit.*row 2/);
});

test('a name or town that has lost its letters is a fault', async () => {
    const faults = faultsOf(await preview('Name,Place\n???? ???,Sinnar\nHill,??\nWho?,'));
    assert.deepEqual(
        faults.map(fault => /^(\d \w+).*CSV UTF-8/.exec(fault)?.[1]),
        ['2 Name', '3 Place'],
    );
});

test('name and phone are one customer in any town, and a debt is not entered twice', async () => {
    const {customers, listed} = await importer(server);
    const send = rows => customers(`Name,Phone,Town,Balance\n${rows}`);
    await send('Hill,0000000201,Sinar,600');
    assert.deepEqual(counts(await send('HILL,0000000201,Sinnar,600')), [0, 1, 0, []]);
    assert.match(faultsOf(await send('Hill,,Yeola,600'))[0], /A customer has this name and balance/);
    assert.match(faultsOf(await send('River,,Yeola,5\nRiver,,Yevla,5'))[0], /^3 .*Row 2 has this name and balance/);
    assert.deepEqual(counts(await send('Hill,0000000202,Yeola,600\nHill,,Niphad,0')), [2, 0, 0, []]);
    assert.deepEqual((await listed('locality')).flat().sort(), ['Niphad', 'Sinnar', 'Yeola']);
});

test('a repeat of an import that 0.2.0 saved is answered', async () => {
    const {customers} = await importer(server);
    const send = customers.bind(null, 'Name\nHill', {clientRequestId: randomUUID()});
    const first = await send();
    const lacking = {sheetColumns: [], headerRow: null, fileTotal: null, leftOut: 0};
    const result = JSON.stringify(first, (key, value) => (key in lacking ? undefined : value));
    await server.store.write(office.admin.member.companyId, db => db.updateTable('imports').set({result}).execute());
    assert.deepEqual(await send(), {...first, ...lacking});
});

test('a price list is given by its name, and an empty cell keeps it', async () => {
    const {customers, listed, admin} = await importer(server);
    const {id} = await admin.run('createPriceList', {name: 'Big Dealers', lines: []});
    const result = await customers('Name,Price Level\nHill,big  DEALERS\nLake,Retail', {skipFaults: true});
    assert.match(faultsOf(result).join(), /^3 Price Level: "Retail": No price list has this name/);
    for (const cell of ['', 'Big Dealers']) {
        assert.deepEqual(counts(await customers(`Name,Price List\nHill,${cell}`)), [0, 0, 1, []]);
    }
    assert.deepEqual([shown(result), await listed('priceListId')], [['Hill, Big Dealers'], [[id]]]);
});
