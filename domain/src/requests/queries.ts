import {z} from 'zod';
import {ORDER_STATUSES} from '../entities/orders';
import {RECEIPT_STATUSES} from '../entities/stock';
import {LIMITS} from '../limits';
import {anyString, blankable, choice, recordId, text} from './fields';

const PAGE_SIZE = `Must be a whole number from 1 to ${LIMITS.pageSize}`;

function commaList<Item>(item: z.ZodType<Item, string>): z.ZodType<Item[], string> {
    return anyString
        .transform(list => list.split(',').map(each => each.trim()))
        .pipe(z.array(item).max(LIMITS.pageSize, `Give ${LIMITS.pageSize} at most`));
}

const switchedOn = blankable(z.stringbool('Must be true or false'));
const opaque = blankable(anyString.max(4000));

export const paging = z.object({
    limit: z.coerce
        .number<string | number>(PAGE_SIZE)
        .int(PAGE_SIZE)
        .min(1, PAGE_SIZE)
        .max(LIMITS.pageSize, PAGE_SIZE)
        .default(LIMITS.defaultPageSize),
    cursor: opaque,
});

export const inWarehouse = z.object({
    warehouseId: blankable(recordId).describe("Left out, it means a manager's own warehouse, or all for other roles"),
});

export const stockQuery = paging.extend(inWarehouse.shape);

export const movementQuery = stockQuery.extend({productId: blankable(recordId)});

export const customerQuery = paging.extend({
    q: blankable(text).describe('Words from the name or town, or part of the phone number'),
    ids: blankable(commaList(recordId)).describe('A comma list'),
});

export const directoryQuery = z.object({since: opaque});

export const orderQuery = stockQuery.extend({
    status: blankable(commaList(choice(ORDER_STATUSES))).describe(`A comma list of ${ORDER_STATUSES.join(', ')}`),
    customerId: blankable(recordId),
    q: blankable(text).describe("The order's number or its last digits, or what finds the customer"),
    sort: blankable(choice(['newest', 'oldest'])),
    unpaid: switchedOn.describe('Only orders with a balance due'),
    today: switchedOn.describe("Only orders booked today, in the company's time zone"),
});

export const paymentQuery = paging.extend({customerId: blankable(recordId)});

export const receiptQuery = stockQuery.extend({
    status: blankable(commaList(choice(RECEIPT_STATUSES))).describe(`A comma list of ${RECEIPT_STATUSES.join(', ')}`),
});
