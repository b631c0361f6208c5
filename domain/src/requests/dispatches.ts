import {z} from 'zod';
import {isPositive} from '../decimal';
import {linesOf, merging, quantityOrZero, recordId, text, write} from './fields';

export const newDispatch = write.extend({
    orderId: recordId,
    vehicleNo: text,
    driverName: text,
    lines: linesOf(z.object({orderLineId: recordId, quantity: quantityOrZero}))
        .transform(merging('orderLineId', 'quantity'))
        .transform(lines => lines.filter(line => isPositive(line.quantity)))
        .refine(lines => lines.length > 0, 'Enter a quantity for at least one product'),
});
