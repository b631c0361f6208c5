import {UNITS} from '../entities/catalogue';
import {amountOrZero, blankable, choice, flag, quantity, quantityOrZero, text, write} from './fields';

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
