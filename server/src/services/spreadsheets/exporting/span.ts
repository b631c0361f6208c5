import {DAY_MS, MINUTE_MS} from '@feed-erp/domain';
import {DateTime, Info} from 'luxon';
import {idBoundary} from '../../../db/ids';

/** Some whole days in the company's zone. */
export interface Span {
    /** The ids of the records made on those days lie between these two. */
    after: string;
    before: string;
    /** Their times are from the first of these, and before the second. */
    start: string;
    end: string;
    /** The company's own time, as a spreadsheet counts it: in days, with no zone. */
    wallClock(at: string): number;
}

/** Ids begin in 1970, and times sort as text only while a year has four digits. */
const LAST_MOMENT = Date.UTC(9999, 11, 31);
const DAYS_BEFORE_1970 = 25_569;

export function spanOf({from, to}: {from: string; to: string}, timeZone: string): Span {
    const zone = Info.normalizeZone(timeZone);
    const [start = 0, end = 0] = [DateTime.fromISO(from, {zone}), DateTime.fromISO(to, {zone}).plus({days: 1})].map(
        moment => Math.min(Math.max(moment.startOf('day').toMillis(), 0), LAST_MOMENT),
    );
    // Looking an offset up is slow, and it is the same all day unless the clocks change.
    let day = {midnight: NaN, offset: undefined as number | undefined};
    return {
        after: idBoundary(start),
        before: idBoundary(end),
        start: new Date(start).toISOString(),
        end: new Date(end).toISOString(),
        wallClock(at) {
            const ms = Date.parse(at);
            const midnight = ms - (ms % DAY_MS);
            if (midnight !== day.midnight) {
                const offset = zone.offset(midnight);
                day = {midnight, offset: offset === zone.offset(midnight + DAY_MS) ? offset : undefined};
            }
            // In whole seconds, or the last moment of a day would be shown as the next day.
            return DAYS_BEFORE_1970 + (ms - (ms % 1_000) + (day.offset ?? zone.offset(ms)) * MINUTE_MS) / DAY_MS;
        },
    };
}
