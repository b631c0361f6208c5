import {DateTime} from 'luxon';
import {idBoundary} from '../../db/ids';
import type {Call} from './call';

export function localTime({now, company}: Pick<Call, 'now' | 'company'>): DateTime {
    return DateTime.fromJSDate(now, {zone: company.timeZone});
}

/** The ids of records made today, in the company's time zone, lie between these two. */
export function todaysIds(call: Call): {after: string; before: string} {
    const local = localTime(call);
    return {after: idBoundary(local.startOf('day').toMillis()), before: idBoundary(local.endOf('day').toMillis() + 1)};
}

export function later(now: Date, milliseconds: number): string {
    return new Date(now.getTime() + milliseconds).toISOString();
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
