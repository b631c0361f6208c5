import {type EndpointRequest, type ServerMessage, SOCKET} from '@feed-erp/domain';
import {gunzipSync, strFromU8} from 'fflate';

export interface HttpRequest extends EndpointRequest {
    serverUrl: string;
    token?: string;
}

export interface HttpReply {
    status: number;
    text: string;
}

export interface SocketListeners {
    onMessage(message: Exclude<ServerMessage, {type: 'reply'}>): void;
    onClose(code?: number): void;
}

/** Rejects when no reply comes. */
export type Send = (request: HttpRequest) => Promise<HttpReply>;

export interface Socket {
    /** For a write, once the server has said `ready`. */
    send: Send;
    /** Asks the server for a `ping` now. */
    ping(): void;
    close(): void;
}

/** The app's only way to the server, and the seam where the tests' in-memory fake goes. */
export interface Transport {
    send: Send;
    /** Opens the event socket, and sends `greeting` on it. */
    listen(serverUrl: string, greeting: string, listeners: SocketListeners): Socket;
}

export const REPLY_DEADLINE_MS = 15_000;
/** What a large body, such as an imported file, adds to that: as long as it takes on a weak signal. */
const SLOWEST_BYTES_A_MS = 20;

/** A long reply comes gzipped. The answer to a load of four would otherwise take longer than its round trip. */
function textOf(data: string | ArrayBuffer): string {
    return typeof data === 'string' ? data : strFromU8(gunzipSync(new Uint8Array(data)));
}

export const httpTransport: Transport = {
    async send({serverUrl, method, path, token, body}) {
        // Android has no timeout of its own and no AbortSignal.timeout.
        const deadline = new AbortController();
        const json = body && JSON.stringify(body);
        const timer = setTimeout(() => deadline.abort(), REPLY_DEADLINE_MS + (json?.length ?? 0) / SLOWEST_BYTES_A_MS);
        try {
            const reply = await fetch(serverUrl + path, {
                method,
                headers: {
                    'cache-control': 'no-store',
                    ...(token && {authorization: `Bearer ${token}`}),
                    ...(body && {'content-type': 'application/json'}),
                },
                body: json,
                signal: deadline.signal,
            });
            return {status: reply.status, text: await reply.text()};
        } finally {
            clearTimeout(timer);
        }
    },

    listen(serverUrl, greeting, {onMessage, onClose}) {
        const socket = new WebSocket(serverUrl.replace(/^https/, 'wss') + SOCKET.path);
        const awaited = new Map<number, (reply?: HttpReply) => void>();
        const giveUpAll = (): void => awaited.forEach(finish => finish());
        let lastId = 0;
        let closed = false;

        socket.binaryType = 'arraybuffer';
        // Android ignores the close of a socket that is still connecting, and then opens it.
        socket.onopen = () => (closed ? socket.close() : socket.send(greeting));
        socket.onmessage = ({data}) => {
            const message = JSON.parse(textOf(data)) as ServerMessage;
            if (message.type === 'reply') {
                awaited.get(message.id)?.({status: message.status, text: JSON.stringify(message.body)});
            } else {
                onMessage(message);
            }
        };
        socket.onclose = ({code}) => {
            giveUpAll();
            onClose(code);
        };

        return {
            send: ({method, path, token, body}) =>
                new Promise((resolve, reject) => {
                    const id = (lastId += 1);
                    const timer = setTimeout(() => finish(), REPLY_DEADLINE_MS);
                    function finish(reply?: HttpReply): void {
                        clearTimeout(timer);
                        awaited.delete(id);
                        return reply ? resolve(reply) : reject(new Error('No reply came on the socket'));
                    }
                    awaited.set(id, finish);
                    socket.send(JSON.stringify({type: 'request', id, method, path, token, body, gzip: true}));
                }),
            ping: () => socket.send(JSON.stringify({type: 'ping'})),
            close() {
                closed = true;
                giveUpAll();
                socket.close();
            },
        };
    },
};
