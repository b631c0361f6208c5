import {type Endpoint, type EndpointName, ENDPOINTS, WORKBOOK_TYPE} from '@feed-erp/domain';
import type {FastifyInstance, RouteShorthandOptions} from 'fastify';
import {z} from 'zod';
import {addressOf} from '../http/admission';
import {describeEndpoint} from '../http/openapi';
import type {File, Runtime} from '../services/core/call';
import {execute, requireRole} from '../services/execute';

/** Before sign-in nothing is longer than a few fields and a token. */
const GUEST_BODY_BYTES = 16 * 1024;

function statusOf({reply, creates}: Endpoint, repeated: boolean): number {
    if (!reply) {
        return 204;
    }
    return creates && !repeated ? 201 : 200;
}

function admissionOf(
    endpoint: Endpoint,
    runtime: Runtime,
): Pick<RouteShorthandOptions, 'config' | 'bodyLimit' | 'onRequest'> {
    const {action, body} = endpoint;
    if (action === 'public') {
        const signedIn = body instanceof z.ZodObject && 'refreshToken' in body.shape;
        return {config: {tokenIn: signedIn ? 'body' : 'nowhere'}, bodyLimit: GUEST_BODY_BYTES};
    }
    if ('download' in endpoint) {
        return {config: {tokenIn: 'link'}};
    }
    return 'bodyBytes' in endpoint
        ? {bodyLimit: endpoint.bodyBytes, onRequest: request => requireRole(runtime, request.caller, action)}
        : {};
}

export function routeEndpoints(app: FastifyInstance, runtime: Runtime): void {
    for (const [name, endpoint] of Object.entries(ENDPOINTS) as [EndpointName, Endpoint][]) {
        app.route<{Params: {id?: string}}>({
            method: endpoint.method,
            url: endpoint.path,
            schema: describeEndpoint(name, endpoint),
            ...admissionOf(endpoint, runtime),
            // A write's reply is short, and would only wait for the compressor's thread.
            ...(endpoint.method !== 'GET' && !('bodyBytes' in endpoint) && {compress: false as const}),
            async handler(request, response) {
                const {caller, params, query, body = {}} = request;
                const invocation = {
                    caller,
                    address: addressOf(request),
                    id: params.id,
                    fields: endpoint.body ? body : query,
                };
                const {reply, repeated} = await execute(runtime, name, invocation);
                if ('download' in endpoint) {
                    const file = reply as File;
                    return response
                        .type(WORKBOOK_TYPE)
                        .header('content-disposition', `attachment; filename="${file.name}"`)
                        .send(file.bytes);
                }
                return response.code(statusOf(endpoint, repeated)).send(reply);
            },
        });
    }
}
