import {copyFileSync, existsSync, mkdirSync, statSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {sql} from 'kysely';
import type {Store} from '../db/store';
import {looksLikeArchive, pack} from './archive';
import {type DataSource, openSqliteIn, refuseEmpty, usesPostgres, using} from './database';
import {type DataFolder, dataFolder} from './dataFolder';
import {putInPlace, withScratchFolder} from './durableFiles';
import {attempt, Failure} from './failure';

/** The work is done beside `file`, so that a backup to another disk cannot fill the one that the server writes to. */
export function writeBackup(store: Store, folder: DataFolder, file: string): Promise<void> {
    return attempt(`Cannot write the backup ${file}`, () =>
        withScratchFolder(dirname(file), async scratch => {
            const copy = dataFolder(scratch);
            // One read transaction, so the copy is of a single moment and no writer waits for it.
            await sql`vacuum into ${copy.database}`.execute(store.db);
            mkdirSync(dirname(copy.authority));
            for (const part of ['authorityKey', 'authority'] as const) {
                if (existsSync(folder[part])) {
                    copyFileSync(folder[part], copy[part]);
                }
            }
            const draft = join(scratch, 'backup.tar.gz');
            await pack(scratch, draft, new Date());
            putInPlace(draft, file);
        }),
    );
}

async function mayReplace(file: string): Promise<boolean> {
    const found = statSync(file, {throwIfNoEntry: false});
    return !found || (found.isFile() && (found.size === 0 || (await looksLikeArchive(file))));
}

export async function backUp(source: DataSource, file: string): Promise<void> {
    const {folder} = source;
    if (usesPostgres(source)) {
        throw new Failure(
            'The data is in PostgreSQL, so nothing was backed up. Use "pg_dump --format=custom" for it, and keep ' +
                `a copy of ${dirname(folder.authority)} if phones trust this server's own certificate authority.`,
        );
    }
    if (!(await attempt(`Cannot write the backup ${file}`, () => mayReplace(file)))) {
        throw new Failure(`${file} already exists and is not a backup. Choose another name.`);
    }
    await using(openSqliteIn(folder, {mustExist: true, readOnly: true}), database => {
        refuseEmpty(database);
        return writeBackup(database.store, folder, file);
    });
}
