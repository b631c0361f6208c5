import {existsSync, statSync} from 'node:fs';
import {sql} from 'kysely';
import {rowLimit} from '../db/fragments';
import {type MigrationState, migrationState} from '../db/migrate';
import type {PostgresOptions} from '../db/postgres';
import {openSqlite, type SqliteOptions} from '../db/sqlite';
import type {Db, Store} from '../db/store';
import {attempt, Failure} from '../failure';
import {MIGRATIONS} from '../migrations';
import type {DataFolder} from './dataFolder';
import {writeWhole} from './durableFiles';

export interface Database {
    store: Store;
    /** What a message calls it. This never has a password. */
    name: string;
    schema: MigrationState;
}

export interface DataSource {
    folder: DataFolder;
    databaseUrl?: string;
}

function open(name: string, connect: () => Store | Promise<Store>): Promise<Database> {
    return attempt(`Cannot open ${name}`, async () => {
        const store = await connect();
        try {
            return {store, name, schema: await migrationState(store, MIGRATIONS)};
        } catch (error) {
            await store.close();
            throw error;
        }
    });
}

export function lostDatabase(name: string, how: string): Failure {
    return new Failure(
        `${name} ${how}, so the data is not where it was. Put it back, or bring in the newest backup with ` +
            '"feed-erp restore FILE --data NEW_DIR". To start afresh, name a new folder with --data.',
    );
}

export function openSqliteIn(folder: DataFolder, options: SqliteOptions = {}): Promise<Database> {
    if (options.mustExist && !existsSync(folder.database)) {
        throw new Failure(`There is no data in ${folder.root}. Name the server's data folder with --data.`);
    }
    // Opening it would make it a new database, and delete a log that may hold the last copy of something.
    if (statSync(folder.database, {throwIfNoEntry: false})?.size === 0) {
        throw lostDatabase(folder.database, 'is empty');
    }
    return open(folder.database, () => openSqlite(folder.database, options));
}

export function openPostgresAt(url: string, options?: PostgresOptions): Promise<Database> {
    const {host, pathname} = new URL(url);
    return open(`the PostgreSQL database ${host}${pathname}`, async () => {
        const {openPostgres} = await import('../db/postgres');
        return openPostgres(url, options);
    });
}

export function usesPostgres({folder, databaseUrl}: DataSource): boolean {
    return databaseUrl !== undefined || existsSync(folder.postgresMarker);
}

export async function markAsUsingPostgres(folder: DataFolder): Promise<void> {
    if (!usesPostgres({folder})) {
        const text =
            'The data is in PostgreSQL. While this file is here, feed-erp uses no SQLite file in this folder.\n';
        await attempt(`Cannot write ${folder.postgresMarker}`, () => writeWhole(folder.postgresMarker, text));
    }
}

export async function markAsUsingSqlite({sqliteMarker}: DataFolder): Promise<void> {
    if (!existsSync(sqliteMarker)) {
        const text = 'This folder has had a database. While this file is here, feed-erp does not start an empty one.\n';
        await attempt(`Cannot write ${sqliteMarker}`, () => writeWhole(sqliteMarker, text));
    }
}

/** Opens whichever database holds the live data. */
export function openLive(
    {folder, databaseUrl}: DataSource,
    options?: SqliteOptions & PostgresOptions,
): Promise<Database> {
    if (databaseUrl) {
        return openPostgresAt(databaseUrl, options);
    }
    if (usesPostgres({folder})) {
        throw new Failure(
            `The data of ${folder.root} is in PostgreSQL: give --database-url. To go back to SQLite, without ` +
                `anything written to PostgreSQL, delete ${folder.postgresMarker}.`,
        );
    }
    return openSqliteIn(folder, options);
}

export async function using<Result>(
    opening: Promise<Database>,
    work: (database: Database) => Result | Promise<Result>,
): Promise<Result> {
    const database = await opening;
    try {
        return await attempt(`Cannot use ${database.name}`, () => work(database));
    } finally {
        await database.store.close();
    }
}

export function refuseNewer({name, schema}: Pick<Database, 'name' | 'schema'>): void {
    if (schema.unknown.length > 0) {
        throw new Failure(`A newer release of feed-erp wrote ${name}. Nothing was changed: use that release.`);
    }
}

export function refuseEmpty({name, schema}: Database): void {
    if (schema.applied.length === 0) {
        throw new Failure(`There is no data in ${name}.`);
    }
}

export async function firstCompanyId(db: Db): Promise<string | undefined> {
    return (await db.selectFrom('companies').select('id').orderBy('id').limit(rowLimit(1)).executeTakeFirst())?.id;
}

export async function hasCompany({store, schema}: Database): Promise<boolean> {
    return schema.applied.length > 0 && (await store.read(firstCompanyId)) !== undefined;
}

export function requireCurrent(database: Database): void {
    refuseNewer(database);
    refuseEmpty(database);
    if (database.schema.pending.length > 0) {
        throw new Failure(`An older release of feed-erp wrote ${database.name}. Run "feed-erp serve" to upgrade it.`);
    }
}

/** Keeps every other process out of a SQLite file until the store is closed. It fails if one has the file open. */
export function holdExclusively({store, name}: Database): Promise<void> {
    return attempt(`Stop the server that is using ${name} first`, async () => {
        await sql`pragma busy_timeout = 500`.execute(store.db);
        await sql`pragma locking_mode = exclusive`.execute(store.db);
        await sql`begin immediate`.execute(store.db);
        await sql`commit`.execute(store.db);
    });
}
