import {sql} from 'kysely';
import type {Condition} from '../../db/fragments';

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
        const equal = sql`${sql.ref(`payments.${column}`)} = ${filter[column]}`;
        // `is true` hides the index, but not the column's statistics.
        return indexed && place === 0 ? equal : sql`(${equal}) is true`;
    });
    const page = filter.before ? sql`payments.id < ${filter.before}` : sql`true`;
    return sql`${sql.join([...conditions, page], sql` and `)}`;
}
