import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {existsSync, readdirSync, statSync, writeFileSync} from 'node:fs';
import {connect} from 'node:net';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import {freePort} from '../../../scripts/freePort';
import {companyFields} from '../support/company';
import {clientOf} from './support/client';
import {fails, scratch, serve, start} from './support/command';
import {engineUnderTest} from './support/engine';
import {listen} from './support/socket';
import {openShop} from './support/trade';

describe('serve', () => {
    test('keeps its data in ./data, for its owner alone, and listens on loopback only', async t => {
        const cwd = scratch();
        const server = await start(t, ['serve'], {cwd});
        await openShop(server);

        assert.match(server.banner, /serving at https:\/\/127\.0\.0\.1:\d+\nOnly this machine can reach it/);
        const made = readdirSync(cwd, {recursive: true}) as string[];
        assert.ok(made.includes('data/feed-erp.sqlite-wal') && made.includes('data/tls/intermediate.pem'));
        const openToOthers = made.filter(path => !statSync(join(cwd, path)).mode.toString(8).endsWith('00'));
        assert.deepEqual(openToOthers, []);
    });

    test('keeps data and sign-ins across a restart', async t => {
        const [data, engine] = [scratch(), await engineUnderTest()];
        const first = await serve(t, data, engine);
        const shop = await openShop(first);
        const order = await shop.at(first).post('/orders', shop.booking());
        await first.stop();

        const {port} = await serve(t, data, engine);
        assert.deepEqual(await shop.at({port, ca: first.ca}).get(`/orders/${order.id}`), order);
    });

    test('carries on when its terminal is closed', async t => {
        const server = await serve(t, scratch());
        process.kill(server.pid, 'SIGHUP');
        await openShop(server);
        assert.equal((await server.stop()).status, 0);
    });

    test('takes a query with the most ids that it allows', async t => {
        const server = await serve(t, scratch());
        const shop = await openShop(server);
        const ids = [shop.booking().customerId, ...Array.from({length: 499}, () => randomUUID())];
        assert.equal((await shop.at(server).list('/customers', {ids: ids.join()})).length, 1);
    });

    for (const signal of ['SIGTERM', 'SIGINT'] as const) {
        test(`stops cleanly on ${signal}, with a socket open and a client that has gone silent`, async t => {
            const data = scratch();
            const server = await serve(t, data);
            await listen(server, (await openShop(server)).accessToken);
            await once(
                connect(server.port, '127.0.0.1').on('error', () => undefined),
                'connect',
            );

            const {status, stderr} = await server.stop(signal);

            assert.deepEqual({status, stderr}, {status: 0, stderr: ''});
            const left = readdirSync(data).filter(name => name !== 'backups');
            assert.deepEqual(left, ['feed-erp.sqlite', 'server.lock', 'tls', 'uses-sqlite.txt']);
        });
    }
});

