import {type DayTotal, type Goods, standingDispatches, totalWeight, weigh} from '@feed-erp/domain';
import {sql} from 'kysely';
import {allHold, oneOf} from '../../../db/fragments';
import type {Tables} from '../../../db/tables';
import {toFigure, toFigureOrNull} from '../../../db/values';
import {warehouseIdsFor} from '../../catalogue/warehouses';
import {byDay, type IdRange, madeWithin} from '../../core/calendar';
import type {Call, Query} from '../../core/call';
import {firstIds, firstMatching, type History, meetsAny, narrowed} from '../../core/finding';
import {readIdCursor} from '../../core/paging';
import {dispatchRows, fitting, toDispatches} from '../records/dispatches';
import {searchDispatches} from './dispatchSearch';

export function registerOf(warehouseIds: string[]): History {
    const owner = sql<boolean>`dispatches."warehouseId" in ${oneOf(warehouseIds)}`;
    return {table: 'dispatches', owner, conditions: [], direction: 'desc'};
}

/** All that left within `range` and was not undone. */
export async function goodsSentWithin({db}: Call, register: History, range: IdRange): Promise<Goods[]> {
    const {owner, conditions} = register;
    const {rows} = await sql<Pick<Tables['orderLines'], keyof Goods>>`
        select sent.quantity, line.unit, line."bagWeightKg" from dispatches
        join "dispatchLines" sent on sent."dispatchId" = dispatches.id
        join "orderLines" line on line."orderId" = sent."orderId" and line.id = sent."orderLineId"
        where ${allHold([owner, madeWithin('dispatches', range), ...conditions])} and "undoneAt" is null`.execute(db);
    return rows.map(({unit, ...row}) => ({
        unit,
        quantity: toFigure(row.quantity),
        bagWeightKg: toFigureOrNull(row.bagWeightKg),
    }));
}

export const listDispatches: Query<'listDispatches'> = async (call, {warehouseId, q, limit, cursor}) => {
    const warehouseIds = await warehouseIdsFor(call, warehouseId);
    const before = readIdCursor(cursor);
    const search = q ? await searchDispatches(call, warehouseIds, q) : undefined;
    const register = registerOf(warehouseIds);
    const ids = await (search
        ? firstMatching(call, register, search.matches, limit + 1, before)
        : firstIds(call, register, limit + 1, before));
    const items = await toDispatches(call, fitting(await dispatchRows(call, ids.slice(0, limit))));
    const nextCursor = ids.length > items.length ? (items.at(-1)?.id ?? null) : null;

    const found = search ? narrowed(register, meetsAny(search.matches)) : register;
    const days: DayTotal[] = [];
    for (const {day, range, items: dispatches} of byDay(call, items)) {
        // Only the first and last days can run on to another page.
        const runsOn = [before, ids[items.length]].some(id => id && id > range.after && id < range.before);
        const goods = runsOn
            ? await goodsSentWithin(call, found, range)
            : standingDispatches(dispatches).flatMap(({lines}) => lines);
        days.push({day, ...weigh(goods), weightKg: totalWeight(goods)});
    }
    return {items, nextCursor, days, correctedFrom: search?.correctedFrom};
};
