import {z} from 'zod';
import {id} from '../entities/common';
import {orderDetail} from '../entities/orders';
import {LIMITS} from '../limits';
import {recordId} from '../requests/fields';
import {commaList, switchedOn} from '../requests/queries';
import type {Endpoint} from './endpoint';

const version = z.string().describe('Differs whenever anything in the order does');
const all = switchedOn.describe("For a Sales Executive, their colleagues' too, after their own");

/** What keeps a phone's copy of its member's open orders up to date, at the cost of only what changed. */
export const OPEN_ORDER_ENDPOINTS = {
    listOpenOrders: {
        summary: `The member's ${LIMITS.openOrders} oldest open orders: their own, their warehouse's or all`,
        method: 'GET',
        path: '/open-orders',
        action: 'order.read',
        query: z.object({all}),
        reply: z.object({items: z.array(z.object({id, version})), more: z.boolean()}),
        outdatedBy: ['order.changed', 'customer.changed'],
    },
    getOpenOrders: {
        summary: "Those of these orders that are the member's, whole, also if they are no longer open",
        method: 'GET',
        path: '/open-orders/details',
        action: 'order.read',
        query: z.object({ids: commaList(recordId, LIMITS.ordersInLoad), all}),
        reply: z.object({items: z.array(z.object({version, order: orderDetail}))}),
        outdatedBy: ['order.changed', 'customer.changed'],
    },
} as const satisfies Record<string, Endpoint>;
