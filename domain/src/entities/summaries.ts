import {z} from 'zod';
import {figure} from './common';
import {stockRow} from './stock';

export const dashboard = z.object({
    ordersToday: z.number(),
    bookedToday: figure.describe("The value of today's orders, apart from cancelled ones"),
    dispatchedTodayKg: figure.describe('Bags of unknown weight count for nothing'),
    unweighedBagsToday: figure.describe('The bags that dispatchedTodayKg leaves out'),
    awaitingDispatch: z.number(),
    unpaidBalance: figure.describe("The sum of the customers' `outstanding`"),
    credit: figure.describe("The sum of the customers' `credit`"),
    owed: figure.describe('The sum of what each customer owes after their own credit'),
    inCredit: figure.describe('The sum of the credit that each customer holds beyond their own dues'),
    lowStock: z.array(stockRow).describe('The first few'),
    lowStockCount: z.number(),
});

export const workload = z.object({awaitingDispatch: z.number(), pendingReceipts: z.number()});
export type Workload = z.infer<typeof workload>;
