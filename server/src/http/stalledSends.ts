import type {Socket} from 'node:net';

const CHECK_EVERY_MS = 5_000;
const STALLED_MS = 25_000;

/**
 * The bytes that the system has not yet taken. Node's public counts and its timeout see only whole writes under TLS,
 * and so cannot tell a slow reader of a large reply from one that has stopped.
 */
function progressOf(socket: Socket): {queued: number; sent: number} {
    const {_handle: handle} = socket as {_handle?: {writeQueueSize: number; bytesWritten: number}};
    const {writeQueueSize = 0, bytesWritten = 0} = handle ?? {};
    return {queued: writeQueueSize, sent: bytesWritten - writeQueueSize};
}

/** Closes each of `sockets` whose reader has stopped, which frees the replies that wait for it. Gives a way to stop. */
export function cutStalledSends(sockets: ReadonlySet<Socket>): () => void {
    let waiting = new Map<Socket, {sent: number; forMs: number}>();
    const timer = setInterval(() => {
        const before = waiting;
        waiting = new Map();
        for (const socket of sockets) {
            const [{queued, sent}, last] = [progressOf(socket), before.get(socket)];
            const forMs = last?.sent === sent ? last.forMs + CHECK_EVERY_MS : 0;
            if (forMs >= STALLED_MS) {
                socket.destroy();
            } else if (queued > 0) {
                waiting.set(socket, {sent, forMs});
            }
        }
    }, CHECK_EVERY_MS).unref();
    return () => clearInterval(timer);
}
