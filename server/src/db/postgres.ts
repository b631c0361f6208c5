import {Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient, sql} from 'kysely';
import pg from 'pg';
import {listenForNotices, NOTICE_CHANNEL} from './postgresListener';
import {createChannel, type Store, unavailable} from './store';
import type {Tables} from './tables';

const CONNECT_TIMEOUT_MS = 5_000;
/** Frees the locks of a server that vanished in the middle of a write. */
const ABANDONED_TRANSACTION_MS = 60_000;
/** SQLSTATEs for a lost connection, a read-only standby, exhausted resources, a shutdown and a failing disk. */
const OUTAGE = /^(08|25006|25P03|53|57|58)/;

function wholeNumbersAsBigint(): pg.CustomTypesConfig {
    const types = new pg.TypeOverrides();
    types.setTypeParser(pg.types.builtins.INT8, BigInt);
    // The type of a sum of bigints.
    types.setTypeParser(pg.types.builtins.NUMERIC, BigInt);
    return types;
}

/** What the driver throws by itself, rather than on the database's word, is always about the connection. */
function rethrow(error: unknown): never {
    throw error instanceof pg.DatabaseError && !OUTAGE.test(error.code ?? '') ? error : unavailable(error);
}

function reportingOutages(pool: pg.Pool): PostgresPool {
    return {
        end: () => pool.end(),
        async connect() {
            const client = await pool.connect().catch(error => Promise.reject(unavailable(error)));
            const query = (text: string, values: unknown[]): Promise<unknown> =>
                client.query(text, values).catch(rethrow);
            return {query, release: (discard?: boolean) => client.release(discard)} as PostgresPoolClient;
        },
    };
}

/** Connects, or rejects with the driver's own error. */
export async function openPostgres(url: string): Promise<Store> {
    const config: pg.ClientConfig = {
        connectionString: url,
        application_name: 'feed-erp',
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
        keepAlive: true,
        keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
        types: wholeNumbersAsBigint(),
    };
    const {deliver, subscribe} = createChannel();
    const stopListening = await listenForNotices(config, deliver);

    const pool = new pg.Pool(config);
    // Unheard, these would end the process. The pool drops the connection, and a query on it fails by itself.
    pool.on('error', () => undefined).on('connect', client => client.on('error', () => undefined));
    const db = new Kysely<Tables>({dialect: new PostgresDialect({pool: reportingOutages(pool)})});

    return {
        engine: 'postgres',
        db,
        subscribe,
        write: (lock, work) =>
            db
                .transaction()
                // Any stricter level would fix the snapshot before the lock is won.
                .setIsolationLevel('read committed')
                .execute(async transaction => {
                    await sql`select pg_advisory_xact_lock(hashtextextended(${lock}, 0))`.execute(transaction);
                    const notices: string[] = [];
                    const result = await work(transaction, notice => notices.push(JSON.stringify(notice)));
                    if (notices.length > 0) {
                        await sql`select pg_notify(${NOTICE_CHANNEL}, notice) from unnest(${notices}::text[]) notice`.execute(
                            transaction,
                        );
                    }
                    return result;
                }),
        read: work => db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
        async close() {
            await Promise.all([stopListening(), db.destroy()]);
        },
    };
}
