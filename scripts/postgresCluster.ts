import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {appendFileSync, chownSync, existsSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {exitTidilyOnSignal} from '../server/src/cli/signals';
import {freePort} from './freePort';

export interface Cluster {
    url: string;
    start(): void;
    /** `immediate` is a crash: the next start recovers from the log. */
    stop(mode: 'fast' | 'immediate'): void;
    remove(): void;
}

function outputOf(program: string, ...args: string[]): string {
    return execFileSync(program, args, {encoding: 'utf8'}).trim();
}

/** PostgreSQL refuses to run as root. */
function owner(): {uid: number; gid: number} | undefined {
    return process.getuid?.() === 0
        ? {uid: Number(outputOf('id', '-u', 'postgres')), gid: Number(outputOf('id', '-g', 'postgres'))}
        : undefined;
}

/** A throw-away cluster on a free loopback port, from the PostgreSQL that `pg_config` names. It ends with this process. */
export async function startCluster(): Promise<Cluster> {
    const programs = outputOf('pg_config', '--bindir');
    const [port, password, user] = [await freePort(), randomUUID(), owner()];
    const folder = mkdtempSync(join(tmpdir(), 'feed-erp-postgres-'));
    const [data, passwordFile] = [join(folder, 'data'), join(folder, 'password')];
    const call = (program: string, ...args: string[]): Buffer =>
        execFileSync(join(programs, program), ['--pgdata', data, ...args], {...user, cwd: folder, stdio: 'pipe'});

    const cluster: Cluster = {
        url: `postgres://feed:${password}@127.0.0.1:${port}/postgres`,
        start: () => call('pg_ctl', 'start', '--log', join(folder, 'log')),
        stop: mode => call('pg_ctl', 'stop', '--mode', mode),
        remove() {
            process.off('exit', cluster.remove);
            if (existsSync(join(data, 'postmaster.pid'))) {
                cluster.stop('immediate');
            }
            rmSync(folder, {recursive: true});
        },
    };
    process.once('exit', cluster.remove);
    exitTidilyOnSignal('SIGHUP');

    writeFileSync(passwordFile, password);
    if (user) {
        [folder, passwordFile].forEach(path => chownSync(path, user.uid, user.gid));
    }
    const signIn = ['--username=feed', `--pwfile=${passwordFile}`, '--auth=scram-sha-256'];
    call('initdb', ...signIn, '--encoding=UTF8', '--no-locale', '--no-sync');
    appendFileSync(
        join(data, 'postgresql.conf'),
        `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\nmax_connections = 300\n`,
    );
    cluster.start();
    return cluster;
}
