import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {createPrivateKey, X509Certificate} from 'node:crypto';
import {once} from 'node:events';
import {existsSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import type {AddressInfo} from 'node:net';
import {basename, join} from 'node:path';
import {describe, test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {connect, createServer} from 'node:tls';
import {DAY_MS} from '@feed-erp/domain';
import {filesUnder} from '../../../scripts/files';
import {dataFolder} from '../../src/storage/dataFolder';
import {newKey, pemOf} from '../../src/tls/identity';
import {issueAuthority, issueServer} from '../../src/tls/issue';
import {localIdentity} from '../../src/tls/localIdentity';
import {addressesOf, certificateNames} from '../../src/tls/names';
import {keepRenewed} from '../../src/tls/renewal';
import {type Address, clientOf} from './support/client';
import {fails, scratch, serve} from './support/command';
import {FIXTURES, restored} from './support/folders';

const namesOf = (wanted: string[]) => ({given: [], wanted, foreseen: wanted});
const NAMES = namesOf(['127.0.0.1', 'localhost']);
const inDays = days => new Date(Date.now() + days * DAY_MS);

/** The certificate that a client sees once it has accepted it for `servername`. */
async function shownBy({port, ca}: Address, servername = 'localhost') {
    const socket = connect({host: '127.0.0.1', port, ca, servername});
    await once(socket, 'secureConnect');
    const certificate = socket.getPeerX509Certificate()!;
    socket.destroy();
    return certificate;
}

const openssl = (...args: string[]) => spawnSync('openssl', args, {encoding: 'utf8'});

function fileOf(text: string) {
    const file = join(scratch(), 'file');
    writeFileSync(file, text);
    return file;
}

/** OK, or OpenSSL's first reason to refuse `leaf`. */
function verdictOn(leaf: string, chain: string, root: string) {
    const {status, stderr} = openssl('verify', '-trusted', fileOf(root), '-untrusted', fileOf(chain), fileOf(leaf));
    return status === 0 ? 'OK' : (/lookup: (.+)/.exec(stderr)?.[1] ?? stderr);
}

describe('the local authority', () => {
    test('is printed with its fingerprint, and can be downloaded without its key', async t => {
        const server = await serve(t, scratch());
        const {headers, body} = await clientOf(server).send('GET', '/ca.crt');

        assert.equal(headers['content-type'], 'application/x-x509-ca-cert');
        assert.equal(body, server.ca);
        assert.doesNotMatch(body, /PRIVATE/);
        assert.ok(server.banner.includes(new X509Certificate(body).fingerprint256));
    });

    test('issues what iOS asks for', async t => {
        const server = await serve(t, scratch());
        const [leaf, authority] = [await shownBy(server), new X509Certificate(server.ca!)];
        const ecdsaWithSha256 = Buffer.from('2a8648ce3d040302', 'hex');

        assert.deepEqual([authority.ca, leaf.ca], [true, false]);
        assert.match(authority.subject, /^CN=\S/);
        assert.deepEqual(leaf.keyUsage, ['1.3.6.1.5.5.7.3.1']);
        assert.ok(leaf.raw.includes(ecdsaWithSha256));
        assert.ok(Date.parse(leaf.validTo) - Date.parse(leaf.validFrom) <= 825 * DAY_MS);
    });

    test('keeps its certificate across a restart, and issues another when the names change', async t => {
        const data = scratch();
        const first = await serve(t, data);
        const {serialNumber} = await shownBy(first);
        await assert.rejects(shownBy(first, 'feed.example.test'), {code: 'ERR_TLS_CERT_ALTNAME_INVALID'});
        await first.stop();

        const second = await serve(t, data);
        assert.equal((await shownBy(second)).serialNumber, serialNumber);
        await second.stop();

        const {port} = await serve(t, data, ['--names', '192.168.7.7, 100.64.0.9']);
        const renamed = await shownBy({port, ca: first.ca});
        assert.equal(renamed.checkIP('192.168.7.7'), '192.168.7.7');
    });

    test('names the addresses of a server that listens on every interface', () => {
        const names = certificateNames('0.0.0.0', []).wanted;
        assert.ok(addressesOf('0.0.0.0').every(address => names.includes(address)));
        assert.ok(!names.includes('0.0.0.0'));
    });

    test('renews in the last month, and not before', async () => {
        const folder = dataFolder(scratch());
        const first = await localIdentity(folder, NAMES, inDays(0));
        assert.equal((await localIdentity(folder, NAMES, inDays(360))).cert, first.cert);

        const renewed = await localIdentity(folder, NAMES, inDays(370));
        assert.ok(new Date(new X509Certificate(renewed.cert).validTo) > inDays(760));
        assert.equal(renewed.authority!.fingerprint256, first.authority!.fingerprint256);
    });

    test('stays trusted if ca.pem is lost, and is never silently replaced if its key is', async t => {
        const folder = dataFolder(scratch());
        const {authority} = await localIdentity(folder, certificateNames('127.0.0.1', []), new Date());
        rmSync(folder.authority);
        rmSync(folder.serverCertificate);
        const server = await serve(t, folder.root);
        assert.equal(server.ca, authority!.toString());
        await shownBy(server);

        await server.stop();
        rmSync(folder.intermediate);
        await fails(['serve', '--data', folder.root], ['intermediate.pem', 'is missing']);
    });

    test('is replaced once the clock is set, if it was made before that', async () => {
        const folder = dataFolder(scratch());
        const rootAt = async (time: Date) => (await localIdentity(folder, NAMES, time)).authority!.toString();
        const unset = await rootAt(new Date(0));
        assert.equal(await rootAt(new Date(DAY_MS)), unset);

        const set = await rootAt(new Date());
        assert.notEqual(set, unset);
        assert.equal(readFileSync(folder.authority, 'utf8'), set);
        const served = readFileSync(folder.serverCertificate, 'utf8');
        assert.equal(verdictOn(served, served, set), 'OK');
        for (const time of [new Date(0), inDays(30 * 365), new Date()]) {
            assert.equal(await rootAt(time), set);
        }
    });

    test('holds if it was made by a clock that was ahead', async () => {
        const folder = dataFolder(scratch());
        const {authority} = await localIdentity(folder, NAMES, inDays(900));
        const {cert} = await localIdentity(folder, NAMES, new Date());
        assert.equal(verdictOn(cert, cert, authority!.toString()), 'OK');
    });
});

describe("a new authority's limits", () => {
    const madeWith = (pem: string, name: string) => issueServer(newKey(), [name], createPrivateKey(pem), new Date());

    /** The root as Android takes it: its name and key, with no constraints. Nobody checks a root's own signature. */
    function withoutConstraints(root: string) {
        const extensions = fileOf('basicConstraints = critical, CA:true\nauthorityKeyIdentifier = none');
        const {subject, publicKey} = new X509Certificate(root);
        const key = fileOf(publicKey.export({type: 'spki', format: 'pem'}) as string);
        const fields = ['-subj', `/${subject}`, '-force_pubkey', key, '-extfile', extensions];
        return openssl('x509', '-new', '-key', fileOf(pemOf(newKey())), ...fields).stdout;
    }

    test("hold for every key that the server stores, even with the root's own ignored", async t => {
        const data = scratch();
        const server = await serve(t, data);
        await server.stop();
        const root = withoutConstraints(server.ca!);
        const verdicts = {};
        const files = filesUnder(data).map(file => [basename(file), readFileSync(file, 'latin1')]);
        const withKeys = files.filter(([, text]) => text.includes('PRIVATE KEY'));
        const chain = withKeys.map(([, pem]) => pem).join('');
        for (const [name, pem] of withKeys) {
            const deputyKey = newKey();
            const deputy = await issueAuthority(deputyKey, new Date(), undefined, createPrivateKey(pem));
            verdicts[name] = [
                verdictOn(await madeWith(pem, 'localhost'), chain, root),
                verdictOn(await madeWith(pem, 'bank.example'), chain, root),
                verdictOn(await madeWith(pemOf(deputyKey), 'bank.example'), deputy + chain, root),
            ];
        }
        assert.deepEqual(verdicts, {
            'intermediate.pem': ['OK', 'permitted subtree violation', 'path length constraint exceeded'],
            'server.pem': Array(3).fill('unable to get local issuer certificate'),
        });

        const {serverCertificate} = dataFolder(data);
        const underLeaf = openssl(
            'req',
            '-x509',
            '-subj',
            '/CN=bank.example',
            '-key',
            fileOf(pemOf(newKey())),
            '-CA',
            serverCertificate,
        );
        assert.equal(verdictOn(underLeaf.stdout, chain, root), 'invalid CA certificate');
    });

    test('are private addresses and the names that it was made with', async () => {
        const folder = dataFolder(scratch());
        const own = ['localhost', 'shop', 'feed.example.test', '192.0.2.7', '2001:db8::7'];
        const inside = [...own, '10.1.2.3', '172.31.0.1', '192.168.1.9', '100.127.0.1', '127.0.0.1', '::1', 'fd00::9'];
        const outside = [
            'bank.example',
            'example.test',
            'bank.shop',
            '192.0.2.8',
            '172.32.0.1',
            '100.128.0.1',
            '2001:db8::8',
        ];
        await localIdentity(folder, namesOf(own), inDays(-2 * 365));

        const {leftOut} = await localIdentity(folder, namesOf([...inside, ...outside]), new Date());

        assert.deepEqual(leftOut, outside);
        const [pem, root] = [folder.intermediate, folder.authority].map(file => readFileSync(file, 'utf8'));
        for (const name of [...inside, ...outside]) {
            assert.match(
                verdictOn(await madeWith(pem, name), pem, root),
                inside.includes(name) ? /^OK$/ : /subtree violation/,
                name,
            );
        }
    });

    test('leave a name that the machine has gained out of the certificate, with a warning', async t => {
        const folder = dataFolder(scratch());
        await localIdentity(folder, NAMES, new Date());
        rmSync(folder.serverCertificate);
        const server = await serve(t, folder.root);
        const gained = certificateNames('127.0.0.1', []).wanted.find(name => name.endsWith('.local'))!;

        assert.equal((await shownBy(server)).checkHost(gained), undefined);
        assert.match((await server.stop()).stderr, new RegExp(`leaves out .*${gained}`));
    });

    test('stop a start whose --names are beyond them, and say what to do', async t => {
        const data = scratch();
        const first = await serve(t, data, ['--names', 'Feed.example.test']);
        await shownBy(first, 'feed.example.test');
        await first.stop();
        await fails(
            ['serve', '--data', data, '--names', 'feed.example.test,other.example.test'],
            ['vouch for other.example.test,', 'delete'],
        );
    });

    for (const [release, name] of [
        ['0.1.0', 'feed.example.test'],
        ['0.2.0', 'localhost'],
    ]) {
        test(`are not put on an authority of ${release}, which phones already trust`, async t => {
            const data = await restored(join(FIXTURES, release, 'backup.tar.gz'));
            const trusted = readFileSync(dataFolder(data).authority, 'utf8');
            const server = await serve(t, data, ['--names', name]);
            assert.equal(server.ca, trusted);
            await shownBy(server, name);
        });
    }
});

test('a running server takes up a renewed certificate, and keeps the old one while renewal fails', async t => {
    const folder = dataFolder(scratch());
    const ageing = await localIdentity(folder, NAMES, inDays(-380));
    const server = createServer(ageing).listen(0, '127.0.0.1');
    t.after(() => server.close());
    await once(server, 'listening');
    const address = {port: (server.address() as AddressInfo).port, ca: ageing.authority!.toString()};
    const daysLeft = async () => Math.round((Date.parse((await shownBy(address)).validTo) - Date.now()) / DAY_MS);

    t.mock.timers.enable({apis: ['setInterval']});
    const [load, report] = [t.mock.fn(() => localIdentity(folder, NAMES, new Date())), t.mock.fn()];
    const aMinutePasses = async () => {
        t.mock.timers.tick(60_000);
        await Promise.allSettled([load.mock.calls.at(-1)!.result]);
        await nextTurn();
    };
    load.mock.mockImplementationOnce(() => Promise.reject(new Error('disk full')));
    keepRenewed(server, ageing, load, {error: report, warn: report});

    await aMinutePasses();
    assert.deepEqual([report.mock.callCount(), await daysLeft()], [1, 16]);
    await aMinutePasses();
    assert.deepEqual([report.mock.callCount(), await daysLeft()], [1, 396]);
});

describe("the operator's own certificate", () => {
    async function issuedElsewhere(when = new Date()) {
        const folder = dataFolder(scratch());
        await localIdentity(folder, NAMES, when);
        return {...folder, pem: folder.serverCertificate};
    }

    test('is served, with no local authority made or offered', async t => {
        const [data, {pem, authority}] = [scratch(), await issuedElsewhere()];
        const {port, banner} = await serve(t, data, ['--cert', pem, '--key', pem]);

        const client = clientOf({port, ca: readFileSync(authority, 'utf8')});
        assert.equal((await client.send('GET', '/ca.crt')).status, 404);
        assert.doesNotMatch(banner, /SHA-256/);
        assert.ok(!existsSync(join(data, 'tls')));
    });

    test('is refused by name when no client could accept it', async () => {
        const [{pem, intermediate, root}, expired] = [await issuedElsewhere(), await issuedElsewhere(inDays(-400))];
        const [junk, absent] = [join(root, 'junk.pem'), join(root, 'absent.pem')];
        writeFileSync(junk, 'Not PEM');

        await fails(['serve', '--cert', pem], ['--cert and --key']);
        await fails(['serve', '--cert', absent, '--key', pem], [absent, 'no such file']);
        await fails(['serve', '--cert', junk, '--key', pem], [junk, 'not a PEM certificate']);
        await fails(['serve', '--cert', pem, '--key', junk], [junk, 'PEM key']);
        await fails(['serve', '--cert', pem, '--key', intermediate], [intermediate, 'does not belong']);
        await fails(['serve', '--cert', expired.pem, '--key', expired.pem], [expired.pem, 'valid only from']);
    });
});
