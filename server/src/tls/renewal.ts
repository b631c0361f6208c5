import type {Server} from 'node:tls';
import type {Identity} from './identity';

const CHECK_EVERY_MS = 60_000;

/**
 * Gives new connections whatever `load` returns from now on: a renewed certificate, one for a changed address, or
 * the operator's replaced files. While `load` fails, the last good one stays in use.
 */
export function keepRenewed(
    server: Server,
    first: Identity,
    load: () => Promise<Identity>,
    report: (error: unknown) => void,
): void {
    let inUse = first.cert;
    const renew = async (): Promise<void> => {
        const {cert, key} = await load();
        if (cert !== inUse) {
            server.setSecureContext({cert, key});
            inUse = cert;
        }
    };
    const timer = setInterval(() => renew().catch(report), CHECK_EVERY_MS).unref();
    server.once('close', () => clearInterval(timer));
}
