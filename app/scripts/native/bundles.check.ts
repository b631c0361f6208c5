import assert from 'node:assert/strict';
import {join} from 'node:path';
import {test} from 'node:test';
import {MODULES, outputFolder, PLATFORMS, reactNative, read, run} from './project';

const HOST = {darwin: 'osx-bin', win32: 'win64-bin'}[process.platform as string] ?? 'linux64-bin';
const HERMESC = join(MODULES, 'hermes-compiler/hermesc', HOST, 'hermesc');

/** Node and browsers have these, so a call passes the compiler and every other test, then throws on a phone. */
const MISSING_FROM_HERMES = [
    '.toSorted(',
    'Object.groupBy(',
    'Map.groupBy(',
    'Array.fromAsync(',
    'AbortSignal.timeout(',
];

for (const platform of PLATFORMS) {
    test(`the ${platform} release bundle compiles to Hermes bytecode`, () => {
        const folder = outputFolder(platform);
        const bundle = join(folder, 'index.js');
        // Unminified, as Gradle and Xcode hand it to Hermes.
        reactNative(
            'bundle',
            `--platform=${platform}`,
            '--dev=false',
            '--minify=false',
            '--entry-file=index.js',
            `--bundle-output=${bundle}`,
            `--assets-dest=${folder}`,
        );
        run(HERMESC, ['-O', '-w', '-emit-binary', '-out', join(folder, 'index.hbc'), bundle]);

        const source = read(bundle);
        assert.deepEqual(
            MISSING_FROM_HERMES.filter(call => source.includes(call)),
            [],
            'Hermes lacks these functions',
        );
    });
}
