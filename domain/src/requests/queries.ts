import {z} from 'zod';
import {LIMITS} from '../limits';
import {anyString, blankable, recordId} from './fields';

const PAGE_SIZE = `Must be a whole number from 1 to ${LIMITS.pageSize}`;

export function commaList<Item>(
    item: z.ZodType<Item, string>,
    most: number = LIMITS.pageSize,
): z.ZodType<Item[], string> {
    return anyString
        .transform(list => list.split(',').map(each => each.trim()))
        .pipe(z.array(item).max(most, `Give ${most} at most`));
}

export const switchedOn = blankable(z.stringbool('Must be true or false'));
export const opaque = blankable(anyString.max(4000));

export const paging = z.object({
    limit: z.coerce
        .number<string | number>(PAGE_SIZE)
        .int(PAGE_SIZE)
        .min(1, PAGE_SIZE)
        .max(LIMITS.pageSize, PAGE_SIZE)
        .default(LIMITS.defaultPageSize),
    cursor: opaque,
});

export const inWarehouse = z.object({
    warehouseId: blankable(recordId).describe("Left out, it means a manager's own warehouse, or all for other roles"),
});

export const stockQuery = paging.extend(inWarehouse.shape);
