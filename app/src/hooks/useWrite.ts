import {type Input, Problem, type Reply, type WriteName} from '@feed-erp/domain';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useStore} from 'zustand';
import type {Outcome, PendingWrite} from '../services/pendingWrites';
import {useLatest} from './useLatest';
import {useOffline, useWorkspace} from './useWorkspace';

export interface Write<Name extends WriteName> {
    /** Present from sending until the outcome is known. The form is held for as long. */
    pending?: PendingWrite;
    /** The last refusal. */
    problem?: Problem;
    send(input: Omit<Input<Name>, 'clientRequestId'>, label: string, typed?: object): Promise<void>;
    resend(): Promise<void>;
    withdraw(): Promise<void>;
    /** Shows why nothing was sent, until the connection next comes back. */
    fail(message: string): void;
    clearProblem(): void;
}

interface WriteListeners<Name extends WriteName> {
    onSaved?(reply: Reply<Name>): void;
    onRefused?(problem: Problem): void;
}

const SIGNAL_WENT = 'Not saved: the signal went just before it was sent.';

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

    const report = useCallback(
        async (sent: Promise<Outcome>): Promise<void> => {
            setProblem(undefined);
            const outcome = await sent;
            if (outcome.status === 'saved' && open.current) {
                latest.current.onSaved?.(outcome.reply as Reply<Name>);
            } else if (outcome.status === 'refused' && open.current) {
                setProblem(outcome.problem);
                latest.current.onRefused?.(outcome.problem);
            } else if (outcome.status === 'refused') {
                toast.setState({message: `Not saved: ${outcome.problem.message}`});
                writes.release(slot);
            }
        },
        [latest, toast, writes, slot],
    );

    useEffect(() => {
        open.current = true;
        // A form that is reopened before the reply comes must hear it, or it would offer to send the same again.
        const underWay = writes.underWay(slot);
        if (underWay) {
            void report(underWay);
        }
        return () => {
            open.current = false;
            writes.release(slot);
        };
    }, [writes, slot, report]);

    const offline = useOffline();
    useEffect(() => {
        if (!offline) {
            setProblem(last => (last?.code === 'unavailable' ? undefined : last));
        }
    }, [offline]);

    return {
        pending,
        problem,
        // The signal can go while a summary is up, after the button that opened it was still enabled.
        send: (input, label, typed) =>
            report(
                connection.getState().offline
                    ? Promise.resolve({status: 'refused', problem: new Problem('unavailable', SIGNAL_WENT)})
                    : writes.submit({slot, name, input, label, typed}),
            ),
        resend: () => report(writes.resend(slot)),
        withdraw: () => report(writes.withdraw(slot)),
        fail: message => setProblem(new Problem('unavailable', message)),
        clearProblem: () => setProblem(undefined),
    };
}
