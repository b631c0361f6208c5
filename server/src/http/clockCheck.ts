import {setImmediate as nextTurn} from 'node:timers/promises';
import {type Endpoint, ENDPOINTS, MINUTE_MS} from '@feed-erp/domain';
import type {FastifyBaseLogger} from 'fastify';
import type {Runtime} from '../services/core/call';
import {advanceMark, type ClockMark, isBehind, readMark, wrongClock} from '../services/core/clock';
import {logFailure} from './errors';

/** Signing in, renewing and redeeming a code are left out, so that a wrong clock locks nobody out. */
export function isDatedWrite(endpoint: Endpoint): boolean {
    return endpoint.method !== 'GET' && (endpoint.action !== 'public' || endpoint === ENDPOINTS.createCompany);
}

type ClockCheck = <Result>(write: () => Promise<Result>) => Promise<Result>;

/** Numbers, ids and dates all come from the clock and are for good, so writes are refused while it is behind. */
export async function openClockCheck({store, now}: Runtime, log: FastifyBaseLogger): Promise<ClockCheck> {
    let mark: ClockMark = await store.read(readMark);

    return async write => {
        const time = now().getTime();
        // The operator may have accepted the clock since the mark was read.
        if (isBehind(mark, time) && isBehind((mark = await store.read(readMark)), time)) {
            throw wrongClock(mark, time);
        }
        const result = await write();
        // At most once a minute and after the reply, so that no write waits for it.
        if (Math.abs(time - mark.latest) > MINUTE_MS) {
            mark = {...mark, latest: time};
            nextTurn()
                .then(async () => (mark = await advanceMark(store, time)))
                .catch(error => logFailure(log, error));
        }
        return result;
    };
}
