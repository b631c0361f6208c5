import {PAYMENT_METHODS, type PaymentDay, type PaymentMethod} from '@feed-erp/domain';
import {sql} from 'kysely';
import {toFigure} from '../../db/values';
import {type IdRange, idsOfDay, localTime} from '../core/calendar';
import type {Call} from '../core/call';
import {fitting, type PaymentFilter} from './filter';

type Day = IdRange & {date: string};

interface Subtotal {
    method: PaymentMethod;
    byMemberId: string;
    name: string;
    amount: bigint;
}

function daysOf(call: Call, newestFirst: readonly {id: string; at: string}[]): Day[] {
    const days: Day[] = [];
    for (const {id, at} of newestFirst) {
        const latest = days.at(-1);
        if (!latest || id < latest.after) {
            const local = localTime({now: new Date(at), company: call.company});
            days.push({date: local.toFormat('yyyy-MM-dd'), ...idsOfDay(local)});
        }
    }
    return days;
}

function totalsOf(rows: readonly Subtotal[]): Pick<PaymentDay, 'total' | 'byMethod'> {
    const total = (some: readonly Subtotal[]): PaymentDay['total'] =>
        toFigure(some.reduce((sum, row) => sum + row.amount, 0n));
    return {
        total: total(rows),
        byMethod: PAYMENT_METHODS.flatMap(method => {
            const own = rows.filter(row => row.method === method);
            return own.length > 0 ? {method, amount: total(own)} : [];
        }),
    };
}

/** The totals of the whole of each day that these payments touch. */
export async function paymentDays(
    call: Call,
    filter: PaymentFilter,
    newestFirst: readonly {id: string; at: string}[],
): Promise<PaymentDay[]> {
    const days = daysOf(call, newestFirst);
    const [first, last] = [days[0], days.at(-1)];
    if (!first || !last) {
        return [];
    }
    const whens = days.map((day, place) => sql`when id > ${day.after} then ${sql.lit(place)}`);
    const {rows} = await sql<Subtotal & {place: bigint | number}>`
        select sums.*, members.name from (
            select case ${sql.join(whens, sql` `)} end as place, method, "byMemberId", sum(amount) as amount from payments
            where ${fitting({...filter, before: first.before})} and id > ${last.after} and "reversedAt" is null
            group by 1, 2, 3
        ) sums join members on members.id = sums."byMemberId" order by members."sortKey", members.id`.execute(call.db);

    return days.map(({date}, place) => {
        const ofDay = rows.filter(row => Number(row.place) === place);
        const collectors = new Map(ofDay.map(row => [row.byMemberId, row.name]));
        const byCollector = Array.from(collectors, ([memberId, name]) => ({
            memberId,
            name,
            ...totalsOf(ofDay.filter(row => row.byMemberId === memberId)),
        }));
        return {date, byCollector, ...totalsOf(ofDay)};
    });
}
