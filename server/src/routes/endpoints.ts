import {type Endpoint, type EndpointName, ENDPOINTS} from '@feed-erp/domain';
import type {FastifyInstance} from 'fastify';
import {addressOf} from '../http/admission';
import {describeEndpoint} from '../http/openapi';
import type {Runtime} from '../services/core/call';
import {execute} from '../services/execute';

function statusOf({reply, creates}: Endpoint, repeated: boolean): number {
    if (!reply) {
        return 204;
    }
    return creates && !repeated ? 201 : 200;
}

export function routeEndpoints(app: FastifyInstance, runtime: Runtime): void {
    for (const [name, endpoint] of Object.entries(ENDPOINTS) as [EndpointName, Endpoint][]) {
        app.route<{Params: {id?: string}}>({
            method: endpoint.method,
            url: endpoint.path,
            schema: describeEndpoint(name, endpoint),
            config: {beforeSignIn: endpoint.action === 'public'},
            async handler(request, response) {
                const {caller, params, query, body = {}} = request;
                const invocation = {
                    caller,
                    address: addressOf(request),
                    id: params.id,
                    fields: endpoint.body ? body : query,
                };
                const {reply, repeated} = await execute(runtime, name, invocation);
                return response.code(statusOf(endpoint, repeated)).send(reply);
            },
        });
    }
}
