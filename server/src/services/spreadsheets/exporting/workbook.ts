import {PassThrough} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {Problem} from '@feed-erp/domain';
import ExcelJS, {type Style} from 'exceljs';

export type CellValue = string | number | Date | null;

export interface SheetColumn {
    header: string;
    kind: keyof typeof KINDS;
}

export interface SheetToWrite {
    name: string;
    columns: SheetColumn[];
    /** A batch at a time, so that other work goes on between them. */
    batches: AsyncIterable<CellValue[][]> | Iterable<CellValue[][]>;
}

const MOST_ROWS = 2 ** 20;

const KINDS = {
    unit: {width: 8, style: {}},
    name: {width: 28, style: {}},
    word: {width: 17, style: {}},
    /** Stays text when it is typed over, so that a phone number or a SKU keeps its digits. */
    code: {width: 17, style: {numFmt: '@'}},
    quantity: {width: 12, style: {}},
    money: {width: 17, style: {numFmt: '#,##0.00'}},
    time: {width: 18, style: {numFmt: 'yyyy-mm-dd hh:mm', alignment: {horizontal: 'left'}}},
} satisfies Record<string, {width: number; style: Partial<Style>}>;

/** Writes an xlsx workbook. Text is stored as text whatever it begins with, so none becomes a formula. */
export async function writeWorkbook(sheets: SheetToWrite[]): Promise<Buffer> {
    const stream = new PassThrough();
    const bytes = buffer(stream);
    const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({stream, useStyles: true, zip: {zlib: {level: 1}}});
    workbook.creator = workbook.lastModifiedBy = 'Feed Business ERP';
    for (const {name, columns, batches} of sheets) {
        const sheet = workbook.addWorksheet(name, {views: [{state: 'frozen', ySplit: 1}]});
        const kinds = columns.map(({kind}) => KINDS[kind]);
        sheet.columns = kinds.map(({width, style}) => ({width, style}));
        const headers = sheet.addRow(columns.map(({header}) => header));
        headers.eachCell((cell, number) => {
            const overFigures = ['quantity', 'money'].includes(columns[number - 1]?.kind ?? '');
            cell.style = {
                font: {name: 'Calibri', size: 11, bold: true},
                alignment: {horizontal: overFigures ? 'right' : 'left'},
            };
        });
        headers.commit();
        let count = 1;
        for await (const batch of batches) {
            count += batch.length;
            if (count > MOST_ROWS) {
                throw new Problem('too_large', `${name} has more rows than a sheet can hold.`);
            }
            for (const values of batch) {
                const row = sheet.addRow(values);
                // The library knows a style again only by its object, and working one out doubles the time of a cell.
                row.eachCell((cell, number) => (cell.style = kinds[number - 1]?.style ?? {}));
                row.commit();
            }
        }
        sheet.commit();
    }
    await workbook.commit();
    return bytes;
}
