import {readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';

/** The files at or below `path`, in a steady order, without entering the paths in `skipped`. */
export function filesUnder(path: string, skipped: string[] = []): string[] {
    if (skipped.includes(path)) {
        return [];
    }
    if (!statSync(path).isDirectory()) {
        return [path];
    }
    return readdirSync(path)
        .sort()
        .flatMap(name => filesUnder(join(path, name), skipped));
}
