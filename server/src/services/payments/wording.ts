import {type Figure, formatMoney, type Payment, PAYMENT_METHOD_NAMES} from '@feed-erp/domain';
import type {Call} from '../core/call';
import type {TimelineNote} from '../orders/writer/orderWriter';
import {noteOf} from '../orders/writer/wording';

/** The timeline's entry for an order that has gained or lost `amount`. */
export type Wording = (amount: Figure, gained: boolean) => TimelineNote;

export type Tendered = Pick<Payment, 'amount' | 'method' | 'reference'>;

export const DEBT_LABELS = {opening: 'Opening balance', refund: 'Refund'};

/** `₹3,000 of ₹6,000 · Cheque · 004512`. */
function describePart({company}: Call, part: Figure, {amount, method, reference}: Tendered): string {
    const figures = [...new Set([part, amount])].map(figure => formatMoney(figure, company.currency));
    return noteOf(figures.join(' of '), PAYMENT_METHOD_NAMES[method], reference);
}

export function paymentMade(call: Call, payment: Tendered): Wording {
    return part => ({type: 'payment', note: describePart(call, part, payment)});
}

export function refundMade(call: Call, refund: Tendered): Wording {
    return part => ({type: 'refund', note: describePart(call, part, refund)});
}

export function paymentReversed(call: Call, payment: Tendered, reason: string): Wording {
    return part => ({type: 'payment_reversed', note: noteOf(describePart(call, part, payment), reason)});
}

export function creditUsed({company}: Call): Wording {
    return (part, gained) => {
        const money = formatMoney(part, company.currency);
        return gained
            ? {type: 'payment', note: `${money} from their credit`}
            : {type: 'payment_moved', note: `${money} put against their other dues`};
    };
}

export function openingCorrected({company}: Call): Wording {
    return part => ({
        type: 'payment_reversed',
        note: noteOf(formatMoney(part, company.currency), 'Their opening advance was corrected'),
    });
}
