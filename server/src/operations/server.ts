import type {X509Certificate} from 'node:crypto';
import type {Server} from 'node:https';
import {type AddressInfo, isIPv6, type Socket} from 'node:net';
import type {FastifyInstance} from 'fastify';
import {buildApp} from '../app';
import type {Signup} from '../services/core/call';
import type {Identity} from '../tls/identity';
import {localIdentity} from '../tls/localIdentity';
import {addressesOf, certificateNames} from '../tls/names';
import {ownIdentity} from '../tls/ownIdentity';
import {keepRenewed} from '../tls/renewal';
import {type DataSource, markAsUsingPostgres} from './database';
import {type DataFolder, makeWritable} from './dataFolder';
import {attempt, Failure, reasonOf} from './failure';
import {openUpgraded} from './upgrade';

export const AUTHORITY_PATH = '/ca.crt';

/** How long requests under way get to finish when the server stops. */
const GRACE_MS = 3_000;

export interface ServerSettings extends DataSource {
    host: string;
    port: number;
    webRoot: string;
    names?: string[];
    cert?: string;
    key?: string;
    signup?: boolean;
    noSignup?: boolean;
    rateLimit: number;
    trustProxy?: string[];
}

export interface RunningServer {
    /** The likeliest to work from a phone comes first. */
    urls: string[];
    host: string;
    folder: DataFolder;
    authority?: X509Certificate;
    stop(): Promise<void>;
}

function signupOf({signup, noSignup}: ServerSettings): Signup {
    if (noSignup) {
        return 'closed';
    }
    return signup ? 'open' : 'first';
}

function loadIdentity({folder, host, names = [], cert, key}: ServerSettings): Promise<Identity> {
    if (cert && key) {
        return ownIdentity(cert, key, new Date());
    }
    if (cert || key) {
        throw new Failure('--cert and --key go together: give both or neither.');
    }
    return localIdentity(folder, certificateNames(host, names), new Date());
}

function offerAuthority(app: FastifyInstance, authority: X509Certificate): void {
    // This type is what makes a phone offer to install the file.
    app.get(AUTHORITY_PATH, {schema: {hide: true}}, (_request, reply) =>
        reply.type('application/x-x509-ca-cert').send(authority.toString()),
    );
}

/** A phone that has lost its signal never closes its connection, and would hold the stop up. */
function cutLingeringConnections(app: FastifyInstance): void {
    const sockets = new Set<Socket>();
    app.server.on('connection', socket => sockets.add(socket.once('close', () => sockets.delete(socket))));
    app.addHook('preClose', async () => {
        setTimeout(() => sockets.forEach(socket => socket.destroy()), GRACE_MS).unref();
    });
}

export async function startServer(settings: ServerSettings): Promise<RunningServer> {
    const {folder, host, port, webRoot, rateLimit, trustProxy} = settings;
    await makeWritable(folder);
    const identity = await loadIdentity(settings);
    const {cert, key, authority} = identity;

    const store = await openUpgraded(settings);
    const app = buildApp({
        store,
        https: {cert, key},
        signup: signupOf(settings),
        rateLimit,
        trustProxy,
        webRoot,
        logger: {level: 'warn', stream: process.stderr},
    });
    cutLingeringConnections(app);
    if (authority) {
        offerAuthority(app, authority);
    }
    const stop = async (): Promise<void> => {
        await app.close();
        await store.close();
    };
    try {
        if (store.engine === 'postgres') {
            await markAsUsingPostgres(folder);
        }
        await app.ready();
        await attempt(`Cannot listen on ${host} port ${port}`, () => app.listen({host, port}));
    } catch (error) {
        await stop();
        throw error;
    }

    const {server, log} = app;
    keepRenewed(
        server as Server,
        identity,
        () => loadIdentity(settings),
        error => log.error(`The certificate was not renewed. ${reasonOf(error)}`),
    );
    const bound = (server.address() as AddressInfo).port;
    const urls = [...(settings.names ?? []), ...addressesOf(host)].map(
        name => `https://${isIPv6(name) ? `[${name}]` : name}:${bound}`,
    );
    return {urls, host, folder, authority, stop};
}
