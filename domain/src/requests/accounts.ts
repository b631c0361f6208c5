import {z} from 'zod';
import {ROLES} from '../entities/accounts';
import {LIMITS} from '../limits';
import {plainText} from '../text';
import {anyString, blankable, choice, fitsIn, flag, recordId, text, write} from './fields';

const email = text
    .overwrite(value => plainText(value).toLowerCase())
    .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an e-mail address, such as name@example.com');

const typedPassword = anyString
    .min(1, {error: 'Required', abort: true})
    .refine(value => fitsIn(value, LIMITS.passwordMaxLength), `Use ${LIMITS.passwordMaxLength} characters at most`);

const newPassword = typedPassword.refine(
    value => !fitsIn(value, LIMITS.passwordMinLength - 1),
    `Use ${LIMITS.passwordMinLength} characters or more`,
);

function isTimeZone(timeZone: string): boolean {
    try {
        return Boolean(new Intl.DateTimeFormat('en', {timeZone}));
    } catch {
        return false;
    }
}

export const newCompany = z.object({
    companyName: text,
    currency: text.overwrite(value => plainText(value).toUpperCase()).regex(/^[A-Z]{3}$/, 'Use 3 letters, such as INR'),
    warehouseName: text,
    name: text,
    email,
    password: newPassword,
    timeZone: blankable(text.refine(isTimeZone, 'Not a known time zone')),
});

export const credentials = z.object({email, password: typedPassword});

export const codeRedemption = z.object({
    code: text.overwrite(value => plainText(value).replace(/[\s-]/g, '').toUpperCase()),
    password: newPassword,
    name: blankable(text),
});

export const refreshTokenGiven = z.object({refreshToken: anyString.min(1).max(2000)});

export const WAREHOUSE_NEEDED = 'Choose the warehouse that this manager runs';

export const newInvite = write
    .extend({email, role: choice(ROLES), warehouseId: blankable(recordId)})
    .refine(({role, warehouseId}) => role !== 'warehouse' || warehouseId, {
        path: ['warehouseId'],
        error: WAREHOUSE_NEEDED,
    });

export const memberChange = write.extend({
    role: choice(ROLES).optional(),
    warehouseId: blankable(recordId),
    active: flag.optional(),
});
