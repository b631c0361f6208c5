import assert from 'node:assert/strict';
import {test} from 'node:test';
import {type EndpointName, ENDPOINTS} from '@feed-erp/domain';
import {accepted, type Client, clientOf, idsOf, refused} from '../support/client';
import {testCompany} from '../support/company';
import {type MemberEndpoint, validInputs} from '../support/scene';
import {testServer} from '../support/server';

const BEFORE_SIGN_IN = ['createCompany', 'signIn', 'redeemCode', 'refresh', 'signOut', 'changePassword'];
const COLUMNS = ['admin', 'sales', 'colleague', 'manager', 'neighbour', 'outsider'] as const;

/**
 * Written out apart from the permission table, which it checks. The records were made by `sales`, at the warehouse of
 * `manager`. `colleague` is another Sales Executive, `neighbour` manages another warehouse, and `outsider` is the
 * Administrator of another company, who succeeds only where the call names none of our records.
 */
const EXPECTED: Record<MemberEndpoint, number[]> = {
    getProfile: [200, 200, 200, 200, 200, 200],
    changeProfile: [200, 200, 200, 200, 200, 200],
    changeCompany: [200, 403, 403, 403, 403, 200],
    listInvites: [200, 403, 403, 403, 403, 200],
    createInvite: [201, 403, 403, 403, 403, 404],
    revokeInvite: [204, 403, 403, 403, 403, 404],
    listMembers: [200, 403, 403, 403, 403, 200],
    changeMember: [200, 403, 403, 403, 403, 404],
    issueResetCode: [200, 403, 403, 403, 403, 404],
    getResetCode: [200, 403, 403, 403, 403, 404],
    revokeResetCode: [204, 403, 403, 403, 403, 404],
    listWarehouses: [200, 200, 200, 200, 200, 200],
    createWarehouse: [201, 403, 403, 403, 403, 201],
    changeWarehouse: [200, 403, 403, 403, 403, 404],
    listProducts: [200, 200, 200, 200, 200, 200],
    createProduct: [201, 403, 403, 403, 403, 201],
    changeProduct: [200, 403, 403, 403, 403, 404],
    deleteProduct: [204, 403, 403, 403, 403, 404],
    listPriceLists: [200, 200, 200, 403, 403, 200],
    listPriceListSummaries: [200, 200, 200, 403, 403, 200],
    getPriceList: [200, 200, 200, 403, 403, 404],
    createPriceList: [201, 403, 403, 403, 403, 404],
    changePriceList: [200, 403, 403, 403, 403, 404],
    deletePriceList: [204, 403, 403, 403, 403, 404],
    listStock: [200, 200, 200, 200, 403, 404],
    listMovements: [200, 200, 200, 200, 403, 404],
    adjustStock: [201, 403, 403, 403, 403, 404],
    listCustomers: [200, 200, 200, 403, 403, 200],
    listDebtors: [200, 200, 200, 403, 403, 200],
    syncDirectory: [200, 200, 200, 403, 403, 200],
    getCustomer: [200, 200, 200, 403, 403, 404],
    createCustomer: [201, 201, 201, 403, 403, 201],
    changeCustomer: [200, 200, 403, 403, 403, 404],
    deleteCustomer: [204, 204, 403, 403, 403, 404],
    countCustomersOf: [200, 403, 403, 403, 403, 404],
    handOverCustomers: [200, 403, 403, 403, 403, 404],
    listOrders: [200, 200, 200, 200, 403, 404],
    listOpenOrders: [200, 200, 200, 200, 200, 200],
    getOpenOrders: [200, 200, 200, 200, 200, 200],
    getOrder: [200, 200, 200, 200, 403, 404],
    bookOrder: [201, 201, 201, 403, 403, 404],
    amendOrder: [200, 200, 403, 403, 403, 404],
    cancelOrder: [200, 200, 403, 403, 403, 404],
    closeOrder: [200, 403, 403, 403, 403, 404],
    returnGoods: [200, 403, 403, 200, 403, 404],
    dispatchOrder: [201, 403, 403, 201, 403, 404],
    createLoad: [201, 403, 403, 201, 403, 404],
    undoDispatch: [200, 403, 403, 200, 403, 404],
    listDispatches: [200, 200, 200, 200, 403, 404],
    getDispatch: [200, 200, 200, 200, 403, 404],
    listVehicles: [200, 403, 403, 200, 403, 404],
    listPayments: [200, 200, 200, 403, 403, 404],
    recordPayment: [201, 201, 201, 403, 403, 404],
    getPayment: [200, 200, 200, 403, 403, 404],
    reversePayment: [200, 403, 403, 403, 403, 404],
    recordRefund: [201, 403, 403, 403, 403, 404],
    useCredit: [200, 200, 200, 403, 403, 404],
    getAccount: [200, 200, 200, 403, 403, 404],
    listStatement: [200, 200, 200, 403, 403, 404],
    listReceipts: [200, 403, 403, 200, 403, 404],
    getReceipt: [200, 403, 403, 200, 403, 404],
    expectReceipt: [201, 403, 403, 403, 403, 404],
    receiveUnplanned: [201, 403, 403, 201, 403, 404],
    confirmReceipt: [200, 403, 403, 200, 403, 404],
    rejectReceipt: [200, 403, 403, 200, 403, 404],
    getDashboard: [200, 403, 403, 403, 403, 200],
    getWorkload: [200, 403, 403, 200, 403, 404],
    getBackupStatus: [200, 403, 403, 403, 403, 200],
    importCustomers: [200, 403, 403, 403, 403, 200],
    importProducts: [200, 403, 403, 403, 403, 404],
    downloadSample: [200, 403, 403, 403, 403, 200],
    downloadExport: [200, 403, 403, 403, 403, 200],
    getDownloadToken: [200, 403, 403, 403, 403, 200],
};

