import {createPrivateKey, type KeyObject, X509Certificate} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {attempt, Failure} from '../failure';
import {EARLIEST_TIME} from '../services/core/clock';
import type {DataFolder} from '../storage/dataFolder';
import {PRIVATE_FOLDER, writeWhole} from '../storage/durableFiles';
import {lasts, newKey, pemOf, readCertificate} from './identity';

interface Authority {
    /** What phones install. */
    root: X509Certificate;
    /** Signs the server's certificates. */
    key: KeyObject;
    /** What comes between those and the root, in PEM. */
    chain: string;
}

/** The file holds the intermediate, its key and the root, so that no crash can part them. */
function parseIntermediate(pem: string): Authority {
    const [intermediate, key] = [new X509Certificate(pem), createPrivateKey(pem)];
    const root = new X509Certificate(pem.slice(pem.lastIndexOf('-----BEGIN CERTIFICATE-----')));
    if (!intermediate.checkPrivateKey(key) || !intermediate.verify(root.publicKey)) {
        throw new Error('its key and certificates do not belong together');
    }
    return {root, key, chain: intermediate.toString()};
}

/** Android ignores a root's name constraints. So the root's key signs a constrained intermediate, and is forgotten. */
async function newIntermediate(names: string[], now: Date): Promise<string> {
    const {constraintsFor, issueAuthority} = await import('./issue');
    const [rootKey, key, constraints] = [newKey(), newKey(), constraintsFor(names)];
    const root = await issueAuthority(rootKey, now, constraints);
    return (await issueAuthority(key, now, constraints, rootKey)) + pemOf(key) + root;
}

function predatesClock({root}: Authority, now: Date): boolean {
    return Date.parse(root.validFrom) < EARLIEST_TIME && EARLIEST_TIME <= now.getTime();
}

async function loadIntermediate(folder: DataFolder, names: string[], now: Date): Promise<Authority> {
    const file = folder.intermediate;
    let authority = existsSync(file) ? parseIntermediate(readFileSync(file, 'utf8')) : undefined;
    if (!authority && existsSync(folder.authority)) {
        throw new Failure(
            `${file} or ${folder.rootKey} is missing. Put it back from a copy, or delete ${dirname(file)} to start a ` +
                'new authority, which every phone must then trust.',
        );
    }
    if (!authority || predatesClock(authority, now)) {
        const pem = await newIntermediate(names, now);
        mkdirSync(dirname(file), {recursive: true, mode: PRIVATE_FOLDER});
        await writeWhole(file, pem, {keepExisting: !authority});
        authority = parseIntermediate(pem);
    }
    if (!readCertificate(folder.authority)?.raw.equals(authority.root.raw)) {
        await writeWhole(folder.authority, authority.root.toString());
    }
    return authority;
}

/** A root from release 0.2.0 or earlier, which phones trust and which may sign no intermediate. */
async function loadRootWithKey(folder: DataFolder, names: string[], now: Date): Promise<Authority> {
    const key = createPrivateKey(readFileSync(folder.rootKey));
    let root = readCertificate(folder.authority);
    if (root && !root.checkPrivateKey(key)) {
        throw new Error(`${folder.authority} does not belong to the key beside it`);
    }
    if (!root || !lasts(root, now)) {
        const {constraintsFor, constraintsOf, issueAuthority} = await import('./issue');
        // Phones go by the copy that they installed, so a renewal keeps its limits.
        const pem = await issueAuthority(key, now, root ? constraintsOf(root.toString()) : constraintsFor(names));
        await writeWhole(folder.authority, pem);
        root = new X509Certificate(pem);
    }
    return {root, key, chain: ''};
}

/** The data folder's own authority. A new one can vouch for `names` and private addresses. */
export function loadAuthority(folder: DataFolder, names: string[], now: Date): Promise<Authority> {
    const load = existsSync(folder.rootKey) ? loadRootWithKey : loadIntermediate;
    return attempt(`Cannot use the authority in ${dirname(folder.authority)}`, () => load(folder, names, now));
}
