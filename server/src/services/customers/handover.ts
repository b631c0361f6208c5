import {type CustomerCount, Problem} from '@feed-erp/domain';
import {findMember} from '../accounts/members';
import type {Call, Command, Query} from '../core/call';
import {requireSalesMember, saveCustomers} from './saving';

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
    async apply(call, {id, toMemberId, expectedCount}) {
        const {name} = await findMember(call, id);
        await requireSalesMember(call, toMemberId, 'toMemberId');
        const theirs = await call.db.selectFrom('customers').select('id').where('salesMemberId', '=', id).execute();
        if (theirs.length !== (expectedCount ?? theirs.length)) {
            throw new Problem(
                'changed',
                theirs.length > 0
                    ? `The customers of ${name} have gone from ${expectedCount} to ${theirs.length}.`
                    : `Nothing to hand over: ${name} has no customers left.`,
            );
        }
        await saveCustomers(
            call,
            theirs.map(customer => ({id: customer.id, salesMemberId: toMemberId})),
        );
        return countOf(call, id);
    },
};
