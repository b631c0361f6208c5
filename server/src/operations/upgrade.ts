import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {migrate} from '../db/migrate';
import type {Store} from '../db/store';
import {type Database, type DataSource, holdExclusively, openLive, refuseNewer} from './database';
import type {DataFolder} from './dataFolder';
import {PRIVATE_FOLDER} from './durableFiles';
import {attempt} from './failure';

/** Named after the schema that it holds, so that an upgrade which keeps failing does not fill the disk. */
async function backUpBeforeUpgrade(database: Database, folder: DataFolder): Promise<void> {
    const {writeBackup} = await import('./backup');
    const file = join(folder.copiesBeforeUpgrade, `${database.schema.applied.at(-1)}.tar.gz`);
    mkdirSync(folder.copiesBeforeUpgrade, {recursive: true, mode: PRIVATE_FOLDER});
    await writeBackup(database.store, folder, file);
    console.log(`Upgrading the database. The data as it was is in ${file}`);
}

async function upgrade(database: Database, folder: DataFolder): Promise<void> {
    refuseNewer(database);
    await attempt(`Cannot upgrade ${database.name}, which is unchanged`, async () => {
        if (database.store.engine === 'sqlite' && database.schema.applied.length > 0) {
            await holdExclusively(database);
            await backUpBeforeUpgrade(database, folder);
        }
        await migrate(database.store);
    });
}

/** Opens the live database with this release's schema, creating or upgrading it as needed. */
export async function openUpgraded(source: DataSource): Promise<Store> {
    const database = await openLive(source);
    if (database.schema.pending.length === 0 && database.schema.unknown.length === 0) {
        return database.store;
    }
    await upgrade(database, source.folder).finally(() => database.store.close());
    return (await openLive(source)).store;
}
