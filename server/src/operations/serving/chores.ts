import {resolve} from 'node:path';
import {DAY_MS, MINUTE_MS} from '@feed-erp/domain';
import type {FastifyBaseLogger} from 'fastify';
import type {Store} from '../../db/store';
import {logFailure} from '../../http/errors';
import {pruneRequestIds} from '../../services/core/requestIds';
import type {DataFolder} from '../../storage/dataFolder';
import {backUpDaily} from './dailyBackups';
import {repeat} from './repeat';

const FIRST_PRUNING_MS = 5 * MINUTE_MS;

export interface ChoreSettings {
    folder: DataFolder;
    backupDir?: string;
    /** For data that is thrown away on exit. */
    noBackups?: boolean;
}

/** Starts what a server does by itself, and gives a way to stop it. */
export function startChores(store: Store, settings: ChoreSettings, log: FastifyBaseLogger): () => Promise<unknown> {
    const {folder, backupDir = folder.dailyBackups, noBackups} = settings;
    const stops = [
        repeat(FIRST_PRUNING_MS, async () => {
            await pruneRequestIds(store, new Date()).catch(error => logFailure(log, error));
            return DAY_MS;
        }),
    ];
    if (store.engine === 'sqlite' && !noBackups) {
        stops.push(backUpDaily(store, folder, resolve(backupDir), message => log.error(message)));
    }
    return () => Promise.all(stops.map(stop => stop()));
}
