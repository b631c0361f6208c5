import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync} from 'node:fs';
import {join, resolve} from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;

export const APP = resolve(import.meta.dirname, '../..');
export const MODULES = resolve(APP, '../node_modules');

export function read(path: string): string {
    return readFileSync(resolve(APP, path), 'utf8');
}

export const manifest = JSON.parse(read('package.json')) as {version: string; dependencies: Record<string, string>};

/** An empty folder under build/, which git ignores. */
export function outputFolder(name: string): string {
    const folder = join(APP, 'build/native', name);
    rmSync(folder, {recursive: true, force: true});
    mkdirSync(folder, {recursive: true});
    return folder;
}

/** Runs a program in app/ and returns what it printed. A failure throws, with the program's errors as the message. */
export function run(program: string, args: string[]): string {
    return execFileSync(program, args, {cwd: APP, encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity});
}

export function reactNative(...args: string[]): string {
    return run(process.execPath, [join(MODULES, 'react-native/cli.js'), ...args]);
}
