import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'com.feederp.app.session';

export async function readSecret(): Promise<string | null> {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
}

/** Keeps the value encrypted on this device alone (no backup carries it to another), with no biometric prompt. */
export async function saveSecret(value: string): Promise<void> {
    await setGenericPassword('session', value, {
        service,
        // Not "when unlocked": a token refresh can finish just after the screen locks, and must still be saved.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
}

export async function clearSecret(): Promise<void> {
    await resetGenericPassword({service});
}

/** Says, before a new sign-in is saved, whether it is to outlast a browser's tab. A phone keeps every one. */
export async function prepareVault(_keep: boolean): Promise<void> {}

/** Runs `act` while no other tab that shares the secret does, and gives it the secret if it is a shared one. */
export function shareSecret<Result>(act: (secret: string | null) => Promise<Result>): Promise<Result> {
    return act(null);
}

/** Hears that another tab has cleared the secret that this one shares, or put another sign-in in its place. */
export function watchSecretEnd(_onEnd: () => void): void {}
