import type {Server} from 'node:tls';
import {reasonOf} from '../failure';
import type {Identity} from './identity';

const CHECK_EVERY_MS = 60_000;

/**
 * Gives new connections whatever `load` returns from now on: a renewed certificate, one for a changed address, or
 * the operator's replaced files. While `load` fails, the last good one stays in use. Gives a way to ask which that is.
 */
export function keepRenewed(
    server: Server,
    first: Identity,
    load: () => Promise<Identity>,
    log: Record<'warn' | 'error', (message: string) => void>,
): () => Identity {
    let inUse = first;
    let warnedOf = '';
    const warnOfNames = ({leftOut = []}: Identity): void => {
        const names = leftOut.join(', ');
        if (names && names !== warnedOf) {
            log.warn(`The certificate leaves out ${names}, for which the local authority cannot vouch.`);
        }
        warnedOf = names;
    };
    const renew = async (): Promise<void> => {
        const identity = await load();
        const {cert, key, authority} = identity;
        warnOfNames(identity);
        if (cert !== inUse.cert) {
            server.setSecureContext({cert, key});
        }
        if (authority && authority.fingerprint256 !== inUse.authority?.fingerprint256) {
            log.warn(`The local authority has been replaced. Phones must trust SHA-256 ${authority.fingerprint256}`);
        }
        inUse = identity;
    };
    warnOfNames(first);
    const timer = setInterval(
        () => renew().catch(error => log.error(`The certificate was not renewed. ${reasonOf(error)}`)),
        CHECK_EVERY_MS,
    ).unref();
    server.once('close', () => clearInterval(timer));
    return () => inUse;
}
