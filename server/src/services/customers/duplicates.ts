import type {Tables} from '../../db/tables';
import type {Call} from '../core/call';
import {type Match, newestFirst, refuseDuplicates} from '../core/duplicates';

type Row = Tables['customers'];

const KEYS = ['phoneKey', 'nameAndTownKey'] as const;

async function findAlike({db, company}: Call, before: Row, after: Row): Promise<Row[]> {
    const customers = db.selectFrom('customers').selectAll().where('companyId', '=', company.id);
    const rows: Row[] = [];
    for (const key of KEYS.filter(each => after[each] && after[each] !== before[each])) {
        rows.push(...(await customers.where(key, '=', after[key]).$call(newestFirst).execute()));
    }
    return rows;
}

function describeCustomer({id, name, locality, phone, createdBy, createdAt}: Row): Match {
    const details = [locality, phone].filter(Boolean);
    return {id, kind: 'customer', title: name, details, byMemberId: createdBy, at: createdAt};
}

/** Looks only for what differs from `before`, which for a new customer is blank. */
export function refuseDuplicateCustomers(
    call: Call,
    before: Row,
    after: Row,
    notDuplicateOf: string[] | undefined,
): Promise<void> {
    return refuseDuplicates(call, notDuplicateOf, () => findAlike(call, before, after), describeCustomer);
}
