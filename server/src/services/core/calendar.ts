import {DateTime} from 'luxon';
import {idBoundary} from '../../db/ids';
import type {Call} from './call';

export function localTime({now, company}: Pick<Call, 'now' | 'company'>): DateTime {
    return DateTime.fromJSDate(now, {zone: company.timeZone});
}

/** Neither is included. */
export interface IdRange {
    after: string;
    before: string;
}

/** The ids of records made on the day of `local`, in its time zone. */
export function idsOfDay(local: DateTime): IdRange {
    return {after: idBoundary(local.startOf('day').toMillis()), before: idBoundary(local.endOf('day').toMillis() + 1)};
}

export function todaysIds(call: Call): IdRange {
    return idsOfDay(localTime(call));
}

export function later(now: Date, milliseconds: number): string {
    return new Date(now.getTime() + milliseconds).toISOString();
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
