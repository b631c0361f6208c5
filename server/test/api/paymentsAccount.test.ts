import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {type ChangeEvent, type Figure, planPayment} from '@feed-erp/domain';
import {companyOwed} from '../support/accounts';
import {accepted, invalidAt, outcomes, refused, together} from '../support/client';
import {testServer} from '../support/server';

const server = await testServer();
const number = (serial: number) => `SO-2027-${String(serial).padStart(5, '0')}`;

async function eventsOf(work: () => Promise<unknown>) {
    const events: ChangeEvent[] = [];
    const stop = server.store.subscribe(notice => notice.kind === 'change' && events.push(notice.event));
    await work();
    // Notices arrive in commit order, so once a later write's is here, the work's have all come.
    const marked = new Promise<void>(resolve => {
        const unsubscribe = server.store.subscribe(notice => notice.kind === 'gap' && (unsubscribe(), resolve()));
    });
    await server.store.write('marker', async (_, publish) => publish({kind: 'gap'}));
    await marked;
    stop();
    return events;
}

test('a lump sum pays the oldest orders, each lists its part, and it bounces whole', async () => {
    const co = await companyOwed(server, 3000, 5000, 4000);
    const cheque = await co.collect(6000, {reference: '004512'});
    assert.deepEqual([cheque.orderId, cheque.amount, await co.dues()], [null, '6000.00', [0, 2000, 4000]]);
    assert.deepEqual(await co.whereIs(cheque), [[number(1), 3000], [number(2), 3000], 0]);
    const second = await co.reload(co.orders[1]!);
    assert.deepEqual(second.payments, [{...cheque, amount: '3000.00'}]);
    assert.equal(second.timeline.at(-1)?.note, '₹3,000 of ₹6,000 · Cheque · 004512');
    await co.assertAccount(6000, 0);

    await refused(co.reverse(cheque, co.sales), 'forbidden');
    await invalidAt(co.admin.send('reversePayment', {id: cheque.id, reason: ' '}), 'reason');
    assert.deepEqual(outcomes(await together(3, () => co.reverse(cheque))), {200: 1, wrong_state: 2});
    const {reversedAt, reversedByName, reverseReason} = await co.sales.run('getPayment', {id: cheque.id});
    assert.deepEqual([reversedAt, reversedByName, reverseReason], [cheque.at, 'Administrator', 'Bounced']);
    const bounced = await co.reload(second);
    assert.deepEqual(bounced.payments, [{...cheque, amount: '3000.00', reversedAt}]);
    assert.deepEqual([bounced.paymentStatus, bounced.revision], ['unpaid', co.orders[1]?.revision]);
    await co.assertAccount(12000, 0);
});

test('a payment names an order or a customer, never both or neither', async () => {
    const co = await companyOwed(server, 100);
    await invalidAt(co.pay(co.orders[0]!, 1, {customerId: co.customerId}), 'orderId');
    await invalidAt(co.sales.send('recordPayment', {amount: 1, method: 'cash'}), 'orderId');
});

test('credit stays put on a cancellation, and a lump sum uses it first, as its summary says', async () => {
    const co = await companyOwed(server, 1000, 700, 500);
    const first = await accepted(co.pay(co.orders[0]!, 400));
    await accepted(co.cancel(co.orders[0]!), 200);
    await co.assertAccount(1200, 400);

    const plan = planPayment(await co.sales.run('getAccount', {id: co.customerId}), '900.00' as Figure);
    assert.deepEqual(
        {...plan, allocations: plan.allocations.map(({item, amount}) => [item.label, amount])},
        {
            creditUsed: '400.00',
            allocations: [
                [number(2), '700.00'],
                [number(3), '500.00'],
            ],
            toLaterDues: '0.00',
            advance: '100.00',
            owedAfter: '-100.00',
        },
    );
    const lump = await co.collect(900);
    assert.deepEqual(await co.whereIs(first), [[number(2), 400], 0]);
    assert.deepEqual(await co.whereIs(lump), [[number(2), 300], [number(3), 500], 100]);
    await co.assertAccount(0, 100);

    await accepted(co.reverse(first), 200);
    assert.deepEqual(await co.dues(), [0, 400, 0]);
    await co.assertAccount(400, 100);
});

