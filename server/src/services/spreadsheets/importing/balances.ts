import {absolute, type Figure, isNegative, negate, signedAmount, subtract, ZERO} from '@feed-erp/domain';
import type {SheetRow} from '../reading/sheet';
import type {Column, Headers} from './header';
import type {FieldReader} from './RowReader';

export const BALANCE_HEADERS = {
    balance: ['Opening Balance', 'Balance', 'Bal'],
    closingBalance: ['Closing Balance'],
    debit: ['Debit', 'Receivable Balance'],
    credit: ['Credit', 'Payable Balance'],
    side: ['Dr/Cr', 'Cr/Dr'],
} as const satisfies Headers<string>;

type BalanceField = keyof typeof BALANCE_HEADERS;
type Side = 'dr' | 'cr';

const SIDE = /^(?:(dr|debit)|cr|credit)\.?$/i;
const MARKED = /^(?:([dc]r)\.? ?(.+)|(.+?) ?\(?([dc]r)\.?\)?)$/i;
const BRACKETED = /^(\D*)\((.+)\)$/;

export function isBalanceField(field: string | undefined): field is BalanceField {
    return field !== undefined && field in BALANCE_HEADERS;
}

/** The one balance that counts, as a column or a pair, with the column that gives its side. */
export function chooseBalance<Field extends string>(
    columns: Column<Field | BalanceField>[],
    rows: SheetRow[],
): Column<Field | BalanceField>[] {
    type Choice = Column<Field | BalanceField>[];
    const singles = columns.filter(({field}) => field === 'balance' || field === 'closingBalance').map(each => [each]);
    const pairs = columns
        .filter(({field}) => field === 'debit')
        .flatMap((debit): Choice[] => {
            const credits = columns.filter(({field, group}) => field === 'credit' && group === debit.group);
            const [credit] = credits.sort(
                (a, b) => Math.abs(a.index - debit.index - 0.5) - Math.abs(b.index - debit.index - 0.5),
            );
            return credit ? [[debit, credit]] : [];
        });
    const choices = [...singles, ...pairs].sort(([a], [b]) => (a?.index ?? 0) - (b?.index ?? 0));
    const isFilled = (choice: Choice): boolean => rows.some(({cells}) => choice.some(({index}) => cells[index]));
    const isClosing = ([first]: Choice): boolean =>
        first?.field === 'closingBalance' || first?.group === 'closingBalance';
    const chosen = choices.find(isClosing) ?? choices.find(isFilled) ?? choices[0] ?? [];
    const [single, second] = chosen;
    if (!single || second) {
        return chosen;
    }

    // Some programs give the side a column of its own, and no header.
    const next = columns[single.index + 1] ?? {index: single.index + 1, header: ''};
    const nextHasSides = !next.header && rows.some(({cells}) => SIDE.test(cells[next.index]?.text ?? ''));
    const sides = columns.filter(({field}) => field === 'side');
    const side =
        next.field === 'side' || nextHasSides
            ? next
            : singles.length === 1 || sides.length === 1
              ? sides[0]
              : undefined;
    return [single, ...(side ? [{...side, field: 'side' as const}] : [])];
}

/** An amount as accounting programs write it, with the side that it is marked with. Brackets are a minus. */
function readMarked(row: FieldReader<BalanceField>, field: BalanceField): {amount: Figure; side?: Side} | undefined {
    const written = row.figure(field);
    const [, before, first, second, after] = MARKED.exec(written ?? '') ?? [];
    const amount = row.check(field, signedAmount, (first ?? second ?? written)?.replace(BRACKETED, '-$1$2'));
    return amount && {amount, side: (before ?? after)?.toLowerCase() as Side | undefined};
}

function owedIn(row: FieldReader<BalanceField>, field: BalanceField, columnSide?: Side): Figure | undefined {
    const marked = readMarked(row, field);
    if (!marked) {
        return undefined;
    }
    const {amount, side = columnSide} = marked;
    const contradicts =
        (columnSide && side !== columnSide) || (isNegative(amount) && (side === 'dr' || field === 'credit'));
    if (contradicts) {
        return row.refuse(field, 'It is unclear whether this is owed or an advance');
    }
    return side === 'cr' ? negate(absolute(amount)) : amount;
}

/** What the row says that the customer owes, which is negative for an advance. */
export function readBalance(row: FieldReader<BalanceField>): Figure | undefined {
    if (row.has('debit') || row.has('credit')) {
        return subtract(owedIn(row, 'debit') ?? ZERO, negate(owedIn(row, 'credit', 'cr') ?? ZERO));
    }
    const sideText = row.text('side');
    const [known, debit] = SIDE.exec(sideText ?? '') ?? [];
    if (sideText && !known) {
        return row.refuse('side', 'Must be Dr or Cr');
    }
    const side = debit ? 'dr' : 'cr';
    return owedIn(row, row.has('balance') ? 'balance' : 'closingBalance', known ? side : undefined);
}
