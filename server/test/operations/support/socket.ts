import assert from 'node:assert/strict';
import {on, once} from 'node:events';
import WebSocket from 'ws';
import type {Address} from './client';

/** A signed-in socket. `hears` waits for an event with the given fields, and fails if the socket closes first. */
export async function listen({port, ca, name}: Address, token: string) {
    const socket = new WebSocket(`wss://127.0.0.1:${port}/events`, {
        ca,
        ...(name && {servername: name, headers: {host: name}}),
    });
    const send = (message: object) => socket.send(JSON.stringify(message));
    const messages = on(socket, 'message', {close: ['close']});
    const closed = new Promise(resolve => socket.once('close', resolve));
    async function hears(fields: Record<string, unknown>) {
        for (let next = await messages.next(); !next.done; next = await messages.next()) {
            const event = JSON.parse(String(next.value[0]));
            if (Object.entries(fields).every(([key, value]) => event[key] === value)) {
                return;
            }
        }
        assert.fail(`the socket closed before ${JSON.stringify(fields)}`);
    }
    await once(socket, 'open');
    send({type: 'auth', token});
    await hears({type: 'ready'});
    return {send, hears, closed};
}
