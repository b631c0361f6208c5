import type {FieldError, Input, OrderDetail, ProblemFacts, Totals} from '@feed-erp/domain';
import {type Question, useAsk} from '../../components/Questions';
import {useLatest} from '../../hooks/useLatest';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useTrackedWrite, useWrite, type Write} from '../../hooks/useWrite';
import {type Draft, hasChangedSince} from '../../services/draft';
import type {WriteRequest} from '../../services/storedWrites';
import {repriced} from '../drafts/pricing';
import {CHANGED_ELSEWHERE, creditQuestion, priceQuestion, WORDS} from './questions';

export type OrderEndpoint = 'bookOrder' | 'amendOrder';

export interface OrderRequest<Name extends OrderEndpoint> {
    input: Omit<Input<Name>, 'clientRequestId'>;
    label: string;
    /** Agreed to before it is sent. */
    summary?: Question;
    /** What the form needs to show itself as it was sent. */
    typed: object;
}

export interface OrderWriteOptions<Name extends OrderEndpoint> {
    endpoint: Name;
    subject: string;
    draft: Draft;
    totalsOf(draft: Draft): Totals;
    onChange(draft: Draft): void;
    onSaved(order: OrderDetail): void;
}

/** A draft has a request only if it has no errors. */
export interface Prepared<Name extends OrderEndpoint> {
    errors: FieldError[];
    request?: () => OrderRequest<Name>;
}

/** Sends the draft, and takes the user through the two refusals that a confirmation lifts: price and credit. */
export function useOrderWrite<Name extends OrderEndpoint>(
    options: OrderWriteOptions<Name>,
    prepare: (draft: Draft) => Prepared<Name>,
): {write: Write<Name>; submit(): Promise<void>} {
    const {endpoint, subject, draft, totalsOf} = options;
    const {formats} = useWorkspace();
    const ask = useAsk();
    const sent = useTrackedWrite(endpoint, subject);
    const write = useWrite(endpoint, subject, {
        onSaved: reply => options.onSaved(reply as OrderDetail),
        onRefused({code, facts}) {
            if (code === 'credit_limit' && sent) {
                void confirmCredit(facts, sent);
            } else if (code === 'price_changed') {
                void confirmPrices(facts);
            }
        },
    });
    const latest = useLatest({...options, write});

    function send({input, label, typed}: Pick<WriteRequest, 'input' | 'label' | 'typed'>): Promise<void> {
        return latest.current.write.send(input as Input<Name>, label, typed);
    }

    /** An amendment's revision guards it while a question is up. A booking's draft can change in another tab. */
    async function agrees(question: Question): Promise<boolean | undefined> {
        const agreed = await ask(question);
        const overtaken = endpoint === 'bookOrder' && hasChangedSince(latest.current.draft, sent);
        return agreed && overtaken ? ask(CHANGED_ELSEWHERE) : agreed;
    }

    async function submit(): Promise<void> {
        const request = prepare(draft).request?.();
        write.clearProblem();
        if (request && (!request.summary || (await ask(request.summary)))) {
            await send(request);
        }
    }

    async function confirmCredit(facts: ProblemFacts, refused: WriteRequest): Promise<void> {
        if (await agrees(creditQuestion(facts, WORDS[endpoint], formats, refused.input))) {
            const seen = {expectedOutstanding: facts.outstanding, expectedCreditLimit: facts.creditLimit};
            await send({...refused, input: {...refused.input, ...seen, confirmCredit: true}});
        }
    }

    async function confirmPrices(facts: ProblemFacts): Promise<void> {
        const after = repriced(draft, facts);
        const {errors, request} = prepare(after);
        // The draft keeps its prices until the new ones are agreed to, so that Go back means being asked again.
        if (await agrees(priceQuestion([draft, after], totalsOf, WORDS[endpoint], formats, errors[0]))) {
            latest.current.onChange(after);
            await (request ? send(request()) : latest.current.write.clearProblem());
        }
    }

    return {write, submit};
}
