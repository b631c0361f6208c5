import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {checkBooks} from '../../src/services/audit';
import {accepted} from '../support/client';
import {testCompany} from '../support/company';
import {faultsAfter} from '../support/damage';
import {serverOn} from '../support/server';
import {freshStore} from '../support/store';

const server = await serverOn(await freshStore());
after(server.close);
const {store} = server;
const co = await testCompany(server);
const {feed, order} = await co.usualOrder();
await accepted(co.amend(order, [[feed, 42]], {discount: 105}), 200);
await accepted(co.undo(await accepted(co.dispatch(order, [[feed, 10]]))), 200);
await accepted(co.dispatch(order, [[feed, 27]]));
await accepted(co.takeBack(order, [], {lines: [{orderLineId: order.lines[0]?.id, quantity: 2, damagedQty: 1}]}), 200);
await accepted(co.pay(order, 4000));
await co.admin.run('createPriceList', {name: 'Dealers', lines: [{productId: feed.id, unitDiscount: 5}]});

const DAMAGE: [string, RegExp][] = [
    [
        'update "stockLevels" set "onHand" = "onHand" + 1',
        /Calf Starter at Central.*on-hand is 74.01, but the movements give 74.00/,
    ],
    ['update "stockLevels" set reserved = 0', /reserved is 0.00, but the open orders give 15.00/],
    [`delete from "stockMovements" where type = 'dispatch'`, /dispatch of Calf Starter.*moved is 0.00.* give -27.00/],
    ['update "receiptLines" set "receivedQty" = 1', /receipt of Calf Starter.*moved is 100.00.* give 0.01/],
    [`update receipts set status = 'pending'`, /receipt of Calf Starter.*moved is 100.00.* give 0.00/],
    ['delete from "dispatchLines"', /SO-2027-00001.*dispatched quantity is 25.00, but the dispatches give -2.00/],
    ['delete from payments', /Lake Dairy.*what is owed is 5900.00.* give 9900.00/],
    ['update "orderLines" set "unitPrice" = 100', /subtotal is 10000.00, but the lines give 40.00/],
    ['update "orderLines" set "unitDiscount" = 1000', /subtotal is 10000.00, but the lines give 9600.00/],
    ['update "orderLines" set "freeQty" = 400', /subtotal is 10000.00, but the lines give 9000.00/],
    ['update "orderLines" set "unitDiscount" = 25001', /unit discount is 250.01, but its limits give 250.00/],
    ['update "orderLines" set "freeQty" = -1', /free quantity is -0.01, but its limits give 0.00/],
    ['update "orderLines" set "agreedFreeQty" = 100', /agreed free quantity is 1.00/],
    ['update orders set freight = 5000', /total is 9900.00.* give 9950.00/],
    ['delete from "priceListLines"', /Dealers.*count of products is 1, but its lines give 0/],
    ['update orders set discount = 0', /total is 9900.00.* give 10000.00/],
    ['update orders set "remainingBags" = 0', /bags left is 0.00/],
    ['update orders set "remainingKg" = 100', /kg left is 1.00/],
    ['update orders set "orderedBags" = 0', /bags ordered is 0.00, but the lines give 40.00/],
    ['update orders set "orderedKg" = 100', /kg ordered is 1.00/],
    ['update orders set revision = 2', /revision is 2, but the timeline entries give 6/],
    ['update dispatches set "undoneAt" = null', /dispatched quantity is 25.00, but the dispatches give 35.00/],
    ['update "orderLines" set "returnedQty" = 300', /dispatch of Calf Starter.*moved is 2.00.* give 3.00/],
    [
        `update "stockMovements" set quantity = -300 where type = 'adjustment'`,
        /written off beyond what came back is 1.00/,
    ],
    ['update dispatches set bags = 0', /dispatch 2 of 2027.*number of bags is 0.00, but its lines give 27.00/],
    ['update dispatches set kg = 100', /number of kg is 1.00/],
    ['update dispatches set "weightKg" = 100', /the weight is 1.00/],
    ['update dispatches set serial = 3 where serial = 2', /last dispatch number is 3.* give 2/],
    ['update orders set owing = 0', /unpaid mark is 0/],
    [`update orders set status = 'booked'`, /stage of dispatch.* is 0, but the lines give 1/],
    ['update customers set outstanding = 0', /Lake Dairy.*outstanding balance is 0.00, but the dues give 5900.00/],
    ['update warehouses set "unpaidBalance" = 0', /Central.*unpaid balance is 0.00/],
    ['update warehouses set "openOrders" = 2', /count of open orders is 2, but the orders give 1/],
    ['update "orderCounters" set serial = 2', /Sample Feeds in 2027.*last order number is 2.* give 1/],
    ['delete from "orderCounters"', /last order number is 0/],
    ['update orders set serial = 3', /last order number is 1.* give 3/],
    ['delete from "customerChanges"', /Lake Dairy.*directory revision is 1/],
];

test('sound books have no faults', async () => {
    assert.deepEqual(await checkBooks(store), []);
});

for (const [damage, fault] of DAMAGE) {
    test(`the check names the fault after: ${damage}`, async () => {
        assert.match(await faultsAfter(store, damage), fault);
    });
}

test('order numbers widen past 99999, and the gap below them is a fault', async () => {
    await store.db.updateTable('orderCounters').set({serial: 99_998n}).execute();
    const [last, wider] = [await accepted(co.book([[feed, 1]])), await accepted(co.book([[feed, 1]]))];
    assert.deepEqual([last.number, wider.number], ['SO-2027-99999', 'SO-2027-100000']);
    assert.equal((await co.sales.all('listOrders'))[0]?.id, wider.id);
    assert.equal((await co.sales.all('listOrders', {q: wider.number}))[0]?.id, wider.id);
    assert.match((await checkBooks(store)).join(), /last order number is 100000.* give 3\./);
});
