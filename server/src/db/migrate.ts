import {DEFAULT_MIGRATION_TABLE, type Migration as KyselyMigration, Migrator, sql} from 'kysely';
import {MIGRATIONS} from '../migrations';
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
export async function migrationState(store: Store, migrations: Migrations = MIGRATIONS): Promise<MigrationState> {
    const recorded = await store.read(recordedNames);
    return {
        applied: recorded.filter(name => name in migrations),
        pending: Object.keys(migrations).filter(name => !recorded.includes(name)),
        unknown: recorded.filter(name => !(name in migrations)),
    };
}

/** Applies every pending migration in one transaction. Of two servers that start together, one waits for the other. */
export async function migrate(
    store: Store,
    migrations: Migrations = MIGRATIONS,
    progress: Progress = () => undefined,
): Promise<void> {
    const {pending, unknown} = await migrationState(store, migrations);
    if (unknown.length > 0) {
        throw new Error(`This database is from a newer release: it has the migration ${unknown.join(', ')}.`);
    }
    if (pending.length === 0) {
        return;
    }
    const steps = Object.entries(migrations).map(([name, up]): [string, KyselyMigration] => [
        name,
        {up: db => up(db, store.engine, progress)},
    ]);
    const provider = {getMigrations: async () => Object.fromEntries(steps)};
    const {error} = await new Migrator({db: store.db, provider}).migrateToLatest();
    if (error) {
        throw error;
    }
}
