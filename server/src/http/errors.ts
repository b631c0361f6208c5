import {STATUS_CODES} from 'node:http';
import {Problem, type ProblemDetails} from '@feed-erp/domain';
import type {FastifyBaseLogger, FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {isOutage} from '../db/store';
import {RateLimited} from '../services/accounts/strikes';
import type {Health} from '../services/health';

declare module 'fastify' {
    interface FastifyInstance {
        health: Health;
    }
}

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

export function tooLarge(mostBytes: number): Problem {
    return new Problem('too_large', `This request can be ${describeSize(mostBytes)} at most.`);
}

/** What the client is told of an error. A failure of the server's own is also logged, and casts doubt on its health. */
export function reportError(app: FastifyInstance, error: unknown, route?: string): ProblemDetails {
    const problem =
        error instanceof Problem ? error : new Problem('internal', 'Something went wrong on the server. Try again.');
    const {status, code, message: detail, facts} = problem;
    if (status >= 500) {
        logFailure(app.log, error, route);
    }
    if (isOutage(problem)) {
        app.health.doubt();
    }
    return {type: 'about:blank', title: STATUS_CODES[status] ?? '', status, code, detail, ...facts};
}

/** Fastify's own refusals, in the API's terms. */
function translated(error: unknown, request: FastifyRequest): unknown {
    const {statusCode = 500} = error as {statusCode?: number};
    if (statusCode === 413) {
        return tooLarge(request.routeOptions.bodyLimit);
    }
    if (statusCode === 403 || statusCode === 404 || statusCode === 414) {
        return noSuchRoute();
    }
    const unreadable = 'The request could not be read.';
    return statusCode < 500
        ? new Problem('invalid_input', unreadable, {errors: [{path: '', message: unreadable}]})
        : error;
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const body = reportError(request.server, translated(error, request), request.routeOptions.url);
    if (error instanceof RateLimited) {
        reply.header('retry-after', error.retryAfterSeconds);
    }
    if (body.status === 401) {
        reply.header('www-authenticate', 'Bearer');
    }
    void reply.code(body.status).header('cache-control', 'no-store').type(PROBLEM_TYPE).send(JSON.stringify(body));
}
