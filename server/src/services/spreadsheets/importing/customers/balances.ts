import {absolute, add, type Figure, isNegative, negate, signedAmount, ZERO} from '@feed-erp/domain';
import {type Field, type Row, SIDE} from './columns';

type Side = 'dr' | 'cr';

const MARKED = /^(?:([dc]r)\.? ?(.+)|(.+?) ?\(?([dc]r)\.?\)?)$/i;
const BRACKETED = /^(\D*)\((.+)\)$/;

/** An amount as accounting programs write it, with the side that it is marked with. Brackets are a minus. */
function readMarked(row: Row, field: Field): {amount: Figure; side?: Side} | undefined {
    const written = row.figure(field);
    const [, before, first, second, after] = MARKED.exec(written ?? '') ?? [];
    const amount = row.check(field, signedAmount, (first ?? second ?? written)?.replace(BRACKETED, '-$1$2'));
    return amount && {amount, side: (before ?? after)?.toLowerCase() as Side | undefined};
}

function owedIn(row: Row, field: Field, columnSide?: Side): Figure | undefined {
    const marked = readMarked(row, field);
    if (!marked) {
        return undefined;
    }
    const {amount, side = columnSide} = marked;
    const contradicts =
        (columnSide && side !== columnSide) || (isNegative(amount) && (side === 'dr' || field === 'advance'));
    if (contradicts) {
        return row.refuse(field, 'It is unclear whether this is owed or an advance');
    }
    return side === 'cr' ? negate(absolute(amount)) : amount;
}

/** What the row says that the customer owes, which is negative for an advance. */
export function readBalance(row: Row): Figure | undefined {
    if (row.has('advance')) {
        return add(owedIn(row, 'openingBalance') ?? ZERO, owedIn(row, 'advance', 'cr') ?? ZERO);
    }
    const sideText = row.text('side');
    const [known, debit] = SIDE.exec(sideText ?? '') ?? [];
    if (sideText && !known) {
        return row.refuse('side', 'Must be Dr or Cr');
    }
    const side = debit ? 'dr' : 'cr';
    return owedIn(row, 'openingBalance', known ? side : undefined);
}
