import {exceeds, type Receipt, type ReceiptStatus} from '@feed-erp/domain';
import type {TagList, TagProps} from '../../components/Tag';
import type {Formats} from '../../utils/formats';
import {tagOf} from '../../utils/labels';

const STATUS_TAGS: Record<ReceiptStatus, TagProps> = {
    pending: {label: 'Pending', tone: 'attention'},
    confirmed: {label: 'Confirmed', tone: 'good'},
    rejected: {label: 'Rejected', tone: 'wrong'},
};

export function statusTag(status: ReceiptStatus): TagProps {
    return tagOf(STATUS_TAGS, status);
}

function dueTag(day: string, {today, date}: Formats & {today: string}): TagProps {
    return day < today
        ? {label: `Overdue since ${date(day)}`, tone: 'wrong'}
        : {label: `Due ${date(day)}`, tone: 'plain'};
}

export function receiptTags({status, expectedOn, lines}: Receipt, formats: Formats & {today: string}): TagList {
    const short = lines.some(({expectedQty, receivedQty}) => receivedQty && exceeds(expectedQty, receivedQty));
    const over = lines.some(({expectedQty, receivedQty}) => receivedQty && exceeds(receivedQty, expectedQty));
    return [
        statusTag(status),
        status === 'pending' && !!expectedOn && dueTag(expectedOn, formats),
        short && {label: 'Came short', tone: 'attention'},
        over && {label: 'Came with extra', tone: 'attention'},
    ];
}
