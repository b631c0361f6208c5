import {pageOf, searched} from '../entities/common';
import {customer, customerCount, customerDetail, debtor, directorySync} from '../entities/customers';
import {customerChange, customerQuery, debtorQuery, directoryQuery, handover, newCustomer} from '../requests/customers';
import {write} from '../requests/fields';
import type {Endpoint} from './endpoint';

export const CUSTOMER_ENDPOINTS = {
    listCustomers: {
        summary: 'Customers, by name',
        method: 'GET',
        path: '/customers',
        action: 'customer.read',
        query: customerQuery,
        reply: pageOf(customer).extend(searched),
        outdatedBy: ['customer.changed', 'order.changed'],
    },
    listDebtors: {
        summary: 'Customers who owe, largest first',
        method: 'GET',
        path: '/customers/owing',
        action: 'payment.read',
        query: debtorQuery,
        reply: pageOf(debtor),
        outdatedBy: ['customer.changed', 'order.changed'],
    },
    syncDirectory: {
        summary: "Changes to the phone's searchable copy of the customers",
        method: 'GET',
        path: '/customers/directory',
        action: 'customer.read',
        query: directoryQuery,
        reply: directorySync,
        outdatedBy: ['customer.changed', 'order.changed'],
    },
    getCustomer: {
        summary: 'One customer',
        method: 'GET',
        path: '/customers/:id',
        action: 'customer.read',
        reply: customerDetail,
        outdatedBy: ['customer.changed', 'order.changed'],
    },
    createCustomer: {
        summary: 'Add a customer',
        method: 'POST',
        path: '/customers',
        action: 'customer.add',
        body: newCustomer,
        reply: customer,
        creates: true,
    },
    changeCustomer: {
        summary: 'Edit a customer',
        method: 'PATCH',
        path: '/customers/:id',
        action: 'customer.change',
        body: customerChange,
        reply: customer,
    },
    deleteCustomer: {
        summary: 'Delete a customer with no order, payment or opening balance',
        method: 'DELETE',
        path: '/customers/:id',
        action: 'customer.change',
        query: write,
    },
    countCustomersOf: {
        summary: 'How many customers a member has',
        method: 'GET',
        path: '/members/:id/customer-count',
        action: 'customer.manage',
        reply: customerCount,
        outdatedBy: ['customer.changed'],
    },
    handOverCustomers: {
        summary: "Give all of a member's customers to another",
        method: 'POST',
        path: '/members/:id/handover',
        action: 'customer.manage',
        body: handover,
        reply: customerCount,
    },
} as const satisfies Record<string, Endpoint>;
