import {type ChangeEvent, SOCKET} from '@feed-erp/domain';
import {createStore, type StoreApi} from 'zustand';
import type {Session} from './session';
import type {Send, Socket, SocketListeners} from './transport';

export interface Connection {
    state: StoreApi<{offline: boolean}>;
    /** Sends a write on the socket, which takes one round trip, and all else over HTTP. */
    send: Send;
    /** After sleep or a change of network: proves the socket or replaces it, and starts the backoff afresh. */
    wake(): void;
    /** Gives the socket up as dead, and tries again after a pause. */
    drop(): void;
    /** Gives a function that drops this socket, and does nothing once another has taken its place. */
    guardSocket(): () => void;
    close(): void;
}

interface ConnectionListeners {
    onReady(): void;
    onChange(event: ChangeEvent): void;
}

/** How long the first attempt may take before the app calls itself offline. */
const FIRST_ATTEMPT_GRACE_MS = 1_500;
const READY_DEADLINE_MS = 15_000;
/** A socket can die without closing, and a missed ping is the only sign of it. */
const SILENCE_DEADLINE_MS = SOCKET.pingIntervalMs + 10_000;
const PROOF_DEADLINE_MS = 2_500;
/** A longer write would hold up the socket's pings on a weak signal. */
const LONGEST_ON_SOCKET = 64 * 1024;
const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 15_000;

/** Keeps the event socket up. The app is offline exactly while it is not. */
export function openConnection(session: Session, {onReady, onChange}: ConnectionListeners): Connection {
    const state = createStore(() => ({offline: false}));
    const grace = setTimeout(() => state.setState({offline: true}), FIRST_ATTEMPT_GRACE_MS);
    let socket: (Socket & {ready: boolean}) | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failures = 0;
    /** Set from waking until the server is heard from. A write waits here, as a dead socket would swallow it. */
    let doubt: (() => void)[] | undefined;

    function endDoubt(): void {
        doubt?.forEach(resume => resume());
        doubt = undefined;
    }

    function after(ms: number, act: () => void): void {
        clearTimeout(timer);
        timer = setTimeout(act, ms);
    }

    function hangUp(): void {
        const last = socket;
        socket = undefined;
        clearTimeout(timer);
        last?.close();
    }

    function drop(): void {
        hangUp();
        endDoubt();
        state.setState({offline: true});
        const pause = Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS);
        failures += 1;
        // Jitter keeps a company's phones from all returning in the same instant after a restart.
        after(pause * (0.5 + Math.random() / 2), connect);
    }

    const receive: SocketListeners['onMessage'] = message => {
        after(SILENCE_DEADLINE_MS, drop);
        endDoubt();
        if (message.type === 'ready') {
            clearTimeout(grace);
            state.setState({offline: false});
            onReady();
        } else if (message.type === 'ping') {
            // Only a socket that has lasted resets the backoff, so that a flapping one keeps backing off.
            failures = 0;
            session.renewAhead();
        } else {
            onChange(message);
        }
    };

    function connect(renewed = false): void {
        hangUp();
        const token = session.current().accessToken;
        const ifCurrent = (act: () => void) => (): void => (socket === attempt ? act() : undefined);
        const attempt: Socket & {ready: boolean} = {
            ready: false,
            ...session.transport.listen(session.serverUrl, JSON.stringify({type: 'auth', token}), {
                onMessage(message) {
                    attempt.ready = true;
                    ifCurrent(() => receive(message))();
                },
                onClose(code) {
                    if (socket === attempt && code === SOCKET.unauthenticatedCode && (attempt.ready || !renewed)) {
                        // A socket outlives its token, so one that was up is closed for the sign-in as it now stands.
                        session.renew(attempt.ready ? session.current().accessToken : token).then(
                            ifCurrent(() => connect(true)),
                            ifCurrent(drop),
                        );
                    } else {
                        ifCurrent(drop)();
                    }
                },
            }),
        };
        socket = attempt;
        after(READY_DEADLINE_MS, drop);
    }

    function wake(): void {
        failures = 0;
        if (state.getState().offline) {
            connect();
        } else if (socket?.ready && !doubt) {
            doubt = [];
            socket.ping();
            after(PROOF_DEADLINE_MS, () => {
                state.setState({offline: true});
                connect();
            });
        }
    }

    connect();
    return {
        state,
        async send(request) {
            const fits = request.method !== 'GET' && JSON.stringify(request).length < LONGEST_ON_SOCKET;
            if (fits && doubt) {
                await new Promise<void>(resume => doubt?.push(resume));
            }
            return (fits && socket?.ready ? socket : session.transport).send(request);
        },
        wake,
        drop,
        guardSocket() {
            const seen = socket;
            return () => (seen?.ready && seen === socket ? drop() : undefined);
        },
        close() {
            clearTimeout(grace);
            hangUp();
        },
    };
}
