import {type Action, type Actor, type ChangeEvent, Problem} from '@feed-erp/domain';
import type {Kysely} from 'kysely';
import type {Tables} from './tables';

export type Engine = 'sqlite' | 'postgres';
export type Db = Kysely<Tables>;

/** What a committed write tells every server on the database. */
export type Notice =
    /** For members who have `action` over the event's warehouse, and for `alsoMemberId`. */
    | {kind: 'change'; companyId: string; event: ChangeEvent; action: Action; alsoMemberId?: string}
    | {kind: 'reassigned'; companyId: string; member: Actor}
    /** Without `signInId`, all of the member's sign-ins. */
    | {kind: 'signedOut'; companyId: string; memberId: string; signInId?: string}
    /** The store was out of touch with the database, and notices may have been missed. */
    | {kind: 'gap'};

export type Publish = (notice: Notice) => void;

export interface Store {
    readonly engine: Engine;
    /** For work outside a transaction. On SQLite, using it inside `read` or `write` waits for ever. */
    readonly db: Db;
    /**
     * Runs `work` as one durable transaction. Writes that name the same `lock` run one after another, on every
     * server, and each sees all that the one before it did. Notices go out after the commit, or not at all.
     */
    write<Result>(lock: string, work: (db: Db, publish: Publish) => Promise<Result>): Promise<Result>;
    /** Runs `work` on one consistent snapshot. */
    read<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
    /** The same for work that takes many turns of the event loop. Other reads and writes go on meanwhile. */
    longRead: Store['read'];
    /** Hears notices in commit order, until the function that it returns is called. */
    subscribe(listener: Publish): () => void;
    close(): Promise<void>;
}

export function createChannel(): Pick<Store, 'subscribe'> & {deliver: Publish} {
    const listeners = new Set<Publish>();
    return {
        deliver: notice => listeners.forEach(listener => listener(notice)),
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}

export function unavailable(
    cause: unknown,
    detail = 'The server cannot use its database. Try again shortly.',
): Problem {
    return Object.assign(new Problem('unavailable', detail), {cause});
}

export function isOutage(error: unknown): boolean {
    return error instanceof Problem && error.code === 'unavailable';
}
