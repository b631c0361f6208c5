import {createHash} from 'node:crypto';
import {createReadStream, existsSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import * as tar from 'tar';
import {z} from 'zod';
import {Failure} from '../../failure';
import {LAYOUT} from '../../storage/dataFolder';
import {VERSION} from '../version';

const FORMAT = 1;
const MANIFEST = 'feed-erp-backup.json';

/** What a backup may hold beside its manifest. Only the database is always there. */
const ARCHIVED = [LAYOUT.rootKey, LAYOUT.intermediate, LAYOUT.authority, LAYOUT.database] as const;

const anyManifest = z.looseObject({format: z.number()});
const manifest = z.object({createdAt: z.iso.datetime(), sha256: z.partialRecord(z.enum(ARCHIVED), z.string())});

const READ_BYTES = 1024 * 1024;

interface Contents {
    createdAt: Date;
    names: string[];
}

async function checksumsIn(folder: string): Promise<Record<string, string>> {
    const checksums: Record<string, string> = {};
    for (const name of ARCHIVED.filter(each => existsSync(join(folder, each)))) {
        const hash = createHash('sha256');
        await pipeline(createReadStream(join(folder, name), {highWaterMark: READ_BYTES}), hash);
        checksums[name] = hash.digest('hex');
    }
    return checksums;
}

/** Writes `file`: a tar of a manifest and the ARCHIVED files that `folder` has. */
export async function pack(folder: string, file: string, now: Date, {gzip}: {gzip: boolean}): Promise<void> {
    const sha256 = await checksumsIn(folder);
    const description = {format: FORMAT, release: VERSION, createdAt: now.toISOString(), sha256};
    writeFileSync(join(folder, MANIFEST), `${JSON.stringify(description, null, 4)}\n`);
    await tar.create({file, cwd: folder, gzip, follow: true, portable: true, strict: true}, [
        MANIFEST,
        ...Object.keys(sha256),
    ]);
}

async function extractAndVerify(file: string, folder: string): Promise<Contents> {
    const known: string[] = [MANIFEST, ...ARCHIVED];
    tar.extract({
        file,
        cwd: folder,
        // Otherwise it goes on writing after an error, into a folder that is being removed.
        sync: true,
        strict: true,
        preserveOwner: false,
        filter: (path, entry) => known.includes(path) && (entry as tar.ReadEntry).type === 'File',
    });
    if (!existsSync(join(folder, MANIFEST))) {
        throw new Error('it has no manifest');
    }
    const described = anyManifest.parse(JSON.parse(readFileSync(join(folder, MANIFEST), 'utf8')));
    if (described.format > FORMAT) {
        throw new Failure(`${file} has backup format ${described.format}, which needs a newer release.`);
    }
    const {createdAt, sha256} = manifest.parse(described);
    const found = await checksumsIn(folder);
    const wrong = ARCHIVED.find(name => found[name] !== sha256[name]);
    if (wrong || !found[LAYOUT.database]) {
        throw new Error(wrong ? `${wrong} does not match its checksum` : 'it has no database');
    }
    return {createdAt: new Date(createdAt), names: Object.keys(found)};
}

/** Unpacks `file` into the empty `folder`, and checks every file against the manifest. */
export function unpack(file: string, folder: string): Promise<Contents> {
    return extractAndVerify(file, folder).catch(error => {
        // A full disk says nothing against the backup.
        if (error instanceof Failure || 'syscall' in error) {
            throw error;
        }
        const reason = error instanceof z.ZodError ? 'its manifest cannot be read' : error.message;
        throw new Failure(`${file} is damaged, or is not a backup: ${reason}`);
    });
}

/** Whether `file` starts as a backup does. It may still be damaged further on. */
export async function looksLikeArchive(file: string): Promise<boolean> {
    const names: string[] = [];
    await tar.list({file, onReadEntry: entry => names.push(entry.path)}).catch(() => undefined);
    return names[0] === MANIFEST;
}
