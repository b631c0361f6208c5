import {
    billedQuantity,
    isOpen,
    isPositive,
    type Order,
    type OrderDetail,
    type OrderLine,
    rateOf,
} from '@feed-erp/domain';
import type {Fact} from '../../components/Layout';
import {dotted, type Formats} from '../../utils/formats';
import {statusTags} from '../../utils/labels';
import {paragraphs} from '../../utils/message';
import {describeFree} from '../../utils/terms';
import {describeGoods} from './describeGoods';

/** `40 bags × ₹250 = ₹10,000`. */
export function describeAmount(line: OrderLine, {measure, money}: Formats): string {
    return `${measure(billedQuantity(line), line.unit)} × ${money(rateOf(line))} = ${money(line.amount)}`;
}

export function billFacts(order: Order, {money}: Formats): (Fact | false)[] {
    const {subtotal, discount, freight, total, paidAmount, balanceDue, refundDue} = order;
    return [
        [discount, freight].some(isPositive) && {label: 'Subtotal', value: money(subtotal)},
        isPositive(discount) && {label: 'Discount', value: `− ${money(discount)}`},
        isPositive(freight) && {label: 'Freight', value: `+ ${money(freight)}`},
        {label: 'Total', value: money(total)},
        {label: 'Paid so far', value: money(paidAmount)},
        {label: 'Balance due', value: money(balanceDue), strong: true},
        isPositive(refundDue) && {
            label: 'Refund due',
            value: money(refundDue),
            strong: true,
            tone: 'attention',
        },
    ];
}

/** For the dealer, so the note for the warehouse is left out. */
export function orderText(order: OrderDetail, formats: Formats): string {
    const {status, deliverOn, remainingBags, remainingKg} = order;
    return paragraphs(
        [`Order ${order.number}`, formats.fullMoment(order.createdAt)],
        [
            order.customerName,
            dotted(...statusTags(order).map(({label}) => label), order.closedShort && 'Closed short'),
            status === 'partially_dispatched' && `Still to come: ${describeGoods(remainingBags, remainingKg, formats)}`,
            isOpen(status) && deliverOn && `Delivery: ${formats.fullDate(deliverOn)}`,
        ],
        ...order.lines
            .filter(({quantity}) => isPositive(quantity))
            .map(line => [line.productName, describeAmount(line, formats), describeFree(line, formats)]),
        billFacts(order, formats),
    );
}
