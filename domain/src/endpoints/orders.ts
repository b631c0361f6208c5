import {pageOf} from '../entities/common';
import {order, orderDetail} from '../entities/orders';
import {reasonGiven} from '../requests/fields';
import {newOrder, orderQuery} from '../requests/orders';
import type {Endpoint} from './endpoint';

export const ORDER_ENDPOINTS = {
    listOrders: {
        summary: 'Orders, newest first',
        method: 'GET',
        path: '/orders',
        action: 'order.read',
        query: orderQuery,
        reply: pageOf(order),
        outdatedBy: ['order.changed', 'customer.changed'],
    },
    getOrder: {
        summary: 'One order, with its lines and history',
        method: 'GET',
        path: '/orders/:id',
        action: 'order.read',
        reply: orderDetail,
        outdatedBy: ['order.changed', 'customer.changed', 'product.changed'],
    },
    bookOrder: {
        summary: 'Book an order and reserve its stock',
        method: 'POST',
        path: '/orders',
        action: 'order.book',
        body: newOrder,
        reply: orderDetail,
        creates: true,
    },
    cancelOrder: {
        summary: 'Cancel an order with nothing dispatched',
        method: 'POST',
        path: '/orders/:id/cancel',
        action: 'order.cancel',
        body: reasonGiven,
        reply: orderDetail,
    },
    closeOrder: {
        summary: 'Close the remainder of a partly dispatched order',
        method: 'POST',
        path: '/orders/:id/close',
        action: 'order.close',
        body: reasonGiven,
        reply: orderDetail,
    },
} as const satisfies Record<string, Endpoint>;
