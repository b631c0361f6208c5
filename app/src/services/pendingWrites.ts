import {type Input, Problem, type WriteName} from '@feed-erp/domain';
import {v4 as uuid} from 'uuid';
import {createStore, type StoreApi} from 'zustand';
import {type Call, messageOf} from './api';
import type {Shelf} from './memberStorage';

export interface WriteRequest {
    /** What is being written, such as `dispatch <order id>`. A slot holds one write at a time. */
    slot: string;
    name: WriteName;
    input: object;
    /** Names it to the user, such as "dispatch of SO-2027-00012". */
    label: string;
    /** The form as it was filled in, to show while the outcome is unknown. */
    typed?: object;
}

interface SavedWrite extends WriteRequest {
    format: 1;
    clientRequestId: string;
}

export interface PendingWrite extends SavedWrite {
    sending: boolean;
    /** A reply was missed, so only the server knows whether it was saved. */
    unconfirmed: boolean;
    /** What the server last said, when that settled nothing. */
    obstacle?: string;
}

export type Outcome = {status: 'saved'; reply: unknown} | {status: 'refused'; problem: Problem} | {status: 'unknown'};

export interface PendingWrites {
    state: StoreApi<Partial<Record<string, PendingWrite>>>;
    submit(request: WriteRequest): Promise<Outcome>;
    /** Sends an unconfirmed write again under its id, which the server saves once at most. */
    settle(slot: string): Promise<Outcome>;
    forget(slot: string): Promise<void>;
    /** The form has closed, so the slot's next write is a new one. */
    release(slot: string): void;
}

const PREFIX = 'write|';
const UNKNOWN: Outcome = {status: 'unknown'};
/** These are answered before the server looks the request id up, so they say nothing about an earlier attempt. */
const BEFORE_THE_ID = [401, 403, 429];

/** Every write is stored with its request id before it is sent, and stays stored until its outcome is known. */
export async function openPendingWrites(
    shelf: Shelf,
    call: Call,
    onOutcome: (write: WriteRequest, outcome: Outcome) => Promise<void>,
): Promise<PendingWrites> {
    const restored = (await shelf.getAll(PREFIX)).map(text => JSON.parse(text) as SavedWrite);
    const state: PendingWrites['state'] = createStore(() =>
        Object.fromEntries(restored.map(write => [write.slot, {...write, sending: false, unconfirmed: true}])),
    );
    // A corrected form goes out under its refused id, in case a delayed copy of the first attempt lands after all.
    const refusedIds = new Map<string, string>();

    async function forget(slot: string): Promise<void> {
        await shelf.removeItem(PREFIX + slot);
        state.setState({[slot]: undefined});
    }

    async function attempt(write: PendingWrite): Promise<Outcome> {
        const {slot, name, input, clientRequestId, unconfirmed} = write;
        let outcome: Outcome;
        try {
            outcome = {status: 'saved', reply: await call(name, {...input, clientRequestId} as Input<WriteName>)};
            refusedIds.delete(slot);
        } catch (error) {
            const answered = error instanceof Problem;
            if (!answered || error.status >= 500 || (unconfirmed && BEFORE_THE_ID.includes(error.status))) {
                const obstacle = answered ? error.message : undefined;
                state.setState({[slot]: {...write, sending: false, unconfirmed: true, obstacle}});
                return UNKNOWN;
            }
            outcome = {status: 'refused', problem: error};
            refusedIds.set(slot, clientRequestId);
        }
        // In this order: a crash in between must never leave a booked order's draft without its id.
        await onOutcome(write, outcome);
        await forget(slot);
        return outcome;
    }

    return {
        state,
        forget,
        release: slot => refusedIds.delete(slot),

        async submit(request) {
            const {slot} = request;
            if (state.getState()[slot]) {
                return UNKNOWN;
            }
            const saved: SavedWrite = {...request, format: 1, clientRequestId: refusedIds.get(slot) ?? uuid()};
            const write = {...saved, sending: true, unconfirmed: false};
            state.setState({[slot]: write});
            try {
                await shelf.setItem(PREFIX + slot, JSON.stringify(saved));
            } catch (error) {
                state.setState({[slot]: undefined});
                const detail = `Nothing was sent, as this device could not store it first: ${messageOf(error)}`;
                return {status: 'refused', problem: new Problem('unavailable', detail)};
            }
            return attempt(write);
        },

        async settle(slot) {
            const write = state.getState()[slot];
            if (!write || write.sending) {
                return UNKNOWN;
            }
            state.setState({[slot]: {...write, sending: true}});
            return attempt(write);
        },
    };
}
