import {
    DEFAULT_MIGRATION_TABLE,
    type Migration as KyselyMigration,
    type MigrationResultSet,
    Migrator,
    sql,
} from 'kysely';
import type {Db, Engine, Store} from './store';

/** Tells the operator which step of a long upgrade has begun. */
export type Progress = (step: string) => void;
export type Migration = (db: Db, engine: Engine, progress: Progress) => Promise<void>;
export type Migrations = Record<string, Migration>;

export interface MigrationState {
    applied: string[];
    pending: string[];
    /** Applied by a newer release. */
    unknown: string[];
}

async function recordedNames(db: Db): Promise<string[]> {
    const tables = await db.introspection.getTables({withInternalKyselyTables: true});
    if (!tables.some(table => table.name === DEFAULT_MIGRATION_TABLE)) {
        return [];
    }
    const {rows} = await sql<{name: string}>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db);
    return rows.map(row => row.name).sort();
}

/** Writes nothing. */
export async function migrationState(store: Store, migrations: Migrations): Promise<MigrationState> {
    const recorded = await store.read(recordedNames);
    return {
        applied: recorded.filter(name => name in migrations),
        pending: Object.keys(migrations).filter(name => !recorded.includes(name)),
        unknown: recorded.filter(name => !(name in migrations)),
    };
}

/** A sentence for each SQLite table with rows that refer to nothing. */
export async function orphansIn(db: Db): Promise<string[]> {
    const {rows} = await sql<{table: string; parent: string}>`
        select distinct "table", parent from pragma_foreign_key_check`.execute(db);
    return rows.map(({table, parent}) => `a row of ${table} refers to a missing row of ${parent}`);
}

export async function refuseOrphans(db: Db): Promise<void> {
    const [orphan] = await orphansIn(db);
    if (orphan) {
        throw new Error(orphan);
    }
}

/**
 * Lets a migration rebuild a SQLite table in the usual way: create, copy, drop the old one, rename the new one.
 * SQLite ignores this setting inside a transaction, so a migration cannot make it for itself.
 */
export async function withoutForeignKeys<Result>(db: Db, work: () => Promise<Result>): Promise<Result> {
    await sql`pragma foreign_keys = off`.execute(db);
    try {
        return await work();
    } finally {
        await sql`pragma foreign_keys = on`.execute(db);
    }
}

/** Applies every pending migration in one transaction. Of two servers that start together, one waits for the other. */
export async function migrate(
    store: Store,
    migrations: Migrations,
    progress: Progress = () => undefined,
): Promise<void> {
    const {pending, unknown} = await migrationState(store, migrations);
    if (unknown.length > 0) {
        throw new Error(`This database is from a newer release: it has the migration ${unknown.join(', ')}.`);
    }
    if (pending.length === 0) {
        return;
    }
    const {db, engine} = store;
    const steps = Object.entries(migrations).map(([name, up]): [string, KyselyMigration] => [
        name,
        {
            async up(transaction) {
                await up(transaction, engine, progress);
                if (engine === 'sqlite' && name === pending.at(-1)) {
                    progress('Checking references');
                    await refuseOrphans(transaction);
                }
            },
        },
    ]);
    const provider = {getMigrations: async () => Object.fromEntries(steps)};
    const run = (): Promise<MigrationResultSet> => new Migrator({db, provider}).migrateToLatest();
    const {error} = await (engine === 'sqlite' ? withoutForeignKeys(db, run) : run());
    if (error) {
        throw error;
    }
}
