import {z} from 'zod';
import {isPositive} from '../decimal';
import {LIMITS} from '../limits';
import {digitsOf, PHONE_MIN_DIGITS} from '../text';
import {blankable, linesOf, merging, quantityOrZero, recordId, text, write} from './fields';
import {newHistoryOnly, revision} from './orders';
import {stockQuery} from './queries';

/** A row of the register is a whole slip, and an open register is fetched again after each colleague's change. */
const REGISTER_PAGE_SIZE = 30;

const vehicleForm = z.object({
    vehicleNo: text,
    driverName: text,
    driverPhone: blankable(
        text.refine(phone => digitsOf(phone).length >= PHONE_MIN_DIGITS, 'Enter the full phone number'),
    ),
});

const orderInLoad = z.object({
    orderId: recordId,
    expectedRevision: revision.optional(),
    lines: linesOf(z.object({orderLineId: recordId, quantity: quantityOrZero}))
        .transform(merging('orderLineId', 'quantity'))
        .transform(lines => lines.filter(line => isPositive(line.quantity)))
        .refine(lines => lines.length > 0, 'Enter a quantity for at least one product'),
});

export const newDispatch = write.extend({...orderInLoad.shape, ...vehicleForm.shape});

export const newLoad = write.extend({
    ...vehicleForm.shape,
    newHistoryOnly,
    orders: z
        .array(orderInLoad, 'Must be a list')
        .min(1, 'Choose at least one order')
        .max(LIMITS.ordersInLoad, `A load takes ${LIMITS.ordersInLoad} orders at most`)
        .refine(
            orders => new Set(orders.map(order => order.orderId)).size === orders.length,
            'An order can be in a load only once',
        ),
});

export const dispatchQuery = stockQuery.extend({
    limit: stockQuery.shape.limit.unwrap().default(REGISTER_PAGE_SIZE),
    q: blankable(text).describe("A vehicle, a driver, what finds the customer, or the dispatch's or order's number"),
});
