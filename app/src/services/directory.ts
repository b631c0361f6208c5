import {
    amountOwed,
    createSearch,
    type Customer,
    customerSearchKey,
    type DirectoryCustomer,
    type DirectoryEntry,
    fold,
    type Input,
    type Search,
} from '@feed-erp/domain';
import {createStore, type StoreApi} from 'zustand';
import type {Call} from './api';
import type {StorageArea} from './memberStorage';

/** A copy saved by 0.1.0 or 0.2.0 has only names, towns and phones, until it has been fetched again. */
export type KeptCustomer = DirectoryEntry & Partial<DirectoryCustomer>;

export interface DirectoryCopy {
    byId: ReadonlyMap<string, KeptCustomer>;
    idsByName: string[];
    search: Search<string>;
}

export interface Directory {
    state: StoreApi<{copy?: DirectoryCopy}>;
    /** Takes a customer from a write's reply, or with none a deletion. */
    put(id: string, customer?: Customer): void;
    /** Fetches what changed since the last call, and gives the number of customers. */
    sync(): Promise<number>;
}

export const DIRECTORY_KEY = ['syncDirectory', {}] as const;

/** A row of release 0.1.0 ends with a search key, which is ignored. */
type Row = [id: string, name: string, phone: string, locality: string, rest?: Partial<DirectoryCustomer> | string];

const PREFIX = 'directory';
const POSITION_KEY = `${PREFIX}Position`;
const PART_PREFIX = `${PREFIX}|`;
/** The copy is saved in 16 parts, by an id's last hex digit: one change rewrites one part, and each fits in a row. */
const PARTS = [...'0123456789abcdef'];

export function toDirectoryCustomer(customer: Customer): DirectoryCustomer {
    const {id, name, phone, locality, creditLimit, priceListId} = customer;
    return {id, name, phone, locality, creditLimit, priceListId, owed: amountOwed(customer)};
}

/** For a member whose new role may not read customers. */
export function eraseDirectory(area: StorageArea): Promise<void> {
    return area.removeAll(PREFIX);
}

/**
 * The device's copy of all customers, so that their list and search are instant and work offline. It is read, indexed
 * and saved a part or a page at a time, with room for a tap in between.
 */
export function openDirectory(area: StorageArea, call: Call): Directory {
    const state: Directory['state'] = createStore(() => ({}));
    const byId = new Map<string, KeptCustomer>();
    const keys = new Map<string, {item: string; key: string; sortKey: string}>();
    const unsaved = new Set<string>();
    let index: Omit<DirectoryCopy, 'byId'> | undefined;
    let position: Input<'syncDirectory'> = {};

    function add(customer: KeptCustomer): void {
        const {id, name} = customer;
        byId.set(id, customer);
        keys.set(id, {item: id, key: customerSearchKey(customer), sortKey: `${fold(name)}\n${id}`});
    }

    function change(id: string, customer?: KeptCustomer): void {
        if (customer) {
            add(customer);
        } else {
            byId.delete(id);
            keys.delete(id);
        }
        index = undefined;
        unsaved.add(id.slice(-1));
    }

    function publish(): void {
        if (!index) {
            const sorted = [...keys.values()].sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
            index = {idsByName: sorted.map(({item}) => item), search: createSearch(sorted)};
        }
        state.setState({copy: {byId: new Map(byId), ...index}});
    }

    async function restorePart(part: string): Promise<void> {
        const rows = JSON.parse((await area.getItem(PART_PREFIX + part)) ?? '[]') as Row[];
        for (const [id, name, phone, locality, rest] of rows) {
            add({id, name, phone, locality, ...(typeof rest === 'object' && rest)});
        }
    }

    async function restore(): Promise<void> {
        await Promise.all(PARTS.map(restorePart));
        position = JSON.parse((await area.getItem(POSITION_KEY)) ?? '{}') as typeof position;
        if (position.since || byId.size > 0) {
            publish();
        }
    }

    async function save(): Promise<void> {
        const upTo = JSON.stringify(position);
        for (const part of [...unsaved]) {
            const rows = [...byId.values()]
                .filter(({id}) => id.endsWith(part))
                .map(({id, name, phone, locality, ...rest}): Row => [id, name, phone, locality, rest]);
            await area.setItem(PART_PREFIX + part, JSON.stringify(rows));
            unsaved.delete(part);
        }
        // Last, so that an interrupted save only means fetching the same changes again.
        await area.setItem(POSITION_KEY, upTo);
    }

    async function pull(): Promise<number> {
        for (;;) {
            const {items, removedIds, balances, restart, more, since, balancesSince} = await call(
                'syncDirectory',
                position,
            );
            if (restart || !position.since) {
                [...byId.keys()].forEach(id => change(id));
                PARTS.forEach(part => unsaved.add(part));
            }
            items.forEach(customer => change(customer.id, customer));
            removedIds.forEach(id => change(id));
            for (const {id, owed} of balances) {
                const customer = byId.get(id);
                if (customer && customer.owed !== owed) {
                    byId.set(id, {...customer, owed});
                    unsaved.add(id.slice(-1));
                }
            }
            position = {since, balancesSince};
            if (!more) {
                if (unsaved.size) {
                    publish();
                    await save();
                }
                return byId.size;
            }
        }
    }

    // A copy that cannot be read is fetched again from the start.
    let last: Promise<unknown> = restore().catch(() => undefined);
    /** One at a time, or a slow reply would undo a newer one. */
    function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
        const result = last.then(job);
        last = result.catch(() => undefined);
        return result;
    }

    return {
        state,
        put(id, customer) {
            if (state.getState().copy) {
                change(id, customer && toDirectoryCustomer(customer));
                publish();
                inTurn(save).catch(() => undefined);
            }
        },
        sync: () => inTurn(pull),
    };
}
