import {isIP} from 'node:net';
import {type Endpoint, LIMITS, MINUTE_MS} from '@feed-erp/domain';
import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {z} from 'zod';
import type {Caller} from '../services/accounts/identity';
import {RateLimited} from '../services/accounts/strikes';
import {type Tokens, tokensOf} from '../services/accounts/tokens';
import type {Runtime} from '../services/core/call';

declare module 'fastify' {
    interface FastifyRequest {
        /** What the limiter counts it under. */
        counter: string;
    }
}

/** What a request offers as proof of who sent it. Its body or query has not been validated. */
interface Credentials {
    bearer?: string;
    fields?: unknown;
}

export interface Admission {
    /** Counts a request under `counter`, and refuses it past the limit. */
    count(request: FastifyRequest, counter: string): Promise<void>;
    /**
     * Counts a call against its member, or else its address, and gives whose valid token came with it. Whether they may
     * still act is for the services to say. A call on a socket comes with the request that opened the socket.
     */
    admit(request: FastifyRequest, endpoint: Endpoint, credentials: Credentials): Promise<Caller | undefined>;
}

/** Some proxies add the client's port: `203.0.113.7:50123` or `[2001:db8::1]:50123`. */
const WITH_PORT = /^(?:\[(.+)\](?::\d+)?|([^:]+):\d+)$/;
/** Before sign-in nothing is longer than a few fields and a token. */
const GUEST_BODY_BYTES = 16 * 1024;
const COUNTED_CLIENTS = 20_000;
const BEFORE_ANY_EXPIRY = new Date(0);

/** An IPv6 client counts as its /64, since it can change the rest at will. An injected socket has no address. */
export function addressOf(request: FastifyRequest): string {
    if (!request.socket) {
        return '';
    }
    const given = (request.ip ?? '').replace(WITH_PORT, '$1$2');
    return normalizeIP(isIP(given) ? given : (request.socket.remoteAddress ?? ''));
}

export function bodyLimitOf(endpoint: Endpoint): number {
    const usual = endpoint.action === 'public' ? GUEST_BODY_BYTES : LIMITS.bodyBytes;
    return ('bodyBytes' in endpoint && endpoint.bodyBytes) || usual;
}

export function takesRefreshToken({body}: Endpoint): boolean {
    return body instanceof z.ZodObject && 'refreshToken' in body.shape;
}

function textIn(fields: unknown, name: string): string {
    const value: unknown = Object(fields)[name];
    return typeof value === 'string' ? value : '';
}

function callerOf(tokens: Tokens, endpoint: Endpoint, {bearer, fields}: Credentials, at: Date): Caller | undefined {
    if (endpoint.action === 'public') {
        return takesRefreshToken(endpoint) ? tokens.read('refresh', textIn(fields, 'refreshToken'), at) : undefined;
    }
    if (bearer) {
        return tokens.read('access', bearer, at);
    }
    return 'download' in endpoint ? tokens.read('download', textIn(fields, 'token'), at) : undefined;
}

export async function openAdmission(
    app: FastifyInstance,
    {store, now}: Runtime,
    perMinute: number,
): Promise<Admission> {
    await app.register(rateLimit, {
        global: false,
        max: perMinute,
        timeWindow: MINUTE_MS,
        cache: COUNTED_CLIENTS,
        keyGenerator: request => request.counter,
    });
    const limiter = app.decorateRequest('counter', '').createRateLimit();

    const count: Admission['count'] = async (request, counter) => {
        const counted = perMinute > 0 && (await limiter(Object.assign(request, {counter})));
        if (counted && !counted.isAllowed && counted.isExceeded) {
            throw new RateLimited('requests', counted.ttl);
        }
    };

    return {
        count,
        async admit(request, endpoint, credentials) {
            const tokens = await tokensOf(store);
            const caller = callerOf(tokens, endpoint, credentials, now());
            // A phone has to hear 401 in order to renew its token, whatever strangers at its address have sent.
            const lapsed = !caller && callerOf(tokens, endpoint, {bearer: credentials.bearer}, BEFORE_ANY_EXPIRY);
            await count(request, caller?.memberId ?? (lapsed ? `lapsed ${lapsed.memberId}` : addressOf(request)));
            return caller;
        },
    };
}
