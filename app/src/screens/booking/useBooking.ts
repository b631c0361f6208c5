import {add, type FieldError, fieldErrors, orderForm, type Problem, totalsError, ZERO} from '@feed-erp/domain';
import {useState} from 'react';
import {useAsk} from '../../components/Questions';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWrite, type Write} from '../../hooks/useWrite';
import {useShowAfterForm} from '../../navigation/useShowAfterForm';
import type {Draft} from '../../services/draft';
import {draftTotals, repriced} from './pricing';

export interface Booking {
    write: Write<'bookOrder'>;
    /** What is wrong with the draft, once the user has tried to book it. */
    errors: FieldError[];
    book(): Promise<void>;
}

function check({customer, lines, discount}: Draft, warehouseId?: string): ReturnType<typeof orderForm.safeParse> {
    return orderForm.safeParse({
        customerId: customer?.id,
        warehouseId,
        lines: lines.map(({productId, quantity, unitPrice}) => ({productId, quantity, expectedUnitPrice: unitPrice})),
        discount,
    });
}

function errorsOf(draft: Draft, warehouseId?: string): FieldError[] {
    const {error} = check(draft, warehouseId);
    return error ? fieldErrors(error) : [totalsError(draftTotals(draft)) ?? []].flat();
}

/** Sends the draft, and takes the user through the two refusals that a confirmation lifts: price and credit. */
export function useBooking(warehouseId: string | undefined): Booking {
    const {draft, formats} = useWorkspace();
    const {money} = formats;
    const ask = useAsk();
    const show = useShowAfterForm();
    const [tried, setTried] = useState(false);

    const write = useWrite('bookOrder', undefined, {
        onSaved({id}) {
            setTried(false);
            show('Order', {id});
        },
        onRefused: problem => (problem.code === 'credit_limit' ? confirmCredit(problem) : confirmPrices(problem)),
    });

    async function book(confirmed?: {confirmCredit: true}): Promise<void> {
        const current = draft.getState();
        const {data} = check(current, warehouseId);
        setTried(true);
        write.clearProblem();
        if (data && !errorsOf(current, warehouseId).length) {
            const label = `order of ${money(draftTotals(current).total)} for ${current.customer?.name}`;
            await write.send({...data, ...confirmed}, label);
        }
    }

    async function confirmCredit({
        facts: {creditLimit = ZERO, outstanding = ZERO, total = ZERO},
    }: Problem): Promise<void> {
        const agreed = await ask({
            title: 'Over the credit limit',
            text: 'Nothing is booked yet. If you go ahead, the order records that you confirmed it.',
            facts: [
                {label: 'Credit limit', value: money(creditLimit)},
                {label: 'Outstanding', value: money(outstanding)},
                {label: 'This order', value: money(total)},
                {label: 'Would owe', value: money(add(outstanding, total)), strong: true, tone: 'wrong'},
            ],
            confirm: 'Book anyway',
        });
        if (agreed) {
            await book({confirmCredit: true});
        }
    }

    async function confirmPrices({code, facts}: Problem): Promise<void> {
        if (code !== 'price_changed') {
            return;
        }
        const before = draft.getState();
        const lines = repriced(before.lines, facts);
        draft.setState({lines});
        const changes = lines.map(({productName, unitPrice}, index) => {
            const earlier = before.lines[index]?.unitPrice ?? unitPrice;
            return earlier !== unitPrice && {label: productName, value: `${money(earlier)} to ${money(unitPrice)}`};
        });
        const agreed = await ask({
            title: 'The price has changed',
            text: 'Nothing is booked yet.',
            facts: [
                ...changes,
                {label: 'Total before', value: money(draftTotals(before).total)},
                {label: 'New total', value: money(draftTotals({...before, lines}).total), strong: true},
            ],
            confirm: 'Book at the new total',
        });
        if (agreed) {
            await book();
        }
    }

    return {write, errors: tried ? errorsOf(draft.getState(), warehouseId) : [], book: () => book()};
}
