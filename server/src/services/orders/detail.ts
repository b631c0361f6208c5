import {can, type Dispatch, type OrderDetail, type TimelineEntry} from '@feed-erp/domain';
import {anyOf} from '../../db/fragments';
import {toFigure} from '../../db/values';
import {type Call, type Query, requireWarehouseReach} from '../core/call';
import {paymentsOfOrder} from '../payments/payments';
import {findOrder, linesOfOrder} from './records';

const ABOUT_MONEY: readonly TimelineEntry['type'][] = ['payment', 'credit_confirmed'];

export async function findDispatches({db}: Call, by: 'id' | 'orderId', id: string): Promise<Dispatch[]> {
    const dispatches = await db.selectFrom('dispatches').selectAll().where(by, '=', id).orderBy('id').execute();
    const rows = await db
        .selectFrom('dispatchLines')
        .select(['id', 'dispatchId', 'orderLineId', 'quantity'])
        .where('dispatchId', 'in', anyOf(dispatches.map(dispatch => dispatch.id)))
        .orderBy('id')
        .execute();
    const lines = rows.map(row => ({...row, quantity: toFigure(row.quantity)}));
    return dispatches.map(dispatch => ({...dispatch, lines: lines.filter(line => line.dispatchId === dispatch.id)}));
}

function timelineOf({db}: Call, orderId: string): Promise<TimelineEntry[]> {
    return db
        .selectFrom('timelineEntries')
        .innerJoin('members', 'members.id', 'byMemberId')
        .select(['type', 'at', 'name as byName', 'note'])
        .where('orderId', '=', orderId)
        .orderBy('timelineEntries.id')
        .execute();
}

export async function findOrderDetail(call: Call, id: string): Promise<OrderDetail> {
    const order = await findOrder(call, id);
    requireWarehouseReach({...call, action: 'order.read'}, order.warehouseId);
    const seesMoney = can(call.member, 'payment.read');
    return {
        ...order,
        lines: await linesOfOrder(call, id),
        dispatches: await findDispatches(call, 'orderId', id),
        payments: seesMoney ? await paymentsOfOrder(call, id) : [],
        timeline: (await timelineOf(call, id)).filter(entry => seesMoney || !ABOUT_MONEY.includes(entry.type)),
    };
}

export const getOrder: Query<'getOrder'> = (call, {id}) => findOrderDetail(call, id);
