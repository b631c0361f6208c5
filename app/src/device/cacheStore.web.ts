import * as database from 'idb-keyval';
import type {KeyValueStore} from './keyValueStore';
import {isKept} from './vault.web';

/**
 * The cache ends with the tab, as the sign-in does. Nothing is left on a shared desk, and several members' caches
 * cannot fill the one quota in which drafts and unconfirmed writes are kept.
 */
const forTheTab: KeyValueStore = {
    getItem: async key => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
    removeItem: async key => sessionStorage.removeItem(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, sessionStorage.getItem(key)])),
    setMany: async values => Object.entries(values).forEach(([key, value]) => sessionStorage.setItem(key, value)),
    removeMany: async keys => keys.forEach(key => sessionStorage.removeItem(key)),
    getAllKeys: async () => Object.keys(sessionStorage),
};

const lasting: KeyValueStore = {
    getItem: async key => (await database.get<string>(key)) ?? null,
    setItem: database.set,
    removeItem: database.del,
    async getMany(keys) {
        const values = await database.getMany<string>(keys);
        return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: values => database.setMany(Object.entries(values)),
    removeMany: database.delMany,
    getAllKeys: database.keys<string>,
};

/** The cache lasts as long as the tab's sign-in does. */
export function cacheStore(): KeyValueStore {
    return isKept() ? lasting : forTheTab;
}
