import {z} from 'zod';
import {productLabel} from './catalogue';
import {figure, id, instant} from './common';
import {dispatch} from './dispatches';
import {payment} from './payments';

export const ORDER_STATUSES = ['booked', 'partially_dispatched', 'dispatched', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const PAYMENT_STATUSES = ['unpaid', 'partial', 'paid'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const order = z.object({
    id,
    companyId: id,
    number: z.string(),
    customerId: id,
    customerName: z.string(),
    customerPhone: z.string(),
    customerLocality: z.string(),
    warehouseId: id,
    salesMemberId: id,
    status: z.enum(ORDER_STATUSES),
    subtotal: figure,
    discount: figure,
    total: figure,
    paidAmount: figure,
    paymentStatus: z.enum(PAYMENT_STATUSES),
    balanceDue: figure,
    refundDue: figure,
    remainingBags: figure.describe('Still to dispatch, over the products sold by the bag'),
    remainingKg: figure.describe('Still to dispatch, over the products sold by the kg'),
    clientRequestId: id,
    createdAt: instant,
    cancelReason: z.string().nullable(),
});
export type Order = z.infer<typeof order>;

export const orderLine = z.object({
    id,
    orderId: id,
    ...productLabel,
    bagWeightKg: figure.nullable(),
    quantity: figure,
    unitPrice: figure,
    dispatchedQty: figure,
});
export type OrderLine = z.infer<typeof orderLine>;

export const timelineEntry = z.object({
    type: z.enum(['booked', 'credit_confirmed', 'dispatched', 'payment', 'cancelled', 'closed']),
    at: instant,
    byName: z.string(),
    note: z.string().describe('What happened, in words: the goods, vehicle and driver, the amount or the reason'),
});
export type TimelineEntry = z.infer<typeof timelineEntry>;

export const orderDetail = order.extend({
    lines: z.array(orderLine),
    dispatches: z.array(dispatch),
    payments: z.array(payment),
    timeline: z.array(timelineEntry).describe('Oldest first'),
});
export type OrderDetail = z.infer<typeof orderDetail>;
