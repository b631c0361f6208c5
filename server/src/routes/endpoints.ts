import {type Endpoint, type EndpointName, ENDPOINTS, WORKBOOK_TYPE} from '@feed-erp/domain';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {addressOf, bodyLimitOf, takesRefreshToken} from '../http/admission';
import type {Gateway} from '../http/gateway';
import {describeEndpoint} from '../http/openapi';
import type {Caller} from '../services/accounts/identity';
import type {File, Runtime} from '../services/core/call';
import {requireRole} from '../services/execute';

declare module 'fastify' {
    interface FastifyRequest {
        caller: Caller | undefined;
    }
}

const BEARER = /^Bearer +(\S+)$/i;

export function routeEndpoints(app: FastifyInstance, runtime: Runtime, gateway: Gateway): void {
    app.decorateRequest('caller', undefined);
    for (const [name, endpoint] of Object.entries(ENDPOINTS) as [EndpointName, Endpoint][]) {
        const fieldsOf = ({body = {}, query}: FastifyRequest): unknown => (endpoint.body ? body : query);
        const admit = async (request: FastifyRequest): Promise<void> => {
            const bearer = BEARER.exec(request.headers.authorization ?? '')?.[1];
            request.caller = await gateway.admit(request, endpoint, {bearer, fields: fieldsOf(request)});
            if ('bodyBytes' in endpoint && endpoint.action !== 'public') {
                await requireRole(runtime, request.caller, endpoint.action);
            }
        };
        app.route<{Params: {id?: string}}>({
            method: endpoint.method,
            url: endpoint.path,
            schema: describeEndpoint(name, endpoint),
            bodyLimit: bodyLimitOf(endpoint),
            // Before the body is read, unless the token is in it.
            ...(takesRefreshToken(endpoint) ? {preHandler: admit} : {onRequest: admit}),
            // A write's reply is short, and would only wait for the compressor's thread.
            ...(endpoint.method !== 'GET' && !('bodyBytes' in endpoint) && {compress: false as const}),
            async handler(request, response) {
                const {status, body} = await gateway.answer(name, {
                    caller: request.caller,
                    address: addressOf(request),
                    id: request.params.id,
                    fields: fieldsOf(request),
                });
                if ('download' in endpoint) {
                    const file = body as File;
                    return response
                        .type(WORKBOOK_TYPE)
                        .header('content-disposition', `attachment; filename="${file.name}"`)
                        .send(file.bytes);
                }
                return response.code(status).send(body);
            },
        });
    }
}
