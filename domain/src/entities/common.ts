import {z} from 'zod';

export const id = z.string();
export const figure = z.string().brand<'Figure'>().describe('A decimal with two places');
export const instant = z.string().describe('ISO 8601, in UTC');

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

/** What a list that can be searched adds to its page. */
export const searched = {
    correctedFrom: z.string().optional().describe('The search, if it matched nothing and similar spellings were used'),
};

export function pageOf<Item extends z.ZodType>(
    item: Item,
): z.ZodObject<{items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString>}> {
    return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}
