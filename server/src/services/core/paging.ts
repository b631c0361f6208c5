import {type Page, recordId} from '@feed-erp/domain';
import {type RawBuilder, type SelectQueryBuilder, sql, type SqlBool} from 'kysely';
import {z} from 'zod';
import {type Direction, rowLimit} from '../../db/fragments';
import {invalid} from './validation';

export interface Paging {
    limit: number;
    cursor?: string | null;
}

export interface NamedRow {
    sortKey: string;
    id: string;
}

const cursorKeys = z.array(z.string().refine(key => !key.includes('\0')));

export function writeCursor(...keys: string[]): string {
    return Buffer.from(JSON.stringify(keys)).toString('base64url');
}

function badCursor(): Error {
    return invalid({path: 'cursor', message: 'Not a cursor from this list'});
}

export function readCursor(cursor: string, keyCount: number): string[] {
    try {
        return cursorKeys.length(keyCount).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
        throw badCursor();
    }
}

/** A cursor whose first key is a whole number, with the keys that follow it. */
export function readWholeCursor(cursor: string, keyCount: number): {whole: bigint; rest: string[]} {
    const [first = '', ...rest] = readCursor(cursor, keyCount);
    if (!/^-?\d{1,18}$/.test(first)) {
        throw badCursor();
    }
    return {whole: BigInt(first), rest};
}

/** History is in the order of its ids, so its cursor is simply the last id. */
export function readIdCursor(cursor: Paging['cursor']): string | undefined {
    const {data, success} = recordId.optional().safeParse(cursor ?? undefined);
    if (!success) {
        throw badCursor();
    }
    return data;
}

export function nameCursor(row: NamedRow): string {
    return writeCursor(row.sortKey, row.id);
}

/** `rows` holds one more than `limit` when there is a further page. */
export function pageFrom<Row>(rows: Row[], limit: number, cursorOf: (row: Row) => string): Page<Row> {
    const items = rows.slice(0, limit);
    const last = items.at(-1);
    return {items, nextCursor: last && rows.length > limit ? cursorOf(last) : null};
}

export function mapPage<Row, Item>({items, nextCursor}: Page<Row>, present: (row: Row) => Item): Page<Item> {
    return {items: items.map(row => present(row)), nextCursor};
}

function beyond(columns: string[], keys: string[], direction: Direction): RawBuilder<SqlBool> {
    const comparison = sql.raw(direction === 'asc' ? '>' : '<');
    return sql`(${sql.join(columns.map(sql.ref))}) ${comparison} (${sql.join(keys)})`;
}

/** One page in the order of `columns`, starting after the row whose values for them are `after`. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
    query: SelectQueryBuilder<Schema, Table, Row>,
    order: {columns: string[]; direction: Direction; after?: string[]; cursorOf: (row: Row) => string},
    limit: number,
): Promise<Page<Row>> {
    const {columns, direction, after, cursorOf} = order;
    const rest = after ? query.where(beyond(columns, after, direction)) : query;
    const sorted = columns.reduce((partly, column) => partly.orderBy(sql.ref(column), direction), rest);
    return pageFrom((await sorted.limit(rowLimit(limit + 1)).execute()) as Row[], limit, cursorOf);
}

export function pageByName<Schema, Table extends keyof Schema, Row extends NamedRow>(
    query: SelectQueryBuilder<Schema, Table, Row>,
    {limit, cursor}: Paging,
): Promise<Page<Row>> {
    const after = cursor ? readCursor(cursor, 2) : undefined;
    return fetchPage(query, {columns: ['sortKey', 'id'], direction: 'asc', after, cursorOf: nameCursor}, limit);
}

export function pageNewestFirst<Schema, Table extends keyof Schema & string, Row extends {id: string}>(
    query: SelectQueryBuilder<Schema, Table, Row>,
    table: Table,
    {limit, cursor}: Paging,
): Promise<Page<Row>> {
    const id = readIdCursor(cursor);
    const after = id ? [id] : undefined;
    return fetchPage(query, {columns: [`${table}.id`], direction: 'desc', after, cursorOf: row => row.id}, limit);
}
