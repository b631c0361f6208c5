import {z} from 'zod';
import {TOO_MANY_FREE} from '../billing';
import {add, exceeds, isPositive, ZERO} from '../decimal';
import {UNITS} from '../entities/catalogue';
import {ORDER_STATUSES} from '../entities/orders';
import {
    amountOrZero,
    blankable,
    checkedWrite,
    choice,
    day,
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
    unitDiscount: blankable(amountOrZero).describe("Without one, a new line takes that of the customer's price list"),
    expectedUnitDiscount: blankable(amountOrZero).describe('The listed one that the user saw. Any other books nothing'),
    freeQty: blankable(quantityOrZero).describe('Part of the quantity: 10 + 1 is a quantity of 11 with 1 free'),
    expectedUnit: choice(UNITS).optional().describe('The unit that the user saw. Any other books nothing'),
    expectedBagWeightKg: blankable(quantity).describe('The same for the bag weight. Null means that none was shown'),
});

type BookingLine = z.output<typeof bookingLine>;

/** Whether the lines of each product that name `field` name the same figure. */
function agreeOn(
    field: 'expectedUnitPrice' | 'unitDiscount' | 'expectedUnitDiscount',
): (lines: BookingLine[]) => boolean {
    return lines => {
        const naming = lines.filter(line => line[field]);
        const named = new Map(naming.map(line => [line.productId, line[field]]));
        return naming.every(line => named.get(line.productId) === line[field]);
    };
}

function joinTerms(earlier: BookingLine, later: BookingLine): Partial<BookingLine> {
    return {
        unitDiscount: earlier.unitDiscount ?? later.unitDiscount,
        expectedUnitDiscount: earlier.expectedUnitDiscount ?? later.expectedUnitDiscount,
        freeQty: earlier.freeQty ? add(earlier.freeQty, later.freeQty ?? ZERO) : later.freeQty,
    };
}

const bookingLines = linesOf(
    bookingLine.refine(line => !line.freeQty || !exceeds(line.freeQty, line.quantity), {
        path: [TOO_MANY_FREE.path],
        error: TOO_MANY_FREE.message,
    }),
)
    .refine(agreeOn('expectedUnitPrice'), 'Two lines of one product expect different prices')
    .refine(agreeOn('expectedUnitDiscount'), 'Two lines of one product expect different unit discounts')
    .refine(agreeOn('unitDiscount'), 'Two lines of one product have different unit discounts')
    .transform((lines, context) => merging('productId', 'quantity')(lines, context, joinTerms));

export const revision = z
    .int('Must be a whole number')
    .describe('The revision that the user saw. Any other is refused');

export const newHistoryOnly = flag
    .optional()
    .describe("The reply may leave out each order's earlier history, and then has historyAfter");

/** What a booking and an amendment may both say. */
const terms = {
    discount: blankable(amountOrZero),
    freight: blankable(amountOrZero),
    note: blankable(text),
    deliverOn: blankable(day),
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
