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

/** Every name that the server's certificate must carry. */
export function certificateNames(host: string, extraNames: string[]): string[] {
    const machine = hostname();
    const names = [...LOOPBACK, machine, `${machine.split('.')[0]}.local`, ...addressesOf(host), ...extraNames];
    return [...new Set(names.map(name => name.toLowerCase()))].filter(
        name => hostNameOrAddress.safeParse(name).success,
    );
}
