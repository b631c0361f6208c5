import AsyncStorage from '@react-native-async-storage/async-storage';
import {cacheStore} from '../device/cacheStore';
import type {KeyValueStore} from '../device/keyValueStore';

export interface StorageArea {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
    /** The values of every key that starts with `prefix`. */
    getAll(prefix: string): Promise<string[]>;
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

function openArea(store: KeyValueStore, name: string): StorageArea {
    let wiped = false;
    const keysUnder = async (prefix: string): Promise<string[]> =>
        (await store.getAllKeys()).filter(key => key.startsWith(name + prefix));
    return {
        getItem: key => store.getItem(name + key),
        setItem: async (key, value) => (wiped ? undefined : store.setItem(name + key, value)),
        removeItem: key => store.removeItem(name + key),
        async getAll(prefix) {
            const values = await Promise.all((await keysUnder(prefix)).map(key => store.getItem(key)));
            return values.filter(value => value !== null);
        },
        async wipe() {
            wiped = true;
            await Promise.all((await keysUnder('')).map(key => store.removeItem(key)));
        },
    };
}

export function openMemberStorage(serverUrl: string, memberId: string): MemberStorage {
    const owner = `${serverUrl}|${memberId}`;
    return {cache: openArea(cacheStore, `${owner}|cache|`), work: openArea(AsyncStorage, `${owner}|work|`)};
}
