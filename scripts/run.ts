import {spawnSync} from 'node:child_process';

/** Runs a program on this terminal, and ends this script with its status if it fails. */
export function run(program: string, args: string[], env: NodeJS.ProcessEnv = {}): void {
    const {status, error} = spawnSync(program, args, {stdio: 'inherit', env: {...process.env, ...env}});
    if (error) {
        throw error;
    }
    if (status !== 0) {
        process.exit(status ?? 1);
    }
}
