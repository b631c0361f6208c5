import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readFileSync, writeFileSync} from 'node:fs';
import {type AddressInfo, createServer} from 'node:net';
import {join} from 'node:path';
import {freePort} from '../../../../scripts/freePort';
import {dataFolder} from '../../../src/storage/dataFolder';
import {localIdentity} from '../../../src/tls/localIdentity';
import {certificateNames} from '../../../src/tls/names';
import {clientOf} from './client';
import {launch, REPOSITORY, type Scope, scratch, succeeds, until} from './command';

export const SITE = 'feed.example.test';

function runDuring(t: Scope, command: string[], env?: Record<string, string>) {
    const {child, output, ended} = launch([], {command, env});
    t.after(() => child.kill('SIGKILL') && ended);
    return output;
}

/** A stand-in for a public authority, to which every name is loopback. It checks a name on `httpPort`. */
async function startPebble(t: Scope, httpPort: number) {
    const [port, managementPort, dns] = [await freePort(), await freePort(), `127.0.0.1:${await freePort()}`];
    const onlyDns = ['-http01=', '-https01=', '-tlsalpn01=', '-management=127.0.0.1:0'];
    runDuring(t, ['pebble-challtestsrv', `-dns01=${dns}`, '-defaultIPv4=127.0.0.1', '-defaultIPv6=', ...onlyDns]);

    const folder = dataFolder(scratch());
    await localIdentity(folder, certificateNames('127.0.0.1', []), new Date());
    const pebble = {
        listenAddress: `127.0.0.1:${port}`,
        managementListenAddress: `127.0.0.1:${managementPort}`,
        certificate: folder.serverCertificate,
        privateKey: folder.serverCertificate,
        httpPort,
    };
    const config = join(folder.root, 'pebble.json');
    writeFileSync(config, JSON.stringify({pebble}));
    const noFaults = {PEBBLE_VA_NOSLEEP: '1', PEBBLE_WFE_NONCEREJECT: '0'};
    runDuring(t, ['pebble', '-config', config, '-dnsserver', dns], noFaults);

    const management = clientOf({port: managementPort, ca: readFileSync(folder.authority, 'utf8')});
    const root: string = await until(() => management.get('/roots/0').catch(() => undefined), 'pebble');
    return {directory: `https://127.0.0.1:${port}/dir`, trustFile: folder.authority, root};
}

/** A proxy that passes nothing on. Go sends it every request that is not for loopback. */
async function startDeadEnd(t: Scope) {
    const strays: string[] = [];
    const server = createServer(socket => socket.once('data', text => strays.push(String(text)) && socket.destroy()));
    t.after(() => server.close());
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    return {strays, env: {HTTP_PROXY: url, HTTPS_PROXY: url, NO_PROXY: '', no_proxy: ''}};
}

/** Caddy with the shipped Caddyfile as it is, under global options that keep it on loopback. */
export async function startCaddy(t: Scope, upstream: {port: number; caFile: string}) {
    const [home, port, httpPort] = [scratch(), await freePort(), await freePort()];
    const [{directory, trustFile, root}, deadEnd] = [await startPebble(t, httpPort), await startDeadEnd(t)];
    const config = join(home, 'Caddyfile');
    writeFileSync(
        config,
        `{
            admin off
            skip_install_trust
            ocsp_stapling off
            default_bind 127.0.0.1
            http_port ${httpPort}
            https_port ${port}
            cert_issuer acme {
                dir ${directory}
                test_dir ${directory}
                trusted_roots ${trustFile}
                alt_http_port ${httpPort}
                disable_tlsalpn_challenge
            }
        }
        import "${join(REPOSITORY, 'deploy/Caddyfile')}"
        `,
    );
    const env = {
        ...deadEnd.env,
        ...{HOME: home, XDG_CONFIG_HOME: home, XDG_DATA_HOME: home},
        ...{FEED_SITE: SITE, FEED_PORT: String(upstream.port), FEED_CA: upstream.caFile},
    };
    const adapted = JSON.parse(await succeeds(['adapt', '--config', config], {command: ['caddy'], env}));
    const {policies} = adapted.apps.tls.automation;
    assert.deepEqual(
        policies.map(({issuers}) => issuers?.map(({module, ca}) => `${module} ${ca}`)),
        [[`acme ${directory}`]],
    );
    // No global option moves the challenge's listener.
    policies[0].issuers[0].challenges.bind_host = '127.0.0.1';
    const json = join(home, 'caddy.json');
    writeFileSync(json, JSON.stringify(adapted));

    const output = runDuring(t, ['caddy', 'run', '--config', json], env);
    const address = {port, ca: root, name: SITE};
    const health = () => clientOf(address).get('/health');
    await until(() => health().catch(() => undefined), 'Caddy').catch(() => assert.fail(output.stderr));
    return {...address, strays: deadEnd.strays};
}
