import {PAYMENT_METHODS} from '../entities/payments';
import {amount, blankable, checkedWrite, choice, figureSeen, recordId, text, write} from './fields';
import {paging, switchedOn} from './queries';

const money = {amount, method: choice(PAYMENT_METHODS), reference: blankable(text)};

export const newPayment = checkedWrite
    .extend({
        orderId: blankable(recordId).describe('For a payment on one order'),
        customerId: blankable(recordId).describe('In place of orderId, for a payment that pays the oldest dues first'),
        ...money,
    })
    .refine(({orderId, customerId}) => !orderId !== !customerId, {
        path: ['orderId'],
        error: 'Give either an order or a customer',
    });

export const newRefund = checkedWrite.extend({customerId: recordId, ...money});

export const creditUse = write.extend({
    expectedAmount: blankable(figureSeen).describe('How much the user was shown would move. Any other is refused'),
});

export const paymentQuery = paging.extend({
    customerId: blankable(recordId),
    mine: switchedOn.describe('Those that the caller recorded'),
    q: blankable(text).describe("A customer, a reference or an order's number"),
    reference: blankable(text).describe('Those with this whole reference, whatever its case and spacing'),
});
