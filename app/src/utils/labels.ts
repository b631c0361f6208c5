import type {OrderStatus, PaymentStatus} from '@feed-erp/domain';
import type {TagProps} from '../components/Tag';

export const ORDER_TAGS: Record<OrderStatus, TagProps> = {
    booked: {label: 'Booked', tone: 'info'},
    partially_dispatched: {label: 'Partially Dispatched', tone: 'attention'},
    dispatched: {label: 'Dispatched', tone: 'good'},
    cancelled: {label: 'Cancelled', tone: 'plain'},
};

export const PAYMENT_TAGS: Record<PaymentStatus, TagProps> = {
    unpaid: {label: 'Unpaid', tone: 'wrong'},
    partial: {label: 'Partial', tone: 'attention'},
    paid: {label: 'Paid', tone: 'good'},
};

export const ARCHIVED_TAG: TagProps = {label: 'Archived', tone: 'plain'};
export const DEACTIVATED_TAG: TagProps = {label: 'Deactivated', tone: 'plain'};
