import {sql} from 'kysely';
import {allHold, anyHolds, type Condition, type Direction, rowByRow, rowLimit, unindexed} from '../../db/fragments';
import type {Call} from './call';

/** A search reads this many of a table's rows in turn, which fills a page for anything common. */
export const NEAREST_ROWS = 5_000;

/** Records in the order of their ids, which is that of time. */
export interface History {
    table: 'orders' | 'dispatches' | 'payments';
    /** Keeps it to one company's records, by an index. */
    owner: Condition;
    conditions: Condition[];
    direction: Direction;
    /** However long the company has traded, it has few enough rows to read them all. */
    short?: boolean;
}

/** A condition with an index of its own. One on another table is written one way to look up, and another to test a row. */
export type Match = Condition | {lookUp: Condition; test: Condition};

/** What typed text may mean, such as a customer or a number. A record that meets any of `matches` is found. */
export interface Search {
    matches: Match[];
    correctedFrom?: string;
}

export function narrowed<List extends History>(history: List, condition: Condition): List {
    return {...history, conditions: [...history.conditions, condition]};
}

export function meetsAny(matches: Match[]): Condition {
    return rowByRow(anyHolds(matches.map(match => ('test' in match ? match.test : match))));
}

function follows({direction}: History, id: string | undefined): Condition {
    return id ? sql`id ${sql.raw(direction === 'asc' ? '>' : '<')} ${id}` : sql`true`;
}

async function readIds({db, store}: Call, history: History, limit: number): Promise<string[]> {
    const {table, owner, conditions, direction, short} = history;
    // Shown that the order is the key's, SQLite leaves each range of an index early, but PostgreSQL might walk the table.
    const order = short && store.engine === 'postgres' ? unindexed('id') : sql.ref('id');
    const {rows} = await sql<{id: string}>`
        select id from ${sql.table(table)} where ${allHold([owner, ...conditions])}
        order by ${order} ${sql.raw(direction)} limit ${rowLimit(limit)}`.execute(db);
    return rows.map(row => row.id);
}

export function firstIds(call: Call, history: History, limit: number, afterId?: string): Promise<string[]> {
    return readIds(call, narrowed(history, follows(history, afterId)), limit);
}

/**
 * The first that meet any of `matches`, each of which has an index of its own. Those indexes are asked only when the
 * nearest rows do not fill the page, so that what is left to find is rare.
 */
export async function firstMatching(
    call: Call,
    history: History,
    matches: Match[],
    limit: number,
    afterId?: string,
): Promise<string[]> {
    if (matches.length === 0) {
        return [];
    }
    const {table, direction, owner, short} = history;
    const rest = narrowed(history, follows(history, afterId));
    const matching = narrowed(rest, meetsAny(matches));
    const ahead = call.db.selectFrom(table).select('id').where(follows(history, afterId)).orderBy('id', direction);
    const edge = !short && (await ahead.limit(rowLimit(1)).offset(rowLimit(NEAREST_ROWS)).executeTakeFirst());
    if (!edge) {
        return readIds(call, matching, limit);
    }
    const beforeEdge = follows({...history, direction: direction === 'asc' ? 'desc' : 'asc'}, edge.id);
    const found = await readIds(call, narrowed(matching, beforeEdge), limit);
    if (found.length === limit) {
        return found;
    }
    for (const match of matches) {
        const indexed = narrowed(rest, 'lookUp' in match ? match.lookUp : match);
        found.push(...(await readIds(call, {...indexed, owner: rowByRow(owner), short: true}, limit)));
    }
    const sorted = [...new Set(found)].sort();
    return (direction === 'asc' ? sorted : sorted.reverse()).slice(0, limit);
}
