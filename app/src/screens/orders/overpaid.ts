import {type Figure, isPositive, type Order, subtract} from '@feed-erp/domain';
import type {Formats} from '../../utils/formats';

/** What to say before a change that leaves more paid on the order than its new total. */
export function overpaidWarning({paidAmount}: Order, newTotal: Figure, {money}: Formats): string | undefined {
    const excess = subtract(paidAmount, newTotal);
    if (!isPositive(excess)) {
        return undefined;
    }
    const part = excess === paidAmount ? 'It' : `${money(excess)} of it`;
    return `${money(paidAmount)} has been paid. ${part} will be a refund due, and counts as the customer's credit.`;
}
