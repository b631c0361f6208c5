import {Problem} from '@feed-erp/domain';
import {useRef, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import type {z} from 'zod';
import {messageOf, NoReply} from '../services/api';
import {type CheckedForm, useCheckedForm} from './useCheckedForm';

interface Options<Valid, Values> {
    schema: z.ZodType<Valid>;
    values: Values;
    send(input: Valid & {clientRequestId: string}): Promise<void>;
    /** What to say when the server is not heard from. */
    noReply: string;
    onRefused?(problem: Problem): void;
}

interface PasswordForm<Values extends FieldValues> extends Pick<CheckedForm<Values>, 'form'> {
    failure?: string;
    busy: boolean;
    submit(): Promise<void>;
}

/**
 * A form with a password in it, which `useWriteForm` would store on the device. Its request id is kept in memory, and
 * the same input is sent under the same id, so that trying again after a lost reply succeeds.
 */
export function usePasswordForm<Valid extends object, Values extends FieldValues>(
    options: Options<Valid, Values>,
): PasswordForm<Values> {
    const {form, whenValid, markRefused} = useCheckedForm(options.schema, options.values);
    const [failure, setFailure] = useState<string>();
    const requestIds = useRef(new Map<string, string>());
    const busy = form.formState.isSubmitting;

    async function send(valid: object): Promise<void> {
        const input = JSON.stringify(valid);
        const clientRequestId = requestIds.current.get(input) ?? uuid();
        requestIds.current.set(input, clientRequestId);
        try {
            await options.send({...(valid as Valid), clientRequestId});
        } catch (error) {
            if (error instanceof Problem) {
                markRefused(error);
                options.onRefused?.(error);
            }
            setFailure(error instanceof NoReply ? options.noReply : messageOf(error));
        }
    }

    async function submit(): Promise<void> {
        if (!busy) {
            setFailure(undefined);
            await whenValid(send);
        }
    }

    return {form, failure, busy, submit};
}
