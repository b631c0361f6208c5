import type {Socket} from 'node:net';
import type {FastifyInstance} from 'fastify';
import {cutStalledSends} from './stalledSends';

/** How long requests under way get to finish when the server stops. */
const GRACE_MS = 3_000;

/** A phone that has lost its signal never closes its connection. It must not hold memory, or hold up a stop. */
export function cutDeadConnections(app: FastifyInstance): void {
    const sockets = new Set<Socket>();
    app.server.on('connection', socket => sockets.add(socket.once('close', () => sockets.delete(socket))));
    const stopWatching = cutStalledSends(sockets);
    app.addHook('preClose', async () => {
        stopWatching();
        setTimeout(() => sockets.forEach(socket => socket.destroy()), GRACE_MS).unref();
    });
}
