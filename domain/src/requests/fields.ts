import {z} from 'zod';
import {absolute, add, exceeds, type Figure, isNegative, isPositive} from '../decimal';
import {formatQuantity} from '../format';
import {LIMITS} from '../limits';
import {plainText} from '../text';
import {readTypedNumber} from '../typedNumber';

type Typed = string | number;
type Blank = null | undefined;

const REQUIRED = 'Required';
const LONGEST_TYPED_NUMBER = 40;
/** NUL and half a surrogate pair: neither database stores them as they were sent. */
const UNSTORABLE = /[\0\p{Cs}]/u;

function missingOr(message: string): {error: (issue: {input: unknown}) => string} {
    return {error: ({input}) => (input === undefined || input === null || input === '' ? REQUIRED : message)};
}

function isBlank(value: unknown): boolean {
    return value === null || (typeof value === 'string' && plainText(value) === '');
}

/** Counts characters rather than UTF-16 units, without walking a string that is plainly too long. */
export function fitsIn(value: string, limit: number): boolean {
    return value.length <= limit || (value.length <= 2 * limit && [...value].length <= limit);
}

export const anyString = z.string(missingOr('Must be text'));

export const text = anyString
    .trim()
    .refine(value => fitsIn(value, LIMITS.textLength), {
        error: `Use ${LIMITS.textLength} characters at most`,
        abort: true,
    })
    .refine(value => !isBlank(value), {error: REQUIRED, abort: true})
    .refine(value => !UNSTORABLE.test(value), {error: 'Has a character that cannot be stored', abort: true});

/** A field that may be left blank, which reads as null. Leaving it out altogether stays undefined. */
export function blankable<Output, Input>(
    field: z.ZodType<Output, Input>,
): z.ZodOptional<z.ZodType<Output | null, Input | Blank>> {
    return z.preprocess((value: Input | Blank) => (isBlank(value) ? null : value), field.nullable()).optional();
}

/** Text that other fields may make needless. Left out, it is empty. */
export const textOrEmpty = blankable(text).transform(value => value ?? '');

/** A check of one field against others. It runs whatever else is wrong, so that a form shows all its faults at once. */
export function fieldRule<Values>(
    field: keyof Values & string,
    holds: (values: Values) => unknown,
    error = REQUIRED,
): z.core.$ZodCheck<Values> {
    return z.refine<Values>(holds, {
        path: [field],
        error,
        when: ({issues}) => issues.every(({path}) => path?.length && path[0] !== field),
    });
}

export const day = anyString.trim().pipe(z.iso.date('Must be a day, such as 2027-01-08'));

export const recordId = z.guid(missingOr('Not a valid id')).toLowerCase();

export const flag = z.boolean(missingOr('Must be true or false'));

export function choice<const Values extends readonly string[]>(
    values: Values,
): z.ZodEnum<z.core.util.ToEnum<Values[number]>> {
    return z.enum(values, missingOr(`Must be one of: ${values.join(', ')}`));
}

const RANGES = {
    positive: {holds: isPositive, fault: 'Must be more than 0'},
    zeroOrMore: {holds: (value: Figure) => !isNegative(value), fault: 'Cannot be below 0'},
    nonZero: {holds: (value: Figure) => isPositive(value) || isNegative(value), fault: 'Cannot be 0'},
    any: {holds: () => true, fault: ''},
};

function decimal(largest: Figure, range: keyof typeof RANGES): z.ZodType<Figure, Typed> {
    const tooLarge = `Cannot be more than ${formatQuantity(largest)}`;
    return z.union([z.string(), z.number()], missingOr('Must be a number')).transform((typed, context) => {
        const refuse = (message: string): never => {
            context.issues.push({code: 'custom', message, input: typed});
            return z.NEVER;
        };
        const written = String(typed).trim();
        if (written === '' || written.length > LONGEST_TYPED_NUMBER) {
            return refuse(written ? 'Too long for a number' : REQUIRED);
        }
        const {value, fault} = readTypedNumber(written);
        if (value === undefined) {
            return refuse(fault);
        }
        if (!RANGES[range].holds(value)) {
            return refuse(RANGES[range].fault);
        }
        return exceeds(absolute(value), largest) ? refuse(tooLarge) : value;
    });
}

