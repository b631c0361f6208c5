import {PAYMENT_METHODS, type PaymentDay} from '@feed-erp/domain';
import {DateTime} from 'luxon';
import {toFigure} from '../../db/values';
import {idsOfDay, localTime, madeWithin} from '../core/calendar';
import type {Call} from '../core/call';
import type {History} from '../core/finding';
import {groupBy} from '../core/lists';
import type {PaymentRow} from '../orders/records/payments';

type Subtotal = Pick<PaymentRow, 'method' | 'byMemberId' | 'byName' | 'amount'>;

function totalOf(rows: readonly Subtotal[]): PaymentDay['total'] {
    return toFigure(rows.reduce((total, row) => total + row.amount, 0n));
}

function byMethodOf(rows: readonly Subtotal[]): PaymentDay['byMethod'] {
    return PAYMENT_METHODS.flatMap(method => {
        const own = rows.filter(row => row.method === method);
        return own.length > 0 ? {method, amount: totalOf(own)} : [];
    });
}

function toDay(date: string, rows: readonly Subtotal[]): PaymentDay {
    const byCollector = Array.from(
        groupBy(rows, row => row.byMemberId),
        ([memberId, own]) => ({memberId, name: own[0]?.byName ?? '', total: totalOf(own), byMethod: byMethodOf(own)}),
    ).sort((a, b) => a.name.localeCompare(b.name));
    return {date, total: totalOf(rows), byMethod: byMethodOf(rows), byCollector};
}

function wholeDay({db, company}: Call, {owner}: History, date: string): Promise<Subtotal[]> {
    const day = idsOfDay(DateTime.fromISO(date, {zone: company.timeZone}));
    const sums = db
        .selectFrom('payments')
        .select(({fn}) => ['method', 'byMemberId', fn.sum<bigint>('amount').as('amount')])
        .where(owner)
        .where(madeWithin('payments', day))
        .where('reversedAt', 'is', null)
        .groupBy(['method', 'byMemberId']);
    return db
        .selectFrom(sums.as('sums'))
        .innerJoin('members', 'members.id', 'byMemberId')
        .select(['method', 'byMemberId', 'name as byName', 'amount'])
        .execute();
}

/** The totals of the whole of each day on a page. Only its first and last days can run on to another. */
export async function paymentDays(call: Call, payments: History, page: readonly PaymentRow[]): Promise<PaymentDay[]> {
    const byDate = groupBy(page, ({at}) => localTime({now: new Date(at), company: call.company}).toISODate() ?? '');
    const days: PaymentDay[] = [];
    for (const [date, rows] of byDate) {
        const atEdge = days.length === 0 || days.length === byDate.size - 1;
        days.push(toDay(date, atEdge ? await wholeDay(call, payments, date) : rows.filter(row => !row.reversedAt)));
    }
    return days;
}
