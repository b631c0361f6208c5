import type {Problem} from '@feed-erp/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {type DefaultValues, type FieldValues, type Path, useForm, type UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';

export interface CheckedForm<Values extends FieldValues> {
    form: UseFormReturn<Values, unknown, object>;
    whenValid(act: (valid: object) => Promise<void>): Promise<void>;
    /** Shows the server's complaints beside the fields that they name. */
    markRefused(problem: Problem): void;
}

export function useCheckedForm<Values extends FieldValues>(schema: z.ZodType, values: Values): CheckedForm<Values> {
    const form = useForm<Values, unknown, object>({
        defaultValues: values as DefaultValues<Values>,
        resolver: zodResolver(schema as z.ZodType<object, Values>),
    });
    return {
        form,
        whenValid: act => form.handleSubmit(act)(),
        markRefused: ({facts}) =>
            facts.errors?.forEach(({path, message}) => form.setError(path as Path<Values>, {message})),
    };
}
