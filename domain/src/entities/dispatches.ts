import {z} from 'zod';
import {figure, id, instant} from './common';

export const vehicle = z.object({vehicleNo: z.string(), driverName: z.string()});
export type Vehicle = z.infer<typeof vehicle>;

export const dispatch = vehicle.extend({
    id,
    orderId: id,
    byMemberId: id,
    at: instant,
    lines: z.array(z.object({id, dispatchId: id, orderLineId: id, quantity: figure})),
});
export type Dispatch = z.infer<typeof dispatch>;
