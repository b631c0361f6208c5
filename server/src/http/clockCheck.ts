import {type Endpoint, ENDPOINTS} from '@feed-erp/domain';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {MINUTE_MS} from '../services/core/calendar';
import type {Runtime} from '../services/core/call';
import {advanceMark, type ClockMark, isBehind, readMark, wrongClock} from '../services/core/clock';
import {logFailure} from './errors';

/** Signing in, renewing and redeeming a code are left out, so that a wrong clock locks nobody out. */
const DATED_WRITES = new Set(
    (Object.values(ENDPOINTS) as Endpoint[])
        .filter(each => each.method !== 'GET' && (each.action !== 'public' || each === ENDPOINTS.createCompany))
        .map(({method, path}) => `${method} ${path}`),
);

/** Numbers, ids and dates all come from the clock and are for good, so writes are refused while it is behind. */
export async function refuseWritesByWrongClock(app: FastifyInstance, {store, now}: Runtime): Promise<void> {
    let mark: ClockMark = await store.read(readMark);

    /** At most once a minute and after the reply, so that no write waits for it. */
    function noteWrite(reply: FastifyReply, time: number): void {
        const note = (): void => {
            if (reply.statusCode < 300 && Math.abs(time - mark.latest) > MINUTE_MS) {
                mark = {...mark, latest: time};
                advanceMark(store, time).then(
                    saved => (mark = saved),
                    error => logFailure(app.log, error),
                );
            }
        };
        if (Math.abs(time - mark.latest) > MINUTE_MS) {
            reply.then(note, note);
        }
    }

    async function check(_request: FastifyRequest, reply: FastifyReply): Promise<void> {
        const time = now().getTime();
        // The operator may have accepted the clock since the mark was read.
        if (isBehind(mark, time) && isBehind((mark = await store.read(readMark)), time)) {
            throw wrongClock(mark, time);
        }
        noteWrite(reply, time);
    }

    app.addHook('onRoute', route => {
        if (DATED_WRITES.has(`${route.method} ${route.url}`)) {
            route.preHandler = [route.preHandler ?? [], check].flat();
        }
    });
}
