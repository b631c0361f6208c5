import {exceeds, isOpen, type OrderDetail} from '@feed-erp/domain';
import {useEffect, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useBeforeWrite} from '../../hooks/useBeforeWrite';
import {useLatest} from '../../hooks/useLatest';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm, type WriteForm} from '../../hooks/useWriteForm';
import type {PendingWrite} from '../../services/pendingWrites';
import {fillIn, leftShort, type OrderValues, planLoad, type PlannedOrder, unfilled} from './load';
import {describeShort, loadSummary, nameOfLoad} from './loadSummary';
import {usePendingDispatches} from '../queue/pendingDispatches';
import {useOnHand} from '../queue/useOnHand';

type Values = Record<'vehicleNo' | 'driverName' | 'driverPhone', string> & {orders: OrderValues[]};

export interface LoadProps {
    warehouseId: string;
    /** The orders that the sheet opened with. */
    chosen: OrderDetail[];
    /** Every open order as it is now, oldest first. */
    queue: OrderDetail[];
}

interface LoadForm {
    form: WriteForm<'createLoad', Values>;
    load: PlannedOrder[];
    /** The orders that are no longer as they were filled in, each with its new state if it can still go. */
    changed: {planned: PlannedOrder; current?: OrderDetail}[];
    /** Another write, which may already have sent one of the orders. */
    earlierWrite?: PendingWrite;
    /** What the load takes from older orders, in words. */
    warning: string;
    refill(orderId: string): void;
    leaveOff(orderId: string): void;
}

/** The form behind the dispatch sheet: one vehicle, and what goes on it from each order. */
export function useLoadForm(props: LoadProps): LoadForm {
    const {formats} = useWorkspace();
    const {chosen} = props;
    const subject = chosen.map(({id}) => id).join();
    const stock = useOnHand();
    const {queue, onHand} = useBeforeWrite({queue: props.queue, onHand: stock.onHand}, 'createLoad', subject);

    const open = queue.filter(({status, warehouseId}) => isOpen(status) && warehouseId === props.warehouseId);
    // An order that leaves the queue stays on the sheet, as it was last known, until it is left off.
    const known = useRef(new Map(chosen.map(order => [order.id, order]))).current;
    open.filter(({id}) => known.has(id)).forEach(order => known.set(order.id, order));

    const [initial] = useState(() => fillIn(chosen.map(unfilled), known, onHand));
    const [blocked, setBlocked] = useState(false);
    const form: LoadForm['form'] = useWriteForm({
        endpoint: 'createLoad',
        subject,
        values: {vehicleNo: '', driverName: '', driverPhone: '', orders: initial},
        label: ({vehicleNo}) => nameOfLoad(load, vehicleNo),
        review: input => loadSummary(load, input, warning, formats),
        blocked,
    });
    const {control, getValues, reset} = form.form;
    const load = planLoad(useWatch({control, name: 'orders'}), known, onHand);
    const warning = describeShort(leftShort(load, open, onHand), formats);
    const changed = load
        .map(planned => ({planned, current: open.find(({id}) => id === planned.order.id)}))
        .filter(({planned, current}) => current?.revision !== planned.seenRevision);

    const pending = usePendingDispatches();
    const earlierWrite = load
        .map(({order}) => pending.get(order.id))
        .find(write => write && write !== form.write.pending);
    const tooMuch = load.some(({lines}) => lines.some(({going, canGo}) => exceeds(going, canGo)));
    if (blocked !== (changed.length > 0 || !!earlierWrite || tooMuch)) {
        setBlocked(!blocked);
    }

    function setOrders(orders: OrderValues[]): void {
        form.write.clearProblem();
        reset({...getValues(), orders}, {keepDefaultValues: true});
    }

    /** Leaves alone the orders whose changes have yet to be read. */
    function toppedUp(orders: OrderValues[]): OrderValues[] {
        return fillIn(orders, known, onHand, each => each.expectedRevision === known.get(each.orderId)?.revision);
    }

    // A sheet that opened on an old copy of the stock follows the first new one.
    const openedOnOldStock = useRef(stock.read.outdated);
    const followStock = useLatest(() => {
        const before = getValues('orders');
        const after = toppedUp(before);
        if (!form.write.pending && JSON.stringify(after) !== JSON.stringify(before)) {
            setOrders(after);
        }
    });
    useEffect(() => {
        if (openedOnOldStock.current && !stock.read.outdated) {
            openedOnOldStock.current = false;
            followStock.current();
        }
    }, [stock.read.outdated, followStock]);

    return {
        form,
        load,
        changed,
        earlierWrite,
        warning,
        refill: id => setOrders(fillIn(getValues('orders'), known, onHand, ({orderId}) => orderId === id)),
        // Its bags are free for the others, whose lines may have been filled in short.
        leaveOff: id => setOrders(toppedUp(getValues('orders').filter(({orderId}) => orderId !== id))),
    };
}
