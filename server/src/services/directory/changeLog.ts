import {type DirectoryChanges, type DirectoryCustomer, LIMITS, MINUTE_MS} from '@feed-erp/domain';
import {sql} from 'kysely';
import {rowLimit, unindexed} from '../../db/fragments';
import {preparedInsert} from '../../db/prepared';
import {toFigure, toFigureOrNull, toFlag} from '../../db/values';
import {announce} from '../core/announce';
import type {Call, Query, WriteCall} from '../core/call';

const BEGINNING = '0';
const POSITION = /^(\d{1,15})\.([\da-f-]{36})$/;
const OWED = sql<bigint>`outstanding - credit`.as('owed');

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
        .select(['creditLimit', 'priceListId', OWED])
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
            .map(({id, name, phone, locality, creditLimit, priceListId, owed}) => {
                const figures = {creditLimit: toFigureOrNull(creditLimit), owed: toFigure(owed)};
                return {id, name, phone, locality, priceListId, ...figures} as DirectoryCustomer;
            }),
        removedIds: changes.filter(change => change.removed).map(change => change.id),
        restart,
        since: last ? `${last.revision}.${last.stamp}` : unmoved,
        more: rows.length > limit,
    };
}

/** Whatever changes what a customer owes is on their statement, so a booking need not be logged as a change too. */
async function balancesChangedSince(
    {db, company}: Call,
    time: string,
): Promise<Pick<DirectoryCustomer, 'id' | 'owed'>[]> {
    const rows = await db
        .selectFrom('customers')
        .select(['id', OWED])
        .where(
            'id',
            'in',
            db
                .selectFrom('statementEntries')
                .select('customerId')
                .where('at', '>=', time)
                .where('kind', 'not in', ['opening', 'opening_corrected']),
        )
        .where(unindexed('companyId'), '=', company.id)
        .execute();
    return rows.map(({id, owed}) => ({id, owed: toFigure(owed)}));
}

export const syncDirectory: Query<'syncDirectory'> = async (call, {since, balancesSince}) => ({
    ...(await changesSince(call, since, LIMITS.pageSize)),
    balances: balancesSince ? await balancesChangedSince(call, balancesSince) : [],
    // A write is dated before it commits, and by its own server's clock, so each reply overlaps the last.
    balancesSince: new Date(call.now.getTime() - MINUTE_MS).toISOString(),
});
