import {type FieldError, fieldErrors, Problem} from '@feed-erp/domain';
import type {z} from 'zod';

const LABELS: Record<string, string> = {
    email: 'E-mail',
    sku: 'SKU',
    q: 'Search',
    lat: 'Latitude',
    lng: 'Longitude',
    vehicleNo: 'Vehicle number',
    clientRequestId: 'clientRequestId',
    lastAttempt: 'lastAttempt',
};

/** `lines.0.receivedQty` reads as `Received quantity on line 1`. */
function labelOf(path: string): string {
    const [first = '', index, inner] = path.split('.');
    const field = inner ?? first;
    const words = field
        .replace(/Id$/, '')
        .replace(/Qty$/, 'Quantity')
        .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
    const label = LABELS[field] ?? words.charAt(0).toUpperCase() + words.slice(1);
    return inner ? `${label} on line ${Number(index) + 1}` : label;
}

export function invalid(first: FieldError, ...others: FieldError[]): Problem {
    const detail = first.path ? `${labelOf(first.path)}: ${first.message}` : 'The request must be a JSON object.';
    return new Problem('invalid_input', detail, {errors: [first, ...others]});
}

export function duplicate(path: string, message: string): Problem {
    return new Problem('duplicate', `${message}.`, {errors: [{path, message}]});
}

export function validate<Output>(schema: z.ZodType<Output>, given: unknown): Output {
    const result = schema.safeParse(given);
    if (!result.success) {
        throw invalid(...(fieldErrors(result.error) as [FieldError]));
    }
    return result.data;
}
