import {createSearch, customerSearchKey, type DirectoryEntry, type Searchable, type Search} from '@feed-erp/domain';
import {createStore, type StoreApi} from 'zustand';
import type {Call} from './api';
import type {StorageArea} from './memberStorage';

export interface Directory {
    /** `search` is missing until there is a copy to search. */
    state: StoreApi<{search?: Search<DirectoryEntry>}>;
    /** Fetches what changed since the last call, and gives the number of customers. */
    sync(): Promise<number>;
}

/** Search keys are not saved, so that the rule can change. A row of release 0.1.0 ends with one, which is ignored. */
type Row = [id: string, name: string, phone: string, locality: string];

/** The copy is saved in 16 parts, by an id's last hex digit: one change rewrites one part, and each fits in a row. */
const PARTS = [...'0123456789abcdef'];
const PART_PREFIX = 'directory|';
const SINCE_KEY = 'directorySince';

/** For a member whose new role may not read customers. */
export async function eraseDirectory(area: StorageArea): Promise<void> {
    if ((await area.getItem(SINCE_KEY)) !== null) {
        await area.removeItem(SINCE_KEY);
        await Promise.all(PARTS.map(part => area.removeItem(PART_PREFIX + part)));
    }
}

/** The device's copy of the customers' names, towns and phones, so that search is instant and works offline. */
export function openDirectory(area: StorageArea, call: Call): Directory {
    const state: Directory['state'] = createStore(() => ({}));
    const entries = new Map<string, Searchable<DirectoryEntry>>();
    const unsaved = new Set<string>();
    let since: string | null = null;

    function add(item: DirectoryEntry): void {
        entries.set(item.id, {key: customerSearchKey(item), item});
    }

    function publish(): void {
        state.setState({search: createSearch([...entries.values()].sort((a, b) => (a.key < b.key ? -1 : 1)))});
    }

    async function restore(): Promise<void> {
        const saved = await area.getItem(SINCE_KEY);
        if (saved !== null) {
            for (const part of await area.getAll(PART_PREFIX)) {
                for (const [id, name, phone, locality] of JSON.parse(part) as Row[]) {
                    add({id, name, phone, locality});
                }
            }
            since = saved;
            publish();
        }
    }

    async function save(upTo: string): Promise<void> {
        for (const part of [...unsaved]) {
            const rows = [...entries.values()]
                .filter(({item}) => item.id.endsWith(part))
                .map(({item}): Row => [item.id, item.name, item.phone, item.locality]);
            await area.setItem(PART_PREFIX + part, JSON.stringify(rows));
            unsaved.delete(part);
        }
        // Last, so that an interrupted save only means fetching the same changes again.
        await area.setItem(SINCE_KEY, upTo);
    }

    async function pull(): Promise<number> {
        for (;;) {
            const changes = await call('syncDirectory', {since});
            if (changes.restart || since === null) {
                entries.clear();
                PARTS.forEach(part => unsaved.add(part));
            }
            for (const item of changes.items) {
                add(item);
                unsaved.add(item.id.slice(-1));
            }
            for (const id of changes.removedIds) {
                entries.delete(id);
                unsaved.add(id.slice(-1));
            }
            since = changes.since;
            if (!changes.more) {
                if (unsaved.size) {
                    publish();
                    await save(since);
                }
                return entries.size;
            }
        }
    }

    // A copy that cannot be read is fetched again from the start.
    let last: Promise<unknown> = restore().catch(() => undefined);
    return {
        state,
        sync() {
            // One at a time, or a slow reply would undo a newer one.
            const synced = last.then(pull);
            last = synced.catch(() => undefined);
            return synced;
        },
    };
}
