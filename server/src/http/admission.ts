import {isIP} from 'node:net';
import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Caller} from '../services/accounts/identity';
import {RateLimited} from '../services/accounts/strikes';
import {tokensOf} from '../services/accounts/tokens';
import {MINUTE_MS} from '../services/core/calendar';
import type {Runtime} from '../services/core/call';

declare module 'fastify' {
    interface FastifyInstance {
        /** Whether the request's member, or else its address, is past the limit once this request is counted. */
        isPastLimit(request: FastifyRequest): Promise<boolean>;
    }
    interface FastifyRequest {
        /** Whose valid token came with the request. Whether they may still act is for the services to say. */
        caller: Caller | undefined;
        /** Whose expired token did. */
        lapsedMemberId: string | undefined;
    }
    interface FastifyContextConfig {
        /** Where a route's token comes, if not only in the header. The socket counts its own once it has one. */
        tokenIn?: 'link' | 'body' | 'socket' | 'nowhere';
    }
}

const BEARER = /^Bearer +(\S+)$/i;
/** Some proxies add the client's port: `203.0.113.7:50123` or `[2001:db8::1]:50123`. */
const WITH_PORT = /^(?:\[(.+)\](?::\d+)?|([^:]+):\d+)$/;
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

/** A field of a query or body that has not been validated. */
function textIn(fields: unknown, name: string): string {
    const value: unknown = Object(fields)[name];
    return typeof value === 'string' ? value : '';
}

/** A phone with an expired token has to hear 401 in order to renew it, whatever strangers at its address have sent. */
function counterOf(request: FastifyRequest): string {
    const {caller, lapsedMemberId} = request;
    return caller?.memberId ?? (lapsedMemberId ? `lapsed ${lapsedMemberId}` : addressOf(request));
}

/** Reads the token and counts the request, against the member or else the address, before any large body is read. */
export async function admitRequests(app: FastifyInstance, {store, now}: Runtime, perMinute: number): Promise<void> {
    await app.register(rateLimit, {
        global: false,
        max: perMinute,
        timeWindow: MINUTE_MS,
        cache: COUNTED_CLIENTS,
        keyGenerator: counterOf,
        errorResponseBuilder: (_request, {ttl}) => new RateLimited('requests', ttl),
    });
    const [refusePastLimit, count] = [app.rateLimit(), app.createRateLimit()];
    app.decorateRequest('caller', undefined).decorateRequest('lapsedMemberId', undefined);
    app.decorate('isPastLimit', async request => {
        const counted = perMinute > 0 && (await count(request));
        return counted && !counted.isAllowed && counted.isExceeded;
    });

    app.addHook('onRequest', async (request, reply) => {
        const {tokenIn} = request.routeOptions.config;
        const token = (!tokenIn || tokenIn === 'link') && BEARER.exec(request.headers.authorization ?? '')?.[1];
        if (token) {
            const tokens = await tokensOf(store);
            request.caller = tokens.read('access', token, now());
            request.lapsedMemberId = request.caller
                ? undefined
                : tokens.read('access', token, BEFORE_ANY_EXPIRY)?.memberId;
        } else if (tokenIn === 'link') {
            request.caller = (await tokensOf(store)).read('download', textIn(request.query, 'token'), now());
        }
        if (perMinute > 0 && tokenIn !== 'body' && tokenIn !== 'socket') {
            await refusePastLimit.call(app, request, reply);
        }
    });
    if (perMinute > 0) {
        app.addHook('preHandler', async (request, reply) => {
            if (request.routeOptions.config.tokenIn === 'body') {
                request.caller = (await tokensOf(store)).read('refresh', textIn(request.body, 'refreshToken'), now());
                await refusePastLimit.call(app, request, reply);
            }
        });
    }
}
