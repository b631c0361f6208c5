import {LIMITS, SOCKET} from '@feed-erp/domain';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {RawData, WebSocket} from 'ws';
import {z} from 'zod';
import {addressOf} from '../http/admission';
import type {Gateway} from '../http/gateway';
import {Hub, send} from '../http/hub';
import {tokensOf} from '../services/accounts/tokens';
import type {Runtime} from '../services/core/call';
import {answerRequests} from './socketRequests';

/** A message is at most a request with its body. A client that does not answer a close must not hold up a shutdown. */
export const SOCKET_OPTIONS = {maxPayload: LIMITS.bodyBytes, closeTimeout: 1000};
/** One more closes the address's oldest, so that strangers at an address cannot keep its members out. */
const MOST_UNSIGNED = 200;

const authMessage = z.object({type: z.literal('auth'), token: z.string()});

function parsed(message: RawData): unknown {
    try {
        return JSON.parse(String(message));
    } catch {
        return undefined;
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

export function routeSocket(app: FastifyInstance, runtime: Runtime, gateway: Gateway): void {
    const hub = new Hub(runtime, app.log);
    const unsubscribe = runtime.store.subscribe(notice => hub.hear(notice));
    app.addHook('onClose', async () => unsubscribe());

    const unsigned = new Map<string, Set<WebSocket>>();

    /** Gives the socket a few seconds to sign in, until the function that this returns is called. */
    function awaitSignIn(socket: WebSocket, address: string): () => void {
        const waiting = unsigned.get(address) ?? new Set();
        unsigned.set(address, waiting.add(socket));
        const [oldest = socket] = waiting;
        if (waiting.size > MOST_UNSIGNED) {
            waiting.delete(oldest);
            oldest.terminate();
        }
        const deadline = setTimeout(() => socket.close(SOCKET.unauthenticatedCode), SOCKET.authDeadlineMs);
        const stop = (): void => {
            clearTimeout(deadline);
            if (waiting.delete(socket) && waiting.size === 0) {
                unsigned.delete(address);
            }
        };
        socket.once('close', stop);
        return stop;
    }

    async function authenticate(socket: WebSocket, request: FastifyRequest, message: unknown): Promise<void> {
        const token = authMessage.safeParse(message).data?.token ?? '';
        const caller = (await tokensOf(runtime.store)).read('access', token, runtime.now());
        if (!caller) {
            return socket.close(SOCKET.unauthenticatedCode);
        }
        await gateway.count(request, caller.memberId);
        if (socket.readyState !== socket.OPEN) {
            return;
        }
        const listener = hub.join(socket, request.socket, caller);
        keepAlive(socket, () => hub.checkClock(listener));
        const answer = answerRequests(gateway, request, hub, listener);
        socket.on('message', data => {
            const next = parsed(data);
            if (Object(next).type === 'ping') {
                send(socket, {type: 'ping'});
            } else {
                answer(next).catch(error => hub.drop(socket, error));
            }
        });
    }

    app.get(SOCKET.path, {websocket: true}, (socket, request) => {
        const stopWaiting = awaitSignIn(socket, addressOf(request));
        socket.once('message', message => {
            stopWaiting();
            authenticate(socket, request, parsed(message)).catch(error => hub.drop(socket, error));
        });
    });
}
