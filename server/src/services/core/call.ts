import {
    type Action,
    can,
    type DownloadName,
    type EndpointName,
    Problem,
    type Profile,
    reachOf,
    type ReadName,
    type Reply,
    type ValidInput,
    type WriteName,
} from '@feed-erp/domain';
import type {Db, Publish, Store} from '../../db/store';

export type Clock = () => Date;

/** Which new companies a server takes: none, only its first, or any. */
export type Signup = 'closed' | 'first' | 'open';

export interface Runtime {
    store: Store;
    now: Clock;
    signup: Signup;
    limitNewCompanies: boolean;
}

/** A call made before sign-in. */
export interface GuestCall extends Runtime {
    address: string;
    /** Says that this call repeats one that was saved, and so creates nothing. */
    markRepeated(): void;
}

/** A call by an active member whose role has `action`, inside a transaction. */
export interface Call extends Profile {
    store: Store;
    db: Db;
    now: Date;
    action: Action;
}

/** The same while holding the company's write lock: nothing that it reads can change before it commits. */
export interface WriteCall extends Call {
    publish: Publish;
    /** The id for the record that this call makes, if it makes one. */
    newRecordId: string;
}

export type Service<Name extends EndpointName, Context> = (
    call: Context,
    input: ValidInput<Name>,
) => Promise<Reply<Name>>;

export type Query<Name extends ReadName> = Service<Name, Call>;

export interface Command<Name extends WriteName> {
    apply: Service<Name, WriteCall>;
    /** Answers a repeat. `id` is the path's id, or where the path has none, `newRecordId` of the first call. */
    replay(call: Call, id: string, newRecordId: string): Promise<Reply<Name>>;
}

/** Thrown by a write that has an answer but must leave no trace, not even of its request id: a dry run. */
export class NothingSaved extends Error {
    constructor(readonly reply: unknown) {
        super('Nothing was saved.');
    }
}

export interface File {
    name: string;
    bytes: Buffer;
}

/** Makes a file, outside any transaction. What it reads, it reads by `longRead`. */
export type Download<Name extends DownloadName> = (call: Omit<Call, 'db'>, input: ValidInput<Name>) => Promise<File>;

/** What a delete has to say to a repeat. */
export async function nothing(): Promise<void> {}

export function notFound(what: string): Problem {
    return new Problem('not_found', `That ${what} was not found.`);
}

/** Another company's record is not found, so that its id gives nothing away. */
export function requireInCompany<Row extends {companyId: string}>(call: Call, what: string, row: Row | undefined): Row {
    if (row?.companyId !== call.company.id) {
        throw notFound(what);
    }
    return row;
}

export function requireWarehouseReach(call: Call, warehouseId: string): void {
    if (reachOf(call.member.role, call.action) === 'warehouse' && call.member.warehouseId !== warehouseId) {
        throw new Problem('forbidden', 'That belongs to another warehouse.');
    }
}

export function requireOwnership(call: Call, ownerIds: readonly string[], refusal: string): void {
    if (!can(call.member, call.action, {ownerIds})) {
        throw new Problem('forbidden', refusal);
    }
}

export function authorship(call: Call): {byMemberId: string; at: string} {
    return {byMemberId: call.member.id, at: call.now.toISOString()};
}
