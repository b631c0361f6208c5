import {z} from 'zod';
import {figure} from './common';
import {stockRow} from './stock';

export const dashboard = z.object({
    ordersToday: z.number(),
    awaitingDispatch: z.number(),
    unpaidBalance: figure,
    lowStock: z.array(stockRow),
});
export type Dashboard = z.infer<typeof dashboard>;

export const workload = z.object({awaitingDispatch: z.number(), pendingReceipts: z.number()});
export type Workload = z.infer<typeof workload>;
