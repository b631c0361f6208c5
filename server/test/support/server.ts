import assert from 'node:assert/strict';
import {after} from 'node:test';
import type {Store} from '../../src/db/store';
import {type AppOptions, buildApp} from '../../src/app';
import {checkBooks} from '../../src/services/audit';
import {clientOf} from './client';
import {freshStore} from './store';

/** Stands still until a test moves it. */
export function stoppedClock() {
    let time = Date.parse('2027-03-10T06:00:00.000Z');
    return {
        now: () => new Date(time),
        advance: (milliseconds: number) => (time += milliseconds),
        set: (instant: string) => (time = Date.parse(instant)),
    };
}

export async function serverOn(store: Store, options: Partial<AppOptions> = {}) {
    const clock = stoppedClock();
    const app = buildApp({store, signup: 'open', rateLimit: 0, now: clock.now, ...options});
    await app.ready();
    const close = async () => {
        await app.close();
        await store.close();
    };
    return {app, store, clock, guest: clientOf(app), close};
}

export type TestServer = Awaited<ReturnType<typeof serverOn>>;

/**
 * A server on a fresh database, for the file or the test that calls this. When that ends, the books must balance,
 * whatever was done to it.
 */
export async function testServer(options: Partial<AppOptions> = {}, scope: {after: typeof after} = {after}) {
    const server = await serverOn(await freshStore(), options);
    scope.after(async () => {
        const faults = await checkBooks(server.store).finally(server.close);
        assert.deepEqual(faults, []);
    });
    return server;
}
