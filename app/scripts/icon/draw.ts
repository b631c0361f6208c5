// Writes the icon in every form that the three builds use. Run it with `npm run icons` after changing sack.ts.
import {writeFileSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {ensureChromium} from '../../../scripts/chromium';
import {BLUE, SACK, tile} from './sack';

const ROUNDED = 16;
const ANDROID = 'android/app/src/main/res';

function svg(radius: number): string {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
    <path fill="${BLUE}" d="${tile(radius)}"/>
    <path fill="#FFFFFF" fill-rule="evenodd" d="${SACK}"/>
</svg>
`;
}

/** An Android vector of the middle `size` units of the canvas. */
function vector(size: number, layers: {colour: string; path: string}[]): string {
    const shift = (size - 108) / 2;
    const paths = layers.map(
        ({colour, path}) =>
            `<path android:fillColor="${colour}" android:fillType="evenOdd" android:pathData="${path}" />`,
    );
    return `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp" android:height="${size}dp" android:viewportWidth="${size}" android:viewportHeight="${size}">
    <group android:translateX="${shift}" android:translateY="${shift}">
        ${paths.join('\n        ')}
    </group>
</vector>
`;
}

const sack = {colour: '#FFFFFF', path: SACK};
writeFileSync('web/favicon.svg', svg(ROUNDED));
writeFileSync(`${ANDROID}/drawable/ic_launcher_foreground.xml`, vector(108, [sack]));
// Android 7 has no adaptive icons.
writeFileSync(`${ANDROID}/mipmap-anydpi/ic_launcher.xml`, vector(72, [{colour: BLUE, path: tile(ROUNDED)}, sack]));

const pictures = [
    {path: 'assets/images/logo.png', size: 72, radius: ROUNDED},
    {path: 'assets/images/logo@2x.png', size: 144, radius: ROUNDED},
    {path: 'assets/images/logo@3x.png', size: 216, radius: ROUNDED},
    {path: 'web/public/icon-192.png', size: 192, radius: ROUNDED},
    {path: 'web/public/icon-512.png', size: 512, radius: ROUNDED},
    // iOS rounds the corners itself, and refuses an icon with transparency.
    {path: 'ios/FeedErp/Images.xcassets/AppIcon.appiconset/icon.png', size: 1024, radius: 0},
    {path: 'web/public/icon-square.png', size: 512, radius: 0},
];
const browser = await chromium.launch({executablePath: ensureChromium()});
for (const {path, size, radius} of pictures) {
    const page = await browser.newPage({viewport: {width: size, height: size}});
    await page.setContent(`<body style="margin: 0">${svg(radius)}</body>`);
    await page.screenshot({path, omitBackground: radius > 0});
}
await browser.close();
