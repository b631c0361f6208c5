import {
    type Action,
    can,
    type DownloadName,
    type Endpoint,
    type EndpointName,
    ENDPOINTS,
    type Input,
    type Member,
    Problem,
    type PublicName,
    type ReadName,
    recordId,
    type Reply,
    ROLE_NAMES,
    type WriteName,
} from '@feed-erp/domain';
import {newId} from '../db/ids';
import type {Db, Store} from '../db/store';
import {type Caller, identify, signInNeeded} from './accounts/identity';
import {type Call, notFound, NothingSaved, type Runtime, type WriteCall} from './core/call';
import {claim, NOTHING_SAVED, repeatFieldsOf} from './core/requestIds';
import {invalid, validate} from './core/validation';
import {COMMANDS, DOWNLOADS, GUEST_SERVICES, QUERIES} from './registry';

export interface Invocation {
    caller?: Caller;
    /** Where a call before sign-in comes from, for the limits on guessing. */
    address: string;
    /** The id in the path. */
    id?: string;
    /** The body or the query, not yet validated. */
    fields: unknown;
}

export interface Outcome {
    reply: unknown;
    repeated: boolean;
}

const pathId = recordId.optional();

function pathIdOf({id}: Invocation): string | undefined {
    const {data, success} = pathId.safeParse(id);
    if (!success) {
        throw notFound('record');
    }
    return data;
}

/** The registry's types tie each service to its endpoint's schema, which a lookup by name cannot show. */
function inputOf({body, query}: Endpoint, invocation: Invocation): never {
    const schema = body ?? query;
    const fields = schema ? (validate(schema, invocation.fields) as object) : {};
    return Object.assign(fields, {id: pathIdOf(invocation)}) as never;
}

async function openCall({store, now}: Runtime, db: Db, caller: Caller, action: Action): Promise<Call> {
    const moment = now();
    const {member, company} = await identify(db, caller, moment);
    return {store, db, now: moment, member, company, action};
}

function authorised<Open extends Call>(call: Open): Open {
    if (!can(call.member, call.action)) {
        throw new Problem('forbidden', `Your role, ${ROLE_NAMES[call.member.role]}, does not allow this.`);
    }
    return call;
}

/** Refuses a caller whose role lacks `action`, for a route that must know before it reads the body. */
export async function requireRole(runtime: Runtime, caller: Caller | undefined, action: Action): Promise<void> {
    if (!caller) {
        throw signInNeeded();
    }
    authorised(await runtime.store.read(db => openCall(runtime, db, caller, action)));
}

/**
 * The path of a member's write: lock the company, load the member, claim the request id, authorise, validate, apply,
 * commit, and only then tell the sockets.
 */
async function executeWrite(
    runtime: Runtime,
    name: WriteName,
    caller: Caller,
    invocation: Invocation,
): Promise<Outcome> {
    const endpoint = ENDPOINTS[name];
    const {clientRequestId, lastAttempt, withdraw} = repeatFieldsOf(invocation.fields);
    /** Without `apply` it saves nothing, and only uses the id up if no copy of the write has taken it. */
    const once = (apply?: (call: WriteCall) => Promise<unknown>): Promise<Outcome> =>
        runtime.store.write(caller.companyId, async (db, publish) => {
            const opened = await openCall(runtime, db, caller, endpoint.action);
            const call = {...opened, publish, newRecordId: apply ? newId(opened.now) : NOTHING_SAVED};
            const id = pathIdOf(invocation);
            const savedId = await claim(call, id ? `${name} ${id}` : name, clientRequestId);
            return savedId
                ? {reply: await COMMANDS[name].replay(authorised(call), id ?? savedId, savedId), repeated: true}
                : {reply: await apply?.(authorised(call)), repeated: false};
        });
    async function refuseForGood(refusal: Problem): Promise<Outcome> {
        const outcome = await once();
        if (!outcome.repeated) {
            throw refusal;
        }
        return outcome;
    }

    if (withdraw) {
        if (!clientRequestId) {
            throw invalid({path: 'clientRequestId', message: 'Required'});
        }
        return refuseForGood(new Problem('withdrawn', 'It was not saved, and now it never will be.'));
    }
    try {
        return await once(call => COMMANDS[name].apply(call, inputOf(endpoint, invocation)));
    } catch (error) {
        if (error instanceof NothingSaved) {
            return {reply: error.reply, repeated: false};
        }
        if (error instanceof Problem && error.status < 500 && lastAttempt && clientRequestId) {
            // A delayed copy may have been accepted since the rollback, and then this repeats that.
            return refuseForGood(error);
        }
        throw error;
    }
}

export async function execute(runtime: Runtime, name: EndpointName, invocation: Invocation): Promise<Outcome> {
    const endpoint: Endpoint = ENDPOINTS[name];
    const {action, method} = endpoint;
    const {caller, address} = invocation;
    if (action === 'public') {
        if (name === 'createCompany' && runtime.signup === 'closed') {
            throw new Problem('forbidden', 'This server does not take new companies.');
        }
        let repeated = false;
        const call = {...runtime, address, markRepeated: () => (repeated = true)};
        const reply = await GUEST_SERVICES[name as PublicName](call, inputOf(endpoint, invocation));
        return {reply, repeated};
    }
    if (!caller) {
        throw signInNeeded();
    }
    if (method !== 'GET') {
        return executeWrite(runtime, name as WriteName, caller, invocation);
    }
    const read = <Result>(work: (call: Call) => Promise<Result>): Promise<Result> =>
        runtime.store.read(async db => work(authorised(await openCall(runtime, db, caller, action))));
    const reply =
        'download' in endpoint
            ? await DOWNLOADS[name as DownloadName](await read(async call => call), inputOf(endpoint, invocation))
            : await read<unknown>(call => QUERIES[name as ReadName](call, inputOf(endpoint, invocation)));
    return {reply, repeated: false};
}

interface RunOptions {
    /** Who acts. Endpoints that come before sign-in need nobody. */
    actor?: Pick<Member, 'id' | 'companyId'>;
    now?: () => Date;
}

/** Runs an endpoint with no transport, under the same permissions, validation and rules. A refusal throws a Problem. */
export async function runEndpoint<Name extends EndpointName>(
    store: Store,
    name: Name,
    input: Input<Name>,
    {actor, now = () => new Date()}: RunOptions = {},
): Promise<Reply<Name>> {
    const {id, ...fields} = input as {id?: string};
    const caller = actor && {companyId: actor.companyId, memberId: actor.id};
    const runtime: Runtime = {store, now, signup: 'open', limitNewCompanies: false};
    const {reply} = await execute(runtime, name, {caller, address: 'local', id, fields});
    return reply as Reply<Name>;
}
