import Database from 'better-sqlite3';
import {
    CompiledQuery,
    type DatabaseConnection,
    type Dialect,
    Kysely,
    SqliteAdapter,
    type SqliteDatabase,
    SqliteDriver,
    SqliteIntrospector,
    SqliteQueryCompiler,
    type TransactionSettings,
} from 'kysely';
import {LruMap} from 'toad-cache';
import {createChannel, type Notice, type Store, unavailable} from './store';
import type {Tables} from './tables';

export interface SqliteOptions {
    /** Refuse to create the file. */
    mustExist?: boolean;
    /** Refuse every write. The file must exist. */
    readOnly?: boolean;
}

const CACHED_STATEMENTS = 400;
/** At the default of 1,000, one dispatch in thirty would wait for the log to be copied into the database. */
const PAGES_BETWEEN_CHECKPOINTS = 4_000;
const OUTAGE = /^SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN|NOMEM)/;
const BEGIN_READ = CompiledQuery.raw('begin');
const BEGIN_WRITE = CompiledQuery.raw('begin immediate');

/** A plain BEGIN takes the write lock late, and fails outright if another process has written since. */
class EagerlyLockingDriver extends SqliteDriver {
    override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
        await connection.executeQuery(settings?.accessMode === 'read only' ? BEGIN_READ : BEGIN_WRITE);
    }
}

/** Kysely assumes that SQLite cannot roll DDL back, which would leave a failed migration half applied. */
class TransactionalDdlAdapter extends SqliteAdapter {
    override get supportsTransactionalDdl(): boolean {
        return true;
    }
}

type Statement = ReturnType<SqliteDatabase['prepare']>;

function withStatementCache(database: Database.Database): SqliteDatabase {
    const statements = new LruMap<Statement>(CACHED_STATEMENTS);
    return {
        get inTransaction() {
            return database.inTransaction;
        },
        close: () => database.close(),
        prepare(sql) {
            let statement = statements.get(sql);
            if (!statement) {
                statement = database.prepare(sql);
                statements.set(sql, statement);
            }
            return statement;
        },
    };
}

function dialectFor(database: Database.Database): Dialect {
    return {
        createDriver: () => new EagerlyLockingDriver({database: withStatementCache(database)}),
        createAdapter: () => new TransactionalDdlAdapter(),
        createQueryCompiler: () => new SqliteQueryCompiler(),
        createIntrospector: db => new SqliteIntrospector(db),
    };
}

function rethrow(error: unknown): never {
    throw error instanceof Database.SqliteError && OUTAGE.test(error.code) ? unavailable(error) : error;
}

/** Opens a database file, or with `:memory:` a database that lasts until it is closed. */
export function openSqlite(file: string, {mustExist = false, readOnly = false}: SqliteOptions = {}): Store {
    const database = new Database(file, {fileMustExist: mustExist, readonly: readOnly}).defaultSafeIntegers();
    try {
        if (!readOnly) {
            database.pragma('journal_mode = WAL');
        }
        // Under WAL the default syncs only at checkpoints, so a power cut would lose acknowledged writes.
        database.pragma('synchronous = FULL');
        database.pragma(`wal_autocheckpoint = ${PAGES_BETWEEN_CHECKPOINTS}`);
        database.pragma('foreign_keys = ON');
        database.pragma('temp_store = MEMORY');
    } catch (error) {
        database.close();
        throw error;
    }
    const db = new Kysely<Tables>({dialect: dialectFor(database)});
    const {deliver, subscribe} = createChannel();

    return {
        engine: 'sqlite',
        db,
        subscribe,
        // SQLite has one writer at a time, which covers every named lock.
        async write(_lock, work) {
            const notices: Notice[] = [];
            const result = await db
                .transaction()
                .execute(transaction => work(transaction, notice => notices.push(notice)))
                .catch(rethrow);
            notices.forEach(deliver);
            return result;
        },
        read: work => db.transaction().setAccessMode('read only').execute(work).catch(rethrow),
        async close() {
            await db.destroy();
            // Kysely closes the file only if it has run a query.
            database.close();
        },
    };
}
