import {dashboard, workload} from '../entities/summaries';
import {inWarehouse} from '../requests/queries';
import type {Endpoint} from './endpoint';

export const SUMMARY_ENDPOINTS = {
    getDashboard: {
        summary: "The company's figures for today",
        method: 'GET',
        path: '/dashboard',
        action: 'dashboard.read',
        reply: dashboard,
        outdatedBy: ['stock.changed', 'order.changed', 'customer.changed', 'product.changed', 'team.changed'],
    },
    getWorkload: {
        summary: 'How many orders and receipts are waiting',
        method: 'GET',
        path: '/workload',
        action: 'receipt.read',
        query: inWarehouse,
        reply: workload,
        outdatedBy: ['order.changed', 'receipt.changed'],
    },
} as const satisfies Record<string, Endpoint>;
