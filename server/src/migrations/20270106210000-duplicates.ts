import {sql} from 'kysely';
import {customerKeys, receiptKeys, referenceDigitsOf} from '../db/matchKeys';
import type {Migration} from '../db/migrate';
import type {Db} from '../db/store';
import {runDdl} from './ddl';

const ROWS_AT_ONCE = 1_000;

const COLUMNS = `
alter table orders add column goodsChecksum bigint;
alter table payments add column referenceDigits text not null default '';
alter table receipts add column referenceDigits text not null default '';
alter table receipts add column supplierKey text not null default '';
alter table customers add column phoneKey text not null default '';
alter table customers add column nameAndTownKey text not null default '';
`;

const INDEXES = `
create index paymentsByDigits on payments (customerId, referenceDigits, id) where referenceDigits <> '';
create index receiptsByDigits on receipts (warehouseId, referenceDigits, id) where referenceDigits <> '';
create index customersByPhone on customers (phoneKey, companyId, id);
create index customersByNameAndTown on customers (nameAndTownKey, companyId, id);
`;

/** Neither engine can fold text as the server does, so every row passes through here. */
async function fillKeys<Source extends string>(
    db: Db,
    table: string,
    sources: Source[],
    keysOf: (row: Record<Source, string>) => Record<string, string>,
): Promise<void> {
    for (let after = ''; ;) {
        const {rows} = await sql<Record<Source | 'id', string>>`
            select id, ${sql.join(sources.map(sql.ref))} from ${sql.table(table)}
            where id > ${after} order by id limit ${sql.lit(ROWS_AT_ONCE)}`.execute(db);
        const last = rows.at(-1);
        if (!last) {
            return;
        }
        // Both engines name the columns of a list of values column1, column2 and so on.
        const changes = Object.keys(keysOf(last)).map((column, place) => sql.raw(`"${column}" = column${place + 2}`));
        const values = rows.map(row => sql`(${sql.join([row.id, ...Object.values(keysOf(row))])})`);
        await sql`
            update ${sql.table(table)} set ${sql.join(changes)}
            from (values ${sql.join(values)}) keys where id = column1`.execute(db);
        after = last.id;
    }
}

export const addDuplicateKeys: Migration = async (db, engine, progress) => {
    progress('Indexing references, suppliers and customers');
    await runDdl(db, engine, COLUMNS);
    await fillKeys(db, 'payments', ['reference'], row => ({referenceDigits: referenceDigitsOf(row.reference)}));
    await fillKeys(db, 'receipts', ['supplier', 'reference'], receiptKeys);
    await fillKeys(db, 'customers', ['name', 'phone', 'locality'], customerKeys);
    await runDdl(db, engine, INDEXES);
    if (engine === 'postgres') {
        await sql`analyze payments, receipts, customers`.execute(db);
    }
};
