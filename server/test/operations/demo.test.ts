import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {test} from 'node:test';
import {ORDER_STATUSES, PAYMENT_METHODS, PAYMENT_STATUSES} from '@feed-erp/domain';
import {seedDemo} from '../../src/demo/seed';
import {checkBooks} from '../../src/services/audit';
import {PASSWORD} from '../support/company';
import {freshStore} from '../support/store';
import {fails, scratch, start} from './support/command';
import {assertBooksAndDispatches, demoMembers} from './support/demo';
import {assertShowsChangesAndAccounts} from '../support/sampleTrade';

const valuesOf = (records, field) => new Set(records.map(record => record[field]));

test('the demo has something in every state', async t => {
    const {admin, manager} = await demoMembers(await start(t, ['demo']));

    for (const orders of [await admin.list('/orders'), await manager.list('/orders')]) {
        assert.deepEqual(valuesOf(orders, 'status'), new Set(ORDER_STATUSES));
        assert.deepEqual(valuesOf(orders, 'paymentStatus'), new Set(PAYMENT_STATUSES));
    }
    assert.deepEqual(valuesOf(await admin.list('/payments'), 'method'), new Set(PAYMENT_METHODS));
    assert.deepEqual(
        valuesOf(await manager.list('/receipts'), 'status'),
        new Set(['pending', 'confirmed', 'rejected']),
    );
    assert.ok((await manager.list('/stock')).some(row => row.incomingOn));
    assert.ok((await manager.list('/stock/movements')).some(each => each.transfer?.receivedQty === '49.00'));
    assert.deepEqual(valuesOf(await manager.list('/dispatches'), 'collected'), new Set([true, false]));
    assert.ok(valuesOf(await manager.list('/stock/movements'), 'type').has('adjustment'));
    assert.deepEqual(valuesOf(await admin.list('/products'), 'archived'), new Set([true, false]));
    assert.equal((await admin.list('/warehouses')).length, 2);
    assert.equal((await admin.list('/invites')).length, 1);
    assert.equal((await admin.list('/price-lists')).length, 2);
    const [onTerms] = await admin.list('/orders', {q: 'Pravara'});
    // 100 + 10 free at 1,420, 20 at 1,070 and 100 at 130.
    assert.deepEqual([onTerms.subtotal, onTerms.freight], ['176400.00', '1650.00']);
    const {lowStock} = await admin.get('/dashboard');
    assert.deepEqual(valuesOf(lowStock, 'productName'), new Set(['Calf Starter']));
});

test('it shows an order for a later day, a loaded truck, a return and an advance', async t =>
    assertShowsChangesAndAccounts((await demoMembers(await start(t, ['demo']))).admin));

test('its printed sign-ins book and dispatch', async t => assertBooksAndDispatches(await start(t, ['demo'])));

test("it leaves the operator's data alone, and nothing behind after a stop or a failed start", async t => {
    const folder = scratch();
    const options = {cwd: folder, env: {TMPDIR: folder, FEED_DATA: folder, FEED_DATABASE_URL: 'not even a URL'}};
    const demo = await start(t, ['demo'], options);
    await fails(['demo', '--port', String(demo.port)], ['already in use'], options);
    assert.equal(readdirSync(folder).length, 1);

    assert.equal((await demo.stop('SIGINT')).status, 0);
    assert.deepEqual(readdirSync(folder), []);
});

for (const time of ['2027-01-01T00:00:00', '2027-03-10T08:59:00', '2027-03-10T09:00:01', '2027-03-10T23:59:59']) {
    test(`seeded at ${time}, its books balance, with orders that day and none later`, async t => {
        const [store, until] = [await freshStore(), new Date(`${time}+05:30`)];
        t.after(() => store.close());

        await seedDemo(store, {password: PASSWORD, until});

        assert.deepEqual(await checkBooks(store), []);
        const entries = await store.db.selectFrom('timelineEntries').select(['type', 'at']).execute();
        const midnight = new Date(`${time.slice(0, 10)}T00:00:00+05:30`);
        assert.equal(entries.filter(({type, at}) => type === 'booked' && new Date(at) >= midnight).length, 4);
        assert.ok(entries.every(({at}) => new Date(at) <= until));
    });
}
