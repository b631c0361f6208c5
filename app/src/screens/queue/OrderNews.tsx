import type {OrderDetail} from '@feed-erp/domain';
import {createContext, type ReactElement, type ReactNode, useContext, useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import {useAccount} from '../../hooks/useAccount';
import {useWorkspace} from '../../hooks/useWorkspace';
import {createSeenStore, type News, newsOf, restoreSeen, revisionsOf} from './seenOrders';
import {watchOrders} from './watchOrders';

const SeenContext = createContext(createSeenStore());

/** Behind every screen of a Warehouse Manager's: buzzes for a new or changed order, and remembers what was seen. */
export function OrderNewsProvider({children}: {children: ReactNode}): ReactElement {
    const {member, openOrders, reads, writes, call, toast} = useWorkspace();
    const area = useAccount(state => state.signedIn?.storage.cache);
    const store = useMemo(createSeenStore, []);
    const managerId = member.role === 'warehouse' && member.id;
    useEffect(() => {
        if (!managerId || !area) {
            return undefined;
        }
        const started = restoreSeen(store, area).then(stopSaving => [
            stopSaving,
            watchOrders({openOrders, reads, writes, call, toast}, managerId, store),
        ]);
        return () => {
            void started.then(stops => stops.forEach(stop => stop()));
        };
    }, [managerId, area, store, openOrders, reads, writes, call, toast]);
    return <SeenContext.Provider value={store}>{children}</SeenContext.Provider>;
}

export function useNewsOf(order: OrderDetail): News | undefined {
    const {member} = useWorkspace();
    return useStore(useContext(SeenContext), ({seen}) => seen && newsOf(order, seen[order.id], member.id));
}

/** The revision from which the order's changes are told: all that the member has not seen, or else a last amendment. */
export function useChangedSince(order: OrderDetail): number {
    const {id, revision, timeline} = order;
    const seenRevision = useStore(useContext(SeenContext), ({seen}) => seen?.[id]);
    if (useNewsOf(order) === 'Changed') {
        return seenRevision ?? revision - 1;
    }
    return timeline.some(step => step.type === 'amended' && step.revision === revision) ? revision - 1 : revision;
}

/** How many orders in the queue are marked as new or changed. */
export function useUnseenCount(): number {
    const {member, openOrders} = useWorkspace();
    const {seen} = useStore(useContext(SeenContext));
    return useStore(openOrders.state, ({orders = []}) =>
        seen ? orders.filter(order => newsOf(order, seen[order.id], member.id)).length : 0,
    );
}

export function useMarkSeen(): (orders: Pick<OrderDetail, 'id' | 'revision'>[]) => void {
    const store = useContext(SeenContext);
    return orders => {
        const {seen} = store.getState();
        const newer = orders.filter(({id, revision}) => revision > (seen?.[id] ?? -1));
        if (seen && newer.length > 0) {
            store.setState({seen: {...seen, ...revisionsOf(newer)}});
        }
    };
}
