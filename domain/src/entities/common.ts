import {z} from 'zod';

export const id = z.string();
export const figure = z.string().brand<'Figure'>().describe('A decimal with two places');
export const instant = z.string().describe('ISO 8601, in UTC');

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
    item: Item,
): z.ZodObject<{items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString>}> {
    return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}
