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

/** The same test, hidden from the indexes, and taken by PostgreSQL to pass most rows, so that it reads them in order. */
export function likely(condition: Condition): Condition {
    return sql`(case when ${condition} then 1 else 0 end) + 0 <> 0`;
}

/**
 * The first rows, by id, of several index ranges that are each in the order of id. Both engines merge the ranges and
 * stop at the limit, where an IN over the same values would read and sort them all. Unless the index `covers` all
 * that is read and tested, each range needs the limit too, or PostgreSQL plans to read the whole of it.
 */
export function mergedRanges<Row>(
    table: string,
    columns: (keyof Row & string)[],
    ranges: Condition[],
    {direction, limit, covers = true}: {direction: Direction; limit: number; covers?: boolean},
): RawBuilder<Row> {
    const list = columns.map(column => `"${column}"`).join();
    const [head, order] = [sql.raw(`select ${list} from (select ${list} from "${table}"`), `order by id ${direction}`];
    const tail = sql.raw(covers ? order : `${order} limit ${limit}`);
    const parts = ranges.map(range => sql`${head} where ${range} ${tail}) part`);
    return sql`${sql.join(parts, sql` union all `)} ${sql.raw(order)} limit ${rowLimit(limit)}`;
}
