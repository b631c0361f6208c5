import {MINUTE_MS} from '@feed-erp/domain';
import {callEndpoint, NoReply} from '../src/services/api';
import {httpTransport} from '../src/services/transport';
import {createFake} from './support/fake';
import {credentialsOf, host, SERVER_URL} from './support/world';

const REQUEST_ID = '5d1c7c0e-8a52-4c5b-9d53-0b6f6f1f2a11';

async function startFake(clock) {
    const server = await host.startServer(clock);
    const {transport, abandon} = createFake(server.app);
    return {server, link: {transport, serverUrl: SERVER_URL}, hangUp: abandon};
}

async function startListening(clock, trusted?: string) {
    const {authority, cert, key} = await host.issueCertificate();
    const server = await host.startServer(clock, {cert, key});
    const serverUrl = await server.app.listen({host: '127.0.0.1', port: 0});
    const {fetch, WebSocket, close} = host.networkTrusting(trusted ?? authority);
    Object.assign(globalThis, {fetch, WebSocket});
    return {server, link: {transport: httpTransport, serverUrl}, hangUp: close};
}

function listen({transport, serverUrl}, token) {
    const heard = [];
    let onNews = () => undefined;
    const note = news => onNews(heard.push(news));
    const socket = transport.listen(serverUrl, JSON.stringify({type: 'auth', token}), {
        onMessage: note,
        onClose: code => note({type: 'closed', code}),
    });
    async function first(type) {
        while (!heard.some(news => news.type === type)) {
            await new Promise(resolve => (onNews = resolve));
        }
        return heard.find(news => news.type === type);
    }
    return {heard, first, ...socket};
}

describe.each([
    ['the fake', startFake],
    ['the real server over TLS', startListening],
])('%s', (_name, start) => {
    let now, running, company, feed;
    const call = (name, input, user?) => callEndpoint(running.link, name, input, user?.accessToken);
    const book = (quantity, user = company.sales) => {
        const {customerId, warehouseId} = company;
        const lines = [{productId: feed.id, quantity}];
        return call('bookOrder', {clientRequestId: REQUEST_ID, customerId, warehouseId, lines}, user);
    };

    beforeEach(async () => {
        now = Date.parse('2027-03-10T06:00:00Z');
        running = await start(() => now);
        company = await host.testCompany(running.server);
        feed = await company.addProduct(95);
    });
    afterEach(async () => {
        await running.hangUp();
        expect(await running.server.stop()).toEqual([]);
    });

    test('signs in with the right password only', async () => {
        const credentials = credentialsOf(company.sales);
        await expect(call('signIn', {...credentials, password: 'not the password'})).rejects.toMatchObject({
            status: 401,
        });
        const signIn = await call('signIn', credentials);
        expect(await call('getProfile', {}, signIn)).toMatchObject({
            member: {role: 'sales'},
            company: {currency: 'INR'},
        });
    });

    test('renews an access token after its 15 minutes, and ends the sign-in on sign-out', async () => {
        now += 16 * MINUTE_MS;
        await expect(call('getProfile', {}, company.sales)).rejects.toMatchObject({status: 401});
        const renewed = await call('refresh', {refreshToken: company.sales.refreshToken});
        expect((await call('getProfile', {}, renewed)).member.id).toBe(company.sales.member.id);

        const {refreshToken} = renewed;
        expect(await call('signOut', {refreshToken})).toBeUndefined();
        await expect(call('refresh', {refreshToken})).rejects.toMatchObject({status: 401});
    });

    test('books an order and reserves its stock', async () => {
        expect(await book('40')).toMatchObject({number: 'SO-2027-00001', status: 'booked', total: '10000.00'});
        const stock = await call('listStock', {warehouseId: company.warehouseId}, company.manager);
        expect(stock.items).toMatchObject([{onHand: '95.00', reserved: '40.00', available: '55.00'}]);
    });

    test('names the product and what is available in a shortfall', async () => {
        await expect(book('96')).rejects.toMatchObject({
            status: 409,
            code: 'insufficient_stock',
            facts: {shortages: [{productName: 'Calf Starter', available: '95.00'}]},
        });
    });

    test('answers a repeat with the first order', async () => {
        const first = await book('40');
        expect(await book('41')).toEqual(first);
        expect((await call('listOrders', {q: 'Lake Dairy'}, company.sales)).items).toHaveLength(1);
    });

    test('dispatches in part, then the rest', async () => {
        const {id, lines} = await book('40');
        const statuses = [];
        for (const quantity of ['25', '15']) {
            const load = {vehicleNo: 'KA 01', driverName: 'Driver', lines: [{orderLineId: lines[0].id, quantity}]};
            await call('dispatchOrder', {orderId: id, ...load}, company.manager);
            statuses.push((await call('getOrder', {id}, company.sales)).status);
        }
        expect(statuses).toEqual(['partially_dispatched', 'dispatched']);
        await company.assertStock(feed, 55, 0);
    });

    test('refuses a booking by the Warehouse Manager', async () => {
        await expect(book('1', company.manager)).rejects.toMatchObject({status: 403, code: 'forbidden'});
    });

    test('takes a change and a deletion, in any script', async () => {
        const {customerId: id, sales} = company;
        await call('changeCustomer', {id, name: 'गोकुल & Sons'}, sales);
        expect((await call('listCustomers', {q: 'गोकुल &'}, sales)).items).toMatchObject([{id}]);
        await call('deleteCustomer', {id, clientRequestId: REQUEST_ID}, sales);
        await expect(call('getCustomer', {id}, sales)).rejects.toMatchObject({status: 404});
    });

    test("pushes a colleague's booking down the socket", async () => {
        const socket = listen(running.link, company.manager.accessToken);
        await socket.first('ready');
        const {id} = await book('40');
        expect(await socket.first('order.changed')).toMatchObject({id});
        expect(await socket.first('stock.changed')).toMatchObject({warehouseId: company.warehouseId});
        socket.close();
    });

    test('takes a write on the socket, and gives its refusal too', async () => {
        const {first, send, close} = listen(running.link, company.sales.accessToken);
        await first('ready');
        const onSocket = (name, input) =>
            callEndpoint({...running.link, transport: {send}}, name, input, company.sales.accessToken);
        const {id} = await book('40');
        expect(await onSocket('cancelOrder', {id, reason: 'गलती से'})).toMatchObject({cancelReason: 'गलती से'});
        await expect(onSocket('cancelOrder', {id, reason: 'Again'})).rejects.toMatchObject({code: 'wrong_state'});
        close();
    });

    test('closes the socket with 4401 for an expired token', async () => {
        now += 16 * MINUTE_MS;
        const socket = listen(running.link, company.sales.accessToken);
        await socket.first('closed');
        expect(socket.heard).toEqual([{type: 'closed', code: 4401}]);
    });

    test('closes the socket with 4401 when its member is deactivated', async () => {
        const socket = listen(running.link, company.sales.accessToken);
        await socket.first('ready');
        await company.admin.run('changeMember', {id: company.sales.member.id, active: false});
        expect(await socket.first('closed')).toMatchObject({code: 4401});
    });
});

