import AsyncStorage from '@react-native-async-storage/async-storage';
import {NativeModules, Platform} from 'react-native';

// The store itself is in jest/nativeModules.js, and outlives a restart. These are the things that happen to it.

const native = NativeModules.RNKeychainManager;

/** KeychainModule.kt rejects with this code when the Keystore fails, and iOS with its status before the first unlock. */
function refusal() {
    const [code, message] =
        Platform.OS === 'android'
            ? ['E_STORAGE_ACCESS_ERROR', 'Could not access Keystore']
            : ['-25308', 'User interaction is not allowed.'];
    return Object.assign(new Error(message), {code});
}

export const refuseNextRead = () => native.getGenericPasswordForOptions.mockRejectedValueOnce(refusal());

export async function keychainText() {
    const [{service}] = native.setGenericPasswordForOptions.mock.lastCall;
    return (await native.getGenericPasswordForOptions({service})).password;
}

/** Android keeps the entry in the app's own files, which go with the app. The iOS keychain stays. */
export async function reinstall() {
    await AsyncStorage.clear();
    if (Platform.OS === 'android') {
        await native.resetGenericPasswordForOptions(native.setGenericPasswordForOptions.mock.lastCall[0]);
    }
}
