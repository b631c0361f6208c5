import {sql} from 'kysely';
import {openSqliteIn, using} from '../../storage/database';
import type {DataFolder} from '../../storage/dataFolder';

/** Ends every sign-in, withdraws every code and forgets the key that signs tokens, in a copy of the database. */
export function eraseCredentials(copy: DataFolder): Promise<void> {
    return using(openSqliteIn(copy, {mustExist: true}), async ({store}) => {
        // Otherwise the rows would still be there to read in the file's free pages.
        await sql`pragma secure_delete = on`.execute(store.db);
        await store.write('credentials', async db => {
            for (const table of ['signIns', 'accessCodes', 'secrets', 'strikes'] as const) {
                await db.deleteFrom(table).execute();
            }
        });
    });
}
