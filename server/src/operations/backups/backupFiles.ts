import {readdir} from 'node:fs/promises';
import {DateTime} from 'luxon';

const KEPT = {daily: 7, weekly: 4};
const STAMP = "yyyy-MM-dd'T'HHmmss'Z'";
const NAME = /^feed-erp-(.{18})-(\w+)\.tar\.gz$/;
const TIMING = {zone: 'utc', locale: 'en-US'};

interface BackupFile {
    name: string;
    madeAt: DateTime;
}

/** `series` tells one database's backups from another's in a shared folder. */
export function backupName(series: string, now: Date): string {
    return `feed-erp-${DateTime.fromJSDate(now, TIMING).toFormat(STAMP)}-${series}.tar.gz`;
}

/** Newest first. One that is dated after `now` shows that a clock was wrong, so it is neither counted nor deleted. */
export async function backupsIn(directory: string, series: string, now: Date): Promise<BackupFile[]> {
    return (await readdir(directory))
        .sort()
        .reverse()
        .flatMap(name => {
            const [, stamp = '', ofSeries] = NAME.exec(name) ?? [];
            return ofSeries === series ? [{name, madeAt: DateTime.fromFormat(stamp, STAMP, TIMING)}] : [];
        })
        .filter(({madeAt}) => madeAt.isValid && madeAt.toMillis() <= now.getTime());
}

/** All but the newest few and the first of each of the last weeks before them. Time alone never makes one surplus. */
export function surplusAmong(newestFirst: BackupFile[]): BackupFile[] {
    const older = newestFirst.slice(KEPT.daily);
    const firstOfWeek = new Map(older.map(file => [file.madeAt.toFormat('kkkk-WW'), file]));
    const weekly = [...firstOfWeek.values()].slice(0, KEPT.weekly);
    return older.filter(file => !weekly.includes(file));
}
