import {type Input, LIMITS, Problem, type WriteName} from '@feed-erp/domain';
import {v4 as uuid} from 'uuid';
import {createStore, type StoreApi} from 'zustand';
import {type Call, messageOf} from './api';
import type {StorageArea} from './memberStorage';
import {readWrites, removeWrite, type StoredWrite, storeWrite, type WriteRequest} from './storedWrites';

export interface PendingWrite extends StoredWrite {
    sending: boolean;
    /** A reply was missed, so only the server knows whether it was saved. */
    unconfirmed: boolean;
    /** What the server last said, when that left the outcome unknown. */
    obstacle?: string;
}

type Attempted = Omit<PendingWrite, 'sending'>;

export type Outcome =
    | {status: 'saved'; reply: unknown; tooLateToWithdraw: boolean}
    | {status: 'refused'; problem: Problem}
    | {status: 'unknown'};

export interface PendingWrites {
    state: StoreApi<Partial<Record<string, PendingWrite>>>;
    /** The slots of stored writes that could not be read, which can only be forgotten. */
    unreadable: StoreApi<{slots: string[]}>;
    submit(request: WriteRequest): Promise<Outcome>;
    /** Sends an unconfirmed write again under its id, which the server saves once at most. */
    resend(slot: string): Promise<Outcome>;
    /** Asks whether an unconfirmed write was saved. If it was not, no late copy of it can be. */
    withdraw(slot: string): Promise<Outcome>;
    /** The outcome to come of the slot's write, if it is being sent: for a form that opens in the meantime. */
    underWay(slot: string): Promise<Outcome> | undefined;
    forget(slot: string): Promise<void>;
    /** The form has closed, so the slot's next write is a new one. */
    release(slot: string): void;
    /** Leaves what is stored to whoever opens the area next. A reply that comes after this is ignored. */
    close(): void;
}

const RESEND_MS = LIMITS.resendDays * 86_400_000;
const UNKNOWN: Outcome = {status: 'unknown'};
/** These are answered before the server looks the request id up, so they say nothing about an earlier attempt. */
const BEFORE_THE_ID = [401, 403, 429];

/** Every write is stored with its request id before it is sent, and stays stored until its outcome is known. */
export async function openPendingWrites(
    area: StorageArea,
    call: Call,
    onOutcome: (write: WriteRequest, outcome: Outcome) => Promise<void>,
): Promise<PendingWrites> {
    const stored = await readWrites(area);
    const unreadable = createStore(() => ({slots: stored.unreadable}));
    const state: PendingWrites['state'] = createStore(() =>
        Object.fromEntries(stored.writes.map(write => [write.slot, {...write, sending: false, unconfirmed: true}])),
    );
    // Android can send a request twice by itself. In case the other copy is saved, a corrected form keeps the id.
    const refusedIds = new Map<string, string>();
    const underWay = new Map<string, Promise<Outcome>>();
    let closed = false;

    async function forget(slot: string): Promise<void> {
        await removeWrite(area, slot);
        unreadable.setState(({slots}) => ({slots: slots.filter(each => each !== slot)}));
        state.setState({[slot]: undefined});
    }

    function leaveUnconfirmed(write: Attempted, obstacle?: string): Outcome {
        refusedIds.delete(write.slot);
        state.setState({[write.slot]: {...write, sending: false, unconfirmed: true, obstacle}});
        return UNKNOWN;
    }

    async function attempt(write: Attempted, how?: {lastAttempt: true} | {withdraw: true}): Promise<Outcome> {
        const {slot, name, input, clientRequestId, unconfirmed} = write;
        let outcome: Outcome;
        try {
            const request = {...input, clientRequestId, ...how};
            outcome = {
                status: 'saved',
                reply: await call(name, request as Input<WriteName>),
                tooLateToWithdraw: 'withdraw' in request,
            };
            refusedIds.delete(slot);
        } catch (error) {
            const answered = error instanceof Problem;
            if (!answered || error.status >= 500 || (unconfirmed && BEFORE_THE_ID.includes(error.status))) {
                return leaveUnconfirmed(write, answered ? error.message : undefined);
            }
            outcome = {status: 'refused', problem: error};
            if (!unconfirmed) {
                refusedIds.set(slot, clientRequestId);
            }
        }
        if (closed) {
            // By now the stored draft and this slot may hold the member's next order.
            return UNKNOWN;
        }
        try {
            // In this order: a crash in between must never leave a booked order's draft without its id.
            await onOutcome(write, outcome);
            await forget(slot);
        } catch (error) {
            return leaveUnconfirmed(write, `This device could not store the answer: ${messageOf(error)}.`);
        }
        return outcome;
    }

    async function storeAndAttempt(saved: StoredWrite): Promise<Outcome> {
        try {
            await storeWrite(area, saved);
        } catch (error) {
            state.setState({[saved.slot]: undefined});
            const detail = `Nothing was sent, as this device could not store it first: ${messageOf(error)}`;
            return {status: 'refused', problem: new Problem('unavailable', detail)};
        }
        return attempt({...saved, unconfirmed: false});
    }

    function begin(write: Attempted, outcome: Promise<Outcome>): Promise<Outcome> {
        underWay.set(write.slot, outcome);
        state.setState({[write.slot]: {...write, sending: true}});
        return outcome;
    }

    async function repeat(slot: string, how: Parameters<typeof attempt>[1]): Promise<Outcome> {
        const write = state.getState()[slot];
        if (!write || write.sending) {
            return UNKNOWN;
        }
        return Date.now() - write.at > RESEND_MS
            ? leaveUnconfirmed(write, 'It is too old for the server to say whether it was saved.')
            : begin(write, attempt(write, how));
    }

    return {
        state,
        unreadable,
        forget,
        underWay: slot => (state.getState()[slot]?.sending ? underWay.get(slot) : undefined),
        release: slot => refusedIds.delete(slot),
        close: () => (closed = true),

        async submit(request) {
            const {slot} = request;
            if (state.getState()[slot]) {
                return UNKNOWN;
            }
            const saved: StoredWrite = {
                ...request,
                format: 1,
                at: Date.now(),
                clientRequestId: refusedIds.get(slot) ?? uuid(),
            };
            return begin({...saved, unconfirmed: false}, storeAndAttempt(saved));
        },

        // The copy whose reply was missed may still be in the network. Once this one is refused, so will it be.
        resend: slot => repeat(slot, {lastAttempt: true}),
        withdraw: slot => repeat(slot, {withdraw: true}),
    };
}
