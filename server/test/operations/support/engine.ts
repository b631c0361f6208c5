import {after} from 'node:test';
import {POSTGRES_URL, throwAwayDatabase} from '../../support/store';

const made: {drop(): Promise<unknown>}[] = [];

// Not until the file's tests have stopped their servers.
after(() => Promise.all(made.map(database => database.drop())));

/** The options that name a new, empty PostgreSQL database. */
export async function onPostgres() {
    const database = await throwAwayDatabase();
    made.push(database);
    return ['--database-url', database.url];
}

/** The options that put a command on PostgreSQL when the tests have one, and leave it on SQLite otherwise. */
export async function engineUnderTest() {
    return POSTGRES_URL ? onPostgres() : [];
}
