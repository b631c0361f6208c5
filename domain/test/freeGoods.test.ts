import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import * as domain from '../src';

const figure = value => value.toFixed(2);

function lineOf(quantity, free, {out = 0, price = 10, off = 0, id = 'line'} = {}) {
    const goods = {quantity: figure(quantity), freeQty: figure(free)};
    const rest = {unitPrice: figure(price), unitDiscount: figure(off), dispatchedQty: figure(out), returnedQty: '0.00'};
    return domain.priced({id, ...goods, ...rest, agreed: domain.agreementOf(goods)});
}

const freeAt = (line, quantity) => Number(domain.loweredLine(line, figure(quantity)).freeQty);

test("a line's amount is what is billed at its rate, rounded half up once", () => {
    assert.equal(lineOf(110, 10, {price: 1450, off: 30}).amount, '142000.00');
    assert.equal(lineOf(1, 0.5, {price: 2.02, off: 0.01}).amount, '1.01');
    assert.equal(lineOf(3, 3).amount, '0.00');
});

test('free goods fall in proportion to the nearest whole unit, a half going up', () => {
    assert.deepEqual(
        [110, 105, 104, 61, 60, 6, 5.5, 5.49, 0].map(quantity => freeAt(lineOf(110, 10), quantity)),
        [10, 10, 9, 6, 5, 1, 1, 0, 0],
    );
});

test('they never rise, pass the quantity, or fall so far that more is billed', () => {
    assert.equal(freeAt(lineOf(10, 0.6), 9), 0.6);
    assert.equal(freeAt(lineOf(10, 10), 2.6), 2.6);
    assert.equal(freeAt(lineOf(10, 10), 2.4), 2.4);
    assert.equal(freeAt(lineOf(10, 1.4), 9.9), 1.3);
});

test('a proportion is agreed anew by an Administrator, or while none of the line is out', () => {
    const agreed = (role, out, terms) => domain.amendedLine(lineOf(11, 1, {out}), terms, role).agreed?.quantity;
    assert.equal(agreed('sales', 0, {quantity: '20.00'}), '20.00');
    assert.equal(agreed('admin', 1, {quantity: '20.00'}), '20.00');
    assert.equal(agreed('sales', 1, {quantity: '20.00'}), '11.00');
    assert.equal(agreed('admin', 1, {quantity: '11.00', freeQty: '0.00'}), undefined);
    const returned = domain.loweredLine(lineOf(11, 1), '6.00');
    assert.equal(
        domain.amendedLine(returned, {quantity: '6.00', unitDiscount: '1.00'}, 'admin').agreed.quantity,
        '11.00',
    );
});

const RUNS = {seed: Number(process.env.FEED_TEST_SEED ?? 1), numRuns: 1000};
/** In thousandths. Most rounding faults show when nearly all of a line is kept. */
const part = fc.oneof(fc.nat(1000), fc.integer({min: 950, max: 1000}));
const partOf = (whole, thousandths) => Math.floor((Number(whole) * thousandths) / 10) / 100;
const anyLine = fc.record({
    hundredths: fc.integer({min: 1, max: 3000}),
    price: fc.nat(2000),
    free: part,
    off: part,
    out: part,
});

const CHANGES = {
    lower(order, line, kept, role) {
        const quantity = domain.greatest(figure(partOf(line.quantity, kept)), line.dispatchedQty);
        const lines = order.lines.map(each => (each === line ? domain.amendedLine(line, {quantity}, role) : each));
        return {...domain.amendedTotals(order, lines, {}), lines};
    },
    takeBack: (order, {id, dispatchedQty}, kept) =>
        domain.returnedTotals(order, [{orderLineId: id, quantity: figure(partOf(dispatchedQty, 1000 - kept))}]),
    close: order => domain.closedTotals(order.lines, order),
};

test('no lowering, return or closing ever raises a bill', () => {
    const anyChange = fc.tuple(
        fc.constantFrom(...Object.keys(CHANGES)),
        fc.nat(),
        part,
        fc.constantFrom('sales', 'admin'),
    );
    const story = [
        fc.array(anyLine, {minLength: 1, maxLength: 3}),
        part,
        fc.nat(900),
        fc.array(anyChange, {minLength: 1}),
    ];
    const holds = (drawn, discount, freight, changes) => {
        const lines = drawn.map(({hundredths, price, free, off, out}, place) => {
            const quantity = hundredths / 100;
            const rest = {id: String(place), price, off: partOf(price, off), out: partOf(quantity, out)};
            return lineOf(quantity, partOf(quantity, free), rest);
        });
        const subtotal = domain.sum(lines.map(line => line.amount));
        let order = {...domain.orderTotals(lines, figure(partOf(subtotal, discount)), figure(freight)), lines};
        for (const [kind, pick, kept, role] of changes) {
            const after = CHANGES[kind](order, order.lines[pick % lines.length], kept, role);
            assert.ok(Number(after.total) <= Number(order.total));
            assert.equal(after.freight, figure(freight));
            after.lines.forEach(({amount, freeQty, quantity}, place) => {
                assert.ok(Number(amount) <= Number(order.lines[place].amount));
                assert.ok(Number(freeQty) >= 0 && Number(freeQty) <= Math.min(order.lines[place].freeQty, quantity));
            });
            order = after;
        }
    };
    fc.assert(fc.property(...story, holds), RUNS);
});

test('bags taken off one at a time end where one lowering would', () => {
    const holds = (billed, free) => {
        const booked = lineOf(billed + free, free);
        for (let left = billed + free - 1, line = booked; left >= 0; left -= 1) {
            line = domain.loweredLine(line, figure(left));
            assert.equal(Number(line.freeQty), freeAt(booked, left));
        }
    };
    fc.assert(fc.property(fc.nat(40), fc.nat(12), holds), RUNS);
});

test('a billed quantity that is typed gets the fewest free bags that a lowering would leave', () => {
    const beside = (line, billed) => Number(domain.freeBeside(line, figure(billed)));
    assert.deepEqual(
        [200, 56, 55, 5, 0].map(billed => beside(lineOf(110, 10), billed)),
        [10, 6, 5, 0, 0],
    );
    assert.equal(beside(lineOf(110, 10, {out: 61}), 55), 6);
    const holds = (billed, free, kept) => {
        const [line, typed] = [lineOf(billed + free, free), partOf(billed, kept)];
        assert.equal(freeAt(line, typed + beside(line, typed)), beside(line, typed));
    };
    fc.assert(fc.property(fc.nat(40), fc.nat(12), part, holds), RUNS);
});
