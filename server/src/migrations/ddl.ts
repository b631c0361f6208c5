import {sql} from 'kysely';
import type {Db, Engine} from '../db/store';

/**
 * Runs `create table` and `create index` statements, written once for both engines with camelCase names unquoted.
 * PostgreSQL compares text byte by byte as SQLite does, and SQLite stores rows in key order.
 */
export async function runDdl(db: Db, engine: Engine, script: string): Promise<void> {
    const statements = script.replace(/--.*/g, '').replace(/\b[a-z]+[A-Z]\w*/g, '"$&"');
    for (const statement of statements.split(';').filter(each => each.trim())) {
        const adapted =
            engine === 'postgres'
                ? statement.replace(/\btext\b/g, 'text collate "C"')
                : statement.replace(/^\s*create table.*/s, '$& without rowid');
        await sql.raw(adapted).execute(db);
    }
}
