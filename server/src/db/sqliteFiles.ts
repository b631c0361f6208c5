import {randomInt} from 'node:crypto';
import {closeSync, openSync, readSync, statSync} from 'node:fs';
import type Database from 'better-sqlite3';
import {unavailable} from './store';

const IF_THERE = {throwIfNoEntry: false} as const;
const HEADER_BYTES = 100;
/** Windows may put off changing a file's time until it is closed. */
const TIMES_ARE_PROMPT = process.platform !== 'win32';

export interface FileWatch {
    /** To be made before every write, outside a transaction. */
    check(): void;
    /** Only once the database is closed, since closing any descriptor of its file releases SQLite's locks on it. */
    close(): void;
}

/** SQLite goes on committing to files that have been deleted or replaced, and all of it is gone after a restart. */
export function watchFiles(database: Database.Database): FileWatch {
    const [file, log] = [database.name, `${database.name}-wal`];
    const othersCommits = (): unknown => database.pragma('data_version', {simple: true});
    let commits = othersCommits();
    let known = statSync(file);
    const logInode = statSync(log).ino;
    const descriptor = openSync(file, 'r');
    let outline = outlineOf(known.size);
    let stamped = false;

    function outlineOf(size: number): string {
        const header = Buffer.alloc(HEADER_BYTES);
        readSync(descriptor, header, {position: 0});
        return `${size} ${header.toString('hex')}`;
    }

    /** A copy over the file keeps its inode. Only a checkpoint may write to it, ours or another connection's. */
    function wasCheckpointed(): boolean {
        const [state] = database.pragma('wal_checkpoint(noop)') as {checkpointed: bigint}[];
        const before = commits;
        commits = othersCommits();
        return state?.checkpointed !== 0n || commits !== before;
    }

    function refuse(): never {
        throw unavailable(
            new Error(`${file} or its log was deleted, moved or replaced while in use. Nothing is being saved.`),
            "The server's data files have been deleted or replaced, so nothing can be saved. Tell whoever runs it.",
        );
    }

    function look(trustTime: boolean): void {
        const found = statSync(file, IF_THERE);
        if (found?.ino !== known.ino || statSync(log, IF_THERE)?.ino !== logInode) {
            refuse();
        }
        const seen = trustTime && found.ctimeMs === known.ctimeMs ? outline : outlineOf(found.size);
        if (seen !== outline) {
            if (found.size === 0 || !wasCheckpointed()) {
                refuse();
            }
            outline = seen;
            stamped = false;
        }
        known = found;
    }

    return {
        check() {
            look(TIMES_ARE_PROMPT);
            while (!stamped) {
                // The next checkpoint puts this in the header, which an earlier copy of the same size could otherwise share.
                database.pragma(`user_version = ${randomInt(2 ** 31)}`);
                stamped = true;
                // That commit may itself have ended in a checkpoint.
                look(false);
            }
        },
        close: () => closeSync(descriptor),
    };
}
