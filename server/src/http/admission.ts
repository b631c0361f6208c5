import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Caller} from '../services/accounts/identity';
import {RateLimited} from '../services/accounts/strikes';
import {tokensOf} from '../services/accounts/tokens';
import {MINUTE_MS} from '../services/core/calendar';
import type {Runtime} from '../services/core/call';

declare module 'fastify' {
    interface FastifyRequest {
        /** Whose valid access token came with the request. Whether they may still act is for the services to say. */
        caller: Caller | undefined;
    }
    interface FastifyContextConfig {
        beforeSignIn?: boolean;
    }
}

const BEARER = /^Bearer +(\S+)$/i;
const COUNTED_CLIENTS = 20_000;

/** An IPv6 client counts as its /64, since it can change the rest at will. An injected socket has no address. */
export function addressOf(request: FastifyRequest): string {
    return request.socket ? normalizeIP(request.ip ?? '') : '';
}

/** Reads the access token and counts the request, against the member or else the address, before any body is read. */
export async function admitRequests(app: FastifyInstance, {store, now}: Runtime, perMinute: number): Promise<void> {
    app.decorateRequest('caller', undefined);
    app.addHook('onRequest', async request => {
        const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
        if (token && !request.routeOptions.config.beforeSignIn) {
            request.caller = (await tokensOf(store)).read('access', token, now());
        }
    });
    if (perMinute > 0) {
        await app.register(rateLimit, {
            max: perMinute,
            timeWindow: MINUTE_MS,
            cache: COUNTED_CLIENTS,
            keyGenerator: request => request.caller?.memberId ?? addressOf(request),
            errorResponseBuilder: (_request, {ttl}) => new RateLimited('requests', ttl),
        });
    }
}
