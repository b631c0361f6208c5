import {
    add,
    exceeds,
    type FieldError,
    type Figure,
    isPositive,
    type ProblemFacts,
    rateOf,
    toldApart,
    type Totals,
    ZERO,
} from '@feed-erp/domain';
import type {Fact} from '../../components/Layout';
import type {Question} from '../../components/Questions';
import type {Draft} from '../../services/draft';
import {dotted, type Formats} from '../../utils/formats';
import {describeBilled} from '../../utils/terms';
import {countLine, draftTotals, hasTypedRate} from '../drafts/pricing';

/** How the two questions speak of a booking, and of a change to one. */
interface Wording {
    unsaved: string;
    /** What the refusal's `total` is. */
    addition: string;
    atNewTotal: string;
    anyway: string;
}

export const WORDS = {
    bookOrder: {
        unsaved: 'Nothing is booked yet.',
        addition: 'This order',
        atNewTotal: 'Book at the new total',
        anyway: 'Book anyway',
    },
    amendOrder: {
        unsaved: 'Nothing is changed yet.',
        addition: 'This change',
        atNewTotal: 'Change at the new total',
        anyway: 'Change anyway',
    },
} satisfies Record<string, Wording>;

export const CHANGED_ELSEWHERE: Question = {
    title: 'This order was changed in another tab',
    text: WORDS.bookOrder.unsaved,
    dismiss: 'Check the order',
};

/** The figures of the credit warning that the user agreed to, if there was one. */
interface CreditConfirmation {
    expectedOutstanding?: Figure;
    expectedCreditLimit?: Figure;
}

export function creditQuestion(
    facts: ProblemFacts,
    words: Wording,
    {money}: Formats,
    sent: CreditConfirmation,
): Question {
    const {creditLimit = ZERO, outstanding: owed = ZERO, total = ZERO} = facts;
    const {expectedCreditLimit: limitThen = creditLimit, expectedOutstanding: owedThen = owed} = sent;
    const risen = exceeds(owed, owedThen)
        ? `What they owe has risen from ${money(owedThen)} since the last warning. `
        : '';
    const lowered = exceeds(limitThen, creditLimit) ? `Their limit has been lowered from ${money(limitThen)}. ` : '';
    return {
        title: 'Over the credit limit',
        text: `${risen}${lowered}${words.unsaved} If you go ahead, the order records that you confirmed it.`,
        facts: [
            {label: 'Credit limit', value: money(creditLimit)},
            {label: 'Owes', value: money(owed)},
            {label: words.addition, value: money(total)},
            {label: 'Would owe', value: money(add(owed, total)), strong: true, tone: 'wrong'},
        ],
        confirm: words.anyway,
    };
}

/** A fact for each line whose rate, or else whose product's price, is another `after` the draft was repriced. */
export function rateChanges(before: Draft, after: Draft, {money}: Formats): Fact[] {
    return toldApart(after.lines).flatMap((line, index) => {
        const earlier = before.lines[index] ?? line;
        const [label, was, rate] = [line.productName, rateOf(countLine(earlier)), rateOf(countLine(line))];
        if (was !== rate) {
            return {label, value: `${money(was)} to ${money(rate)}`};
        }
        return earlier.unitPrice === line.unitPrice
            ? []
            : {label, value: `still ${money(rate)}, in place of ${money(line.unitPrice)}`};
    });
}

/** `error` is what would stop the order at the new prices. They can then be taken, but nothing is sent. */
export function priceQuestion(
    [before, after]: [Draft, Draft],
    totalsOf: (draft: Draft) => Totals,
    words: Wording,
    formats: Formats,
    error?: FieldError,
): Question {
    const {money} = formats;
    const {subtotal, discount, total} = totalsOf(after);
    const changes = rateChanges(before, after, formats);
    const title = 'The price has changed';
    if (error) {
        return {
            title,
            text: `${words.unsaved}\n${error.message}`,
            facts: [
                ...changes,
                {label: 'New subtotal', value: money(subtotal), strong: true},
                isPositive(discount) && {label: 'Discount', value: money(discount)},
            ],
            confirm: 'Use the new price',
        };
    }
    return {
        title,
        text: words.unsaved,
        facts: [
            ...changes,
            {label: 'Total before', value: money(totalsOf(before).total)},
            {label: 'New total', value: money(total), strong: true},
        ],
        confirm: words.atNewTotal,
    };
}

export function moveQuestion(draft: Draft, to: {name: string}, formats: Formats): Question {
    const {money, date} = formats;
    const {customer, lines, deliverOn, note} = draft;
    const {discount, freight} = draftTotals(draft);
    return {
        title: `Move this order to ${to.name}?`,
        text: `It was written for ${customer?.name}. Start another order to keep this one as their draft.`,
        facts: [
            ...toldApart(lines)
                .map(countLine)
                .map(line => ({
                    label: line.productName,
                    value: dotted(
                        describeBilled(line, formats),
                        hasTypedRate(line) && `${money(rateOf(line))} as typed`,
                    ),
                })),
            isPositive(discount) && {label: 'Discount', value: money(discount)},
            isPositive(freight) && {label: 'Freight', value: money(freight)},
            !!deliverOn && {label: 'Delivery day', value: date(deliverOn)},
            !!note.trim() && {label: 'Note', value: note.trim()},
        ],
        confirm: 'Move it',
        deny: 'Start another order',
    };
}
