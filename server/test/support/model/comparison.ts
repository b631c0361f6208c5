import assert from 'node:assert/strict';
import type {EndpointName, Order as ServedOrder, Reply} from '@feed-erp/domain';
import type {Fields} from '../client';
import {quantityIn} from './receiptSteps';
import {amountOf, type Customer, figure, isOpen, type Order, statusOf, sumOf, totalOf} from './records';
import type {Step, World} from './world';

type ItemOf<Name extends EndpointName> = Reply<Name> extends {items: (infer Item)[]} ? Item : never;

async function everyItem<Name extends EndpointName>(
    world: World,
    name: Name,
    input: Fields<Name> = {},
): Promise<ItemOf<Name>[]> {
    const page = (await world.call(name, {limit: '200', ...input})) as {
        items: ItemOf<Name>[];
        nextCursor: string | null;
    };
    return page.nextCursor
        ? [...page.items, ...(await everyItem(world, name, {...input, cursor: page.nextCursor}))]
        : page.items;
}

/** Compares only the fields that `expected` has. */
function assertHas(actual: object | undefined, expected: object) {
    assert.deepEqual(Object.fromEntries(Object.keys(expected).map(key => [key, actual?.[key as never]])), expected);
}

function assertOrder(served: ServedOrder | undefined, order: Order) {
    const {id, number, warehouseId, revision, note, overLimit, customer} = order;
    const {account} = customer;
    assertHas(served, {
        ...{id, number, warehouseId, revision, note, overLimit, status: statusOf(order)},
        discount: figure(order.discount),
        freight: figure(order.freight),
        total: figure(totalOf(order)),
        paidAmount: figure(account.paid(order)),
        balanceDue: figure(account.due(order)),
        refundDue: figure(account.overpaid(order)),
    });
}

async function compareWholeOrder(world: World, order: Order) {
    const served = await world.call('getOrder', {id: order.id});
    assertOrder(served, order);
    assert.deepEqual(
        served.lines.map(line => [line.id, line.unitPrice, line.quantity, line.dispatchedQty, line.returnedQty]).sort(),
        order.lines.map(line => [line.id, ...[line.price, line.quantity, line.sent, line.returned].map(figure)]).sort(),
    );
    assert.deepEqual(
        served.lines.map(line => [line.id, line.unitDiscount, line.freeQty, line.amount]).sort(),
        order.lines.map(line => [line.id, ...[line.off, line.free, amountOf(line)].map(figure)]).sort(),
    );
}

async function compareAccount(world: World, {id, account}: Customer) {
    const {outstanding, credit, dues} = await world.call('getAccount', {id});
    const hundredths = (value: string) => Math.round(Number(value) * 100);
    assert.equal(hundredths(outstanding) - hundredths(credit), account.owed(), 'opening + orders + refunds − payments');
    assert.deepEqual(
        {outstanding, dues: dues.map(due => due.balanceDue)},
        {outstanding: figure(account.outstanding()), dues: account.dues().slice(0, 100).map(figure)},
    );
}

async function compareStock(world: World) {
    const rows = await everyItem(world, 'listStock');
    for (const warehouseId of world.warehouseIds) {
        for (const product of world.products) {
            const row = rows.find(each => each.warehouseId === warehouseId && each.productId === product.id);
            // An archived product is listed only where it has stock.
            const none = product.archived ? '0.00' : undefined;
            assert.deepEqual(
                [row?.onHand ?? none, row?.reserved ?? none],
                [world.onHand(warehouseId, product), world.reserved(warehouseId, product)].map(figure),
            );
            const pending = world.receipts.filter(
                each => each.status === 'pending' && each.warehouseId === warehouseId && quantityIn(each, product),
            );
            const [first = null] = pending.flatMap(each => each.day ?? []).sort();
            const due = (receipts: typeof pending) => figure(sumOf(receipts, each => quantityIn(each, product)));
            assert.deepEqual(
                [row?.incoming ?? none, row?.incomingOn ?? null, row?.incomingThen ?? none],
                [due(pending), first, due(pending.filter(each => each.day === first))],
            );
        }
    }
}

/** After each step, the accounts that it concerns, and if it was saved the orders and stock too. */
export async function compareTouched(world: World, {touches = {}}: Step, saved: boolean) {
    const {orders = [], customers = [], stock} = touches;
    for (const order of saved ? orders : []) {
        await compareWholeOrder(world, order);
    }
    for (const customer of new Set([...customers, ...orders.map(order => order.customer)])) {
        await compareAccount(world, customer);
    }
    if (saved && stock) {
        await compareStock(world);
    }
}

/** Each statement as it last read, oldest row first. */
const statements = new WeakMap<Customer, unknown[]>();

async function compareStatement(world: World, customer: Customer) {
    const rows = (await everyItem(world, 'listStatement', {id: customer.id})).reverse();
    const before = statements.get(customer) ?? [];
    assert.deepEqual(rows.slice(0, before.length), before, 'a statement never rewrites a row');
    statements.set(customer, rows);
    let balance = 0;
    for (const row of rows) {
        balance += Math.round(Number(row.amount) * 100);
        assert.equal(row.balance, figure(balance));
    }
    assert.equal(balance, customer.account.owed());
}

/** Every record, so that a step cannot have changed one that it had no business with. */
export async function compareEverything(world: World) {
    const {orders, dispatches, customers} = world;
    const listed = await everyItem(world, 'listOrders', {sort: 'oldest'});
    assert.equal(listed.length, orders.length);
    orders.forEach((order, index) => assertOrder(listed[index], order));
    assert.deepEqual(
        (await everyItem(world, 'listDispatches')).map(each => [each.number, each.id, !!each.undoneAt]).sort(),
        dispatches.map(each => [each.number, each.id, each.undone]).sort(),
    );
    assert.deepEqual(
        (await everyItem(world, 'listPayments')).map(each => [each.id, each.amount, !!each.reversedAt]).sort(),
        customers
            .flatMap(customer => customer.account.payments)
            .map(each => [each.id, figure('refund' in each ? -each.amount : each.amount), each.reversed])
            .sort(),
    );

    const served = await everyItem(world, 'listCustomers');
    for (const customer of customers) {
        const {account, salesMemberId} = customer;
        const [outstanding, credit, openingBalance] = [account.outstanding(), account.credit(), account.opening].map(
            figure,
        );
        assertHas(
            served.find(({id}) => id === customer.id),
            {outstanding, credit, openingBalance, salesMemberId, priceListId: customer.priceList?.id ?? null},
        );
        await compareStatement(world, customer);
    }
    const owed = customers.map(({account}) => account.outstanding() - account.credit());
    assertHas(await world.call('getDashboard'), {
        awaitingDispatch: orders.filter(isOpen).length,
        unpaidBalance: figure(sumOf(customers, ({account}) => account.outstanding())),
        credit: figure(sumOf(customers, ({account}) => account.credit())),
        owed: figure(sumOf(owed, each => (each > 0 ? each : 0))),
        inCredit: figure(sumOf(owed, each => (each < 0 ? -each : 0))),
    });
    await compareStock(world);
}
