import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {manifest, MODULES, outputFolder, PLATFORMS, reactNative, read} from './project';

interface Autolinking {
    dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

// Found by their files, and not by asking autolinking, so that one which it passes over shows.
const nativeLibraries = Object.keys(manifest.dependencies).filter(
    name =>
        name !== 'react-native' &&
        readdirSync(join(MODULES, name)).some(file => file === 'android' || file.endsWith('.podspec')),
);

test('every native library is linked on both platforms, and nothing else is', () => {
    const {dependencies} = JSON.parse(reactNative('config')) as Autolinking;
    for (const platform of PLATFORMS) {
        const linked = Object.keys(dependencies).filter(name => dependencies[name]?.platforms[platform]);
        assert.deepEqual(linked.sort(), [...nativeLibraries].sort(), platform);
    }
});

test("codegen writes each library's interface for both platforms", () => {
    const folder = outputFolder('codegen');
    reactNative('codegen', '--platform=all', `--outputPath=${folder}`);

    const specs = nativeLibraries.flatMap(name => {
        const {codegenConfig} = JSON.parse(read(join(MODULES, name, 'package.json'))) as {
            codegenConfig?: {name: string};
        };
        return codegenConfig?.name ?? [];
    });
    assert.notEqual(specs.length, 0);
    for (const generated of ['android/app/build/generated/source/codegen/jni', 'build/generated/ios/ReactCodegen']) {
        // A library has modules, views or both.
        const isWritten = (spec: string): boolean =>
            [`${spec}.h`, `${spec}/${spec}.h`, `react/renderer/components/${spec}`].some(path =>
                existsSync(join(folder, generated, path)),
            );
        assert.deepEqual(
            specs.filter(spec => !isWritten(spec)),
            [],
            `missing from ${generated}`,
        );
    }
});
