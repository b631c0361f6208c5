import {cellRef} from 'hucre/xlsx';
import {invalid} from '../../core/validation';
import {readSheet} from '../reading/file';
import {type SheetRow, unreadable} from '../reading/sheet';
import {type Column, findHeader, type Headers, lookupIn} from './header';

/** A sheet cut into its header and what is under it. */
export interface Grid<Field extends string> {
    headerRow: number;
    /** All of them, each with the field that its header suggests. */
    columns: Column<Field>[];
    body: SheetRow[];
    /** The caller can say what the columns are, and so is shown them even if no record can be read. */
    correctable: boolean;
}

const MOVEMENTS = /^(transactions|inwards|outwards)$/;

export function letterOf(index: number): string {
    return cellRef(0, index).slice(0, -1);
}

export async function readGrid<Field extends string>(
    {file, columns: said}: {file: string; columns?: Record<string, NoInfer<Field> | null>},
    headers: Headers<Field>,
): Promise<Grid<Field>> {
    const fieldOf = lookupIn(headers);
    const rows = await readSheet(file, text => fieldOf(text) !== undefined);
    if (rows.length === 0) {
        throw unreadable('It is empty');
    }
    const header = findHeader(rows, fieldOf);
    const letters = header.columns.map(({index}) => letterOf(index));
    const stray = Object.keys(said ?? {}).find(letter => said?.[letter] && !letters.includes(letter));
    if (stray) {
        throw invalid({path: 'columns', message: `The file has no column ${stray}`});
    }
    return {
        headerRow: header.rows[0]?.number ?? 1,
        columns: header.columns.map(column => ({...column, said: said?.[letterOf(column.index)]})),
        body: rows.slice(rows.indexOf(header.rows.at(-1) as SheetRow) + 1),
        correctable: said !== undefined,
    };
}

export function isFilled<Field extends string>({body}: Grid<Field>, {index}: Column<Field>): boolean {
    return body.some(({cells}) => cells[index]);
}

/** Of several balances or stocks, each a column or a pair: a closing one, else a filled one, and an opening one last. */
export function latestOf<Field extends string>(grid: Grid<Field>, choices: Column<Field>[][]): Column<Field>[] {
    const starts = ([first]: Column<Field>[], word: string): boolean =>
        !!(first?.group || first?.key)?.startsWith(word);
    const standing = choices
        .filter(([first]) => !MOVEMENTS.test(first?.group ?? ''))
        .sort((a, b) => Number(starts(a, 'op')) - Number(starts(b, 'op')));
    return (
        standing.find(choice => starts(choice, 'closing')) ??
        standing.find(choice => choice.some(column => isFilled(grid, column))) ??
        standing[0] ??
        []
    );
}

/** What the Administrator said of a column replaces every guess for that column and for that field. */
export function overrule<Field extends string>({columns}: Grid<Field>, guesses: Column<Field>[]): Column<Field>[] {
    const told = columns.flatMap(column => (column.said ? {...column, field: column.said} : []));
    const stands = ({field, said}: Column<Field>): boolean =>
        !!field && said === undefined && !told.some(column => column.field === field);
    return [...told, ...guesses.filter(stands)].sort((a, b) => a.index - b.index);
}

/** The columns with such a header that are not read as a field. */
export function otherColumns<Field extends string>(
    grid: Grid<Field>,
    read: Column<Field>[],
    header: RegExp,
): Column<Field>[] {
    return grid.columns.filter(({index, key}) => header.test(key) && !read.some(column => column.index === index));
}
