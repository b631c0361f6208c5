import {resolve} from 'node:path';
import {attempt, Failure} from '../failure';
import {issueResetCodeByEmail} from '../services/accounts/resetCodes';
import {resetMark} from '../services/core/clock';
import {type DataSource, openLive, requireCurrent, using} from '../storage/database';
import {dataFolder} from '../storage/dataFolder';
import type {Settings} from './options';
import {restoreReport} from './restoreReport';
import {exitTidilyOnSignal} from './signals';

// Each command imports its operation when it runs, which keeps them out of a running server's memory.

type Where = Settings<'data' | 'databaseUrl'>;

function sourceOf({data, databaseUrl}: Where): DataSource {
    return {folder: dataFolder(data), databaseUrl};
}

export async function check(where: Where): Promise<void> {
    const {findFaults} = await import('../operations/maintenance/check');
    const faults = await findFaults(sourceOf(where));
    faults.forEach(fault => console.log(fault));
    if (faults.length > 0) {
        throw new Failure(`The check found ${faults.length} ${faults.length === 1 ? 'fault' : 'faults'}.`);
    }
    console.log('The books balance.');
}

export async function backup(where: Where, file: string): Promise<void> {
    exitTidilyOnSignal();
    const {backUp} = await import('../operations/backups/backup');
    await backUp(sourceOf(where), resolve(file));
    console.log(`Backed up to ${resolve(file)}. It has all of the books, so keep it private.`);
}

export async function restore({data}: Settings<'data'>, file: string): Promise<void> {
    exitTidilyOnSignal();
    const {restoreBackup} = await import('../operations/backups/restore');
    console.log(restoreReport(await restoreBackup(resolve(file), dataFolder(data)), resolve(data)));
}

export async function resetPassword(where: Where, email: string): Promise<void> {
    const {code, expiresAt} = await using(openLive(sourceOf(where), {mustExist: true}), database => {
        requireCurrent(database);
        return attempt('No code was issued', () => issueResetCodeByEmail(database.store, email));
    });
    console.log(`Enter this with a new password on "Accept invite". It works once, until ${expiresAt}.`);
    console.log(`Code: ${code}`);
}

export async function remove(
    settings: Where & Settings<'backupDir' | 'confirm' | 'dumped'>,
    email: string,
): Promise<void> {
    exitTidilyOnSignal();
    const {removeCompany} = await import('../operations/maintenance/removal');
    const source = sourceOf(settings);
    const backupDir = resolve(settings.backupDir ?? source.folder.dailyBackups);
    const removed = await removeCompany(source, {...settings, email, backupDir});
    console.log(`Removed ${removed.name}.${removed.backup ? ` The data as it was is in ${removed.backup}` : ''}`);
}

export async function acceptClock(where: Where): Promise<void> {
    const now = new Date();
    await using(openLive(sourceOf(where), {mustExist: true}), database => {
        requireCurrent(database);
        return resetMark(database.store, now.getTime());
    });
    console.log(`The server now takes writes from ${now.toISOString()} on. What it has recorded keeps its dates.`);
}

export async function move({data, databaseUrl}: Where): Promise<void> {
    if (!databaseUrl) {
        throw new Failure('Name the empty PostgreSQL database with --database-url.');
    }
    const {moveToPostgres} = await import('../operations/maintenance/move');
    const rows = await moveToPostgres(dataFolder(data), databaseUrl);
    console.log(`Moved ${rows} rows, and the books balance. Now start every server afresh with this --database-url.`);
}
