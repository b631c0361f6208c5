import {type Input, Problem, type Reply, type WriteName} from '@feed-erp/domain';
import {useEffect, useRef, useState} from 'react';
import {useStore} from 'zustand';
import type {Outcome, PendingWrite} from '../services/pendingWrites';
import {useLatest} from './useLatest';
import {useWorkspace} from './useWorkspace';

export interface Write<Name extends WriteName> {
    /** Present from sending until the outcome is known. The form is held for as long. */
    pending?: PendingWrite;
    /** The last refusal. */
    problem?: Problem;
    send(input: Omit<Input<Name>, 'clientRequestId'>, label: string, typed?: object): Promise<void>;
    settle(): Promise<void>;
    clearProblem(): void;
}

interface WriteListeners<Name extends WriteName> {
    onSaved?(reply: Reply<Name>): void;
    onRefused?(problem: Problem): void;
}

export const CONNECT_FIRST = 'Connect to book, dispatch or confirm';

export function slotOf(name: WriteName, subject = ''): string {
    return `${name} ${subject}`;
}

/** The one way to write. `subject` is the id of the record concerned, where there can be several at once. */
export function useWrite<Name extends WriteName>(
    name: Name,
    subject: string | undefined,
    listeners: WriteListeners<Name> = {},
): Write<Name> {
    const {writes, toast, connection} = useWorkspace();
    const slot = slotOf(name, subject);
    const pending = useStore(writes.state, state => state[slot]);
    const [problem, setProblem] = useState<Problem>();
    const latest = useLatest(listeners);
    const open = useRef(true);

    useEffect(() => {
        open.current = true;
        return () => {
            open.current = false;
            writes.release(slot);
        };
    }, [writes, slot]);

    async function report(sent: Promise<Outcome>): Promise<void> {
        setProblem(undefined);
        const outcome = await sent;
        if (outcome.status === 'saved' && open.current) {
            latest.current.onSaved?.(outcome.reply as Reply<Name>);
        } else if (outcome.status === 'refused' && open.current) {
            setProblem(outcome.problem);
            latest.current.onRefused?.(outcome.problem);
        } else if (outcome.status === 'refused') {
            writes.release(slot);
            toast.setState({message: `Not saved: ${outcome.problem.message}`});
        }
    }

    return {
        pending,
        problem,
        // The signal can go while a summary is up, after the button that opened it was still enabled.
        send: (input, label, typed) =>
            report(
                connection.getState().offline
                    ? Promise.resolve({status: 'refused', problem: new Problem('unavailable', CONNECT_FIRST)})
                    : writes.submit({slot, name, input, label, typed}),
            ),
        settle: () => report(writes.settle(slot)),
        clearProblem: () => setProblem(undefined),
    };
}
