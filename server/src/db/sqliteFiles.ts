import {statSync} from 'node:fs';
import type Database from 'better-sqlite3';
import {unavailable} from './store';

const IF_THERE = {throwIfNoEntry: false} as const;

/**
 * SQLite goes on committing to files that have been deleted or replaced, and all of it is gone after a restart. This
 * gives a check to make before every write, outside a transaction. It uses only `stat`, since closing any descriptor
 * of these files would release SQLite's locks on them.
 */
export function watchFiles(database: Database.Database): () => void {
    const [file, log] = [database.name, `${database.name}-wal`];
    const othersCommits = (): unknown => database.pragma('data_version', {simple: true});
    let commits = othersCommits();
    let known = statSync(file);
    const logInode = statSync(log).ino;

    /** A copy over the file keeps its inode. Only a checkpoint may write to it, ours or another connection's. */
    function wasCheckpointed(): boolean {
        const [state] = database.pragma('wal_checkpoint(noop)') as {checkpointed: bigint}[];
        const before = commits;
        commits = othersCommits();
        return state?.checkpointed !== 0n || commits !== before;
    }

    return () => {
        const found = statSync(file, IF_THERE);
        if (
            found?.ino !== known.ino ||
            statSync(log, IF_THERE)?.ino !== logInode ||
            (found.mtimeMs !== known.mtimeMs && !(found.size > 0 && wasCheckpointed()))
        ) {
            throw unavailable(
                new Error(`${file} or its log was deleted, moved or replaced while in use. Nothing is being saved.`),
                "The server's data files have been deleted or replaced, so nothing can be saved. Tell whoever runs it.",
            );
        }
        known = found;
    };
}
