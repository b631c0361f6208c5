import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {CsvError, parse} from 'csv-parse/sync';
import {detectDelimiter} from 'hucre/csv';
import {
    type Cell,
    HEADER_SEARCH_ROWS,
    type IsHeader,
    MOST_CELLS,
    MOST_COLUMNS,
    MOST_SHEET_ROWS,
    type SheetRow,
    textCell,
    tooManyCells,
    tooManyRows,
    unreadable,
} from './sheet';

const LONGEST_ROW = 64 * 1024;
const OPEN_QUOTE = 'A quotation mark (") is opened and not closed';

/** What no decoder could read, and what is left of a quotation that ran on into the following rows. */
function cellOf(value: string): Cell | undefined {
    const cell = textCell(value);
    if (value.startsWith('"') && /[\r\n]/.test(value)) {
        return {text: '"', fault: OPEN_QUOTE};
    }
    return cell?.text.includes('\ufffd')
        ? {...cell, fault: 'Has letters that are not in UTF-8. Save the file as "CSV UTF-8" or as a workbook'}
        : cell;
}

/** The line with the most known headers, and then the most words. In others, grouped digits would pass for separators. */
function headerLineOf(text: string, isHeader: IsHeader): string {
    const lines = text.slice(0, LONGEST_ROW).split(/[\r\n]+/, 2 * HEADER_SEARCH_ROWS);
    const scores = lines.map(line => {
        const words = line.split(/[,;|\t]/, MOST_COLUMNS).filter(part => /\p{L}/u.test(part));
        return /[,;|\t]/.test(line) ? words.filter(isHeader).length + words.length / MOST_COLUMNS : 0;
    });
    return lines[scores.indexOf(Math.max(...scores))] ?? '';
}

/** Reads a CSV file, or cells pasted from a spreadsheet. */
export function readDelimited(bytes: Uint8Array, isHeader: IsHeader): SheetRow[] {
    const text = legacyHookDecode(bytes, 'utf-8').trimEnd();
    const delimiter = detectDelimiter(headerLineOf(text, isHeader));
    const rows: SheetRow[] = [];
    let [number, filled] = [0, 0];

    function take(values: string[]): null {
        number += 1;
        const cells = values.map(cellOf);
        filled += cells.filter(Boolean).length;
        if (cells.findLastIndex(Boolean) >= MOST_COLUMNS || filled > MOST_CELLS) {
            throw tooManyCells();
        }
        // Empty rows count for less, as a sheet that was formatted far down is saved with them.
        if ((cells.some(Boolean) && rows.push({number, cells}) > MOST_SHEET_ROWS) || number > 2 * MOST_SHEET_ROWS) {
            throw tooManyRows();
        }
        return null;
    }

    try {
        parse(text, {
            delimiter,
            record_delimiter: ['\r\n', '\n', '\r'],
            relax_column_count: true,
            relax_quotes: true,
            ltrim: true,
            max_record_size: LONGEST_ROW,
            ignore_last_delimiters: MOST_COLUMNS + 1,
            on_record: take,
        });
    } catch (error) {
        if (!(error instanceof CsvError)) {
            throw error;
        }
        const cause =
            error.code === 'CSV_QUOTE_NOT_CLOSED'
                ? OPEN_QUOTE
                : `It is too long. ${OPEN_QUOTE}, or this is no spreadsheet`;
        throw unreadable(`Row ${number + 1}: ${cause}`);
    }
    return rows;
}
