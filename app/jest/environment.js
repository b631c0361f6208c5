const path = require('node:path');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const {buildSync} = require('esbuild');

let host;

/** As one CommonJS file, in which what the server loads with import() shares the modules of the rest. */
function compileHost() {
    const outfile = path.join(__dirname, `../build/host-${process.env.JEST_WORKER_ID}.cjs`);
    buildSync({
        entryPoints: [path.join(__dirname, 'host.ts')],
        outfile,
        bundle: true,
        platform: 'node',
        packages: 'external',
        alias: {'@feed-erp/domain': require.resolve('@feed-erp/domain')},
    });
    return require(outfile);
}

/**
 * React Native's environment, plus `loadHost()`, which runs the real server outside the sandbox. There it has Node's
 * own modules and timers, whatever a test does to the app's, and is compiled once for each worker.
 */
module.exports = class extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        this.global.loadHost = () => (host ??= compileHost());
    }
};
