import {readCursor} from '../core/paging';
import {invalid} from '../core/validation';

/** A cursor whose first key is a whole number, with the keys that follow it. */
export function readWholeCursor(cursor: string, keyCount: number): {whole: bigint; rest: string[]} {
    const [first = '', ...rest] = readCursor(cursor, keyCount);
    if (!/^\d{1,18}$/.test(first)) {
        throw invalid({path: 'cursor', message: 'Not a cursor from this list'});
    }
    return {whole: BigInt(first), rest};
}
