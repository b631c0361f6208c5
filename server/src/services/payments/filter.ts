import {sql} from 'kysely';
import {type Condition, unindexed} from '../../db/fragments';

export interface PaymentFilter {
    companyId: string;
    /** Already checked to be the company's. */
    customerId?: string | null;
    byMemberId?: string;
    /** The id that a page follows. */
    before?: string;
}

/**
 * Lets the planner use only the narrowest index. A query that has a better one, and keeps to the company by itself,
 * turns `indexed` off. No condition is repeated, as PostgreSQL would expect few rows and sort them all.
 */
export function fitting(filter: PaymentFilter, {indexed} = {indexed: true}): Condition {
    const given = (['customerId', 'byMemberId'] as const).filter(column => filter[column]);
    const columns = indexed && given.length === 0 ? (['companyId'] as const) : given;
    const conditions = columns.map((column, place) => {
        const name = `payments.${column}`;
        return sql`${indexed && place === 0 ? sql.ref(name) : unindexed(name)} = ${filter[column]}`;
    });
    const page = filter.before ? sql`payments.id < ${filter.before}` : sql`true`;
    return sql`${sql.join([...conditions, page], sql` and `)}`;
}
