import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {DAY_MS, MINUTE_MS} from '@feed-erp/domain';
import {accepted, refused, userOf} from '../support/client';
import {newEmail, PASSWORD, testCompany} from '../support/company';
import {testServer} from '../support/server';
import {drain, listen, type Listener, openSocket} from '../support/socket';

const server = await testServer();
const {app, guest, clock} = server;

const typesOf = (heard: {type: string}[][]) => heard.map(events => events.map(event => event.type).sort());

/** Returns once the server has dealt with all that the client sent before. */
async function roundTrip({socket}: Listener) {
    socket.ping();
    await once(socket, 'pong');
}

test('a booking reaches those who may read it, with ids only, and a refusal reaches nobody', async () => {
    const [co, other] = [await testCompany(server), await testCompany(server)];
    const [feed, neighbour] = [await co.addProduct(10), await co.hire('warehouse', await co.addWarehouse())];
    const listeners = await Promise.all([co.admin, co.sales, co.manager, neighbour].map(user => listen(user)));
    const outsider = await listen(other.admin);
    await drain(co.admin, ...listeners);

    await refused(co.book([[feed, 11]]), 'insufficient_stock');
    const {id, warehouseId, clientRequestId} = await accepted(co.book([[feed, 10]]));
    await accepted(co.book([[feed, 10]], {clientRequestId}), 200);
    const events = [
        {type: 'stock.changed', warehouseId},
        {type: 'order.changed', id, warehouseId},
    ];
    assert.deepEqual(await drain(co.admin, ...listeners), [events, events, events, []]);
    assert.deepEqual(await drain(other.admin, outsider), [[]]);
});

test('each kind of change has its events and its audience', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const listeners = await Promise.all([co.admin, co.sales, co.manager].map(user => listen(user)));
    const [ORDER, STOCK, RECEIPT, CUSTOMER, TEAM] = ['order', 'stock', 'receipt', 'customer', 'team'].map(
        kind => `${kind}.changed`,
    );
    const toAll = (...types: unknown[]) => [types, types, types];
    const cases: [() => Promise<unknown>, unknown[][]][] = [
        [() => co.pay(order, 1), toAll(ORDER)],
        [() => co.dispatch(order, [[feed, 1]]), toAll(ORDER, STOCK)],
        [() => co.adjust(feed, 1), toAll(STOCK)],
        [() => co.expect([[feed, 1]]), [[RECEIPT, STOCK], [STOCK], [RECEIPT, STOCK]]],
        [() => co.receive([[feed, 1]]), [[RECEIPT, STOCK], [STOCK], [RECEIPT, STOCK]]],
        [() => co.addCustomer(), [[CUSTOMER], [CUSTOMER], []]],
        [
            () => co.sales.run('changeCustomer', {id: co.customerId, name: 'New'}),
            [[CUSTOMER, ORDER], [CUSTOMER, ORDER], [ORDER]],
        ],
        [() => co.close(order), toAll(ORDER, STOCK)],
        [() => co.addProduct(0), toAll('product.changed')],
        [() => co.addWarehouse(), toAll(TEAM)],
        [() => co.admin.run('createInvite', {email: newEmail(), role: 'sales'}), [[TEAM], [], []]],
        [() => co.admin.run('changeMember', {id: co.sales.member.id, role: 'sales'}), [[TEAM], [TEAM], []]],
    ];
    await drain(co.admin, ...listeners);
    for (const [act, expected] of cases) {
        await act();
        assert.deepEqual(typesOf(await drain(co.admin, ...listeners)), expected, String(act));
    }
});

test("an open socket's audience follows a change of warehouse or role at once", async () => {
    const co = await testCompany(server);
    const [feed, warehouseId] = [await co.addProduct(10), await co.addWarehouse()];
    const listener = await listen(co.manager);
    const heardAfter = async (change: object) => {
        await drain(co.admin, listener);
        await co.admin.run('changeMember', {id: co.manager.member.id, ...change});
        await accepted(co.adjust(feed, 1));
        await co.addCustomer();
        return typesOf(await drain(co.admin, listener))[0];
    };
    assert.deepEqual(await heardAfter({warehouseId}), ['team.changed']);
    assert.deepEqual(await heardAfter({role: 'sales'}), ['customer.changed', 'stock.changed', 'team.changed']);
});

