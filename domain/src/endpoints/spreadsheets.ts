import {z} from 'zod';
import {IMPORT_FIELDS, importResult} from '../entities/spreadsheets';
import {LIMITS} from '../limits';
import {anyString, blankable, choice, flag, recordId, write} from '../requests/fields';
import type {Endpoint} from './endpoint';

const newImport = write.extend({
    file: anyString.describe('An xlsx workbook, a CSV file or pasted cells: its bytes, in base64'),
    dryRun: flag.optional(),
    skipFaults: flag.optional().describe('Leave out the records with a fault, and save the rest'),
});

function columnsOf<Field extends string>(
    fields: Record<Field, string>,
): z.ZodOptional<z.ZodType<Record<string, Field | null>, Record<string, Field | null>>> {
    return z
        .record(
            z.string().regex(/^[A-Z]{1,2}$/),
            choice(Object.keys(fields) as Field[]).nullable(),
            "Must be fields by their columns' letters, such as B",
        )
        .optional()
        .describe('What columns are, by letter, where null is nothing. With it, a missing name column is a fault');
}

const day = z.iso.date('Must be a date, such as 2027-01-31');

const IMPORT = {
    method: 'POST',
    action: 'spreadsheet.import',
    reply: importResult,
    // Base64 takes four characters for three bytes.
    bodyBytes: Math.ceil((LIMITS.importBytes * 4) / 3) + LIMITS.bodyBytes,
} as const;

export const SPREADSHEET_ENDPOINTS = {
    importCustomers: {
        ...IMPORT,
        summary: 'Add and update customers, with opening balances, from a spreadsheet',
        path: '/imports/customers',
        body: newImport.extend({columns: columnsOf(IMPORT_FIELDS.customers)}),
    },
    importProducts: {
        ...IMPORT,
        summary: 'Add and update products, with opening stock, from a spreadsheet',
        path: '/imports/products',
        body: newImport.extend({
            columns: columnsOf(IMPORT_FIELDS.products),
            warehouseId: blankable(recordId).describe('For opening stock'),
        }),
    },
    downloadSample: {
        summary: 'A workbook to start an import from',
        method: 'GET',
        path: '/imports/sample',
        action: 'spreadsheet.import',
        query: z.object({of: choice(['customers', 'products'])}),
        download: true,
    },
    downloadExport: {
        summary: "A span of days' orders, dispatches and payments, with today's balances and stock, as a workbook",
        method: 'GET',
        path: '/export',
        action: 'spreadsheet.export',
        query: z
            .object({from: day, to: day.describe("Included. Days are in the company's time zone")})
            .refine(({from, to}) => from <= to, {path: ['to'], error: 'Cannot be before the first day'}),
        download: true,
    },
    getDownloadToken: {
        summary: 'A token for the `token` parameter of a link to a workbook. It lasts two minutes',
        method: 'GET',
        path: '/download-token',
        action: 'spreadsheet.export',
        reply: z.object({token: z.string()}),
        outdatedBy: [],
    },
} as const satisfies Record<string, Endpoint>;
