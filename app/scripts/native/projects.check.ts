import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {createRequire} from 'node:module';
import {basename, dirname, join, parse, resolve} from 'node:path';
import {test} from 'node:test';
import {APP, manifest, MODULES, read} from './project';

const XCODE_PROJECT = 'ios/FeedErp.xcodeproj/project.pbxproj';
const ANDROID_MAIN = 'android/app/src/main';
const ICON_FONT = 'MaterialCommunityIcons.ttf';
const textFonts = readdirSync(join(APP, 'assets/fonts'))
    .filter(file => file.endsWith('.ttf'))
    .sort();

/** The first group of each match. A pattern that no longer matches fails, or its check would pass unseen. */
function named(file: string, pattern: RegExp): string[] {
    const names = [...read(file).matchAll(pattern)].flatMap(match => match[1] ?? []);
    assert.notEqual(names.length, 0, `${file} has nothing that matches ${pattern}`);
    return names;
}

function assertExist(folder: string, paths: string[]): void {
    assert.deepEqual(
        paths.filter(path => !existsSync(resolve(APP, folder, path))),
        [],
        `missing from ${folder}`,
    );
}

test('the paths in the Gradle files exist', () => {
    for (const file of ['android/settings.gradle', 'android/app/build.gradle']) {
        assertExist(dirname(file), named(file, /\b(?:file|includeBuild)\(["']([^"']+)["']\)/g));
    }
});

test("the resources that Android's manifest, theme and icon name exist", () => {
    const res = join(APP, ANDROID_MAIN, 'res');
    const files = readdirSync(res, {recursive: true, encoding: 'utf8'}).filter(file => file.endsWith('.xml'));
    const defined = files.flatMap(file =>
        file.startsWith('values')
            ? [...read(join(res, file)).matchAll(/<(\w+) name="(\w+)"/g)].map(([, kind, name]) => `${kind}/${name}`)
            : `${dirname(file).split('-')[0]}/${parse(file).name}`,
    );
    const used = ['AndroidManifest.xml', 'res/values/styles.xml', 'res/mipmap-anydpi-v26/ic_launcher.xml'].flatMap(
        file => named(join(ANDROID_MAIN, file), /["> ]@(\w+\/\w+)/g),
    );
    assert.deepEqual(
        used.filter(name => !defined.includes(name)),
        [],
    );
});

test('the scripts and local pods in the Podfile exist', () => {
    const scripts = named('ios/Podfile', /([\w/-]+\.rb)/g);
    assertExist(
        '.',
        scripts.map(script => createRequire(import.meta.url).resolve(script)),
    );
    assertExist(
        'ios',
        named('ios/Podfile', /:path => '([^']+)'/g).map(pod => `${pod}/${basename(pod)}.podspec`),
    );
});

test('the files in the Xcode project exist', () => {
    // CocoaPods writes the support files during `pod install`.
    assertExist(
        'ios',
        named(
            XCODE_PROJECT,
            /isa = PBXFileReference;.* path = "?(?!"|Target Support Files)([^";]+)"?; sourceTree = "<group>"/g,
        ),
    );
    const icons = 'ios/FeedErp/Images.xcassets/AppIcon.appiconset';
    assertExist(icons, named(`${icons}/Contents.json`, /"filename" : "(.+)"/g));
});

test('both platforms carry every font', () => {
    const fontFile = /([\w-]+\.ttf)/g;
    assertExist(join(MODULES, 'react-native-vector-icons/Fonts'), [ICON_FONT]);

    assert.deepEqual(named('android/app/build.gradle', fontFile), [ICON_FONT]);
    const registered = named(`${ANDROID_MAIN}/java/com/feederp/app/MainApplication.kt`, /"([A-Z]\w+-\w+)"/g);
    assert.deepEqual(registered.map(name => `${name}.ttf`).sort(), textFonts);

    // The icon font is copied by its pod, and a second copy in the project would fail the build.
    assert.deepEqual(named(XCODE_PROJECT, /([\w-]+\.ttf) in Resources \*\/,/g).sort(), textFonts);
    assert.deepEqual(named('ios/FeedErp/Info.plist', fontFile).sort(), [ICON_FONT, ...textFonts].sort());
});

test('both platforms declare what the device code uses', () => {
    const permissions = named(`${ANDROID_MAIN}/AndroidManifest.xml`, /"android\.permission\.(\w+)"/g);
    assert.deepEqual(permissions.sort(), ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE']);

    // The App Store refuses an upload that links a request with no usage text, though the app never makes it.
    const library = join(MODULES, 'react-native-geolocation-service/ios/LocationProvider.swift');
    const usageKeys: Record<string, string> = {Always: 'LocationAlwaysAndWhenInUse', WhenInUse: 'LocationWhenInUse'};
    const explained = named('ios/FeedErp/Info.plist', /<key>NS(\w+)UsageDescription<\/key>\s*<string>\w/g);
    assert.deepEqual(
        named(library, /\.request(\w+)Authorization\(/g).filter(level => !explained.includes(usageKeys[level] ?? '')),
        [],
    );
});

test('both platforms start the component that index.js registers', () => {
    const {name} = JSON.parse(read('app.json')) as {name: string};
    assert.deepEqual(named('ios/FeedErp/SceneDelegate.swift', /withModuleName: "(\w+)"/g), [name]);
    assert.deepEqual(
        named(`${ANDROID_MAIN}/java/com/feederp/app/MainActivity.kt`, /getMainComponentName\(\): String = "(\w+)"/g),
        [name],
    );
});

test('the Xcode project has the version in package.json', () => {
    assert.deepEqual([...new Set(named(XCODE_PROJECT, /MARKETING_VERSION = (.+);/g))], [manifest.version]);
});
