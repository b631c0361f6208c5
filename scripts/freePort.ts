import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';

/** A loopback port on which nothing listens. */
export async function freePort(): Promise<number> {
    const holder = createServer().listen(0, '127.0.0.1');
    await once(holder, 'listening');
    const {port} = holder.address() as AddressInfo;
    await once(holder.close(), 'close');
    return port;
}
