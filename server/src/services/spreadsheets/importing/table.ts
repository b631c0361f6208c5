import {type ImportFault, LIMITS} from '@feed-erp/domain';
import {readSheet} from '../reading/file';
import {type SheetRow, tooManyRows, unreadable} from '../reading/sheet';
import {type Column, findHeader, headerKey, type Headers, lookupIn} from './header';
import {RowReader} from './RowReader';

export interface Layout<Field extends string> {
    headers: Headers<Field>;
    /** A file needs a column for one of these, which say what record a row is. */
    keys: readonly [Field, ...Field[]];
    /** Narrows the columns to those that count, where one can overrule another. */
    choose?(columns: Column<Field>[], rows: SheetRow[]): Column<Field>[];
}

export interface Table<Field extends string> {
    /** Those that are read. */
    columns: Column<Field>[];
    ignoredColumns: string[];
    rows: RowReader<Field>[];
    /** Shared with the rows, which add to it as they are read. */
    faults: ImportFault[];
    notes: string[];
}

const TOTAL = /^(grand|sub|net)?totals?$/;
const FOOTER =
    /^(generated|printed|exported|created|prepared|powered) (by|on|at|from|with)\b|^page \d|^end of |^notes?:|^this is an? |^`{3}/i;
const ROWS_NAMED = 5;

/** `row 4`, `rows 4, 9` or `rows 4, 9, 10, 11, 12 and 30 more`. */
export function nameRows(numbers: number[]): string {
    const more = numbers.length > ROWS_NAMED ? ` and ${numbers.length - ROWS_NAMED} more` : '';
    return `${numbers.length === 1 ? 'row' : 'rows'} ${numbers.slice(0, ROWS_NAMED).join(', ')}${more}`;
}

/** Sets the totals, the headers that a page break repeats and the footer apart from the records. */
function recordsAmong<Field>(body: SheetRow[], keyColumns: Column<Field>[]): SheetRow[] {
    const keysOf = ({cells}: SheetRow): string[] => keyColumns.map(({index}) => headerKey(cells[index]?.text ?? ''));
    const firstText = ({cells}: SheetRow): string => cells.find(Boolean)?.text ?? '';
    const hasKey = ({cells}: SheetRow): boolean => keyColumns.some(({index}) => cells[index]);
    const isTotal = (row: SheetRow): boolean =>
        (hasKey(row) ? keysOf(row) : [headerKey(firstText(row))]).some(key => TOTAL.test(key));
    const headerKeys = keyColumns.map(({header}) => headerKey(header)).join();

    const isAlone = ({cells}: SheetRow): boolean => cells.filter(Boolean).length === 1;
    let end = body.length;
    const lastFull = body.findLastIndex(row => !isAlone(row) || isTotal(row));
    if (lastFull >= 0 && isTotal(body[lastFull] as SheetRow)) {
        end = lastFull + 1;
    }
    // A lone cell with no total above it may be a customer of whom only the name is known.
    const isFooter = (row: SheetRow, place: number): boolean =>
        place >= end || (place > lastFull && FOOTER.test(firstText(row)));
    return body.filter((row, place) => !isFooter(row, place) && !isTotal(row) && keysOf(row).join() !== headerKeys);
}

/** Reads a file, and finds its header and the records under it. */
export async function readTable<Field extends string>(file: string, layout: Layout<Field>): Promise<Table<Field>> {
    const {headers, keys, choose = known => known} = layout;
    const fieldOf = lookupIn(headers);
    const {rows, delimited} = await readSheet(file, text => fieldOf(text) !== undefined);
    const header = findHeader(rows, fieldOf);
    const keyColumns = header?.columns.filter(({field}) => field && keys.includes(field)) ?? [];
    if (!header || keyColumns.length === 0) {
        const names = keys.flatMap(key => headers[key]).join(', ');
        throw unreadable(
            rows.length ? `No header was found. The first sheet needs a column headed one of: ${names}` : 'It is empty',
        );
    }
    const body = rows.slice(header.height);
    const records = recordsAmong(body, keyColumns);
    if (records.length > LIMITS.importRows) {
        throw tooManyRows();
    }
    if (records.length === 0) {
        throw unreadable('It has a header, and no rows under it');
    }

    const columns = choose(header.columns, records).filter(({field}) => field);
    const faults: ImportFault[] = [];
    const lastHeader = header.columns.findLast(column => column.header)?.header ?? '';
    for (const {number: row, cells} of delimited ? records : []) {
        if (cells.findLastIndex(Boolean) >= header.columns.length) {
            const message =
                'The row has more cells than the header. Put quotation marks around a value that has a comma';
            faults.push({row, column: lastHeader, message});
        }
        // A quotation that runs on takes rows with it, whatever its column.
        const open = cells.findIndex(cell => cell?.text === '"' && cell.fault);
        if (open >= 0 && !columns.some(({index}) => index === open)) {
            faults.push({row, column: header.columns[open]?.header ?? '', message: cells[open]?.fault ?? ''});
        }
    }
    const kept = new Set(records);
    const passed = body.filter(row => !kept.has(row)).map(row => row.number);
    return {
        columns,
        ignoredColumns: header.columns
            .filter(({index, header: text}) => text && !columns.some(column => column.index === index))
            .map(column => column.header),
        rows: records.map(row => new RowReader(row, columns, headers, faults)),
        faults,
        notes: passed.length > 0 ? [`Passed over as a total, a header or a footer: ${nameRows(passed)}.`] : [],
    };
}
