/** Two people can each enter one event. Each kind of record supplies its matches, and this refuses for all of them. */
import {
    DAY_MS,
    type Duplicate,
    type Figure,
    formatMeasure,
    isPositive,
    LIMITS,
    type OrderLine,
    Problem,
    toldApart,
} from '@feed-erp/domain';
import {type Expression, type RawBuilder, type SelectQueryBuilder, sql} from 'kysely';
import {type Condition, idSet, rowLimit, unindexed} from '../../db/fragments';
import {idBoundary} from '../../db/ids';
import type {Tables} from '../../db/tables';
import {toHundredths} from '../../db/values';
import type {Call} from './call';

export type Match = Omit<Duplicate, 'byName'>;

const GOODS_SHOWN = 5;

/** What the ids of records made in the last `days` sort after. */
export function idsSince({now}: Call, days: number): string {
    return idBoundary(now.getTime() - days * DAY_MS);
}

/** Sorts the few matches, as a planner that saw an index in that order might walk all of it. */
export function newestFirst<Table extends keyof Tables, Row>(
    matches: SelectQueryBuilder<Tables, Table, Row>,
): SelectQueryBuilder<Tables, Table, Row> {
    return matches.orderBy(unindexed('id'), 'desc').limit(rowLimit(LIMITS.duplicates));
}

/** A missing reference matches no other, and is in no index. */
export function hasReference(digits: string): Condition {
    return sql`"referenceDigits" = ${digits} and "referenceDigits" <> ''`;
}

/** Products with their quantities, as one parameter for `isExactly`. */
export function goodsSet(lines: readonly {productId: string; quantity: Figure}[]): string {
    return idSet(lines.map(line => `${line.productId} ${toHundredths(line.quantity)}`));
}

/** Whether the `key`s of some `lines` (a table and its where clause) are the `count` keys of `set`, and no others. */
export function isExactly(
    lines: RawBuilder<unknown>,
    key: RawBuilder<unknown>,
    set: string | Expression<string>,
    count: number | Expression<number>,
): Condition {
    return sql`(
        (select 1 from ${lines} and ${key} not in (select key from json_each(${set})) limit 1) is null
        and (select count(*) from ${lines}) = ${count})`;
}

export function listGoods(
    {company}: Call,
    lines: readonly Pick<OrderLine, 'productId' | 'productName' | 'bagWeightKg' | 'quantity' | 'unit'>[],
): string[] {
    const goods = lines.filter(line => isPositive(line.quantity));
    const shown = toldApart(goods.slice(0, GOODS_SHOWN)).map(
        line => `${formatMeasure(line.quantity, line.unit, company.currency)} ${line.productName}`,
    );
    return goods.length > GOODS_SHOWN ? [...shown, `and ${goods.length - GOODS_SHOWN} more`] : shown;
}

/**
 * Refuses a write that asks for the check, unless it names each of the newest matches as seen. `find` may give them
 * in any order, and one twice.
 */
export async function refuseDuplicates<Row extends {id: string}>(
    {db}: Call,
    notDuplicateOf: readonly string[] | undefined,
    find: () => Promise<Row[]>,
    describe: (row: Row) => Match | Promise<Match>,
): Promise<void> {
    if (!notDuplicateOf) {
        return;
    }
    const found = new Map((await find()).map(row => [row.id, row]));
    const newest = [...found.values()].sort((a, b) => (a.id < b.id ? 1 : -1)).slice(0, LIMITS.duplicates);
    if (newest.every(row => notDuplicateOf.includes(row.id))) {
        return;
    }
    const duplicates: Duplicate[] = [];
    for (const row of newest) {
        const match = await describe(row);
        const author = db.selectFrom('members').select('name as byName').where('id', '=', match.byMemberId);
        duplicates.push({...match, ...(await author.executeTakeFirstOrThrow())});
    }
    throw new Problem('possible_duplicate', `This ${duplicates[0]?.kind} may have been entered already.`, {
        duplicateIds: newest.map(row => row.id),
        duplicates,
    });
}
