import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newId} from '../../src/db/ids';
import {NEAREST_ROWS} from '../../src/services/core/finding';
import {accepted, idsOf} from '../support/client';
import {testCompany} from '../support/company';
import {testServer} from '../support/server';

const server = await testServer();

/** Twelve orders, each with a dispatch and a payment. */
async function tradingCompany() {
    const company = await testCompany(server);
    const feed = await company.addProduct(100);
    const rajesh = await company.addCustomer({name: 'Rajesh Neat Poultry', locality: 'Upland'}, company.admin);
    const ids = {listOrders: [] as string[], listDispatches: [] as string[], listPayments: [] as string[]};
    for (let serial = 1; serial <= 12; serial += 1) {
        const customerId = serial % 2 ? rajesh.id : company.customerId;
        const order = await accepted(
            company.book([[feed, serial]], {customerId}, serial % 3 ? company.admin : company.sales),
        );
        const vehicle = {vehicleNo: serial % 4 ? 'KA 7300' : 'MH 4400', driverName: serial % 5 ? 'Imran' : 'Ramesh'};
        const payment = {orderId: order.id, amount: serial, method: 'bank', reference: `NEFT/A${serial}`} as const;
        ids.listOrders.push(order.id);
        ids.listDispatches.push((await accepted(company.dispatch(order, [[feed, serial]], vehicle))).id);
        ids.listPayments.push((await company.sales.run('recordPayment', payment)).id);
    }
    return {...company, ids};
}

const co = await tradingCompany();
const neighbour = await tradingCompany();
const TABLES = {listOrders: 'orders', listDispatches: 'dispatches', listPayments: 'payments'} as const;
type List = keyof typeof TABLES;
const [ODD, ALL] = [[11, 9, 7, 5, 3, 1], Array.from({length: 12}, (_, place) => 12 - place)];

const SEARCHES: Record<List, [query: object, serials: number[]][]> = {
    listOrders: [
        [{q: 'upland'}, ODD],
        [{q: 'SO-2'}, [2, 12]],
        [{q: 'SO-2027'}, ALL],
        [{mine: true}, [12, 10, 9, 8, 6, 4, 3, 2]],
        [{mine: true, q: 'upland'}, [9, 3]],
    ],
    listDispatches: [
        [{q: 'upland'}, ODD],
        [{q: '4400'}, [12, 8, 4]],
        [{q: 'ramesh'}, [10, 5]],
        [{q: 'esh'}, [11, 10, 9, 7, 5, 3, 1]],
        [{q: 'SO-7'}, [7]],
        [{q: 'DN-2027'}, ALL],
    ],
    listPayments: [
        [{q: 'upland'}, ODD],
        [{q: 'SO-7'}, [7]],
        [{q: 'neft a1'}, [12, 11, 10, 1]],
        [{reference: 'neft a1'}, [1]],
    ],
};

for (const list of Object.keys(TABLES) as List[]) {
    test(`${list} finds the same however many newer records another company has`, async t => {
        const [{db}, table] = [server.store, TABLES[list]];
        const newest = neighbour.ids[list].at(-1)!;
        const model = await db.selectFrom(table).selectAll().where('id', '=', newest).executeTakeFirstOrThrow();
        t.after(() => db.deleteFrom(table).where('id', '>', newest).execute());
        let serial = 12n;
        const copy = () => ({...model, id: newId(server.clock.now()), ...('serial' in model && {serial: ++serial})});

        // The nearest rows hold all of the twelve, then half, then none.
        for (const added of [0, NEAREST_ROWS - 18, 20]) {
            for (let left = added; left > 0; left -= 500) {
                await db
                    .insertInto(table)
                    .values(Array.from({length: Math.min(left, 500)}, copy))
                    .execute();
            }
            for (const [query, serials] of SEARCHES[list]) {
                const expected = serials.map(each => co.ids[list][each - 1]);
                for (const limit of [2, 50]) {
                    assert.deepEqual(
                        idsOf(await co.sales.all(list, {...query, limit})),
                        expected,
                        JSON.stringify(query),
                    );
                }
            }
        }
    });
}

test('a list says when its search was corrected for spelling, and only then', async () => {
    for (const list of ['listCustomers', 'listOrders', 'listDispatches', 'listPayments'] as const) {
        const {items, correctedFrom} = await co.sales.run(list, {q: 'Rajsh'});
        assert.deepEqual([items.length, correctedFrom], [list === 'listCustomers' ? 1 : 6, 'Rajsh']);
        for (const q of [undefined, 'rajesh', 'zzzzzz']) {
            assert.equal((await co.sales.run(list, {q})).correctedFrom, undefined);
        }
    }
});

test("a driver or a reference that matches as typed is not taken for a dealer's name misspelt", async () => {
    for (const [list, q, count] of [
        ['listDispatches', 'ramesh', 2],
        ['listPayments', 'neft', 12],
    ] as const) {
        assert.equal((await co.sales.run('listOrders', {q})).correctedFrom, q);
        const {items, correctedFrom} = await co.sales.run(list, {q});
        assert.deepEqual([items.length, correctedFrom], [count, undefined]);
    }
});
