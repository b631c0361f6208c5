import {exceeds, type Receipt, type ReceiptStatus} from '@feed-erp/domain';
import type {TagList, TagProps} from '../../components/Tag';
import {tagOf} from '../../utils/labels';

const STATUS_TAGS: Record<ReceiptStatus, TagProps> = {
    pending: {label: 'Pending', tone: 'attention'},
    confirmed: {label: 'Confirmed', tone: 'good'},
    rejected: {label: 'Rejected', tone: 'wrong'},
};

export function statusTag(status: ReceiptStatus): TagProps {
    return tagOf(STATUS_TAGS, status);
}

export function receiptTags({status, lines}: Receipt): TagList {
    const short = lines.some(({expectedQty, receivedQty}) => receivedQty && exceeds(expectedQty, receivedQty));
    const over = lines.some(({expectedQty, receivedQty}) => receivedQty && exceeds(receivedQty, expectedQty));
    return [
        statusTag(status),
        short && {label: 'Came short', tone: 'attention'},
        over && {label: 'Came with extra', tone: 'attention'},
    ];
}
