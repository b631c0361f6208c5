import {spawnSync} from 'node:child_process';
import {isAbsolute} from 'node:path';

/** Runs a program on this terminal, and ends this script with its status if it fails. */
export function run(program: string, args: string[], env: NodeJS.ProcessEnv = {}): void {
    // On Windows, npm and the programs that it installs are batch files, which only a shell runs.
    const shell = process.platform === 'win32' && !isAbsolute(program);
    const {status, error} = spawnSync(program, args, {shell, stdio: 'inherit', env: {...process.env, ...env}});
    if (error) {
        throw error;
    }
    if (status !== 0) {
        process.exit(status ?? 1);
    }
}
