import {z} from 'zod';
import {isPositive} from '../decimal';
import {PAYMENT_METHODS} from '../entities/orders';
import {
    amount,
    amountOrZero,
    blankable,
    choice,
    flag,
    linesOf,
    merging,
    quantity,
    quantityOrZero,
    recordId,
    text,
    write,
} from './fields';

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

export const newDispatch = write.extend({
    orderId: recordId,
    vehicleNo: text,
    driverName: text,
    lines: linesOf(z.object({orderLineId: recordId, quantity: quantityOrZero}))
        .transform(merging('orderLineId', 'quantity'))
        .transform(lines => lines.filter(line => isPositive(line.quantity)))
        .refine(lines => lines.length > 0, 'Enter a quantity for at least one product'),
});

export const newPayment = write.extend({
    orderId: recordId,
    amount,
    method: choice(PAYMENT_METHODS),
    reference: blankable(text),
});
