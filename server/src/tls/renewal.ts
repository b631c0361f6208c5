import type {Server} from 'node:tls';
import {reasonOf} from '../failure';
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
    log: Record<'warn' | 'error', (message: string) => void>,
): void {
    let inUse = first.cert;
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
        const {cert, key} = identity;
        warnOfNames(identity);
        if (cert !== inUse) {
            server.setSecureContext({cert, key});
            inUse = cert;
        }
    };
    warnOfNames(first);
    const timer = setInterval(
        () => renew().catch(error => log.error(`The certificate was not renewed. ${reasonOf(error)}`)),
        CHECK_EVERY_MS,
    ).unref();
    server.once('close', () => clearInterval(timer));
}
