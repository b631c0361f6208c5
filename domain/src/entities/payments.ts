import {z} from 'zod';
import {figure, id, instant, pageOf, searched} from './common';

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
    orderId: id.nullable().describe('The order that it was recorded on. Null if from the customer, or a refund'),
    amount: figure.describe("Negative for a refund. Among an order's payments, the part on that order"),
    fullAmount: figure.describe('The whole payment, where `amount` is a part'),
    method: z.enum(PAYMENT_METHODS),
    reference: z.string(),
    byMemberId: id,
    at: instant,
    byName: z.string(),
    orderNumber: z.string().nullable(),
    customerId: id,
    customerName: z.string(),
    reversedAt: instant.nullable(),
});
export type Payment = z.infer<typeof payment>;

export const DEBT_KINDS = ['opening', 'order', 'refund'] as const;
export type DebtKind = (typeof DEBT_KINDS)[number];

const debt = {
    kind: z.enum(DEBT_KINDS),
    id: id.describe('The order, the refund, or for an opening balance the customer'),
    label: z.string().describe("The order's number, `Opening balance` or `Refund`"),
};

export const paymentDetail = payment.extend({
    allocations: z
        .array(z.object({...debt, amount: figure}))
        .describe('What it pays, oldest first, or had paid when it was reversed. Empty for a refund'),
    advance: figure.describe('The part that pays for nothing yet'),
    reversedByName: z.string().nullable(),
    reverseReason: z.string().nullable(),
});
export type PaymentDetail = z.infer<typeof paymentDetail>;

const byMethod = z.array(z.object({method: z.enum(PAYMENT_METHODS), amount: figure}));

export const paymentDay = z.object({
    date: z.string().describe("In the company's time zone, as in `2027-01-08`"),
    total: figure.describe('Payments less refunds, leaving out what is reversed'),
    byMethod,
    byCollector: z.array(z.object({memberId: id, name: z.string(), total: figure, byMethod})),
});
export type PaymentDay = z.infer<typeof paymentDay>;

export const paymentPage = pageOf(payment).extend({
    ...searched,
    days: z.array(paymentDay).describe('The whole of each day that is on this page. Empty for a search'),
});

export const due = z.object({
    ...debt,
    at: instant.describe('Since when. An opening balance dates from when the customer was added'),
    total: figure,
    balanceDue: figure,
});
export type Due = z.infer<typeof due>;

export const customerBalance = z.object({
    outstanding: figure,
    credit: figure,
    undispatched: figure.describe('How much of what they owe is for goods not yet dispatched'),
    dues: z.array(due).describe('Oldest first, and 100 at most'),
});
export type CustomerBalance = z.infer<typeof customerBalance>;

export const STATEMENT_KINDS = [
    'opening',
    'opening_corrected',
    'booked',
    'amended',
    'returned',
    'closed',
    'cancelled',
    'payment',
    'refund',
    'reversal',
] as const;
export type StatementKind = (typeof STATEMENT_KINDS)[number];

export const statementEntry = z.object({
    id: z.string(),
    kind: z.enum(STATEMENT_KINDS),
    title: z.string().describe('What happened, in words, as in `SO-2027-00012 cancelled`'),
    note: z.string().describe('The method, reference and reason, where there are any'),
    at: instant,
    byName: z.string(),
    amount: figure.describe('Positive when they owe more for it'),
    balance: figure.describe('What they owed after it'),
    orderId: id.nullable(),
    paymentId: id.nullable(),
});
export type StatementEntry = z.infer<typeof statementEntry>;
