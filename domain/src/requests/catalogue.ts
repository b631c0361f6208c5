import {z} from 'zod';
import {UNITS} from '../entities/catalogue';
import {LIMITS} from '../limits';
import {
    amountOrZero,
    blankable,
    choice,
    flag,
    limited,
    quantity,
    quantityOrZero,
    recordId,
    text,
    write,
} from './fields';

export const newWarehouse = write.extend({name: text, active: flag.optional()});
export const warehouseChange = newWarehouse.partial();

export const newProduct = write.extend({
    name: text,
    sku: text,
    unit: choice(UNITS),
    bagWeightKg: blankable(quantity),
    price: amountOrZero,
    reorderLevel: quantityOrZero,
    archived: flag.optional(),
});
export const productChange = newProduct.partial();

const listedLine = z.object({productId: recordId, unitDiscount: amountOrZero});

export const newPriceList = write.extend({
    name: text,
    lines: limited(z.array(listedLine, 'Must be a list'), 'lines', LIMITS.priceListLines)
        .nonoptional()
        .refine(lines => new Set(lines.map(line => line.productId)).size === lines.length, 'A product is listed twice')
        .describe('The whole list, which may be empty'),
});
export const priceListChange = newPriceList.partial().extend({
    expectedRevision: recordId.optional().describe('The revision that the user saw. Any other is refused'),
});
