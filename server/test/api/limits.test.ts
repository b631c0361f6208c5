import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE_MS} from '@feed-erp/domain';
import {accepted, type Answer, clientOf, invalidAt, outcomes, refused, together} from '../support/client';
import {companyFields, type Line, newEmail, PASSWORD, testCompany} from '../support/company';
import {testServer, type TestServer} from '../support/server';

const server = await testServer();
const co = await testCompany(server);

const from = ({app}: TestServer, remoteAddress: string, headers = {}) =>
    clientOf(app, undefined, {remoteAddress, headers});

async function retryAfter(pending: Promise<Answer>) {
    await refused(pending, 'rate_limited');
    return Number((await pending).headers['retry-after']);
}

test('a body can be 256 KB', async () => {
    const padded = (bytes: number) => ({
        name: 'Annex',
        padding: 'x'.repeat(bytes - '{"name":"Annex","padding":""}'.length),
    });
    await accepted(co.admin.send('createWarehouse', padded(256 * 1024)));
    await refused(co.admin.send('createWarehouse', padded(256 * 1024 + 1)), 'too_large');
});

test('a document has 1 to 200 lines', async () => {
    const lines: Line[] = [];
    while (lines.length < 200) {
        lines.push([await co.addProduct(0, {name: `Feed ${200 - lines.length}`}), 1]);
    }
    for (const make of [co.receive, co.expect, co.book]) {
        await invalidAt(make([]), 'lines');
        await invalidAt(make([...lines, lines[0]!]), 'lines');
    }
    await accepted(co.receive(lines));
    const order = await co.reload(await accepted(co.book(lines)));
    assert.deepEqual(
        order.lines.map(line => line.productId),
        lines.map(([{id}]) => id),
    );
    assert.equal((await accepted(co.dispatch(order, lines))).lines.length, 200);
});

test('a text field has 200 characters, of any script, that both databases can store', async () => {
    const expanding = Array.from({length: 200}, (_, index) => String.fromCodePoint(0x3300 + ((index * 37) % 88))).join(
        '',
    );
    for (const name of ['🐄'.repeat(200), expanding]) {
        assert.equal((await co.addProduct(0, {name, sku: name})).name, name);
    }
    for (const name of ['x'.repeat(201), 'a\0b', '\ud800']) {
        await invalidAt(co.admin.send('createWarehouse', {name}), 'name');
    }
});

test('a quantity stops at 9,999,999.99, and an amount or total at 99,999,999,999.99', async () => {
    const feed = await co.addProduct('9999999.99', {price: '99999999999.99'});
    await invalidAt(co.receive([[feed, 10_000_000]]), 'lines.0.receivedQty');
    await invalidAt(
        co.receive([
            [feed, '9999999.99'],
            [feed, '0.01'],
        ]),
        'lines.1.receivedQty',
    );
    await invalidAt(co.admin.send('changeProduct', {id: feed.id, price: '100000000000'}), 'price');
    await invalidAt(co.book([[feed, '9999999.99']]), 'lines');
    const order = await accepted(co.book([[feed, 1]]));
    await invalidAt(co.pay(order, '100000000000'), 'amount');
    await accepted(co.pay(order, '99999999999.99'));
});

test('a page has 1 to 500 rows, and a cursor must come from its list', async () => {
    await accepted(co.admin.send('listOrders', {limit: 500}), 200);
    for (const limit of [0, 501, 1.5, 'many']) {
        await invalidAt(co.admin.send('listOrders', {limit}), 'limit');
    }
    const withNul = Buffer.from('["\\u0000","x"]').toString('base64url');
    for (const name of ['listOrders', 'listStock', 'listCustomers', 'listPayments', 'listReceipts'] as const) {
        await invalidAt(co.admin.send(name, {cursor: 'junk'}), 'cursor');
        await invalidAt(co.admin.send(name, {cursor: withNul}), 'cursor');
    }
});

test('a member has 600 requests a minute, and so has an address before sign-in', async t => {
    const limited = await testServer({rateLimit: undefined}, t);
    const {manager, admin} = await testCompany(limited);
    t.mock.timers.enable({apis: ['Date']});
    const visitor = from(limited, '192.0.2.1');
    for (const [ask, answer] of [
        [() => manager.send('getProfile'), 200],
        [() => visitor.send('signOut'), 'invalid_input'],
    ] as const) {
        assert.deepEqual(outcomes(await together<Answer>(600, ask)), {[answer]: 600});
        assert.equal(await retryAfter(ask()), 60);
        await accepted(admin.send('getProfile'), 200);
        t.mock.timers.tick(MINUTE_MS);
        assert.deepEqual(outcomes([await ask()]), {[answer]: 1});
    }
});

test('an address can create 20 companies an hour, unless the request limit is lifted', async t => {
    const limited = await testServer({rateLimit: 600}, t);
    const create = (on: TestServer, address: string) => from(on, address).send('createCompany', companyFields());
    assert.deepEqual(outcomes(await together(22, () => create(limited, '192.0.2.1'))), {201: 20, rate_limited: 2});
    assert.equal(await retryAfter(create(limited, '192.0.2.1')), 3600);
    await accepted(create(limited, '192.0.2.2'));
    limited.clock.advance(60 * MINUTE_MS);
    await accepted(create(limited, '192.0.2.1'));
    assert.deepEqual(outcomes(await together(21, () => create(server, '192.0.2.1'))), {201: 21});
});

test('10 wrong passwords lock one e-mail at one address for 15 minutes; right ones do not count', async t => {
    const own = await testServer({}, t);
    const {sales, admin} = await testCompany(own);
    const signIn = (password: string, {email} = sales.member, address = '2001:db8::1') =>
        from(own, address).send('signIn', {email, password});
    assert.deepEqual(outcomes(await together(12, () => signIn(PASSWORD))), {200: 12});
    assert.deepEqual(outcomes(await together(14, () => signIn('not this one'))), {
        unauthenticated: 10,
        rate_limited: 4,
    });
    own.clock.advance(5 * MINUTE_MS);
    assert.equal(await retryAfter(signIn(PASSWORD)), 600);
    await refused(signIn(PASSWORD, sales.member, '2001:db8::2'), 'rate_limited');
    await accepted(signIn(PASSWORD, sales.member, '192.0.2.9'), 200);
    await accepted(signIn(PASSWORD, admin.member), 200);
    own.clock.advance(10 * MINUTE_MS);
    await accepted(signIn(PASSWORD), 200);
});

test('10 wrong codes lock an address, which a forwarding header changes only behind a trusted proxy', async t => {
    for (const trustProxy of [false, true]) {
        const own = await testServer({trustProxy}, t);
        const {code} = await (await testCompany(own)).admin.run('createInvite', {email: newEmail(), role: 'sales'});
        const redeem = (typed: string, client: string) =>
            from(own, '192.0.2.1', {'x-forwarded-for': client}).send('redeemCode', {code: typed, password: PASSWORD});
        assert.deepEqual(outcomes(await together(11, () => redeem('WRONG', '198.51.100.1'))), {
            not_found: 10,
            rate_limited: 1,
        });
        assert.equal(await retryAfter(redeem(code, '198.51.100.1')), 900);
        assert.equal((await redeem(code, '198.51.100.2')).status, trustProxy ? 200 : 429);
    }
});
