// FEED_TEST_RUNS and FEED_TEST_SEED set the size and the seed.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import type {OrderDetail} from '@feed-erp/domain';
import fc from 'fast-check';
import {checkBooks} from '../../src/services/books';
import type {Answer} from '../support/client';
import {type Line, testCompany} from '../support/company';
import {dueOf, Model, statusOf, totalOf, type Wanted} from '../support/model';
import {serverOn, type TestServer} from '../support/server';
import {freshStore} from '../support/store';

const RUNS = Number(process.env.FEED_TEST_RUNS ?? 6);
const SEED = Number(process.env.FEED_TEST_SEED ?? 1);
const PRICES = [25_000, 201, 1];
const CREDIT_LIMITS = [null, 0, 500_000];

const figure = (hundredths: number) => (hundredths / 100).toFixed(2);

const oneOfThree = fc.nat(2);
const warehouse = fc.nat(1);
const quantity = fc.oneof(fc.constantFrom(1, 50, 100, 1000), fc.integer({min: 1, max: 3000}));
const wanted = fc.array(fc.tuple(oneOfThree, quantity), {minLength: 1, maxLength: 3});
/** Counted back from the latest. */
const order = fc.nat(4);
/** Of what is left to dispatch or to pay, so that the edges are met often. */
const portion = fc.constantFrom('none', 'third', 'third', 'all', 'all', 'over');
const PORTIONS = {
    none: () => 0,
    third: (left: number) => Math.ceil(left / 3),
    all: (left: number) => left,
    over: (left: number) => left + 1,
};

function kind<const Name extends string, Fields>(
    name: Name,
    weight: number,
    fields: {[Key in keyof Fields]: fc.Arbitrary<Fields[Key]>},
) {
    const arbitrary = fc
        .tuple(fc.record(fields), fc.boolean())
        .map(([values, twice]) => ({name, twice, ...(values as Fields)}));
    return {weight, arbitrary};
}

const operation = fc.oneof(
    kind('receive', 2, {warehouse, wanted}),
    kind('adjust', 1, {warehouse, product: oneOfThree, quantity, sign: fc.constantFrom(1, -1, -1)}),
    kind('book', 5, {
        customer: oneOfThree,
        warehouse,
        wanted,
        discount: fc.oneof(fc.constant(0), fc.nat(500)),
        confirmed: fc.boolean(),
    }),
    kind('dispatch', 4, {order, portions: fc.tuple(portion, portion, portion)}),
    kind('pay', 2, {order, portion}),
    kind('cancel', 1, {order}),
    kind('close', 2, {order}),
    kind('edit', 1, {product: oneOfThree, price: fc.nat(30_000), archived: fc.constantFrom(false, false, true)}),
);
type Operation = typeof operation extends fc.Arbitrary<infer Value> ? Value : never;

