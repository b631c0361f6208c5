import {NativeModules} from 'react-native';
import {clearSecret, readSecret, saveSecret} from '../../src/device/vault';

const keychain = NativeModules.RNKeychainManager;

afterEach(clearSecret);

test('a new install has no secret', async () => {
    expect(await readSecret()).toBeNull();
});

test('the last secret saved is the one read', async () => {
    await saveSecret('first');
    await saveSecret('second');
    expect(await readSecret()).toBe('second');
});

test('a cleared secret is gone', async () => {
    await saveSecret('tokens');
    await clearSecret();
    expect(await readSecret()).toBeNull();
});

test('the secret stays on this device and needs no fingerprint', async () => {
    await saveSecret('tokens');
    const [options] = keychain.setGenericPasswordForOptions.mock.lastCall;
    expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
    expect(options.storage).toBe('KeystoreAESGCM_NoAuth');
    expect(options.accessControl).toBeUndefined();
    expect(options.cloudSync).toBeUndefined();
});

test('a failing keychain is reported, and not taken for an empty one', async () => {
    keychain.setGenericPasswordForOptions.mockRejectedValueOnce(new Error('Keystore is locked'));
    await expect(saveSecret('tokens')).rejects.toThrow('Keystore is locked');
    keychain.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('Decryption failed'));
    await expect(readSecret()).rejects.toThrow('Decryption failed');
});
