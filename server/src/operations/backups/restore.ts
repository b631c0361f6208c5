import {existsSync, mkdirSync, readFileSync, rmSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {attempt, Failure} from '../../failure';
import {markAsUsingSqlite, openSqliteIn, refuseNewer, using} from '../../storage/database';
import {type DataFolder, dataFolder} from '../../storage/dataFolder';
import {PRIVATE_FOLDER, putInPlace, withScratchFolder} from '../../storage/durableFiles';
import {unpack} from './archive';
import {eraseCredentials} from './credentials';
import {type LastNumbers, lastNumbersIn} from './lastNumbers';

export interface Restored {
    createdAt: Date;
    companies: LastNumbers[];
    hasAuthority: boolean;
}

interface Placement {
    from: string;
    to: string;
}

function refuseToOverwrite(path: string | undefined): void {
    if (path) {
        throw new Failure(`${path} already exists, and restore never overwrites. Name an empty folder with --data.`);
    }
}

function nearestExisting(path: string): string {
    return existsSync(path) ? path : nearestExisting(dirname(path));
}

function placeAllOrNone(files: Placement[]): void {
    const placed: string[] = [];
    try {
        for (const {from, to} of files) {
            mkdirSync(dirname(to), {recursive: true, mode: PRIVATE_FOLDER});
            putInPlace(from, to, {keepExisting: true});
            placed.push(to);
        }
    } catch (error) {
        placed.forEach(path => rmSync(path));
        throw error;
    }
}

/**
 * Nothing reaches the data folder until the whole backup has been checked, and the database goes in last. The same
 * authority may already be there, as it is when only the database was lost or a restore was cut short.
 */
export async function restoreBackup(file: string, folder: DataFolder): Promise<Restored> {
    if (!existsSync(file)) {
        throw new Failure(`There is no backup at ${file}.`);
    }
    // SQLite would replay a leftover log into the restored file.
    refuseToOverwrite(
        [...['', '-wal', '-journal'].map(suffix => folder.database + suffix), folder.postgresMarker].find(existsSync),
    );
    return attempt(`Cannot restore ${file} into ${folder.root}`, () =>
        withScratchFolder(nearestExisting(folder.root), async scratch => {
            const {createdAt, names} = await unpack(file, scratch);
            const copy = dataFolder(scratch);
            const companies = await using(openSqliteIn(copy, {readOnly: true}), ({store, schema}) => {
                refuseNewer({name: file, schema});
                return store.read(lastNumbersIn);
            });
            // Whatever was signed out or withdrawn after the backup would otherwise work again.
            await eraseCredentials(copy);
            const wanted = names
                .map(name => ({from: join(scratch, name), to: join(folder.root, name)}))
                .filter(({from, to}) => !existsSync(to) || !readFileSync(to).equals(readFileSync(from)));
            refuseToOverwrite(wanted.map(({to}) => to).find(existsSync));
            placeAllOrNone(wanted);
            await markAsUsingSqlite(folder);
            return {createdAt, companies, hasAuthority: existsSync(folder.authority)};
        }),
    );
}
