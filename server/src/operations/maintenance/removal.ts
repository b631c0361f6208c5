import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {sql} from 'kysely';
import {refuseOrphans, withoutForeignKeys} from '../../db/migrate';
import {rowsOfCompany} from '../../db/ownership';
import type {Db, Store} from '../../db/store';
import {Failure} from '../../failure';
import {type DataSource, holdExclusively, openLive, requireCurrent, using} from '../../storage/database';
import {PRIVATE_FOLDER} from '../../storage/durableFiles';
import {writeBackup} from '../backups/backup';
import {backupName} from '../backups/backupFiles';

interface Removal {
    /** Any member's. */
    email: string;
    /** The company's name, as the operator typed it to confirm. */
    confirm?: string;
    /** The operator's word that there is a dump of the PostgreSQL database. */
    dumped: boolean;
    backupDir: string;
}

async function confirmedCompany(db: Db, {email, confirm}: Removal): Promise<{id: string; name: string}> {
    const company = await db
        .selectFrom('members')
        .innerJoin('companies', 'companies.id', 'members.companyId')
        .select(['companies.id', 'companies.name'])
        .where('email', '=', email.trim().toLowerCase())
        .executeTakeFirst();
    if (!company) {
        throw new Failure(`No member has the e-mail ${email}.`);
    }
    if (confirm?.trim() !== company.name) {
        const count = async (table: 'members' | 'orders'): Promise<string> => {
            const counting = db.selectFrom(table).select(db.fn.countAll().as('rows'));
            return `${table}: ${(await counting.where('companyId', '=', company.id).executeTakeFirstOrThrow()).rows}`;
        };
        const name = JSON.stringify(company.name);
        throw new Failure(
            `Nothing was removed. ${email} belongs to ${name} (${await count('members')}, ${await count('orders')}). ` +
                `To remove it with all of its records, add --confirm ${name}.`,
        );
    }
    return company;
}

function deleteRows(store: Store, companyId: string): Promise<void> {
    const onSqlite = store.engine === 'sqlite';
    const deleting = (): Promise<void> =>
        store.write(companyId, async (db, publish) => {
            for (const {id} of await db
                .selectFrom('members')
                .select('id')
                .where('companyId', '=', companyId)
                .execute()) {
                publish({kind: 'signedOut', companyId, memberId: id});
            }
            for (const [table, condition] of await rowsOfCompany(db, store.engine, companyId)) {
                await sql`delete from ${sql.table(table)} where ${condition}`.execute(db);
            }
            if (onSqlite) {
                await refuseOrphans(db);
            }
        });
    // Checking row by row would read all of another company's history for each one.
    return onSqlite ? withoutForeignKeys(store.db, deleting) : deleting();
}

/** Deletes a company and all of its records, after a backup. Gives its name, and the backup if it made one. */
export function removeCompany(source: DataSource, removal: Removal): Promise<{name: string; backup?: string}> {
    return using(openLive(source, {mustExist: true, untimed: true}), async database => {
        requireCurrent(database);
        const {store} = database;
        const {id, name} = await store.read(db => confirmedCompany(db, removal));
        let backup: string | undefined;
        if (store.engine === 'sqlite') {
            await holdExclusively(database);
            mkdirSync(removal.backupDir, {recursive: true, mode: PRIVATE_FOLDER});
            backup = join(removal.backupDir, backupName(`before_removing_${id.slice(-8)}`, new Date()));
            await writeBackup(store, source.folder, backup);
        } else if (!removal.dumped) {
            throw new Failure('Nothing was removed. Back the database up with pg_dump first, and then add --dumped.');
        }
        await deleteRows(store, id);
        return {name, backup};
    });
}
