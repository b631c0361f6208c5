import {type DirectoryChanges, type DirectoryEntry, LIMITS} from '@feed-erp/domain';
import {rowLimit} from '../../db/fragments';
import {preparedInsert} from '../../db/prepared';
import {toFlag} from '../../db/values';
import {announce} from '../core/announce';
import type {Call, Query, WriteCall} from '../core/call';

const BEGINNING = '0';
const POSITION = /^(\d{1,15})\.([\da-f-]{36})$/;

const insertChanges = preparedInsert('customerChanges');

/** Gives the first of the changes' revisions. The company's write lock puts revisions in commit order, with no gaps. */
export async function logChanges(
    call: WriteCall,
    customerIds: readonly string[],
    {removed}: {removed: boolean},
): Promise<bigint> {
    const {db, company, newRecordId: stamp} = call;
    const {latest} = await db
        .selectFrom('customerChanges')
        .select(({fn}) => fn.max<bigint | null>('revision').as('latest'))
        .where('companyId', '=', company.id)
        .executeTakeFirstOrThrow();
    const first = (latest ?? 0n) + 1n;
    const changes = customerIds.map((customerId, index) => {
        return {companyId: company.id, revision: first + BigInt(index), stamp, customerId, removed: toFlag(removed)};
    });
    await insertChanges(db, changes);
    announce(call, {type: 'customer.changed', id: customerIds.length === 1 ? customerIds[0] : undefined});
    return first;
}

/** Nothing for a position that is not in this database's history. */
async function revisionAt({db, company}: Call, position: string): Promise<bigint | undefined> {
    const [, revision, stamp] = POSITION.exec(position) ?? [];
    if (!revision) {
        return position === BEGINNING ? 0n : undefined;
    }
    const known = await db
        .selectFrom('customerChanges')
        .select('revision')
        .where(where => where.and({companyId: company.id, revision: BigInt(revision), stamp}))
        .executeTakeFirst();
    return known?.revision;
}

export async function changesSince(
    call: Call,
    given: string | null | undefined,
    limit: number,
): Promise<DirectoryChanges> {
    const position = given ?? BEGINNING;
    const from = await revisionAt(call, position);
    const rows = await call.db
        .selectFrom('customerChanges as change')
        .leftJoin('customers', 'customers.id', 'change.customerId')
        .select(['change.revision', 'stamp', 'removed', 'customerId as id', 'name', 'phone', 'locality'])
        .where('change.companyId', '=', call.company.id)
        .where('change.revision', '>', from ?? 0n)
        // Each customer's latest change. Given `=`, PostgreSQL expects few rows to pass, and reads them all to sort them.
        .where(({eb, or, ref}) => or([eb('removed', '=', 1n), eb('customers.revision', '<=', ref('change.revision'))]))
        .orderBy('change.revision')
        .limit(rowLimit(limit + 1))
        .execute();
    const changes = rows.slice(0, limit);
    const last = changes.at(-1);
    const restart = from === undefined;
    const unmoved = restart ? BEGINNING : position;
    return {
        items: changes
            .filter(change => !change.removed)
            .map(({id, name, phone, locality}) => ({id, name, phone, locality}) as DirectoryEntry),
        removedIds: changes.filter(change => change.removed).map(change => change.id),
        restart,
        since: last ? `${last.revision}.${last.stamp}` : unmoved,
        more: rows.length > limit,
    };
}

export const syncDirectory: Query<'syncDirectory'> = (call, {since}) => changesSince(call, since, LIMITS.pageSize);