async function newWorld(server: TestServer) {
    const co = await testCompany(server);
    const warehouses = [co.warehouseId, await co.addWarehouse()];
    const products = await Promise.all(
        PRICES.map(price => co.addProduct(0, {price: figure(price), unit: price > 1000 ? 'bag' : 'kg'})),
    );
    const customers = await Promise.all(
        CREDIT_LIMITS.map(limit => co.addCustomer({creditLimit: limit && figure(limit)})),
    );
    const model = new Model([...PRICES], CREDIT_LIMITS);
    const orders: OrderDetail[] = [];
    const linesOf = (lines: Wanted) => lines.map(([product, amount]): Line => [products[product]!, figure(amount)]);

    /** Applies the operation to the model, and gives the model's verdict and the same call on the server. */
    function plan(
        op: Operation,
        request: {clientRequestId: string},
    ): [string | undefined, () => Promise<Answer>] | undefined {
        const at = {...request, warehouseId: 'warehouse' in op ? warehouses[op.warehouse] : undefined};
        if (op.name === 'receive') {
            return [model.receive(op.warehouse, op.wanted), () => co.receive(linesOf(op.wanted), at)];
        }
        if (op.name === 'adjust') {
            const change = op.sign * op.quantity;
            return [
                model.adjust(op.warehouse, op.product, change),
                () => co.adjust(products[op.product]!, figure(change), at),
            ];
        }
        if (op.name === 'book') {
            const more = {
                ...at,
                customerId: customers[op.customer]?.id,
                discount: figure(op.discount),
                confirmCredit: op.confirmed,
            };
            return [
                model.book(op.customer, op.warehouse, op.wanted, op.discount, op.confirmed),
                () => co.book(linesOf(op.wanted), more),
            ];
        }
        if (op.name === 'edit') {
            model.prices[op.product] = op.price;
            model.archived[op.archived ? 'add' : 'delete'](op.product);
            const change = {...request, id: products[op.product]?.id, price: figure(op.price), archived: op.archived};
            return [undefined, () => co.admin.send('changeProduct', change)];
        }
        const [real, modelled] = [orders.at(-1 - op.order), model.orders.at(-1 - op.order)];
        if (!real || !modelled) {
            return undefined;
        }
        if (op.name === 'dispatch') {
            const going = modelled.lines.map((line, index) => PORTIONS[op.portions[index]!](line.quantity - line.sent));
            const lines = linesOf(modelled.lines.map((line, index) => [line.product, going[index]!]));
            return [model.dispatch(modelled, going), () => co.dispatch(real, lines, request, co.admin)];
        }
        if (op.name === 'pay') {
            const amount = PORTIONS[op.portion](dueOf(modelled)) || 1;
            return [model.pay(modelled, amount), () => co.pay(real, figure(amount), request)];
        }
        return [
            model[op.name](modelled),
            () => co.admin.send(`${op.name}Order`, {...request, id: real.id, reason: 'Changed plans'}),
        ];
    }

    async function assertSameAsModel() {
        for (const row of await co.admin.all('listStock')) {
            const place = [
                warehouses.indexOf(row.warehouseId),
                products.findIndex(({id}) => id === row.productId),
            ] as const;
            assert.deepEqual(
                [row.onHand, row.reserved],
                [model.onHand(...place), model.reserved(...place)].map(figure),
            );
        }
        assert.deepEqual(
            (await co.admin.all('listOrders', {sort: 'oldest'})).map(each => [
                Number(each.number.slice(-5)),
                each.status,
                each.total,
                each.paidAmount,
                each.balanceDue,
            ]),
            model.orders.map((each, index) => [
                index + 1,
                statusOf(each),
                ...[totalOf(each), each.paid, dueOf(each)].map(figure),
            ]),
        );
        for (const [index, {id}] of customers.entries()) {
            assert.equal(await co.outstanding(id), figure(model.outstanding(index)));
        }
        assert.deepEqual(await checkBooks(server.store), []);
    }

    /** Gives the outcome, or nothing for an operation on an order that does not exist yet. */
    return async function step(op: Operation) {
        const [refusal, send] = plan(op, {clientRequestId: randomUUID()}) ?? [];
        if (!send) {
            return undefined;
        }
        const {status, body} = await send();
        assert.equal(status < 300 ? undefined : body.code, refusal, JSON.stringify(body));
        if (op.name === 'book' && !refusal) {
            orders.push(body as unknown as OrderDetail);
        }
        if (op.twice) {
            assert.deepEqual((await send()).body, body);
        }
        await assertSameAsModel();
        return `${op.name} ${refusal ?? 'done'}`;
    };
}

test('random operations agree with an independent model, and the books balance after each', async t => {
    const seen: Record<string, number> = {};
    const stockUp = [0, 1].map((index): Operation => ({
        name: 'receive',
        twice: false,
        warehouse: index,
        wanted: [
            [0, 4000],
            [1, 4000],
            [2, 4000],
        ],
    }));
    const agrees = fc.asyncProperty(fc.array(operation, {maxLength: 120, size: 'max'}), async operations => {
        const server = await serverOn(await freshStore());
        try {
            const step = await newWorld(server);
            for (const op of [...stockUp, ...operations]) {
                const outcome = await step(op);
                if (outcome) {
                    seen[outcome] = (seen[outcome] ?? 0) + 1;
                }
            }
        } finally {
            await server.close();
        }
    });
    await fc.assert(agrees, {numRuns: RUNS, seed: SEED});
    t.diagnostic(`${Object.values(seen).reduce((a, b) => a + b)} operations: ${JSON.stringify(seen)}`);
});
