import {type AliasedRawBuilder, type Expression, type RawBuilder, sql, type SqlBool} from 'kysely';

export type Direction = 'asc' | 'desc';
export type Condition = RawBuilder<SqlBool>;

/** SQLite compiles a statement afresh whenever a bound LIMIT is bound again, so the number goes in the text. */
export function rowLimit(count: number): RawBuilder<number> {
    return sql.lit(count);
}

/** Any number of ids as one parameter, for `wanted`. Both engines can list the keys of a JSON object. */
export function idSet(ids: readonly string[]): string {
    return `{${ids.map(id => `${JSON.stringify(id)}:0`).join()}}`;
}

/** The right side of an IN. */
export function anyOf(ids: readonly string[]): RawBuilder<string> {
    return sql`(select key from json_each(${idSet(ids)}))`;
}

const LONGEST_LIST = 64;

/** `anyOf`, but a short list is spelt out. PostgreSQL takes any JSON for 100 keys, and may scan a table for just one. */
export function oneOf(keys: readonly string[]): RawBuilder<string> {
    return keys.length > 0 && keys.length <= LONGEST_LIST ? sql`(${sql.join(keys)})` : anyOf(keys);
}

/** A table of the ids, to join. It spares SQLite the temporary index that it builds for an IN. */
export function wanted(set: Expression<string>): AliasedRawBuilder<{key: string}, 'wanted'> {
    return sql<{key: string}>`json_each(${set})`.as('wanted');
}

/** The same text, hidden from the planner so that it does not choose an index on it. */
export function unindexed(column: string): RawBuilder<string> {
    return sql`(${sql.ref(column)} || '')`;
}

/** The same test, hidden from the indexes. */
export function rowByRow(condition: Condition): Condition {
    return sql`(${condition}) is true`;
}

export function allHold(conditions: readonly Condition[]): Condition {
    return sql`(${sql.join(conditions, sql` and `)})`;
}

export function anyHolds(conditions: readonly Condition[]): Condition {
    return sql`(${sql.join(conditions, sql` or `)})`;
}

/** That the column has one of the values, as a choice for `anyHolds`. With no values there is no such choice. */
export function among(column: string, values: readonly string[]): Condition[] {
    return values.length > 0 ? [sql`${sql.ref(column)} in ${oneOf(values)}`] : [];
}
