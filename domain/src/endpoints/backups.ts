import {backupStatus} from '../entities/backups';
import type {Endpoint} from './endpoint';

export const BACKUP_ENDPOINTS = {
    getBackupStatus: {
        summary: "How the server's daily backups stand",
        method: 'GET',
        path: '/backups/status',
        action: 'dashboard.read',
        reply: backupStatus,
        // A backup sends no event, so this is read again along with Dashboard's figures.
        outdatedBy: ['order.changed'],
    },
} as const satisfies Record<string, Endpoint>;
