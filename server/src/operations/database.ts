import {existsSync} from 'node:fs';
import {sql} from 'kysely';
import {type MigrationState, migrationState} from '../db/migrate';
import {openSqlite, type SqliteOptions} from '../db/sqlite';
import type {Store} from '../db/store';
import type {DataFolder} from './dataFolder';
import {writeWhole} from './durableFiles';
import {attempt, Failure} from './failure';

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
            return {store, name, schema: await migrationState(store)};
        } catch (error) {
            await store.close();
            throw error;
        }
    });
}

export function openSqliteIn(folder: DataFolder, options: SqliteOptions = {}): Promise<Database> {
    if (options.mustExist && !existsSync(folder.database)) {
        throw new Failure(`There is no data in ${folder.root}. Name the server's data folder with --data.`);
    }
    return open(folder.database, () => openSqlite(folder.database, options));
}

export function openPostgresAt(url: string): Promise<Database> {
    const {host, pathname} = new URL(url);
    return open(`the PostgreSQL database ${host}${pathname}`, async () => {
        const {openPostgres} = await import('../db/postgres');
        return openPostgres(url);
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

/** Opens whichever database holds the live data. */
export function openLive({folder, databaseUrl}: DataSource, options?: SqliteOptions): Promise<Database> {
    if (databaseUrl) {
        return openPostgresAt(databaseUrl);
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
        await store.write('exclusive', async () => undefined);
    });
}
