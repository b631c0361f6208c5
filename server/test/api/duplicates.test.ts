import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import {DAY_MS} from '@feed-erp/domain';
import {companyOwed} from '../support/accounts';
import {accepted, askedAbout, CHECKED, idsOf, invalidAt, refused} from '../support/client';
import {type Line, testCompany} from '../support/company';
import {testServer} from '../support/server';
import {dump} from '../support/store';

const server = await testServer();
const {clock} = server;

const byAdministrator = ({admin}) => ({
    byMemberId: admin.member.id,
    byName: 'Administrator',
    at: clock.now().toISOString(),
});

describe('the question', () => {
    test('saves nothing, and is asked again until every match has been named', async () => {
        const co = await testCompany(server);
        const {feed, order: first} = await co.usualOrder();
        await accepted(co.receive([[feed, 100]]));
        const before = await dump(server.store);
        await askedAbout(co.book([[feed, 40]], CHECKED), first);
        assert.deepEqual(await dump(server.store), before);

        const unasked = await accepted(co.book([[feed, 40]]));
        await askedAbout(co.book([[feed, 40]], {notDuplicateOf: [first.id]}), unasked, first);
        await accepted(co.book([[feed, 40]], {notDuplicateOf: [first.id.toUpperCase(), unasked.id, randomUUID()]}));
    });

    test('is not put to a repeat, and uses up the id of a last attempt', async () => {
        const co = await testCompany(server);
        const once = {...CHECKED, clientRequestId: randomUUID()};
        const {feed, order} = await co.usualOrder(once);
        assert.equal((await accepted(co.book([[feed, 40]], once), 200)).id, order.id);

        const resend = {...CHECKED, clientRequestId: randomUUID(), lastAttempt: true};
        await askedAbout(co.book([[feed, 40]], resend), order);
        await refused(co.book([[feed, 40]], {...resend, notDuplicateOf: [order.id]}), 'wrong_state');
        await accepted(co.book([[feed, 40]], {notDuplicateOf: [order.id]}));
    });

    test('counts only the 20 newest matches, by whichever rule', async () => {
        const co = await companyOwed(server);
        const payments = [];
        for (let turn = 0; turn < 23; turn += 1) {
            payments.unshift(await co.collect(500, turn % 11 ? {} : {reference: '77'}));
        }
        const send = more =>
            co.sales.send('recordPayment', {
                customerId: co.customerId,
                amount: 500,
                method: 'cash',
                reference: '77',
                ...more,
            });
        const newest = payments.slice(0, 20);
        await askedAbout(send(CHECKED), ...newest);
        await askedAbout(send({...CHECKED, reference: null}), ...newest);
        await accepted(send({notDuplicateOf: idsOf(newest)}));
    });

    test('comes after validation, and takes only a short list of ids', async () => {
        const co = await testCompany(server);
        const {feed} = await co.usualOrder();
        await invalidAt(co.book([[feed, 40]], {...CHECKED, deliverOn: '2020-01-01'}), 'deliverOn');
        await invalidAt(co.book([[feed, 40]], {notDuplicateOf: true}), 'notDuplicateOf');
        await invalidAt(co.book([[feed, 40]], {notDuplicateOf: ['SO-1']}), 'notDuplicateOf.0');
        const {errors} = await invalidAt(
            co.book([[feed, 40]], {notDuplicateOf: Array(50_000).fill(0)}),
            'notDuplicateOf',
        );
        assert.equal(errors?.length, 1);
    });
});

