import {z} from 'zod';
import {figure, id, instant} from './common';

const contact = {id, name: z.string(), phone: z.string(), locality: z.string()};

export const customer = z.object({
    ...contact,
    companyId: id,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    creditLimit: figure.nullable().describe('Null means no limit, and 0 means no credit'),
    createdBy: id,
    createdAt: instant,
    outstanding: figure,
});
export type Customer = z.infer<typeof customer>;

export const customerDetail = customer.extend({
    usualProductIds: z.array(id).describe("The products of the customer's latest orders, most often ordered first"),
    hasOrders: z.boolean(),
});
export type CustomerDetail = z.infer<typeof customerDetail>;

export const directoryEntry = z.object(contact);
export type DirectoryEntry = z.infer<typeof directoryEntry>;

export const directoryChanges = z.object({
    items: z.array(directoryEntry).describe('Customers added or edited after `since`, in the order of the changes'),
    removedIds: z.array(id),
    restart: z.boolean().describe('`since` is not from this history (a backup was restored): drop the copy first'),
    since: z.string().describe('What to send next time'),
    more: z.boolean(),
});
export type DirectoryChanges = z.infer<typeof directoryChanges>;
