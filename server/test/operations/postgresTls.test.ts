import assert from 'node:assert/strict';
import {once} from 'node:events';
import {type AddressInfo, createServer, type Socket} from 'node:net';
import {test} from 'node:test';
import {TLSSocket} from 'node:tls';
import pg from 'pg';
import {connectionTo} from '../../src/db/postgresTls';
import {dataFolder} from '../../src/storage/dataFolder';
import {localIdentity} from '../../src/tls/localIdentity';
import {certificateNames} from '../../src/tls/names';
import {fails, scratch} from './support/command';

/** What the driver makes of our settings. Nothing is connected to. */
function transportFor(address: string) {
    const {ssl} = new pg.Client(connectionTo(`postgres://feed@${address}`));
    return ssl ? (Object(ssl).rejectUnauthorized === false ? 'unverified' : 'verified') : 'plain';
}

test('PostgreSQL on another machine gets verified TLS, unless its URL sets sslmode', () => {
    const expected = {
        'db.example.test/feed': 'verified',
        '192.0.2.7:6432/feed': 'verified',
        '[2001:db8::7]/feed': 'verified',
        '127.0.0.1.example.test/feed': 'verified',
        'localhost/feed?host=db.example.test': 'verified',
        'db.example.test/feed?sslmode=': 'verified',
        'db.example.test/feed?sslmode=disable': 'plain',
        'db.example.test/feed?sslmode=no-verify': 'unverified',
        'LocalHost/feed': 'plain',
        '127.0.1.1/feed': 'plain',
        '[::1]/feed': 'plain',
        '%2Frun%2Fpostgresql/feed': 'plain',
        'localhost/feed?host=/run/postgresql': 'plain',
        'localhost/feed?sslmode=verify-full': 'verified',
    };
    assert.deepEqual(Object.fromEntries(Object.keys(expected).map(url => [url, transportFor(url)])), expected);
});

test('a database with no TLS, or an unknown certificate, stops the start with what to do', async t => {
    const {cert, key} = await localIdentity(dataFolder(scratch()), certificateNames('127.0.0.1', []), new Date());
    const answers: Record<string, (socket: Socket) => unknown> = {
        'does not support SSL': socket => socket.end('N'),
        'issuer certificate'(socket) {
            socket.write('S');
            new TLSSocket(socket, {isServer: true, cert, key}).on('error', () => undefined).resume();
        },
    };
    for (const [reason, answer] of Object.entries(answers)) {
        const database = createServer(socket => socket.once('data', () => answer(socket))).listen(0, '127.0.0.1');
        t.after(() => database.close());
        await once(database, 'listening');
        // This spelling of loopback counts as another machine.
        const url = `postgres://feed@127.1:${(database.address() as AddressInfo).port}/feed`;
        await fails(['serve', '--database-url', url], [reason, 'sslrootcert=FILE', 'sslmode=disable']);
    }
});
