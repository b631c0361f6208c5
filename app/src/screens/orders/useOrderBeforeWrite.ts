import type {OrderDetail, WriteName} from '@feed-erp/domain';
import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {useWorkspace} from '../../hooks/useWorkspace';
import {slotOf} from '../../hooks/useWrite';

/** The order, standing still while this write on it awaits its reply: its own effect is no colleague's change. */
export function useOrderBeforeWrite(order: OrderDetail, endpoint: WriteName): OrderDetail {
    const pending = useStore(useWorkspace().writes.state, state => !!state[slotOf(endpoint, order.id)]);
    const [shown, setShown] = useState(order);
    useEffect(() => {
        // A turn later, by when a form that was saved has closed.
        const timer = pending ? undefined : setTimeout(() => setShown(order));
        return () => clearTimeout(timer);
    }, [order, pending]);
    return shown;
}
