import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {gunzipSync} from 'node:zlib';
import {type ServerMessage, SOCKET} from '@feed-erp/domain';
import type {FastifyInstance} from 'fastify';
import WebSocket from 'ws';
import type {User} from './client';

/** A real socket over loopback, as an injected one has no closing handshake. It ends when the app closes. */
export async function openSocket(app: FastifyInstance, options?: WebSocket.ClientOptions) {
    if (!app.server.listening) {
        await app.listen({host: '127.0.0.1', port: 0});
    }
    const socket = new WebSocket(app.listeningOrigin.replace('http', 'ws') + SOCKET.path, options);
    const heard: ServerMessage[] = [];
    socket.on('message', (data: Buffer, isBinary) =>
        heard.push(JSON.parse(String(isBinary ? gunzipSync(data) : data))),
    );
    const closed = once(socket, 'close').then(([code]) => code as number);
    await once(socket, 'open');

    /** Waits for a message, and takes those that came before it. */
    async function takeUntil(isLast: (message: ServerMessage) => boolean): Promise<ServerMessage[]> {
        while (!heard.some(isLast)) {
            const code = await Promise.race([once(socket, 'message').then(() => undefined), closed]);
            assert.ok(code === undefined || heard.some(isLast), `the socket closed with ${code}`);
        }
        return heard.splice(0, heard.findIndex(isLast) + 1).slice(0, -1);
    }

    const authenticate = (token: string) => socket.send(JSON.stringify({type: 'auth', token}));
    return {socket, heard, closed, takeUntil, authenticate};
}

export async function listen({app, accessToken}: Pick<User, 'app' | 'accessToken'>, options?: WebSocket.ClientOptions) {
    const listener = await openSocket(app, options);
    listener.authenticate(accessToken);
    await listener.takeUntil(message => message.type === 'ready');
    return listener;
}

export type Listener = Awaited<ReturnType<typeof listen>>;

/**
 * All that each listener has heard since it was last asked. Events keep their order, so one that everybody hears
 * marks the end, and proves without any waiting that nothing else is on its way.
 */
export async function drain(admin: User, ...listeners: Listener[]) {
    const {id} = await admin.run('createWarehouse', {name: `Marker ${randomUUID()}`, active: false});
    return Promise.all(listeners.map(each => each.takeUntil(message => 'id' in message && message.id === id)));
}
