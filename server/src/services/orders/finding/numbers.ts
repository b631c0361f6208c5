import {DAY_MS, type NumberSearch} from '@feed-erp/domain';
import {sql} from 'kysely';
import type {Condition} from '../../../db/fragments';
import {idBoundary} from '../../../db/ids';
import {madeWithin} from '../../core/calendar';
import type {Call} from '../../core/call';

type Numbered = 'orders' | 'dispatches';

/** The records with that very serial, in the typed year or in any since the company's first order. */
export async function idsWithSerial(
    {db, company, now}: Call,
    table: Numbered,
    {year, digits}: NumberSearch,
): Promise<string[]> {
    if (!digits) {
        return [];
    }
    const counters = await db.selectFrom('orderCounters').select('year').where('companyId', '=', company.id).execute();
    const last = now.getUTCFullYear() + 1;
    const first = Math.min(last, ...counters.map(counter => Number(counter.year)));
    const years = year ? [year] : Array.from({length: last - first + 1}, (_, place) => first + place);
    const rows = await db
        .selectFrom(table)
        .select('id')
        .where('companyId', '=', company.id)
        .where('year', 'in', years.map(BigInt))
        .where('serial', '=', BigInt(digits))
        .execute();
    return rows.map(row => row.id);
}

/** The ids give it an index, and a day's margin covers any time zone. */
export function numberedIn(table: Numbered, year: number): Condition {
    const after = idBoundary(Math.max(0, Date.UTC(year, 0) - DAY_MS));
    const before = idBoundary(Math.max(0, Date.UTC(year + 1, 0) + DAY_MS));
    return sql`${madeWithin(table, {after, before})} and ${sql.ref(`${table}.year`)} = ${sql.lit(year)}`;
}
