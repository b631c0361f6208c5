import {add, signedAmount, ZERO} from '@feed-erp/domain';
import {sql, type SqlBool} from 'kysely';
import {anyOf} from '../../../../db/fragments';
import {named, toFigure, toFigureOrNull} from '../../../../db/values';
import type {Call} from '../../../core/call';
import {withChanges} from '../../../core/changes';
import type {Row} from './columns';
import {CustomerMatcher} from './CustomerMatcher';
import type {Fields, ReadRow} from './fields';

interface Stored extends Fields {
    id: string;
    hasHistory: boolean;
}

/** A customer who exists or whom the file adds, with their rows and what those say. */
interface CustomerRecord {
    stored?: Stored;
    rows: Row[];
    fields: Fields;
}

async function namesakesOf({db, company}: Call, read: ReadRow[]): Promise<Stored[]> {
    const hasHistory = sql<SqlBool>`exists (select 1 from orders where "customerId" = customers.id)
        or exists (select 1 from payments where "customerId" = customers.id)`;
    const sortKeys = new Set(read.flatMap(({fields: {name}}) => (name ? named(name).sortKey : [])));
    const rows = await db
        .selectFrom('customers')
        .select(['id', 'name', 'phone', 'locality', 'creditLimit', 'openingBalance', 'salesMemberId', 'priceListId'])
        .select(hasHistory.as('hasHistory'))
        .where('companyId', '=', company.id)
        .where('sortKey', 'in', anyOf([...sortKeys]))
        .execute();
    return rows.map(row => ({
        ...row,
        creditLimit: toFigureOrNull(row.creditLimit),
        openingBalance: toFigure(row.openingBalance),
        hasHistory: Boolean(row.hasHistory),
    }));
}

/** The same name and balance in another town is most likely one dealer, whose debt would be entered twice. */
function refuseTwins(namesakes: Stored[], records: CustomerRecord[]): void {
    const owing = new CustomerMatcher<string>();
    const owes = ({openingBalance = ZERO}: Fields): boolean => openingBalance !== ZERO;
    const debtOf = ({name, phone, openingBalance}: Fields): Fields => ({name: `${openingBalance} ${name}`, phone});
    namesakes.filter(owes).forEach(stored => owing.add(debtOf(stored), 'A customer'));
    for (const {
        rows: [row],
        fields,
    } of records.filter(record => !record.stored && owes(record.fields))) {
        const [twin] = owing.find(debtOf(fields));
        if (twin) {
            row?.refuse(
                'name',
                `${twin} has this name and balance in another town. If they are two, give each a phone`,
            );
        }
        owing.add(debtOf(fields), `Row ${row?.number}`);
    }
}

/** Gathers the rows by customer. A customer's second row is at fault, unless the rows add up. */
export async function recordsOf(call: Call, read: ReadRow[], rowsAddUp: boolean): Promise<CustomerRecord[]> {
    const namesakes = await namesakesOf(call, read);
    const matcher = new CustomerMatcher<CustomerRecord>();
    namesakes.forEach(stored => matcher.add(stored, {stored, rows: [], fields: {name: stored.name}}));
    const records: CustomerRecord[] = [];

    for (const {row, fields: given} of read.filter(({fields}) => fields.name)) {
        const fields = given as Fields;
        const [found, another] = matcher.find(fields);
        if (another) {
            row.refuse('name', 'This fits two customers. Give the phone or the town');
            continue;
        }
        const record: CustomerRecord = found ?? {rows: [], fields};
        const [first] = record.rows;
        record.rows.push(row);
        if (!found) {
            matcher.add(fields, record);
        }
        if (!first) {
            record.fields = fields;
            records.push(record);
        } else if (rowsAddUp) {
            const together = fields.openingBalance && add(record.fields.openingBalance ?? ZERO, fields.openingBalance);
            const openingBalance = row.check('openingBalance', signedAmount, together);
            record.fields = withChanges(record.fields, {...fields, openingBalance});
        } else {
            row.refuse(
                'name',
                `Row ${first.number} is the same customer. If they are two, give each a phone or a town`,
            );
        }
    }
    refuseTwins(namesakes, records);
    return records;
}