describe('an order', () => {
    test('is shown with who booked what and when, ahead of price, stock and credit', async () => {
        const co = await testCompany(server);
        const feed = await co.addProduct(40);
        const taken = await accepted(co.book([[feed, 40]], CHECKED, co.admin));
        await accepted(co.dispatch(taken, [[feed, 1]]));
        await co.admin.run('changeCustomer', {id: co.customerId, creditLimit: 0});
        const lines = [{productId: feed.id, quantity: 40, expectedUnitPrice: 1}];
        assert.deepEqual(await askedAbout(co.book([], {...CHECKED, lines}), taken), [
            {
                id: taken.id,
                kind: 'order',
                title: taken.number,
                details: ['40 bags Calf Starter', '₹10,000, partially dispatched'],
                ...byAdministrator(co),
            },
        ]);
    });

    test('needs the same customer, products and quantities, however the lines are entered', async () => {
        const co = await testCompany(server);
        const [feed, bran, salt] = [await co.addProduct(900), await co.addProduct(900), await co.addProduct(900)];
        const order = await accepted(
            co.book([
                [feed, 10],
                [bran, 5],
            ]),
        );
        await askedAbout(
            co.book(
                [
                    [bran, '5.0'],
                    [feed, 4],
                    [feed, 6],
                ],
                {...CHECKED, warehouseId: await co.addWarehouse()},
            ),
            order,
        );
        const others: Line[][] = [
            [[feed, 10]],
            [
                [feed, 5],
                [bran, 10],
            ],
            [
                [feed, 10],
                [salt, 5],
            ],
            [
                [feed, 10],
                [bran, 5],
                [salt, 1],
            ],
        ];
        for (const lines of others) {
            await accepted(co.book(lines, CHECKED));
        }
        await accepted(co.book([[feed, 10]], {...CHECKED, customerId: (await co.addCustomer()).id}));
    });

    test('is compared as it stands: amended, closed or paid, but not cancelled', async () => {
        const co = await testCompany(server);
        const [feed, bran] = [await co.addProduct(900), await co.addProduct(900)];
        const both = (quantity: number): Line[] => [
            [feed, quantity],
            [bran, quantity],
        ];
        const amended = await accepted(co.book(both(10)));
        await accepted(co.amend(amended, [[feed, 12]]), 200);
        await askedAbout(co.book([[feed, 12]], CHECKED), amended);
        await accepted(co.cancel(amended), 200);
        await accepted(co.book([[feed, 12]], CHECKED));

        const closed = await accepted(co.book(both(10), CHECKED));
        await accepted(co.dispatch(closed, [[feed, 4]]));
        await accepted(co.close(closed), 200);
        await accepted(co.pay(closed, 1000));
        const [shown] = await askedAbout(co.book([[feed, 4]], CHECKED), closed);
        assert.deepEqual(shown?.details, ['4 bags Calf Starter', '₹1,000, dispatched']);
    });

    test('counts for 48 hours', async () => {
        const co = await testCompany(server);
        const {feed, order} = await co.usualOrder();
        await co.wait(2 * DAY_MS);
        await askedAbout(co.book([[feed, 40]], CHECKED), order);
        await co.wait(1);
        await accepted(co.book([[feed, 40]], CHECKED));
    });

    test('of many products is shown by its first five', async () => {
        const co = await testCompany(server);
        const lines: Line[] = [];
        for (const name of 'ABCDEFG') {
            lines.push([await co.addProduct(9, {name}), 1]);
        }
        const order = await accepted(co.book(lines));
        const [shown] = await askedAbout(co.book(lines, CHECKED), order);
        assert.deepEqual(shown?.details.slice(4), ['1 bag E', 'and 2 more', '₹1,750, booked']);
    });
});

