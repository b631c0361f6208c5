import {balanceOf, isPositive, type OrderDetail, returnedTotals, subtract, type ValidInput} from '@feed-erp/domain';
import type {Fact} from '../../components/Layout';
import type {Question} from '../../components/Questions';
import type {Formats} from '../../utils/formats';
import {loweredTerms} from '../../utils/terms';
import {overpaidWarning} from '../orders/overpaid';

/** What a return does to stock and to the bill. */
export function returnSummary(order: OrderDetail, {lines}: ValidInput<'returnGoods'>, formats: Formats): Question {
    const {measure, money} = formats;
    const totals = returnedTotals(order, lines);
    const {balanceDue, refundDue} = balanceOf({...order, ...totals});
    const stock = order.lines.flatMap(({id, productName, unit}): (Fact | false)[] => {
        const line = lines.find(({orderLineId}) => orderLineId === id);
        if (!line) {
            return [];
        }
        const sound = subtract(line.quantity, line.damagedQty);
        return [
            isPositive(sound) && {label: `${productName}, back on hand`, value: measure(sound, unit), strong: true},
            isPositive(line.damagedQty) && {
                label: `${productName}, written off`,
                value: measure(line.damagedQty, unit),
                strong: true,
                tone: 'attention',
            },
        ];
    });
    const final = 'A return is final, and these goods are not sent again.';
    return {
        title: `Take goods back from ${order.customerName}?`,
        text: [overpaidWarning(order, totals.total, formats), final].filter(Boolean).join('\n\n'),
        facts: [
            ...stock,
            ...loweredTerms(order, totals.lines, formats),
            {label: 'Bill before', value: money(order.total)},
            totals.discount !== order.discount && {label: 'Discount after', value: money(totals.discount)},
            {label: 'Bill after', value: money(totals.total), strong: true},
            isPositive(refundDue)
                ? {label: 'Refund due', value: money(refundDue), strong: true, tone: 'attention'}
                : {label: 'Balance due', value: money(balanceDue)},
        ],
        confirm: 'Confirm return',
    };
}
