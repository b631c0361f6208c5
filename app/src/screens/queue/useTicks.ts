import type {OrderDetail} from '@feed-erp/domain';
import {useCallback, useState} from 'react';
import {useUpgradeHold} from '../../device/upgrades';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {QueuedOrder} from './queue';

interface Ticks {
    ticked: QueuedOrder[];
    tick(order: OrderDetail, ticked: boolean): void;
    clear(): void;
}

/** A tick lasts until the member has dispatched from the order, or it has left its warehouse's queue. */
function stateOf({warehouseId, dispatches}: OrderDetail, memberId: string): string {
    return `${warehouseId} ${dispatches.filter(({byMemberId}) => byMemberId === memberId).length}`;
}

/** The orders that are ticked for the next truck. */
export function useTicks(queue: readonly QueuedOrder[] = []): Ticks {
    const memberId = useWorkspace().member.id;
    const [ticks, setTicks] = useState<Partial<Record<string, string>>>({});
    const ticked = queue.filter(order => order.id in ticks && ticks[order.id] === stateOf(order, memberId));
    useUpgradeHold(ticked.length > 0);
    return {
        ticked,
        tick: useCallback(
            (order, on) => setTicks(last => ({...last, [order.id]: on ? stateOf(order, memberId) : undefined})),
            [memberId],
        ),
        clear: () => setTicks({}),
    };
}
