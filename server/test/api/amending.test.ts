import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {DAY_MS} from '@feed-erp/domain';
import {accepted, idsOf, invalidAt, outcomes, refused, together} from '../support/client';
import {testCompany} from '../support/company';
import {testServer} from '../support/server';

// It is 11:30 on 10 March 2027 in the company's zone.
const server = await testServer();

test('an amendment keeps the number and the advance, and the timeline gives before and after', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder({discount: 500});
    const salt = await co.addProduct(30, {name: 'Agri Salt', unit: 'kg', price: 80});
    await accepted(co.pay(order, 2000));
    const more = {expectedRevision: order.revision, note: 'Back gate', deliverOn: '2027-03-12'};
    const amended = await accepted(
        co.amend(
            order,
            [
                [salt, 12.5],
                [feed, 50],
            ],
            more,
        ),
        200,
    );
    assert.deepEqual(amended, await co.reload(order));
    const {number, revision, total, balanceDue, orderedBags, orderedKg, lines, timeline} = amended;
    assert.deepEqual(
        [number, revision, total, balanceDue, orderedBags, orderedKg, lines[0]?.id],
        [order.number, 2, '13000.00', '11000.00', '50.00', '12.50', order.lines[0]?.id],
    );
    assert.deepEqual(
        timeline.map(entry => [entry.type, entry.revision]),
        [
            ['booked', 1],
            ['payment', null],
            ['amended', 2],
        ],
    );
    assert.equal(
        timeline[2]?.note,
        'Calf Starter 40 → 50 bags, Agri Salt 0 → 12.5 kg · Total ₹9,500 → ₹13,000 · Delivery none → Fri 12 Mar 2027 · Note none → “Back gate”',
    );
    await co.assertStock(feed, 100, 50);
    await co.assertStock(salt, 30, 12.5);
    assert.equal(await co.outstanding(), '11000.00');
});

test('an amendment that changes nothing is accepted, and spoils no open sheet', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder({note: 'Back gate'});
    assert.deepEqual(
        await accepted(co.amend(order, [[feed, '40.0']], {discount: '', note: ' Back gate '}), 200),
        order,
    );
});

test("a delivery day is not in the past in the company's zone, unless it is left as it was", async () => {
    const co = await testCompany(server, {timeZone: 'Pacific/Pago_Pago'});
    const {feed, order} = await co.usualOrder({deliverOn: '2027-03-09'});
    for (const deliverOn of ['2027-03-08', '2027-02-30', 'Friday']) {
        await invalidAt(co.book([[feed, 1]], {deliverOn}), 'deliverOn');
        await invalidAt(co.amend(order, null, {deliverOn}), 'deliverOn');
    }
    server.clock.advance(-3 * DAY_MS);
    const late = await accepted(co.book([[feed, 1]], {deliverOn: '2027-03-07', note: 'Ring first'}));
    server.clock.advance(3 * DAY_MS);
    await accepted(co.amend(late, [[feed, 2]], {deliverOn: '2027-03-07'}), 200);
    const cleared = await accepted(co.amend(late, null, {deliverOn: null, note: ''}), 200);
    assert.deepEqual([cleared.deliverOn, cleared.note, cleared.total], [null, null, '500.00']);
});

test('a line keeps the name and bag weight that were booked, and cannot be raised on other terms', async () => {
    const co = await testCompany(server);
    for (const [change, cause] of [
        [{bagWeightKg: 25}, /bag weight/],
        [{price: 300}, /price/],
    ] as const) {
        const feed = await co.addProduct(100, {bagWeightKg: 50});
        const order = await accepted(co.book([[feed, 40]]));
        await co.admin.run('changeProduct', {id: feed.id, name: 'Calf Gold', ...change});
        const {detail} = await refused(co.amend(order, [[feed, 41]]), 'wrong_state');
        assert.match(detail, cause);
        assert.match(detail, /an order of its own/);
        const {total, lines} = await accepted(co.amend(order, [[feed, 30]]), 200);
        assert.deepEqual([total, lines[0]?.productName, lines[0]?.bagWeightKg], ['7500.00', 'Calf Starter', '50.00']);
        assert.equal((await accepted(co.dispatch(order, [[feed, 30]]))).weightKg, '1500.00');
    }
});

test('a new line takes the price and packing of today, if those are what the user saw', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const bran = await co.addProduct(10, {name: 'Bran', price: 100, bagWeightKg: 30});
    const adding = (seen: object) =>
        co.amend(order, null, {
            lines: [
                {productId: feed.id, quantity: 40},
                {productId: bran.id, quantity: 1, ...seen},
            ],
        });
    await refused(adding({expectedUnitPrice: 90}), 'price_changed');
    for (const seen of [{expectedUnit: 'kg'}, {expectedBagWeightKg: 50}, {expectedBagWeightKg: null}]) {
        assert.equal((await refused(adding(seen), 'wrong_state')).productId, bran.id);
    }
    const seen = {expectedUnitPrice: 100, expectedUnit: 'bag', expectedBagWeightKg: 30};
    assert.equal((await accepted(adding(seen), 200)).total, '10100.00');
});

