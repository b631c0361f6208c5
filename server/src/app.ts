import type {ServerOptions} from 'node:https';
import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import {LIMITS} from '@feed-erp/domain';
import fastify, {type FastifyInstance, type FastifyServerOptions, LogController} from 'fastify';
import type {Store} from './db/store';
import {routeEndpoints} from './routes/endpoints';
import {routeSocket, SOCKET_OPTIONS} from './routes/socket';
import {routeStatus} from './routes/status';
import {routeWeb} from './routes/web';
import type {Clock, Signup} from './services/core/call';
import {healthOf} from './services/health';
import {COMPRESSION} from './http/compression';
import {answerError, noSuchRoute} from './http/errors';
import {openGateway} from './http/gateway';
import {OPENAPI} from './http/openapi';

export interface AppOptions {
    /** Already migrated. Closing the app leaves it open. */
    store: Store;
    https?: ServerOptions;
    signup: Signup;
    /** Requests a minute for a member, or for an address before sign-in. 0 lifts this and the new-company limit. */
    rateLimit?: number;
    trustProxy?: FastifyServerOptions['trustProxy'];
    /** The folder with the app's browser build. */
    webRoot?: string;
    logger?: FastifyServerOptions['logger'];
    now?: Clock;
    /** Refuse writes while the clock is behind the books. */
    checkClock?: boolean;
}

const DEFAULT_RATE_LIMIT = 600;
const REQUEST_TIMEOUT_MS = 60_000;
/** A query may name 500 ids, which is past Node's own 16 KB. */
const HEADER_BYTES = 32 * 1024;

/** What is not JSON stays text, to be refused by validation once the role has been checked. */
function readBody(body: string): unknown {
    try {
        return body.trim() ? JSON.parse(body) : {};
    } catch {
        return body;
    }
}

/** The whole server, not yet listening. */
export function buildApp(options: AppOptions): FastifyInstance {
    const {store, https, signup, checkClock, trustProxy, webRoot, logger} = options;
    const {rateLimit = DEFAULT_RATE_LIMIT, now = () => new Date()} = options;
    const runtime = {store, now, signup, limitNewCompanies: rateLimit > 0};
    const app: FastifyInstance = fastify({
        https: https ? {maxHeaderSize: HEADER_BYTES, ...https} : null,
        logger,
        trustProxy,
        logController: new LogController({disableRequestLogging: true}),
        childLoggerFactory: shared => shared,
        bodyLimit: LIMITS.bodyBytes,
        requestTimeout: REQUEST_TIMEOUT_MS,
        return503OnClosing: false,
        frameworkErrors: answerError,
    });

    app.decorate('health', healthOf(store));
    app.setValidatorCompiler(() => () => true);
    // Given text, Fastify, the compression and Node would each walk a long list again to learn its size in bytes.
    app.setSerializerCompiler(() => reply => Buffer.from(JSON.stringify(reply)) as never);
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', {parseAs: 'buffer'}, (_request, body, done) => done(null, readBody(String(body))));
    app.setErrorHandler(answerError);
    app.setNotFoundHandler((request, reply) => answerError(noSuchRoute(), request, reply));

    void app.register(swagger, OPENAPI);
    void app.register(websocket, {options: SOCKET_OPTIONS, errorHandler: (_error, socket) => socket.terminate()});
    void app.register(async api => {
        api.addHook('onRequest', (_request, reply, done) => {
            reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
            done();
        });
        await api.register(compress, COMPRESSION);
        const gateway = await openGateway(api, runtime, {rateLimit, checkClock});
        routeStatus(api);
        routeEndpoints(api, runtime, gateway);
        routeSocket(api, runtime, gateway);
    });
    if (webRoot) {
        void app.register(routeWeb, {root: webRoot});
    }
    return app;
}
