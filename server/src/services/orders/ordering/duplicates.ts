import {formatMoney, ORDER_STATUSES, type ValidInput} from '@feed-erp/domain';
import {sql} from 'kysely';
import {type Given, prepared} from '../../../db/prepared';
import type {Call} from '../../core/call';
import {
    goodsSet,
    idsSince,
    isExactly,
    listGoods,
    type Match,
    newestFirst,
    refuseDuplicates,
} from '../../core/duplicates';
import {findOrderWithLines} from '../records/orders';

const RECENT_DAYS = 2;
const NOT_CANCELLED = ORDER_STATUSES.filter(status => status !== 'cancelled').map(status => sql.lit(status));
const LINES = sql`"orderLines" where "orderId" = orders.id and removed = 0 and quantity > 0`;

// Naming every status and both values of `owing` makes the recent orders six short ranges of the customer's index.
const selectAlike = prepared((db, given: Given<{customerId: string; since: string; goods: string; count: number}>) =>
    db
        .selectFrom('orders')
        .select('id')
        .where('customerId', '=', given.customerId)
        .where('status', 'in', NOT_CANCELLED)
        .where(sql<boolean>`owing in (0, 1)`)
        .where('id', '>', given.since)
        .where(isExactly(LINES, sql`"productId" || ' ' || quantity`, given.goods, given.count))
        .$call(newestFirst),
);

async function describeOrder(call: Call, id: string): Promise<Match> {
    const {number, lines, total, status, salesMemberId, createdAt} = await findOrderWithLines(call, id);
    const standing = `${formatMoney(total, call.company.currency)}, ${status.replace('_', ' ')}`;
    const details = [...listGoods(call, lines), standing];
    return {id, kind: 'order', title: number, details, byMemberId: salesMemberId, at: createdAt};
}

export function refuseDuplicateOrders(
    call: Call,
    {customerId, lines, notDuplicateOf}: ValidInput<'bookOrder'>,
): Promise<void> {
    return refuseDuplicates(
        call,
        notDuplicateOf,
        () =>
            selectAlike(call.db, {
                customerId,
                since: idsSince(call, RECENT_DAYS),
                goods: goodsSet(lines),
                count: lines.length,
            }),
        ({id}) => describeOrder(call, id),
    );
}
