import {z} from 'zod';
import {figure} from './common';

const importFault = z.object({
    row: z.number().describe('As the spreadsheet numbers it'),
    column: z.string().describe("The column's header, as the file has it"),
    message: z.string(),
});
export type ImportFault = z.infer<typeof importFault>;

export const importResult = z.object({
    saved: z.boolean().describe('False after a dry run, and when there is any fault'),
    added: z.number(),
    updated: z.number(),
    unchanged: z.number(),
    faults: z.array(importFault).describe('By row. Past 2,000, the rest are only counted'),
    faultCount: z.number(),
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
});
export type ImportResult = z.infer<typeof importResult>;
