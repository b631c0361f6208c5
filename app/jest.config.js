const {availableParallelism} = require('node:os');

/** Packages published as ES modules, Flow or TypeScript, which Jest has to compile. Each is a prefix of a name. */
const uncompiled = ['react-native', '@react-native', '@react-navigation', 'jail-monkey', 'uuid'];

/** Each platform resolves its own `.ios` and `.android` files, in the app and in its libraries. */
const on = (platform, files) => ({
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    testEnvironment: '<rootDir>/jest/environment.js',
    testMatch: [`<rootDir>/__tests__/${files}.test.{ts,tsx}`],
    setupFiles: ['<rootDir>/jest/setup.js'],
    setupFilesAfterEnv: ['<rootDir>/jest/failOnConsole.js'],
    transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
    transformIgnorePatterns: [
        `/node_modules/(?!${uncompiled.join('|')})`,
        // Compiled already, and large.
        '/react-native/Libraries/Renderer/implementations/',
        '/react-native-paper/lib/commonjs/',
    ],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
});

module.exports = {
    projects: [on('android', '**/*'), on('ios', '{screens/tour,phone/!(*.android)}')],
    // The first test of a run also waits for React Native to be compiled.
    testTimeout: 180_000,
    // Jest would leave one core idle, which is half of a small machine.
    maxWorkers: Math.min(availableParallelism(), 4),
    // Each file leaves a copy of React Native behind in its worker.
    workerIdleMemoryLimit: '1GB',
};
