import {z} from 'zod';
import {instant} from './common';

export const backupStatus = z.object({
    automatic: z.boolean().describe('Whether the server backs itself up, which it does on SQLite'),
    lastAt: instant.nullable().describe('When the newest daily backup was made'),
    overdue: z.boolean().describe('The newest is more than two days old'),
    failed: z.boolean().describe('The last attempt failed'),
});
