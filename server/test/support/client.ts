import assert from 'node:assert/strict';
import {
    type Endpoint,
    type EndpointName,
    ENDPOINTS,
    type Input,
    type ProblemDetails,
    problemDetails,
    type Reply,
    requestFor,
    type SignIn,
    WORKBOOK_TYPE,
} from '@feed-erp/domain';
import type {FastifyInstance, InjectOptions} from 'fastify';

/** Looser than `Input`, so that a test can leave a field out or get it wrong. */
export type Fields<Name extends EndpointName> = Partial<Input<Name>> | Record<string, unknown>;

export interface Answer<Body = unknown> {
    status: number;
    headers: Record<string, unknown>;
    /** The reply, or on a refusal the problem. */
    body: Body & Omit<ProblemDetails, 'status' | 'type'> & {status?: unknown};
}

type ItemOf<Name extends EndpointName> = Reply<Name> extends {items: (infer Item)[]} ? Item : never;

/** Calls endpoints by name, and holds every reply to its published schema, with no field over. */
export function clientOf(app: FastifyInstance, accessToken?: string, extra: InjectOptions = {}) {
    async function send<Name extends EndpointName>(name: Name, input: Fields<Name> = {}): Promise<Answer<Reply<Name>>> {
        const headers = {...extra.headers, ...(accessToken && {authorization: `Bearer ${accessToken}`})};
        const {method, path, body: payload} = requestFor(name, input);
        const response = await app.inject({method, url: path, payload, ...extra, headers});
        if (response.headers['content-type'] === WORKBOOK_TYPE) {
            return {status: response.statusCode, headers: response.headers, body: response.rawPayload as never};
        }
        const body = response.body ? response.json() : undefined;
        const schema = response.statusCode < 300 ? (ENDPOINTS[name] as Endpoint).reply : problemDetails;
        assert.deepEqual(body, schema?.parse(body));
        return {status: response.statusCode, headers: response.headers, body: body as never};
    }

    /** Insists on success. */
    async function run<Name extends EndpointName>(name: Name, input: Fields<Name> = {}): Promise<Reply<Name>> {
        const {status, body} = await send(name, input);
        assert.ok(status < 300, `${name}: ${status} ${JSON.stringify(body)}`);
        return body;
    }

    /** Follows the cursor to the end of a list. */
    async function all<Name extends EndpointName>(name: Name, input: Fields<Name> = {}): Promise<ItemOf<Name>[]> {
        const {items, nextCursor} = (await run(name, input)) as {items: ItemOf<Name>[]; nextCursor: string | null};
        return nextCursor ? [...items, ...(await all(name, {...input, cursor: nextCursor}))] : items;
    }

    return {send, run, all};
}

/** Asks for the check for duplicates, having seen none. */
export const CHECKED = {notDuplicateOf: []};

export type Client = ReturnType<typeof clientOf>;
export type User = Client & SignIn & {app: FastifyInstance};

export function userOf(app: FastifyInstance, signIn: SignIn): User {
    return {...signIn, app, ...clientOf(app, signIn.accessToken)};
}

let visitors = 0;

/** From an address of its own, so that wrong codes never add up to the limit. */
export const newVisitor = (app: FastifyInstance) => clientOf(app, undefined, {remoteAddress: `192.0.2.${++visitors}`});

export async function accepted<Body>(pending: Answer<Body> | Promise<Answer<Body>>, expected = 201): Promise<Body> {
    const {status, body} = await pending;
    assert.equal(status, expected, JSON.stringify(body));
    return body;
}

export async function refused(pending: Answer | Promise<Answer>, code: ProblemDetails['code']) {
    const {status, body} = await pending;
    assert.equal(body?.code, code, `${status} ${JSON.stringify(body)}`);
    assert.equal(body.status, status);
    return body;
}

/** Refused as invalid, for this field. */
export async function invalidAt(pending: Promise<Answer>, path: string) {
    const problem = await refused(pending, 'invalid_input');
    assert.equal(problem.errors?.[0]?.path, path);
    return problem;
}

/** Refused as a possible duplicate of exactly these records, which are given newest first. */
export async function askedAbout(pending: Promise<Answer>, ...records: {id: string}[]) {
    const {duplicateIds, duplicates = []} = await refused(pending, 'possible_duplicate');
    assert.deepEqual([duplicateIds, idsOf(duplicates)], [idsOf(records), idsOf(records)]);
    return duplicates;
}

export function together<Result>(count: number, job: (index: number) => Promise<Result>) {
    return Promise.all(Array.from({length: count}, (_, index) => job(index)));
}

/** How many answers had each status or, if refused, each code. */
export function outcomes(answers: Answer[]) {
    const counts: Record<string, number> = {};
    for (const {status, body} of answers) {
        const key = status < 300 ? status : body.code;
        counts[key] = (counts[key] ?? 0) + 1;
    }
    return counts;
}

export const idsOf = (records: {id: string}[]) => records.map(record => record.id);
export const namesOf = (records: {name: string}[]) => records.map(record => record.name);
