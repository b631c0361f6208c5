/* eslint-env jest */

/** The native modules of an ordinary phone: not rooted, with a position fix and a keychain that starts empty. */

const keychain = new Map();

exports.RNKeychainManager = {
    setGenericPasswordForOptions: jest.fn(async ({service, storage}, username, password) => {
        keychain.set(service, {service, storage, username, password});
        return {service, storage};
    }),
    getGenericPasswordForOptions: jest.fn(async ({service}) => keychain.get(service) ?? false),
    resetGenericPasswordForOptions: jest.fn(async ({service}) => {
        keychain.delete(service);
        return true;
    }),
};

exports.RNFusedLocation = {
    getCurrentPosition: jest.fn((_options, onFix) => onFix({coords: {latitude: 22.5645, longitude: 72.9289}})),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
};

exports.JailMonkey = {isJailBroken: jest.fn(() => false)};

exports.RNCConfigModule = {getConfig: jest.fn(() => ({config: {SERVER_URL: 'https://feed.test'}}))};
