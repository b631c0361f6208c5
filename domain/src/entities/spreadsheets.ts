import {z} from 'zod';
import {figure} from './common';

/** What a column of an imported file can be, and its name. */
export const IMPORT_FIELDS = {
    customers: {
        name: 'Name',
        phone: 'Phone',
        locality: 'Village or Town',
        creditLimit: 'Credit Limit',
        openingBalance: 'Opening Balance',
        advance: 'Advance',
        salesMember: 'Sales Executive',
        priceList: 'Price List',
    },
    products: {
        name: 'Name',
        sku: 'SKU',
        unit: 'Unit',
        bagWeightKg: 'Bag Weight',
        price: 'Price',
        reorderLevel: 'Reorder Level',
        stock: 'Opening Stock',
    },
};

const importFault = z.object({
    row: z.number().describe('As the spreadsheet numbers it'),
    column: z.string().describe("The column's header, as the file has it"),
    message: z.string(),
});
export type ImportFault = z.infer<typeof importFault>;

export const importResult = z.object({
    saved: z.boolean().describe('False after a dry run, and when a fault stops the import'),
    added: z.number(),
    updated: z.number(),
    unchanged: z.number(),
    leftOut: z.number().describe('How many rows belong to a record with a fault'),
    faults: z.array(importFault).describe('By row. Past 2,000, the rest are only counted'),
    faultCount: z.number(),
    headerRow: z.number().nullable().describe('Where the header starts'),
    sheetColumns: z.array(
        z.object({letter: z.string(), header: z.string(), sample: z.string(), field: z.string().nullable()}),
    ),
    columns: z.array(z.object({header: z.string(), field: z.string()})).describe('The columns that were understood'),
    ignoredColumns: z.array(z.string()),
    notes: z.array(z.string()).describe('What was passed over, and why'),
    firstRows: z.array(
        z.object({
            row: z.number(),
            outcome: z.enum(['added', 'updated', 'unchanged']),
            name: z.string(),
            details: z.array(z.string()).describe('The rest of the record as it will be saved, in words'),
        }),
    ),
    balanceTotal: figure
        .nullable()
        .describe('The sum of the opening balances that are taken, if there is such a column'),
    fileTotal: z
        .object({amount: figure, agrees: z.boolean()})
        .nullable()
        .describe('The total that ends a list of customers, if the balances could be held against it'),
});
export type ImportResult = z.infer<typeof importResult>;

/** Faulty rows can be left out if others remain, and the file's own total does not disagree. */
export function canSkipFaults({added, updated, unchanged, fileTotal}: ImportResult): boolean {
    return added + updated + unchanged > 0 && fileTotal?.agrees !== false;
}
