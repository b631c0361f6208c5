/** Every statement row of the span. Nothing in a row can change, so it has the names of its own time. */
import {setImmediate as nextTurn} from 'node:timers/promises';
import {sql} from 'kysely';
import {type Condition, rowLimit} from '../../../db/fragments';
import type {Tables} from '../../../db/tables';
import type {Call} from '../../core/call';
import {nameThen} from '../../core/formerNames';
import {describeEntry, type EntryFacts} from '../../payments/statement';
import {ROWS_AT_ONCE} from './batches';
import {asNumber} from './figures';
import type {Span} from './span';
import type {Row, SheetToWrite} from './workbook';

type Key = Pick<Tables['statementEntries'], 'at' | 'customerId' | 'serial'>;
type Entry = EntryFacts & {at: string; customerId: string; place: bigint; customer: string; author: string};

const KEY = sql`entry.at, entry."customerId", entry.serial`;
const AUTHOR = nameThen('members', 'entry.at').as('author');

function keyIs(comparison: '>' | '<=', {at, customerId, serial}: Key): Condition {
    return sql`(${KEY}) ${sql.raw(comparison)} (${at}, ${customerId}, ${serial})`;
}

function inOrder(a: Entry, b: Entry): number {
    const [first, second] = [a.at + a.customerId, b.at + b.customerId];
    if (first === second) {
        return Number(a.place - b.place);
    }
    return first < second ? -1 : 1;
}

async function entriesBetween({db, company}: Call, after: Key, last: Key): Promise<Entry[]> {
    const between: Condition = sql`${keyIs('>', after)} and ${keyIs('<=', last)}`;
    const standing = await db
        .selectFrom('statementEntries as entry')
        // The left join and the coalesce keep the planner from starting with the company's customers.
        .leftJoin('customers', 'customers.id', 'entry.customerId')
        .innerJoin('members', 'members.id', 'entry.byMemberId')
        .leftJoin('orders', 'orders.id', 'entry.orderId')
        .leftJoin('payments', 'payments.id', 'entry.paymentId')
        .select(['entry.at', 'entry.customerId', 'entry.serial as place', 'entry.kind', 'entry.amount'])
        .select(['orders.year', 'orders.serial', 'terms', 'method', 'reference', 'reverseReason'])
        .select([nameThen('customers', 'entry.at').as('customer'), AUTHOR])
        .where(between)
        .where(sql`coalesce(customers."companyId", '')`, '=', company.id)
        .orderBy(KEY)
        .execute();
    const ofDeleted = await db
        .selectFrom('formerEntries as entry')
        .innerJoin('members', 'members.id', 'entry.byMemberId')
        .select(['at', 'customerId', 'serial as place', 'kind', 'amount', 'customerName as customer', AUTHOR])
        .where('entry.companyId', '=', company.id)
        .where(between)
        .execute();
    return ofDeleted.length > 0 ? [...standing, ...ofDeleted].sort(inOrder) : standing;
}

async function* dayBookRows(call: Call, {start, end, wallClock}: Span): AsyncGenerator<Row[]> {
    const [first, last] = [start, end].map(at => ({at, customerId: '', serial: 0n})) as [Key, Key];
    for (let after: Key | undefined = first; after; await nextTurn()) {
        // The index by time has every company's rows, so a batch is a stretch of it, however few of them are ours.
        const edge: Key | undefined = await call.db
            .selectFrom('statementEntries as entry')
            .select(['at', 'customerId', 'serial'])
            .where(keyIs('>', after))
            .where('at', '<', end)
            .orderBy(KEY)
            .limit(rowLimit(1))
            .offset(rowLimit(ROWS_AT_ONCE))
            .executeTakeFirst();
        yield (await entriesBetween(call, after, edge ?? last)).map(entry => {
            const {title, note} = describeEntry(entry);
            return [wallClock(entry.at), entry.customer, title, note, entry.author, asNumber(entry.amount)];
        });
        after = edge;
    }
}

export function dayBookSheet(call: Call, span: Span): SheetToWrite {
    return {
        name: 'Day book',
        columns: {Date: 'time', Customer: 'name', Entry: 'name', Note: 'name', By: 'word', Amount: 'money'},
        batches: dayBookRows(call, span),
    };
}
