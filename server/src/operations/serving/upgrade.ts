import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {sql} from 'kysely';
import {migrate} from '../../db/migrate';
import {attempt} from '../../failure';
import {MIGRATIONS} from '../../migrations';
import {type Database, type DataSource, holdExclusively, openLive, using} from '../../storage/database';
import type {DataFolder} from '../../storage/dataFolder';
import {PRIVATE_FOLDER} from '../../storage/durableFiles';

/**
 * A migration may rewrite gigabytes in one transaction. A write-ahead log would take every page twice, and sorting in
 * memory would take more than a small machine has. The next opening sets these back.
 */
const FOR_MIGRATING = ['journal_mode = delete', 'temp_store = file'];

/** Named after the schema that it holds, so that an upgrade which keeps failing does not fill the disk. */
async function backUpBeforeUpgrade(folder: DataFolder, schemaName: string): Promise<void> {
    const {packAsItIs} = await import('../backups/backup');
    const file = join(folder.copiesBeforeUpgrade, `${schemaName}.tar`);
    console.log(`Upgrading the database, after copying it as it is to ${file}`);
    mkdirSync(folder.copiesBeforeUpgrade, {recursive: true, mode: PRIVATE_FOLDER});
    await packAsItIs(folder, file);
}

async function applyMigrations(database: Database): Promise<void> {
    const {store, schema} = database;
    if (store.engine === 'sqlite') {
        await holdExclusively(database);
        for (const setting of FOR_MIGRATING) {
            await sql.raw(`pragma ${setting}`).execute(store.db);
        }
    }
    const started = performance.now();
    const report = (step: string): void =>
        console.log(`  ${Math.round((performance.now() - started) / 1000)} s  ${step}`);
    await migrate(store, MIGRATIONS, schema.applied.length > 0 ? report : undefined);
}

/** Brings the live database, which this process must not have open, to this release's schema. */
export function upgrade(source: DataSource, {name, schema}: Pick<Database, 'name' | 'schema'>): Promise<void> {
    const what = `Cannot upgrade ${name}, which is unchanged`;
    return attempt(what, async () => {
        const last = schema.applied.at(-1);
        if (last && source.databaseUrl) {
            console.log('Upgrading the database');
        } else if (last) {
            // Closing the only connection moves the log into the file, which is then whole by itself.
            await using(openLive(source), holdExclusively);
            await backUpBeforeUpgrade(source.folder, last);
        }
        await using(openLive(source, {untimed: true}), database => attempt(what, () => applyMigrations(database)));
    });
}
