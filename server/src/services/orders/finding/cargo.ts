import assert from 'node:assert';
import {add, type Cargo, type Figure, ZERO} from '@feed-erp/domain';
import {type RawBuilder, sql} from 'kysely';
import {allHold} from '../../../db/fragments';
import {toFigure} from '../../../db/values';
import {type IdRange, madeWithin} from '../../core/calendar';
import type {Call} from '../../core/call';
import type {History} from '../../core/finding';

const OF_WEIGHED_LINES = `select sum(case l.unit when 'kg' then g.quantity else (g.quantity * l."bagWeightKg" + 50) / 100 end)
    from "dispatchLines" g join "orderLines" l on l."orderId" = g."orderId" and l.id = g."orderLineId"
    where g."dispatchId" = dispatches.id`;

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

/** All that left within `range` and was not undone. `knownKg` leaves out only the bags whose weight is unknown. */
export async function cargoWithin(
    {db}: Call,
    {join = sql``, owner, conditions}: History,
    range: IdRange,
): Promise<Cargo & {knownKg: Figure}> {
    const {rows} = await sql<Record<'bags' | 'kg' | 'known' | 'unweighed', bigint>>`
        select ${total('bags')} as bags, ${total('kg')} as kg, count(*) - count("weightKg") as unweighed,
            ${total(`coalesce("weightKg", (${OF_WEIGHED_LINES}))`)} as known
        from dispatches ${join}
        where ${allHold([owner, madeWithin('dispatches', range), ...conditions])} and "undoneAt" is null`.execute(db);
    const [row] = rows;
    assert(row);
    const knownKg = toFigure(row.known);
    return {bags: toFigure(row.bags), kg: toFigure(row.kg), weightKg: row.unweighed ? null : knownKg, knownKg};
}
