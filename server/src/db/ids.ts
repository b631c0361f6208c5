import {NIL, v7} from 'uuid';

let sequence = 0;

/** A UUID that sorts by `at` and then by the order of the calls, so the order of ids is the order of history. */
export function newId(at: Date): string {
    sequence = (sequence + 1) % 2 ** 32;
    return v7({msecs: at.getTime(), seq: sequence});
}

/** Sorts after every id made before `milliseconds`, and before every other. */
export function idBoundary(milliseconds: number): string {
    return v7({msecs: milliseconds}).slice(0, 13) + NIL.slice(13);
}
