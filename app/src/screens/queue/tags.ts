import {DAY_MS, type OrderDetail} from '@feed-erp/domain';
import type {TagList, TagProps} from '../../components/Tag';
import {describeWait, type Formats} from '../../utils/formats';
import {listGoods} from '../../utils/goods';
import {incomingTag} from '../../utils/incoming';
import {ORDER_TAGS, OVER_LIMIT_TAG, statusTags} from '../../utils/labels';
import type {QueuedOrder} from './queue';

/** An order with a delivery day is late only once that day is over, however long ago it was booked. */
export function dayTag({deliverOn}: OrderDetail, formats: Formats & {today: string}): TagProps | undefined {
    if (deliverOn === null) {
        return undefined;
    }
    const day = formats.date(deliverOn);
    if (deliverOn < formats.today) {
        return {label: `Late: was for ${day}`, tone: 'wrong'};
    }
    return {label: `For ${day}`, tone: deliverOn === formats.today ? 'attention' : 'plain'};
}

export function waitTag({createdAt}: OrderDetail, now: number): TagProps {
    const waited = now - Date.parse(createdAt);
    return {label: `Waiting ${describeWait(waited)}`, tone: waited < DAY_MS ? 'plain' : 'wrong'};
}

/** What sets an order apart from one that is plainly booked. */
export function standingTags(order: OrderDetail): TagList {
    return [...statusTags(order).filter(tag => tag !== ORDER_TAGS.booked), order.overLimit && OVER_LIMIT_TAG];
}

/** What an order is short of, and what is coming of each. */
export function shortageTags({shortages}: QueuedOrder, formats: Formats & {today: string}): TagList {
    return [
        shortages.length > 0 && {label: `Short of ${listGoods(shortages, formats)}`, tone: 'wrong'},
        ...shortages.map(({productName, stock}) => {
            const coming = incomingTag(stock, formats);
            return coming && shortages.length > 1 ? {...coming, label: `${productName}: ${coming.label}`} : coming;
        }),
    ];
}
