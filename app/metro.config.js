const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    // The domain package and the hoisted node_modules are outside app/.
    watchFolders: [path.resolve(__dirname, '..')],
});
