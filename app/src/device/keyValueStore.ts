import type {AsyncStorage} from '@react-native-async-storage/async-storage';

export type KeyValueStore = Pick<AsyncStorage, 'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'>;
