import AsyncStorage from '@react-native-async-storage/async-storage';
import {QueryObserver} from '@tanstack/react-query';
import {OPEN_ORDERS_KEY} from '../../src/services/workspace';
import {signedInAs, workspaceOf} from '../support/workspace';
import {bookedOrder, company, elapse, fake, inNewWorld, starter} from '../support/world';

inNewWorld();

let account, workspace;
const orders = () => workspace.openOrders.state.getState().orders;
const numbers = () => orders()?.map(({number}) => Number(number.slice(-5)));
const fetchedIds = () => fake.sent('getOpenOrders').flatMap(({path}) => path.match(/[\da-f]{8}-[\da-f-]{27}/g));

async function open(scope?: string) {
    workspace = await workspaceOf(account, scope);
    const observer = new QueryObserver(workspace.reads, {
        queryKey: OPEN_ORDERS_KEY,
        queryFn: workspace.openOrders.sync,
    });
    observer.subscribe(() => undefined);
    await elapse(500);
}

async function openAs(user) {
    account = await signedInAs(user);
    await open();
}

test("a colleague's change fetches that order alone, and a finished order leaves", async () => {
    const [first, second] = [await bookedOrder([starter, 10]), await bookedOrder([starter, 20])];
    await openAs(company.manager);
    fake.requests.length = 0;
    await company.dispatch(second, [[starter, 5]]);
    await elapse(500);
    expect(orders().map(({lines}) => lines[0].dispatchedQty)).toEqual(['0.00', '5.00']);
    await company.cancel(first);
    await elapse(500);
    expect([numbers(), fetchedIds(), fake.sent('listOpenOrders')]).toEqual([[2], [second.id, first.id], []]);
});

test('the copy opens without a signal, and then catches up on only what it missed', async () => {
    const [paid, cancelled] = [await bookedOrder([starter, 1]), await bookedOrder([starter, 1])];
    await bookedOrder([starter, 1]);
    await openAs(company.sales);
    workspace.close();
    fake.goOffline();
    await company.pay(paid, 100);
    await company.cancel(cancelled);
    const added = await bookedOrder([starter, 1]);
    await open();
    expect(numbers()).toEqual([1, 2, 3]);

    fake.requests.length = 0;
    fake.goOnline();
    await elapse(5_000);
    expect([numbers(), orders()[0].paidAmount]).toEqual([[1, 3, 4], '100.00']);
    expect(fetchedIds().sort()).toEqual([paid.id, cancelled.id, added.id]);
});

test("a Sales Executive keeps their colleagues' orders too, and a manager their warehouse's", async () => {
    const colleague = await company.hire('sales');
    const theirs = await colleague.run('createCustomer', {name: 'Far Farm', phone: '00000 00009', locality: 'Far'});
    await company.book([[starter, 1]], {}, colleague);
    await company.book([[starter, 1]], {customerId: theirs.id}, colleague);
    await company.book([[starter, 1]], {customerId: theirs.id});
    await openAs(company.sales);
    expect(numbers()).toEqual([1, 2, 3]);
    await openAs(await company.hire('warehouse', await company.addWarehouse()));
    await bookedOrder([starter, 1]);
    await elapse(500);
    expect(numbers()).toEqual([]);
});

test('a slow fetch does not bring back an order that a reply has since finished', async () => {
    const order = await bookedOrder([starter, 10]);
    await openAs(company.sales);
    const slow = fake.holdReply('getOpenOrders');
    await company.pay(order, 100);
    await elapse(100);
    await workspace.writes.submit({
        slot: 'cancel',
        name: 'cancelOrder',
        input: {id: order.id, reason: 'No'},
        label: '',
    });
    fake.holdReply('getOpenOrders');
    slow();
    await elapse(100);
    expect(numbers()).toEqual([]);
});

test('orders are stored and read back many to a call', async () => {
    for (let count = 0; count < 60; count += 1) {
        await bookedOrder([starter, 1]);
    }
    const calls = ['setItem', 'getItem', 'setMany', 'getMany'].map(
        method => jest.spyOn(AsyncStorage, method).mock.calls,
    );
    await openAs(company.manager);
    workspace.close();
    fake.goOffline();
    await open();
    expect(orders()).toHaveLength(60);
    const ofOrders = calls.map(made => made.filter(([keys]) => JSON.stringify(keys).includes('openOrder|')).length);
    expect(ofOrders).toEqual([0, 0, 2, 1]);
});

test('what was kept under another role is dropped', async () => {
    await bookedOrder([starter, 10]);
    await openAs(company.sales);
    workspace.close();
    fake.goOffline();
    await open('another role');
    expect(orders()).toBeUndefined();
});
