import AsyncStorage from '@react-native-async-storage/async-storage';
import {cacheStore} from '../device/cacheStore';
import type {KeyValueStore} from '../device/keyValueStore';

export interface StorageArea {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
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

/** Android runs the storage's calls side by side, so an older value could be the one that stays. */
function inTurn<Result>(key: string, act: () => Promise<Result>): Promise<Result> {
    const result = lastCalls.get(key)?.then(act) ?? act();
    const ended: Promise<unknown> = result
        .catch(() => undefined)
        .then(() => lastCalls.get(key) === ended && lastCalls.delete(key));
    lastCalls.set(key, ended);
    return result;
}

function openArea(store: KeyValueStore, name: string): StorageArea {
    let wiped = false;
    const get = (key: string): Promise<string | null> => inTurn(key, () => store.getItem(key));
    const remove = (key: string): Promise<void> => inTurn(key, () => store.removeItem(key));

    async function keysUnder(prefix: string): Promise<string[]> {
        const beingSaved = [...lastCalls.keys()];
        return [...new Set([...beingSaved, ...(await store.getAllKeys())])].filter(key =>
            key.startsWith(name + prefix),
        );
    }

    async function removeAll(prefix: string): Promise<void> {
        await Promise.all((await keysUnder(prefix)).map(remove));
    }

    return {
        getItem: key => get(name + key),
        setItem: (key, value) => inTurn(name + key, async () => (wiped ? undefined : store.setItem(name + key, value))),
        removeItem: key => remove(name + key),
        getAll: async prefix => (await Promise.all((await keysUnder(prefix)).map(get))).filter(value => value !== null),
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
    return {cache: openArea(cacheStore, `${owner}|cache|`), work: openArea(AsyncStorage, `${owner}|work|`)};
}
