import {hostname, networkInterfaces} from 'node:os';
import {z} from 'zod';

const LOOPBACK = ['localhost', '127.0.0.1', '::1'];
const EVERY_INTERFACE = ['0.0.0.0', '::'];

export const hostNameOrAddress = z.union([z.ipv4(), z.ipv6(), z.hostname()]);

function interfaceAddresses(host: string): string[] {
    return Object.values(networkInterfaces())
        .flatMap(addresses => addresses ?? [])
        .filter(({internal, family, scopeid}) => !internal && !scopeid && (family === 'IPv4' || host === '::'))
        .map(({address}) => address);
}

/** The addresses at which a server that listens on `host` is reached, the likeliest first. */
export function addressesOf(host: string): string[] {
    return EVERY_INTERFACE.includes(host) ? [...interfaceAddresses(host), '127.0.0.1'] : [host];
}

export function isLoopback(host: string): boolean {
    return LOOPBACK.includes(host);
}

export interface CertificateNames {
    /** The operator's own, which the certificate must carry. */
    given: string[];
    /** Those and the machine's, which it carries where the authority allows. */
    wanted: string[];
    /** Those and the addresses that the server does not listen on yet, for a new authority to allow. */
    foreseen: string[];
}

function tidied(names: string[]): string[] {
    return [...new Set(names.map(name => name.toLowerCase()))].filter(
        name => hostNameOrAddress.safeParse(name).success,
    );
}

export function certificateNames(host: string, given: string[]): CertificateNames {
    const machine = hostname();
    const wanted = [...LOOPBACK, machine, `${machine.split('.')[0]}.local`, ...addressesOf(host), ...given];
    return {given: tidied(given), wanted: tidied(wanted), foreseen: tidied([...wanted, ...addressesOf('::')])};
}
