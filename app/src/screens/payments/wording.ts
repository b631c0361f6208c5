import {
    absolute,
    type CustomerBalance,
    amountOwed,
    type Figure,
    isNegative,
    isPositive,
    type Payment,
    PAYMENT_METHOD_NAMES,
    type PaymentDay,
    type PaymentMethod,
    type PaymentPlan,
} from '@feed-erp/domain';
import type {Fact} from '../../components/Layout';
import type {TagList} from '../../components/Tag';
import {dotted, type Formats} from '../../utils/formats';
import {inWords} from '../../utils/labels';

/** A newer server may know more methods. */
export function methodName(method: PaymentMethod): string {
    return PAYMENT_METHOD_NAMES[method] ?? inWords(method);
}

export function isRefund({fullAmount}: Payment): boolean {
    return isNegative(fullAmount);
}

export function paymentTags(payment: Payment): TagList {
    return [
        isRefund(payment) && {label: 'Refund', tone: 'attention'},
        !!payment.reversedAt && {label: 'Reversed', tone: 'wrong'},
    ];
}

/** What a customer owes, or else how far they are in credit. */
export function balanceFact(owed: Figure, {money}: Formats): Fact {
    return {label: isNegative(owed) ? 'In credit' : 'Owes', value: money(absolute(owed))};
}

/** With both dues and credit the subtraction is shown, so that nobody takes the credit off a second time. */
export function balanceFacts(
    balance: Pick<CustomerBalance, 'outstanding' | 'credit'>,
    formats: Formats,
): (Fact | false)[] {
    const both = isPositive(balance.outstanding) && isPositive(balance.credit);
    return [
        both && {label: 'Outstanding', value: formats.money(balance.outstanding)},
        both && {label: 'Less credit', value: formats.money(balance.credit)},
        {...balanceFact(amountOwed(balance), formats), strong: true},
    ];
}

export function balanceAfter(owed: Figure, formats: Formats): Fact {
    const {label, value} = balanceFact(owed, formats);
    return {label: `${label} after this`, value};
}

/** Where the money goes, and what is owed after it. */
export function planFacts(plan: PaymentPlan, formats: Formats): (Fact | false)[] {
    const {money} = formats;
    return [
        isPositive(plan.creditUsed) && {label: 'From their credit', value: money(plan.creditUsed)},
        ...plan.allocations.map(({item, amount}) => ({
            label: `Pays ${item.kind === 'order' ? item.label : item.label.toLowerCase()}`,
            value: amount === item.balanceDue ? money(amount) : `${money(amount)} of ${money(item.balanceDue)}`,
        })),
        isPositive(plan.toLaterDues) && {label: 'Pays later orders', value: money(plan.toLaterDues)},
        isPositive(plan.advance) && {label: 'Kept as an advance', value: money(plan.advance), tone: 'attention'},
        balanceAfter(plan.owedAfter, formats),
    ];
}

export function describeMethods(totals: PaymentDay['byMethod'], {money}: Formats): string {
    return dotted(
        ...totals.map(({method, amount}) => `${methodName(method)} ${money(amount)}`.replace(/ /g, '\u00a0')),
    );
}
