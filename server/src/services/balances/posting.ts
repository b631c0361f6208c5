/** The one writer of what customers owe: their balances, opening balances and statements, and the company's sums. */
import assert from 'node:assert';
import {type Order, STATEMENT_KINDS, type StatementKind, type TimelineEntry} from '@feed-erp/domain';
import {type Given, prepared, preparedInsert} from '../../db/prepared';
import type {Hundredths, Tables} from '../../db/tables';
import {toHundredths} from '../../db/values';
import {authorship, type WriteCall} from '../core/call';
import {nameThen} from '../core/formerNames';

/** How much each of a customer's two balances rises. */
interface BalanceChange {
    outstanding: Hundredths;
    credit: Hundredths;
}

interface StatementCause {
    kind: StatementKind;
    orderId: string | null;
    paymentId: string | null;
    terms?: string;
}

const addToCustomer = prepared((db, given: Given<{id: string; entries: bigint} & BalanceChange>) =>
    db
        .updateTable('customers')
        .set(column => ({
            outstanding: column('outstanding', '+', given.outstanding),
            credit: column('credit', '+', given.credit),
            statementLength: column('statementLength', '+', given.entries),
        }))
        .where('id', '=', given.id)
        .returning(['outstanding', 'credit', 'statementLength']),
);

const upsertTotals = preparedInsert('accountTotals', insert =>
    insert.onConflict(conflict =>
        conflict.column('companyId').doUpdateSet(column => ({
            otherDues: column('accountTotals.otherDues', '+', column.ref('excluded.otherDues')),
            credit: column('accountTotals.credit', '+', column.ref('excluded.credit')),
        })),
    ),
);

const insertStatementEntries = preparedInsert('statementEntries');

/** Keeps the company's sums in step. `outstanding` is here only what is not due on an order. */
async function addToTotals({db, company}: WriteCall, {outstanding, credit}: BalanceChange): Promise<void> {
    if (outstanding || credit) {
        await upsertTotals(db, [{companyId: company.id, otherDues: outstanding, credit}]);
    }
}

async function changeBalances(
    call: WriteCall,
    customerId: string,
    {outstanding, credit}: BalanceChange,
    cause: StatementCause | undefined,
): Promise<void> {
    if (!outstanding && !credit) {
        return;
    }
    const [after] = await addToCustomer(call.db, {id: customerId, outstanding, credit, entries: cause ? 1n : 0n});
    assert(after);
    if (cause) {
        const [amount, balance] = [outstanding - credit, after.outstanding - after.credit];
        await insertStatementEntries(call.db, [
            {customerId, serial: after.statementLength, amount, balance, terms: '', ...cause, ...authorship(call)},
        ]);
    }
}

/** Posts a change that is not an order's. One with no `cause` is half of a move of money, and is not on the statement. */
export async function postToBalance(
    call: WriteCall,
    customerId: string,
    change: BalanceChange,
    cause?: StatementCause,
): Promise<void> {
    await changeBalances(call, customerId, change, cause);
    await addToTotals(call, change);
}

function billOf(order: Order | undefined): Hundredths {
    return order && order.status !== 'cancelled' ? toHundredths(order.total) : 0n;
}

/** Keeps the customer's balance in step with an order that has been booked (no `before`) or has changed. */
export async function postOrderToBalance(
    call: WriteCall,
    before: Order | undefined,
    after: Order,
    cause: TimelineEntry['type'],
    terms = '',
): Promise<void> {
    const rise = (figure: 'balanceDue' | 'refundDue'): Hundredths =>
        toHundredths(after[figure]) - (before ? toHundredths(before[figure]) : 0n);
    const change = {outstanding: rise('balanceDue'), credit: rise('refundDue')};
    const kind = STATEMENT_KINDS.find(each => each === cause) ?? 'amended';
    const billed = billOf(after) === billOf(before) ? undefined : {kind, orderId: after.id, paymentId: null, terms};
    await changeBalances(call, after.customerId, change, billed);
    await addToTotals(call, {outstanding: 0n, credit: change.credit});
}

/** The part of an opening balance that is still due, or if negative still unused, rises by `rise`. */
export const addToOpening = prepared((db, {id, rise}: Given<{id: string; rise: Hundredths}>) =>
    db
        .updateTable('customers')
        .set(column => ({openingUnallocated: column('openingUnallocated', '+', rise)}))
        .where('id', '=', id),
);

const BALANCES = ['openingBalance', 'openingUnallocated', 'outstanding', 'credit', 'statementLength'] as const;

/** The rows exist. An upsert is the statement that changes many at once on both engines. */
const updateBalances = preparedInsert('customers', insert =>
    insert.onConflict(conflict =>
        conflict
            .column('id')
            .doUpdateSet(({ref}) => Object.fromEntries(BALANCES.map(name => [name, ref(`excluded.${name}`)]))),
    ),
);

/** A sum that is not allocated is outstanding if they owe it, and credit if it is negative. */
export function asBalances(owed: Hundredths): BalanceChange {
    return owed > 0n ? {outstanding: owed, credit: 0n} : {outstanding: 0n, credit: -owed};
}

export interface Opening {
    /** As stored. */
    customer: Tables['customers'];
    openingBalance: Hundredths;
}

/** Takes a few statements for any number of customers, as an import may bring thousands. */
export async function postOpeningBalances(call: WriteCall, openings: readonly Opening[]): Promise<void> {
    const rows: Tables['customers'][] = [];
    const entries: Tables['statementEntries'][] = [];
    const total = {outstanding: 0n, credit: 0n};
    for (const {customer, openingBalance} of openings) {
        const amount = openingBalance - customer.openingBalance;
        const openingUnallocated = customer.openingUnallocated + amount;
        const [before, after] = [asBalances(customer.openingUnallocated), asBalances(openingUnallocated)];
        const outstanding = customer.outstanding + after.outstanding - before.outstanding;
        const credit = customer.credit + after.credit - before.credit;
        const statementLength = customer.statementLength + 1n;
        rows.push({...customer, openingBalance, openingUnallocated, outstanding, credit, statementLength});
        entries.push({
            customerId: customer.id,
            serial: statementLength,
            kind: customer.openingBalance ? 'opening_corrected' : 'opening',
            amount,
            balance: outstanding - credit,
            orderId: null,
            paymentId: null,
            terms: '',
            ...authorship(call),
        });
        total.outstanding += outstanding - customer.outstanding;
        total.credit += credit - customer.credit;
    }
    await updateBalances(call.db, rows);
    await insertStatementEntries(call.db, entries);
    await addToTotals(call, total);
}

/**
 * For a customer with no history, whose statement can only hold an opening balance that was corrected to nothing. The
 * Day book keeps those rows.
 */
export async function removeStatement({db}: WriteCall, customerId: string): Promise<void> {
    const kept = ['companyId', 'at', 'customerId', 'serial', 'kind', 'amount', 'byMemberId'] as const;
    const entries = db
        .selectFrom('statementEntries')
        .innerJoin('customers', 'customers.id', 'customerId')
        .select([...kept, nameThen('customers', 'at').as('customerName')])
        .where('customerId', '=', customerId);
    await db
        .insertInto('formerEntries')
        .columns([...kept, 'customerName'])
        .expression(entries)
        .execute();
    await db.deleteFrom('statementEntries').where('customerId', '=', customerId).execute();
}
