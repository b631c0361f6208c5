import {z} from 'zod';
import {figure, id, instant} from './common';

export const PAYMENT_METHODS = ['cash', 'bank', 'cheque', 'upi'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, string> = {
    cash: 'Cash',
    bank: 'Bank transfer',
    cheque: 'Cheque',
    upi: 'UPI',
};

export const payment = z.object({
    id,
    orderId: id,
    amount: figure,
    method: z.enum(PAYMENT_METHODS),
    reference: z.string(),
    byMemberId: id,
    at: instant,
    byName: z.string(),
    orderNumber: z.string(),
    customerId: id,
    customerName: z.string(),
});
export type Payment = z.infer<typeof payment>;
