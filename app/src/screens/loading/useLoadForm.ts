import {exceeds, isOpen, type OrderDetail} from '@feed-erp/domain';
import {useEffect, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useAsk} from '../../components/Questions';
import {useBeforeWrite} from '../../hooks/useBeforeWrite';
import {useLatest} from '../../hooks/useLatest';
import {useToldApart} from '../../hooks/useToldApart';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useWriteForm, type WriteForm} from '../../hooks/useWriteForm';
import type {PendingWrite} from '../../services/pendingWrites';
import {fillIn, leftShort, type OrderValues, planLoad, type PlannedOrder, unfilled} from './load';
import {describeShort, loadSummary, nameOfLoad} from './loadSummary';
import {usePendingDispatches} from '../queue/pendingDispatches';
import type {useOnHand} from '../queue/useOnHand';
import {possiblySame, sameLoadQuestion} from './sameLoad';
import type {VehicleValues} from './VehicleFields';

type Values = VehicleValues & {orders: OrderValues[]};

export interface LoadProps {
    warehouseId: string;
    /** Names the write. */
    subject: string;
    /** The orders that the sheet found when it opened. */
    chosen: OrderDetail[];
    /** Every open order as it is now, in turn. */
    queue: OrderDetail[];
    stock: ReturnType<typeof useOnHand>;
}

/** An order that is not as it was when the sheet was filled in. */
export interface Overtaken {
    typed: OrderValues;
    /** Missing once the order has left this warehouse's queue. */
    current?: OrderDetail;
}

interface LoadForm {
    form: WriteForm<'createLoad', Values>;
    load: PlannedOrder[];
    several: boolean;
    changed: Overtaken[];
    /** Another write, which may already have sent one of the orders. */
    earlierWrite?: PendingWrite;
    /** What the load takes from the orders ahead, in words. */
    warning: string;
    refill(overtaken: Overtaken): Promise<void>;
    leaveOff(orderId: string): void;
}

/** The form behind the dispatch sheet: one vehicle, and what goes on it from each order. */
export function useLoadForm(props: LoadProps): LoadForm {
    const {formats} = useWorkspace();
    const ask = useAsk();
    const tellApart = useToldApart();
    const {chosen, subject, stock} = props;
    const {queue, onHand} = useBeforeWrite({queue: props.queue, onHand: stock.onHand}, 'createLoad', subject);

    const open = queue.filter(({status, warehouseId}) => isOpen(status) && warehouseId === props.warehouseId);
    // An order that leaves the queue stays on the sheet, as it was last known, until it is left off.
    const known = useRef(new Map(chosen.map(order => [order.id, order]))).current;
    open.filter(({id}) => known.has(id)).forEach(order => known.set(order.id, order));

    const [initial] = useState(() => fillIn(chosen.map(unfilled), known, onHand));
    const [blocked, setBlocked] = useState(false);
    const form: LoadForm['form'] = useWriteForm<'createLoad', Values>({
        endpoint: 'createLoad',
        subject,
        values: {collected: false, vehicleNo: '', driverName: '', driverPhone: '', orders: initial},
        label: input => nameOfLoad(load, input),
        review: input => loadSummary(load, input, warning, formats),
        blocked,
    });
    const {control, getValues, reset} = form.form;
    const typedOrders = useWatch({control, name: 'orders'});
    const load = planLoad(typedOrders, known, onHand);
    const warning = describeShort(leftShort(load, open, onHand), formats);
    const changed = typedOrders
        .map(typed => ({typed, current: open.find(({id}) => id === typed.orderId)}))
        .filter(({typed, current}) => current?.revision !== typed.expectedRevision);

    const pending = usePendingDispatches();
    const earlierWrite = load
        .map(({order}) => pending.get(order.id))
        .find(write => write && write !== form.write.pending);
    const tooMuch = load.some(({lines}) => lines.some(({going, canGo}) => exceeds(going, canGo)));
    const heldUp = changed.length > 0 || !!earlierWrite;
    const fault = tooMuch && !heldUp ? 'More is entered than can go.' : undefined;
    if (blocked !== (heldUp || tooMuch)) {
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

    /** Its bags are free for the others, whose lines may have been filled in short. */
    function leaveOff(id: string): void {
        const others = getValues('orders').filter(({orderId}) => orderId !== id);
        return others.length > 0 ? setOrders(toppedUp(others)) : form.close();
    }

    async function refill({typed, current}: Overtaken): Promise<void> {
        const theirs = current ? possiblySame(typed, current).map(tellApart) : [];
        // What changes while the question is up has yet to be read.
        const shown = new Map(known);
        const same = theirs.length > 0 && (await ask(sameLoadQuestion(theirs, formats)));
        if (same) {
            leaveOff(typed.orderId);
        } else if (same === false) {
            setOrders(fillIn(getValues('orders'), shown, onHand, ({orderId}) => orderId === typed.orderId));
        }
    }

    return {
        form: {...form, fault},
        load,
        several: typedOrders.length > 1,
        changed,
        earlierWrite,
        warning,
        refill,
        leaveOff,
    };
}
