// These need caddy, pebble and systemd, so `npm run test:deploy` runs them and `npm test` does not.
import assert from 'node:assert/strict';
import {readFileSync, symlinkSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {dataFolder} from '../../src/storage/dataFolder';
import {companyFields, PASSWORD} from '../support/company';
import {SITE, startCaddy} from './support/caddy';
import {clientOf} from './support/client';
import {BUILT_COMMAND, launch, REPOSITORY, scratch, start} from './support/command';
import {listen} from './support/socket';
import {openShop} from './support/trade';

const UNIT = join(REPOSITORY, 'deploy/feed-erp.service');

/** The unit's command with the unit's settings, but on a scratch folder. */
function startAsTheUnitSays(t, data: string) {
    const valuesOf = (key: string) =>
        [...readFileSync(UNIT, 'utf8').matchAll(new RegExp(`^${key}=(.+)`, 'gm'))].map(([, value]) => value);
    const programs = scratch();
    symlinkSync(BUILT_COMMAND[1], join(programs, 'feed-erp'));
    const settings = Object.fromEntries(valuesOf('Environment').map(setting => setting.split('=')));
    const env = {...settings, FEED_DATA: data, PATH: `${programs}:${process.env.PATH}`};
    return start(t, [], {command: valuesOf('ExecStart')[0].split(' '), env});
}

test('systemd finds no fault in the unit', async () => {
    const {status, stderr} = await launch(['verify', UNIT], {command: ['systemd-analyze']}).ended;
    assert.equal(status, 0, stderr);
    assert.doesNotMatch(stderr, /feed-erp/);
});

test('behind the Caddyfile, for a phone that trusts only the public authority', {timeout: 180_000}, async t => {
    const data = scratch();
    const server = await startAsTheUnitSays(t, data);
    const site = await startCaddy(t, {port: server.port, caFile: dataFolder(data).authority});

    await t.test('the first company cannot be created from outside', async () => {
        assert.match(server.banner, /Only this machine can reach it/);
        for (const path of ['/companies', '/companies?a', '/companies#a', '/%63ompanies']) {
            const {status, body} = await clientOf(site).send('POST', path, companyFields());
            assert.deepEqual([status, body.code], [403, 'forbidden'], path);
        }
    });
    const shop = await openShop(server);
    const admin = shop.at(site);

    await t.test('the app is served, and may open its socket', async () => {
        const {status, headers} = await clientOf(site).send('GET', '/');
        assert.equal(status, 200);
        assert.ok(headers['content-security-policy']!.includes(`wss://${SITE}`));
    });

    await t.test('a booking goes over the socket, and is announced there', async () => {
        const socket = await listen(site, shop.accessToken);
        socket.send({
            type: 'request',
            id: 1,
            method: 'POST',
            path: '/orders',
            token: shop.accessToken,
            body: shop.booking(),
        });
        await socket.hears({type: 'reply', status: 201});
        const {id} = await admin.post('/orders', shop.booking());
        await socket.hears({type: 'order.changed', id});
    });

    await t.test('an import of nearly the largest size is saved', async () => {
        const rows = Array.from(
            {length: 2000},
            (_, row) => `Dealer ${row},${9_000_000_000 + row},Testpur,${'x'.repeat(2400)}`,
        );
        const file = Buffer.from(['Name,Phone,Town,Filler', ...rows].join('\n')).toString('base64');
        await admin.post('/imports/customers', {file});
        assert.equal((await admin.list('/customers')).length, 2001);
    });

    await t.test("wrong passwords count against the client's own address, whatever it claims", async () => {
        const signInFrom = async (localAddress: string, password: string, claim: string) => {
            const client = clientOf(site, undefined, {localAddress, headers: {'x-forwarded-for': claim}});
            return (await client.send('POST', '/auth/login', {email: shop.email, password})).status;
        };
        for (let count = 0; count < 10; count++) {
            assert.equal(await signInFrom('127.0.0.2', 'not the password', `192.0.2.${count}`), 401);
        }
        assert.equal(await signInFrom('127.0.0.2', PASSWORD, '127.0.0.3'), 429);
        assert.equal(await signInFrom('127.0.0.3', PASSWORD, '127.0.0.2'), 200);
    });

    assert.deepEqual(site.strays, []);
});
