import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {isOutage, type Store} from '../db/store';
import {PROBLEM_REPLY} from '../http/openapi';
import {healthOf} from '../services/health';

export function routeStatus(app: FastifyInstance, store: Store): void {
    const health = healthOf(store);
    app.addHook('onError', (_request, _reply, error, done) => {
        if (isOutage(error)) {
            health.doubt();
        }
        done();
    });
    const schema = {
        operationId: 'getHealth',
        summary: 'Whether the server can read and write its database',
        response: {200: z.object({status: z.literal('ok')}), 503: PROBLEM_REPLY},
    };
    app.get('/health', {schema}, async () => {
        await health.check();
        return {status: 'ok'};
    });

    // The document is built on its first request and then kept, which spares every start-up the work.
    app.get('/openapi.json', {schema: {hide: true}}, async () => app.swagger());
}
