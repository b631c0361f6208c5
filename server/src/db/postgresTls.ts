import {isIPv4} from 'node:net';
import pg from 'pg';

function isOnThisMachine(host: string): boolean {
    return isIPv4(host) ? host.startsWith('127.') : host.startsWith('/') || ['localhost', '::1'].includes(host);
}

/** Another machine is reached over verified TLS. The driver lets whatever the URL says of TLS override this. */
export function connectionTo(url: string): pg.ClientConfig {
    // The driver also takes a host from the query or from PGHOST.
    const {host} = new pg.Client(url);
    return {connectionString: url, ssl: isOnThisMachine(host.toLowerCase()) ? undefined : true};
}

export function withTlsAdvice(error: Error): Error {
    const advice =
        'Give the database a certificate for that name, adding sslrootcert=FILE to the URL for a private authority. ' +
        'On a network that you trust, sslmode=disable sends everything in plain text.';
    return /does not support SSL|certificate/.test(error.message) ? new Error(`${error.message}. ${advice}`) : error;
}