test('short stock, an archived product and a passed limit stop a rise, but never a lowering', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    assert.equal((await refused(co.amend(order, [[feed, 101]]), 'insufficient_stock')).available, '60.00');
    await accepted(co.adjust(feed, -90));
    await co.admin.run('changeProduct', {id: feed.id, archived: true});
    await co.admin.run('changeCustomer', {id: co.customerId, creditLimit: 0});
    assert.match((await refused(co.amend(order, [[feed, 41]]), 'wrong_state')).detail, /archived/);
    assert.equal((await accepted(co.amend(order, [[feed, 39]]), 200)).overLimit, false);
    await co.assertStock(feed, 10, 39);
});

test('a rise past the credit limit is confirmed for the figure shown, and marked for good', async () => {
    const co = await testCompany(server);
    const {id: customerId} = await co.addCustomer({creditLimit: 11000});
    const {feed, order} = await co.usualOrder({customerId});
    const warning = await refused(co.amend(order, [[feed, 50]]), 'credit_limit');
    assert.deepEqual([warning.outstanding, warning.total], ['10000.00', '2500.00']);
    await accepted(co.book([[feed, 2]], {customerId}));
    const confirming = (expectedOutstanding: string) =>
        co.amend(order, [[feed, 50]], {confirmCredit: true, expectedOutstanding});
    assert.equal((await refused(confirming('10000.00'), 'credit_limit')).outstanding, '10500.00');
    await accepted(confirming('10500.00'), 200);
    await accepted(co.amend(order, [[feed, 1]]), 200);
    const {overLimit, timeline} = await co.reload(order, co.manager);
    assert.deepEqual([overLimit, timeline.map(entry => entry.type)], [true, ['booked', 'amended', 'amended']]);
});

test('the credit check goes by the total, which a smaller discount raises and a larger one holds', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder({discount: 1000});
    await co.admin.run('changeCustomer', {id: co.customerId, creditLimit: 9000});
    assert.equal((await refused(co.amend(order, null, {discount: 900}), 'credit_limit')).total, '100.00');
    assert.equal((await accepted(co.amend(order, [[feed, 41]], {discount: 1250}), 200)).overLimit, false);
});

test("the credit check takes off the customer's credit, and a confirmation may name a balance below 0", async () => {
    const co = await testCompany(server);
    const {id: customerId} = await co.addCustomer({creditLimit: 0});
    const feed = await co.addProduct(100);
    await co.sales.run('recordPayment', {customerId, amount: 1000, method: 'cash'});
    const {outstanding} = await refused(co.book([[feed, 5]], {customerId}), 'credit_limit');
    assert.equal(outstanding, '-1000.00');
    assert.equal((await accepted(co.book([[feed, 4]], {customerId}))).overLimit, false);
    await refused(
        co.book([[feed, 5]], {customerId, confirmCredit: true, expectedOutstanding: outstanding}),
        'credit_limit',
    );
});

test('the discount stays while nothing is out, then shrinks, and only an Administrator sets it higher', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder({discount: 1000});
    await invalidAt(co.amend(order, [[feed, 3]]), 'discount');
    assert.equal((await accepted(co.amend(order, [[feed, 20]]), 200)).discount, '1000.00');
    await accepted(co.dispatch(order, [[feed, 5]]));
    assert.equal((await accepted(co.amend(order, [[feed, 40]]), 200)).discount, '1000.00');
    await refused(co.amend(order, [[feed, 30]], {discount: 750.01}), 'forbidden');
    assert.equal((await accepted(co.amend(order, [[feed, 30]]), 200)).discount, '750.00');
    assert.equal((await accepted(co.amend(order, null, {discount: 700}), 200)).total, '6800.00');
    assert.equal((await accepted(co.amend(order, null, {discount: 2000}, co.admin), 200)).total, '5500.00');
});

test('no line goes below what is out, and reaching that finishes the order and leaves a refund due', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const bran = await co.addProduct(10);
    await accepted(co.pay(order, 10000));
    await accepted(co.dispatch(order, [[feed, 25]]));
    await refused(co.amend(order, [[feed, 24]]), 'wrong_state');
    await refused(co.amend(order, [[bran, 1]]), 'wrong_state');
    const {status, closedShort, refundDue} = await accepted(co.amend(order, [[feed, 25]]), 200);
    assert.deepEqual([status, closedShort, refundDue], ['dispatched', false, '3750.00']);
    await refused(co.amend(order, null, {note: 'Too late'}), 'wrong_state');
});

