module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // zod uses `export * as`, which the preset leaves alone. The worklets plugin has to come last.
    plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
    env: {
        // Metro handles the import() of lazily loaded screens itself; Jest needs it turned into require().
        test: {plugins: ['@babel/plugin-transform-dynamic-import']},
    },
};
