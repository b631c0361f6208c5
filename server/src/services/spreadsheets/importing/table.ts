import {type ImportFault, LIMITS} from '@feed-erp/domain';
import {isOpenQuote, type SheetRow, tooManyRows, unreadable} from '../reading/sheet';
import {pointIsDecimal} from './decimalMark';
import {type Grid, otherColumns} from './grid';
import type {Column, Headers} from './header';
import {type Reading, RowReader} from './RowReader';
import {type Sieve, sift} from './sifting';

interface Layout<Field extends string> extends Pick<Reading<Field>, 'columns' | 'labels'> {
    headers: Headers<Field>;
    /** A file needs a column for one of these, which say what record a row is. */
    keys: Field[];
    sieve?: Sieve;
}

/** The rows of a file that are records, and how to read them. */
export interface Table<Field extends string> extends Reading<Field> {
    grid: Grid<Field>;
    rows: RowReader<Field>[];
    /** The Total or Grand Total that ends the list. */
    total?: RowReader<Field>;
    /** It has a row for each batch or bill, so a record can have several. */
    itemised: boolean;
    /** Those that are not a record's. */
    faults: ImportFault[];
    notes: string[];
}

const ITEM_NUMBER = /^(batch|bill|invoice|ref|reference)(no|num|number)?$/;
const TEXT_FIELDS = ['name', 'sku', 'phone', 'locality'];

function shapeFaults<Field>({number: row, cells}: SheetRow, columns: Column<Field>[]): ImportFault[] {
    const open = cells.findIndex(isOpenQuote);
    if (open >= 0) {
        return [{row, column: columns[open]?.header ?? '', message: cells[open]?.fault ?? ''}];
    }
    const message = 'The row has more cells than the header. Put quotation marks around a value that has a comma';
    return cells.findLastIndex(Boolean) >= columns.length
        ? [{row, column: columns.findLast(({header}) => header)?.header ?? '', message}]
        : [];
}

export function tableOf<Field extends string>(grid: Grid<Field>, layout: Layout<Field>): Table<Field> {
    const {columns, labels, headers, keys, sieve} = layout;
    const hasKey = columns.some(({field}) => field && keys.includes(field));
    const {records, total, notes} = sift(hasKey ? grid.body : [], columns, sieve);
    if (records.length > LIMITS.importRows) {
        throw tooManyRows();
    }
    const faults: ImportFault[] = [];
    if (records.length === 0) {
        const message = hasKey ? 'It has a header, and no rows under it to import' : 'Say which column has the names';
        if (!grid.correctable) {
            const names = keys.flatMap(key => headers[key]).join(', ');
            throw unreadable(
                hasKey ? message : `No header was found. The first sheet needs a column headed one of: ${names}`,
            );
        }
        faults.push({row: grid.headerRow, column: '', message});
    }

    const textColumns = columns.filter(({field = ''}) => TEXT_FIELDS.includes(field)).map(({index}) => index);
    const reading = {columns, labels, pointIsDecimal: pointIsDecimal(grid.body, textColumns)};
    function readerOf(row: SheetRow): RowReader<Field> {
        const reader = new RowReader(row, reading);
        reader.faults.push(...shapeFaults(row, grid.columns));
        return reader;
    }
    const itemised = otherColumns(grid, columns, ITEM_NUMBER).length > 0;
    return {...reading, grid, rows: records.map(readerOf), total: total && readerOf(total), itemised, faults, notes};
}
