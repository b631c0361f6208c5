import {closedTotals, isCancellable, isClosable} from '@feed-erp/domain';
import type {Command} from '../../core/call';
import {findOrderDetail, withHistory} from '../records/detail';
import {requireOwnOrder, requireRevision, wrongStatus} from '../writer/guards';
import {changeOrder} from '../writer/orderWriter';
import {findOrderWithLines} from '../records/orders';
import {describeFreeChanges, describeGoods, noteOf} from '../writer/wording';

export const cancelOrder: Command<'cancelOrder'> = {
    replay: findOrderDetail,
    async apply(call, {id, reason, expectedRevision}) {
        const order = await findOrderWithLines(call, id);
        requireOwnOrder(call, order, 'cancel');
        await requireRevision(call, order, expectedRevision);
        if (!isCancellable(order.status)) {
            throw wrongStatus(order, 'it cannot be cancelled now');
        }
        const cancelled = await changeOrder(call, {
            order,
            becomes: {cancelReason: reason},
            notes: [{type: 'cancelled', note: reason}],
        });
        return withHistory(call, cancelled);
    },
};

export const closeOrder: Command<'closeOrder'> = {
    replay: findOrderDetail,
    async apply(call, {id, reason, expectedRevision}) {
        const {currency} = call.company;
        const order = await findOrderWithLines(call, id);
        await requireRevision(call, order, expectedRevision);
        if (!isClosable(order.status)) {
            throw wrongStatus(order, 'it has no remainder to close');
        }
        const {lines, discount} = closedTotals(order.lines, order);
        const note = noteOf(
            reason,
            `First ordered: ${describeGoods(order.lines, currency)}`,
            describeFreeChanges(order.lines, lines, currency),
        );
        const closed = await changeOrder(call, {
            order,
            becomes: {lines, discount, closedShort: true},
            notes: [{type: 'closed', note}],
        });
        return withHistory(call, closed);
    },
};
