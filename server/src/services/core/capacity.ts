import {Problem} from '@feed-erp/domain';
import {type SelectQueryBuilder, sql} from 'kysely';

/** The most that a company can have of what the app loads whole. Each is well above real use. */
export const CAPACITY = {
    products: {most: 50_000, counted: 'products, archived ones included'},
    priceLists: {most: 200, counted: 'price lists'},
    warehouses: {most: 200, counted: 'warehouses, deactivated ones included'},
    members: {most: 5_000, counted: 'members, deactivated and invited ones included'},
    invites: {most: 500, counted: 'open invites'},
} as const;

/** `count` is how many the company would have after the write. */
export function requireCapacity(kind: keyof typeof CAPACITY, count: number): void {
    const {most, counted} = CAPACITY[kind];
    if (count > most) {
        throw new Problem('wrong_state', `A company can have at most ${most.toLocaleString('en')} ${counted}.`);
    }
}

export async function countRows<Schema, Table extends keyof Schema, Row>(
    query: SelectQueryBuilder<Schema, Table, Row>,
): Promise<number> {
    const counting = query.clearSelect().select(sql`count(*)`.as('count'));
    return Number((await counting.$castTo<{count: bigint}>().executeTakeFirstOrThrow()).count);
}
