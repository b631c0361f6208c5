import {type RawBuilder, sql, type SqlBool} from 'kysely';
import {type Condition, unindexed} from '../../db/fragments';

export interface PaymentFilter {
    companyId: string;
    /** Already checked to be the company's. */
    customerId?: string | null;
    byMemberId?: string;
    /** The id that a page follows. */
    before?: string;
}

const NARROWEST_FIRST = ['customerId', 'byMemberId', 'companyId'] as const;

/** Lets the planner use only the narrowest index, or with `indexed` false none, for a query that has a better one. */
export function fitting(filter: PaymentFilter, {indexed} = {indexed: true}): Condition {
    const conditions: RawBuilder<SqlBool>[] = NARROWEST_FIRST.filter(column => filter[column]).map((column, place) => {
        const name = `payments.${column}`;
        return sql`${indexed && place === 0 ? sql.ref(name) : unindexed(name)} = ${filter[column]}`;
    });
    return sql`${sql.join(conditions, sql` and `)}${filter.before ? sql` and payments.id < ${filter.before}` : sql``}`;
}
