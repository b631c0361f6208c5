import {setImmediate as nextTurn} from 'node:timers/promises';
import {DAY_MS, MINUTE_MS} from '@feed-erp/domain';
import {DateTime, Info} from 'luxon';
import {idBoundary} from '../../../db/ids';
import type {Hundredths} from '../../../db/tables';
import type {Call, ReadAsCaller} from '../../core/call';
import type {CellValue} from './workbook';

/** Some whole days in the company's zone. */
export interface Span {
    /** The ids of the records made on those days lie between these two. */
    after: string;
    before: string;
    /** A spreadsheet's dates have no zone, so this gives the moment whose time in UTC is the company's own. */
    wallClock(at: string): Date;
}

/** Ids count milliseconds from 1970, in 48 bits. */
function boundary(moment: DateTime): string {
    return idBoundary(Math.min(Math.max(moment.toMillis(), 0), 2 ** 48 - 1));
}

export function spanOf({from, to}: {from: string; to: string}, timeZone: string): Span {
    const zone = Info.normalizeZone(timeZone);
    // Looking an offset up is slow, and it is the same all day unless the clocks change.
    let day = {start: NaN, offset: undefined as number | undefined};
    return {
        after: boundary(DateTime.fromISO(from, {zone})),
        before: boundary(DateTime.fromISO(to, {zone}).plus({days: 1}).startOf('day')),
        wallClock(at) {
            const ms = Date.parse(at);
            const start = ms - (ms % DAY_MS);
            if (start !== day.start) {
                const offset = zone.offset(start);
                day = {start, offset: offset === zone.offset(start + DAY_MS) ? offset : undefined};
            }
            return new Date(ms + (day.offset ?? zone.offset(ms)) * MINUTE_MS);
        },
    };
}

export function asNumber(hundredths: Hundredths): number {
    return Number(hundredths) / 100;
}

/** Reads batch after batch until one has no `next`, and lets waiting requests in between. */
export async function* inBatches<Position>(
    read: ReadAsCaller,
    first: Position,
    batchAfter: (call: Call, position: Position) => Promise<{rows: CellValue[][]; next?: Position | null}>,
): AsyncGenerator<CellValue[][]> {
    for (
        let position: Position | null | undefined = first;
        position !== undefined && position !== null;
        await nextTurn()
    ) {
        const from: Position = position;
        const {rows, next} = await read(call => batchAfter(call, from));
        yield rows;
        position = next;
    }
}
