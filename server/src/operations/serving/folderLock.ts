import Database from 'better-sqlite3';
import {isLocked} from '../../db/sqlite';
import {attempt, Failure} from '../../failure';
import type {DataFolder} from '../../storage/dataFolder';

/** For a server that is still stopping. */
const WAIT_MS = 1_000;

/**
 * Keeps a second server out of the folder until the function that it gives is called. The lock is SQLite's, on a file
 * of its own, so the system releases it however the process ends.
 */
export function lockFolder({root, serverLock}: DataFolder): Promise<() => void> {
    return attempt(`Cannot lock ${serverLock}`, () => {
        const lock = new Database(serverLock, {timeout: WAIT_MS});
        try {
            lock.exec('pragma journal_mode = memory; begin exclusive');
        } catch (error) {
            lock.close();
            throw isLocked(error) ? new Failure(`Another server is using ${root}. Stop it first.`) : error;
        }
        return () => lock.close();
    });
}
