import {z} from 'zod';
import {figure, id} from './common';

export const UNITS = ['bag', 'kg'] as const;
export type Unit = (typeof UNITS)[number];

export const warehouse = z.object({id, companyId: id, name: z.string(), active: z.boolean()});
export type Warehouse = z.infer<typeof warehouse>;

export const product = z.object({
    id,
    companyId: id,
    name: z.string(),
    sku: z.string(),
    unit: z.enum(UNITS),
    bagWeightKg: figure.nullable(),
    price: figure,
    reorderLevel: figure,
    archived: z.boolean(),
    used: z.boolean().describe('On an order, a receipt or a movement: it cannot be deleted and its unit is fixed'),
});
export type Product = z.infer<typeof product>;

export const priceList = z.object({
    id,
    name: z.string(),
    revision: z.string().describe('Another after every change to the list'),
    productCount: z.number(),
    lines: z.array(z.object({productId: id, unitDiscount: figure.describe("What comes off the product's price")})),
});
export type PriceList = z.infer<typeof priceList>;

export const priceListSummary = priceList.omit({lines: true});
export type PriceListSummary = z.infer<typeof priceListSummary>;

/** How a line or a stock row names its product. */
export const productLabel = {productId: id, productName: z.string(), unit: z.enum(UNITS)};
