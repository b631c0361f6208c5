import assert from 'node:assert/strict';
import {test} from 'node:test';
import {accepted} from '../support/client';
import {testCompany} from '../support/company';
import {testServer} from '../support/server';

const server = await testServer();

test("Dashboard starts at zero, then gives today's value and weight beside the counts and balances", async () => {
    const co = await testCompany(server);
    const zero = {
        ...{
            ordersToday: 0,
            bookedToday: '0.00',
            dispatchedTodayKg: '0.00',
            unweighedBagsToday: '0.00',
            awaitingDispatch: 0,
        },
        ...{unpaidBalance: '0.00', credit: '0.00', owed: '0.00', inCredit: '0.00', lowStock: [], lowStockCount: 0},
    };
    assert.deepEqual(await co.admin.run('getDashboard'), zero);

    const feed = await co.addProduct(100, {bagWeightKg: 50});
    const [kept, cancelled] = [await accepted(co.book([[feed, 40]])), await accepted(co.book([[feed, 4]]))];
    await accepted(co.dispatch(kept, [[feed, 25]]));
    await accepted(co.pay(cancelled, 300));
    await accepted(co.cancel(cancelled), 200);
    await co.addCustomer({openingBalance: 700}, co.admin);
    assert.deepEqual(await co.admin.run('getDashboard'), {
        ...zero,
        ...{
            ordersToday: 1,
            bookedToday: '10000.00',
            dispatchedTodayKg: '1250.00',
            unweighedBagsToday: '0.00',
            awaitingDispatch: 1,
        },
        ...{unpaidBalance: '10700.00', credit: '300.00', owed: '10400.00'},
    });
});
