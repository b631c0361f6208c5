import {DAY_MS} from '@feed-erp/domain';
import type {Store} from '../../db/store';
import type {Query} from '../core/call';

/** A backup is due after one day, and a large one takes a while. */
const OVERDUE_MS = 2 * DAY_MS;

/** Kept current by whatever makes the backups. */
export interface BackupRecord {
    lastAt?: Date;
    failed: boolean;
}

const records = new WeakMap<Store, BackupRecord>();

export function reportBackups(store: Store, record: BackupRecord): void {
    records.set(store, record);
}

export const getBackupStatus: Query<'getBackupStatus'> = async ({store, now}) => {
    const {lastAt, failed = false} = records.get(store) ?? {};
    return {
        automatic: records.has(store),
        lastAt: lastAt?.toISOString() ?? null,
        overdue: !!lastAt && now.getTime() - lastAt.getTime() > OVERDUE_MS,
        failed,
    };
};