test('deactivation, a redeemed reset code and sign-out each close the socket with 4401', async () => {
    const {admin, sales, manager} = await testCompany(server);
    const second = userOf(app, await guest.run('signIn', {email: admin.member.email, password: PASSWORD}));
    const [deactivated, reset, signedOut, kept] = await Promise.all([
        listen(sales),
        listen(manager),
        listen(second),
        listen(admin),
    ]);
    await admin.run('changeMember', {id: sales.member.id, active: false});
    await guest.run('redeemCode', {
        ...(await admin.run('issueResetCode', {id: manager.member.id})),
        password: PASSWORD,
    });
    await guest.run('signOut', second);
    assert.deepEqual(await Promise.all([deactivated.closed, reset.closed, signedOut.closed]), [4401, 4401, 4401]);
    await drain(admin, kept);

    const returning = await openSocket(app);
    returning.authenticate(second.accessToken);
    assert.deepEqual([await returning.closed, returning.heard], [4401, []]);
});

test('anything but a good access token as the first message closes with 4401', async () => {
    const {admin} = await testCompany(server);
    for (const message of [
        '',
        '{',
        'null',
        '{"type":"auth"}',
        JSON.stringify({type: 'auth', token: admin.refreshToken}),
    ]) {
        const {socket, closed} = await openSocket(app);
        socket.send(message);
        assert.equal(await closed, 4401);
    }
});

test('a message that is too large closes the socket', async () => {
    const {socket, closed} = await openSocket(app);
    socket.send('x'.repeat(256 * 1024 + 1));
    assert.ok([1006, 1009].includes(await closed));
});

test('a socket that does not sign in within 5 seconds is closed', async t => {
    t.mock.timers.enable({apis: ['setTimeout']});
    const listener = await openSocket(app);
    t.mock.timers.tick(4999);
    await roundTrip(listener);
    t.mock.timers.tick(1);
    t.mock.timers.reset();
    assert.equal(await listener.closed, 4401);
});

test('a ping from the client is answered with one', async () => {
    const listener = await listen((await testCompany(server)).admin);
    listener.socket.send('{"type":"ping"}');
    await roundTrip(listener);
    assert.deepEqual(listener.heard, [{type: 'ping'}]);
});

test('a socket is pinged every 15 seconds, and dropped if it stops answering', async t => {
    const {admin} = await testCompany(server);
    t.mock.timers.enable({apis: ['setInterval']});
    const [alive, silent] = [await listen(admin), await listen(admin, {autoPong: false})];
    for (let beat = 0; beat < 2; beat += 1) {
        t.mock.timers.tick(15_000);
        await alive.takeUntil(message => message.type === 'ping');
        await roundTrip(alive);
    }
    assert.equal(await silent.closed, 1006);
    alive.socket.close();
    await alive.closed;
});

test('a socket outlives its access token, but not its sign-in', async t => {
    const {admin, sales} = await testCompany(server);
    t.mock.timers.enable({apis: ['setInterval']});
    const [renewing, lapsing] = [await listen(admin), await listen(sales)];
    clock.advance(29 * DAY_MS);
    const renewed = await guest.run('refresh', admin);
    await drain(userOf(app, renewed), renewing, lapsing);

    clock.advance(DAY_MS + MINUTE_MS);
    t.mock.timers.tick(15_000);
    assert.equal(await lapsing.closed, 4401);
    await renewing.takeUntil(message => message.type === 'team.changed');
    await drain(userOf(app, await guest.run('refresh', renewed)), renewing);
});

test('a socket that stops reading is dropped, and others carry on', async t => {
    const {admin} = await testCompany(server);
    const stalled = await listen(admin);
    const serverEnd = [...app.websocketServer.clients].at(-1)!;
    const reading = await listen(admin);
    // The system's own buffers would swallow megabytes of events first.
    t.mock.getter(serverEnd, 'bufferedAmount', () => 1024 * 1024);
    await drain(admin, reading);
    assert.equal(await stalled.closed, 1006);
});

test('a socket can be injected, with no network, under the request limit', async t => {
    const limited = await testServer({rateLimit: 600}, t);
    const {admin} = await testCompany(limited);
    const socket = await limited.app.injectWS('/events');
    socket.send(JSON.stringify({type: 'auth', token: admin.accessToken}));
    assert.equal(String((await once(socket, 'message'))[0]), '{"type":"ready"}');
    socket.terminate();
});
