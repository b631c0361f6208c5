import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Page} from '@feed-erp/domain';
import type {SelectQueryBuilder} from 'kysely';
import {rowLimit} from '../../../db/fragments';

/** About ten milliseconds of work, for which other requests wait. */
export const ROWS_AT_ONCE = 400;

/** Walks an index from `start`, a batch of keys at a time, and lets waiting requests in between. */
export async function* inBatches(
    keysAfter: (last: string) => Promise<string[]>,
    start: string,
): AsyncGenerator<string[]> {
    for (let keys = await keysAfter(start); keys.length > 0; keys = await keysAfter(keys.at(-1) as string)) {
        yield keys;
        await nextTurn();
    }
}

/** The same for a sorted query that mostly fits in one batch, such as the lines of some orders. */
export async function* inParts<Schema, Table extends keyof Schema, Item>(
    query: SelectQueryBuilder<Schema, Table, Item>,
): AsyncGenerator<Item[]> {
    for (let skipped = 0, more = true; more; skipped += ROWS_AT_ONCE) {
        const items = (await query.limit(rowLimit(ROWS_AT_ONCE)).offset(rowLimit(skipped)).execute()) as Item[];
        more = items.length === ROWS_AT_ONCE;
        yield items;
        await nextTurn();
    }
}

/** The same for the pages of a list. */
export async function* inPages<Item>(pageAt: (cursor: string) => Promise<Page<Item>>): AsyncGenerator<Item[]> {
    for (let cursor: string | null = ''; cursor !== null; await nextTurn()) {
        const page: Page<Item> = await pageAt(cursor);
        cursor = page.nextCursor;
        yield page.items;
    }
}
