import {mkdirSync, renameSync, rmSync, writeFileSync} from 'node:fs';
import {dirname, resolve} from 'node:path';
import {filesUnder} from '../files';

export interface OutputFile {
    path: string;
    contents: Uint8Array;
}

/**
 * Writes `files` in order, each in one step, and only then clears what else `folder` holds, so that
 * a server which starts or serves during a build finds whole files.
 */
export function replaceOutput(folder: string, files: OutputFile[], mode = 0o644): void {
    for (const {path, contents} of files) {
        const draft = `${path}.${process.pid}`;
        mkdirSync(dirname(path), {recursive: true});
        writeFileSync(draft, contents, {mode});
        renameSync(draft, path);
    }
    const current = new Set(files.map(({path}) => resolve(path)));
    filesUnder(resolve(folder))
        .filter(path => !current.has(path))
        .forEach(path => rmSync(path, {force: true}));
}
