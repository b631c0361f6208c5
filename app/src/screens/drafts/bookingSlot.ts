import type {Input} from '@feed-erp/domain';
import {slotOf} from '../../hooks/useWrite';
import {isPending, type WritesBySlot} from '../../services/pendingWrites';

/** Each customer's booking has a slot of its own. Release 0.1.0 had one for all, which may still hold a write. */
export function bookingSubject(writes: WritesBySlot, customerId: string | undefined): string {
    const shared = writes[slotOf('bookOrder')]?.input as Input<'bookOrder'> | undefined;
    return shared && shared.customerId === customerId ? '' : (customerId ?? 'no customer');
}

export function isAwaitingReply(writes: WritesBySlot, customerId: string | undefined): boolean {
    return isPending(writes[slotOf('bookOrder', bookingSubject(writes, customerId))]);
}
