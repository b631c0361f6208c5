import {fold} from '@feed-erp/domain';
import {HEADER_SEARCH_ROWS, type SheetRow} from '../reading/sheet';

/** For each field, the headers that mean it. The first is the field's own name. */
export type Headers<Field extends string> = Record<Field, readonly [string, ...string[]]>;

export interface Column<Field> {
    index: number;
    /** As the file has it, and blank for a column with none. */
    header: string;
    field?: Field;
    /** The field named above this column's own header, as Closing Balance is above Debit and Credit. */
    group?: Field;
}

interface Header<Field> {
    columns: Column<Field>[];
    /** How many of the sheet's rows it and the titles above it take. */
    height: number;
    score: number;
}

/** Without letter case, spacing, punctuation or a note in brackets. */
export function headerKey(text: string): string {
    return fold(text.slice(0, 200)).replace(/\([^)]*\)|\[[^\]]*\]|[^\p{L}\p{N}]/gu, '');
}

type Lookup<Field> = (text: string) => Field | undefined;

function textsOf(row: SheetRow | undefined, width: number): string[] {
    return Array.from({length: width}, (_, index) => row?.cells[index]?.text ?? '');
}

function knownIn<Field>(columns: Column<Field>[]): number {
    return new Set(columns.flatMap(({field}) => field ?? [])).size;
}

function inOneRow<Field>(row: SheetRow, fieldOf: Lookup<Field>): Omit<Header<Field>, 'height'> {
    const columns = textsOf(row, row.cells.length).map((header, index) => ({index, header, field: fieldOf(header)}));
    return {columns, score: knownIn(columns)};
}

/** Two rows win over either alone only where they say more together, and never when the second holds a record. */
function inTwoRows<Field>(upper: SheetRow, lower: SheetRow, fieldOf: Lookup<Field>): Omit<Header<Field>, 'height'> {
    const width = Math.max(upper.cells.length, lower.cells.length);
    const [tops, bottoms] = [textsOf(upper, width), textsOf(lower, width)];
    let [spanning, joined, holdsRecord] = ['', false, false];
    const columns = tops.map((top, index): Column<Field> => {
        const bottom = bottoms[index] ?? '';
        // A header over several columns is stored in the first of them.
        spanning = top || spanning;
        const header = `${top} ${bottom}`.trim();
        const [together, own] = [fieldOf(header), fieldOf(bottom)];
        const group = own && !(top && together) ? fieldOf(spanning) : undefined;
        joined ||= !!group || (!!together && !!top && !!headerKey(bottom));
        holdsRecord ||= !!fieldOf(top) && !together && !own && !/^(qty|quantity|value|amount)$/.test(headerKey(bottom));
        return {index, header, field: together ?? own, group};
    });
    return {columns, score: holdsRecord ? 0 : knownIn(columns) + (joined ? 0.5 : -0.5)};
}

export function lookupIn<Field extends string>(headers: Headers<Field>): Lookup<Field> {
    const fields = new Map(
        (Object.keys(headers) as Field[]).flatMap(field =>
            headers[field].map(name => [headerKey(name), field] as const),
        ),
    );
    return text => fields.get(headerKey(text));
}

/** The row, or pair of rows, with the most known headers. */
export function findHeader<Field extends string>(rows: SheetRow[], fieldOf: Lookup<Field>): Header<Field> | undefined {
    const candidates = rows.slice(0, HEADER_SEARCH_ROWS).flatMap((row, index) => {
        const next = rows[index + 1];
        const single = {...inOneRow(row, fieldOf), height: index + 1};
        return next?.number === row.number + 1
            ? [single, {...inTwoRows(row, next, fieldOf), height: index + 2}]
            : [single];
    });
    const [best] = candidates.sort((a, b) => b.score - a.score);
    return best && best.score >= 1 ? best : undefined;
}
