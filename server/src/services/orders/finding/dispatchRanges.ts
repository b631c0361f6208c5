/** Reads runs of the register from its index by warehouse. A company's register is its warehouses', merged. */
import {add, type Cargo, type Figure, ZERO} from '@feed-erp/domain';
import {type RawBuilder, type SelectQueryBuilder, sql} from 'kysely';
import {type Condition, mergedRanges, oneOf} from '../../../db/fragments';
import type {Tables} from '../../../db/tables';
import {toFigure, toFigureOrNull} from '../../../db/values';
import {type Scope, selectWarehousesIn} from '../../catalogue/warehouses';
import type {IdRange} from '../../core/calendar';
import type {Call} from '../../core/call';
import {newestFirst} from '../records/dispatches';

/** SQLite merges 500 at most. */
const RANGES_AT_ONCE = 100;
const KEY_COLUMNS = ['id', 'year', 'orderId', 'customerId', 'vehicleKey'] as const;

/** What a search needs to know of a dispatch. */
export type DispatchKey = Pick<Tables['dispatches'], (typeof KEY_COLUMNS)[number]>;

export async function warehouseIdsIn({db}: Call, scope: Scope): Promise<string[]> {
    return scope.column === 'warehouseId'
        ? [scope.id]
        : (await selectWarehousesIn(db, scope).execute()).map(row => row.id);
}

/** The newest of several index ranges that are each in order of id. */
export async function latestInRanges(
    {db}: Call,
    ranges: Condition[],
    before: string | undefined,
    limit: number,
): Promise<DispatchKey[]> {
    const bounded = before ? ranges.map((range): Condition => sql`${range} and id < ${before}`) : ranges;
    const paging = {direction: 'desc', limit, covers: false} as const;
    return (await mergedRanges<DispatchKey>('dispatches', [...KEY_COLUMNS], bounded, paging).execute(db)).rows;
}

export async function latestDispatches(
    call: Call,
    warehouseIds: string[],
    before: string | undefined,
    limit: number,
): Promise<DispatchKey[]> {
    const found: DispatchKey[] = [];
    for (let start = 0; start < warehouseIds.length; start += RANGES_AT_ONCE) {
        const ranges = warehouseIds
            .slice(start, start + RANGES_AT_ONCE)
            .map((id): Condition => sql`"warehouseId" = ${id}`);
        found.push(...(await latestInRanges(call, ranges, before, limit)));
    }
    return found.sort(newestFirst).slice(0, limit);
}

export function totalCargo(parts: readonly Cargo[]): Cargo {
    return parts.reduce(
        (soFar, {bags, kg, weightKg}) => ({
            bags: add(soFar.bags, bags),
            kg: add(soFar.kg, kg),
            weightKg: soFar.weightKg && weightKg && add(soFar.weightKg, weightKg),
        }),
        {bags: ZERO, kg: ZERO, weightKg: ZERO},
    );
}

function total(expression: string): RawBuilder<bigint> {
    return sql`cast(coalesce(sum(${sql.raw(expression)}), 0) as bigint)`;
}

function selectStanding(
    {db}: Call,
    warehouseIds: string[],
    {after, before}: IdRange,
): SelectQueryBuilder<Tables, 'dispatches', object> {
    return db
        .selectFrom('dispatches')
        .where('warehouseId', 'in', oneOf(warehouseIds))
        .where('id', '>', after)
        .where('id', '<', before)
        .where('undoneAt', 'is', null);
}

/** All that left within `range` and was not undone. */
export async function cargoWithin(call: Call, warehouseIds: string[], range: IdRange): Promise<Cargo> {
    const row = await selectStanding(call, warehouseIds, range)
        .select([total('bags').as('bags'), total('kg').as('kg'), total('"weightKg"').as('weightKg')])
        .select(total('case when "weightKg" is null then 1 end').as('unweighed'))
        .executeTakeFirstOrThrow();
    return {bags: toFigure(row.bags), kg: toFigure(row.kg), weightKg: row.unweighed ? null : toFigure(row.weightKg)};
}

/** The weight of the same, leaving out only the bags whose weight is unknown. */
export async function knownWeightWithin(call: Call, warehouseIds: string[], range: IdRange): Promise<Figure> {
    const ofWeighedLines = `select sum(case l.unit when 'kg' then g.quantity else (g.quantity * l."bagWeightKg" + 50) / 100 end)
        from "dispatchLines" g join "orderLines" l on l."orderId" = g."orderId" and l.id = g."orderLineId"
        where g."dispatchId" = dispatches.id`;
    const {weightKg} = await selectStanding(call, warehouseIds, range)
        .select(total(`coalesce("weightKg", (${ofWeighedLines}))`).as('weightKg'))
        .executeTakeFirstOrThrow();
    return toFigure(weightKg);
}

/** `cargoWithin`, for the dispatches that a search finds. */
export async function matchingCargoWithin(
    call: Call,
    warehouseIds: string[],
    range: IdRange,
    matches: (key: DispatchKey) => boolean,
): Promise<Cargo> {
    const rows = await selectStanding(call, warehouseIds, range)
        .select([...KEY_COLUMNS, 'bags', 'kg', 'weightKg'])
        .execute();
    return totalCargo(
        rows
            .filter(matches)
            .map(row => ({bags: toFigure(row.bags), kg: toFigure(row.kg), weightKg: toFigureOrNull(row.weightKg)})),
    );
}
