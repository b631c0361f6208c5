import {DAY_MS, type Endpoint, ENDPOINTS, type Input, LIMITS, Problem, type WriteName} from '@feed-erp/domain';
import {v4 as uuid} from 'uuid';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';
import {type Call, messageOf} from './api';
import type {StorageArea} from './memberStorage';
import {readWrites, removeWrite, type StoredWrite, storeWrite, type WriteRequest} from './storedWrites';

export interface PendingWrite extends StoredWrite {
    /** Once a reply is missed it is unconfirmed, and only the server knows whether it was saved. */
    status: 'sending' | 'unconfirmed';
    /** It is unconfirmed, and the server is being asked again. */
    asking?: boolean;
    /** What the server last said, when that left the outcome unknown. */
    obstacle?: string;
}

export interface RefusedWrite extends StoredWrite {
    status: 'refused';
    /** Its form has shown it. Until then it is "Not saved" on every screen. */
    seen?: boolean;
    /** Android can send a request twice by itself. In case the other copy is saved, a corrected form keeps the id. */
    keepsId?: boolean;
}

export interface SavedWrite extends StoredWrite {
    status: 'saved';
    reply: unknown;
    tooLateToWithdraw: boolean;
}

export type TrackedWrite = PendingWrite | RefusedWrite | SavedWrite;
export type WritesBySlot = Partial<Record<string, TrackedWrite>>;

export interface PendingWrites {
    state: StoreApi<WritesBySlot>;
    /** The slots of stored writes that could not be read, which can only be forgotten. */
    unreadable: StoreApi<{slots: string[]}>;
    /** It takes the place of a refused write, whose answer about possible duplicates still holds. */
    submit(request: WriteRequest, offline?: boolean): Promise<void>;
    /** Sends an unconfirmed write again under its id, which the server saves once at most. */
    resend(slot: string): Promise<void>;
    /** Asks whether an unconfirmed write was saved. If it was not, no late copy of it can be. */
    withdraw(slot: string): Promise<void>;
    /** The form has shown the refusal, and goes on showing `problem`. */
    markSeen(slot: string, problem: Problem | undefined): void;
    forget(slot: string): Promise<void>;
    /** For as long as a form is open: a saved write waits for it, and a refusal that it has shown goes with it. */
    watch(slot: string): () => void;
    /** Leaves what is stored to whoever opens the area next. A reply that comes after this is ignored. */
    close(): void;
}

type Repeat = {lastAttempt: true} | {withdraw: true};

const RESEND_MS = LIMITS.resendDays * DAY_MS;
/** These are answered before the server looks the request id up, so they say nothing about an earlier attempt. */
const BEFORE_THE_ID = [401, 403, 429];

export function isPending(write: TrackedWrite | undefined): write is PendingWrite {
    return write?.status === 'sending' || write?.status === 'unconfirmed';
}

export function isUnseenRefusal(write: TrackedWrite | undefined): write is RefusedWrite & {problem: Problem} {
    return write?.status === 'refused' && !write.seen;
}

function isCheckedForDuplicates(name: WriteName): boolean {
    const {body}: Endpoint = ENDPOINTS[name];
    return body instanceof z.ZodObject && 'notDuplicateOf' in body.shape;
}

