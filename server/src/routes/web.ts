import type {IncomingMessage} from 'node:http';
import {join, resolve, sep} from 'node:path';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

const SELF = "'self'";
const PLAIN_HOST = /^[\w.-]+(:\d+)?$/;

/** Older Safari does not count the page's own socket as `'self'`. */
function ownSocket({headers: {host = ''}}: IncomingMessage): string {
    return PLAIN_HOST.test(host) ? `wss://${host}` : SELF;
}

/** Serves the app's browser build. */
export async function routeWeb(app: FastifyInstance, {root}: {root: string}): Promise<void> {
    await app.register(helmet, {
        // With HSTS, a browser that does not yet trust a private CA would offer no way past its warning.
        strictTransportSecurity: false,
        frameguard: {action: 'deny'},
        contentSecurityPolicy: {
            useDefaults: false,
            directives: {
                defaultSrc: ["'none'"],
                scriptSrc: [SELF],
                connectSrc: [SELF, ownSocket],
                // react-native-web writes its styles into the page.
                styleSrc: [SELF, "'unsafe-inline'"],
                imgSrc: [SELF, 'data:'],
                fontSrc: [SELF],
                workerSrc: [SELF],
                manifestSrc: [SELF],
                baseUri: ["'none'"],
                formAction: [SELF],
                frameAncestors: ["'none'"],
            },
        },
    });
    const hashedFiles = join(resolve(root), 'assets', sep);
    await app.register(serveStatic, {
        root: resolve(root),
        preCompressed: true,
        cacheControl: false,
        dotfiles: 'ignore',
        setHeaders(reply, path) {
            reply.header(
                'cache-control',
                path.startsWith(hashedFiles) ? 'public, max-age=31536000, immutable' : 'no-cache',
            );
        },
    });
}
