import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Dispatch} from '@feed-erp/domain';
import {accepted, idsOf, refused} from '../support/client';
import {testCompany} from '../support/company';
import {testServer} from '../support/server';

const server = await testServer();
const co = await testCompany(server);
const feed = await co.addProduct(1000, {bagWeightKg: 50});
const riverside = await co.addWarehouse();
await accepted(co.receive([[feed, 1000]], {warehouseId: riverside}));
const rare = await co.addCustomer({name: 'Rare Poultry', phone: '90000 10101', locality: 'Upland'});
for (let count = 0; count < 8; count += 1) {
    await co.addCustomer({name: 'Rare Visitor', phone: '77777', locality: 'Lowland'});
}

// The last instant of one day in the company's zone, the first of the next, and today.
const INSTANTS = ['2027-03-08T18:29:59.999Z', '2027-03-08T18:30:00.000Z', server.clock.now().toISOString()];
const DAYS = ['2027-03-08', '2027-03-09', '2027-03-10'];
const SPELLINGS = ['mh 15 xx 0101', 'MH-15-XX-0101', 'MH15XX0101'];
const PER_DAY = 20;

/** Newest first. Only the first two are Rare Poultry's, so that a search has to look far back for them. */
const register: Dispatch[] = [];
for (let index = 0; index < 3 * PER_DAY; index += 1) {
    server.clock.set(INSTANTS[Math.floor(index / PER_DAY)]!);
    const where = {
        customerId: index < 2 ? rare.id : co.customerId,
        warehouseId: index % 4 ? co.warehouseId : riverside,
    };
    const order = await accepted(co.book([[feed, 10]], where));
    const vehicleNo = index % 5 ? `KA 05 MX ${7300 + (index % 9)}` : SPELLINGS[index % 3];
    const driverName = index < 10 ? 'José Ware' : 'Imran Khan';
    const sent = await accepted(co.dispatch(order, [[feed, 1 + (index % 7)]], {vehicleNo, driverName}, co.admin));
    register.unshift(index % 10 === 5 ? await accepted(co.undo(sent, {}, co.admin), 200) : sent);
}

const dayOf = (dispatch: Dispatch) => DAYS[INSTANTS.indexOf(dispatch.at)];
const serialIs = (serial: number) => (dispatch: Dispatch) => Number(dispatch.number.slice(-5)) === serial;

const SEARCHES: [q: string | undefined, keeps: (dispatch: Dispatch) => boolean][] = [
    [undefined, () => true],
    ['Mh 15-xx0101', ({vehicleNo}) => SPELLINGS.includes(vehicleNo)],
    ['0101', ({vehicleNo}) => SPELLINGS.includes(vehicleNo)],
    ['ka05', ({vehicleNo}) => vehicleNo.startsWith('KA')],
    ['imran', ({driverName}) => driverName === 'Imran Khan'],
    // Each of his vehicles has since had another driver.
    ['WARE jose', ({driverName}) => driverName === 'José Ware'],
    // It is one letter from Rare Poultry, but matches as typed.
    ['ware', ({driverName}) => driverName === 'José Ware'],
    ['lake', ({customerId}) => customerId === co.customerId],
    ['rare', ({customerId}) => customerId === rare.id],
    ['rare poltry', ({customerId}) => customerId === rare.id],
    ['90000 10101', ({customerId}) => customerId === rare.id],
    ['DN-2027-00015', serialIs(15)],
    ['so 2027 16', serialIs(16)],
    ['15', serialIs(15)],
    ['DN-2027', () => true],
    ['DN-2026', () => false],
    ['100%', () => false],
];

function totalsOf(dispatches: Dispatch[], day: string | undefined) {
    const standing = dispatches.filter(each => dayOf(each) === day && !each.undoneAt);
    const bags = standing.reduce((total, each) => total + Number(each.bags), 0);
    const weightKg = (bags * 50).toFixed(2);
    return {day, bags: bags.toFixed(2), kg: '0.00', weightKg, knownWeightKg: weightKg, unweighedBags: '0.00'};
}

for (const [q, keeps] of SEARCHES) {
    test(`searching for ${q ?? 'nothing'} gives each match once, with whole days' totals on every page`, async () => {
        for (const [by, warehouseId, limit] of [
            [co.sales, undefined, 7],
            [co.sales, undefined, 1],
            [co.manager, co.warehouseId, 50],
        ] as const) {
            const expected = register.filter(each => keeps(each) && (!warehouseId || each.warehouseId === warehouseId));
            const found: Dispatch[] = [];
            let cursor: string | null = null;
            do {
                const page = await by.run('listDispatches', {q, limit, cursor});
                assert.deepEqual(
                    page.days,
                    [...new Set(page.items.map(dayOf))].map(day => totalsOf(expected, day)),
                );
                assert.equal(page.correctedFrom, q === 'rare poltry' ? q : undefined);
                found.push(...page.items);
                cursor = page.nextCursor;
            } while (cursor);
            assert.deepEqual(found, expected);
        }
    });
}

test("the register is for whoever may read the orders, and no other company's", async () => {
    const there = register.filter(each => each.warehouseId === riverside);
    assert.deepEqual(idsOf(await co.sales.all('listDispatches', {warehouseId: riverside})), idsOf(there));
    await refused(co.manager.send('listDispatches', {warehouseId: riverside}), 'forbidden');
    await refused(co.manager.send('getDispatch', {id: there[0]?.id}), 'forbidden');
    const {admin} = await testCompany(server);
    await refused(admin.send('getDispatch', {id: there[0]?.id}), 'not_found');
    for (const [q] of SEARCHES) {
        assert.deepEqual(await admin.run('listDispatches', {q}), {items: [], nextCursor: null, days: []});
    }
});

test("a day's total and Dashboard give the weight that is known, and the bags that it leaves out", async () => {
    const other = await testCompany(server);
    const [weighed, unweighed] = [await other.addProduct(10, {bagWeightKg: 50}), await other.addProduct(10)];
    const order = await accepted(
        other.book([
            [weighed, 5],
            [unweighed, 5],
        ]),
    );
    await accepted(other.cancel(await accepted(other.book([[weighed, 5]]))), 200);
    await accepted(other.dispatch(order, [[weighed, 2]]));
    await accepted(other.undo(await accepted(other.dispatch(order, [[weighed, 1]]))), 200);
    await accepted(
        other.dispatch(order, [
            [weighed, 1],
            [unweighed, 1],
        ]),
    );
    for (const limit of [1, 50]) {
        const {days} = await other.manager.run('listDispatches', {limit});
        assert.deepEqual(days, [
            {
                day: '2027-03-10',
                bags: '4.00',
                kg: '0.00',
                weightKg: null,
                knownWeightKg: '150.00',
                unweighedBags: '1.00',
            },
        ]);
    }
    const {ordersToday, bookedToday, dispatchedTodayKg, unweighedBagsToday} = await other.admin.run('getDashboard');
    assert.deepEqual(
        [ordersToday, bookedToday, dispatchedTodayKg, unweighedBagsToday],
        [1, '2500.00', '150.00', '1.00'],
    );
});
