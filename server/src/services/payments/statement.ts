import {PAYMENT_METHOD_NAMES, type PaymentMethod, type StatementKind} from '@feed-erp/domain';
import {toFigure} from '../../db/values';
import type {Query} from '../core/call';
import {mapPage, pageFrom, readWholeCursor, writeCursor} from '../core/paging';
import {findCustomerRow} from '../directory/records';
import {noteOf} from '../orders/writer/wording';
import {numberOrNull} from '../orders/records/payments';

function titleOf(kind: StatementKind, number: string | null, amount: bigint): string {
    const titles: Record<StatementKind, string> = {
        opening: amount < 0n ? 'Opening advance' : 'Opening balance',
        opening_corrected: 'Opening balance corrected',
        booked: `${number} booked`,
        amended: `${number} changed`,
        returned: `Return on ${number}`,
        closed: `${number} closed`,
        cancelled: `${number} cancelled`,
        payment: number ? `Payment on ${number}` : 'Payment',
        refund: 'Refund',
        reversal: amount < 0n ? 'Refund reversed' : 'Payment reversed',
    };
    return titles[kind];
}

/** A row of a statement, with its order's number and its payment's details if it has them. */
export interface EntryFacts {
    kind: StatementKind;
    amount: bigint;
    terms?: string;
    year?: bigint | null;
    serial?: bigint | null;
    method?: PaymentMethod | null;
    reference?: string | null;
    reverseReason?: string | null;
}

export function describeEntry(entry: EntryFacts): {title: string; note: string} {
    const {kind, amount, terms, year = null, serial = null, method, reference, reverseReason} = entry;
    return {
        title: titleOf(kind, numberOrNull({year, serial}), amount),
        note: noteOf(
            terms,
            method && PAYMENT_METHOD_NAMES[method],
            reference,
            kind === 'reversal' ? reverseReason : null,
        ),
    };
}

export const listStatement: Query<'listStatement'> = async (call, {id, limit, cursor}) => {
    const {statementLength} = await findCustomerRow(call, id);
    const before = cursor ? readWholeCursor(cursor, 1).whole : statementLength + 1n;
    const rows = await call.db
        .selectFrom('statementEntries as entry')
        .innerJoin('members', 'members.id', 'entry.byMemberId')
        .leftJoin('orders', 'orders.id', 'entry.orderId')
        .leftJoin('payments', 'payments.id', 'entry.paymentId')
        .select(['entry.serial as place', 'entry.kind', 'entry.at', 'entry.amount', 'entry.balance', 'entry.terms'])
        .select(['entry.orderId', 'entry.paymentId', 'members.name as byName', 'orders.year', 'orders.serial'])
        .select(['payments.method', 'payments.reference', 'payments.reverseReason'])
        .where('entry.customerId', '=', id)
        .where('entry.serial', '<', before)
        // Serials have no gaps, so this is a page and one row more.
        .where('entry.serial', '>=', before - BigInt(limit + 1))
        .orderBy('entry.serial', 'desc')
        .execute();
    return mapPage(
        pageFrom(rows, limit, row => writeCursor(String(row.place))),
        row => ({
            id: String(row.place),
            kind: row.kind,
            ...describeEntry(row),
            at: row.at,
            byName: row.byName,
            amount: toFigure(row.amount),
            balance: toFigure(row.balance),
            orderId: row.orderId,
            paymentId: row.paymentId,
        }),
    );
};
