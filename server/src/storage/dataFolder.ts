import {accessSync, constants, mkdirSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {attempt} from '../failure';
import {PRIVATE_FOLDER} from './durableFiles';

/** Where each thing is, inside a data folder. Backups keep the same layout. */
export const LAYOUT = {
    database: 'feed-erp.sqlite',
    authority: 'tls/ca.pem',
    intermediate: 'tls/intermediate.pem',
    /** Only an authority from release 0.2.0 or earlier has this, in place of an intermediate. */
    rootKey: 'tls/ca-key.pem',
    serverCertificate: 'tls/server.pem',
    copiesBeforeUpgrade: 'before-upgrade',
    dailyBackups: 'backups',
    /** Locked for as long as a server uses the SQLite database. */
    serverLock: 'server.lock',
    /** Says that there has been a database here, so that its loss is not taken for a first start. */
    sqliteMarker: 'uses-sqlite.txt',
    /** Says that the live data is elsewhere, so that no command takes an old SQLite file here for it. */
    postgresMarker: 'uses-postgresql.txt',
} as const;

export type DataFolder = Record<keyof typeof LAYOUT | 'root', string>;

export function dataFolder(path: string): DataFolder {
    const root = resolve(path);
    const places = Object.entries(LAYOUT).map(([name, place]) => [name, join(root, place)]);
    return {root, ...Object.fromEntries(places)};
}

export function makeWritable({root}: DataFolder): Promise<void> {
    return attempt(`Cannot write to the data folder ${root}`, () => {
        mkdirSync(root, {recursive: true, mode: PRIVATE_FOLDER});
        accessSync(root, constants.W_OK);
    });
}
