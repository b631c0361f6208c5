import type {KeyValueStore} from './keyValueStore';

/**
 * The cache ends with the tab, as the sign-in does. Nothing is left on a shared desk, and several members' caches
 * cannot fill the one quota in which drafts and unconfirmed writes are kept.
 */
export const cacheStore: KeyValueStore = {
    getItem: async key => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
    removeItem: async key => sessionStorage.removeItem(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, sessionStorage.getItem(key)])),
    setMany: async values => Object.entries(values).forEach(([key, value]) => sessionStorage.setItem(key, value)),
    removeMany: async keys => keys.forEach(key => sessionStorage.removeItem(key)),
    getAllKeys: async () => Object.keys(sessionStorage),
};
