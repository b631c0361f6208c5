import {generateKeyPairSync} from 'node:crypto';
import {Agent, fetch, type RequestInit, WebSocket} from 'undici';
import {migrate} from '../../server/src/db/migrate';
import {openSqlite} from '../../server/src/db/sqlite';
import {type AppOptions, buildApp} from '../../server/src/app';
import {MIGRATIONS} from '../../server/src/migrations';
import {checkBooks} from '../../server/src/services/audit';
import {issueAuthority, issueServer} from '../../server/src/tls/issue';
import {clientOf} from '../../server/test/support/client';

export {PASSWORD, testCompany} from '../../server/test/support/company';

/** The real server on a database in memory, telling the time by the test's clock. */
export async function startServer(clock: () => number, https?: AppOptions['https']) {
    const store = openSqlite(':memory:');
    await migrate(store, MIGRATIONS);
    const app = buildApp({store, https, signup: 'open', rateLimit: 0, now: () => new Date(clock())});
    await app.ready();
    return {
        app,
        guest: clientOf(app),
        /** Gives whatever is wrong with the books. */
        async stop() {
            const faults = await checkBooks(store);
            // An injected socket never finishes a closing handshake.
            app.websocketServer.clients.forEach(socket => socket.terminate());
            await app.close();
            await store.close();
            return faults;
        },
    };
}

/** A new authority, and the certificate that it issues to a server on loopback. */
export async function issueCertificate() {
    const newKey = () => generateKeyPairSync('ec', {namedCurve: 'P-256'}).privateKey;
    const [authorityKey, key] = [newKey(), newKey()];
    return {
        authority: await issueAuthority(authorityKey, new Date()),
        cert: await issueServer(key, ['127.0.0.1'], authorityKey, new Date()),
        key: key.export({type: 'pkcs8', format: 'pem'}),
    };
}

/** The `fetch` and `WebSocket` of a device that trusts this authority and no other. */
export function networkTrusting(authority: string) {
    const dispatcher = new Agent({connect: {ca: authority}});
    return {
        fetch: (url: string, init: RequestInit) => fetch(url, {...init, dispatcher}),
        WebSocket: class extends WebSocket {
            constructor(url: string) {
                super(url, {dispatcher});
            }
        },
        close: () => dispatcher.destroy(),
    };
}
