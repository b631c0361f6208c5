import {copyFileSync, existsSync, linkSync, mkdirSync, statfsSync, statSync, symlinkSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {sql} from 'kysely';
import type {Store} from '../../db/store';
import {attempt, Failure} from '../../failure';
import {type DataSource, hasCompany, openSqliteIn, refuseEmpty, usesPostgres, using} from '../../storage/database';
import {type DataFolder, dataFolder} from '../../storage/dataFolder';
import {putInPlace, withScratchFolder} from '../../storage/durableFiles';
import {looksLikeArchive, pack} from './archive';
import {eraseCredentials} from './credentials';

/** The copy, its archive, and some room for the server if it shares the disk. */
const ROOM_PER_BYTE = 1.5;

function requireRoom(folder: DataFolder, place: string): void {
    const {bavail, bsize} = statfsSync(place);
    const [needed, free] = [statSync(folder.database).size * ROOM_PER_BYTE, bavail * bsize];
    if (free < needed) {
        throw new Error(`it needs ${Math.ceil(needed / 2 ** 20)} MB free there, and has ${Math.floor(free / 2 ** 20)}`);
    }
}

/** A root's key can pose as any site to an Android phone, so an authority that has one never leaves the data folder. */
function copyAuthority(folder: DataFolder, copy: DataFolder): void {
    if ([folder.authority, folder.intermediate].every(existsSync) && !existsSync(folder.rootKey)) {
        mkdirSync(dirname(copy.authority));
        copyFileSync(folder.authority, copy.authority);
        copyFileSync(folder.intermediate, copy.intermediate);
    }
}

/** The work is done beside `file`, so that a backup to another disk cannot fill the one that the server writes to. */
function writeArchive(
    folder: DataFolder,
    file: string,
    options: {gzip: boolean},
    copyDatabase: (copy: DataFolder) => void | Promise<void>,
): Promise<void> {
    return attempt(`Cannot write the backup ${file}`, () =>
        withScratchFolder(dirname(file), async scratch => {
            const [copy, draft, now] = [dataFolder(scratch), join(scratch, 'draft'), new Date()];
            requireRoom(folder, scratch);
            await copyDatabase(copy);
            copyAuthority(folder, copy);
            await pack(scratch, draft, now, options);
            putInPlace(draft, file);
        }),
    );
}

export function writeBackup(store: Store, folder: DataFolder, file: string): Promise<void> {
    return writeArchive(folder, file, {gzip: true}, async copy => {
        // One read transaction, so the copy is of a single moment and no writer waits for it.
        await sql`vacuum into ${copy.database}`.execute(store.db);
        await eraseCredentials(copy);
    });
}

/** Many times as quick, for a database that nothing has open. It stays in the data folder, as it has the credentials. */
export function packAsItIs(folder: DataFolder, file: string): Promise<void> {
    // Windows lets only an administrator make a symbolic link.
    const link = process.platform === 'win32' ? linkSync : symlinkSync;
    return writeArchive(folder, file, {gzip: false}, copy => link(folder.database, copy.database));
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
    await using(openSqliteIn(folder, {mustExist: true, readOnly: true}), async database => {
        refuseEmpty(database);
        if (existsSync(file) && !(await hasCompany(database))) {
            throw new Failure(`There is no company in ${database.name}, so ${file} was not replaced.`);
        }
        await writeBackup(database.store, folder, file);
    });
}