test('an overpaid order gives up its newest payment first', async () => {
    const co = await companyOwed(server, 1000, 500);
    const order = co.orders[0]!;
    const [older, newer] = [await accepted(co.pay(order, 700)), await accepted(co.pay(order, 300))];
    await accepted(co.dispatch(order, [[co.feed, 600]]));
    await accepted(co.close(order), 200);
    await co.useCredit();
    assert.deepEqual(await co.whereIs(newer), [[number(2), 300], 0]);
    assert.deepEqual(await co.whereIs(older), [[number(1), 600], [number(2), 100], 0]);
    const {payments, timeline} = await co.reload(order);
    assert.deepEqual([payments.map(each => each.amount), timeline.at(-1)?.type], [['600.00'], 'payment_moved']);
    await co.assertAccount(100, 0);
});

test('using credit is refused if it would not move the amount that was seen', async () => {
    const co = await companyOwed(server);
    const use = (expectedAmount: number) => co.sales.send('useCredit', {id: co.customerId, expectedAmount});
    await co.collect(500);
    assert.equal((await refused(use(500), 'changed')).detail, 'Nothing to move: nothing is due any more.');
    await accepted(co.book([[co.feed, 800]]));
    assert.match((await refused(use(300), 'changed')).detail, /₹500 of credit would move, not ₹300/);
    await co.assertAccount(800, 500);
    await accepted(use(500), 200);
    assert.equal((await refused(use(500), 'changed')).detail, 'Nothing to move: they have no credit left.');
    await co.useCredit();
    await co.assertAccount(300, 0);
});

test('a refund takes the oldest credit, is to be recovered if that bounces, and once reversed is an advance', async () => {
    const co = await companyOwed(server, 1000);
    const older = await accepted(co.pay(co.orders[0]!, 1000));
    const newer = await co.collect(500);
    await accepted(co.cancel(co.orders[0]!), 200);
    await refused(co.refund(1, co.sales), 'forbidden');
    assert.equal((await refused(co.refund(1500.01), 'overpayment')).credit, '1500.00');
    const refund = await accepted(co.refund(1200));
    assert.deepEqual(
        [await co.whereIs(older), await co.whereIs(newer)],
        [
            [['Refund', 1000], 0],
            [['Refund', 200], 300],
        ],
    );
    await co.assertAccount(0, 300);

    await accepted(co.reverse(older), 200);
    await co.assertAccount(1000, 300);
    const [debtor] = await co.admin.all('listDebtors');
    assert.deepEqual(debtor?.oldestDue, {kind: 'refund', at: refund.at});

    await accepted(co.reverse(refund), 200);
    assert.deepEqual(await co.whereIs(newer), [500]);
    await co.assertAccount(0, 500);
});

test('two refunds at once cannot both take the same credit, and a repeat takes nothing more', async () => {
    const co = await companyOwed(server);
    const clientRequestId = randomUUID();
    assert.deepEqual(await co.collect(100, {clientRequestId}), await co.collect(100, {clientRequestId}));
    assert.deepEqual(outcomes(await together(2, () => co.refund(60))), {201: 1, overpayment: 1});
    await co.assertAccount(0, 40);
});

test('correcting an opening balance frees what was paid beyond it, newest first', async () => {
    const co = await companyOwed(server, 1000);
    await co.setOpening('₹ 800');
    const [older, newer] = [await co.collect(500), await co.collect(400)];
    assert.deepEqual(await co.whereIs(newer), [['Opening balance', 300], [number(1), 100], 0]);
    await co.setOpening(450);
    assert.deepEqual(
        [await co.whereIs(older), await co.whereIs(newer)],
        [
            [['Opening balance', 450], 50],
            [[number(1), 100], 300],
        ],
    );
    await co.assertAccount(900, 350);
    await co.setOpening(-50);
    await co.assertAccount(900, 850);
});

