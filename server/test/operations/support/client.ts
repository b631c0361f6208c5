import assert from 'node:assert/strict';
import {once} from 'node:events';
import type {IncomingMessage} from 'node:http';
import {request, type RequestOptions} from 'node:https';
import {text} from 'node:stream/consumers';
import {PASSWORD} from '../../support/company';

export interface Address {
    port: number;
    ca?: string;
    /** The site to ask for there. It is never looked up. */
    name?: string;
    /** For a server whose wrong clock has misdated its certificate. */
    rejectUnauthorized?: false;
}

/** Talks to a server on loopback, checking its certificate as a phone would. */
export function clientOf(
    {port, ca, name, rejectUnauthorized}: Address,
    accessToken?: string,
    options: RequestOptions = {},
) {
    async function send(method: string, path: string, body?: object) {
        const headers = {
            ...(name && {host: name}),
            ...(accessToken && {authorization: `Bearer ${accessToken}`}),
            ...(body && {'content-type': 'application/json'}),
            ...options.headers,
        };
        const sent = request({
            host: '127.0.0.1',
            port,
            ca,
            rejectUnauthorized: rejectUnauthorized ?? true,
            method,
            path,
            ...options,
            headers,
        });
        sent.on('error', () => undefined).end(body && JSON.stringify(body));
        const [reply] = (await once(sent, 'response')) as [IncomingMessage];
        const content = await text(reply);
        const isJson = reply.headers['content-type']?.includes('json');
        return {status: reply.statusCode!, headers: reply.headers, body: isJson ? JSON.parse(content) : content};
    }

    async function insist(method: string, path: string, body?: object) {
        const reply = await send(method, path, body);
        assert.ok(reply.status < 300, `${method} ${path} answered ${reply.status} ${JSON.stringify(reply.body)}`);
        return reply.body;
    }

    async function list(path: string, query: Record<string, string> = {}) {
        const {items, nextCursor} = await insist('GET', `${path}?${new URLSearchParams({...query, limit: '500'})}`);
        return nextCursor ? [...items, ...(await list(path, {...query, cursor: nextCursor}))] : items;
    }

    return {
        send,
        list,
        get: (path: string) => insist('GET', path),
        post: (path: string, body: object) => insist('POST', path, body),
    };
}

export type Client = ReturnType<typeof clientOf>;

export async function signIn(server: Address, email: string, password = PASSWORD) {
    return clientOf(server, (await clientOf(server).post('/auth/login', {email, password})).accessToken);
}
