import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {chmodSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {type AddressInfo, connect, createServer, type Socket} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {TestContext} from 'node:test';
import {freePort} from '../../../../scripts/freePort';
import {CLEAN_ENV, until} from './command';

const atPort = (url: string, port: number) => Object.assign(new URL(url), {host: `127.0.0.1:${port}`}).href;

/** Stands between a server and the database at `url`. Frozen, it keeps every connection open and passes nothing on. */
export async function relayTo(t: TestContext, url: string) {
    const {hostname, port} = new URL(url);
    const sockets: Socket[] = [];
    let frozen = false;
    const relay = createServer({allowHalfOpen: true}, near => {
        const far = connect(Number(port || 5432), hostname);
        for (const [from, to] of [
            [near, far],
            [far, near],
        ]) {
            sockets.push(from);
            from.on('data', bytes => frozen || to.write(bytes));
            from.on('end', () => frozen || to.end()).on('error', () => to.destroy());
        }
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    const thaw = () => {
        frozen = false;
        sockets.splice(0).forEach(socket => socket.destroy());
    };
    t.after(() => {
        thaw();
        relay.close();
    });
    return {url: atPort(url, (relay.address() as AddressInfo).port), freeze: () => (frozen = true), thaw};
}

export const WITH_SBIN = {...CLEAN_ENV, PATH: `${process.env.PATH}:/usr/sbin`};

/** PgBouncer in session mode, with its other settings as they come. Gives the database's URL through it. */
export async function pgBouncerFor(t: TestContext, url: string) {
    const [database, port, folder] = [new URL(url), await freePort(), mkdtempSync(join(tmpdir(), 'feed-erp-pooler-'))];
    writeFileSync(join(folder, 'users'), `"${database.username}" "${decodeURIComponent(database.password)}"\n`);
    writeFileSync(
        join(folder, 'pgbouncer.ini'),
        `[databases]\n* = host=${database.hostname} port=${database.port || 5432}\n[pgbouncer]\npool_mode = session\n` +
            `listen_addr = 127.0.0.1\nlisten_port = ${port}\nunix_socket_dir =\nauth_type = scram-sha-256\nauth_file = users\n`,
    );
    // It refuses to run as root.
    chmodSync(folder, 0o755);
    const user = process.getuid?.() === 0 ? ['--user', 'postgres'] : [];
    const pooler = spawn('pgbouncer', [...user, 'pgbouncer.ini'], {cwd: folder, env: WITH_SBIN});
    t.after(() => {
        pooler.kill('SIGKILL');
        rmSync(folder, {recursive: true});
    });
    let log = '';
    pooler.stderr.on('data', text => (log += text));
    await until(() => log.includes('process up'), 'PgBouncer', 20);
    return atPort(url, port);
}
