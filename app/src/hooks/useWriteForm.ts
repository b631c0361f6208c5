import {type Endpoint, ENDPOINTS, type Input, type Reply, type ValidInput, type WriteName} from '@feed-erp/domain';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {type Question, useAsk} from '../components/Questions';
import {type CheckedForm, useCheckedForm} from './useCheckedForm';
import {useLatest} from './useLatest';
import {useLeaveGuard} from './useLeaveGuard';
import {useWrite, type Write} from './useWrite';

interface WriteFormOptions<Name extends WriteName, Values> {
    endpoint: Name;
    /** The record concerned. It is also the `:id` of an endpoint that has one. */
    subject?: string;
    /** Shaped like the endpoint's body, whose schema checks them. */
    values: Values;
    label(input: ValidInput<Name>): string;
    /** For anything final: the summary to confirm before it is sent. */
    review?(input: ValidInput<Name>): Question;
    /** Stops the form from being sent, also when it turns true while the summary is up. */
    blocked?: boolean;
    /** By default the form closes. */
    onSaved?(reply: Reply<Name>): void;
}

export interface WriteForm<Name extends WriteName, Values extends FieldValues> extends CheckedForm<Values> {
    write: Write<Name>;
    blocked?: boolean;
    submit(): Promise<void>;
    /** Closes the form without asking about what was typed. */
    close(): void;
}

/** A form that checks its fields by the server's own schema, and sends them as one write. */
export function useWriteForm<Name extends WriteName, Values extends FieldValues>(
    options: WriteFormOptions<Name, Values>,
): WriteForm<Name, Values> {
    const {endpoint, subject, blocked} = options;
    const {body, method, path}: Endpoint = ENDPOINTS[endpoint];
    const navigation = useNavigation();
    const ask = useAsk();
    const latest = useLatest(options);
    const checked = useCheckedForm(body as z.ZodType, options.values);
    const {reset, getValues, formState} = checked.form;
    const {isDirty, dirtyFields} = formState;

    const write = useWrite(endpoint, subject, {
        onSaved: reply => (options.onSaved ? leave(() => options.onSaved?.(reply)) : close()),
        onRefused: checked.markRefused,
    });
    const leave = useLeaveGuard(isDirty && !write.pending);
    const close = (): void => leave(navigation.goBack);

    const sentValues = write.pending?.unconfirmed ? write.pending.typed : undefined;
    useEffect(() => sentValues && reset(sentValues as Values, {keepDefaultValues: true}), [sentValues, reset]);

    async function send(valid: object): Promise<void> {
        // An edit carries only what was changed, so that it cannot undo a colleague's edit of another field.
        const fields = Object.entries(valid).filter(([field]) => method !== 'PATCH' || field in dirtyFields);
        const question = options.review?.(valid as ValidInput<Name>);
        if ((question && !(await ask(question))) || latest.current.blocked) {
            return;
        }
        const input = {...Object.fromEntries(fields), ...(path.includes(':id') && {id: subject})};
        await write.send(input as Input<Name>, options.label(valid as ValidInput<Name>), getValues());
    }

    function submit(): Promise<void> {
        write.clearProblem();
        return checked.whenValid(send);
    }

    return {...checked, write, blocked, submit, close};
}
