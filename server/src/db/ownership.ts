import {type RawBuilder, sql, type SqlBool} from 'kysely';
import type {Db, Engine} from './store';
import {TABLE_NAMES} from './tables';

type TableName = (typeof TABLE_NAMES)[number];

/** A required column that refers to the id of `parent`. */
interface Reference {
    child: string;
    column: string;
    parent: string;
}

/** These belong to the server as a whole. */
const SHARED_TABLES: TableName[] = ['secrets', 'strikes'];

const REFERENCES = {
    sqlite: sql<Reference>`
        select t.name as child, k."from" as "column", k."table" as parent
        from sqlite_schema t, pragma_foreign_key_list(t.name) k, pragma_table_info(t.name) c
        where t.type = 'table' and c.name = k."from"
        group by t.name, k.id having count(*) = 1 and c."notnull"
        order by c.cid`,
    postgres: sql<Reference>`
        select t.relname as child, c.attname as "column", p.relname as parent
        from pg_constraint k
        join pg_class t on t.oid = k.conrelid
        join pg_class p on p.oid = k.confrelid
        join pg_attribute c on c.attrelid = k.conrelid and array[c.attnum] = k.conkey
        where k.contype = 'f' and c.attnotnull and pg_table_is_visible(t.oid)
        order by c.attnum`,
};

/**
 * For each table, the condition that picks one company's rows, with the tables that refer to others first. It comes
 * from the schema, so a new table cannot be forgotten: one that leads to no company is an error.
 */
export async function rowsOfCompany(
    db: Db,
    engine: Engine,
    companyId: string,
): Promise<[TableName, RawBuilder<SqlBool>][]> {
    const references = (await REFERENCES[engine].execute(db)).rows;
    const tables = await db.introspection.getTables();
    const hasColumn = (table: string, column: string): boolean =>
        tables.some(({name, columns}) => name === table && columns.some(each => each.name === column));
    const conditions = new Map<TableName, RawBuilder<SqlBool>>([['companies', sql`id = ${companyId}`]]);

    function conditionFor(table: TableName): RawBuilder<SqlBool> {
        if (hasColumn(table, 'companyId')) {
            return sql`"companyId" = ${companyId}`;
        }
        for (const {child, column, parent} of references) {
            const ofParent = conditions.get(parent as TableName);
            if (child === table && ofParent && hasColumn(parent, 'id')) {
                return sql`${sql.ref(column)} in (select id from ${sql.table(parent)} where ${ofParent})`;
            }
        }
        throw new Error(`No required reference leads from ${table} to a company.`);
    }

    for (const table of TABLE_NAMES.filter(name => name !== 'companies' && !SHARED_TABLES.includes(name))) {
        conditions.set(table, conditionFor(table));
    }
    return [...conditions].reverse();
}
