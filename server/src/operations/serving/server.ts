import type {X509Certificate} from 'node:crypto';
import type {Server} from 'node:https';
import {type AddressInfo, isIPv6} from 'node:net';
import type {FastifyInstance} from 'fastify';
import {buildApp} from '../../app';
import {attempt, Failure} from '../../failure';
import {cutDeadConnections} from '../../http/connections';
import type {Signup} from '../../services/core/call';
import type {DataSource} from '../../storage/database';
import {type DataFolder, makeWritable} from '../../storage/dataFolder';
import {removeAbandonedScratch} from '../../storage/durableFiles';
import type {Identity} from '../../tls/identity';
import {localIdentity} from '../../tls/localIdentity';
import {addressesOf, certificateNames} from '../../tls/names';
import {ownIdentity} from '../../tls/ownIdentity';
import {keepRenewed} from '../../tls/renewal';
import {type ChoreSettings, startChores} from './chores';
import {lockFolder} from './folderLock';
import {openForServing} from './servedDatabase';

export const AUTHORITY_PATH = '/ca.crt';

export interface ServerSettings extends DataSource, ChoreSettings {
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

function offerAuthority(app: FastifyInstance, identity: () => Identity): void {
    // This type is what makes a phone offer to install the file.
    app.get(AUTHORITY_PATH, {schema: {hide: true}}, (_request, reply) =>
        reply.type('application/x-x509-ca-cert').send(identity().authority?.toString()),
    );
}

/** Each part that it starts puts what undoes it into `undo`. */
async function startParts(settings: ServerSettings, undo: (() => unknown)[]): Promise<Omit<RunningServer, 'stop'>> {
    const {folder, databaseUrl, host, port, webRoot, rateLimit, trustProxy} = settings;
    await makeWritable(folder);
    if (!databaseUrl) {
        undo.push(await lockFolder(folder));
    }
    await removeAbandonedScratch(folder.root);
    const store = await openForServing(settings);
    undo.push(() => store.close());

    const identity = await loadIdentity(settings);
    const {cert, key, authority} = identity;
    const app = buildApp({
        store,
        https: {cert, key},
        signup: signupOf(settings),
        rateLimit,
        trustProxy,
        webRoot,
        logger: {level: 'warn', stream: process.stderr},
        checkClock: true,
    });
    undo.push(() => app.close());
    cutDeadConnections(app);
    const {server, log} = app;
    const inUse = keepRenewed(server as Server, identity, () => loadIdentity(settings), log);
    if (authority) {
        offerAuthority(app, inUse);
    }
    await app.ready();
    await attempt(`Cannot listen on ${host} port ${port}`, () => app.listen({host, port}));

    undo.push(startChores(store, settings, log));
    const bound = (server.address() as AddressInfo).port;
    const urls = [...(settings.names ?? []), ...addressesOf(host)].map(
        name => `https://${isIPv6(name) ? `[${name}]` : name}:${bound}`,
    );
    return {urls, host, folder, authority};
}

export async function startServer(settings: ServerSettings): Promise<RunningServer> {
    const undo: (() => unknown)[] = [];
    const stop = async (): Promise<void> => {
        for (const step of undo.splice(0).reverse()) {
            await step();
        }
    };
    try {
        return {...(await startParts(settings, undo)), stop};
    } catch (error) {
        await stop();
        throw error;
    }
}
