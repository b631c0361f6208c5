import {type OrderDetail, Problem} from '@feed-erp/domain';
import {AppState} from 'react-native';
import {vibrate} from '../../device/vibration';
import {OPEN_ORDERS_KEY, type Workspace} from '../../services/workspace';
import {describeStep} from '../orders/Timeline';
import {pendingDispatches} from './pendingDispatches';
import {lastChange, newsOf, revisionsOf, type SeenStore} from './seenOrders';

type Watched = Pick<Workspace, 'openOrders' | 'reads' | 'writes' | 'call' | 'toast'>;

/** A colleague's whole truck is told by its first few orders. */
const DEPARTURES_LOOKED_UP = 3;

function buzz(): void {
    if (AppState.currentState !== 'background') {
        vibrate();
    }
}

/** Buzzes for each change that a colleague makes to the queue, and keeps `store` to the orders that are in it. */
export function watchOrders(
    {openOrders, reads, writes, call, toast}: Watched,
    memberId: string,
    store: SeenStore,
): () => void {
    let watching = true;
    let copyIsWhole = false;

    /** Nothing if the member did it. */
    async function whyGone({id}: OrderDetail): Promise<string | undefined> {
        try {
            const step = lastChange(await call('getOrder', {id}));
            return step && step.byMemberId !== memberId ? describeStep(step) : undefined;
        } catch (error) {
            return error instanceof Problem && error.code === 'forbidden' ? 'Moved to another warehouse' : undefined;
        }
    }

    // An order that has left has no row to mark, and its bags may be on their way to the truck.
    async function announceGone(orders: OrderDetail[]): Promise<void> {
        for (const order of orders.slice(0, DEPARTURES_LOOKED_UP)) {
            const why = await whyGone(order);
            if (why && watching) {
                const others = orders.length > 1 ? ` and ${orders.length - 1} more` : '';
                toast.setState({
                    message: `${order.customerName}, ${order.number}${others} left the queue. ${why}`,
                    done: false,
                });
                return buzz();
            }
        }
    }

    function hear(orders: OrderDetail[] | undefined, before: OrderDetail[] = []): void {
        if (!orders || !copyIsWhole) {
            return;
        }
        // What was waiting at the first sign-in is no news.
        const seen = store.getState().seen ?? revisionsOf(orders);
        const unseen = orders.filter(order => newsOf(order, seen[order.id], memberId));
        const heard = revisionsOf(before);
        if (unseen.some(({id, revision}) => heard[id] !== revision)) {
            buzz();
        }
        const now = revisionsOf(orders);
        const sending = pendingDispatches(writes.state.getState());
        // The member's own load is still on the screen, where it would be redrawn as new.
        const kept = [...unseen.map(({id}) => id), ...[...sending.keys()].filter(id => !(id in now))];
        store.setState({seen: {...now, ...Object.fromEntries(kept.map(id => [id, seen[id]]))}});

        void announceGone(before.filter(({id}) => !(id in now) && !sending.has(id)));
    }

    // The first copy arrives in batches, and the later ones must not pass for news.
    function startOnceWhole(): void {
        if (!copyIsWhole && reads.getQueryData(OPEN_ORDERS_KEY) !== undefined) {
            copyIsWhole = true;
            const {orders} = openOrders.state.getState();
            hear(orders, orders);
        }
    }

    startOnceWhole();
    const stopWaiting = reads.getQueryCache().subscribe(({type}) => type === 'updated' && startOnceWhole());
    const unsubscribe = openOrders.state.subscribe(
        (state, last) => state.orders !== last.orders && hear(state.orders, last.orders),
    );
    return () => {
        watching = false;
        stopWaiting();
        unsubscribe();
    };
}
