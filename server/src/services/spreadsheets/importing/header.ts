import {fold} from '@feed-erp/domain';
import {HEADER_SEARCH_ROWS, type SheetRow} from '../reading/sheet';

/** For each field, the headers that mean it. */
export type Headers<Field extends string> = Record<Field, readonly string[]>;

export interface Column<Field> {
    index: number;
    /** As the file has it, and blank for a column with none. */
    header: string;
    /** The `headerKey` of its own header. */
    key: string;
    /** That of the header over it and its neighbours, as Closing Balance is over Debit and Credit, or blank. */
    group: string;
    /** What its header has in brackets, folded. */
    note: string;
    field?: Field;
    /** What the Administrator says it is, where null is nothing. */
    said?: Field | null;
}

interface Header<Field> {
    rows: SheetRow[];
    columns: Column<Field>[];
    score: number;
}

type Lookup<Field> = (text: string) => Field | undefined;

const HEIGHTS = [1, 2, 3, 4];
const GROUP = /^((opening|closing)(balance|stock)?|transactions|inwards|outwards)$/;
/** Headers that are as likely to be a title, or a cell of a record. */
const DOUBTFUL = /^(customer|dealer|party|product|item|debit|credit|dr|cr|(closing)?stock|outstanding|pricelist)$/;

/** Without letter case, spacing, punctuation or a note in brackets. */
export function headerKey(text: string): string {
    return fold(text.slice(0, 200)).replace(/\([^)]*\)|\[[^\]]*\]|[^\p{L}\p{M}\p{N}]/gu, '');
}

export function lookupIn<Field extends string>(headers: Headers<Field>): Lookup<Field> {
    const fields = new Map(
        (Object.keys(headers) as Field[]).flatMap(field =>
            headers[field].map(name => [headerKey(name), field] as const),
        ),
    );
    return text => fields.get(headerKey(text));
}

/** A header over several columns is stored in the first of them. One in the sheet's first column is a title. */
function groupOver(row: SheetRow | undefined, index: number): string {
    const text = row?.cells.slice(1, index + 1).findLast(Boolean)?.text ?? '';
    return GROUP.test(headerKey(text)) ? text : '';
}

/** Reads some rows as one header. Each column's lowest cell counts, with the one above where they belong together. */
function readHeader<Field>(rows: SheetRow[], fieldOf: Lookup<Field>): Header<Field> {
    let [stacked, holdsRecord] = [false, false];
    const width = Math.max(...rows.map(({cells}) => cells.length));
    const columns = Array.from({length: width}, (_, index): Column<Field> => {
        const texts = rows.flatMap(({cells}) => cells[index]?.text ?? []);
        const [lowest = '', both] = [texts.at(-1), texts.slice(-2).join(' ')];
        const own = fieldOf(both) ? both : lowest;
        const group = own === lowest ? groupOver(rows[rows.findLastIndex(({cells}) => cells[index]) - 1], index) : '';
        const [header, key, field] = [`${group} ${own}`.trim(), headerKey(own), fieldOf(own)];
        stacked ||= !!field && header !== lowest;
        holdsRecord ||= !field && !/^(value|amount)$/.test(key) && texts.some(fieldOf);
        const note = /[([]([^()[\]]*)[)\]][^([]*$/.exec(header.slice(0, 200))?.[1] ?? '';
        return {index, header, key, group: headerKey(group), note: fold(note), field};
    });
    const known = new Set(columns.flatMap(({field}) => field ?? [])).size;
    return {rows, columns, score: holdsRecord ? 0 : known + (stacked ? 0.5 : 0)};
}

/** The fewest rows with the most known headers or, in a file with none, the first of its widest rows. */
export function findHeader<Field>(sheetRows: SheetRow[], fieldOf: Lookup<Field>): Header<Field> {
    const top = sheetRows.slice(0, HEADER_SEARCH_ROWS);
    const widths = top.map(({cells}) => cells.filter(Boolean).length);
    const widest = top[widths.indexOf(Math.max(...widths))] as SheetRow;
    const isLikely = ({rows, columns, score}: Header<Field>): boolean =>
        score >= 3 ||
        (score >= 1 && (rows.at(-1) === widest || columns.some(({field, key}) => field && !DOUBTFUL.test(key))));
    const [best] = HEIGHTS.flatMap(height => top.map((_, start) => sheetRows.slice(start, start + height)))
        .map(rows => readHeader(rows, fieldOf))
        .filter(isLikely)
        .sort((a, b) => b.score - a.score);
    return best ?? readHeader([widest], fieldOf);
}
