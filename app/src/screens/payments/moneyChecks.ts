import {absolute, exceeds, type Figure, type ValidInput} from '@feed-erp/domain';
import type {z} from 'zod';
import type {Fact} from '../../components/Layout';
import type {Question} from '../../components/Questions';
import type {MemberWorkspace} from '../../hooks/useWorkspace';
import type {Formats} from '../../utils/formats';
import {isRefund, methodName} from './wording';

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

/** Cash is never looked up, and a reversed cheque may be presented again without a question. */
export async function askIfRepeated(
    {call, formats}: MemberWorkspace,
    kind: 'payment' | 'refund',
    customerId: string,
    {method, reference}: Money,
): Promise<Question | undefined> {
    if (method === 'cash' || !reference) {
        return undefined;
    }
    const {items} = await call('listPayments', {customerId, reference});
    const earlier = items.find(payment => !payment.reversedAt && isRefund(payment) === (kind === 'refund'));
    return (
        earlier && {
            title: 'This reference is already recorded',
            text: `${earlier.customerName} has a ${kind} with the same reference. Go on only if this is another one.`,
            facts: [
                {label: 'Recorded', value: formats.moment(earlier.at)},
                {label: 'By', value: earlier.byName},
                ...moneyFacts(earlier, formats),
            ],
            confirm: `It is another ${kind}`,
        }
    );
}
