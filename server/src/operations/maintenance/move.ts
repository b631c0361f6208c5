import {sql} from 'kysely';
import {migrate} from '../../db/migrate';
import type {Db, Store} from '../../db/store';
import {TABLE_NAMES} from '../../db/tables';
import {attempt, Failure} from '../../failure';
import {MIGRATIONS} from '../../migrations';
import {checkBooks} from '../../services/audit';
import {
    type Database,
    firstCompanyId,
    holdExclusively,
    markAsUsingPostgres,
    openPostgresAt,
    openSqliteIn,
    refuseNewer,
    requireCurrent,
    using,
} from '../../storage/database';
import type {DataFolder} from '../../storage/dataFolder';

/** PostgreSQL takes 65,535 values in a statement, and no table has more than 65 columns. */
const ROWS_AT_ONCE = 1_000;

type TableName = (typeof TABLE_NAMES)[number];

async function copyTable(table: TableName, from: Db, to: Db): Promise<number> {
    let copied = 0;
    const batch: object[] = [];
    const flush = async (): Promise<void> => {
        const inserted = await to
            .insertInto(table)
            .values(batch.splice(0) as never[])
            .executeTakeFirstOrThrow();
        copied += Number(inserted.numInsertedOrUpdatedRows);
    };
    for await (const row of from.selectFrom(table).selectAll().stream()) {
        if (batch.push(row) === ROWS_AT_ONCE) {
            await flush();
        }
    }
    if (batch.length > 0) {
        await flush();
    }
    return copied;
}

async function copyAll(from: Db, target: Database): Promise<number> {
    refuseNewer(target);
    const tables = sql.join(TABLE_NAMES.map(table => sql.table(table)));
    await migrate(target.store, MIGRATIONS);
    return target.store.write('move', async to => {
        await sql`lock table ${tables} in exclusive mode`.execute(to);
        if (await firstCompanyId(to)) {
            throw new Failure(`Nothing was moved: ${target.name} already has a company. Name an empty database.`);
        }
        // A server that was started on it has left its own signing secret, and sign-ins need the old one.
        await sql`truncate ${tables}`.execute(to);
        let rows = 0;
        for (const table of TABLE_NAMES) {
            rows += await copyTable(table, from, to);
        }
        await sql`analyze ${tables}`.execute(to);
        const uncommitted: Store = {...target.store, read: work => work(to)};
        if ((await checkBooks(uncommitted)).length > 0) {
            throw new Failure('Nothing was moved: the books do not balance. "feed-erp check" names the faults.');
        }
        return rows;
    });
}

/** Copies every company in one transaction, which commits only if the copy's books balance. Gives the row count. */
export function moveToPostgres(folder: DataFolder, databaseUrl: string): Promise<number> {
    return using(openSqliteIn(folder, {mustExist: true}), async source => {
        requireCurrent(source);
        await holdExclusively(source);
        const rows = await using(openPostgresAt(databaseUrl, {untimed: true}), target =>
            attempt('Nothing was moved', () => copyAll(source.store.db, target)),
        );
        await markAsUsingPostgres(folder);
        return rows;
    });
}
