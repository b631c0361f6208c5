// Usage: main.ts [--if-stale] [server] [web]. With no part named, it builds both.
import {createHash} from 'node:crypto';
import {existsSync, readFileSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {filesUnder} from '../files';
import {buildServer} from './server';
import {buildWeb} from './web';

const SHARED_SOURCES = ['domain/src', 'scripts/build', 'package.json', 'package-lock.json'];
const NOT_SOURCES = ['android', 'ios', 'build', 'node_modules', 'vendor', 'scripts', '__tests__'].map(name =>
    join('app', name),
);

const PARTS = [
    {name: 'server', source: 'server/src', product: 'dist/feed-erp.mjs', build: buildServer},
    {name: 'web', source: 'app', product: 'dist/web/index.html', build: buildWeb},
];

function fingerprintOf(source: string): string {
    const hash = createHash('sha256');
    for (const file of [source, ...SHARED_SOURCES].flatMap(path => filesUnder(path, NOT_SOURCES))) {
        const {size, mtimeMs} = statSync(file);
        hash.update(`${file} ${size} ${mtimeMs}\n`);
    }
    return hash.digest('hex');
}

const {values, positionals} = parseArgs({options: {'if-stale': {type: 'boolean'}}, allowPositionals: true});

for (const part of PARTS.filter(({name}) => positionals.length === 0 || positionals.includes(name))) {
    const stamp = `dist/.${part.name}.stamp`;
    const fingerprint = fingerprintOf(part.source);
    const fresh = existsSync(part.product) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint;
    if (!fresh || !values['if-stale']) {
        rmSync(stamp, {force: true});
        await part.build();
        writeFileSync(stamp, fingerprint);
    }
}
