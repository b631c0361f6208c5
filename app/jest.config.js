/** Packages published as ES modules, Flow or TypeScript, which Jest has to compile. Each is a prefix of a name. */
const uncompiled = ['react-native', '@react-native', '@react-navigation', 'jail-monkey', 'uuid', 'kysely'];

module.exports = {
    preset: '@react-native/jest-preset',
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/jest/setup.js'],
    transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
    transformIgnorePatterns: [`/node_modules/(?!${uncompiled.join('|')})`],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
};
