import {pageOf, searched} from '../entities/common';
import {listedOrder, orderDetail} from '../entities/orders';
import {amendment, goodsReturn, newOrder, orderQuery, reasonForChange} from '../requests/orders';
import type {Endpoint} from './endpoint';

export const ORDER_ENDPOINTS = {
    listOrders: {
        summary: 'Orders, newest first',
        method: 'GET',
        path: '/orders',
        action: 'order.read',
        query: orderQuery,
        reply: pageOf(listedOrder).extend(searched),
        outdatedBy: ['order.changed', 'customer.changed'],
    },
    getOrder: {
        summary: 'One order, with its lines and history',
        method: 'GET',
        path: '/orders/:id',
        action: 'order.read',
        reply: orderDetail,
        outdatedBy: ['order.changed', 'customer.changed'],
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
    amendOrder: {
        summary: 'Change an open order or, as an Administrator, correct the bill of a dispatched one',
        method: 'POST',
        path: '/orders/:id/amend',
        action: 'order.amend',
        body: amendment,
        reply: orderDetail,
    },
    returnGoods: {
        summary: 'Take goods back, which lowers the bill',
        method: 'POST',
        path: '/orders/:id/return',
        action: 'order.return',
        body: goodsReturn,
        reply: orderDetail,
    },
    cancelOrder: {
        summary: 'Cancel an order with nothing dispatched',
        method: 'POST',
        path: '/orders/:id/cancel',
        action: 'order.cancel',
        body: reasonForChange,
        reply: orderDetail,
    },
    closeOrder: {
        summary: 'Close the remainder of a partly dispatched order',
        method: 'POST',
        path: '/orders/:id/close',
        action: 'order.close',
        body: reasonForChange,
        reply: orderDetail,
    },
} as const satisfies Record<string, Endpoint>;
