import {
    closeSync,
    fsyncSync,
    linkSync,
    mkdtempSync,
    openSync,
    renameSync,
    rmSync,
    statSync,
    writeFileSync,
} from 'node:fs';
import {readdir, rm} from 'node:fs/promises';
import {basename, dirname, join} from 'node:path';
import {HOUR_MS} from '@feed-erp/domain';

export const PRIVATE_FOLDER = 0o700;
const PRIVATE_FILE = 0o600;
/** The number is the owner's process id, which the first release left out. */
const SCRATCH_NAME = /^\.feed-erp-(?:(\d+)-)?\w{6}$/;
const UNOWNED_SCRATCH_MS = HOUR_MS;

interface Placing {
    /** Throw EEXIST rather than replace a file. */
    keepExisting?: boolean;
}

function syncToDisk(path: string, flags: 'r' | 'r+'): void {
    const descriptor = openSync(path, flags);
    try {
        fsyncSync(descriptor);
    } finally {
        closeSync(descriptor);
    }
}

function isRunning(pid: number): boolean {
    try {
        return process.kill(pid, 0);
    } catch (error) {
        return (error as NodeJS.ErrnoException).code !== 'ESRCH';
    }
}

/** A process that was killed leaves its scratch folder, which may hold a whole copy of the database. */
export async function removeAbandonedScratch(parent: string): Promise<void> {
    for (const name of await readdir(parent)) {
        const [isScratch, owner] = SCRATCH_NAME.exec(name) ?? [];
        const path = join(parent, name);
        const found = isScratch && statSync(path, {throwIfNoEntry: false});
        // Windows has no user ids, and gives every file 0.
        if (found && found.uid === (process.getuid?.() ?? 0)) {
            if (owner ? !isRunning(Number(owner)) : Date.now() - found.mtimeMs > UNOWNED_SCRATCH_MS) {
                await rm(path, {recursive: true, force: true});
            }
        }
    }
}

/** Lends `work` a private folder inside `parent`, and removes it afterwards, even if the process exits first. */
export async function withScratchFolder<Result>(
    parent: string,
    work: (scratch: string) => Result | Promise<Result>,
): Promise<Result> {
    await removeAbandonedScratch(parent);
    const scratch = mkdtempSync(join(parent, `.feed-erp-${process.pid}-`));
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
    // Windows syncs only what is open for writing, and so no folder.
    syncToDisk(draft, 'r+');
    (keepExisting ? linkSync : renameSync)(draft, path);
    if (process.platform !== 'win32') {
        syncToDisk(dirname(path), 'r');
    }
}

export function writeWhole(path: string, text: string, placing?: Placing): Promise<void> {
    return withScratchFolder(dirname(path), scratch => {
        const draft = join(scratch, basename(path));
        writeFileSync(draft, text, {mode: PRIVATE_FILE});
        putInPlace(draft, path, placing);
    });
}