test('a removed line goes, though an undone dispatch still names it, and comes back at the price of today', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const bran = await co.addProduct(10, {name: 'Bran'});
    await accepted(co.undo(await accepted(co.dispatch(order, [[feed, 5]]))), 200);
    const {lines, dispatches} = await accepted(co.amend(order, [[bran, 2]]), 200);
    assert.deepEqual(
        [lines.map(line => line.productName), dispatches[0]?.lines[0]?.productName],
        [['Bran'], 'Calf Starter'],
    );
    await co.assertStock(feed, 100, 0);
    await refused(co.dispatch(order, [[feed, 1]]), 'not_found');
    await co.admin.run('changeProduct', {id: feed.id, price: 300});
    assert.equal(
        (
            await accepted(
                co.amend(order, [
                    [bran, 2],
                    [feed, 1],
                ]),
                200,
            )
        ).total,
        '800.00',
    );
});

test('an order moves with its reservation, its place in the queue and its balance, until a dispatch stands', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const warehouseId = await co.addWarehouse();
    const there = await co.hire('warehouse', warehouseId);
    await accepted(co.receive([[feed, 39]], {warehouseId}));
    assert.equal((await refused(co.amend(order, null, {warehouseId}), 'insufficient_stock')).available, '39.00');
    const sent = await accepted(co.dispatch(order, [[feed, 5]]));
    await refused(co.amend(order, [[feed, 30]], {warehouseId}), 'wrong_state');
    await accepted(co.undo(sent), 200);

    const moved = await accepted(co.amend(order, [[feed, 30]], {warehouseId}), 200);
    assert.match(moved.timeline.at(-1)!.note, /Warehouse Central → Riverside$/);
    await co.assertStock(feed, 100, 0);
    assert.deepEqual([await co.manager.all('listOrders'), idsOf(await there.all('listOrders'))], [[], [order.id]]);
    assert.equal((await there.run('getWorkload')).awaitingDispatch, 1);
    assert.equal((await refused(co.dispatch(order, [[feed, 1]]), 'forbidden')).orderId, order.id);
    assert.equal((await co.manager.run('getDispatch', {id: sent.id})).undoReason, 'Wrong truck');
    await accepted(co.dispatch(order, [[feed, 30]], {}, there));
});

test("whoever booked it, the customer's Sales Executive and an Administrator may amend or cancel", async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(100);
    const [booker, stranger] = [await co.hire('sales'), await co.hire('sales')];
    const order = await accepted(co.book([[feed, 40]], {}, booker));
    for (const by of [stranger, co.manager]) {
        await refused(co.amend(order, [[feed, 1]], {}, by), 'forbidden');
        await refused(co.cancel(order, by), 'forbidden');
    }
    for (const [place, by] of [booker, co.sales, co.admin].entries()) {
        assert.equal((await accepted(co.amend(order, [[feed, place + 1]], {}, by), 200)).revision, place + 2);
    }
    await accepted(co.cancel(order, co.sales), 200);
});

test('every change refuses an older revision before any other check, and says who did what', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const sent = await accepted(co.dispatch(order, [[feed, 40]], {}, co.admin));
    const stale = {id: order.id, reason: 'Changed his mind', expectedRevision: order.revision};
    const {expectedRevision} = stale;
    for (const attempt of [
        () => co.amend(order, [[feed, 1000]], {expectedRevision}),
        () => co.dispatch(order, [[feed, 40]], {expectedRevision}),
        () => co.load([[order, [[feed, 40]]]]),
        () => co.undo(sent, {expectedRevision}),
        () => co.takeBack(order, [[feed, 41]], {expectedRevision}),
        () => co.sales.send('cancelOrder', stale),
        () => co.admin.send('closeOrder', stale),
    ]) {
        const {orderId, detail} = await refused(attempt(), 'changed');
        assert.equal(orderId, order.id);
        assert.match(detail, /Administrator dispatched: 40 bags Calf Starter · Vehicle KA 05 MX 7310/);
    }
});

test('of amendments made from one revision one is saved, and its repeat answers with the order', async () => {
    const co = await testCompany(server);
    const {feed, order} = await co.usualOrder();
    const {revision: expectedRevision} = order;
    const requestIds = [randomUUID(), randomUUID(), randomUUID()];
    const send = (place: number) =>
        co.amend(order, [[feed, 50 + place]], {expectedRevision, clientRequestId: requestIds[place]});
    const answers = await together(3, send);
    assert.deepEqual(outcomes(answers), {200: 1, changed: 2});
    const saved = answers.findIndex(answer => answer.status === 200);
    assert.deepEqual(await accepted(send(saved), 200), answers[saved]?.body);
    await co.assertStock(feed, 100, 50 + saved);
});
