import {type Figure, newCustomer, ZERO} from '@feed-erp/domain';
import {noteOn} from '../notes';
import type {Table} from '../table';
import {readBalance} from './balances';
import type {Field, Row} from './columns';
import {readReference, type References} from './references';

export interface Fields {
    name: string;
    phone?: string;
    locality?: string;
    creditLimit?: Figure | null;
    openingBalance?: Figure;
    salesMemberId?: string;
    priceListId?: string | null;
}

export interface ReadRow {
    row: Row;
    fields: Partial<Fields>;
    /** Its balance is at fault, or its cells have slipped from their columns. */
    balanceUnknown: boolean;
}

function readRow(row: Row, references: References): ReadRow {
    const {shape} = newCustomer;
    const openingBalance = readBalance(row);
    const balanceUnknown = row.faulty;
    const fields = {
        name: row.has('name') ? row.check('name', shape.name, row.words('name')) : row.fault('name', 'Required'),
        phone: row.check('phone', shape.phone, row.code('phone')),
        locality: row.check('locality', shape.locality, row.words('locality')),
        creditLimit: row.check('creditLimit', shape.creditLimit, row.figure('creditLimit')),
        openingBalance,
        salesMemberId: readReference(row, 'salesMember', references),
        priceListId: readReference(row, 'priceList', references),
    };
    return {row, fields, balanceUnknown};
}

export function readRows({rows, notes}: Table<Field>, references: References): ReadRow[] {
    const read = rows.map(row => readRow(row, references));
    const zeros = read.filter(({fields}) => fields.creditLimit === ZERO);
    // A program that leaves no limit empty writes 0 for none.
    const zeroIsEmpty = rows.every(row => row.has('creditLimit'));
    if (zeroIsEmpty) {
        zeros.forEach(({fields}) => (fields.creditLimit = undefined));
    }
    const taken = zeroIsEmpty
        ? 'sets no limit, as the column has no empty cell'
        : 'allows no credit, as the column also has empty cells';
    notes.push(
        ...noteOn(
            `A credit limit of 0 ${taken}`,
            zeros.map(({row}) => row),
        ),
    );
    return read;
}
