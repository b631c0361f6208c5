import {isInTimeToUndo, Problem, subtract, UNDO_HOURS, ZERO} from '@feed-erp/domain';
import {activeWarehouse} from '../../catalogue/warehouses';
import {authorship, type Command, requireWarehouseReach} from '../../core/call';
import {findDispatch} from '../records/dispatches';
import {requireRevision} from '../writer/guards';
import {changeOrder} from '../writer/orderWriter';
import {findOrderWithLines} from '../records/orders';
import {describeGoods, noteOf} from '../writer/wording';

export const undoDispatch: Command<'undoDispatch'> = {
    replay: findDispatch,
    async apply(call, {id, reason, expectedRevision}) {
        const {db, member, company, now} = call;
        const dispatch = await findDispatch(call, id);
        const {number, warehouseId} = dispatch;
        requireWarehouseReach(call, warehouseId);
        const order = await findOrderWithLines(call, dispatch.orderId);
        await requireRevision(call, order, expectedRevision);
        if (dispatch.undoneAt) {
            throw new Problem('wrong_state', `${number} has already been undone by ${dispatch.undoneByName}.`);
        }
        if (!isInTimeToUndo(member.role, dispatch, now)) {
            const detail = `${number} left more than ${UNDO_HOURS} hours ago, so only an Administrator can undo it.`;
            throw new Problem('forbidden', detail);
        }
        if (dispatch.returnedSince) {
            throw new Problem(
                'wrong_state',
                `Goods have come back on ${order.number} since, so ${number} cannot be undone.`,
            );
        }
        await activeWarehouse(call, warehouseId);

        const {byMemberId: undoneBy, at: undoneAt} = authorship(call);
        await db.updateTable('dispatches').set({undoneAt, undoneBy, undoReason: reason}).where('id', '=', id).execute();
        const sent = new Map(dispatch.lines.map(line => [line.orderLineId, line.quantity]));
        const lines = order.lines.map(line => ({
            ...line,
            dispatchedQty: subtract(line.dispatchedQty, sent.get(line.id) ?? ZERO),
        }));
        const {revision} = await changeOrder(call, {
            order,
            becomes: {lines},
            notes: [{type: 'undone', note: noteOf(number, describeGoods(dispatch.lines, company.currency), reason)}],
            movement: {refId: id, note: noteOf(order.customerName, `Undone: ${reason}`)},
        });
        return {...dispatch, orderRevision: revision, undoneAt, undoneByName: member.name, undoReason: reason};
    },
};
