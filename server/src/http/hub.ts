import type {Writable} from 'node:stream';
import {type Actor, can, type ChangeType, Problem, type ServerMessage, SOCKET} from '@feed-erp/domain';
import type {FastifyBaseLogger} from 'fastify';
import type {WebSocket} from 'ws';
import type {Notice} from '../db/store';
import {type Caller, identify} from '../services/accounts/identity';
import {AUDIENCES} from '../services/core/announce';
import {localTime} from '../services/core/calendar';
import type {Runtime} from '../services/core/call';
import {logFailure} from './errors';

const TRY_AGAIN_LATER = 1013;
/** The reply to a full load, or thousands of events. A client this far behind does better to reconnect and refetch. */
const MOST_UNSENT_BYTES = 512 * 1024;

export interface Listener {
    readonly socket: WebSocket;
    /** The connection under the socket. An injected socket has none. */
    readonly link: Writable | undefined;
    readonly caller: Caller;
    /** Hears nothing until its sign-in has been checked. */
    actor?: Actor;
    /** A reassignment heard during that check, which may be newer than what the check read. */
    reassigned?: Actor;
    /** When its sign-in expires or the company's day ends, whichever is first. */
    checkAgainAt?: number;
}

export function send(socket: WebSocket, message: ServerMessage | string | Buffer): void {
    if (socket.bufferedAmount > MOST_UNSENT_BYTES) {
        socket.terminate();
    } else if (socket.readyState === socket.OPEN) {
        socket.send(typeof message === 'string' || Buffer.isBuffer(message) ? message : JSON.stringify(message));
    }
}

/** This server's sockets, and who may hear what on each. */
export class Hub {
    private readonly companies = new Map<string, Set<Listener>>();
    private readonly corked = new Set<Writable>();
    private readonly runtime: Runtime;
    private readonly log: FastifyBaseLogger;

    constructor(runtime: Runtime, log: FastifyBaseLogger) {
        this.runtime = runtime;
        this.log = log;
    }

    /** Lists the socket before checking its sign-in, so that a sign-out during the check is not missed. */
    join(socket: WebSocket, link: Listener['link'], caller: Caller): Listener {
        const listener = {socket, link, caller};
        const listeners = this.companies.get(caller.companyId) ?? new Set();
        this.companies.set(caller.companyId, listeners.add(listener));
        socket.once('close', () => {
            listeners.delete(listener);
            if (listeners.size === 0) {
                this.companies.delete(caller.companyId);
            }
        });
        const members = [...listeners].filter(each => each.caller.memberId === caller.memberId);
        members.slice(0, -SOCKET.perMember).forEach(oldest => oldest.socket.terminate());
        this.verify(listener, () => send(socket, {type: 'ready'}));
        return listener;
    }

    /** A sign-in that looks expired may have been renewed since it was read, and a new day outdates "today". */
    checkClock(listener: Listener): void {
        if (listener.actor && (listener.checkAgainAt ?? 0) <= this.runtime.now().getTime()) {
            this.verify(listener, () => this.askForRefetch(listener));
        }
    }

    /** Sends at once, behind the events that were being kept, so that a writer never waits for others' writes. */
    reply({socket, link}: Listener, message: string | Buffer): void {
        send(socket, message);
        if (link && this.corked.delete(link)) {
            link.uncork();
        }
    }

    drop(socket: WebSocket, error: unknown): void {
        const status = error instanceof Problem ? error.status : 500;
        if (status >= 500) {
            logFailure(this.log, error, SOCKET.path);
        }
        socket.close(status === 401 ? SOCKET.unauthenticatedCode : TRY_AGAIN_LATER);
    }

    hear(notice: Notice): void {
        if (notice.kind === 'gap') {
            for (const listener of [...this.companies.values()].flatMap(listeners => [...listeners])) {
                this.verify(listener, () => this.askForRefetch(listener));
            }
            return;
        }
        const listeners = this.companies.get(notice.companyId);
        if (!listeners) {
            return;
        }
        if (notice.kind === 'change') {
            return this.broadcast(listeners, notice);
        }
        for (const listener of listeners) {
            const {memberId, signInId} = listener.caller;
            if (notice.kind === 'reassigned' && notice.member.id === memberId) {
                listener.reassigned = notice.member;
                listener.actor &&= notice.member;
            } else if (notice.kind === 'signedOut' && notice.memberId === memberId) {
                if ((notice.signInId ?? signInId) === signInId) {
                    listener.socket.close(SOCKET.unauthenticatedCode);
                }
            }
        }
    }

    private broadcast(listeners: Iterable<Listener>, {event, action, alsoMemberId}: Notice & {kind: 'change'}): void {
        const message = JSON.stringify(event);
        const record = event.warehouseId ? {warehouseId: event.warehouseId} : undefined;
        for (const {socket, link, actor} of listeners) {
            if (actor && (actor.id === alsoMemberId || can(actor, action, record))) {
                this.cork(link);
                send(socket, message);
            }
        }
    }

    /**
     * Keeps what is sent until this turn of the event loop ends. The writer gets its reply first, and each socket
     * then gets all of the turn's events in one write to the network.
     */
    private cork(link: Listener['link']): void {
        if (!link || this.corked.has(link)) {
            return;
        }
        if (this.corked.size === 0) {
            setImmediate(() => {
                this.corked.forEach(each => each.uncork());
                this.corked.clear();
            });
        }
        this.corked.add(link);
        link.cork();
    }

    private verify(listener: Listener, onVerified: () => void): void {
        const {store, now} = this.runtime;
        Object.assign(listener, {actor: undefined, reassigned: undefined});
        store
            .read(db => identify(db, listener.caller, now()))
            .then(({member, company, signedInUntil}) => {
                const midnight = localTime({now: now(), company}).endOf('day').toMillis() + 1;
                const checkAgainAt = Math.min(midnight, signedInUntil ? Date.parse(signedInUntil) : Infinity);
                Object.assign(listener, {actor: listener.reassigned ?? member, checkAgainAt});
                onVerified();
            })
            .catch(error => this.drop(listener.socket, error));
    }

    /** An event with no id says that any record of its kind may have changed. */
    private askForRefetch({socket, actor}: Listener): void {
        for (const type of Object.keys(AUDIENCES) as ChangeType[]) {
            if (actor && can(actor, AUDIENCES[type])) {
                send(socket, {type});
            }
        }
    }
}
