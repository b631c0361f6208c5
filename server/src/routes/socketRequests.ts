import {gzipSync} from 'node:zlib';
import {type Endpoint, type EndpointName, ENDPOINTS, LIMITS, type ReplyMessage} from '@feed-erp/domain';
import type {FastifyRequest} from 'fastify';
import createRouter from 'find-my-way';
import {z} from 'zod';
import {addressOf, bodyLimitOf} from '../http/admission';
import {COMPRESSION} from '../http/compression';
import {noSuchRoute, reportError, tooLarge} from '../http/errors';
import type {Answer, Gateway} from '../http/gateway';
import type {Hub, Listener} from '../http/hub';

const POLICY_VIOLATION = 1008;
/** A phone has one or two writes under way. */
const MOST_UNANSWERED = 16;

/** Reads stay on HTTP, where they cannot hold up a write's reply. */
const requestMessage = z.object({
    type: z.literal('request'),
    id: z.int(),
    method: z.enum(['POST', 'PATCH', 'DELETE']),
    path: z.string().regex(/^\/\w[!-~]*$/),
    token: z.string().regex(/^[\w.-]+$/),
    body: z.looseObject({}).optional(),
    /** Takes a long reply as a binary message. iOS's socket has no compression of its own. */
    gzip: z.boolean().optional(),
});

/** Fastify's own router, so that a path means the same here as over HTTP. */
const router = createRouter();
for (const [name, {method, path}] of Object.entries(ENDPOINTS)) {
    router.on(method, path, () => undefined, name);
}

async function answer(
    gateway: Gateway,
    opening: FastifyRequest,
    {method, path, token, body = {}}: z.output<typeof requestMessage>,
): Promise<Answer> {
    const route = router.find(method, path);
    const endpoint: Endpoint | null = route && ENDPOINTS[route.store as EndpointName];
    try {
        if (!route || !endpoint) {
            throw noSuchRoute();
        }
        const fields = endpoint.body ? body : route.searchParams;
        const caller = await gateway.admit(opening, endpoint, {bearer: token, fields});
        // The socket itself holds a message to the usual limit.
        const limit = bodyLimitOf(endpoint);
        if (limit < LIMITS.bodyBytes && Buffer.byteLength(JSON.stringify(body)) > limit) {
            throw tooLarge(limit);
        }
        return await gateway.answer(route.store, {caller, address: addressOf(opening), id: route.params.id, fields});
    } catch (error) {
        const problem = reportError(opening.server, error, endpoint?.path);
        return {status: problem.status, body: problem};
    }
}

/**
 * Answers writes that come on a signed-in socket. Its pings keep it open and known to be alive, so a write takes one
 * round trip where a new HTTPS connection takes three.
 */
export function answerRequests(
    gateway: Gateway,
    opening: FastifyRequest,
    hub: Hub,
    listener: Listener,
): (message: unknown) => Promise<void> {
    let unanswered = 0;
    return async message => {
        const request = requestMessage.safeParse(message).data;
        if (!request) {
            return;
        }
        if (unanswered >= MOST_UNANSWERED) {
            return listener.socket.close(POLICY_VIOLATION);
        }
        const {id, gzip} = request;
        unanswered += 1;
        const {status, body = null} = await answer(gateway, opening, request);
        unanswered -= 1;
        const reply: ReplyMessage = {type: 'reply', id, status, body};
        const text = JSON.stringify(reply);
        const packed = gzip && text.length > COMPRESSION.threshold;
        hub.reply(listener, packed ? gzipSync(text, COMPRESSION.zlibOptions) : text);
    };
}
