import {closeSync, fsyncSync, linkSync, mkdtempSync, openSync, renameSync, rmSync, writeFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';

export const PRIVATE_FOLDER = 0o700;
const PRIVATE_FILE = 0o600;

interface Placing {
    /** Throw EEXIST rather than replace a file. */
    keepExisting?: boolean;
}

function syncToDisk(path: string): void {
    const descriptor = openSync(path, 'r');
    try {
        fsyncSync(descriptor);
    } finally {
        closeSync(descriptor);
    }
}

/** Lends `work` a private folder inside `parent`, and removes it afterwards, even if the process exits first. */
export async function withScratchFolder<Result>(
    parent: string,
    work: (scratch: string) => Result | Promise<Result>,
): Promise<Result> {
    const scratch = mkdtempSync(join(parent, '.feed-erp-'));
    const remove = (): void => rmSync(scratch, {recursive: true, force: true});
    process.once('exit', remove);
    try {
        return await work(scratch);
    } finally {
        process.off('exit', remove);
        remove();
    }
}

/** Gives a finished file its name, on the same disk. A power cut leaves what was there, or the whole new file. */
export function putInPlace(draft: string, path: string, {keepExisting}: Placing = {}): void {
    syncToDisk(draft);
    (keepExisting ? linkSync : renameSync)(draft, path);
    syncToDisk(dirname(path));
}

export function writeWhole(path: string, text: string, placing?: Placing): Promise<void> {
    return withScratchFolder(dirname(path), scratch => {
        const draft = join(scratch, basename(path));
        writeFileSync(draft, text, {mode: PRIVATE_FILE});
        putInPlace(draft, path, placing);
    });
}
