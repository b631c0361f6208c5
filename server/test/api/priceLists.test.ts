import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {accepted, invalidAt, namesOf, outcomes, refused, together} from '../support/client';
import {testCompany} from '../support/company';
import {csvFile} from '../support/scene';
import {testServer} from '../support/server';
import {drain, listen} from '../support/socket';

const server = await testServer();
const off = ({id}: {id: string}, unitDiscount: number | string) => ({productId: id, unitDiscount});

/** The company's customer has a list that takes ₹30 off a product of ₹250. */
async function listedDealer() {
    const co = await testCompany(server);
    const feed = await co.addProduct(500);
    const list = await co.admin.run('createPriceList', {name: 'Dealers', lines: [off(feed, 30)]});
    await co.admin.run('changeCustomer', {id: co.customerId, priceListId: list.id});
    const relist = (...lines: ReturnType<typeof off>[]) => co.admin.run('changePriceList', {id: list.id, lines});
    const taken = async (terms = {}, more = {}) =>
        (await accepted(co.book([[feed, 1, terms]], more))).lines[0]?.unitDiscount;
    return {...co, feed, list, relist, taken};
}

test('a line takes the unit discount that is named, or else the listed one up to the price, or else none', async () => {
    const co = await listedDealer();
    assert.equal(await co.taken(), '30.00');
    assert.equal(await co.taken({unitDiscount: null}), '30.00');
    assert.equal(await co.taken({unitDiscount: 0}), '0.00');
    assert.equal(await co.taken({unitDiscount: 45, expectedUnitDiscount: 1}), '45.00');
    assert.equal(await co.taken({}, {customerId: (await co.addCustomer()).id}), '0.00');
    await co.admin.run('changeProduct', {id: co.feed.id, price: 20});
    assert.equal(await co.taken({expectedUnitDiscount: 20}), '20.00');
    await co.relist();
    assert.equal(await co.taken(), '0.00');
});

test('a line keeps its rate when raised, and one that is added takes the list as it is then', async () => {
    const co = await listedDealer();
    const mash = await co.addProduct(50, {name: 'Mash'});
    const order = await accepted(co.book([[co.feed, 10]]));
    await co.relist(off(co.feed, 50), off(mash, 10));
    const {total, timeline} = await accepted(
        co.amend(order, [
            [co.feed, 20],
            [mash, 1],
        ]),
        200,
    );
    assert.equal(total, '4640.00');
    assert.deepEqual(
        timeline.map(entry => entry.note),
        [
            '10 bags Calf Starter (listed rate ₹220)',
            'Calf Starter 10 → 20 bags, Mash 0 → 1 bag (listed rate ₹240) · Total ₹2,200 → ₹4,640',
        ],
    );
});

test('a listed rate that is not the one the user saw books nothing', async () => {
    const co = await listedDealer();
    await co.relist(off(co.feed, 10));
    const problem = await refused(
        co.book([
            [co.feed, 1],
            [co.feed, 1, {expectedUnitDiscount: 30}],
        ]),
        'price_changed',
    );
    assert.deepEqual(problem.priceChanges, [{productId: co.feed.id, unitPrice: '250.00', unitDiscount: '10.00'}]);
    assert.equal(problem.detail, 'Calf Starter now costs ₹240');
    await co.admin.run('changeCustomer', {id: co.customerId, priceListId: null});
    await refused(co.book([[co.feed, 1, {expectedUnitDiscount: 10}]]), 'price_changed');
    await refused(co.book([[co.feed, 1, {expectedUnitPrice: 300, unitDiscount: 260}]]), 'price_changed');
    await co.assertStock(co.feed, 500, 0);
});

test("only an Administrator gives a customer a list, of the company's own, and phones hear of it", async () => {
    const {admin, sales, customerId: id, list} = await listedDealer();
    await refused(sales.send('changeCustomer', {id, priceListId: null}), 'forbidden');
    await refused(sales.send('createCustomer', {name: 'Ford Farm', priceListId: list.id}), 'forbidden');
    await refused(admin.send('changeCustomer', {id, priceListId: (await listedDealer()).list.id}), 'not_found');
    await sales.run('changeCustomer', {id, priceListId: list.id});
    assert.equal((await sales.run('changeCustomer', {id, name: 'Lake Farm'})).priceListId, list.id);
    const {items, since} = await sales.run('syncDirectory');
    assert.equal(items[0]?.priceListId, list.id);

    await refused(admin.send('deletePriceList', {id: list.id}), 'in_use');
    await admin.run('changeCustomer', {id, priceListId: null});
    assert.equal((await sales.run('syncDirectory', {since})).items[0]?.priceListId, null);
    await accepted(admin.send('deletePriceList', {id: list.id}), 204);
    assert.deepEqual(await sales.all('listPriceLists'), []);
});

