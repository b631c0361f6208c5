import {DAY_MS, MINUTE_MS, Problem} from '@feed-erp/domain';
import {rowLimit} from '../../db/fragments';
import type {Db, Store} from '../../db/store';

/** Before any release. A machine whose clock battery is flat starts up earlier than this. */
export const EARLIEST_TIME = Date.UTC(2024, 0);

/** More than a time service corrects in one step, or than servers that use one differ by. */
const TOLERANCE_MS = 5 * MINUTE_MS;
const MARK_NAME = 'clock';

/** When the books were last written to, in milliseconds. */
export interface ClockMark {
    latest: number;
    /** The latest gap of more than a day between two writes: a holiday, or a clock that leapt ahead. */
    gap?: {from: number; to: number};
}

export async function readMark(db: Db): Promise<ClockMark> {
    const stored = await db.selectFrom('secrets').select('value').where('name', '=', MARK_NAME).executeTakeFirst();
    if (stored) {
        return JSON.parse(stored.value) as ClockMark;
    }
    const order = await db
        .selectFrom('orders')
        .select('createdAt')
        .orderBy('id', 'desc')
        .limit(rowLimit(1))
        .executeTakeFirst();
    return {latest: order ? Date.parse(order.createdAt) : 0};
}

async function saveMark(db: Db, mark: ClockMark): Promise<ClockMark> {
    const value = JSON.stringify(mark);
    await db
        .insertInto('secrets')
        .values({name: MARK_NAME, value})
        .onConflict(conflict => conflict.column('name').doUpdateSet({value}))
        .execute();
    return mark;
}

/** A clock that has come back into the gap is taken to have been put right, after a start far ahead. */
export function isBehind({latest, gap}: ClockMark, now: number): boolean {
    const corrected = gap && now >= gap.from - TOLERANCE_MS && now < gap.to - DAY_MS;
    return now < EARLIEST_TIME || (now < latest - TOLERANCE_MS && !corrected);
}

function inUtc(time: number): string {
    return `${new Date(time).toISOString().slice(0, 16).replace('T', ' ')} UTC`;
}

export function wrongClock({latest}: ClockMark, now: number): Problem {
    const evidence = now < EARLIEST_TIME ? 'which cannot be right' : `but its last entry was made at ${inUtc(latest)}`;
    const detail = `The server's clock says ${inUtc(now)}, ${evidence}. Nothing can be saved until its clock is set.`;
    const advice = now < EARLIEST_TIME ? '' : ' If it is right now and was ahead before, run "feed-erp accept-clock".';
    return Object.assign(new Problem('unavailable', detail), {cause: new Error(detail + advice)});
}

/** Notes that the books were written to at `now`. */
export function advanceMark(store: Store, now: number): Promise<ClockMark> {
    return store.write(MARK_NAME, async db => {
        const mark = await readMark(db);
        const {latest, gap} = mark;
        if (isBehind(mark, now)) {
            return mark;
        }
        if (now < latest - TOLERANCE_MS) {
            return saveMark(db, {latest: now});
        }
        const leapt = latest > 0 && now > latest + DAY_MS;
        return saveMark(db, {latest: Math.max(now, latest), gap: leapt ? {from: latest, to: now} : gap});
    });
}

/** Takes the operator's word that the clock is right, whatever has been recorded. */
export async function resetMark(store: Store, now: number): Promise<void> {
    if (now < EARLIEST_TIME) {
        throw wrongClock({latest: 0}, now);
    }
    await store.write(MARK_NAME, db => saveMark(db, {latest: now}));
}