export const quantity = decimal(LIMITS.quantity, 'positive');
export const quantityOrZero = decimal(LIMITS.quantity, 'zeroOrMore');
export const signedQuantity = decimal(LIMITS.quantity, 'nonZero');
export const amount = decimal(LIMITS.amount, 'positive');
export const amountOrZero = decimal(LIMITS.amount, 'zeroOrMore');
export const signedAmount = decimal(LIMITS.amount, 'any');

/** A running figure as the user saw it. Unlike a typed one, it may be below 0 or above the largest order. */
export const figureSeen = z
    .union([z.string().max(LONGEST_TYPED_NUMBER), z.number()], 'Must be a number')
    .transform(typed => readTypedNumber(String(typed)).value)
    .refine(value => value !== undefined, 'Must be a number');

/** The count is checked first, so that a flood of bad items is refused without reading them. */
export function limited<Item extends z.ZodType>(
    list: z.ZodArray<Item>,
    items: string,
    most: number = LIMITS.lines,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
    return z.preprocess((given: z.input<Item>[], context) => {
        if (Array.isArray(given) && given.length > most) {
            context.issues.push({code: 'custom', message: `Use ${most} ${items} at most`, input: given});
        }
        return given;
    }, list.max(most));
}

/** The lines of a document. */
export function linesOf<Line extends z.ZodType>(line: Line): z.ZodType<z.output<Line>[], z.input<Line>[]> {
    const lines = z.array(line, missingOr('Must be a list')).min(1, 'Add at least one product');
    // A preprocessed field would otherwise be published as optional.
    return limited(lines, 'lines').nonoptional();
}

/** A transform that makes one line of those with the same `key`, adding up their `field`. */
export function merging<Key extends string, Field extends string>(
    key: Key,
    field: Field,
): <Line extends Record<Key, string> & Record<Field, Figure>>(
    lines: Line[],
    context: z.core.$RefinementCtx,
    /** Any other fields that are not simply the earlier line's. */
    join?: (earlier: Line, later: Line) => Partial<Line>,
) => Line[] {
    return (lines, context, join) => {
        const merged = new Map<string, (typeof lines)[number]>();
        lines.forEach((line, index) => {
            const earlier = merged.get(line[key]);
            const together = earlier
                ? {...line, ...earlier, ...join?.(earlier, line), [field]: add(earlier[field], line[field])}
                : line;
            if (earlier && exceeds(together[field], LIMITS.quantity)) {
                const message = `This product's lines add up to more than ${formatQuantity(LIMITS.quantity)}`;
                context.issues.push({code: 'custom', message, path: [index, field], input: line[field]});
            }
            merged.set(line[key], together);
        });
        return [...merged.values()];
    };
}

/** A DELETE carries it in the query, as text. */
const writeFlag = z.union([flag, z.stringbool()], 'Must be true or false').optional();

/** What every write after sign-in may carry. */
export const write = z.object({
    clientRequestId: recordId.optional().describe('A UUID. A repeat changes nothing and returns the same record'),
    lastAttempt: writeFlag.describe('If this is refused, so is every later request with its clientRequestId'),
    withdraw: writeFlag.describe(
        'Saves nothing. Gives the record if its clientRequestId was saved, and else uses the id up',
    ),
});

/** A write of something that a colleague may have entered already. */
export const checkedWrite = write.extend({
    notDuplicateOf: limited(z.array(recordId, 'Must be a list'), 'ids')
        .optional()
        .describe('The possible duplicates that the user has seen, at first none. Sending it asks for the check'),
});

export const reasonGiven = write.extend({reason: text});
