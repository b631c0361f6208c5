import {z} from 'zod';
import {ORDER_STATUSES} from '../entities/orders';
import {amountOrZero, blankable, choice, flag, linesOf, merging, quantity, recordId, text, write} from './fields';
import {commaList, stockQuery, switchedOn} from './queries';

const bookingLine = z.object({
    productId: recordId,
    quantity,
    expectedUnitPrice: amountOrZero.optional().describe('The price that the user saw. Any other books nothing'),
});

function agreeOnPrices(lines: z.output<typeof bookingLine>[]): boolean {
    const priced = lines.filter(line => line.expectedUnitPrice !== undefined);
    const prices = new Map(priced.map(line => [line.productId, line.expectedUnitPrice]));
    return priced.every(line => prices.get(line.productId) === line.expectedUnitPrice);
}

export const orderForm = z.object({
    customerId: recordId,
    warehouseId: recordId,
    lines: linesOf(bookingLine)
        .refine(agreeOnPrices, 'Two lines of one product expect different prices')
        .transform(merging('productId', 'quantity')),
    discount: blankable(amountOrZero),
    confirmCredit: flag.optional(),
});

export const newOrder = orderForm.extend({...write.shape, clientRequestId: write.shape.clientRequestId.unwrap()});

export const orderQuery = stockQuery.extend({
    status: blankable(commaList(choice(ORDER_STATUSES))).describe(`A comma list of ${ORDER_STATUSES.join(', ')}`),
    customerId: blankable(recordId),
    q: blankable(text).describe("The order's number or its last digits, or what finds the customer"),
    sort: blankable(choice(['newest', 'oldest'])),
    unpaid: switchedOn.describe('Only orders with a balance due'),
    today: switchedOn.describe("Only orders booked today, in the company's time zone"),
});
