import {add, type Figure, type ProblemFacts, ZERO} from '@feed-erp/domain';
import type {Question} from '../../components/Questions';
import type {Draft} from '../../services/draft';
import type {Formats} from '../../utils/formats';

/** How the two questions speak of a booking, and of a change to one. */
export interface Wording {
    unsaved: string;
    /** What the refusal's `total` is. */
    addition: string;
    atNewTotal: string;
    anyway: string;
}

export const BOOKING_WORDS: Wording = {
    unsaved: 'Nothing is booked yet.',
    addition: 'This order',
    atNewTotal: 'Book at the new total',
    anyway: 'Book anyway',
};

export const CHANGE_WORDS: Wording = {
    unsaved: 'Nothing is changed yet.',
    addition: 'This change',
    atNewTotal: 'Change at the new total',
    anyway: 'Change anyway',
};

/** `confirmed` is what they owed by a warning that was agreed to a moment ago. */
export function creditQuestion(facts: ProblemFacts, words: Wording, {money}: Formats, confirmed?: Figure): Question {
    const {creditLimit = ZERO, outstanding: owed = ZERO, total = ZERO} = facts;
    const risen = confirmed ? `What they owe has risen from ${money(confirmed)} since the last warning. ` : '';
    return {
        title: 'Over the credit limit',
        text: `${risen}${words.unsaved} If you go ahead, the order records that you confirmed it.`,
        facts: [
            {label: 'Credit limit', value: money(creditLimit)},
            {label: 'Owes', value: money(owed)},
            {label: words.addition, value: money(total)},
            {label: 'Would owe', value: money(add(owed, total)), strong: true, tone: 'wrong'},
        ],
        confirm: words.anyway,
    };
}

export function priceQuestion(
    [before, after]: [Draft, Draft],
    totalOf: (draft: Draft) => Figure,
    words: Wording,
    {money}: Formats,
): Question {
    const changes = after.lines.map(({productName, unitPrice}, index) => {
        const earlier = before.lines[index]?.unitPrice ?? unitPrice;
        return earlier !== unitPrice && {label: productName, value: `${money(earlier)} to ${money(unitPrice)}`};
    });
    return {
        title: 'The price has changed',
        text: words.unsaved,
        facts: [
            ...changes,
            {label: 'Total before', value: money(totalOf(before))},
            {label: 'New total', value: money(totalOf(after)), strong: true},
        ],
        confirm: words.atNewTotal,
    };
}
