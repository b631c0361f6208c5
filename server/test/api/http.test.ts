import assert from 'node:assert/strict';
import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {brotliCompressSync, gunzipSync} from 'node:zlib';
import {DAY_MS, ENDPOINTS} from '@feed-erp/domain';
import {sql} from 'kysely';
import {reportBackups} from '../../src/services/backups/status';
import {scratch} from '../operations/support/command';
import {accepted, refused} from '../support/client';
import {newEmail, PASSWORD, testCompany} from '../support/company';
import {testServer} from '../support/server';
import {listen} from '../support/socket';
import {dump} from '../support/store';

const server = await testServer();
const co = await testCompany(server);

function post(url: string, payload: string, type = 'application/json') {
    const headers = {authorization: `Bearer ${co.admin.accessToken}`, 'content-type': type};
    return server.app.inject({method: 'POST', url, headers, payload});
}

test('the OpenAPI document lists every route, with its input, its replies and its problems', async () => {
    const document = (await server.app.inject('/openapi.json')).json();
    for (const [name, endpoint] of Object.entries(ENDPOINTS)) {
        const operation = document.paths[endpoint.path.replace(':id', '{id}')][endpoint.method.toLowerCase()];
        assert.equal(operation.operationId, name);
        assert.equal('requestBody' in operation, 'body' in endpoint, name);
        assert.equal(operation.security.length, endpoint.action === 'public' ? 0 : 1);
        assert.equal(
            operation.responses['4XX'].content['application/problem+json'].schema.$ref,
            '#/components/schemas/Problem',
        );
    }
    const {requestBody, responses} = document.paths['/orders'].post;
    const {required, properties} = requestBody.content['application/json'].schema;
    assert.deepEqual(required.sort(), ['clientRequestId', 'customerId', 'lines', 'warehouseId']);
    assert.deepEqual(properties.lines.items.required, ['productId', 'quantity']);
    assert.ok(responses[201].content['application/json'].schema.properties.timeline);
    assert.ok(document.components.schemas.Problem.properties.shortages);
    assert.ok(document.paths['/orders'].get.parameters.some(({name}: {name: string}) => name === 'status'));
});

test('replies are never stored, and refusals are problem details', async () => {
    for (const url of ['/health', '/me', '/nowhere', '/orders/%zz', `/orders/${'x'.repeat(500)}`]) {
        const response = await server.app.inject(url);
        assert.equal(response.headers['cache-control'], 'no-store', url);
        assert.equal(String(response.headers['content-type']).includes('problem+json'), url !== '/health', url);
        assert.ok(response.statusCode < 500);
    }
    await refused(co.admin.send('getOrder', {id: 'not\0an id'}), 'not_found');
});

test('an empty body is an empty object, and any other that is not an object is refused', async () => {
    assert.equal((await post(`/members/${co.sales.member.id}/reset`, '')).statusCode, 200);
    for (const payload of ['{"name":', '[]', 'null', '7', '"Annex"']) {
        assert.equal((await post('/warehouses', payload)).json().detail, 'The request must be a JSON object.');
    }
    assert.equal((await post('/warehouses', 'name=Annex', 'application/x-www-form-urlencoded')).statusCode, 400);
});

test("a body that is too large is told its own route's limit", async () => {
    const detailOf = async (url: string) => (await post(url, ' '.repeat(300 * 1024))).json().detail;
    assert.equal(await detailOf('/warehouses'), 'This request can be 256 KB at most.');
    assert.equal(await detailOf('/auth/login'), 'This request can be 16 KB at most.');
});

test('backups are overdue after two days, and none are made unless something reports them', async t => {
    const own = await testServer({}, t);
    const {admin} = await testCompany(own);
    const quiet = {automatic: false, lastAt: null, overdue: false, failed: false};
    assert.deepEqual(await admin.run('getBackupStatus'), quiet);
    for (const [days, overdue] of [
        [1.9, false],
        [2.1, true],
    ] as const) {
        const lastAt = new Date(own.clock.now().getTime() - days * DAY_MS);
        reportBackups(own.store, {lastAt, failed: false});
        assert.deepEqual(await admin.run('getBackupStatus'), {
            ...quiet,
            automatic: true,
            lastAt: lastAt.toISOString(),
            overdue,
        });
    }
});

