import {exceeds, type Figure, type Receipt} from '@feed-erp/domain';
import type {z} from 'zod';

export function originOf({fromWarehouseId, supplier}: Receipt): string {
    return fromWarehouseId ? `Transfer from ${supplier}` : supplier;
}

/** What a write of it is called. Only a transfer can lack a reference. */
export function nameOfReceipt({reference, supplier}: Pick<Receipt, 'reference' | 'supplier'>): string {
    return `${reference ? `receipt ${reference}` : 'transfer'} from ${supplier}`;
}

/** The same schema, with a fault on each line whose `field` is above its ceiling, if it has one. */
export function withCeilings<Field extends string, Line extends Record<Field, Figure>>(
    schema: z.ZodType<{lines: Line[]}>,
    field: Field,
    ceilingOf: (line: Line, index: number) => {most: Figure; message: string} | undefined,
): z.ZodType {
    return schema.transform((form, context) => {
        form.lines.forEach((line, index) => {
            const ceiling = ceilingOf(line, index);
            if (ceiling && exceeds(line[field], ceiling.most)) {
                context.addIssue({code: 'custom', message: ceiling.message, path: ['lines', index, field]});
            }
        });
        return form;
    });
}
