import type {Writable} from 'node:stream';
import {SOCKET} from '@feed-erp/domain';
import type {FastifyInstance} from 'fastify';
import type {RawData, WebSocket} from 'ws';
import {z} from 'zod';
import {Hub, send} from '../http/hub';
import {tokensOf} from '../services/accounts/tokens';
import type {Runtime} from '../services/core/call';

const authMessage = z.object({type: z.literal('auth'), token: z.string()});

function tokenIn(message: RawData): string {
    try {
        return authMessage.parse(JSON.parse(String(message))).token;
    } catch {
        return '';
    }
}

/** Pings in both ways: the message lets the app notice a dead link, and the frame's answer lets the server. */
function keepAlive(socket: WebSocket, onBeat: () => void): void {
    let answered = true;
    socket.on('pong', () => (answered = true));
    const timer = setInterval(() => {
        if (!answered) {
            return socket.terminate();
        }
        answered = false;
        socket.ping();
        send(socket, {type: 'ping'});
        onBeat();
    }, SOCKET.pingIntervalMs);
    socket.once('close', () => clearInterval(timer));
}

export function routeSocket(app: FastifyInstance, runtime: Runtime): void {
    const hub = new Hub(runtime, app.log);
    const unsubscribe = runtime.store.subscribe(notice => hub.hear(notice));
    app.addHook('onClose', async () => unsubscribe());

    async function authenticate(socket: WebSocket, link: Writable | undefined, token: string): Promise<void> {
        const claims = (await tokensOf(runtime.store)).read('access', token, runtime.now());
        if (!claims || socket.readyState !== socket.OPEN) {
            return socket.close(SOCKET.unauthenticatedCode);
        }
        const listener = hub.join(socket, link, claims);
        keepAlive(socket, () => hub.checkExpiry(listener));
    }

    app.get(SOCKET.path, {websocket: true}, (socket, request) => {
        const deadline = setTimeout(() => socket.close(SOCKET.unauthenticatedCode), SOCKET.authDeadlineMs);
        socket.once('close', () => clearTimeout(deadline));
        socket.once('message', message => {
            clearTimeout(deadline);
            authenticate(socket, request.socket, tokenIn(message)).catch(error => hub.drop(socket, error));
        });
    });
}