describe('the HTTP transport', () => {
    test('has no word with a server whose certificate comes from another authority', async () => {
        const {server, link, hangUp} = await startListening(Date.now, (await host.issueCertificate()).authority);
        try {
            const company = await host.testCompany(server);
            await expect(callEndpoint(link, 'signIn', credentialsOf(company.sales))).rejects.toBeInstanceOf(NoReply);
            const socket = listen(link, company.sales.accessToken);
            await socket.first('closed');
            expect(socket.heard).toEqual([{type: 'closed', code: 1006}]);
        } finally {
            await hangUp();
            await server.stop();
        }
    });

    test('gives a request up after 15 seconds', async () => {
        jest.useFakeTimers();
        globalThis.fetch = (_url, {signal}) => new Promise((_resolve, reject) => (signal.onabort = reject));
        const failed = jest.fn();
        callEndpoint({transport: httpTransport, serverUrl: SERVER_URL}, 'getProfile', {}).catch(failed);
        await jest.advanceTimersByTimeAsync(14_999);
        expect(failed).not.toHaveBeenCalled();
        await jest.advanceTimersByTimeAsync(1);
        expect(failed).toHaveBeenCalledWith(expect.any(NoReply));
        jest.useRealTimers();
    });
});

describe("the socket, over Android's WebSocket module", () => {
    /** After WebSocketModule.kt, which knows a socket only once it has opened, and ignores the close of any other. */
    function connectOnAndroid() {
        const native = {open: false, sent: [], socket: undefined};
        globalThis.WebSocket = class {
            constructor() {
                native.socket = this;
            }
            send = text => native.sent.push(JSON.parse(text));
            close = () => (native.open = false);
        };
        const socket = httpTransport.listen(SERVER_URL, '"hello"', {onMessage: jest.fn(), onClose: jest.fn()});
        const finishConnecting = () => {
            native.open = true;
            native.socket.onopen();
        };
        return {native, socket, finishConnecting};
    }
    const write = {method: 'POST', path: '/orders', token: 'token', body: {}};

    test('does not live on when it was closed while connecting', () => {
        const {native, socket, finishConnecting} = connectOnAndroid();
        socket.close();
        finishConnecting();
        expect(native).toMatchObject({open: false, sent: []});
    });

    test('gives a write up after 15 seconds, or at once when it closes, and never sends it again', async () => {
        jest.useFakeTimers();
        const {native, socket, finishConnecting} = connectOnAndroid();
        finishConnecting();
        const failed = jest.fn();
        socket.send(write).catch(failed);
        await jest.advanceTimersByTimeAsync(14_999);
        socket.send(write).catch(failed);
        await jest.advanceTimersByTimeAsync(1);
        expect(failed).toHaveBeenCalledTimes(1);
        native.socket.onclose({code: 1006});
        await jest.advanceTimersByTimeAsync(0);
        expect([failed.mock.calls.length, native.sent.length]).toEqual([2, 3]);
        jest.useRealTimers();
    });
});

test('a refusal with a code of a later release is still a refusal', async () => {
    const text = JSON.stringify({status: 409, code: 'over_quota', detail: 'The quota is used up.', quota: 5});
    const transport = {send: async () => ({status: 409, text})};
    await expect(callEndpoint({transport, serverUrl: SERVER_URL}, 'getProfile', {})).rejects.toMatchObject({
        status: 409,
        message: 'The quota is used up.',
    });
});
