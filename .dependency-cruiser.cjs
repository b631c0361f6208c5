/** Within `root`, none of `layers` imports one that is named before it. */
function inOrder(root, layers) {
    const pathOf = names => `^${root}/(${names.join('|')})[./]`;
    return layers.slice(1).map((layer, index) => ({
        name: 'layers-in-order',
        severity: 'error',
        from: {path: pathOf([layer])},
        to: {path: pathOf(layers.slice(0, index + 1))},
    }));
}

const LAYERS = {
    'app/src': 'App shell screens containers hooks services utils components navigation device styles',
    'app/src/screens': 'loading queue booking customers orders payments drafts',
    'domain/src': 'endpoints requests entities',
    'server/src': 'cli demo operations tls storage app routes http services migrations db',
    'server/src/services': 'spreadsheets customers payments orders balances directory stock accounts catalogue core',
};

module.exports = {
    forbidden: [
        ...Object.entries(LAYERS).flatMap(([root, layers]) => inOrder(root, layers.split(' '))),
        {
            name: 'only-domain-is-shared',
            severity: 'error',
            from: {path: '^(app|domain|server)/src/'},
            to: {pathNot: '^($1/(src/|assets/|package.json)|domain/src/)'},
        },
        {name: 'no-circle-of-files', severity: 'error', from: {}, to: {circular: true}},
        {name: 'no-circle-of-folders', severity: 'error', scope: 'folder', from: {}, to: {circular: true}},
    ],
    options: {
        includeOnly: '^(app|domain|server)/(?!node_modules)',
        tsPreCompilationDeps: true,
        skipAnalysisNotInRules: true,
    },
};
