import {absolute, exceeds, type Figure, type ValidInput} from '@feed-erp/domain';
import type {z} from 'zod';
import type {Fact} from '../../components/Layout';
import type {Formats} from '../../utils/formats';
import {methodName} from './wording';

type Money = Pick<ValidInput<'recordPayment'>, 'amount' | 'method' | 'reference'>;

/** The schema, also refusing an amount above `most`. The server checks again, as `most` may change. */
export function atMost(schema: z.ZodType<Money>, most: Figure, error: string): z.ZodType {
    return schema.refine(({amount}) => !exceeds(amount, most), {path: ['amount'], error});
}

export function moneyFacts({amount, method, reference}: Money, {money}: Formats): (Fact | false)[] {
    return [
        {label: 'Method', value: methodName(method)},
        !!reference && {label: 'Reference', value: reference},
        {label: 'Amount', value: money(absolute(amount)), strong: true},
    ];
}
