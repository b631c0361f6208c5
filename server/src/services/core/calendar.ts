import {DAY_MS, isPastDay} from '@feed-erp/domain';
import {sql} from 'kysely';
import {DateTime} from 'luxon';
import {LruMap} from 'toad-cache';
import type {Condition} from '../../db/fragments';
import {idBoundary} from '../../db/ids';
import type {Call} from './call';
import {invalid} from './validation';

export function localTime({now, company}: Pick<Call, 'now' | 'company'>): DateTime {
    return DateTime.fromJSDate(now, {zone: company.timeZone});
}

/** The year that numbers an order or a dispatch. The zone is slow to look up, and matters only around New Year. */
export function localYear(call: Pick<Call, 'now' | 'company'>): bigint {
    const [before, after] = [-DAY_MS, DAY_MS].map(shift => new Date(call.now.getTime() + shift).getUTCFullYear());
    return BigInt(before === after ? call.now.getUTCFullYear() : localTime(call).year);
}

/** Neither is included. */
export interface IdRange {
    after: string;
    before: string;
}

export function madeWithin(table: string, {after, before}: IdRange): Condition {
    const id = sql.ref(`${table}.id`);
    return sql`${id} > ${after} and ${id} < ${before}`;
}

/** The ids of records made on the day of `local`, in its time zone. */
export function idsOfDay(local: DateTime): IdRange {
    return {after: idBoundary(local.startOf('day').toMillis()), before: idBoundary(local.endOf('day').toMillis() + 1)};
}

export function todaysIds(call: Call): IdRange {
    return idsOfDay(localTime(call));
}

/** `2027-01-08`. */
export function dayOf(local: DateTime): string {
    return local.toFormat('yyyy-MM-dd');
}

/** The day that a record already has, `kept`, may stay. */
export function requireDayNotPast(call: Call, path: string, day?: string | null, kept?: string | null): void {
    if (day && isPastDay(day, dayOf(localTime(call)), kept)) {
        throw invalid({path, message: 'That day has passed'});
    }
}

interface Day<Item> {
    day: string;
    range: IdRange;
    items: Item[];
}

/** Finding where a day starts and ends takes several slow look-ups of its zone, and a page can have thirty days. */
const knownDays = new LruMap<IdRange>(4_000);

/** Groups records by the day on which they were made, in the company's time zone. */
export function byDay<Item extends {id: string; at: string}>(
    {company}: Call,
    newestFirst: readonly Item[],
): Day<Item>[] {
    const days: Day<Item>[] = [];
    for (const item of newestFirst) {
        const current = days.at(-1);
        if (current && item.id > current.range.after) {
            current.items.push(item);
        } else {
            const local = localTime({now: new Date(item.at), company});
            const day = dayOf(local);
            const key = `${company.timeZone} ${day}`;
            const range = knownDays.get(key) ?? idsOfDay(local);
            knownDays.set(key, range);
            days.push({day, range, items: [item]});
        }
    }
    return days;
}

export function later(now: Date, milliseconds: number): string {
    return new Date(now.getTime() + milliseconds).toISOString();
}
