import {formatMoney, ORDER_STATUSES, type ValidInput} from '@feed-erp/domain';
import {sql} from 'kysely';
import {goodsChecksumOf} from '../../../db/matchKeys';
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
const LINES = sql`"orderLines" where "orderId" = orders.id and quantity > 0`;

type Sought = Given<{customerId: string; since: string; checksum: bigint; goods: string; count: number}>;

// Naming every status and both values of `owing` makes the recent orders six short ranges of the customer's index.
const selectAlike = prepared((db, given: Sought) =>
    db
        .selectFrom('orders')
        .select('id')
        .where('customerId', '=', given.customerId)
        .where('status', 'in', NOT_CANCELLED)
        .where(sql<boolean>`owing in (0, 1)`)
        .where('id', '>', given.since)
        // The index holds the checksum, so that a busy customer's lines need not all be read.
        .where(sql<boolean>`("goodsChecksum" = ${given.checksum} or "goodsChecksum" is null)`)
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
                checksum: goodsChecksumOf(lines),
                goods: goodsSet(lines),
                count: lines.length,
            }),
        ({id}) => describeOrder(call, id),
    );
}
