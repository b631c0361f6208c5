import {
    type Compilable,
    type CompiledQuery,
    type Expression,
    type InsertQueryBuilder,
    type InsertResult,
    type QueryResult,
    sql,
} from 'kysely';
import {LruMap} from 'toad-cache';
import type {Db} from './store';
import type {Tables} from './tables';

/** Stand-ins for the values. A builder never sees the values themselves, so none can end up in the kept SQL. */
export type Given<Values> = {[Name in keyof Values]-?: Expression<Values[Name]>};

export type ById = Given<{id: string}>;

type Insert<Table extends keyof Tables> = InsertQueryBuilder<Tables, Table, InsertResult>;

/** Of one query: its counts of rows, or its sets of names. */
const KEPT_SHAPES = 64;
/** Keeps a statement within the 32,766 parameters that SQLite takes. */
const ROWS_AT_ONCE = 500;

class Slot {
    constructor(
        readonly row: number,
        readonly name: string,
    ) {}

    valueIn(rows: readonly object[]): unknown {
        const value = (rows[this.row] as Record<string, unknown>)[this.name];
        if (value === undefined) {
            throw new TypeError(`A prepared query was given no ${this.name}.`);
        }
        return value;
    }
}

/** A name that is missing gets one too, and so fails when the query is run instead of binding a null. */
function standInsFor<Values extends object>(values: Values, row: number): Given<Values> {
    return new Proxy({...values}, {get: (_values, name: string) => sql.val(new Slot(row, name))}) as never;
}

function preparedForRows<Values extends object, Row>(
    build: (db: Db, given: Given<Values>[]) => Compilable<Row>,
): (db: Db, rows: readonly Values[], shape: string | number) => Promise<QueryResult<Row>> {
    const dialects = new WeakMap<object, LruMap<CompiledQuery<Row>>>();
    return (db, rows, shape) => {
        const dialect = db.getExecutor().adapter;
        let kept = dialects.get(dialect);
        if (!kept) {
            dialects.set(dialect, (kept = new LruMap(KEPT_SHAPES)));
        }
        let query = kept.get(shape);
        if (!query) {
            kept.set(shape, (query = build(db, rows.map(standInsFor)).compile()));
        }
        const parameters = query.parameters.map(each => (each instanceof Slot ? each.valueIn(rows) : each));
        return db.executeQuery({...query, parameters});
    };
}

/**
 * A query that is built and compiled once, for paths as hot as a booking: Kysely takes longer to build a simple query
 * than SQLite takes to run it. It is built again for each other set of names that it is given.
 */
export function prepared<Values extends object, Row>(
    build: (db: Db, given: Given<Values>) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
    const run = preparedForRows<Values, Row>((db, [given]) => build(db, given as Given<Values>));
    return async (db, values) => (await run(db, [values], Object.keys(values).join())).rows;
}

/** The same for inserting any number of whole rows. It gives how many were written. */
export function preparedInsert<Table extends keyof Tables>(
    table: Table,
    refine: (insert: Insert<Table>) => Insert<Table> = insert => insert,
): (db: Db, rows: readonly Tables[Table][]) => Promise<number> {
    const run = preparedForRows<Tables[Table], unknown>((db, given) =>
        refine(db.insertInto(table).values(given as never)),
    );
    return async (db, rows) => {
        let written = 0;
        for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
            const batch = rows.slice(start, start + ROWS_AT_ONCE);
            written += Number((await run(db, batch, batch.length)).numAffectedRows);
        }
        return written;
    };
}
