const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');

let host;

/**
 * React Native's environment, plus `loadHost()`, which runs the real server outside the sandbox. There it has Node's
 * own modules and timers, whatever a test does to the app's, and is compiled once for each worker.
 */
module.exports = class extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        this.global.loadHost = () => (host ??= tsx.require('./host.ts', __filename));
    }
};
