import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as domain from '../src';

const line = (quantity, dispatchedQty = '0.00') => ({id: 'line', quantity, dispatchedQty, unitPrice: '10.00'});
const orderOf = dispatchedQty => ({
    subtotal: '100.00',
    discount: '5.00',
    total: '95.00',
    lines: [line('10.00', dispatchedQty)],
});

test('status follows from the lines, and an order with nothing left is dispatched though nothing is out', () => {
    const statuses = [[line('1.00')], [line('1.00', '1.00'), line('1.00')], [line('1.00', '1.00')], [line('0.00')]];
    assert.deepEqual(statuses.map(domain.statusOf), ['booked', 'partially_dispatched', 'dispatched', 'dispatched']);
});

test('an amendment shrinks the discount only once goods are out, and never raises it', () => {
    const discountAfter = (out, quantity, set?) => domain.amendedTotals(orderOf(out), [line(quantity)], set).discount;
    assert.equal(discountAfter('0.00', '5.00'), '5.00');
    assert.equal(discountAfter('1.00', '5.00'), '2.50');
    assert.equal(discountAfter('1.00', '20.00'), '5.00');
    assert.equal(discountAfter('1.00', '5.00', '0.00'), '0.00');
});

test('only an Administrator has no ceiling on the discount once goods are out', () => {
    const ceiling = (role, out) => domain.discountCeiling(role, orderOf(out), [line('5.00')]);
    assert.deepEqual(
        [ceiling('sales', '0.00'), ceiling('sales', '1.00'), ceiling('admin', '1.00')],
        [undefined, '2.50', undefined],
    );
});

test('a return shrinks the discount in proportion, half up', () => {
    const totals = domain.returnedTotals(orderOf('10.00'), [{orderLineId: 'line', quantity: '0.25'}]);
    assert.deepEqual(totals, {subtotal: '97.50', discount: '4.88', total: '92.62'});
});

test('a vehicle is the same whatever its letter case, spaces, hyphens and digits', () => {
    for (const typed of ['MH 15 XX 0101', 'mh-15-xx-0101', 'MH–15‑XX ०१०१']) {
        assert.equal(domain.vehicleKey(typed), 'mh15xx0101');
    }
});
