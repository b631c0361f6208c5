import {pageOf} from '../entities/common';
import {payment} from '../entities/payments';
import {newPayment, paymentQuery} from '../requests/payments';
import type {Endpoint} from './endpoint';

export const PAYMENT_ENDPOINTS = {
    listPayments: {
        summary: 'Payments, newest first',
        method: 'GET',
        path: '/payments',
        action: 'payment.read',
        query: paymentQuery,
        reply: pageOf(payment),
        outdatedBy: ['order.changed', 'customer.changed'],
    },
    recordPayment: {
        summary: 'Record a payment on an order',
        method: 'POST',
        path: '/payments',
        action: 'payment.record',
        body: newPayment,
        reply: payment,
        creates: true,
    },
} as const satisfies Record<string, Endpoint>;
