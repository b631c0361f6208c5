import {atLeastZero} from '@feed-erp/domain';
import {sql} from 'kysely';
import {toFigure} from '../../db/values';
import {findMember} from '../accounts/members';
import type {Query} from '../core/call';
import {findPaymentRow, numberOrNull, PART, toPayment} from '../orders/records/payments';
import {DEBT_LABELS} from './wording';

export const getPayment: Query<'getPayment'> = async (call, {id}) => {
    const row = await findPaymentRow(call, id);
    const allocations = await call.db
        .selectFrom('allocations')
        .leftJoin('orders', 'orders.id', 'debtId')
        .select(['kind', 'debtId', 'year', 'serial', PART.as('part')])
        .where('moneyId', '=', id)
        .where(PART, '>', 0n)
        .orderBy(sql`kind <> 'opening'`)
        .orderBy('debtId')
        .execute();
    return {
        allocations: allocations.map(({kind, debtId, part, year, serial}) => ({
            kind,
            id: debtId,
            label: kind === 'order' ? (numberOrNull({year, serial}) ?? '') : DEBT_LABELS[kind],
            amount: toFigure(part),
        })),
        advance: atLeastZero(toFigure(row.unallocated)),
        reversedByName: row.reversedBy && (await findMember(call, row.reversedBy)).name,
        reverseReason: row.reverseReason,
        ...toPayment(row),
    };
};
