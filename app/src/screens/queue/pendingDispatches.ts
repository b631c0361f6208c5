import type {Input} from '@feed-erp/domain';
import {useMemo} from 'react';
import {useStoreInFront} from '../../hooks/useStoreInFront';
import {useWorkspace} from '../../hooks/useWorkspace';
import {isPending, type PendingWrite, type WritesBySlot} from '../../services/pendingWrites';

function orderIdsIn({name, input}: PendingWrite): string[] {
    // Release 0.1.0 sent each order by itself, and may have left such a write on the device.
    if (name === 'dispatchOrder') {
        return [(input as Input<'dispatchOrder'>).orderId];
    }
    return name === 'createLoad' ? (input as Input<'createLoad'>).orders.map(order => order.orderId) : [];
}

/** By order: the write, if any, that may already have dispatched it. */
export function pendingDispatches(writes: WritesBySlot): Map<string, PendingWrite> {
    const pending = Object.values(writes).filter(isPending);
    return new Map(pending.flatMap(write => orderIdsIn(write).map(id => [id, write] as const)));
}

export function usePendingDispatches(): Map<string, PendingWrite> {
    const writes = useStoreInFront(useWorkspace().writes.state);
    return useMemo(() => pendingDispatches(writes), [writes]);
}
