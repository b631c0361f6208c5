import {can, type Figure, fold, newCustomer, ZERO} from '@feed-erp/domain';
import type {Call} from '../../../core/call';
import {noteOn} from '../notes';
import type {Table} from '../table';
import {readBalance} from './balances';
import type {Field, Row} from './columns';

export interface Fields {
    name: string;
    phone?: string;
    locality?: string;
    creditLimit?: Figure | null;
    openingBalance?: Figure;
    salesMemberId?: string;
}

export interface ReadRow {
    row: Row;
    fields: Partial<Fields>;
    /** Its balance is at fault, or its cells have slipped from their columns. */
    balanceUnknown: boolean;
}

interface Seller {
    id: string;
    name: string;
    keys: string[];
}

export async function sellersOf({db, company}: Call): Promise<Seller[]> {
    const members = await db
        .selectFrom('members')
        .selectAll()
        .where('companyId', '=', company.id)
        .where('active', '=', 1n)
        .execute();
    return members
        .filter(member => can(member, 'customer.change'))
        .map(({id, name, email}) => ({id, name, keys: [fold(name), fold(email)]}));
}

function readSeller(row: Row, sellers: Seller[]): string | undefined {
    const typed = row.text('salesMember');
    const key = typed && fold(typed);
    const [seller, another] = sellers.filter(({keys}) => key && keys.includes(key));
    if (another) {
        return row.refuse('salesMember', 'Two members have this name. Give the e-mail');
    }
    return typed && !seller
        ? row.refuse('salesMember', 'No active Sales Executive has this name or e-mail')
        : seller?.id;
}

function readRow(row: Row, sellers: Seller[]): ReadRow {
    const {shape} = newCustomer;
    const openingBalance = readBalance(row);
    const balanceUnknown = row.faulty;
    const fields = {
        name: row.has('name') ? row.check('name', shape.name, row.words('name')) : row.fault('name', 'Required'),
        phone: row.check('phone', shape.phone, row.code('phone')),
        locality: row.check('locality', shape.locality, row.words('locality')),
        creditLimit: row.check('creditLimit', shape.creditLimit, row.figure('creditLimit')),
        openingBalance,
        salesMemberId: readSeller(row, sellers),
    };
    return {row, fields, balanceUnknown};
}

export function readRows({rows, notes}: Table<Field>, sellers: Seller[]): ReadRow[] {
    const read = rows.map(row => readRow(row, sellers));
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
