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

/** A place's zone. Some engines also take an offset, such as `+05:30`, on which the others would fail. */
export function isTimeZone(name: string): boolean {
    try {
        return /^[a-z][^:]*$/i.test(name) && Boolean(new Intl.DateTimeFormat('en', {timeZone: name}));
    } catch {
        return false;
    }
}

export const knownTimeZone = text.refine(isTimeZone, 'Not a known time zone');

/** Hermes has no list of currencies, so on a phone the server is the one to refuse. */
function isCurrency(code: string): boolean {
    return Intl.supportedValuesOf?.('currency').includes(code) ?? true;
}

const currency = text
    .overwrite(value => plainText(value).toUpperCase())
    .regex(/^[A-Z]{3}$/, {error: 'Use 3 letters, such as INR', abort: true})
    .refine(isCurrency, 'Not a known currency. The Indian rupee is INR');

/** A write that sets a password. Its repeat succeeds only with that password too. */
const passwordWrite = write.pick({clientRequestId: true});

export const newCompany = passwordWrite.extend({
    companyName: text,
    currency,
    warehouseName: text,
    name: text,
    email,
    password: newPassword,
    timeZone: blankable(knownTimeZone).describe("Without one, the server's own"),
});

export const companyChange = write.extend({name: text.optional()});

export const credentials = z.object({email, password: typedPassword});

export const codeRedemption = passwordWrite.extend({
    code: text.overwrite(value => plainText(value).replace(/[\s-]/g, '').toUpperCase()),
    password: newPassword,
    name: blankable(text),
    email: blankable(email).describe('Whom the code is for. Needed only after too many wrong codes from one address'),
});

export const refreshTokenGiven = z.object({refreshToken: anyString.min(1).max(2000)});

export const passwordChange = passwordWrite.extend({
    ...refreshTokenGiven.shape,
    currentPassword: typedPassword,
    newPassword,
});

export const profileChange = write.extend({name: text.optional()});

export const WAREHOUSE_NEEDED = 'Choose the warehouse that this manager runs';

export const newInvite = write
    .extend({email, role: choice(ROLES), warehouseId: blankable(recordId)})
    .refine(({role, warehouseId}) => role !== 'warehouse' || warehouseId, {
        path: ['warehouseId'],
        error: WAREHOUSE_NEEDED,
    });

export const memberChange = write
    .extend({role: choice(ROLES).optional(), warehouseId: blankable(recordId), active: flag.optional()})
    .refine(({role, warehouseId}) => role !== 'warehouse' || warehouseId !== null, {
        path: ['warehouseId'],
        error: WAREHOUSE_NEEDED,
    });