test('a name is unique whatever its case, and a product is listed once', async () => {
    const {admin, feed, list} = await listedDealer();
    await refused(admin.send('createPriceList', {name: ' DEALERS', lines: []}), 'duplicate');
    const {id} = await admin.run('createPriceList', {name: 'Farms', lines: []});
    await refused(admin.send('changePriceList', {id, name: 'dealers'}), 'duplicate');
    await invalidAt(admin.send('changePriceList', {id, lines: [off(feed, 1), off(feed, 1)]}), 'lines');
    await invalidAt(admin.send('changePriceList', {id, lines: [off(feed, -1)]}), 'lines.0.unitDiscount');
    await invalidAt(admin.send('createPriceList', {name: 'Shops'}), 'lines');
    assert.deepEqual((await admin.run('changePriceList', {id: list.id, name: 'DEALERS'})).lines, [off(feed, '30.00')]);
});

test('each change to a list is announced', async () => {
    const {admin, sales} = await testCompany(server);
    const listener = await listen(sales);
    await drain(admin, listener);
    const {id} = await admin.run('createPriceList', {name: 'Farms', lines: []});
    await admin.run('changePriceList', {id, name: 'Large farms'});
    await admin.run('deletePriceList', {id});
    assert.deepEqual(await drain(admin, listener), [Array(3).fill({type: 'product.changed', id})]);
});

test('of two edits from one revision, one is saved', async () => {
    const {admin, feed, list} = await listedDealer();
    const edit = (index: number) =>
        admin.send('changePriceList', {id: list.id, expectedRevision: list.revision, lines: [off(feed, index)]});
    assert.deepEqual(outcomes(await together(2, edit)), {200: 1, changed: 1});
});

test('a deleted product leaves its lists, which take another revision', async () => {
    const co = await listedDealer();
    const unused = await co.addProduct(0);
    const {id, revision} = await co.relist(off(co.feed, 30), off(unused, 5));
    await co.admin.run('deleteProduct', {id: unused.id});
    const {lines, ...summary} = await co.sales.run('getPriceList', {id});
    assert.deepEqual([lines, summary.productCount], [[off(co.feed, '30.00')], 1]);
    assert.notEqual(summary.revision, revision);
    assert.deepEqual(await co.sales.all('listPriceListSummaries'), [summary]);
});

test('an amount off a bag never becomes one off a kg', async () => {
    const co = await listedDealer();
    const {id} = await co.addProduct(0);
    await co.relist(off({id}, 30));
    await refused(co.admin.send('changeProduct', {id, unit: 'kg', price: 25}), 'in_use');
    await co.relist();
    assert.equal((await co.admin.run('changeProduct', {id, unit: 'kg', price: 25})).unit, 'kg');
});

test('a company has at most 200 lists of 1,000 lines, and a page holds only a few long ones', async () => {
    const {admin} = await testCompany(server);
    const rows = Array.from({length: 1000}, (_, index) => `Feed ${index},900`);
    await admin.run('importProducts', {file: csvFile('Name,Price', ...rows)});
    const full = (await admin.all('listProducts')).map(product => off(product, 5));
    await invalidAt(
        admin.send('createPriceList', {name: 'Long', lines: [...full, off({id: randomUUID()}, 1)]}),
        'lines',
    );
    const names = Array.from({length: 200}, (_, index) => `List ${100 + index}`);
    for (const [index, name] of names.entries()) {
        await admin.run('createPriceList', {name, lines: index < 3 ? full : []});
    }
    await refused(admin.send('createPriceList', {name: 'One more', lines: []}), 'wrong_state');
    assert.deepEqual(
        (await admin.run('listPriceLists', {limit: 500})).items.map(list => list.lines.length),
        [1000, 1000],
    );
    assert.deepEqual(namesOf(await admin.all('listPriceLists')), names);
});
