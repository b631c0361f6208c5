import {z} from 'zod';
import {add, exceeds, isPositive, ZERO} from '../decimal';
import {UNITS} from '../entities/catalogue';
import {ORDER_STATUSES} from '../entities/orders';
import {
    amountOrZero,
    anyString,
    blankable,
    checkedWrite,
    choice,
    figureSeen,
    flag,
    linesOf,
    merging,
    quantity,
    quantityOrZero,
    reasonGiven,
    recordId,
    text,
    write,
} from './fields';
import {commaList, stockQuery, switchedOn} from './queries';

const bookingLine = z.object({
    productId: recordId,
    quantity,
    expectedUnitPrice: amountOrZero.optional().describe('The price that the user saw. Any other books nothing'),
    expectedUnit: choice(UNITS).optional().describe('The unit that the user saw. Any other books nothing'),
    expectedBagWeightKg: blankable(quantity).describe('The same for the bag weight. Null means that none was shown'),
});

function agreeOnPrices(lines: z.output<typeof bookingLine>[]): boolean {
    const priced = lines.filter(line => line.expectedUnitPrice !== undefined);
    const prices = new Map(priced.map(line => [line.productId, line.expectedUnitPrice]));
    return priced.every(line => prices.get(line.productId) === line.expectedUnitPrice);
}

const bookingLines = linesOf(bookingLine)
    .refine(agreeOnPrices, 'Two lines of one product expect different prices')
    .transform(merging('productId', 'quantity'));

const deliveryDay = anyString.trim().pipe(z.iso.date('Must be a day, such as 2027-01-08'));

export const revision = z
    .int('Must be a whole number')
    .describe('The revision that the user saw. Any other is refused');

export const newHistoryOnly = flag
    .optional()
    .describe("The reply may leave out each order's earlier history, and then has historyAfter");

/** What a booking and an amendment may both say. */
const terms = {
    discount: blankable(amountOrZero),
    note: blankable(text),
    deliverOn: blankable(deliveryDay),
    confirmCredit: flag.optional(),
    expectedOutstanding: blankable(figureSeen).describe('What the credit warning showed. Owing more warns again'),
    expectedCreditLimit: blankable(amountOrZero).describe('The limit that it showed. A lower one warns again'),
};

export const orderForm = z.object({customerId: recordId, warehouseId: recordId, lines: bookingLines, ...terms});

export const newOrder = orderForm.extend({
    ...checkedWrite.shape,
    clientRequestId: write.shape.clientRequestId.unwrap(),
});

/** What is left out stays as it is. */
export const amendment = write.extend({
    expectedRevision: revision,
    newHistoryOnly,
    warehouseId: recordId.optional(),
    lines: bookingLines.optional().describe('The whole order, each line with its new full quantity'),
    ...terms,
});

export const reasonForChange = reasonGiven.extend({expectedRevision: revision.optional()});

const returnLine = z
    .object({orderLineId: recordId, quantity: quantityOrZero, damagedQty: blankable(quantityOrZero)})
    .transform(line => ({...line, damagedQty: line.damagedQty ?? ZERO}))
    .refine(line => !exceeds(line.damagedQty, line.quantity), {
        path: ['damagedQty'],
        error: 'Cannot be more than came back',
    });

type ReturnLine = z.output<typeof returnLine>;

function mergeReturns(lines: ReturnLine[]): ReturnLine[] {
    const merged = new Map<string, ReturnLine>();
    for (const {orderLineId, quantity: back, damagedQty} of lines.filter(line => isPositive(line.quantity))) {
        const earlier = merged.get(orderLineId);
        merged.set(orderLineId, {
            orderLineId,
            quantity: add(earlier?.quantity ?? ZERO, back),
            damagedQty: add(earlier?.damagedQty ?? ZERO, damagedQty),
        });
    }
    return [...merged.values()];
}

export const goodsReturn = reasonForChange.extend({
    lines: linesOf(returnLine)
        .transform(mergeReturns)
        .refine(lines => lines.length > 0, 'Enter a quantity for at least one product'),
});

export const orderQuery = stockQuery.extend({
    status: blankable(commaList(choice(ORDER_STATUSES))).describe(`A comma list of ${ORDER_STATUSES.join(', ')}`),
    customerId: blankable(recordId),
    q: blankable(text).describe("The order's number, its start or its last digits, or what finds the customer"),
    productId: blankable(recordId).describe('Only open orders that reserve this product'),
    mine: switchedOn.describe("Only orders that the caller booked, or that are their customers'"),
    sort: blankable(choice(['newest', 'oldest'])),
    unpaid: switchedOn.describe('Only orders with a balance due'),
    today: switchedOn.describe("Only orders booked today, in the company's time zone"),
});
