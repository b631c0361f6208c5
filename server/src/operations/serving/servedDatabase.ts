import {existsSync} from 'node:fs';
import {migrate} from '../../db/migrate';
import type {Store} from '../../db/store';
import {attempt, Failure} from '../../failure';
import {MIGRATIONS} from '../../migrations';
import {
    type Database,
    type DataSource,
    hasCompany,
    lostDatabase,
    markAsUsingPostgres,
    markAsUsingSqlite,
    openLive,
    openSqliteIn,
    refuseNewer,
    usesPostgres,
    using,
} from '../../storage/database';
import {type DataFolder, dataFolder} from '../../storage/dataFolder';
import {putInPlace, withScratchFolder} from '../../storage/durableFiles';
import {upgrade} from './upgrade';

/** The first release left no marker, but did leave a certificate. */
function hasBeenServed(folder: DataFolder): boolean {
    return [folder.sqliteMarker, folder.serverCertificate, `${folder.database}-wal`].some(existsSync);
}

/** It gets its name only once it is whole, so a file with no schema is never a first start that was cut short. */
function createSqlite(folder: DataFolder): Promise<void> {
    if (hasBeenServed(folder)) {
        throw lostDatabase(folder.database, 'is missing');
    }
    return attempt(`Cannot create ${folder.database}`, () =>
        withScratchFolder(folder.root, async scratch => {
            const draft = dataFolder(scratch);
            await using(openSqliteIn(draft), ({store}) => migrate(store, MIGRATIONS));
            putInPlace(draft.database, folder.database);
        }),
    );
}

async function refuseUnmoved(folder: DataFolder): Promise<void> {
    if (existsSync(folder.database) && (await using(openSqliteIn(folder, {readOnly: true}), hasCompany))) {
        throw new Failure(
            `The data of ${folder.root} is still in SQLite. Run "feed-erp move-to-postgres" first, or leave out ` +
                '--database-url, or name another folder with --data.',
        );
    }
}

async function openCurrent(source: DataSource, {mayBeNew}: {mayBeNew: boolean}): Promise<Store> {
    const open = (): Promise<Database> => openLive(source, {mustExist: true, watched: true});
    const database = await open();
    const {applied, pending, unknown} = database.schema;
    if (pending.length === 0 && unknown.length === 0) {
        return database.store;
    }
    await database.store.close();
    refuseNewer(database);
    if (applied.length === 0 && !mayBeNew) {
        throw lostDatabase(database.name, 'is empty');
    }
    await upgrade(source, database);
    return (await open()).store;
}

/** Opens the live database with this release's schema. It makes one only for a folder that has never had one. */
export async function openForServing(source: DataSource): Promise<Store> {
    const {folder, databaseUrl} = source;
    const firstOnPostgres = databaseUrl !== undefined && !usesPostgres({folder});
    if (firstOnPostgres) {
        await refuseUnmoved(folder);
    } else if (!usesPostgres(source) && !existsSync(folder.database)) {
        await createSqlite(folder);
    }
    const store = await openCurrent(source, {mayBeNew: firstOnPostgres});
    try {
        await (databaseUrl ? markAsUsingPostgres(folder) : markAsUsingSqlite(folder));
    } catch (error) {
        await store.close();
        throw error;
    }
    return store;
}