describe('settings', () => {
    const signUp = async server => (await clientOf(server).send('POST', '/companies', companyFields())).status;

    test('come from variables, and an option wins over its variable', async t => {
        const data = join(scratch(), 'from/variable');
        const env = {FEED_DATA: data, FEED_NO_SIGNUP: 'true', FEED_PORT: 'overridden'};
        assert.equal(await signUp(await start(t, ['serve'], {env})), 403);
        assert.ok(existsSync(join(data, 'feed-erp.sqlite')));
    });

    test('read an empty variable as unset, and "false" as false', async t => {
        const env = {FEED_HOST: '', FEED_DATABASE_URL: '', FEED_NO_SIGNUP: 'false'};
        const server = await start(t, ['serve'], {env});
        assert.match(server.banner, /Only this machine/);
        assert.equal(await signUp(server), 201);
    });

    for (const [flags, statuses] of [
        [[], [201, 403]],
        [['--signup'], [201, 201]],
        [['--no-signup'], [403, 403]],
        [
            ['--no-signup', '--signup'],
            [403, 403],
        ],
    ] as const) {
        test(`with [${flags}], two new companies are answered ${statuses}`, async t => {
            const server = await start(t, ['serve', ...flags]);
            assert.deepEqual([await signUp(server), await signUp(server)], statuses);
        });
    }

    test('an empty TZ makes a company that can tell the day', async t => {
        const server = await serve(t, scratch(), [], {env: {TZ: ''}});
        const {company, accessToken} = await clientOf(server).post('/companies', {
            ...companyFields(),
            timeZone: undefined,
        });
        assert.equal(company.timeZone, 'UTC');
        assert.equal((await clientOf(server, accessToken).get('/dashboard')).ordersToday, 0);
    });

    for (const [option, value] of [
        ['--port', '65536'],
        ['--port', 'https'],
        ['--rate-limit', '-1'],
        ['--rate-limit', '1.5'],
        ['--host', ''],
        ['--data', ''],
        ['--names', 'https://feed.example.test'],
        ['--trust-proxy', 'true'],
        ['--trust-proxy', '0.0.0.0/0'],
        ['--database-url', 'mysql://127.0.0.1/feed'],
    ]) {
        test(`refuse ${option} "${value}" before making any file`, async () => {
            const cwd = scratch();
            await fails(['serve', `${option}=${value}`], [`${option} must`], {cwd});
            assert.deepEqual(readdirSync(cwd), []);
        });
    }

    test('name the variable that is wrong', () => fails(['serve'], ['FEED_PORT must'], {env: {FEED_PORT: 'x'}}));
});

describe('limits by address', () => {
    /** Whether each request in turn got through a limit of one a minute. */
    async function admitted(server, forwardedFor: string[]) {
        const outcomes: boolean[] = [];
        for (const addresses of forwardedFor) {
            const client = clientOf(server, undefined, {headers: {'x-forwarded-for': addresses}});
            outcomes.push((await client.send('GET', '/me')).status !== 429);
        }
        return outcomes;
    }

    test('ignore X-Forwarded-For by default, and from a peer that is not the proxy', async t => {
        for (const trust of [[], ['--trust-proxy', '127.0.0.2']]) {
            const server = await start(t, ['serve', '--rate-limit', '1', ...trust]);
            assert.deepEqual(await admitted(server, ['192.0.2.1', '192.0.2.2']), [true, false]);
        }
    });

    test('behind a trusted proxy, count the address that the proxy added and not one that the client sent', async t => {
        const server = await start(t, ['serve', '--rate-limit', '1', '--trust-proxy', '127.0.0.0/8,::1']);
        const outcomes = await admitted(server, ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1']);
        assert.deepEqual(outcomes, [true, true, false]);
    });
});

describe('a start that fails says why in one line', () => {
    test('a port in use', async t => {
        const {port} = await serve(t, scratch());
        await fails(['serve', '--port', String(port)], [`port ${port}`, 'already in use']);
    });

    test('a folder that cannot be written', async () => {
        const file = join(scratch(), 'a-file');
        writeFileSync(file, '');
        await fails(['serve', '--data', join(file, 'data')], ['Cannot write to the data folder', file]);
    });

    test('a file that is not a database', async () => {
        const data = scratch();
        writeFileSync(join(data, 'feed-erp.sqlite'), 'Not a database. '.repeat(100));
        await fails(['serve', '--data', data], ['feed-erp.sqlite', 'not a database']);
    });

    test('a database that cannot be reached, without its password', async () => {
        const address = `127.0.0.1:${await freePort()}/feed`;
        const url = `postgres://feed:s3cret@${address}?password=s3cret`;
        const message = await fails(['serve', '--database-url', url], [address, 'connection refused']);
        assert.doesNotMatch(message, /s3cret/);
    });

    test('a mistyped option or a malformed URL, without the password in it', async () => {
        const url = 'postgres://feed:s3c/ret@127.0.0.1:x/feed';
        assert.doesNotMatch(await fails(['serve', `--postgres=${url}`], ['unknown option']), /s3c/);
        assert.doesNotMatch(await fails(['serve', `--database-url=${url}`], ['must look like']), /s3c/);
    });
});
