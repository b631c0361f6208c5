import {gzipSync} from 'node:zlib';
import type {ReplyMessage} from '@feed-erp/domain';
import type {FastifyInstance} from 'fastify';
import type {WebSocket} from 'ws';
import {z} from 'zod';
import {COMPRESSION} from '../http/compression';
import {send} from '../http/hub';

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

/**
 * Answers writes that come on a signed-in socket. Its pings keep it open and known to be alive, so a write takes one
 * round trip where a new HTTPS connection takes three. Each goes through the same route as it would over HTTP.
 */
export function answerRequests(
    app: FastifyInstance,
    socket: WebSocket,
    address: string,
): (message: unknown) => Promise<void> {
    let unanswered = 0;
    return async message => {
        const request = requestMessage.safeParse(message).data;
        if (!request) {
            return;
        }
        if (unanswered >= MOST_UNANSWERED) {
            return socket.close(POLICY_VIOLATION);
        }
        const {id, method, path, token, body, gzip} = request;
        unanswered += 1;
        const answer = await app.inject({
            method,
            url: path,
            payload: body,
            headers: {authorization: `Bearer ${token}`},
            remoteAddress: address,
            validate: false,
        });
        unanswered -= 1;
        const reply: ReplyMessage = {
            type: 'reply',
            id,
            status: answer.statusCode,
            body: answer.body ? answer.json() : null,
        };
        const text = JSON.stringify(reply);
        send(socket, gzip && text.length > COMPRESSION.threshold ? gzipSync(text, COMPRESSION.zlibOptions) : text);
    };
}
