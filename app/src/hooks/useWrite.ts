import type {Input, Problem, Reply, WriteName} from '@feed-erp/domain';
import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useInFront} from '../navigation/InFront';
import {isUnseenRefusal, type PendingWrite, type SavedWrite, type TrackedWrite} from '../services/pendingWrites';
import {useDuplicateQuestion} from './useDuplicateQuestion';
import {useLatest} from './useLatest';
import {useWorkspace} from './useWorkspace';

export interface Write<Name extends WriteName> {
    /** Present from sending until it is refused, or the form has heard that it is saved. The form is held for as long. */
    pending?: PendingWrite | SavedWrite;
    /** The last refusal. */
    problem?: Problem;
    send(input: Omit<Input<Name>, 'clientRequestId'>, label: string, typed?: object): Promise<void>;
    clearProblem(): void;
}

interface WriteOptions<Name extends WriteName> {
    /** It is sent by a button, so a refusal has no form to show in or to lead back to. */
    formless?: boolean;
    onSaved?(reply: Reply<Name>): void;
    onRefused?(problem: Problem): void;
    /** The member has said that it is recorded already. By default the form closes. */
    onSame?(): void;
}

export function slotOf(name: WriteName, subject = ''): string {
    return `${name} ${subject}`;
}

export function useTrackedWrite(name: WriteName, subject?: string): TrackedWrite | undefined {
    return useStore(useWorkspace().writes.state, state => state[slotOf(name, subject)]);
}

/**
 * The one way to write. `subject` is the id of the record concerned, where there can be several at once. It must follow
 * from the screen's route, by which "Not saved" leads back. The listeners are called only while the screen is in front.
 */
export function useWrite<Name extends WriteName>(
    name: Name,
    subject: string | undefined,
    options: WriteOptions<Name>,
): Write<Name> {
    const {writes, connection} = useWorkspace();
    const navigation = useNavigation();
    const route = useRoute();
    const inFront = useInFront();
    const askIfSame = useDuplicateQuestion();
    const slot = slotOf(name, subject);
    const write = useTrackedWrite(name, subject);
    const {formless, onSaved, onRefused, onSame = navigation.goBack} = options;
    const form = formless ? undefined : {name: route.name, params: route.params};

    useEffect(() => writes.watch(slot), [writes, slot]);

    const hear = useLatest(async () => {
        if (write?.status === 'saved') {
            onSaved?.(write.reply as Reply<Name>);
            // A form stays held until it has closed.
            if (formless) {
                await writes.forget(slot);
            }
        } else if (isUnseenRefusal(write) && form) {
            const {problem} = write;
            writes.markSeen(slot, problem);
            if (problem.code !== 'possible_duplicate') {
                onRefused?.(problem);
            } else if (await askIfSame(write)) {
                onSame();
            }
        }
    });
    useEffect(() => {
        if (inFront) {
            void hear.current();
        }
    }, [write, inFront, hear]);

    const problem = write?.status === 'refused' ? write.problem : undefined;
    return {
        pending: write?.status === 'refused' ? undefined : write,
        problem,
        send: (input, label, typed) =>
            writes.submit({slot, name, input, label, typed, form}, connection.getState().offline),
        clearProblem: () => problem && writes.markSeen(slot, undefined),
    };
}
