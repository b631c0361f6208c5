import {readXlsx} from 'hucre/xlsx';
import {scratch, serve} from '../server/test/operations/support/command';
import {newEmail} from './support/company';
import {expect, test} from './support/fixtures';
import {expectToFit, NARROW} from './support/layout';
import type {Phone} from './support/phone';
import {addDairyPellet, createCompany, dispatchBags, download, pay} from './support/steps';

async function chooseFile(phone: Phone, name: string, buffer: Buffer): Promise<void> {
    const chooser = phone.page.waitForEvent('filechooser');
    await phone.tap('Choose a workbook or CSV file');
    await (await chooser).setFiles({name, mimeType: 'application/octet-stream', buffer});
}

test('from an empty server, through an import, to a paid order that is found in the export', async ({
    scope,
    openApp,
}) => {
    const server = await serve(scope, scratch());
    const admin = await openApp(server.url, NARROW);
    const look = async (name: string) => {
        await expectToFit(admin);
        await admin.page.screenshot({path: test.info().outputPath(`${name}.png`)});
    };
    await createCompany(admin, newEmail());

    await admin.tap('Import from a spreadsheet');
    await look('import');
    await chooseFile(admin, 'sample.xlsx', await download(admin, 'Download a sample'));
    await expect(admin.button('Import 2 products')).toBeVisible();
    await admin.tap('Go back');
    await admin.fill({
        'Cells from a spreadsheet': 'Item Name\tWeight\tRate\tStock\nDairy Pellet\t50 kg\t1,250.00\t400 Bags\n',
    });
    await admin.tap('Check the cells');
    await expect(admin.fact(/^Dairy Pellet, .*₹1,250 a bag · opening stock 400 bags/)).toBeVisible();
    await admin.tap('Import 1 product');

    await expect(admin.text('Next: add a customer')).toBeVisible();
    await admin.tap('Import from a spreadsheet');
    const dealers =
        'Sundry Debtors\r\n\r\nParticulars;Mobile No;City;Closing Balance\r\nHill Dairy;00000 54321;Hilltown;5,000.00 Dr\r\n';
    await chooseFile(admin, 'dealers.csv', Buffer.from(`${dealers}Lake Farm;9.82E+09;;300 Cr\r\n`));
    await expect(admin.text('1 fault')).toBeVisible();
    await look('faults');
    await admin.tap('Go back');
    await chooseFile(admin, 'dealers.csv', Buffer.from(`${dealers}Lake Farm;;;300 Cr\r\n`));
    await expect(admin.fact('Total of the balances: ₹4,700')).toBeVisible();
    await look('preview');
    await admin.tap('Import 2 customers');

    await admin.tap('New order');
    await admin.tap(admin.row('Choose customer'));
    await admin.tap(admin.question().getByRole('button', {name: /^Hill Dairy/}));
    await addDairyPellet(admin, '40');
    await admin.tap('Book order');
    await admin.tap('Dispatch');
    await dispatchBags(admin);
    await admin.tap('Record payment');
    await pay(admin);
    await expect(admin.fact('Balance due: ₹0')).toBeVisible();

    await admin.tap('Back');
    await admin.tap('Export');
    await look('export');
    const {sheets} = await readXlsx(await download(admin, 'Download workbook'));
    const [order, dispatch, payment, balance, stock, entry, receipt] = sheets.map(({rows}) => rows[1]);
    expect(order).toEqual(
        expect.arrayContaining(['Hill Dairy', 'Head Office', 'Dispatched', 'Dairy Pellet', 40, 50_000]),
    );
    expect(dispatch).toEqual(expect.arrayContaining([order[1], 'MH 15 XX 0101', 40, 2_000]));
    expect(payment).toEqual(expect.arrayContaining([order[1], 'Cash', 50_000]));
    expect(balance.slice(4)).toEqual([0, 0, 0, 5_000, 5_000, 0, 5_000]);
    expect(stock.slice(4, 7)).toEqual([360, 0, 360]);
    expect(entry).toEqual(expect.arrayContaining(['Hill Dairy', 'Opening balance', 5_000]));
    expect(receipt).toEqual(expect.arrayContaining(['Confirmed', 'Dairy Pellet', 400, 20_000]));
});
