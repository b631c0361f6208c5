import {randomUUID} from 'node:crypto';
import {csvFile} from './scene';
import type {Shop} from '../operations/support/trade';

/** What a write adds to the company's figures. Stock is over all products, and money over all customers. */
export interface Effect {
    /** The list that its records join. */
    creates?: '/orders' | '/dispatches' | '/payments';
    onHand?: number;
    reserved?: number;
    incoming?: number;
    owed?: number;
    credit?: number;
    customers?: number;
    revisions?: number;
    undone?: number;
    reversed?: number;
    /** The sum of the products' prices. */
    prices?: number;
    priceLists?: number;
    listedProducts?: number;
    invites?: number;
    /** Active ones, as with warehouses. */
    managers?: number;
    warehouses?: number;
    /** A refresh token that it makes useless. */
    endsToken?: string;
}

export interface Write {
    method: string;
    path: string;
    body: object;
    effect: Effect;
}

/** Gives each write in turn, and takes its reply. */
export type Round = ReturnType<typeof roundOfTrade>;

export const BAGS_A_LINE = 4;
export const BOOKING: Effect = {creates: '/orders', reserved: 12, owed: 1200, revisions: 1};

const writeBy =
    (method: string) =>
    (path: string, body: object, effect: Effect = {}): Write => ({
        method,
        path,
        body: {...body, clientRequestId: randomUUID()},
        effect,
    });
export const [post, patch, remove] = ['POST', 'PATCH', 'DELETE'].map(writeBy);

const vehicle = {vehicleNo: 'XX 00 0001', driverName: 'Driver'};
const reason = 'Changed plans';
const ofEachLine = (order, fields: object) => order.lines.map(line => ({orderLineId: line.id, ...fields}));

/** Two orders of three lines at 100 a bag. The first is left billed at 300, and the second cancelled with 250 paid. */
function* goods(shop: Shop, customerId: string) {
    const first = yield post('/orders', {...shop.booking(), customerId}, BOOKING);
    const second = yield post('/orders', {...shop.booking(), customerId}, BOOKING);
    const lines = shop.productIds.map(productId => ({productId, quantity: 6}));
    yield post(`/orders/${first.id}/amend`, {expectedRevision: 1, lines}, {reserved: 6, owed: 600, revisions: 1});

    const orders = [first, second].map(order => ({orderId: order.id, lines: ofEachLine(order, {quantity: 2})}));
    const load = yield post(
        '/loads',
        {...vehicle, orders},
        {creates: '/dispatches', onHand: -12, reserved: -12, revisions: 2},
    );
    const wrong = load.dispatches.find(dispatch => dispatch.orderId === second.id);
    yield post(`/dispatches/${wrong.id}/undo`, {reason}, {onHand: 6, reserved: 6, revisions: 1, undone: 1});
    yield post('/payments', {orderId: second.id, amount: 250, method: 'cash'}, {creates: '/payments', owed: -250});
    yield post(`/orders/${second.id}/cancel`, {reason}, {reserved: -12, owed: -1200, credit: 250, revisions: 1});

    const oneMore = {collected: true, orderId: first.id, lines: ofEachLine(first, {quantity: 1})};
    yield post('/dispatches', oneMore, {creates: '/dispatches', onHand: -3, reserved: -3, revisions: 1});
    const back = {reason, lines: ofEachLine(first, {quantity: 2, damagedQty: 1})};
    yield post(`/orders/${first.id}/return`, back, {onHand: 3, owed: -600, revisions: 1});
    yield post(`/orders/${first.id}/close`, {reason}, {reserved: -9, owed: -900, revisions: 1});
}

/** The customer starts with 800 due and 250 of credit. */
function* money(customerId: string) {
    const tendered = (amount: number) => ({customerId, amount, method: 'cheque'});
    yield post(`/customers/${customerId}/use-credit`, {}, {credit: -250});
    const cheque = yield post('/payments', tendered(1000), {creates: '/payments', owed: -1000, credit: 450});
    yield post('/refunds', tendered(200), {creates: '/payments', owed: 200, credit: -200});
    yield post(`/payments/${cheque.id}/reverse`, {reason}, {owed: 1000, credit: -250, reversed: 1});
    yield patch(`/customers/${customerId}`, {openingBalance: 600}, {owed: 100});
}

function* office({warehouseId, productIds, adminId}: Shop, clerkId: string) {
    const delivery = {warehouseId, supplier: 'Mill', reference: 'R-2'};
    const ofEach = (fields: object) => productIds.map(productId => ({productId, ...fields}));
    yield post('/receipts/unplanned', {...delivery, lines: ofEach({receivedQty: 5})}, {onHand: 15});
    const receipt = yield post('/receipts', {...delivery, lines: ofEach({expectedQty: 8})}, {incoming: 24});
    const counted = receipt.lines.map(line => ({receiptLineId: line.id, receivedQty: 7}));
    yield post(`/receipts/${receipt.id}/confirm`, {lines: counted}, {onHand: 21, incoming: -24});
    yield post('/stock/adjustments', {warehouseId, productId: productIds[0], quantity: -2, reason}, {onHand: -2});

    const name = randomUUID();
    const dealers = csvFile('Name,Balance', `A ${name},70`, `B ${name},-30`);
    yield post('/imports/customers', {file: dealers}, {customers: 2, owed: 40, credit: 30});
    const feeds = csvFile('Name,Price,Stock', `A ${name},900,10`, `B ${name},800,1`);
    yield post('/imports/products', {warehouseId, file: feeds}, {onHand: 11, prices: 1700});

    yield post(`/members/${clerkId}/handover`, {toMemberId: adminId});
    yield post(`/members/${clerkId}/reset`, {});
    yield remove(`/members/${clerkId}/reset`, {});
    yield patch('/me', {name});
    yield patch('/company', {name});
}

/** One transfer arrives short, and another is rejected. */
function* transfers({warehouseId, depotId, productIds}: Shop) {
    const lines = productIds.map(productId => ({productId, expectedQty: 3}));
    const send = () =>
        post('/receipts', {warehouseId: depotId, fromWarehouseId: warehouseId, lines}, {onHand: -9, incoming: 9});
    const [short, refused] = [yield send(), yield send()];
    const counted = short.lines.map(line => ({receiptLineId: line.id, receivedQty: 2}));
    yield post(`/receipts/${short.id}/confirm`, {lines: counted}, {onHand: 6, incoming: -9});
    yield post(`/receipts/${refused.id}/reject`, {reason}, {onHand: 9, incoming: -9});
}

/** One customer's story, with every kind of write that trade makes. */
export function* roundOfTrade(shop: Shop, clerkId: string) {
    const fields = {name: 'Round Dairy', openingBalance: 500, salesMemberId: clerkId};
    const {id} = yield post('/customers', fields, {customers: 1, owed: 500});
    yield* goods(shop, id);
    yield* transfers(shop);
    yield* money(id);
    yield* office(shop, clerkId);
}
