import AsyncStorage from '@react-native-async-storage/async-storage';
import {cacheStore} from '../device/cacheStore';
import type {KeyValueStore} from '../device/keyValueStore';
import {batchesOf} from '../utils/batches';

export interface StorageArea {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
    /** Sets some keys and removes those given null, in as few calls as the device allows. */
    change(values: Record<string, string | null>): Promise<void>;
    /** The values of every key that starts with `prefix`. */
    getAll(prefix: string): Promise<string[]>;
    /** Every key that starts with `prefix`. */
    keys(prefix: string): Promise<string[]>;
    removeAll(prefix: string): Promise<void>;
    /** Empties the area for good: a save that was still on its way is dropped. */
    wipe(): Promise<void>;
}

/** What the device keeps for one member on one server. */
export interface MemberStorage {
    /** Copies of what the server holds. */
    cache: StorageArea;
    /** What exists nowhere else: the draft, and writes that are not confirmed. */
    work: StorageArea;
}

/** The last call for each key, over all areas, since one that was closed can still be saving. */
const lastCalls = new Map<string, Promise<unknown>>();

/** Android looks keys up in one SQL statement, which on older phones takes 999 values at most. */
const KEYS_PER_CALL = 200;

/** Android runs the storage's calls side by side, so an older value could be the one that stays. */
function inTurn<Result>(keys: string[], act: () => Promise<Result>): Promise<Result> {
    const earlier = keys.flatMap(key => lastCalls.get(key) ?? []);
    const result = earlier.length > 0 ? Promise.all(earlier).then(act) : act();
    const ended: Promise<unknown> = result
        .catch(() => undefined)
        .then(() => keys.forEach(key => lastCalls.get(key) === ended && lastCalls.delete(key)));
    keys.forEach(key => lastCalls.set(key, ended));
    return result;
}

function inBatches<Result>(keys: string[], act: (batch: string[]) => Promise<Result>): Promise<Result[]> {
    return Promise.all(batchesOf(keys, KEYS_PER_CALL).map(batch => inTurn(batch, () => act(batch))));
}

function openArea(store: () => KeyValueStore, name: string): StorageArea {
    let wiped = false;

    async function keysUnder(prefix: string): Promise<string[]> {
        const beingSaved = [...lastCalls.keys()];
        return [...new Set([...beingSaved, ...(await store().getAllKeys())])].filter(key =>
            key.startsWith(name + prefix),
        );
    }

    async function removeAll(prefix: string): Promise<void> {
        await inBatches(await keysUnder(prefix), keys => store().removeMany(keys));
    }

    return {
        getItem: key => inTurn([name + key], () => store().getItem(name + key)),
        setItem: (key, value) =>
            inTurn([name + key], async () => (wiped ? undefined : store().setItem(name + key, value))),
        removeItem: key => inTurn([name + key], () => store().removeItem(name + key)),
        async change(values) {
            const entries = Object.entries(values).map(([key, value]) => [name + key, value] as const);
            const kept = Object.fromEntries(entries.flatMap(([key, value]) => (value === null ? [] : [[key, value]])));
            const removed = entries.flatMap(([key, value]) => (value === null ? key : []));
            await Promise.all([
                removed.length < entries.length &&
                    inTurn(Object.keys(kept), async () => (wiped ? undefined : store().setMany(kept))),
                inBatches(removed, keys => store().removeMany(keys)),
            ]);
        },
        async getAll(prefix) {
            const batches = await inBatches(await keysUnder(prefix), keys => store().getMany(keys));
            return batches.flatMap(batch => Object.values(batch)).filter(value => value !== null);
        },
        keys: async prefix => (await keysUnder(prefix)).map(key => key.slice(name.length)),
        removeAll,
        wipe() {
            wiped = true;
            return removeAll('');
        },
    };
}

export function openMemberStorage(serverUrl: string, memberId: string): MemberStorage {
    const owner = `${serverUrl}|${memberId}`;
    return {cache: openArea(cacheStore, `${owner}|cache|`), work: openArea(() => AsyncStorage, `${owner}|work|`)};
}
