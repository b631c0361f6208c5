import type {TestContext} from 'node:test';
import {type Serving, start} from '../../server/test/operations/support/command';

export interface Running extends Serving {
    url: string;
}

/** Starts the built command, and gives the server once it has printed its address. */
export async function startServer(args: string[]): Promise<Running> {
    // Whoever starts it here stops it, rather than a test of node:test.
    const unmanaged = {after: () => undefined} as unknown as TestContext;
    const server = await start(unmanaged, [...args, '--rate-limit', '0']);
    return {...server, url: `https://127.0.0.1:${server.port}`};
}

export async function startDemo(): Promise<Running & {password: string}> {
    const server = await startServer(['demo']);
    return {...server, password: /Password: (\S+)/.exec(server.output.stdout)![1]!};
}
