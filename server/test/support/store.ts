import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {migrate} from '../../src/db/migrate';
import {openPostgres} from '../../src/db/postgres';
import {openSqlite} from '../../src/db/sqlite';
import type {Store} from '../../src/db/store';
import {TABLE_NAMES} from '../../src/db/tables';
import {MIGRATIONS} from '../../src/migrations';

export const POSTGRES_URL = process.env.FEED_TEST_DATABASE_URL;

/** Options for a test that has no meaning on SQLite. */
export const needsPostgres = {skip: !POSTGRES_URL && 'needs PostgreSQL: set FEED_TEST_DATABASE_URL'};

/** Runs a statement on the test cluster, from outside any throw-away database. */
export async function administer(statement: string) {
    const client = new pg.Client(POSTGRES_URL);
    await client.connect();
    try {
        return await client.query(statement);
    } finally {
        await client.end();
    }
}

/** A new, empty database on the test cluster. */
export async function throwAwayDatabase() {
    const name = `feed_test_${randomUUID().replaceAll('-', '')}`;
    await administer(`create database ${name} template template0 encoding 'UTF8'`);
    const url = Object.assign(new URL(POSTGRES_URL!), {pathname: name}).href;
    return {name, url, drop: () => administer(`drop database ${name} with (force)`)};
}

/** A store with no tables, on the engine under test. Closing it throws its data away. */
export async function emptyStore(): Promise<Store> {
    if (!POSTGRES_URL) {
        return openSqlite(':memory:');
    }
    const {url, drop} = await throwAwayDatabase();
    const store = await openPostgres(url);
    return {
        ...store,
        async close() {
            await store.close();
            await drop();
        },
    };
}

/** The same, migrated. */
export async function freshStore(): Promise<Store> {
    const store = await emptyStore();
    await migrate(store, MIGRATIONS);
    return store;
}

/** Every row of every table, for proving that something changed nothing. */
export function dump(store: Store) {
    return store.read(async db => {
        const rows = [];
        for (const table of TABLE_NAMES) {
            const ofTable = await db.selectFrom(table).selectAll().execute();
            rows.push(...ofTable.map(row => `${table} ${Object.values(row).join()}`));
        }
        return rows.sort();
    });
}
