import {execFile} from 'node:child_process';
import {mkdir, rm} from 'node:fs/promises';
import {constants, setPriority} from 'node:os';
import {join} from 'node:path';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@feed-erp/domain';
import type {Store} from '../../db/store';
import {reasonOf} from '../../failure';
import {type BackupRecord, reportBackups} from '../../services/backups/status';
import {firstCompanyId} from '../../storage/database';
import type {DataFolder} from '../../storage/dataFolder';
import {PRIVATE_FOLDER, removeAbandonedScratch} from '../../storage/durableFiles';
import {backupName, backupsIn, surplusAmong} from '../backups/backupFiles';
import {repeat} from './repeat';

const WAIT_MS = {afterStart: 1_000, forCompany: 5_000, betweenLooks: MINUTE_MS, afterFailure: 15 * MINUTE_MS};
const GIVE_UP_MS = 6 * HOUR_MS;

/** In a process of its own, which takes neither the server's event loop nor, for good, its memory. */
function runBackupCommand(folder: DataFolder, file: string, signal: AbortSignal): Promise<void> {
    const args = [...process.execArgv, process.argv[1] ?? '', 'backup', file, '--data', folder.root];
    return new Promise((resolve, reject) => {
        const child = execFile(
            process.execPath,
            args,
            {timeout: GIVE_UP_MS, killSignal: 'SIGKILL'},
            (error, _out, said) => {
                signal.removeEventListener('abort', kill);
                return error
                    ? reject(new Error(said.trim() || `it ended with ${error.signal ?? error.code}`))
                    : resolve();
            },
        );
        // While it copies, it would not hear a gentler signal.
        const kill = (): boolean => child.kill('SIGKILL');
        signal.addEventListener('abort', kill);
        if (child.pid) {
            setPriority(child.pid, constants.priority.PRIORITY_LOW);
        }
    });
}

/** Backs a SQLite database up into `directory` whenever the last backup is a day old. Gives a way to stop. */
export function backUpDaily(
    store: Store,
    folder: DataFolder,
    directory: string,
    report: (message: string) => void,
): () => Promise<void> {
    const record: BackupRecord = {failed: false};
    reportBackups(store, record);

    // Nothing here is synchronous, as the backup disk may be asleep or across a network.
    async function backUpIfDue(series: string, signal: AbortSignal): Promise<void> {
        await mkdir(directory, {recursive: true, mode: PRIVATE_FOLDER});
        const now = new Date();
        record.lastAt = (await backupsIn(directory, series, now))[0]?.madeAt.toJSDate();
        if (record.lastAt && now.getTime() - record.lastAt.getTime() < DAY_MS) {
            return;
        }
        signal.throwIfAborted();
        await runBackupCommand(folder, join(directory, backupName(series, now)), signal).finally(() =>
            removeAbandonedScratch(directory),
        );
        record.lastAt = now;
        await Promise.all(
            surplusAmong(await backupsIn(directory, series, now)).map(({name}) => rm(join(directory, name))),
        );
    }

    return repeat(WAIT_MS.afterStart, async signal => {
        try {
            // A write, since that fails once the files at the database's path are no longer the server's.
            const companyId = await store.write('backup', firstCompanyId);
            if (!companyId) {
                return WAIT_MS.forCompany;
            }
            await backUpIfDue(companyId.slice(-8), signal);
            record.failed = false;
            return WAIT_MS.betweenLooks;
        } catch (error) {
            if (!signal.aborted) {
                record.failed = true;
                report(`The daily backup failed: ${reasonOf(error)}`);
            }
            return WAIT_MS.afterFailure;
        }
    });
}
