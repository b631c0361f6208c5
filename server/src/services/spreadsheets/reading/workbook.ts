import {Problem} from '@feed-erp/domain';
import {unzipSync} from 'fflate';
import {type Cell as StoredCell, cellRef, type CellValue, readXlsx, streamXlsxRows} from 'hucre/xlsx';
import {format} from 'numfmt';
import {
    type Cell,
    MOST_CELLS,
    MOST_COLUMNS,
    MOST_SHEET_ROWS,
    type SheetRow,
    textCell,
    tooManyCells,
    tooManyRows,
    unreadable,
} from './sheet';

const MB = 1024 * 1024;
/** Room for the most rows, at their widest. A sheet is read as a stream, and each other part whole. */
const UNPACKED = {all: 28 * MB, besidesSheets: 4 * MB};
/** What deflating nothing gives. */
const EMPTY_DEFLATED_BYTES = 2;
const SHOWN_DIGITS = 15;

function tooMuch(): Problem {
    return new Problem('too_large', 'This workbook holds too much. Copy the rows to import into a new one.');
}

/** Gives the parts' names. The reader stops at each part's declared size if it has one, and never adds them up. */
function requireBoundedZip(bytes: Uint8Array): string[] {
    const names: string[] = [];
    const unpacked = {all: 0, besidesSheets: 0};
    unzipSync(bytes, {
        filter({name, size, originalSize, compression}) {
            names.push(name);
            unpacked.all += originalSize;
            unpacked.besidesSheets += /\/(worksheets|media)\/[^/]+$/.test(name) ? 0 : originalSize;
            const undeclared = size === 0 ? compression !== 0 : originalSize === 0 && size > EMPTY_DEFLATED_BYTES;
            if (
                (undeclared && !name.endsWith('/')) ||
                unpacked.all > UNPACKED.all ||
                unpacked.besidesSheets > UNPACKED.besidesSheets
            ) {
                throw tooMuch();
            }
            return false;
        },
    });
    return names;
}

function isFilled(value: CellValue | undefined): boolean {
    return value !== null && value !== undefined && value !== '';
}

/** It reads no sheet, but does read all the workbook's texts. */
async function firstVisibleSheet(bytes: Uint8Array): Promise<number> {
    const visible: boolean[] = [];
    await readXlsx(bytes, {
        sheets({hidden, veryHidden}) {
            visible.push(!hidden && !veryHidden);
            return false;
        },
    });
    return Math.max(visible.indexOf(true), 0);
}

/** From A1 to the last filled cell, found by a pass that stops as soon as it is past a limit. */
async function usedRange(bytes: Uint8Array, sheet: number): Promise<string> {
    let [filledRows, lastRow, lastColumn] = [0, 0, 0];
    for await (const {index, values} of streamXlsxRows(bytes, {sheet})) {
        const last = values.findLastIndex(isFilled);
        if (last >= 0) {
            [filledRows, lastRow, lastColumn] = [filledRows + 1, Math.max(lastRow, index), Math.max(lastColumn, last)];
        }
        if (filledRows > MOST_SHEET_ROWS) {
            throw tooManyRows();
        }
        // The reader lays out every cell up to the last that is filled.
        if (lastColumn >= MOST_COLUMNS || (lastRow + 1) * (lastColumn + 1) > MOST_CELLS) {
            throw tooManyCells();
        }
    }
    return `A1:${cellRef(lastRow, lastColumn)}`;
}

/** Tally keeps Dr and Cr in the number's format, which can hold both, so only the number as shown says which. */
function numberCell(value: number, numberFormat = 'General'): Cell {
    const plain = String(Number(value.toPrecision(SHOWN_DIGITS)));
    const shown = /^(general|@)$|e[+-]/i.test(numberFormat)
        ? plain
        : format(numberFormat, value, {throws: false}).trim();
    const side = /(?:^|[^a-z])([dc]r)(?![a-z])/i.exec(shown)?.[1];
    return {
        text: /^[\d\s+()-]+$/.test(shown) ? shown : plain,
        figure: side ? `${plain.replace('-', '')} ${side}` : plain,
        shown,
    };
}

function cellOf(value: CellValue, stored: StoredCell | undefined): Cell | undefined {
    if (stored?.type === 'error') {
        return {text: String(value), fault: `Has the error ${value}`};
    }
    if (value === null) {
        return stored?.formula
            ? {text: '=', fault: 'Has a formula with no saved result. Open the workbook and save it'}
            : undefined;
    }
    if (value instanceof Date) {
        return {
            text: value.toJSON()?.slice(0, 10) ?? '',
            fault: 'Has a date. Format the column as text or as a number',
        };
    }
    const {numFmt, font, alignment} = stored?.style ?? {};
    const cell = typeof value === 'number' ? numberCell(value, numFmt) : textCell(String(value));
    return cell && Object.assign(cell, {bold: font?.bold, indent: alignment?.indent});
}

/** Reads the first visible sheet of an xlsx workbook. */
export async function readWorkbook(bytes: Uint8Array): Promise<SheetRow[]> {
    try {
        const sheets = requireBoundedZip(bytes).filter(name => /sheets\/[^/]+$/.test(name));
        const index = sheets.length === 1 ? 0 : await firstVisibleSheet(bytes);
        const range = await usedRange(bytes, index);
        const [sheet] = (await readXlsx(bytes, {sheets: [index], range, readStyles: true})).sheets;
        const rows = (sheet?.rows ?? []).map((values, row) => ({
            number: row + 1,
            cells: values.map((value, column) => cellOf(value, sheet?.cells?.get(`${row},${column}`))),
        }));
        return rows.filter(({cells}) => cells.some(Boolean));
    } catch (error) {
        throw error instanceof Problem
            ? error
            : unreadable('It is damaged, or is not an xlsx workbook. Save it as xlsx again');
    }
}
