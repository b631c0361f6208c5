import {sql} from 'kysely';
import type {Store} from '../../src/db/store';
import {checkBooks} from '../../src/services/audit';

/** The faults found while the damage stands, one a line. It is then rolled back. */
export async function faultsAfter(store: Store, damage: string) {
    const transaction = await store.db.startTransaction().execute();
    try {
        await sql.raw(damage).execute(transaction);
        return (await checkBooks({...store, read: work => work(transaction)})).join('\n');
    } finally {
        await transaction.rollback().execute();
    }
}
