import type {Input} from '@feed-erp/domain';
import {slotOf} from '../../hooks/useWrite';
import type {PendingWrite} from '../../services/pendingWrites';

type Pending = Partial<Record<string, PendingWrite>>;

/** Each customer's booking has a slot of its own. Release 0.1.0 had one for all, which may still hold a write. */
export function bookingSubject(pending: Pending, customerId: string | undefined): string {
    const shared = pending[slotOf('bookOrder')]?.input as Input<'bookOrder'> | undefined;
    return shared && shared.customerId === customerId ? '' : (customerId ?? 'no customer');
}

export function isAwaitingReply(pending: Pending, customerId: string | undefined): boolean {
    return !!pending[slotOf('bookOrder', bookingSubject(pending, customerId))];
}
