import ExcelJS from 'exceljs';
import {accepted} from './client';
import {testCompany} from './company';

export async function importer(server) {
    const co = await testCompany(server);
    const send = (name, content, more) => co.admin.send(name, {file: Buffer.from(content).toString('base64'), ...more});
    return {
        ...co,
        sendCustomers: (content, more = {}) => send('importCustomers', content, more),
        customers: (content, more = {}) => accepted(send('importCustomers', content, more), 200),
        sendProducts: (content, more = {}) => send('importProducts', content, more),
        products: (content, more = {}) => accepted(send('importProducts', content, more), 200),
        /** These fields of each customer but the one that the company starts with. */
        listed: async (...fields) =>
            (await co.admin.all('listCustomers'))
                .filter(({id}) => id !== co.customerId)
                .map(row => fields.map(key => row[key])),
    };
}

export const BOLD = {font: {bold: true}};
export const INDENTED = {alignment: {indent: 2}};

/** A cell is its value, or [value, number format, style]. A hidden sheet can come before it. */
export async function workbook(rows: unknown[][], hiddenRows?: unknown[][]) {
    const book = new ExcelJS.Workbook();
    if (hiddenRows) {
        book.addWorksheet('Old', {state: 'hidden'}).addRows(hiddenRows);
    }
    const sheet = book.addWorksheet('Sheet');
    rows.forEach((cells, row) =>
        cells.forEach((given, column) => {
            const [value, numFmt, style] = Array.isArray(given) ? given : [given];
            Object.assign(sheet.getCell(row + 1, column + 1), {value}, numFmt && {numFmt}, style);
        }),
    );
    return Buffer.from(await book.xlsx.writeBuffer());
}

export const counts = ({added, updated, unchanged, faults}) => [added, updated, unchanged, faults];
export const faultsOf = ({faults}) => faults.map(({row, column, message}) => `${row} ${column}: ${message}`);
