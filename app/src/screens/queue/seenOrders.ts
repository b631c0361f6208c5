import type {OrderDetail, TimelineEntry} from '@feed-erp/domain';
import {createStore, type StoreApi} from 'zustand';
import type {StorageArea} from '../../services/memberStorage';

/** By order, a revision. */
type Revisions = Partial<Record<string, number>>;
export type News = 'New' | 'Changed';

/** The revision of each open order that the member has seen. It is missing until the first copy of the queue. */
export type SeenStore = StoreApi<{seen?: Revisions}>;

const KEY = 'seenOrders';

export function revisionsOf(orders: readonly Pick<OrderDetail, 'id' | 'revision'>[]): Revisions {
    return Object.fromEntries(orders.map(({id, revision}) => [id, revision]));
}

/** The last step that changed the order. Money changes none. */
export function lastChange({timeline}: OrderDetail): TimelineEntry | undefined {
    return timeline.filter(({revision}) => revision !== null).pop();
}

/** What a colleague has done to the order since that revision. Whoever changed it last had seen all before. */
export function newsOf(order: OrderDetail, since: number | undefined, memberId: string): News | undefined {
    if (order.revision <= (since ?? -1) || lastChange(order)?.byMemberId === memberId) {
        return undefined;
    }
    return since === undefined && order.dispatches.length === 0 ? 'New' : 'Changed';
}

/** What cannot be read or saved costs no more than a mark, so neither is reported. */
export async function restoreSeen(store: SeenStore, area: StorageArea): Promise<() => void> {
    const seen = await area
        .getItem(KEY)
        .then(text => (JSON.parse(text ?? '{}') as {seen?: Revisions}).seen)
        .catch(() => undefined);
    store.setState({seen});
    return store.subscribe(state => area.setItem(KEY, JSON.stringify(state)).catch(() => undefined));
}

export function createSeenStore(): SeenStore {
    return createStore(() => ({}));
}
