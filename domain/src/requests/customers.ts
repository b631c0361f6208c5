import {z} from 'zod';
import {digitsOf, PHONE_MIN_DIGITS} from '../text';
import {amountOrZero, blankable, checkedWrite, recordId, signedAmount, text, write} from './fields';
import {commaList, opaque, paging, switchedOn} from './queries';

function degrees(bound: number): z.ZodType<number | null | undefined, number | null | undefined> {
    const error = `Must be a number from -${bound} to ${bound}`;
    return blankable(z.number(error).min(-bound, error).max(bound, error));
}

const phoneNumber = text.refine(value => digitsOf(value).length >= PHONE_MIN_DIGITS, 'Enter the full phone number');

export const newCustomer = checkedWrite.extend({
    name: text,
    phone: blankable(phoneNumber),
    locality: blankable(text),
    creditLimit: blankable(amountOrZero),
    openingBalance: blankable(signedAmount).describe('From an Administrator. Negative for an advance'),
    salesMemberId: recordId.optional().describe('From an Administrator'),
    priceListId: blankable(recordId).describe('From an Administrator'),
    lat: degrees(90).optional(),
    lng: degrees(180).optional(),
});
export const customerChange = newCustomer.partial();

export const customerQuery = paging.extend({
    q: blankable(text).describe('Words from the name or town, or part of the phone number'),
    phone: blankable(text).describe('Those with this phone number, by its last ten digits'),
    ids: blankable(commaList(recordId)).describe('A comma list'),
});

export const debtorQuery = paging.extend({
    withCredit: switchedOn.describe('Those who owe nothing but hold credit follow the rest'),
});

export const handover = write.extend({
    toMemberId: recordId,
    expectedCount: blankable(z.int('Must be a whole number')).describe(
        'How many customers the user saw. Any other is refused',
    ),
});

export const directoryQuery = z.object({
    since: opaque,
    balancesSince: blankable(z.iso.datetime('Must be a time from the last reply')),
});
