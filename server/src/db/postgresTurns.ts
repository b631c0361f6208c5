import {isOutage} from './store';

/** One holds the lock, and the next is ready to take it at once. */
const CONNECTIONS_FOR_A_LOCK = 2;

type Turns = <Result>(lock: string, write: () => Promise<Result>) => Promise<Result>;

/**
 * Has the writes for one lock wait here, without a connection, so that a company whose lock is stuck cannot take the
 * whole pool from the others. When one meets an outage, those that wait behind it are refused with it.
 */
export function takingTurns(): Turns {
    const lastInLine = new Map<string, Promise<unknown>[]>();
    return async (lock, write) => {
        const line = lastInLine.get(lock) ?? [];
        lastInLine.set(lock, line);
        const ahead = line.length === CONNECTIONS_FOR_A_LOCK ? line.shift() : undefined;
        const turn = ahead ? ahead.then(write, error => (isOutage(error) ? Promise.reject(error) : write())) : write();
        line.push(turn);
        try {
            return await turn;
        } finally {
            const rest = lastInLine.get(lock)?.filter(each => each !== turn) ?? [];
            if (rest.length > 0) {
                lastInLine.set(lock, rest);
            } else {
                lastInLine.delete(lock);
            }
        }
    };
}
