import {z} from 'zod';
import {figure, id, instant} from './common';
import {DEBT_KINDS} from './payments';

const contact = {id, name: z.string(), phone: z.string(), locality: z.string()};

export const customer = z.object({
    ...contact,
    companyId: id,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    creditLimit: figure.nullable().describe('Null means no limit, and 0 means no credit'),
    priceListId: id.nullable(),
    createdBy: id,
    createdAt: instant,
    salesMemberId: id.describe('Their Sales Executive, at first whoever added them'),
    salesMemberName: z.string(),
    openingBalance: figure.describe('What they owed before the app, or an advance if negative'),
    outstanding: figure.describe('What is due on their orders, opening balance and refunds'),
    credit: figure.describe('Money of theirs that pays for nothing. They owe `outstanding` less this'),
});
export type Customer = z.infer<typeof customer>;

export const customerDetail = customer.extend({
    usualProductIds: z.array(id).describe("The products of the customer's latest orders, most often ordered first"),
    hasOrders: z.boolean(),
    deletable: z.boolean().describe('They have no order, payment or opening balance'),
    creditLimitChange: z
        .object({byName: z.string(), at: instant, from: figure.nullable()})
        .nullable()
        .describe('The latest change of the credit limit'),
});
export type CustomerDetail = z.infer<typeof customerDetail>;

export const debtor = customer.extend({
    oldestDue: z
        .object({kind: z.enum(DEBT_KINDS), at: instant})
        .nullable()
        .describe('The oldest that their credit does not cover. Null only for those who owe nothing'),
});
export type Debtor = z.infer<typeof debtor>;

export const customerCount = z.object({count: z.number().describe('How many customers the member has now')});
export type CustomerCount = z.infer<typeof customerCount>;

export const directoryEntry = z.object(contact);
export type DirectoryEntry = z.infer<typeof directoryEntry>;

const owed = figure.describe('`outstanding` less `credit`');

const directoryCustomer = directoryEntry.extend({
    creditLimit: customer.shape.creditLimit,
    priceListId: customer.shape.priceListId,
    owed,
});
export type DirectoryCustomer = z.infer<typeof directoryCustomer>;

export const directoryChanges = z.object({
    items: z.array(directoryCustomer).describe('Customers added or edited after `since`, in the order of the changes'),
    removedIds: z.array(id),
    restart: z.boolean().describe('`since` is not from this history (a backup was restored): drop the copy first'),
    since: z.string().describe('What to send next time'),
    more: z.boolean(),
});
export type DirectoryChanges = z.infer<typeof directoryChanges>;

export const directorySync = directoryChanges.extend({
    balances: z.array(z.object({id, owed})).describe('Of the customers whose balance changed after `balancesSince`'),
    balancesSince: instant.describe('What to send next time'),
});
