import {z} from 'zod';
import {digitsOf, PHONE_MIN_DIGITS} from '../text';
import {amountOrZero, blankable, text, write} from './fields';

function degrees(bound: number): z.ZodType<number | null | undefined, number | null | undefined> {
    const error = `Must be a number from -${bound} to ${bound}`;
    return blankable(z.number(error).min(-bound, error).max(bound, error));
}

export const newCustomer = write.extend({
    name: text,
    phone: text.refine(value => digitsOf(value).length >= PHONE_MIN_DIGITS, 'Enter the full phone number'),
    locality: text,
    creditLimit: blankable(amountOrZero),
    lat: degrees(90).optional(),
    lng: degrees(180).optional(),
});
export const customerChange = newCustomer.partial();
