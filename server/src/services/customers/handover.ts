import type {CustomerCount} from '@feed-erp/domain';
import {findMember} from '../accounts/members';
import {announce} from '../core/announce';
import type {Call, Command, Query} from '../core/call';
import {announceOpenOrders, requireSalesMember} from './saving';

async function countOf(call: Call, memberId: string): Promise<CustomerCount> {
    await findMember(call, memberId);
    const {count} = await call.db
        .selectFrom('customers')
        .select(({fn}) => fn.countAll().as('count'))
        .where('salesMemberId', '=', memberId)
        .executeTakeFirstOrThrow();
    return {count: Number(count)};
}

export const countCustomersOf: Query<'countCustomersOf'> = (call, {id}) => countOf(call, id);

export const handOverCustomers: Command<'handOverCustomers'> = {
    replay: countOf,
    async apply(call, {id, toMemberId}) {
        await findMember(call, id);
        await requireSalesMember(call, toMemberId, 'toMemberId');
        const handed = await call.db
            .updateTable('customers')
            .set({salesMemberId: toMemberId})
            .where('salesMemberId', '=', id)
            .returning('id')
            .execute();
        announce(call, {type: 'customer.changed'});
        await announceOpenOrders(
            call,
            handed.map(customer => customer.id),
        );
        return countOf(call, id);
    },
};
