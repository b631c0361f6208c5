import assert from 'node:assert/strict';
import {createPrivateKey, generateKeyPairSync, X509Certificate} from 'node:crypto';
import {once} from 'node:events';
import {existsSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import type {AddressInfo} from 'node:net';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {connect, createServer} from 'node:tls';
import {DAY_MS} from '@feed-erp/domain';
import {type DataFolder, dataFolder} from '../../src/storage/dataFolder';
import {issueServer} from '../../src/tls/issue';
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
        assert.ok((await shownBy({...server, ca: authority!.toString()})).verify(authority!.publicKey));

        await server.stop();
        rmSync(folder.authorityKey);
        await fails(['serve', '--data', folder.root], ['ca-key.pem is missing']);
    });
});

describe("a new authority's limits", () => {
    /** Whether a client that trusts the folder's authority accepts a certificate made with its key for `name`. */
    async function vouchesFor({authority, authorityKey}: DataFolder, name: string) {
        const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
        const cert = await issueServer(privateKey, [name], createPrivateKey(readFileSync(authorityKey)), new Date());
        const server = createServer({cert, key: privateKey.export({type: 'pkcs8', format: 'pem'})});
        await once(server.listen(0, '127.0.0.1'), 'listening');
        const {port} = server.address() as AddressInfo;
        const socket = connect({
            host: '127.0.0.1',
            port,
            ca: readFileSync(authority),
            checkServerIdentity: () => undefined,
        });
        const accepted = await once(socket, 'secureConnect').then(
            () => true,
            error => {
                assert.match(error.message, /subtree violation/);
                return false;
            },
        );
        socket.destroy();
        server.close();
        return accepted;
    }

    test('are private addresses and the names that it was made with, also once it is renewed', async () => {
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
        await localIdentity(folder, namesOf(own), inDays(-21 * 365));

        const {leftOut} = await localIdentity(folder, namesOf([...inside, ...outside]), new Date());

        assert.deepEqual(leftOut, outside);
        for (const name of [...inside, ...outside]) {
            assert.equal(await vouchesFor(folder, name), inside.includes(name), name);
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

    test('are not put on an authority that phones already trust', async t => {
        const data = await restored(join(FIXTURES, '0.1.0/backup.tar.gz'));
        const trusted = readFileSync(dataFolder(data).authority, 'utf8');
        const server = await serve(t, data, ['--names', 'feed.example.test']);
        assert.equal(server.ca, trusted);
        await shownBy(server, 'feed.example.test');
    });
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
        const [{pem, authorityKey, root}, expired] = [await issuedElsewhere(), await issuedElsewhere(inDays(-400))];
        const [junk, absent] = [join(root, 'junk.pem'), join(root, 'absent.pem')];
        writeFileSync(junk, 'Not PEM');

        await fails(['serve', '--cert', pem], ['--cert and --key']);
        await fails(['serve', '--cert', absent, '--key', pem], [absent, 'no such file']);
        await fails(['serve', '--cert', junk, '--key', pem], [junk, 'not a PEM certificate']);
        await fails(['serve', '--cert', pem, '--key', junk], [junk, 'PEM key']);
        await fails(['serve', '--cert', pem, '--key', authorityKey], [authorityKey, 'does not belong']);
        await fails(['serve', '--cert', expired.pem, '--key', expired.pem], [expired.pem, 'valid only from']);
    });
});
