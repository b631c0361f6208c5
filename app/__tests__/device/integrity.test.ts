function isRootedWith(nativeModule) {
    jest.resetModules();
    require('react-native').NativeModules.JailMonkey = nativeModule;
    return require('../../src/device/integrity').isRooted();
}

test.each([true, false])("Android's native module answers through a function: %s", rooted => {
    expect(isRootedWith({isJailBroken: () => rooted})).toBe(rooted);
});

test.each([true, false])("iOS's native module answers through a constant: %s", rooted => {
    expect(isRootedWith({isJailBroken: rooted})).toBe(rooted);
});
