import {type EndpointName, type Input, Problem, type ProblemDetails, type Reply, requestFor} from '@feed-erp/domain';
import {z} from 'zod';
import type {HttpReply, Transport} from './transport';

/** The server was not heard from, so a write may or may not have been saved. */
export class NoReply extends Error {
    constructor() {
        super('The server did not answer. Check the signal and try again.');
    }
}

export interface Server {
    transport: Pick<Transport, 'send'>;
    serverUrl: string;
}

export type Call = <Name extends EndpointName>(name: Name, input: Input<Name>) => Promise<Reply<Name>>;

export function isUnauthenticated(error: unknown): error is Problem {
    return error instanceof Problem && error.status === 401;
}

export function messageOf(error: unknown): string {
    return error instanceof Error ? error.message : String(error);
}

/** Enough to know a refusal by. A newer server may add codes and facts. */
const anyProblem = z.looseObject({code: z.string(), detail: z.string(), status: z.number()});

function readReply({status, text}: HttpReply): unknown {
    const body: unknown = status === 204 ? undefined : JSON.parse(text);
    if (status < 300) {
        return body;
    }
    const {code, detail, ...facts} = anyProblem.parse(body) as ProblemDetails;
    throw new Problem(code, detail, facts, status);
}

/** Calls an endpoint once. Throws a `Problem` if the server refuses, and `NoReply` if it is not heard from. */
export async function callEndpoint<Name extends EndpointName>(
    {transport, serverUrl}: Server,
    name: Name,
    input: Input<Name>,
    token?: string,
): Promise<Reply<Name>> {
    try {
        const reply = await transport.send({serverUrl, token, ...requestFor(name, input as object)});
        return readReply(reply) as Reply<Name>;
    } catch (error) {
        // A gateway's error page or a Wi-Fi portal is not our server's answer either.
        throw error instanceof Problem ? error : new NoReply();
    }
}
