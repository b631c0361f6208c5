import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, join, parse} from 'node:path';
import subsetFont from 'subset-font';
import type {Plugin} from 'vite';

const require = createRequire(import.meta.url);
const here = (path: string): string => join(import.meta.dirname, path);

const OUTPUT = here('build/fonts');
const TYPEFACES = here('assets/fonts');
const ICON_NAMES = 'glyphmaps/MaterialCommunityIcons.json';
const PAPER = join(dirname(require.resolve('react-native-paper/package.json')), 'src/components');

/** Without small capitals, fractions and the like, which no style asks for. */
const SLIM = {
    targetFormat: 'woff2',
    noHinting: true,
    notdefOutline: true,
    keepFeatures: ['ccmp', 'kern', 'liga', 'mark', 'mkmk', 'tnum'],
};

type Ranges = [first: number, last: number][];

/** Western letters, punctuation and currency signs. */
const EVERYDAY: Ranges = [
    [0x20, 0xff],
    [0x2000, 0x206f],
    [0x20a0, 0x20bf],
];
/** Roboto's other Latin, Greek and Cyrillic letters, fetched when a name has one. The device draws all other scripts. */
const RARE: Ranges = [
    [0x100, 0x52f],
    [0x1e00, 0x1fff],
];

function charactersIn(ranges: Ranges): string {
    return ranges
        .flatMap(([first, last]) => Array.from({length: last - first + 1}, (_, at) => String.fromCodePoint(first + at)))
        .join('');
}

function sourceUnder(folder: string): string {
    return readdirSync(folder, {recursive: true, encoding: 'utf8'})
        .filter(file => /\.tsx?$/.test(file))
        .map(file => readFileSync(join(folder, file), 'utf8'))
        .join('\n');
}

/** Every icon whose name is a quoted word in `source`, which errs on the side of too many. */
function iconsNamedIn(source: string): Record<string, number> {
    const [joined] = /(\b(icon|cue)(=\{|: )|<Glyph\s+name=\{)`.*/.exec(source) ?? [];
    if (joined) {
        throw new Error(`Write an icon's name whole, or the browser's font will lack it: ${joined}`);
    }
    const words = new Set(source.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
    const icons = Object.entries<number>(require(`react-native-vector-icons/${ICON_NAMES}`));
    return Object.fromEntries(icons.filter(([name]) => words.has(name)));
}

/** Writes a part of a font, and gives its rule. The family is named after the file, as on the phones. */
async function cut(font: string, part: string, characters: string, only?: Ranges): Promise<string> {
    const family = parse(font).name;
    const file = `${family}-${part}.woff2`;
    writeFileSync(join(OUTPUT, file), await subsetFont(readFileSync(font), characters, SLIM));
    // It claims every weight, so that no browser fakes one.
    return `@font-face {
        font-family: '${family}';
        font-style: ${family.endsWith('Italic') ? 'italic' : 'normal'};
        font-weight: 1 1000;
        src: url('./${file}');
        ${only ? `unicode-range: ${only.map(range => `U+${range.map(end => end.toString(16)).join('-')}`)};` : ''}
    }`;
}

/** Cuts the fonts, and the table of icons' names, down to what the app draws. web/page.css imports the result. */
export function smallFonts(): Plugin {
    const source = [here('src'), here('../domain/src'), PAPER].map(sourceUnder).join('\n');
    const icons = iconsNamedIn(source);
    return {
        name: 'small-fonts',
        enforce: 'pre',
        async buildStart() {
            mkdirSync(OUTPUT, {recursive: true});
            const iconFont = require.resolve('react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
            const everyday = [...new Set(charactersIn(EVERYDAY) + source)].join('');
            const rules = [await cut(iconFont, 'used', String.fromCodePoint(...Object.values(icons)))];
            for (const file of readdirSync(TYPEFACES).filter(name => name.endsWith('.ttf'))) {
                const font = join(TYPEFACES, file);
                rules.push(await cut(font, 'rare', charactersIn(RARE), RARE), await cut(font, 'everyday', everyday));
            }
            writeFileSync(join(OUTPUT, 'fonts.css'), rules.join('\n'));
        },
        load: id => (id.endsWith(ICON_NAMES) ? JSON.stringify(icons) : null),
    };
}
