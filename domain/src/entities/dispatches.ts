import {z} from 'zod';
import {productLabel} from './catalogue';
import {figure, id, instant, pageOf, searched} from './common';

export const calendarDay = z.string().describe("A day in the company's time zone, such as 2027-01-08");

export const vehicle = z.object({vehicleNo: z.string(), driverName: z.string(), driverPhone: z.string().nullable()});
export type Vehicle = z.infer<typeof vehicle>;

const cargo = z.object({
    bags: figure.describe('Over the products sold by the bag'),
    kg: figure.describe('Over the products sold by the kg'),
    weightKg: figure.nullable().describe("Of everything. Null if a bag's weight is unknown"),
});
export type Cargo = z.infer<typeof cargo>;

export const dispatchLine = z.object({
    id,
    dispatchId: id,
    orderLineId: id,
    ...productLabel,
    bagWeightKg: figure.nullable(),
    quantity: figure,
});
export type DispatchLine = z.infer<typeof dispatchLine>;

export const dispatch = vehicle.extend({
    id,
    number: z.string(),
    collected: z.boolean().describe('By the customer. vehicleNo is empty, and so is driverName unless one was named'),
    loadId: id.describe('The same for dispatches that left together'),
    warehouseId: id,
    orderId: id,
    orderNumber: z.string(),
    orderNote: z.string().nullable(),
    orderRevision: z.number().describe("The order's revision now"),
    customerId: id,
    customerName: z.string(),
    customerPhone: z.string(),
    customerLocality: z.string(),
    byMemberId: id,
    byName: z.string(),
    at: instant,
    ...cargo.shape,
    returnedSince: z.boolean().describe('Goods have come back on the order since, so it cannot be undone'),
    undoneAt: instant.nullable(),
    undoneByName: z.string().nullable(),
    undoReason: z.string().nullable(),
    lines: z.array(dispatchLine),
});
export type Dispatch = z.infer<typeof dispatch>;

export const dayTotal = cargo.extend({
    day: calendarDay,
    knownWeightKg: figure,
    unweighedBags: figure.describe('The bags that knownWeightKg leaves out'),
});
export type DayTotal = z.infer<typeof dayTotal>;

export const dispatchPage = pageOf(dispatch).extend({
    ...searched,
    days: z
        .array(dayTotal)
        .describe('For each day on this page, all that left on it and fits the search, apart from what was undone'),
});