for (const [kind, endpoint] of [
    ['payment', 'recordPayment'],
    ['refund', 'recordRefund'],
] as const) {
    describe(`a ${kind}`, () => {
        /** With an advance to refund, and two members who may do either. */
        async function office() {
            const co = await companyOwed(server);
            await co.setOpening(-100_000);
            const enter = (amount: number, reference?: string, more = {}, by = co.admin) =>
                by.send(endpoint, {
                    customerId: co.customerId,
                    amount,
                    method: 'cheque',
                    reference,
                    ...CHECKED,
                    ...more,
                });
            return {...co, enter, colleague: await co.hire('admin')};
        }

        test('is found by the digits of its reference, at any age, amount and method, until it is reversed', async () => {
            const co = await office();
            const cheque = await accepted(co.enter(60_000, 'CHQ 004417'));
            assert.deepEqual(await askedAbout(co.enter(60_000, '4417'), cheque), [
                {id: cheque.id, kind, title: '₹60,000', details: ['Cheque · CHQ 004417'], ...byAdministrator(co)},
            ]);
            await co.wait(40 * DAY_MS);
            for (const reference of ['00 44-17', 'चेक ४४१७', '#４４１７']) {
                await askedAbout(co.enter(5, reference, {method: 'cash'}), cheque);
            }
            await accepted(co.enter(5, '44170'));
            const other = await co.addCustomer({openingBalance: -9}, co.admin);
            await accepted(co.enter(5, '4417', {customerId: other.id}));
            await accepted(co.reverse(cheque), 200);
            await accepted(co.enter(60_000, '4417'));
        });

        test('is found by its amount, unless both have references', async () => {
            const co = await office();
            const [first, second] = [await accepted(co.enter(400, '101')), await accepted(co.enter(400, '102'))];
            await askedAbout(co.enter(400, 'cash', {method: 'cash'}), second, first);
            const bare = await accepted(co.enter(400.01, 'cash'));
            await askedAbout(co.enter(400.01, '103'), bare);
            await askedAbout(co.enter(400.01), bare);
            await accepted(co.enter(7, 'cash'));
            await accepted(co.enter(8, '000'));
            await accepted(co.reverse(bare), 200);
            await accepted(co.enter(400.01));
        });

        test("of the same amount counts for 12 hours if it is one's own, and 30 days if a colleague's", async () => {
            const co = await office();
            const [own, theirs] = [await accepted(co.enter(1)), await accepted(co.enter(2, '', {}, co.colleague))];
            await co.wait(DAY_MS / 2);
            await askedAbout(co.enter(1), own);
            await co.wait(1);
            await accepted(co.enter(1));
            await co.wait(29.5 * DAY_MS - 1);
            await askedAbout(co.enter(2), theirs);
            await co.wait(1);
            await accepted(co.enter(2));
        });
    });
}

test('a payment is found on any order or none, ahead of the balance, and never among refunds', async () => {
    const co = await companyOwed(server, 500, 900);
    const [small, large] = co.orders;
    const cheque = {...CHECKED, reference: '55'};
    const onOrder = await accepted(co.pay(small!, 500, cheque));
    const money = {...cheque, customerId: co.customerId, amount: 500, method: 'cash'};
    await askedAbout(co.pay(small!, 500, cheque), onOrder);
    await askedAbout(co.pay(large!, 500, cheque), onOrder);
    await askedAbout(co.sales.send('recordPayment', money), onOrder);
    const onAccount = await co.collect(3000, {reference: '56'});
    await askedAbout(co.pay(large!, 900, {...CHECKED, reference: '56'}), onAccount);

    await accepted(co.admin.send('recordRefund', money));
    await accepted(co.admin.send('recordRefund', {...money, reference: '57'}));
    await accepted(co.sales.send('recordPayment', {...money, reference: '57'}));
});

