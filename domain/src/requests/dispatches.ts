import {z} from 'zod';
import {isPositive} from '../decimal';
import {LIMITS} from '../limits';
import {digitsOf, PHONE_MIN_DIGITS} from '../text';
import {
    blankable,
    fieldRule,
    flag,
    linesOf,
    merging,
    quantityOrZero,
    recordId,
    text,
    textOrEmpty,
    write,
} from './fields';
import {newHistoryOnly, revision} from './orders';
import {stockQuery} from './queries';

/** A row of the register is a whole slip, and an open register is fetched again after each colleague's change. */
const REGISTER_PAGE_SIZE = 30;

const vehicleForm = z.object({
    collected: flag.optional().describe('The customer takes the goods away, so there is no vehicle'),
    vehicleNo: textOrEmpty.describe('Required, unless the goods are collected'),
    driverName: textOrEmpty.describe('Required, unless the goods are collected'),
    driverPhone: blankable(
        text.refine(phone => digitsOf(phone).length >= PHONE_MIN_DIGITS, 'Enter the full phone number'),
    ),
});

type VehicleForm = z.output<typeof vehicleForm>;

const VEHICLE_RULES = [
    fieldRule<VehicleForm>('vehicleNo', form => form.collected || form.vehicleNo),
    fieldRule<VehicleForm>('vehicleNo', form => !(form.collected && form.vehicleNo), 'Collected goods have no vehicle'),
    fieldRule<VehicleForm>('driverName', form => form.collected || form.driverName),
];

const orderInLoad = z.object({
    orderId: recordId,
    expectedRevision: revision.optional(),
    lines: linesOf(z.object({orderLineId: recordId, quantity: quantityOrZero}))
        .transform(merging('orderLineId', 'quantity'))
        .transform(lines => lines.filter(line => isPositive(line.quantity)))
        .refine(lines => lines.length > 0, 'Enter a quantity for at least one product'),
});

export const newDispatch = write.extend({...orderInLoad.shape, ...vehicleForm.shape}).check(...VEHICLE_RULES);

export const newLoad = write
    .extend({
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
    })
    .check(...VEHICLE_RULES);

export const dispatchQuery = stockQuery.extend({
    limit: stockQuery.shape.limit.unwrap().default(REGISTER_PAGE_SIZE),
    q: blankable(text).describe("A vehicle, a driver, what finds the customer, or the dispatch's or order's number"),
});
