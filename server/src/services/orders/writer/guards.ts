import {can, type Order, type OrderStatus, ownersOf, Problem, type TimelineType} from '@feed-erp/domain';
import {type Call, requireOwnership} from '../../core/call';

const STANDING: Record<OrderStatus, string> = {
    booked: 'has had nothing dispatched',
    partially_dispatched: 'has been partly dispatched',
    dispatched: 'has been dispatched',
    cancelled: 'has been cancelled',
};

const DEEDS: Partial<Record<TimelineType, string>> = {
    amended: 'amended it',
    dispatched: 'dispatched',
    undone: 'undid a dispatch',
    returned: 'took goods back',
    cancelled: 'cancelled it',
    closed: 'closed it',
};

export function wrongStatus({id, number, status}: Order, consequence: string): Problem {
    return new Problem('wrong_state', `${number} ${STANDING[status]}, so ${consequence}.`, {orderId: id});
}

export function requireOwnOrder(call: Call, order: Order, verb: string): void {
    const refusal = `Only whoever booked this order, the customer's Sales Executive or an Administrator can ${verb} it.`;
    requireOwnership(call, ownersOf(order).ownerIds, refusal);
}

/** Names the order, as one in a load may have been moved to another warehouse since it was ticked. */
export function requireOrderInReach({member, action}: Call, order: Order): void {
    if (!can(member, action, order)) {
        throw new Problem('forbidden', 'That belongs to another warehouse.', {orderId: order.id});
    }
}

/** Refuses a write that was made up from another revision, and says who changed the order last, and how. */
export async function requireRevision({db}: Call, order: Order, expected: number | undefined): Promise<void> {
    if (expected === undefined || expected === order.revision) {
        return;
    }
    const last = await db
        .selectFrom('timelineEntries')
        .innerJoin('members', 'members.id', 'byMemberId')
        .select(['type', 'note', 'name'])
        .where('orderId', '=', order.id)
        .where('timelineEntries.revision', '=', BigInt(order.revision))
        .executeTakeFirst();
    const deed = last && DEEDS[last.type];
    const news = deed ? ` ${last.name} ${deed}: ${last.note}` : '';
    throw new Problem('changed', `${order.number} has changed since you opened it.${news}`, {orderId: order.id});
}
