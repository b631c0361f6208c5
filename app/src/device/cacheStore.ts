import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from './keyValueStore';

/** Where copies of the server's data are kept. */
export function cacheStore(): KeyValueStore {
    return AsyncStorage;
}
