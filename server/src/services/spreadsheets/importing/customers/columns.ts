import {type Grid, isFilled, latestOf, overrule} from '../grid';
import type {Column} from '../header';
import type {RowReader} from '../RowReader';

export const HEADERS = {
    name: [
        'Name',
        'Customer',
        'Customer Name',
        'Party',
        'Party Name',
        "Party's Name",
        'Dealer',
        'Dealer Name',
        'Ledger Name',
        'Display Name',
        'Particulars',
    ],
    phone: [
        'Phone',
        'Phone No',
        'Mobile',
        'Mobile No',
        'Mobile Phone',
        'Mob No',
        'Contact No',
        'Phone Number',
        'Mobile Number',
    ],
    locality: ['Village or Town', 'Village', 'Town', 'City', 'Billing City', 'Locality', 'Place', 'Address'],
    creditLimit: ['Credit Limit'],
    salesMember: ['Sales Executive', 'Salesman'],
    priceList: ['Price List', 'Price Level'],
    openingBalance: ['Opening Balance', 'Op Bal', 'Closing Balance', 'Balance', 'Bal', 'Outstanding', 'Pending Amount'],
    debit: ['Debit', 'Dr', 'Receivable Balance'],
    advance: ['Credit', 'Cr', 'Payable Balance'],
    side: ['Dr/Cr', 'Cr/Dr'],
};
export type Field = keyof typeof HEADERS;
export type Row = RowReader<Field>;
type Columns = Column<Field>[];

export const SIDE = /^(?:(dr|debit)|cr|credit)\.?$/i;
const SHORT_SIDE = /^[dc]r\.?$/i;

/** A column's part in a balance, if it has one. `Balance (Cr)` is a credit side. */
function partOf({field, note}: Column<Field>): Field | undefined {
    if (field === 'openingBalance' && SIDE.test(note)) {
        return note.startsWith('d') ? 'debit' : 'advance';
    }
    return (['openingBalance', 'debit', 'advance', 'side'] as const).find(part => part === field);
}

/** The one balance that counts, as a column or a pair. Debit and Credit count only together. */
function guessBalance(grid: Grid<Field>): Columns {
    const withCredit = (debit: Column<Field>): Columns => [
        debit,
        ...grid.columns
            .filter(column => partOf(column) === 'advance' && column.group === debit.group)
            .sort((a, b) => Math.abs(a.index - debit.index - 0.5) - Math.abs(b.index - debit.index - 0.5))
            .slice(0, 1),
    ];
    const choices = grid.columns.map(column => (partOf(column) === 'debit' ? withCredit(column) : [column]));
    const whole = choices.filter(
        ([first, credit]) => credit || (first?.field === 'openingBalance' && !choices.some(pair => pair[1] === first)),
    );
    return latestOf(grid, whole).map(column => ({
        ...column,
        field: partOf(column) === 'advance' ? 'advance' : 'openingBalance',
    }));
}

/** Adds the column that says Dr or Cr for a lone balance. Next to the balance it needs no known header. */
function withSide({columns, body}: Grid<Field>, read: Columns): Columns {
    const sides = columns.filter(
        ({index, header, field, said = 'openingBalance'}) =>
            said === 'openingBalance' &&
            (field
                ? field === 'side'
                : body.some(({cells}) => (header ? SHORT_SIDE : SIDE).test(cells[index]?.text ?? ''))),
    );
    const others = read.filter(({index}) => !sides.some(side => side.index === index));
    const balance = others.find(({field}) => field === 'openingBalance');
    const side = sides.find(({index}) => index - 1 === balance?.index) ?? sides.find(({field, said}) => field ?? said);
    return balance && side && !read.some(({field}) => field === 'advance')
        ? [...others, {...side, field: 'side'}]
        : read;
}

/** The columns that are read, each as its field. */
export function chooseColumns(grid: Grid<Field>): Columns {
    const isAddress = ({key}: Column<Field>): boolean => key === 'address';
    const hasTown = grid.columns.some(
        column => column.field === 'locality' && !isAddress(column) && isFilled(grid, column),
    );
    const details = grid.columns.filter(column => !partOf(column) && !(hasTown && isAddress(column)));
    const balance = guessBalance(grid);
    // A guessed credit side belongs to the guessed balance, and goes with it.
    const replaced =
        balance[0]?.said !== 'openingBalance' &&
        balance.length > 1 &&
        grid.columns.some(({said}) => said === 'openingBalance');
    return withSide(grid, overrule(grid, replaced ? details : [...details, ...balance]));
}
