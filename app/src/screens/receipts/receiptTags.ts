import type {ReceiptStatus} from '@feed-erp/domain';
import type {TagProps} from '../../components/Tag';

export const RECEIPT_TAGS: Record<ReceiptStatus, TagProps> = {
    pending: {label: 'Pending', tone: 'attention'},
    confirmed: {label: 'Confirmed', tone: 'good'},
    rejected: {label: 'Rejected', tone: 'wrong'},
};
