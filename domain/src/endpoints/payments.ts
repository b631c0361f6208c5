import {pageOf} from '../entities/common';
import {customer} from '../entities/customers';
import {customerBalance, payment, paymentDetail, paymentPage, statementEntry} from '../entities/payments';
import {reasonGiven} from '../requests/fields';
import {creditUse, newPayment, newRefund, paymentQuery} from '../requests/payments';
import {paging} from '../requests/queries';
import type {Endpoint} from './endpoint';

export const PAYMENT_ENDPOINTS = {
    listPayments: {
        summary: 'Payments and refunds, newest first',
        method: 'GET',
        path: '/payments',
        action: 'payment.read',
        query: paymentQuery,
        reply: paymentPage,
        outdatedBy: ['order.changed', 'customer.changed'],
    },
    recordPayment: {
        summary: 'Record a payment on an order, or from a customer',
        method: 'POST',
        path: '/payments',
        action: 'payment.record',
        body: newPayment,
        reply: payment,
        creates: true,
    },
    getPayment: {
        summary: 'One payment or refund, with what it paid',
        method: 'GET',
        path: '/payments/:id',
        action: 'payment.read',
        reply: paymentDetail,
        outdatedBy: ['order.changed', 'customer.changed'],
    },
    reversePayment: {
        summary: 'Take a payment or a refund back',
        method: 'POST',
        path: '/payments/:id/reverse',
        action: 'payment.correct',
        body: reasonGiven,
        reply: payment,
    },
    recordRefund: {
        summary: "Pay a customer's credit back",
        method: 'POST',
        path: '/refunds',
        action: 'payment.correct',
        body: newRefund,
        reply: payment,
        creates: true,
    },
    useCredit: {
        summary: "Put a customer's credit against their oldest dues",
        method: 'POST',
        path: '/customers/:id/use-credit',
        action: 'payment.record',
        body: creditUse,
        reply: customer,
    },
    getAccount: {
        summary: "A customer's dues and credit",
        method: 'GET',
        path: '/customers/:id/account',
        action: 'payment.read',
        reply: customerBalance,
        outdatedBy: ['order.changed', 'customer.changed'],
    },
    listStatement: {
        summary: 'Each change in what a customer owes, newest first',
        method: 'GET',
        path: '/customers/:id/statement',
        action: 'payment.read',
        query: paging,
        reply: pageOf(statementEntry),
        outdatedBy: ['order.changed', 'customer.changed'],
    },
} as const satisfies Record<string, Endpoint>;
