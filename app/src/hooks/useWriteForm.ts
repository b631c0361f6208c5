import {
    type Endpoint,
    ENDPOINTS,
    type Input,
    type Problem,
    type Reply,
    type ValidInput,
    type WriteName,
} from '@feed-erp/domain';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {type Question, useAsk} from '../components/Questions';
import {messageOf} from '../services/api';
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
    /** In place of that schema, to refine it with what the form knows, such as the balance due. */
    schema?: z.ZodType;
    label(input: ValidInput<Name>): string;
    /** Fields that are sent without being typed, such as the revision. It is read before the summary is shown. */
    extraInput?(): object;
    /** Asked before the summary, when what was typed looks like a second copy of a record. */
    lookAlike?(input: ValidInput<Name>): Promise<Question | undefined>;
    /** For anything final: the summary to confirm before it is sent. */
    review?(input: ValidInput<Name>): Question | undefined;
    /** Stops the form from being sent, also when it turns true while the summary is up. */
    blocked?: boolean;
    /** By default the form closes. */
    onSaved?(reply: Reply<Name>): void;
    onRefused?(problem: Problem): void;
}

export interface WriteForm<Name extends WriteName, Values extends FieldValues> extends CheckedForm<Values> {
    write: Write<Name>;
    blocked?: boolean;
    /** `extra` is sent along with the fields, for a second button that saves them too. */
    submit(extra?: object): Promise<void>;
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
    const checked = useCheckedForm(options.schema ?? (body as z.ZodType), options.values);
    const {reset, getValues, formState} = checked.form;
    const {isDirty, dirtyFields} = formState;
    const submitting = useRef(false);

    const write = useWrite(endpoint, subject, {
        onSaved: reply => (options.onSaved ? leave(() => options.onSaved?.(reply)) : close()),
        onRefused(problem) {
            checked.markRefused(problem);
            options.onRefused?.(problem);
        },
    });
    const leave = useLeaveGuard(isDirty && !write.pending);
    const close = (): void => leave(navigation.goBack);

    const sentValues = write.pending?.unconfirmed ? write.pending.typed : undefined;
    useEffect(() => sentValues && reset(sentValues as Values, {keepDefaultValues: true}), [sentValues, reset]);

    async function isAgreed(input: ValidInput<Name>): Promise<boolean> {
        const twin = await options.lookAlike?.(input);
        if (twin && !(await ask(twin))) {
            return false;
        }
        const summary = options.review?.(input);
        return !summary || ask(summary);
    }

    async function send(valid: object, extra?: object): Promise<void> {
        // An edit carries only what was changed, so that it cannot undo a colleague's edit of another field.
        const fields = Object.entries(valid).filter(([field]) => method !== 'PATCH' || field in dirtyFields);
        const id = path.includes(':id') && {id: subject};
        const input = {...Object.fromEntries(fields), ...options.extraInput?.(), ...extra, ...id};
        const typed = getValues();
        try {
            if (!(await isAgreed(valid as ValidInput<Name>)) || latest.current.blocked) {
                return;
            }
        } catch (error) {
            return write.fail(`Not saved. ${messageOf(error)}`);
        }
        await write.send(input as Input<Name>, options.label(valid as ValidInput<Name>), typed);
    }

    async function submit(extra?: object): Promise<void> {
        // Looking for a twin takes a round trip, during which the button can be tapped again.
        if (!submitting.current) {
            submitting.current = true;
            write.clearProblem();
            await checked.whenValid(valid => send(valid, extra)).finally(() => (submitting.current = false));
        }
    }

    return {...checked, write, blocked, submit, close};
}
