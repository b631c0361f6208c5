import {PAYMENT_METHODS} from '../entities/payments';
import {amount, blankable, choice, recordId, text, write} from './fields';
import {paging} from './queries';

export const newPayment = write.extend({
    orderId: recordId,
    amount,
    method: choice(PAYMENT_METHODS),
    reference: blankable(text),
});

export const paymentQuery = paging.extend({customerId: blankable(recordId)});