/** Every write is stored with its request id before it is sent, and stays stored until it is saved or seen not to be. */
export async function openPendingWrites(
    area: StorageArea,
    call: Call,
    onAnswer: (write: SavedWrite | RefusedWrite) => Promise<void>,
): Promise<PendingWrites> {
    const stored = await readWrites(area);
    const unreadable = createStore(() => ({slots: stored.unreadable}));
    const state = createStore<WritesBySlot>(() => ({}));
    const put = (write: TrackedWrite): void => state.setState({[write.slot]: write});
    stored.writes.forEach(write => put({...write, status: write.problem ? 'refused' : 'unconfirmed'}));
    const watched: string[] = [];
    let closed = false;

    async function forget(slot: string): Promise<void> {
        state.setState({[slot]: undefined});
        unreadable.setState(({slots}) => ({slots: slots.filter(each => each !== slot)}));
        await removeWrite(area, slot);
    }

    function leaveUnconfirmed(write: StoredWrite, obstacle?: string): void {
        put({...write, status: 'unconfirmed', asking: false, obstacle});
    }

    async function settle(write: SavedWrite | RefusedWrite): Promise<void> {
        // In this order: a crash in between must never leave a booked order's draft without its id.
        await onAnswer(write);
        if (write.status === 'refused') {
            await storeWrite(area, write);
            put(write);
        } else {
            await removeWrite(area, write.slot);
            state.setState({[write.slot]: watched.includes(write.slot) ? write : undefined});
        }
    }

    async function attempt(write: StoredWrite, how?: Repeat): Promise<void> {
        const {name, input, clientRequestId, notDuplicateOf = []} = write;
        const request = {...input, clientRequestId, ...(isCheckedForDuplicates(name) && {notDuplicateOf}), ...how};
        let answered: SavedWrite | RefusedWrite;
        try {
            const reply = await call(name, request as Input<WriteName>);
            answered = {...write, status: 'saved', reply, tooLateToWithdraw: 'withdraw' in request};
        } catch (error) {
            const heard = error instanceof Problem;
            if (!heard || error.status >= 500 || (how && BEFORE_THE_ID.includes(error.status))) {
                return leaveUnconfirmed(write, heard ? error.message : undefined);
            }
            answered = {...write, status: 'refused', problem: error, keepsId: !how};
        }
        // Once closed, the stored draft and this slot may hold the member's next order.
        if (!closed) {
            await settle(answered).catch(error =>
                leaveUnconfirmed(write, `This device could not store the answer: ${messageOf(error)}.`),
            );
        }
    }

    async function submit(
        {slot, name, input, label, typed, form, notDuplicateOf}: WriteRequest,
        offline = false,
    ): Promise<void> {
        const earlier = state.getState()[slot];
        if (earlier && earlier.status !== 'refused') {
            return;
        }
        const write: StoredWrite = {
            ...{slot, name, input, label, typed, form},
            format: 1,
            at: Date.now(),
            clientRequestId: earlier?.keepsId ? earlier.clientRequestId : uuid(),
            notDuplicateOf: notDuplicateOf ?? earlier?.notDuplicateOf,
            // The signal can go while a summary is up, after the button that opened it was still enabled.
            problem: offline ? new Problem('unavailable', 'Nothing was sent, as the signal had just gone.') : undefined,
        };
        put({...write, status: 'sending'});
        const problem = await storeWrite(area, write).then(
            () => write.problem,
            error =>
                new Problem(
                    'unavailable',
                    `Nothing was sent, as this device could not store it first: ${messageOf(error)}`,
                ),
        );
        return problem ? put({...write, status: 'refused', problem, keepsId: true}) : attempt(write);
    }

    async function repeat(slot: string, how: Repeat): Promise<void> {
        const write = state.getState()[slot];
        if (write?.status !== 'unconfirmed' || write.asking) {
            return;
        }
        if (Date.now() - write.at > RESEND_MS) {
            return leaveUnconfirmed(write, 'It is too old for the server to say whether it was saved.');
        }
        put({...write, asking: true});
        await attempt(write, how);
    }

    return {
        state,
        unreadable,
        submit,
        // The copy whose reply was missed may still be in the network. Once this one is refused, so will it be.
        resend: slot => repeat(slot, {lastAttempt: true}),
        withdraw: slot => repeat(slot, {withdraw: true}),
        forget,
        close: () => (closed = true),

        markSeen(slot, problem) {
            const write = state.getState()[slot];
            if (write?.status === 'refused') {
                put({...write, seen: true, problem});
            }
        },

        watch(slot) {
            watched.push(slot);
            return () => {
                watched.splice(watched.indexOf(slot), 1);
                const write = state.getState()[slot];
                if (write && !closed && !isPending(write) && !isUnseenRefusal(write)) {
                    void forget(slot);
                }
            };
        },
    };
}
