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
import {useEffect} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {type Question, useAsk} from '../components/Questions';
import {type CheckedForm, useCheckedForm} from './useCheckedForm';
import {useLatest} from './useLatest';
import {useLeaveGuard} from './useLeaveGuard';
import {useTrackedWrite, useWrite, type Write} from './useWrite';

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
    /** For a form blocked by something marked in red: said beside the button, which then only scrolls there. */
    fault?: string;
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

    const sent = useTrackedWrite(endpoint, subject);
    const showAsSent = useLatest(() => {
        if (sent?.typed) {
            reset({...getValues(), ...carried(sent.typed, sent.input)}, {keepDefaultValues: true});
        }
    });
    useEffect(() => showAsSent.current(), [showAsSent]);

    const write = useWrite(endpoint, subject, {
        onSaved: reply => (options.onSaved ? leave(() => options.onSaved?.(reply)) : close()),
        onSame: () => close(),
        onRefused(problem) {
            checked.markRefused(problem);
            options.onRefused?.(problem);
        },
    });
    const leave = useLeaveGuard(isDirty && !write.pending);
    const close = (): void => leave(navigation.goBack);

    /** An edit carries only what was changed, so that it cannot undo a colleague's edit of another field. */
    function carried(fields: object, changed: object): object {
        return Object.fromEntries(Object.entries(fields).filter(([field]) => method !== 'PATCH' || field in changed));
    }

    async function send(valid: ValidInput<Name>, extra?: object): Promise<void> {
        const id = path.includes(':id') && {id: subject};
        const input = {...carried(valid as object, dirtyFields), ...options.extraInput?.(), ...extra, ...id};
        const typed = getValues();
        const summary = options.review?.(valid);
        if ((summary && !(await ask(summary))) || latest.current.blocked) {
            return;
        }
        if (method === 'PATCH' && !isDirty && !extra) {
            close();
        } else {
            await write.send(input as Input<Name>, options.label(valid), typed);
        }
    }

    async function submit(extra?: object): Promise<void> {
        write.clearProblem();
        await checked.whenValid(valid => send(valid as ValidInput<Name>, extra));
    }

    return {...checked, write, blocked, submit, close};
}
