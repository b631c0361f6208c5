import type {FastifyDynamicSwaggerOptions} from '@fastify/swagger';
import {
    type Endpoint,
    problemDetails,
    reachOf,
    recordId,
    ROLE_NAMES,
    ROLES,
    SOCKET,
    WORKBOOK_TYPE,
} from '@feed-erp/domain';
import type {FastifySchema} from 'fastify';
import {jsonSchemaTransform, jsonSchemaTransformObject} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {version} from '../../package.json';
import {PROBLEM_TYPE} from './errors';

const REACH_NOTES = {all: '', own: ' (own records)', warehouse: ' (own warehouse)'};

export const PROBLEM_REPLY = {
    description: 'A refusal or a failure, as RFC 9457 problem details',
    content: {[PROBLEM_TYPE]: {schema: problemDetails.meta({id: 'Problem'})}},
};

export const OPENAPI: FastifyDynamicSwaggerOptions = {
    openapi: {
        openapi: '3.1.0',
        info: {
            title: 'Feed Business ERP',
            version,
            description:
                `Changes are pushed over a WebSocket at \`${SOCKET.path}\`. ` +
                'Send `{"type": "auth", "token": ACCESS_TOKEN}` first, and it answers `{"type": "ready"}`. ' +
                `It closes with ${SOCKET.unauthenticatedCode} when that sign-in is missing or ends. ` +
                'A write can be sent on it as `{"type": "request", id, method, path, token, body}`, ' +
                'and is answered by `{"type": "reply", id, status, body}`. ' +
                'With `"gzip": true` in the request, a long reply comes as a binary message, gzipped.',
        },
        components: {securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}}},
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
};

function whoMay({action}: Endpoint): string {
    if (action === 'public') {
        return 'Needs no sign-in.';
    }
    const roles = ROLES.flatMap(role => {
        const reach = reachOf(role, action);
        return reach ? ROLE_NAMES[role] + REACH_NOTES[reach] : [];
    });
    return `For: ${roles.join(', ')}.`;
}

function successes(endpoint: Endpoint): Record<number, object> {
    const {reply, creates, action} = endpoint;
    if ('download' in endpoint) {
        return {200: {description: 'A workbook', content: {[WORKBOOK_TYPE]: {schema: z.file()}}}};
    }
    if (!reply) {
        return {204: z.undefined().describe('Done')};
    }
    if (!creates) {
        return {200: reply.describe('Done')};
    }
    const created = {201: reply.describe('Created')};
    return action === 'public'
        ? created
        : {...created, 200: reply.describe('A repeat: the record that the first call made')};
}

/** For the document alone. The services validate, since the role must be checked before the body. */
export function describeEndpoint(name: string, endpoint: Endpoint): FastifySchema {
    const {summary, path, action, query, body} = endpoint;
    return {
        operationId: name,
        summary,
        description: whoMay(endpoint),
        tags: path.split('/').slice(1, 2),
        security: action === 'public' ? [] : [{accessToken: []}],
        ...(path.includes(':id') && {params: z.object({id: recordId})}),
        ...(query && {querystring: query}),
        ...(body && {body}),
        response: {...successes(endpoint), '4xx': PROBLEM_REPLY, '5xx': PROBLEM_REPLY},
    };
}
