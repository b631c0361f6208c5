import {
    isPositive,
    isReturned,
    type Order,
    type PaymentStatus,
    type Standing,
    STANDING_NAMES,
    standingsOf,
} from '@feed-erp/domain';
import type {TagList, TagProps} from '../components/Tag';

export const ORDER_TAGS: Record<Standing, TagProps> = {
    booked: {label: STANDING_NAMES.booked, tone: 'info'},
    partially_dispatched: {label: STANDING_NAMES.partially_dispatched, tone: 'attention'},
    dispatched: {label: STANDING_NAMES.dispatched, tone: 'good'},
    cancelled: {label: STANDING_NAMES.cancelled, tone: 'plain'},
    part_returned: {label: STANDING_NAMES.part_returned, tone: 'attention'},
    returned: {label: STANDING_NAMES.returned, tone: 'plain'},
};

const PAYMENT_TAGS: Record<PaymentStatus, TagProps> = {
    unpaid: {label: 'Unpaid', tone: 'attention'},
    partial: {label: 'Partial payment', tone: 'attention'},
    paid: {label: 'Paid', tone: 'good'},
};

export const OVER_LIMIT_TAG: TagProps = {label: 'Over limit', tone: 'wrong'};
export const ARCHIVED_TAG: TagProps = {label: 'Archived', tone: 'plain'};
export const DEACTIVATED_TAG: TagProps = {label: 'Deactivated', tone: 'plain'};

/** `on_hold` as "On hold": for a value that a newer server sends, and this release has no words for. */
export function inWords(value: string): string {
    return value.charAt(0).toUpperCase() + value.slice(1).replace(/_/g, ' ');
}

export function tagOf<Value extends string>(tags: Record<Value, TagProps>, value: Value): TagProps {
    return tags[value] ?? {label: inWords(value), tone: 'plain'};
}

export function statusTags(order: Order): TagProps[] {
    return standingsOf(order).map(standing => tagOf(ORDER_TAGS, standing));
}

export function orderTags(order: Order): TagList {
    const {status, paymentStatus, refundDue, closedShort, overLimit} = order;
    const payment = tagOf(PAYMENT_TAGS, paymentStatus);
    // Money is worth a colour once goods have gone out.
    const quiet = status === 'booked' && paymentStatus !== 'paid';
    const billed = status !== 'cancelled' && !isReturned(order);
    return [
        ...statusTags(order),
        closedShort && {label: 'Closed short', tone: 'plain'},
        billed && (quiet ? {...payment, tone: 'plain'} : payment),
        isPositive(refundDue) && {label: 'Refund due', tone: 'attention'},
        overLimit && OVER_LIMIT_TAG,
    ];
}