const server = await testServer();
const [co, other] = [await testCompany(server), await testCompany(server)];
const [ourInputs, theirInputs] = [validInputs(co), validInputs(other)];
const callers = {
    ...co,
    colleague: await co.hire('sales'),
    neighbour: await co.hire('warehouse', await co.addWarehouse()),
    outsider: other.admin,
};
const deactivated = await co.hire('admin');
await co.admin.run('changeMember', {id: deactivated.member.id, active: false});

test('every route that the server has is in the table', () => {
    const routes = Object.values(server.app.swagger().paths ?? {}).flatMap(path => Object.values(path));
    const served = routes.map(route => (route as {operationId: string}).operationId);
    assert.deepEqual(served.sort(), [...Object.keys(EXPECTED), ...BEFORE_SIGN_IN, 'getHealth'].sort());
});

/** From the warehouse of `neighbour` to that of `manager`. */
async function transfer() {
    const [feed, fromWarehouseId] = [await co.addProduct(0), callers.neighbour.member.warehouseId];
    await accepted(co.receive([[feed, 5]], {warehouseId: fromWarehouseId}));
    return {warehouseId: co.warehouseId, fromWarehouseId, lines: [{productId: feed.id, expectedQty: 5}]};
}

async function decisionOnTransfer() {
    const {id, lines} = await co.admin.run('expectReceipt', await transfer());
    return {id, reason: 'Damp', lines: [{receiptLineId: lines[0]?.id, receivedQty: 4}]};
}

const collecting = (name: MemberEndpoint) => async () => ({
    ...(await ourInputs[name]()),
    collected: true,
    vehicleNo: undefined,
});

type Case = [name: MemberEndpoint, variant: string, inputOf: () => Promise<Record<string, unknown>>];

const CASES: Case[] = [
    ...(Object.keys(EXPECTED) as MemberEndpoint[]).map((name): Case => [name, '', ourInputs[name]]),
    ['expectReceipt', ' of a transfer', transfer],
    ['getReceipt', ' of a transfer', async () => ({id: (await decisionOnTransfer()).id})],
    ['confirmReceipt', ' of a transfer', decisionOnTransfer],
    ['rejectReceipt', ' of a transfer', decisionOnTransfer],
    ['dispatchOrder', ' of collected goods', collecting('dispatchOrder')],
    ['createLoad', ' of collected goods', collecting('createLoad')],
];

for (const [name, variant, inputOf] of CASES) {
    test(`${name}${variant} answers each caller as the table says`, async () => {
        const seen = [];
        for (const column of COLUMNS) {
            seen.push((await callers[column].send(name, await inputOf())).status);
        }
        assert.deepEqual(seen, EXPECTED[name]);
        const input = await inputOf();
        await refused(deactivated.send(name, input), 'member_inactive');
        await refused(server.guest.send(name, input), 'unauthenticated');
        await refused(clientOf(server.app, `${co.admin.accessToken}x`).send(name, input), 'unauthenticated');
    });
}

async function sentOrder(out: number) {
    const {feed, order} = await co.usualOrder({freight: 100});
    const {orderRevision} = await accepted(co.dispatch(order, [[feed, out]]));
    return {id: order.id, expectedRevision: orderRevision, line: {productId: feed.id, quantity: 40}};
}

/** Amendments of an order of 40 bags: how many are out, what is named on the line and on the order, and the answers. */
const TERMS: [number, object, object, number[]][] = [
    [1, {unitDiscount: 0, freeQty: 0}, {freight: 101}, [200, 200, 403, 403, 403, 404]],
    [1, {unitDiscount: 1}, {}, [200, 403, 403, 403, 403, 404]],
    [1, {freeQty: 1}, {}, [200, 403, 403, 403, 403, 404]],
    [1, {}, {freight: 99}, [200, 403, 403, 403, 403, 404]],
    [40, {}, {freight: 101}, [200, 409, 403, 403, 403, 404]],
];

