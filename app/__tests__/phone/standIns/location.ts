import {NativeModules, Platform} from 'react-native';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const GRANTS = {allow: [FINE, COARSE, WHEN_IN_USE], approximate: [COARSE, WHEN_IN_USE], refuse: []};

/** Android prompts again after one refusal, and iOS never does. */
const REFUSALS_THAT_BLOCK = Platform.OS === 'android' ? 2 : 1;

export const system = {granted: [], refusals: 0, hasFix: true, prompt: undefined};

export function resetSystem() {
    Object.assign(system, {granted: [], refusals: 0, hasFix: true, prompt: undefined});
}

export function answerPrompt(answer: keyof typeof GRANTS) {
    const close = system.prompt;
    Object.assign(system, {granted: GRANTS[answer], prompt: undefined});
    system.refusals += answer === 'refuse' ? 1 : 0;
    close();
}

const blocked = () => system.refusals >= REFUSALS_THAT_BLOCK;
const statusOf = permission => (system.granted.includes(permission) ? 'granted' : blocked() ? 'blocked' : 'denied');

async function requestMultiple(permissions) {
    // Android 12 drops a request for the precise location that comes without the approximate one.
    const dropped = permissions.includes(FINE) && !permissions.includes(COARSE);
    if (!dropped && !blocked() && permissions.some(permission => statusOf(permission) !== 'granted')) {
        await new Promise(resolve => (system.prompt = resolve));
    }
    return Object.fromEntries(permissions.map(permission => [permission, statusOf(permission)]));
}

/** After RNPermissionsModuleImpl.kt and RNPermissionHandlerLocationWhenInUse.mm: a reply waits for the prompt. */
export const permissionsModule = {
    requestMultiple,
    request: async permission => (await requestMultiple([permission]))[permission],
};

/** After RNFusedLocationModule.java: it never prompts, and fails with a code from LocationError.java. */
NativeModules.RNFusedLocation.getCurrentPosition.mockImplementation(({timeout}, onFix, onError) => {
    if (!system.granted.length) {
        onError({code: 1, message: 'Location permission not granted.'});
    } else if (system.hasFix) {
        setTimeout(() => onFix({coords: {latitude: 22.5645, longitude: 72.9289}}), 300);
    } else {
        setTimeout(() => onError({code: 3, message: 'Location request timed out.'}), timeout);
    }
});