for (const way of ['expect', 'receive'] as const) {
    describe(way === 'expect' ? 'an expected receipt' : 'an unplanned receipt', () => {
        async function depot() {
            const co = await testCompany(server);
            const enter = (lines: Line[], supplier: string, reference: string, more = {}) =>
                co[way](lines, {supplier, reference, ...CHECKED, ...more});
            return {...co, enter, feed: await co.addProduct(0), bran: await co.addProduct(0)};
        }

        test('is found by its reference with a product in common for 30 days, and with its supplier for good', async () => {
            const {enter, feed, bran, ...co} = await depot();
            const first = await accepted(co.receive([[feed, 200]], {supplier: 'R. K. Mills', reference: 'CH-088'}));
            assert.deepEqual(await askedAbout(enter([[bran, 1]], 'rk  mills,', '88'), first), [
                {
                    id: first.id,
                    kind: 'receipt',
                    title: 'R. K. Mills',
                    details: ['200 bags Calf Starter', 'CH-088, received'],
                    ...byAdministrator(co),
                },
            ]);
            await accepted(enter([[await co.addProduct(0), 200]], 'Salt Works', '88'));
            await accepted(enter([[feed, 200]], 'R. K. Mills', '88', {warehouseId: await co.addWarehouse()}));
            await co.wait(30 * DAY_MS);
            await askedAbout(
                enter(
                    [
                        [feed, 1],
                        [bran, 1],
                    ],
                    'Arkay',
                    '८८',
                ),
                first,
            );
            await co.wait(1);
            await accepted(enter([[feed, 1]], 'Arkay', '88'));
            await askedAbout(enter([[bran, 1]], 'RK Mills', '88'), first);
        });

        test('is found by its goods for 48 hours, unless both have references', async () => {
            const {enter, feed, bran, ...co} = await depot();
            const numbered = await accepted(co.receive([[feed, 200]], {reference: '1'}));
            const bare = await accepted(co.receive([[bran, 50]], {reference: 'none'}));
            await co.wait(2 * DAY_MS);
            await askedAbout(enter([[feed, 200]], 'Other', 'none'), numbered);
            await askedAbout(enter([[bran, 50]], 'Other', '2'), bare);
            await accepted(enter([[feed, 200]], 'Feed Mill', '3'));
            await accepted(
                enter(
                    [
                        [bran, 50],
                        [feed, 1],
                    ],
                    'Feed Mill',
                    'none',
                ),
            );
            await co.wait(1);
            await accepted(enter([[bran, 50]], 'Feed Mill', 'none'));
        });

        test('is not found once rejected', async () => {
            const {enter, feed, ...co} = await depot();
            for (const reference of ['9', 'none']) {
                const awaited = await accepted(co.expect([[feed, 5]], {reference}));
                await askedAbout(enter([[feed, 5]], 'Feed Mill', '9'), awaited);
                await co.manager.run('rejectReceipt', {id: awaited.id, reason: 'Wet'});
            }
            await accepted(enter([[feed, 5]], 'Feed Mill', '9'));
        });
    });
}

test('only an unplanned receipt is asked about any pending one with the same products', async () => {
    const co = await testCompany(server);
    const [feed, bran] = [await co.addProduct(0), await co.addProduct(0)];
    const awaited = await accepted(co.expect([[feed, 200]], {reference: 'PO-1'}));
    await accepted(
        co.expect(
            [
                [feed, 200],
                [bran, 1],
            ],
            {reference: 'PO-2'},
        ),
    );
    await co.wait(40 * DAY_MS);
    const truck = {...CHECKED, supplier: 'Other', reference: 'CH-3'};
    const [shown] = await askedAbout(co.receive([[feed, 190]], truck, co.manager), awaited);
    assert.deepEqual(shown?.details, ['200 bags Calf Starter', 'PO-1, expected']);
    await accepted(co.receive([[bran, 1]], {...truck, reference: 'CH-4'}));
    await accepted(co.expect([[feed, 190]], truck));
});

test('a confirmed receipt has the goods that came, and is as old as its entry', async () => {
    const co = await testCompany(server);
    const feed = await co.addProduct(0);
    const {id, lines} = await accepted(co.expect([[feed, 200]], {reference: 'none'}));
    await co.wait(2 * DAY_MS);
    await co.manager.run('confirmReceipt', {id, lines: [{receiptLineId: lines[0]!.id, receivedQty: 198}]});
    await askedAbout(co.receive([[feed, 198]], CHECKED), {id});
    await co.wait(1);
    await accepted(co.receive([[feed, 198]], CHECKED));
});

