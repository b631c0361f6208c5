import type {AsyncStorage} from '@react-native-async-storage/async-storage';

export type KeyValueStore = Omit<AsyncStorage, 'clear'>;
