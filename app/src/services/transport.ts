import {type EndpointRequest, SOCKET} from '@feed-erp/domain';

export interface HttpRequest extends EndpointRequest {
    serverUrl: string;
    token?: string;
}

export interface HttpReply {
    status: number;
    text: string;
}

export interface SocketListeners {
    onMessage(text: string): void;
    onClose(code?: number): void;
}

/** The app's only way to the server, and the seam where the tests' in-memory fake goes. */
export interface Transport {
    /** Rejects when no reply comes. */
    send(request: HttpRequest): Promise<HttpReply>;
    /** Opens the event socket, sends `greeting` on it, and gives the function that closes it. */
    listen(serverUrl: string, greeting: string, listeners: SocketListeners): () => void;
}

export const REPLY_DEADLINE_MS = 15_000;

export const httpTransport: Transport = {
    async send({serverUrl, method, path, token, body}) {
        // Android has no timeout of its own and no AbortSignal.timeout.
        const deadline = new AbortController();
        const timer = setTimeout(() => deadline.abort(), REPLY_DEADLINE_MS);
        try {
            const reply = await fetch(serverUrl + path, {
                method,
                headers: {
                    'cache-control': 'no-store',
                    ...(token && {authorization: `Bearer ${token}`}),
                    ...(body && {'content-type': 'application/json'}),
                },
                body: body && JSON.stringify(body),
                signal: deadline.signal,
            });
            return {status: reply.status, text: await reply.text()};
        } finally {
            clearTimeout(timer);
        }
    },

    listen(serverUrl, greeting, {onMessage, onClose}) {
        const socket = new WebSocket(serverUrl.replace(/^https/, 'wss') + SOCKET.path);
        socket.onopen = () => socket.send(greeting);
        socket.onmessage = message => onMessage(String(message.data));
        socket.onclose = event => onClose(event.code);
        return () => socket.close();
    },
};
