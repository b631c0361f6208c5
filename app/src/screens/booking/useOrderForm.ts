import {
    type FieldError,
    fieldErrors,
    type Figure,
    type Input,
    type OrderDetail,
    orderForm,
    type Problem,
    type Totals,
    totalsError,
} from '@feed-erp/domain';
import {useRef, useState} from 'react';
import type {z} from 'zod';
import {type Question, useAsk} from '../../components/Questions';
import {useLatest} from '../../hooks/useLatest';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite, type Write} from '../../hooks/useWrite';
import type {Draft} from '../../services/draft';
import {isMovable} from './amendment';
import {faultsOfDraft} from './faults';
import {repriced} from './pricing';
import {BOOKING_WORDS, CHANGE_WORDS, creditQuestion, priceQuestion} from './questions';
import {type Offer, useOffer} from './useOffer';

type OrderWrite = 'bookOrder' | 'amendOrder';

/** A draft that has passed the server's own schema. */
export type CheckedOrder = z.output<typeof orderForm>;

export interface OrderRequest<Name extends OrderWrite> {
    input: Omit<Input<Name>, 'clientRequestId'>;
    label: string;
    /** Agreed to before it is sent. */
    summary?: Question;
    /** What the form needs to show itself as it was sent, unless the draft is stored anyway. */
    typed?: object;
}

interface Options<Name extends OrderWrite> {
    endpoint: Name;
    subject: string;
    draft: Draft;
    /** The order that the draft changes. */
    order?: OrderDetail;
    totalsOf(draft: Draft): Totals;
    /** What else stops it from being sent. */
    errorOf?(draft: Draft): FieldError | undefined;
    requestFor(checked: CheckedOrder, draft: Draft): OrderRequest<Name>;
    onChange(draft: Draft): void;
    onSaved(order: OrderDetail): void;
}

export interface OrderForm {
    draft: Draft;
    order?: OrderDetail;
    offer: Offer;
    totals: Totals;
    write: Pick<Write<OrderWrite>, 'pending' | 'problem'>;
    /** Whether the warehouse can still be changed. */
    mayMove: boolean;
    /** The first error, once the user has tried to send it. */
    failure?: string;
    errorAt(path: string): string | undefined;
    change(changes: Partial<Draft>): void;
    submit(): Promise<void>;
    /** Forgets the last attempt, for when the form turns to another draft. */
    reset(): void;
}

function check(draft: Draft, warehouseId?: string): ReturnType<typeof orderForm.safeParse> {
    const {customer, lines, discount, note, deliverOn} = draft;
    return orderForm.safeParse({
        customerId: customer?.id,
        warehouseId,
        lines: lines.map(({productId, quantity, unit, bagWeightKg, unitPrice}) => ({
            productId,
            quantity,
            expectedUnitPrice: unitPrice,
            expectedUnit: unit,
            expectedBagWeightKg: bagWeightKg,
        })),
        discount,
        note,
        deliverOn,
    });
}

/** The error in words that stand alone beside the button, as its field may be scrolled out of sight. */
function summarise({path, message}: FieldError, {customer, warehouseId, lines}: Draft): string {
    const [field, index, part] = path.split('.');
    const line = lines[Number(index)];
    if (line) {
        return `${part ? 'Quantity of ' : ''}${line.productName}: ${message}`;
    }
    if (field === 'customerId' && !customer) {
        return 'Choose the customer.';
    }
    if (field === 'warehouseId' && !warehouseId) {
        return 'Choose the warehouse.';
    }
    return field === 'note' ? `Note: ${message}` : message;
}

/** Checks and sends a draft, and takes the user through the two refusals that a confirmation lifts: price and credit. */
export function useOrderForm<Name extends OrderWrite>(options: Options<Name>): OrderForm {
    const {endpoint, subject, draft, order, totalsOf} = options;
    const {formats} = useWorkspace();
    const ask = useAsk();
    const words = order ? CHANGE_WORDS : BOOKING_WORDS;
    const [tried, setTried] = useState(false);
    const lastSent = useRef<{request: OrderRequest<Name>; confirmedOwing?: Figure}>(undefined);

    const write = useWrite(endpoint, subject, {
        onSaved(reply) {
            setTried(false);
            options.onSaved(reply as OrderDetail);
        },
        onRefused: problem => (problem.code === 'credit_limit' ? confirmCredit(problem) : confirmPrices(problem)),
    });
    const offer = useOffer(draft, write.problem);
    const latest = useLatest({write, onChange: options.onChange});

    // While the outcome is unknown, what the server says now may be the effect of this very write.
    const faults = write.pending ? [] : faultsOfDraft(draft, offer, order, formats);

    function errorsOf(current: Draft): FieldError[] {
        const {error} = check(current, offer.warehouseId);
        const other = options.errorOf?.(current) ?? totalsError(totalsOf(current)) ?? [];
        return error ? [...faults, ...fieldErrors(error)] : faults.concat(other);
    }

    function requestFor(current: Draft): OrderRequest<Name> | undefined {
        const {data} = check(current, offer.warehouseId);
        return data && errorsOf(current).length === 0 ? options.requestFor(data, current) : undefined;
    }

    function send(request: OrderRequest<Name>, confirmedOwing?: Figure): Promise<void> {
        const confirmation = confirmedOwing && {confirmCredit: true, expectedOutstanding: confirmedOwing};
        lastSent.current = {request, confirmedOwing};
        return latest.current.write.send({...request.input, ...confirmation}, request.label, request.typed);
    }

    async function submit(): Promise<void> {
        const request = requestFor(draft);
        setTried(true);
        write.clearProblem();
        if (request && (!request.summary || (await ask(request.summary)))) {
            await send(request);
        }
    }

    async function confirmCredit({facts}: Problem): Promise<void> {
        // A form reopened on an unconfirmed write has sent nothing itself.
        const {request = requestFor(draft), confirmedOwing} = lastSent.current ?? {};
        if (request && (await ask(creditQuestion(facts, words, formats, confirmedOwing)))) {
            await send(request, facts.outstanding);
        }
    }

    async function confirmPrices({code, facts}: Problem): Promise<void> {
        if (code !== 'price_changed') {
            return;
        }
        // The draft keeps its prices until the new ones are agreed to, so that Go back means being asked again.
        const after = repriced(draft, facts);
        const request = requestFor(after);
        if (request && (await ask(priceQuestion([draft, after], each => totalsOf(each).total, words, formats)))) {
            latest.current.onChange(after);
            await send(request);
        }
    }

    function change(changes: Partial<Draft>): void {
        // A keyboard can still reach a held form, and the draft must stay what was sent.
        if (!write.pending) {
            write.clearProblem();
            options.onChange({...draft, ...changes});
        }
    }

    const errors = tried ? errorsOf(draft) : faults;
    return {
        draft,
        order,
        offer,
        totals: totalsOf(draft),
        write,
        mayMove: !order || isMovable(order),
        failure: tried && errors[0] ? summarise(errors[0], draft) : undefined,
        errorAt: path => errors.find(error => error.path === path)?.message,
        change,
        submit,
        reset() {
            lastSent.current = undefined;
            setTried(false);
            write.clearProblem();
        },
    };
}