describe('a customer', () => {
    test('is found by the last ten digits of the phone, or by name and town, within the company', async () => {
        await testCompany(server);
        const co = await testCompany(server);
        const add = (name: string, more = {}) => co.admin.send('createCustomer', {name, ...CHECKED, ...more});
        const lake = {id: co.customerId};
        await askedAbout(add('Another', {phone: '+91 ९८७६५-43987'}), lake);
        await askedAbout(add('LAKE-DAIRY.', {locality: 'Lake side'}), lake);
        await askedAbout(add('Lake Dairy', {locality: 'Lakeside', phone: '09876543987'}), lake);

        const hill = await accepted(add('Lake Dairy', {locality: 'Hillside', phone: '88765 43987'}));
        assert.deepEqual(await askedAbout(add('Lake Dairy', {locality: 'Hillside'}), hill), [
            {
                id: hill.id,
                kind: 'customer',
                title: 'Lake Dairy',
                details: ['Hillside', '88765 43987'],
                ...byAdministrator(co),
            },
        ]);
        const townless = await accepted(add('राम डेअरी'));
        await askedAbout(add('रामडेअरी'), townless);
        await accepted(add('रमा डेअरी'));
    });

    test('is asked about only once the Sales Executive and the price list are found fit', async () => {
        const co = await testCompany(server);
        const add = (more = {}) =>
            co.admin.send('createCustomer', {name: 'Lake Dairy', locality: 'Lakeside', ...CHECKED, ...more});
        await invalidAt(add({salesMemberId: co.manager.member.id}), 'salesMemberId');
        await refused(add({priceListId: randomUUID()}), 'not_found');
        await askedAbout(add(), {id: co.customerId});
    });

    test('is checked in an edit only for what it changes, and is then found as edited', async () => {
        const co = await testCompany(server);
        const [twin, lake] = [await co.addCustomer(), {id: co.customerId}];
        const edit = ({id}, more, by = co.sales) => by.send('changeCustomer', {id, ...CHECKED, ...more});
        await accepted(edit(twin, {name: 'Lake dairy', phone: '+91 9876543987', creditLimit: 5}), 200);
        await accepted(edit(twin, {locality: 'Hillside'}), 200);
        await askedAbout(edit(twin, {locality: 'Lakeside'}), lake);
        await accepted(edit(twin, {phone: '70000 00001'}), 200);
        await askedAbout(edit(lake, {phone: '7000000001'}), twin);
        await askedAbout(edit(lake, {locality: 'hillside'}), twin);
        await refused(edit(lake, {phone: '7000000001'}, await co.hire('sales')), 'forbidden');
    });
});

describe('a figure that the user saw', () => {
    test('on hand must still stand for an adjustment, which is said ahead of any shortage', async () => {
        const co = await testCompany(server);
        const {feed, order} = await co.usualOrder();
        await accepted(co.dispatch(order, [[feed, 5]]));
        for (const expectedOnHand of [100, 0, 55]) {
            assert.equal((await refused(co.adjust(feed, -100, {expectedOnHand}), 'changed')).onHand, '95.00');
        }
        await accepted(co.adjust(feed, -5, {expectedOnHand: '95.0'}));
        await co.assertStock(feed, 90, 35);
        await accepted(co.adjust(await co.addProduct(0), 3, {expectedOnHand: 0}));
    });

    test('as a credit limit is asked about again if it has fallen, on booking and on amending', async () => {
        const co = await testCompany(server);
        const {feed, order} = await co.usualOrder();
        await co.admin.run('changeCustomer', {id: co.customerId, creditLimit: 5000});
        const saw = (expectedCreditLimit: number) => ({confirmCredit: true, expectedCreditLimit});
        assert.equal((await refused(co.book([[feed, 1]], saw(5000.01)), 'credit_limit')).creditLimit, '5000.00');
        await refused(co.amend(order, [[feed, 41]], saw(5000.01)), 'credit_limit');
        await accepted(co.book([[feed, 1]], saw(5000)));
        await accepted(co.amend(order, [[feed, 41]], saw(0)), 200);
    });
});
