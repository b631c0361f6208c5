import {type FieldError, fieldErrors, isMovable, type OrderDetail, type Totals, totalsError} from '@feed-erp/domain';
import {useState} from 'react';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {Write} from '../../hooks/useWrite';
import type {Draft} from '../../services/draft';
import {type CheckedOrder, checkDraft, faultsOfDraft, summarise} from './faults';
import {type Offer, useOffer} from './useOffer';
import {
    type OrderEndpoint,
    type OrderRequest,
    type OrderWriteOptions,
    type Prepared,
    useOrderWrite,
} from './useOrderWrite';

interface Options<Name extends OrderEndpoint> extends OrderWriteOptions<Name> {
    /** The order that the draft changes. */
    order?: OrderDetail;
    /** What else stops it from being sent. */
    errorOf?(draft: Draft): FieldError | undefined;
    requestFor(checked: CheckedOrder, draft: Draft): OrderRequest<Name>;
}

export interface OrderForm {
    draft: Draft;
    order?: OrderDetail;
    offer: Offer;
    totals: Totals;
    write: Omit<Write<OrderEndpoint>, 'send'>;
    /** Whether the warehouse can still be changed. */
    mayMove: boolean;
    /** The first error, once the user has tried to send it. */
    failure?: string;
    errorAt(path: string): string | undefined;
    change(changes: Partial<Draft>): void;
    submit(): Promise<void>;
    /** Forgets that the user has tried to send it. */
    reset(): void;
}

/** A draft beside what is on offer, with whatever stops it from being sent. */
export function useOrderForm<Name extends OrderEndpoint>(options: Options<Name>): OrderForm {
    const {draft, order, totalsOf} = options;
    const workspace = useWorkspace();
    const [tried, setTried] = useState(false);
    const {write, submit} = useOrderWrite(options, prepare);
    const offer = useOffer(draft, write.problem);
    // While the outcome is unknown, what the server says now may be the effect of this very write.
    const faultsOf = (current: Draft): FieldError[] =>
        write.pending ? [] : faultsOfDraft(current, offer, order, workspace);
    const errors = tried ? prepare(draft).errors : faultsOf(draft);

    function prepare(current: Draft): Prepared<Name> {
        const faults = faultsOf(current);
        const {data, error} = checkDraft(current, offer.warehouseId, order);
        if (error) {
            return {errors: faults.concat(fieldErrors(error))};
        }
        const found = faults.concat(options.errorOf?.(current) ?? totalsError(totalsOf(current)) ?? []);
        return {errors: found, request: found.length > 0 ? undefined : () => options.requestFor(data, current)};
    }

    return {
        draft,
        order,
        offer,
        totals: totalsOf(draft),
        write,
        mayMove: !order || isMovable(order),
        failure: tried && errors[0] ? summarise(errors[0], draft) : undefined,
        errorAt: path => errors.find(error => error.path === path)?.message,
        change(changes) {
            // A keyboard can still reach a held form, and the draft must stay what was sent.
            if (!write.pending) {
                write.clearProblem();
                options.onChange({...draft, ...changes});
            }
        },
        submit() {
            setTried(true);
            return submit();
        },
        reset() {
            setTried(false);
            write.clearProblem();
        },
    };
}
