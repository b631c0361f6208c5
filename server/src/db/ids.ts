import {randomFillSync} from 'node:crypto';
import {NIL, v7} from 'uuid';

const ID_BYTES = 16;
const entropy = new Uint8Array(256 * ID_BYTES);
let sequence = 0;

/** Each byte is used once. Asking the system for every id's share would cost more than storing the row. */
function randomBytesFor(turn: number): Uint8Array {
    const start = (turn * ID_BYTES) % entropy.length;
    if (start === 0) {
        randomFillSync(entropy);
    }
    return entropy.subarray(start, start + ID_BYTES);
}

/** A UUID that sorts by `at` and then by the order of the calls, so the order of ids is the order of history. */
export function newId(at: Date): string {
    const seq = sequence;
    sequence = (sequence + 1) % 2 ** 32;
    return v7({msecs: at.getTime(), seq, random: randomBytesFor(seq)});
}

/** Sorts after every id made before `milliseconds`, and before every other. */
export function idBoundary(milliseconds: number): string {
    return v7({msecs: milliseconds, random: entropy}).slice(0, 13) + NIL.slice(13);
}
