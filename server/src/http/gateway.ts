import {type Endpoint, type EndpointName, ENDPOINTS} from '@feed-erp/domain';
import type {FastifyInstance} from 'fastify';
import type {Runtime} from '../services/core/call';
import {execute, type Invocation, type Outcome} from '../services/execute';
import {type Admission, openAdmission} from './admission';
import {isDatedWrite, openClockCheck} from './clockCheck';

export interface Answer {
    status: number;
    body: unknown;
}

/** The way to the services, over HTTP and the socket alike: a call is admitted, and then answered. */
export interface Gateway extends Admission {
    /** Throws a refusal. */
    answer(name: EndpointName, invocation: Invocation): Promise<Answer>;
}

function statusOf({reply, creates}: Endpoint, repeated: boolean): number {
    if (!reply) {
        return 204;
    }
    return creates && !repeated ? 201 : 200;
}

export async function openGateway(
    app: FastifyInstance,
    runtime: Runtime,
    {rateLimit, checkClock}: {rateLimit: number; checkClock?: boolean},
): Promise<Gateway> {
    const ifClockIsRight = checkClock && (await openClockCheck(runtime, app.log));
    return {
        ...(await openAdmission(app, runtime, rateLimit)),
        async answer(name, invocation) {
            const endpoint: Endpoint = ENDPOINTS[name];
            const run = (): Promise<Outcome> => execute(runtime, name, invocation);
            const {reply, repeated} = await (ifClockIsRight && isDatedWrite(endpoint) ? ifClockIsRight(run) : run());
            return {status: statusOf(endpoint, repeated), body: reply};
        },
    };
}
