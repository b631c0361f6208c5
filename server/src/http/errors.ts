import {STATUS_CODES} from 'node:http';
import {Problem, type ProblemDetails} from '@feed-erp/domain';
import type {FastifyBaseLogger, FastifyReply, FastifyRequest} from 'fastify';
import {RateLimited} from '../services/accounts/strikes';

export const PROBLEM_TYPE = 'application/problem+json';

export function noSuchRoute(): Problem {
    return new Problem('not_found', 'There is nothing at this address.');
}

/** Logs chosen fields only: a driver's error also carries the values of the row, which may be a code or a hash. */
export function logFailure(log: FastifyBaseLogger, error: unknown, route?: string): void {
    const root = error instanceof Problem ? (error.cause ?? error) : error;
    const {code, message, stack} = root as NodeJS.ErrnoException;
    log.error({route, code, stack}, message);
}

function describeSize(bytes: number): string {
    return bytes < 1024 ** 2 ? `${Math.floor(bytes / 1024)} KB` : `${Math.floor((bytes / 1024 ** 2) * 10) / 10} MB`;
}

function asProblem(error: unknown, request: FastifyRequest): Problem {
    if (error instanceof Problem) {
        return error;
    }
    const {statusCode = 500} = error as {statusCode?: number};
    if (statusCode === 413) {
        return new Problem('too_large', `This request can be ${describeSize(request.routeOptions.bodyLimit)} at most.`);
    }
    if (statusCode === 403 || statusCode === 404 || statusCode === 414) {
        return noSuchRoute();
    }
    const unreadable = 'The request could not be read.';
    return statusCode < 500
        ? new Problem('invalid_input', unreadable, {errors: [{path: '', message: unreadable}]})
        : new Problem('internal', 'Something went wrong on the server. Try again.');
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const problem = asProblem(error, request);
    const {status, code, message: detail, facts} = problem;
    if (status >= 500) {
        logFailure(request.log, error, request.routeOptions.url);
    }
    if (problem instanceof RateLimited) {
        reply.header('retry-after', problem.retryAfterSeconds);
    }
    if (status === 401) {
        reply.header('www-authenticate', 'Bearer');
    }
    const body: ProblemDetails = {
        type: 'about:blank',
        title: STATUS_CODES[status] ?? '',
        status,
        code,
        detail,
        ...facts,
    };
    void reply.code(status).header('cache-control', 'no-store').type(PROBLEM_TYPE).send(JSON.stringify(body));
}
