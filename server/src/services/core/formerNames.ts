/** What customers and members were called, so that a new name changes no old row of the Day book. */
import {type RawBuilder, sql} from 'kysely';
import {preparedInsert} from '../../db/prepared';
import type {Db} from '../../db/store';
import type {Tables} from '../../db/tables';

// Of two changes at one moment, the first has the name that was in use.
const insertNames = preparedInsert('formerNames', insert => insert.onConflict(conflict => conflict.doNothing()));

/** For records, as they were, that take another name at `now`. */
export async function keepFormerNames(
    db: Db,
    now: Date,
    records: readonly Omit<Tables['formerNames'], 'until'>[],
): Promise<void> {
    await insertNames(
        db,
        records.map(({id, companyId, name}) => ({id, companyId, name, until: now.toISOString()})),
    );
}

/** The name that a query's customer or member had at the time in the column `at`. */
export function nameThen(table: 'customers' | 'members', at: string): RawBuilder<string> {
    const record = sql.table(table);
    return sql`coalesce((
        select former.name from "formerNames" former
        where former.id = ${record}.id and former.until > ${sql.ref(at)} order by former.until limit 1
    ), ${record}.name)`;
}