test('fields that a client may not set are ignored', async () => {
    const {id, companyId, outstanding} = await co.addCustomer({companyId: 'other', outstanding: 5});
    assert.deepEqual([companyId, outstanding], [co.admin.company.id, '0.00']);
    const payload = JSON.stringify({id, name: 'Annex'}).replace('{', '{"__proto__":{"active":false},');
    const warehouse = (await post('/warehouses', payload)).json();
    assert.deepEqual([warehouse.id === id, warehouse.active], [false, true]);
});

test('a failure halfway leaves nothing behind, and no token, code or password reaches the log', async t => {
    const lines: string[] = [];
    const logged = await testServer({logger: {level: 'trace', stream: {write: line => lines.push(line)}}}, t);
    const {admin, addProduct, book} = await testCompany(logged);
    const {code} = await admin.run('createInvite', {email: newEmail(), role: 'sales'});
    const feed = await addProduct(5);
    await listen(admin);
    await refused(logged.guest.send('signIn', {email: newEmail(), password: PASSWORD}), 'unauthenticated');
    await logged.app.inject(`/nowhere?token=${admin.accessToken}`);

    const before = await dump(logged.store);
    const rename = (from: string, to: string) =>
        sql`alter table ${sql.id(from)} rename to ${sql.id(to)}`.execute(logged.store.db);
    for (const [table, attempt] of [
        ['timelineEntries', () => book([[feed, 1]])],
        ['signIns', () => logged.guest.send('redeemCode', {code, password: PASSWORD})],
    ] as const) {
        await rename(table, 'hidden');
        assert.doesNotMatch((await refused(attempt(), 'internal')).detail, new RegExp(table));
        await rename('hidden', table);
    }
    assert.deepEqual(await dump(logged.store), before);
    await accepted(book([[feed, 1]]));

    assert.equal(lines.filter(line => line.includes('"level":50')).length, 2);
    assert.ok(!lines.some(line => /incoming request|request completed/.test(line)));
    for (const secret of [PASSWORD, code, admin.accessToken, admin.refreshToken, '$argon2']) {
        assert.ok(!lines.join().includes(secret));
    }
});

test('the browser build is served under a strict policy, cached by kind and precompressed', async t => {
    const folder = scratch();
    const webRoot = join(folder, 'web');
    mkdirSync(join(webRoot, 'assets'), {recursive: true});
    writeFileSync(join(folder, 'private.txt'), 'private');
    writeFileSync(join(webRoot, 'index.html'), '<title>Feed</title>');
    writeFileSync(join(webRoot, 'assets/app-1a2b.js'), 'run()');
    writeFileSync(join(webRoot, 'assets/app-1a2b.js.br'), brotliCompressSync('run()'));
    const {app} = await testServer({webRoot}, t);
    const get = (url: string) =>
        app.inject({url, headers: {host: 'feed.example.test:8443', 'accept-encoding': 'gzip, br'}});

    const page = await get('/');
    assert.deepEqual([page.body, page.headers['cache-control']], ['<title>Feed</title>', 'no-cache']);
    assert.match(
        String(page.headers['content-security-policy']),
        /script-src 'self';connect-src 'self' wss:\/\/feed.example.test:8443;/,
    );
    assert.equal(page.headers['strict-transport-security'], undefined);
    const {headers} = await get('/assets/app-1a2b.js');
    assert.deepEqual(
        [headers['content-encoding'], headers['cache-control']],
        ['br', 'public, max-age=31536000, immutable'],
    );
    for (const url of ['/assets/missing.js', '/..%2fprivate.txt', '/assets/', '/nowhere']) {
        assert.equal((await get(url)).json().code, 'not_found', url);
    }
    assert.equal((await get('/orders')).statusCode, 401);
});

test('a long list is compressed for a client that asks, and for no other', async () => {
    await Promise.all(Array.from({length: 30}, () => co.addProduct(0)));
    const get = (headers = {}) =>
        server.app.inject({url: '/products', headers: {authorization: `Bearer ${co.admin.accessToken}`, ...headers}});
    const [plain, packed] = [await get(), await get({'accept-encoding': 'gzip'})];
    assert.equal(String(gunzipSync(packed.rawPayload)), plain.body);
    assert.ok(packed.rawPayload.length < plain.rawPayload.length / 3);
});