for (const [out, ofLine, ofOrder, statuses] of TERMS) {
    test(`with ${out} out, ${JSON.stringify({...ofLine, ...ofOrder})} answers each caller as the table says`, async () => {
        const seen = [];
        for (const column of COLUMNS) {
            const {line, ...order} = await sentOrder(out);
            seen.push(
                (await callers[column].send('amendOrder', {...order, lines: [{...line, ...ofLine}], ...ofOrder}))
                    .status,
            );
        }
        assert.deepEqual(seen, statuses);
    });
}

test('any one id from another company makes a call not found', async () => {
    let tried = 0;
    for (const name of Object.keys(EXPECTED) as MemberEndpoint[]) {
        const [ours, theirs] = [await ourInputs[name](), await theirInputs[name]()];
        for (const field of Object.keys(ours).filter(key => /^(id|lines|orders|(?!client).*Id)$/.test(key))) {
            await refused(co.admin.send(name, {...ours, [field]: theirs[field]}), 'not_found');
            tried += 1;
        }
    }
    assert.ok(tried > 50);
});

test("no list shows another company's records, or to a manager another warehouse's", async () => {
    const {admin: newcomer} = await testCompany(server);
    const shown = async (by: Client, names: EndpointName[]) =>
        JSON.stringify(await Promise.all(names.map(name => by.run(name))));
    const ofWarehouse: EndpointName[] = ['listStock', 'listMovements', 'listOrders', 'listReceipts', 'listDispatches'];
    assert.ok((await shown(co.manager, ofWarehouse)).includes(co.warehouseId));
    assert.ok(!(await shown(callers.neighbour, ofWarehouse)).includes(co.warehouseId));
    assert.deepEqual(await callers.neighbour.all('listVehicles'), []);

    const lists = Object.keys(EXPECTED).filter(name => /^(list(?!Statement)|sync)/.test(name)) as EndpointName[];
    const everything = await shown(newcomer, lists);
    for (const id of [co.admin.company.id, co.warehouseId, co.customerId, 'V1']) {
        assert.ok(!everything.includes(id));
    }
});

test("the copy of open orders holds only a member's own", async () => {
    const {id} = (await co.usualOrder()).order;
    const seen = [];
    for (const column of COLUMNS) {
        const listed = await callers[column].run('listOpenOrders');
        const whole = await callers[column].run('getOpenOrders', {ids: id});
        assert.equal(idsOf(listed.items).includes(id), whole.items.length === 1, column);
        seen.push(whole.items.length);
    }
    assert.deepEqual(seen, [1, 1, 0, 1, 0, 0]);
});

test('no reply shows a manager a payment, a refund or a reversal', async () => {
    const {id: customerId} = await co.addCustomer();
    const {feed, order} = await co.usualOrder({customerId});
    const secret = {method: 'cheque', reference: 'SECRET'};
    const bounced = await accepted(co.pay(order, 100, secret));
    await co.admin.run('reversePayment', {id: bounced.id, reason: 'SECRET'});
    await co.sales.run('recordPayment', {customerId, amount: 10_000, ...secret});
    const amended = await accepted(co.amend(order, [[feed, 30]]), 200);
    await co.admin.run('recordRefund', {customerId, amount: 100, ...secret});

    const load = await accepted(co.load([[amended, [[feed, 5]]]]));
    const replies = [
        load,
        await accepted(co.takeBack(order, [[feed, 1]]), 200),
        await co.reload(order, co.manager),
        await co.manager.run('getOpenOrders', {ids: order.id}),
    ];
    assert.match(JSON.stringify(await co.reload(order)), /SECRET/);
    assert.doesNotMatch(JSON.stringify(replies), /SECRET|cheque|"type":"(payment|refund)/i);
});

test('the role is checked before the body is read', async () => {
    const statusFor = async (token: string) => {
        const headers = {authorization: `Bearer ${token}`, 'content-type': 'application/json'};
        return (await server.app.inject({url: '/orders', method: 'POST', headers, payload: '{"lines": ['})).statusCode;
    };
    assert.deepEqual(
        await Promise.all(['', co.manager.accessToken, co.sales.accessToken].map(statusFor)),
        [401, 403, 400],
    );
    await refused(co.sales.send('listReceipts', {limit: 0}), 'forbidden');
});

test('only the routes before sign-in are open to anyone', () => {
    const open = Object.entries(ENDPOINTS).filter(([, {action}]) => action === 'public');
    assert.deepEqual(
        open.map(([name]) => name),
        BEFORE_SIGN_IN,
    );
});
