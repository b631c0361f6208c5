import {type Cargo, type DayTotal, standingDispatches} from '@feed-erp/domain';
import {scopeOf} from '../../catalogue/warehouses';
import {byDay, type IdRange} from '../../core/calendar';
import type {Query} from '../../core/call';
import {readIdCursor} from '../../core/paging';
import {cargoWithin, latestDispatches, matchingCargoWithin, totalCargo, warehouseIdsIn} from './dispatchRanges';
import {dispatchRows, fitting, toDispatches} from '../records/dispatches';
import {searchDispatches} from './dispatchSearch';

export const listDispatches: Query<'listDispatches'> = async (call, {warehouseId, q, limit, cursor}) => {
    const warehouseIds = await warehouseIdsIn(call, await scopeOf(call, warehouseId));
    const before = readIdCursor(cursor);
    const search = q ? await searchDispatches(call, warehouseIds, q) : undefined;
    const found = await (search
        ? search.latest(before, limit + 1)
        : latestDispatches(call, warehouseIds, before, limit + 1));
    const ids = found.map(key => key.id);
    const items = await toDispatches(call, fitting(await dispatchRows(call, ids.slice(0, limit))));
    const nextCursor = ids.length > items.length ? (items.at(-1)?.id ?? null) : null;

    const wholeDay = (range: IdRange): Promise<Cargo> =>
        search
            ? matchingCargoWithin(call, warehouseIds, range, search.matches)
            : cargoWithin(call, warehouseIds, range);
    const days: DayTotal[] = [];
    for (const {day, range, items: dispatches} of byDay(call, items)) {
        // Only the first and last days can run on to another page.
        const runsOn = [before, ids[items.length]].some(id => id && id > range.after && id < range.before);
        const {bags, kg, weightKg} = runsOn ? await wholeDay(range) : totalCargo(standingDispatches(dispatches));
        days.push({day, bags, kg, weightKg});
    }
    return {items, nextCursor, days};
};
