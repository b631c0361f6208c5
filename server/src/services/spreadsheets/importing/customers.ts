import {absolute, can, type Figure, fold, formatMoney, isNegative, newCustomer, sum, ZERO} from '@feed-erp/domain';
import {sql, type SqlBool} from 'kysely';
import {toFigure, toFigureOrNull} from '../../../db/values';
import type {Call, WriteCall} from '../../core/call';
import {type CustomerToSave, saveCustomers} from '../../customers/saving';
import {BALANCE_HEADERS, chooseBalance, isBalanceField, readBalance} from './balances';
import {CustomerMatcher} from './CustomerMatcher';
import {outcomeOf, type Plan, type PlannedRow, resultOf} from './plan';
import type {RowReader} from './RowReader';
import {type Layout, nameRows, readTable} from './table';

const HEADERS = {
    name: ['Name', 'Customer', 'Customer Name', 'Party', 'Party Name', 'Dealer', 'Display Name', 'Particulars'],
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
    locality: ['Village or Town', 'Village', 'Town', 'City', 'Billing City', 'Locality'],
    address: ['Village or Town', 'Address'],
    creditLimit: ['Credit Limit'],
    salesMember: ['Sales Executive', 'Salesman'],
    ...BALANCE_HEADERS,
} as const;
type Field = keyof typeof HEADERS;

const LAYOUT: Layout<Field> = {
    headers: {...HEADERS, address: ['Address']},
    keys: ['name'],
    choose(columns, rows) {
        const hasTown = columns.some(({field, index}) => field === 'locality' && rows.some(({cells}) => cells[index]));
        const others = columns.filter(({field}) => !isBalanceField(field) && !(hasTown && field === 'address'));
        return [...others, ...chooseBalance(columns, rows)];
    },
};

interface Fields {
    name: string;
    phone?: string;
    locality?: string;
    creditLimit?: Figure | null;
    openingBalance?: Figure;
    salesMemberId?: string;
}

interface Stored extends Fields {
    id: string;
    hasHistory: boolean;
}

/** A customer who exists or whom an earlier row adds, and the row that is theirs. */
interface Candidate {
    stored?: Stored;
    row?: number;
}

interface Seller {
    id: string;
    name: string;
    keys: string[];
}

async function storedCustomers({db, company}: Call): Promise<Stored[]> {
    const hasHistory = sql<SqlBool>`exists (select 1 from orders where "customerId" = customers.id)
        or exists (select 1 from payments where "customerId" = customers.id)`;
    const rows = await db
        .selectFrom('customers')
        .select(['id', 'name', 'phone', 'locality', 'creditLimit', 'openingBalance', 'salesMemberId'])
        .select(hasHistory.as('hasHistory'))
        .where('companyId', '=', company.id)
        .execute();
    return rows.map(row => ({
        ...row,
        creditLimit: toFigureOrNull(row.creditLimit),
        openingBalance: toFigure(row.openingBalance),
        hasHistory: Boolean(row.hasHistory),
    }));
}

async function sellersOf({db, company}: Call): Promise<Seller[]> {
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

function readSeller(row: RowReader<Field>, sellers: Seller[]): string | undefined {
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

function readFields(row: RowReader<Field>, sellers: Seller[]): Fields | undefined {
    const {shape} = newCustomer;
    const town = row.has('locality') ? 'locality' : 'address';
    const name = row.has('name') ? row.check('name', shape.name, row.text('name')) : row.fault('name', 'Required');
    const fields = {
        phone: row.check('phone', shape.phone, row.code('phone')),
        locality: row.check(town, shape.locality, row.text(town)),
        creditLimit: row.check('creditLimit', shape.creditLimit, row.figure('creditLimit')),
        openingBalance: readBalance(row),
        salesMemberId: readSeller(row, sellers),
    };
    return name ? {name, ...fields} : undefined;
}

/** The existing customer whose row this is, if any. The row is at fault if that is unclear, or they have one already. */
function identify(row: RowReader<Field>, fields: Fields, matcher: CustomerMatcher<Candidate>): Stored | undefined {
    const [candidate, another] = matcher.find(fields);
    if (!candidate) {
        matcher.add(fields, {row: row.number});
    } else if (another) {
        row.refuse('name', 'This fits two customers. Give the phone or the town');
    } else if (candidate.row) {
        row.refuse('name', `Row ${candidate.row} is the same customer. If they are two, give each a phone or a town`);
    } else {
        candidate.row = row.number;
    }
    return candidate?.stored;
}

export async function planCustomers(call: WriteCall, file: string): Promise<Plan> {
    const table = await readTable(file, LAYOUT);
    const money = (amount: Figure): string => formatMoney(amount, call.company.currency);
    const sellers = await sellersOf(call);
    const matcher = new CustomerMatcher<Candidate>();
    (await storedCustomers(call)).forEach(stored => matcher.add(stored, {stored}));
    const planned: PlannedRow[] = [];
    const toSave: CustomerToSave[] = [];
    const balances: Figure[] = [];
    const balanceIgnored: number[] = [];

    for (const row of table.rows) {
        const fields = readFields(row, sellers);
        const stored = fields && identify(row, fields, matcher);
        if (!fields || row.faulty) {
            continue;
        }
        if (stored?.hasHistory && fields.openingBalance) {
            balanceIgnored.push(row.number);
            fields.openingBalance = undefined;
        }
        balances.push(fields.openingBalance ?? ZERO);
        const outcome = outcomeOf<Fields>(stored, fields);
        if (outcome !== 'unchanged') {
            toSave.push(stored ? {...fields, id: stored.id} : fields);
        }
        const describe: PlannedRow['describe'] = () => {
            const {
                name,
                phone = stored?.phone,
                locality = stored?.locality,
                creditLimit = stored?.creditLimit,
            } = fields;
            const {openingBalance: owed = ZERO, salesMemberId} = fields;
            const balance = owed !== ZERO && `${isNegative(owed) ? 'advance' : 'owes'} ${money(absolute(owed))}`;
            const seller = sellers.find(({id}) => id === salesMemberId)?.name;
            return {name, details: [locality, phone, creditLimit && `limit ${money(creditLimit)}`, balance, seller]};
        };
        planned.push({row: row.number, outcome, describe});
    }

    if (balanceIgnored.length > 0) {
        table.notes.push(
            `The balance is ignored for customers who already have an order or a payment: ${nameRows(balanceIgnored)}.`,
        );
    }
    const hasBalances = table.columns.some(({field}) => isBalanceField(field));
    return {
        result: resultOf(
            table,
            {...HEADERS, closingBalance: HEADERS.balance},
            planned,
            hasBalances ? sum(balances) : null,
        ),
        async save() {
            if (toSave.length > 0) {
                await saveCustomers(call, toSave);
            }
        },
    };
}
