import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {PROBLEM_REPLY} from '../http/openapi';

export function routeStatus(app: FastifyInstance): void {
    const schema = {
        operationId: 'getHealth',
        summary: 'Whether the server can read and write its database',
        response: {200: z.object({status: z.literal('ok')}), 503: PROBLEM_REPLY},
    };
    app.get('/health', {schema}, async () => {
        await app.health.check();
        return {status: 'ok'};
    });

    // The document is built on its first request and then kept, which spares every start-up the work.
    app.get('/openapi.json', {schema: {hide: true}}, async () => app.swagger());
}
