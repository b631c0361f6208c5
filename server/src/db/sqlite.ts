import {setTimeout as sleep} from 'node:timers/promises';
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
import {type FileWatch, watchFiles} from './sqliteFiles';
import {createChannel, type Notice, type Store, unavailable} from './store';
import type {Tables} from './tables';

export interface SqliteOptions {
    /** Refuse to create the file. */
    mustExist?: boolean;
    /** Refuse every write. The file must exist. */
    readOnly?: boolean;
    /** Refuse writes once the file has been deleted or replaced. Every write must then go through `write`. */
    watched?: boolean;
}

const CACHED_STATEMENTS = 400;
/** At the default of 1,000, one dispatch in thirty would wait for the log to be copied into the database. */
const PAGES_BETWEEN_CHECKPOINTS = 4_000;
/** The log grows for as long as a backup reads, and would otherwise stay that large. */
const KEPT_LOG_BYTES = 64 * 1024 * 1024;
const LOCK_WAIT_MS = 3_000;
const LOCK_RETRY_MS = 10;
const OUTAGE = /^SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN|NOMEM)/;
const BEGIN_READ = CompiledQuery.raw('begin');
const BEGIN_WRITE = CompiledQuery.raw('begin immediate');

/** A plain BEGIN takes the write lock late, and fails outright if another process has written since. */
class EagerlyLockingDriver extends SqliteDriver {
    constructor(
        database: SqliteDatabase,
        private readonly beforeWrite?: () => void,
    ) {
        super({database});
    }

    override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings): Promise<void> {
        const reading = settings?.accessMode === 'read only';
        if (!reading) {
            this.beforeWrite?.();
        }
        await connection.executeQuery(reading ? BEGIN_READ : BEGIN_WRITE);
    }
}

/** Kysely assumes that SQLite cannot roll DDL back, which would leave a failed migration half applied. */
class TransactionalDdlAdapter extends SqliteAdapter {
    override get supportsTransactionalDdl(): boolean {
        return true;
    }
}

type Statement = ReturnType<SqliteDatabase['prepare']>;

/**
 * better-sqlite3 makes an array of a row, and JavaScript then an object, sooner than it makes the object itself.
 * Dispatch and the long lists need the difference for their speed targets.
 */
function withQuickRows(statement: Database.Statement): Statement {
    if (!statement.reader) {
        return statement;
    }
    const names = statement
        .raw()
        .columns()
        .map(({name}) => name);
    const blank = Object.fromEntries(names.map(name => [name, null as unknown]));
    function toRow(values: unknown): object {
        const row = {...blank};
        names.forEach((name, place) => (row[name] = (values as unknown[])[place]));
        return row;
    }
    return {
        reader: true,
        run: parameters => statement.run(parameters),
        all: parameters => statement.all(parameters).map(toRow),
        *iterate(parameters) {
            for (const values of statement.iterate(parameters)) {
                yield toRow(values);
            }
        },
    };
}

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
                statement = withQuickRows(database.prepare(sql));
                statements.set(sql, statement);
            }
            return statement;
        },
    };
}

function dialectFor(database: Database.Database, beforeWrite?: () => void): Dialect {
    return {
        createDriver: () => new EagerlyLockingDriver(withStatementCache(database), beforeWrite),
        createAdapter: () => new TransactionalDdlAdapter(),
        createQueryCompiler: () => new SqliteQueryCompiler(),
        createIntrospector: db => new SqliteIntrospector(db),
    };
}

export function isLocked(error: unknown): boolean {
    return error instanceof Database.SqliteError && error.code.startsWith('SQLITE_BUSY');
}

/**
 * Waits for another process's lock between turns of the event loop, where SQLite's own wait would stop the whole
 * server. A transaction meets a lock only as it begins, so nothing is done twice.
 */
async function patiently<Result>(transaction: () => Promise<Result>): Promise<Result> {
    for (let deadline: number | undefined; ; await sleep(LOCK_RETRY_MS)) {
        try {
            return await transaction();
        } catch (error) {
            deadline ??= performance.now() + LOCK_WAIT_MS;
            if (!isLocked(error) || performance.now() > deadline) {
                throw error instanceof Database.SqliteError && OUTAGE.test(error.code) ? unavailable(error) : error;
            }
        }
    }
}

/** Opens a database file. With `:memory:`, or another database's bytes, it lasts only until it is closed. */
export function openSqlite(
    file: string | Buffer,
    {mustExist = false, readOnly = false, watched}: SqliteOptions = {},
): Store {
    const database = new Database(file, {fileMustExist: mustExist, readonly: readOnly}).defaultSafeIntegers();
    let watch: FileWatch | undefined;
    try {
        if (!readOnly) {
            database.pragma('journal_mode = WAL');
        }
        // Under WAL the default syncs only at checkpoints, so a power cut would lose acknowledged writes.
        database.pragma('synchronous = FULL');
        // On macOS a plain sync stops at the drive's own cache.
        database.pragma('fullfsync = ON');
        database.pragma(`wal_autocheckpoint = ${PAGES_BETWEEN_CHECKPOINTS}`);
        database.pragma(`journal_size_limit = ${KEPT_LOG_BYTES}`);
        database.pragma('foreign_keys = ON');
        database.pragma('temp_store = MEMORY');
        watch = watched ? watchFiles(database) : undefined;
        database.pragma('busy_timeout = 0');
    } catch (error) {
        database.close();
        throw error;
    }
    const db = new Kysely<Tables>({dialect: dialectFor(database, watch?.check)});
    const {deliver, subscribe} = createChannel();

    return {
        engine: 'sqlite',
        db,
        subscribe,
        // SQLite has one writer at a time, which covers every named lock.
        async write(_lock, work) {
            const notices: Notice[] = [];
            const result = await patiently(() =>
                db.transaction().execute(transaction => work(transaction, notice => notices.push(notice))),
            );
            notices.forEach(deliver);
            return result;
        },
        read: work => patiently(() => db.transaction().setAccessMode('read only').execute(work)),
        async longRead(work) {
            // A database in memory can have no second connection, so it is copied between two transactions.
            const source = database.memory ? await db.connection().execute(async () => database.serialize()) : file;
            const reader = openSqlite(source, {readOnly: true});
            return reader.read(work).finally(() => reader.close());
        },
        async close() {
            await db.destroy();
            // Kysely closes the file only if it has run a query.
            database.close();
            watch?.close();
            watch = undefined;
        },
    };
}
