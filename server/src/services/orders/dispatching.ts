import {
    add,
    type Dispatch,
    dispatchable,
    exceeds,
    type Figure,
    negate,
    type OrderLine,
    Problem,
    remainingOf,
    statusAfterDispatch,
    ZERO,
} from '@feed-erp/domain';
import {newId} from '../../db/ids';
import {preparedInsert} from '../../db/prepared';
import {toFigure, toHundredths} from '../../db/values';
import {authorship, type Call, type Command, notFound, requireWarehouseReach, type WriteCall} from '../core/call';
import {type WithStock, refuseShortages, shiftStock, withStock} from '../stock/levels';
import {findDispatches} from './detail';
import {saveOrderChange, remaindersOf, saveLines} from './ledger';
import {findOrder, linesOfOrder} from './records';
import {rememberVehicle} from './vehicles';
import {describeGoods, noteOf} from './wording';

type OutgoingLine = OrderLine & {going: Figure};

function requireDispatchable(lines: WithStock<OutgoingLine>[]): void {
    refuseShortages(
        lines.flatMap(line => {
            const {productId, productName, going, stock} = line;
            const [remaining, onHand] = [remainingOf(line), toFigure(stock.onHand)];
            const available = dispatchable(remaining, onHand);
            return exceeds(going, available) ? {productId, productName, available, onHand, remaining} : [];
        }),
    );
}

const insertHeaders = preparedInsert('dispatches');
const insertLines = preparedInsert('dispatchLines');

async function insertDispatch({db}: WriteCall, {lines, ...header}: Dispatch): Promise<void> {
    await insertHeaders(db, [header]);
    await insertLines(
        db,
        lines.map(line => ({orderId: header.orderId, ...line, quantity: toHundredths(line.quantity)})),
    );
}

async function replay(call: Call, id: string): Promise<Dispatch> {
    const [dispatch] = await findDispatches(call, 'id', id);
    if (!dispatch) {
        throw notFound('dispatch');
    }
    requireWarehouseReach(call, (await findOrder(call, dispatch.orderId)).warehouseId);
    return dispatch;
}

export const dispatchOrder: Command<'dispatchOrder'> = {
    replay,
    async apply(call, {orderId, vehicleNo, driverName, lines: asked}) {
        const {newRecordId: id, now, company} = call;
        const order = await findOrder(call, orderId);
        const {warehouseId} = order;
        requireWarehouseReach(call, warehouseId);
        if (order.status === 'cancelled') {
            throw new Problem('wrong_state', `${order.number} has been cancelled, so nothing can be dispatched.`);
        }

        const ordered = await linesOfOrder(call, orderId);
        const quantities = new Map(asked.map(line => [line.orderLineId, line.quantity]));
        const outgoing = ordered.flatMap(line => {
            const going = quantities.get(line.id);
            return going ? {going, ...line} : [];
        });
        if (outgoing.length < asked.length) {
            throw notFound('order line');
        }
        const stocked = await withStock(call, warehouseId, outgoing);
        requireDispatchable(stocked);

        const lines = stocked.map(line => ({
            id: newId(now),
            dispatchId: id,
            orderLineId: line.id,
            quantity: line.going,
        }));
        const dispatch = {id, orderId, vehicleNo, driverName, ...authorship(call), lines};
        await insertDispatch(call, dispatch);
        await rememberVehicle(call, warehouseId, dispatch);
        const cause = {
            type: 'dispatch',
            refId: id,
            note: order.customerName,
            reference: order.number,
            orderId,
        } as const;
        await shiftStock(call, warehouseId, stocked, ({going}) => ({release: going, move: negate(going)}), cause);

        const advanced = ordered.map(line => ({
            ...line,
            dispatchedQty: add(line.dispatchedQty, quantities.get(line.id) ?? ZERO),
        }));
        await saveLines(call, order, advanced);
        const goods = stocked.map(line => ({...line, quantity: line.going}));
        const note = noteOf(describeGoods(goods, company.currency), `Vehicle ${vehicleNo}`, `Driver ${driverName}`);
        const progress = {status: statusAfterDispatch(advanced), ...remaindersOf(advanced)};
        await saveOrderChange(call, order, progress, {type: 'dispatched', note});
        return dispatch;
    },
};
