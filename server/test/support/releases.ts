import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import Database from 'better-sqlite3';
import {migrate} from '../../src/db/migrate';
import type {Store} from '../../src/db/store';
import {TABLE_NAMES} from '../../src/db/tables';
import {MIGRATIONS} from '../../src/migrations';
import {FIXTURE_PASSWORD, FIXTURES} from '../operations/support/folders';
import {userOf} from './client';
import {serverOn} from './server';
import {emptyStore} from './store';

/** The tables and rows that a release stored, on the engine under test. */
export async function releasedStore(release: string) {
    const bytes = gunzipSync(readFileSync(`${FIXTURES}/${release}/feed-erp.sqlite.gz`));
    // A copy in memory cannot be in WAL mode.
    const old = new Database(bytes.fill(1, 18, 20)).defaultSafeIntegers();
    const column = (query: string) => old.prepare(query).pluck().all();
    const [applied, tables] = [column('select name from kysely_migration'), column('select name from sqlite_schema')];

    const store = await emptyStore();
    await migrate(store, Object.fromEntries(Object.entries(MIGRATIONS).filter(([name]) => applied.includes(name))));
    for (const table of TABLE_NAMES.filter(name => tables.includes(name))) {
        for (const row of old.prepare(`select * from "${table}"`).all()) {
            await store.db
                .insertInto(table)
                .values(row as never)
                .execute();
        }
    }
    old.close();
    return store;
}

/** Upgrades and serves it, with its Administrator signed in. */
export async function upgraded(store: Store) {
    await migrate(store, MIGRATIONS);
    const server = await serverOn(store);
    const signIn = await server.guest.run('signIn', {email: 'admin@example.test', password: FIXTURE_PASSWORD});
    return {...server, admin: userOf(server.app, signIn)};
}
