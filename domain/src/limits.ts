import type {Figure} from './decimal';

export const LIMITS = {
    bodyBytes: 256 * 1024,
    /** A phone sends a write again for this long, and the server knows its request id for twice as long. */
    resendDays: 183,
    importBytes: 5 * 1024 * 1024,
    importRows: 20_000,
    exportOrders: 150_000,
    lines: 200,
    priceListLines: 1000,
    /** How many of the newest matches count as possible duplicates. */
    duplicates: 20,
    ordersInLoad: 50,
    /** How many open orders a phone keeps, and so shows in the queue. */
    openOrders: 2000,
    textLength: 200,
    quantity: '9999999.99' as Figure,
    amount: '99999999999.99' as Figure,
    defaultPageSize: 50,
    pageSize: 500,
    passwordMinLength: 8,
    passwordMaxLength: 200,
} as const;
