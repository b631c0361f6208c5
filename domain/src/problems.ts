import {z} from 'zod';
import {figure, id, instant} from './entities/common';

export const PROBLEM_STATUS = {
    invalid_input: 400,
    unauthenticated: 401,
    member_inactive: 401,
    forbidden: 403,
    not_found: 404,
    insufficient_stock: 409,
    credit_limit: 409,
    price_changed: 409,
    overpayment: 409,
    duplicate: 409,
    possible_duplicate: 409,
    in_use: 409,
    wrong_state: 409,
    changed: 409,
    withdrawn: 409,
    too_large: 413,
    rate_limited: 429,
    internal: 500,
    unavailable: 503,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUS;

const fieldError = z.object({path: z.string().describe('Dotted, as in `lines.0.quantity`'), message: z.string()});
export type FieldError = z.infer<typeof fieldError>;

const shortage = z.object({
    productId: id,
    productName: z.string(),
    available: figure,
    onHand: figure.optional(),
    remaining: figure.optional(),
});
export type Shortage = z.infer<typeof shortage>;

const priceChange = z.object({
    productId: id,
    unitPrice: figure,
    unitDiscount: figure.optional().describe('For a line that gave expectedUnitDiscount'),
});

const duplicate = z.object({
    id,
    kind: z.enum(['order', 'payment', 'refund', 'receipt', 'customer']),
    title: z.string().describe("The order's number, the amount, the supplier or the customer's name"),
    details: z.array(z.string()).describe('Lines to show under it, such as the goods, the reference and the status'),
    byMemberId: id.describe('Who entered it'),
    byName: z.string(),
    at: instant,
});
export type Duplicate = z.infer<typeof duplicate>;

/** RFC 9457 problem details. Which of the optional fields come depends on `code`. */
export const problemDetails = z.object({
    type: z.string(),
    title: z.string(),
    status: z.number(),
    code: z.enum(Object.keys(PROBLEM_STATUS) as [ProblemCode]).describe('Later releases may add to these'),
    detail: z.string().describe('A sentence to show the user'),
    errors: z.array(fieldError).optional(),
    ...shortage.partial().shape,
    shortages: z.array(shortage).optional(),
    creditLimit: figure.optional(),
    outstanding: figure.optional().describe("What they owe: the customer's `outstanding` less `credit`"),
    total: figure.optional(),
    unitPrice: figure.optional(),
    unitDiscount: figure.optional(),
    priceChanges: z.array(priceChange).optional(),
    balanceDue: figure.optional(),
    credit: figure.optional(),
    orderId: id.optional(),
    duplicateIds: z.array(id).optional().describe('Newest first, with those that the write named'),
    duplicates: z.array(duplicate).optional().describe('The same records, in words'),
});
export type ProblemDetails = z.infer<typeof problemDetails>;
export type ProblemFacts = Omit<ProblemDetails, 'type' | 'title' | 'status' | 'code' | 'detail'>;

/** A refusal. The server throws it to answer with problem details, and the app throws it on receiving them. */
export class Problem extends Error {
    readonly code: ProblemCode;
    readonly facts: ProblemFacts;
    readonly status: number;

    /** A newer server can answer with a code that this release does not list, and then `status` has to be given. */
    constructor(code: ProblemCode, detail: string, facts: ProblemFacts = {}, status: number = PROBLEM_STATUS[code]) {
        super(detail);
        this.code = code;
        this.facts = facts;
        this.status = status;
    }
}

export function fieldErrors(error: z.ZodError): FieldError[] {
    return error.issues.map(issue => ({path: issue.path.join('.'), message: issue.message}));
}