test('correcting an opening advance takes it back off what it had paid', async () => {
    const co = await companyOwed(server, 300, 300);
    await co.setOpening(-500);
    await co.useCredit();
    assert.deepEqual(await co.dues(), [0, 100]);
    await co.setOpening(-250);
    assert.deepEqual(await co.dues(), [50, 300]);
    await co.setOpening(null);
    await co.assertAccount(600, 0);
});

test('the statement has a row in words for each change in what is owed, and rewrites none', async () => {
    const co = await companyOwed(server, 1000, 500);
    await co.setOpening(200);
    const cheque = await co.collect(2000, {reference: '77'});
    const earlier = await co.statement();
    await accepted(co.dispatch(co.orders[0]!, [[co.feed, 600]]));
    await accepted(co.close(co.orders[0]!), 200);
    await accepted(co.cancel(co.orders[1]!), 200);
    await accepted(co.reverse(await accepted(co.refund(100))), 200);
    await accepted(co.reverse(cheque), 200);
    await co.setOpening(150);
    const rows = await co.statement();
    assert.deepEqual(rows.slice(0, earlier.length), earlier);
    assert.deepEqual(
        rows.map(({title, note, amount, balance}) => [title, note, Number(amount), Number(balance)]),
        [
            [`${number(1)} booked`, '', 1000, 1000],
            [`${number(2)} booked`, '', 500, 1500],
            ['Opening balance', '', 200, 1700],
            ['Payment', 'Cheque · 77', -2000, -300],
            [`${number(1)} closed`, '', -400, -700],
            [`${number(2)} cancelled`, '', -500, -1200],
            ['Refund', 'Cash', 100, -1100],
            ['Refund reversed', 'Cash · Bounced', -100, -1200],
            ['Payment reversed', 'Cheque · 77 · Bounced', 2000, 800],
            ['Opening balance corrected', '', -50, 750],
        ],
    );
    await invalidAt(co.sales.send('listStatement', {id: co.customerId, cursor: btoa('["x"]')}), 'cursor');
});

test('the account says how much of the balance is for goods that have not left', async () => {
    const co = await companyOwed(server, 1000, 500, 200);
    const undispatched = async () => (await co.sales.run('getAccount', {id: co.customerId})).undispatched;
    await accepted(co.dispatch(co.orders[0]!, [[co.feed, 600]]));
    await accepted(co.dispatch(co.orders[2]!, [[co.feed, 200]]));
    assert.equal(await undispatched(), '900.00');
    await accepted(co.pay(co.orders[0]!, 750));
    assert.equal(await undispatched(), '750.00');
});

test('a lump sum reaches past the dues that are listed, without an event for each order', async () => {
    const co = await companyOwed(server, ...Array<number>(103).fill(10));
    const account = await co.sales.run('getAccount', {id: co.customerId});
    assert.deepEqual([account.dues.length, planPayment(account, '1025.00' as Figure).toLaterDues], [100, '25.00']);
    await eventsOf(async () => undefined);
    assert.deepEqual(await eventsOf(() => co.collect(1025)), [
        {type: 'order.changed', warehouseId: co.warehouseId},
        {type: 'customer.changed', id: co.customerId},
    ]);
    assert.equal((await co.reload(co.orders.at(-1)!)).balanceDue, '5.00');
    await co.assertAccount(5, 0);
});

test('a change that touches no order is announced on the customer', async () => {
    const co = await companyOwed(server);
    await eventsOf(async () => undefined);
    const events = await eventsOf(async () => {
        await co.collect(50);
        await accepted(co.reverse(await accepted(co.refund(20))), 200);
        await co.setOpening(10);
        await co.useCredit();
    });
    assert.deepEqual(events, Array(5).fill({type: 'customer.changed', id: co.customerId}));
});
