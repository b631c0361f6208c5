import {type DayTotal, standingDispatches} from '@feed-erp/domain';
import {sql} from 'kysely';
import {anyHolds, oneOf, rowByRow} from '../../../db/fragments';
import {warehouseIdsFor} from '../../catalogue/warehouses';
import {byDay} from '../../core/calendar';
import type {Query} from '../../core/call';
import {firstIds, firstMatching, type History, narrowed} from '../../core/finding';
import {readIdCursor} from '../../core/paging';
import {dispatchRows, fitting, toDispatches} from '../records/dispatches';
import {cargoWithin, totalCargo} from './cargo';
import {searchDispatches} from './dispatchSearch';

const WITH_ORDERS = sql`join orders on orders.id = "orderId"`;

export function registerOf(warehouseIds: string[]): History {
    const owner = sql<boolean>`dispatches."warehouseId" in ${oneOf(warehouseIds)}`;
    return {table: 'dispatches', owner, conditions: [], direction: 'desc'};
}

export const listDispatches: Query<'listDispatches'> = async (call, {warehouseId, q, limit, cursor}) => {
    const warehouseIds = await warehouseIdsFor(call, warehouseId);
    const before = readIdCursor(cursor);
    const search = q ? await searchDispatches(call, warehouseIds, q) : undefined;
    const register = {...registerOf(warehouseIds), join: search && WITH_ORDERS};
    const ids = await (search
        ? firstMatching(call, register, search.matches, limit + 1, before)
        : firstIds(call, register, limit + 1, before));
    const items = await toDispatches(call, fitting(await dispatchRows(call, ids.slice(0, limit))));
    const nextCursor = ids.length > items.length ? (items.at(-1)?.id ?? null) : null;

    const found = search ? narrowed(register, rowByRow(anyHolds(search.matches))) : register;
    const days: DayTotal[] = [];
    for (const {day, range, items: dispatches} of byDay(call, items)) {
        // Only the first and last days can run on to another page.
        const runsOn = [before, ids[items.length]].some(id => id && id > range.after && id < range.before);
        const {bags, kg, weightKg} = runsOn
            ? await cargoWithin(call, found, range)
            : totalCargo(standingDispatches(dispatches));
        days.push({day, bags, kg, weightKg});
    }
    return {items, nextCursor, days, correctedFrom: search?.correctedFrom};
};
