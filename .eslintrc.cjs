module.exports = {
    root: true,
    extends: ['@react-native', 'plugin:@typescript-eslint/recommended', 'prettier'],
    parser: '@typescript-eslint/parser',
    env: {es2022: true, node: true},
    ignorePatterns: ['node_modules/', '/dist/', '/data/', '/test-results/', 'app/build/', 'app/android/', 'app/ios/'],
    rules: {
        '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
        '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
        'no-void': ['error', {allowAsStatement: true}],
        'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
        'react/react-in-jsx-scope': 'off',
    },
    overrides: [
        {files: ['*.js', '*.cjs', '*.mjs'], parser: '@typescript-eslint/parser'},
        {
            files: ['app/src/**', 'domain/src/**', 'server/src/**'],
            rules: {
                '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
            },
        },
        // Metro, Jest and lazily loaded screens all work through require().
        {files: ['*.js', '*.cjs', 'app/**'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
    ],
};
