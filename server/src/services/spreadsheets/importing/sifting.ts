import {groupBy} from '../../core/lists';
import {type Cell, isOpenQuote, type SheetRow} from '../reading/sheet';
import {type Column, headerKey} from './header';
import {noteOn} from './notes';

interface Sifted {
    records: SheetRow[];
    /** The Total or Grand Total that ends the list. */
    total?: SheetRow;
    notes: string[];
}

/** What a row is, if it is no record, in words that follow "Passed over as". */
export type Sieve = (row: SheetRow, name: string) => string | undefined;

export const A_TOTAL = 'a total, a header or a footer';

const TOTAL = /^(grand|sub|net)?totals?$/;
const FOOTER =
    /^(generated|printed|exported|created|prepared|powered) (by|on|at|from|with)\b|^page \d|^end of |^notes?:|^this is an? |^`{3}/i;

const firstText = ({cells}: SheetRow): string => cells.find(Boolean)?.text ?? '';
const isAlone = ({cells}: SheetRow): boolean => cells.filter(Boolean).length === 1;

/** Sets the records apart from totals, groups, the headers that a page break repeats and the footer. */
export function sift(body: SheetRow[], columns: Column<string>[], sieve?: Sieve): Sifted {
    function cellFor(...fields: string[]): (row?: SheetRow) => Cell | undefined {
        const among = columns.filter(({field = ''}) => fields.includes(field));
        return row => among.map(({index}) => row?.cells[index]).find(Boolean);
    }
    const [nameOf, keyOf, phoneOf] = [cellFor('name'), cellFor('name', 'sku'), cellFor('phone')];
    const labelOf = (row: SheetRow): string => headerKey((nameOf(row) ?? keyOf(row))?.text ?? firstText(row));
    const header = (columns.find(({field}) => field === 'name') ?? columns.find(({field}) => field === 'sku'))?.key;

    const lastFull = body.findLastIndex(row => !isAlone(row));
    const closing = body.findLast(
        row => TOTAL.test(labelOf(row)) || (keyOf(row) && !isAlone(row) && !FOOTER.test(firstText(row))),
    );
    const end = closing && TOTAL.test(labelOf(closing)) ? closing : undefined;

    function whatIs(row: SheetRow, place: number): string | undefined {
        const [name, label] = [nameOf(row), labelOf(row)];
        // A lone cell with no total above it may be a customer of whom only the name is known.
        const isFooter = (end && row.number > end.number) || (place > lastFull && FOOTER.test(firstText(row)));
        if (isFooter || TOTAL.test(label) || (label && label === header)) {
            return A_TOTAL;
        }
        if (!keyOf(row) && !phoneOf(row)) {
            return 'nameless';
        }
        const isGroup = name?.bold && (nameOf(body[place + 1])?.indent ?? 0) > (name.indent ?? 0);
        return isGroup ? 'a group' : sieve?.(row, name?.text ?? '');
    }

    // A quotation that runs on has taken other rows with it, so its row stays to be a fault.
    const kinds = new Map(body.map((row, place) => [row, row.cells.some(isOpenQuote) ? '' : whatIs(row, place)]));
    const byKind = groupBy(body, row => kinds.get(row) ?? '');
    const records = byKind.get('') ?? [];
    const note = (remark: string, rows: SheetRow[]): string[] =>
        noteOn(
            remark,
            rows.map(row => ({number: row.number, name: nameOf(row)?.text})),
        );
    const bold = records.filter(row => nameOf(row)?.bold);
    return {
        records,
        total: end && !labelOf(end).startsWith('sub') ? end : undefined,
        notes: [
            ...[...byKind].flatMap(([kind, rows]) => (kind ? note(`Passed over as ${kind}`, rows) : [])),
            ...note('Taken, though a name in bold may be a closed group', bold.length < records.length ? bold : []),
        ],
    };
}
