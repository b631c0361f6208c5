import {randomUUID} from 'node:crypto';
import type {Shop} from '../operations/support/trade';
import {companyFields, newEmail, PASSWORD} from './company';
import {patch, post, remove, roundOfTrade} from './tradeRound';

/** A warehouse opens and closes, and its manager comes and goes. Each write needs what the one before it saved. */
function* team() {
    const shed = yield post('/warehouses', {name: randomUUID()}, {warehouses: 1});
    const invited = {email: newEmail(), role: 'warehouse', warehouseId: shed.id};
    const {email} = invited;
    const mistake = yield post('/invites', invited, {invites: 1});
    yield remove(`/invites/${mistake.id}`, {}, {invites: -1});
    const {code} = yield post('/invites', invited, {invites: 1});
    const {member, refreshToken} = yield post(
        '/invites/accept',
        {code, email, password: PASSWORD},
        {invites: -1, managers: 1},
    );
    const password = randomUUID();
    yield post('/auth/password', {refreshToken, currentPassword: PASSWORD, newPassword: password});
    yield patch(`/members/${member.id}`, {active: false}, {managers: -1, endsToken: refreshToken});
    yield patch(`/warehouses/${shed.id}`, {active: false}, {warehouses: -1});
    yield patch(`/members/${member.id}`, {active: true, role: 'sales'});
    const again = yield post('/auth/login', {email, password});
    const renewed = yield post('/auth/refresh', {refreshToken: again.refreshToken});
    yield post('/auth/logout', {refreshToken: renewed.refreshToken}, {endsToken: renewed.refreshToken});
}

function* neighbour() {
    const first = yield post('/companies', companyFields());
    const second = yield post('/auth/refresh', {refreshToken: first.refreshToken});
    yield post('/auth/refresh', {refreshToken: second.refreshToken}, {endsToken: first.refreshToken});
}

/** Records that are made, changed and deleted. */
function* secondThoughts({productIds}: Shop) {
    const name = randomUUID();
    const product = yield post('/products', {name, sku: name, unit: 'kg', price: 5, reorderLevel: 0}, {prices: 5});
    yield patch(`/products/${product.id}`, {price: 8}, {prices: 3});
    const list = yield post('/price-lists', {name, lines: []}, {priceLists: 1});
    const lines = [product.id, productIds[0]].map(productId => ({productId, unitDiscount: 1}));
    yield patch(`/price-lists/${list.id}`, {lines}, {listedProducts: 2});
    const customer = yield post('/customers', {name, priceListId: list.id}, {customers: 1});
    yield remove(`/customers/${customer.id}`, {}, {customers: -1});
    yield remove(`/products/${product.id}`, {}, {prices: -8, listedProducts: -1});
    yield remove(`/price-lists/${list.id}`, {}, {priceLists: -1, listedProducts: -1});
}

/** Each adds a warehouse and a member for good, so a company has room for only so many. */
export function* roundOfEveryWrite(shop: Shop, clerkId: string) {
    yield* roundOfTrade(shop, clerkId);
    yield* team();
    yield* neighbour();
    yield* secondThoughts(shop);
}
