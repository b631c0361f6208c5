import {type ChangeEvent, isOpen, LIMITS, type OrderDetail} from '@feed-erp/domain';
import {createStore, type StoreApi} from 'zustand';
import {batchesOf} from '../utils/batches';
import type {Call} from './api';
import type {StorageArea} from './memberStorage';

export interface OpenOrders {
    /** Oldest first. `orders` is missing until there is a copy. `more` says that the server has newer ones besides. */
    state: StoreApi<{orders?: OrderDetail[]; more?: boolean}>;
    /** Notes what an event outdates, and without one that anything may have changed. */
    outdate(event?: ChangeEvent): void;
    /** Takes an order from a write's reply. */
    put(order: OrderDetail): void;
    /** Fetches what is outdated, and gives the number of orders. */
    sync(): Promise<number>;
}

interface Entry {
    /** The server's, or blank for an order that came from a reply. */
    version: string;
    order: OrderDetail;
}

const PREFIX = 'openOrder|';
const SCOPE_KEY = 'openOrdersScope';

/**
 * The device's copy of the open orders that the member may read, whole, so that each opens at once and without a
 * signal. What was saved under another `scope` is dropped. `onOrder` hears each order that arrives, open or not.
 */
export async function restoreOpenOrders(
    area: StorageArea,
    scope: string,
    call: Call,
    onOrder: (order: OrderDetail) => void,
): Promise<OpenOrders> {
    const state: OpenOrders['state'] = createStore(() => ({}));
    const entries = new Map<string, Entry>();
    const outdated = new Set<string>();
    let allOutdated = true;

    function publish(): void {
        state.setState({orders: [...entries.values()].map(({order}) => order).sort((a, b) => (a.id < b.id ? -1 : 1))});
    }

    /** An id with no entry is no longer the member's to keep. */
    function keep(arrivals: [id: string, entry?: Entry][]): void {
        const unsaved: Record<string, string | null> = {};
        for (const [id, entry] of arrivals) {
            if (entry && isOpen(entry.order.status)) {
                entries.set(id, entry);
                unsaved[PREFIX + id] = JSON.stringify(entry);
            } else if (entries.delete(id)) {
                unsaved[PREFIX + id] = null;
            }
            if (entry) {
                onOrder(entry.order);
            }
        }
        // A save that fails leaves an older version, which the next start fetches again.
        area.change(unsaved).catch(() => undefined);
        publish();
    }

    async function compareVersions(): Promise<void> {
        const {items, more} = await call('listOpenOrders', {all: 'true'});
        const versions = new Map(items.map(({id, version}) => [id, version]));
        for (const id of new Set([...versions.keys(), ...entries.keys()])) {
            if (versions.get(id) !== entries.get(id)?.version) {
                outdated.add(id);
            }
        }
        state.setState({more});
    }

    async function fetchOrders(ids: string[]): Promise<void> {
        ids.forEach(id => outdated.delete(id));
        const {items} = await call('getOpenOrders', {ids: ids.join(), all: 'true'});
        const fetched = new Map(items.map(entry => [entry.order.id, entry]));
        // One that changed again meanwhile may already be newer here, and is fetched again in any case.
        keep(ids.filter(id => !outdated.has(id)).map(id => [id, fetched.get(id)]));
    }

    async function pull(): Promise<number> {
        try {
            // Past the limit, each order that finishes makes room for one that no event will name.
            if (allOutdated || state.getState().more) {
                allOutdated = false;
                await compareVersions();
            }
            for (const ids of batchesOf([...outdated], LIMITS.ordersInLoad)) {
                await fetchOrders(ids);
            }
        } catch (error) {
            allOutdated = true;
            throw error;
        }
        if (!state.getState().orders) {
            publish();
        }
        return entries.size;
    }

    async function restore(): Promise<void> {
        if ((await area.getItem(SCOPE_KEY)) !== scope) {
            await area.removeAll(PREFIX);
            return area.setItem(SCOPE_KEY, scope);
        }
        for (const text of await area.getAll(PREFIX)) {
            const entry = JSON.parse(text) as Entry;
            entries.set(entry.order.id, entry);
        }
        if (entries.size > 0) {
            publish();
        }
    }

    // A copy that cannot be read is fetched again.
    let last: Promise<unknown> = restore().catch(() => undefined);
    await last;

    return {
        state,
        outdate(event) {
            if (event?.type === 'order.changed' && event.id) {
                outdated.add(event.id);
            } else if (!event || event.type === 'order.changed' || event.type === 'customer.changed') {
                allOutdated = true;
            }
        },
        put(order) {
            outdated.add(order.id);
            keep([[order.id, {version: '', order}]]);
        },
        sync() {
            // One at a time, or a slow reply would undo a newer one.
            const synced = last.then(pull);
            last = synced.catch(() => undefined);
            return synced;
        },
    };
}
