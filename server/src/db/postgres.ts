import {Socket} from 'node:net';
import {Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient, sql} from 'kysely';
import pg from 'pg';
import {listenForNotices, NOTICE_CHANNEL} from './postgresListener';
import {connectionTo, withTlsAdvice} from './postgresTls';
import {takingTurns} from './postgresTurns';
import {createChannel, type Store, unavailable} from './store';
import type {Tables} from './tables';

export interface PostgresOptions {
    /** Lifts the time limits, for an upgrade or a command that works through all of the data. */
    untimed?: boolean;
}

const CONNECT_TIMEOUT_MS = 5_000;
const CLOSE_TIMEOUT_MS = 1_000;
/** In milliseconds, where 0 is no limit. */
const TIME_LIMITS = {
    /** Frees the lock of a server that froze in a write, in time for a statement that is waiting for it. */
    idleWrite: 8_000,
    statement: 10_000,
    /** For a database that is too frozen to enforce its own limits. */
    answer: 11_000,
    idleRead: 60_000,
};
const NO_TIME_LIMITS = {idleWrite: 0, statement: 0, answer: 0, idleRead: 0};
/** SQLSTATEs for a lost connection, a read-only standby, exhausted resources, a timeout or shutdown and a failing disk. */
const OUTAGE = /^(08|25006|25P03|53|57|58)/;

function wholeNumbersAsBigint(): pg.CustomTypesConfig {
    const types = new pg.TypeOverrides();
    types.setTypeParser(pg.types.builtins.INT8, BigInt);
    // The type of a sum of bigints.
    types.setTypeParser(pg.types.builtins.NUMERIC, BigInt);
    return types;
}

/** What the driver throws by itself, rather than on the database's word, is always about the connection. */
async function queryOn(client: pg.PoolClient, text: string, values?: unknown[]): Promise<unknown> {
    try {
        return await client.query(text, values);
    } catch (error) {
        if (!(error instanceof pg.DatabaseError)) {
            // Otherwise the rollback would wait behind the query that got no answer.
            void client.end();
            throw unavailable(error);
        }
        throw OUTAGE.test(error.code ?? '') ? unavailable(error) : error;
    }
}

function reportingOutages(pool: pg.Pool): PostgresPool {
    return {
        end: () => pool.end(),
        async connect() {
            const client = await pool.connect().catch(error => Promise.reject(unavailable(error)));
            const query = (text: string, values: unknown[]): Promise<unknown> => queryOn(client, text, values);
            return {query, release: (discard?: boolean) => client.release(discard)} as PostgresPoolClient;
        },
    };
}

async function requireUtf8(store: Store): Promise<void> {
    const {rows} = await sql<{server_encoding: string}>`show server_encoding`.execute(store.db);
    const encoding = rows[0]?.server_encoding;
    if (encoding !== 'UTF8') {
        throw new Error(
            `its encoding is ${encoding}, which cannot hold every name. Make one with "createdb --encoding=UTF8 ` +
                '--template=template0", and bring any data over with pg_dump and pg_restore.',
        );
    }
}

/** Connects, or rejects with the driver's own reason. */
export async function openPostgres(url: string, {untimed}: PostgresOptions = {}): Promise<Store> {
    const limits = untimed ? NO_TIME_LIMITS : TIME_LIMITS;
    const sockets = new Set<Socket>();
    const config: pg.ClientConfig = {
        ...connectionTo(url),
        application_name: 'feed-erp',
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        query_timeout: limits.answer,
        keepAlive: true,
        keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
        types: wholeNumbersAsBigint(),
        stream() {
            const socket = new Socket();
            sockets.add(socket.once('close', () => sockets.delete(socket)));
            return socket;
        },
    };
    const {deliver, subscribe} = createChannel();
    const stopListening = await listenForNotices(config, deliver).catch(error => Promise.reject(withTlsAdvice(error)));

    const pool = new pg.Pool({
        ...config,
        // PgBouncer refuses these as startup parameters.
        onConnect: client =>
            client.query(
                `set statement_timeout = ${limits.statement}; set idle_in_transaction_session_timeout = ${limits.idleRead}`,
            ),
    });
    // Unheard, these would end the process. The pool drops the connection, and a query on it fails by itself.
    pool.on('error', () => undefined).on('connect', client => client.on('error', () => undefined));
    const db = new Kysely<Tables>({dialect: new PostgresDialect({pool: reportingOutages(pool)})});
    const inTurn = takingTurns();
    // Any stricter level would fix the snapshot before the lock is won.
    const writing = db.transaction().setIsolationLevel('read committed');
    const limitIdling = sql.raw(`set_config('idle_in_transaction_session_timeout', '${limits.idleWrite}', true)`);

    const store: Store = {
        engine: 'postgres',
        db,
        subscribe,
        write: (lock, work) =>
            inTurn(lock, () =>
                writing.execute(async transaction => {
                    await sql`select pg_advisory_xact_lock(hashtextextended(${lock}, 0)), ${limitIdling}`.execute(
                        transaction,
                    );
                    const notices: string[] = [];
                    const result = await work(transaction, notice => notices.push(JSON.stringify(notice)));
                    if (notices.length > 0) {
                        await sql`select pg_notify(${NOTICE_CHANNEL}, notice) from unnest(${notices}::text[]) notice`.execute(
                            transaction,
                        );
                    }
                    return result;
                }),
            ),
        read: work => db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
        longRead: work => store.read(work),
        async close() {
            // A frozen database never acknowledges the close, and its sockets would keep the process alive.
            setTimeout(() => sockets.forEach(socket => socket.destroy()), CLOSE_TIMEOUT_MS).unref();
            await Promise.all([stopListening(), db.destroy()]);
        },
    };
    await requireUtf8(store).catch(error => store.close().then(() => Promise.reject(error)));
    return store;
}
