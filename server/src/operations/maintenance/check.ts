import {sql} from 'kysely';
import {orphansIn} from '../../db/migrate';
import type {Db} from '../../db/store';
import {checkBooks} from '../../services/audit';
import {type DataSource, openLive, requireCurrent, using} from '../../storage/database';

/** The sums never read some pages, such as those of the indexes that lists come from. */
async function damageIn(db: Db): Promise<string[]> {
    const damage = await sql<{integrity_check: string}>`pragma integrity_check`.execute(db);
    return [
        ...damage.rows.map(row => row.integrity_check).filter(finding => finding !== 'ok'),
        ...(await orphansIn(db)),
    ].map(finding => `The database file is damaged: ${finding}.`);
}

/** A sentence for each fault. It changes nothing, and can run beside a server. */
export function findFaults(source: DataSource): Promise<string[]> {
    return using(openLive(source, {mustExist: true, readOnly: true, untimed: true}), async database => {
        requireCurrent(database);
        const {store} = database;
        return [...(store.engine === 'sqlite' ? await store.read(damageIn) : []), ...(await checkBooks(store))];
    });
}
