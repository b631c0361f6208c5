import type {OrderDetail} from '@feed-erp/domain';
import {useStore} from 'zustand';
import {OPEN_ORDERS_KEY} from '../services/workspace';
import {type Read, useCached} from './useRead';
import {useStoreInFront} from './useStoreInFront';
import {useWorkspace} from './useWorkspace';

/** The member's open orders, whole and oldest first, from the device. `capped` says that newer ones are left out. */
export function useOpenOrders(): Read<OrderDetail[]> & {capped: boolean} {
    const {openOrders} = useWorkspace();
    const {orders, more = false} = useStoreInFront(openOrders.state);
    const synced = useCached(...OPEN_ORDERS_KEY, openOrders.sync);
    const refresh = (): Promise<unknown> => {
        openOrders.outdate();
        return synced.refresh();
    };
    return {...synced, data: orders, capped: more, refresh};
}

/** One order. If it is among the member's open ones it shows at once, and without a signal too. */
export function useOrder(id: string | undefined): Read<OrderDetail> {
    const {call, openOrders, reads} = useWorkspace();
    const data = useStore(openOrders.state, ({orders}) => orders?.find(order => order.id === id));
    const copy = data && {data, asOf: reads.getQueryState(OPEN_ORDERS_KEY)?.dataUpdatedAt ?? 0};
    return useCached('getOrder', id ? {id} : null, () => call('getOrder', {id: id as string}), copy);
}
