import {readFile} from 'node:fs/promises';
import {join, relative} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';
import {filesUnder} from '../files';
import {run} from '../run';
import {type OutputFile, replaceOutput} from './output';

const VITE_OUTPUT = 'app/build/web';
const SERVED = 'dist/web';
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|otf)$/;
const WORTH_COMPRESSING_BYTES = 2048;

async function encodingsOf(source: string): Promise<OutputFile[]> {
    const path = join(SERVED, relative(VITE_OUTPUT, source));
    const contents = await readFile(source);
    if (!COMPRESSIBLE.test(path) || contents.length < WORTH_COMPRESSING_BYTES) {
        return [{path, contents}];
    }
    return [
        {path, contents},
        {path: `${path}.br`, contents: await promisify(brotliCompress)(contents)},
        {path: `${path}.gz`, contents: await promisify(gzip)(contents, {level: constants.Z_BEST_COMPRESSION})},
    ];
}

export async function buildWeb(): Promise<void> {
    run('npm', ['run', 'build:web', '--workspace', 'app']);
    replaceOutput(SERVED, (await Promise.all(filesUnder(VITE_OUTPUT).map(encodingsOf))).flat());
}
