import type {Input, Load, OrderDetail} from '@feed-erp/domain';
import type {Call} from './api';

type Named = Pick<Input<'createLoad'>['orders'][number], 'orderId' | 'expectedRevision'>;

function ordersNamedIn(name: string, input: unknown): Named[] {
    if (name === 'amendOrder') {
        const {id, expectedRevision} = input as Input<'amendOrder'>;
        return [{orderId: id, expectedRevision}];
    }
    return name === 'createLoad' ? (input as Input<'createLoad'>).orders : [];
}

/** The answer to a repeat is whole already. */
function madeWhole({historyAfter, ...order}: OrderDetail, copies: OrderDetail[]): OrderDetail {
    const copy = copies.find(({id, revision}) => id === order.id && revision === historyAfter);
    if (!copy) {
        return order;
    }
    const earlier = copy.dispatches.map(each => ({...each, orderRevision: order.revision, orderNote: order.note}));
    // Money leaves the revision alone, so the copy may lack a payment until the order is next fetched.
    const lacking = copy.abridged || copy.paidAmount !== order.paidAmount;
    return {
        ...order,
        dispatches: [...earlier, ...order.dispatches],
        payments: copy.payments,
        timeline: [...copy.timeline, ...order.timeline],
        ...(lacking && {abridged: true}),
    };
}

/** Keeps the history that the device has of an order off a weak link. Whoever calls still gets whole orders. */
export function sparingHistory(call: Call, onDevice: () => OrderDetail[] | undefined): Call {
    return async (name, input) => {
        const named = ordersNamedIn(name, input);
        const copies = named.flatMap(
            ({orderId, expectedRevision}) =>
                onDevice()?.find(({id, revision}) => id === orderId && revision === expectedRevision) ?? [],
        );
        if (named.length === 0 || copies.length < named.length) {
            return call(name, input);
        }
        const reply = (await call(name, {...input, newHistoryOnly: true})) as Load | OrderDetail;
        const whole =
            'orders' in reply
                ? {...reply, orders: reply.orders.map(order => madeWhole(order, copies))}
                : madeWhole(reply, copies);
        return whole as never;
    };
}
