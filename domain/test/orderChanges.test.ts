import assert from 'node:assert/strict';
import {test} from 'node:test';
import * as domain from '../src';

const line = (quantity, dispatchedQty = '0.00') => ({
    id: 'line',
    quantity,
    dispatchedQty,
    unitPrice: '10.00',
    unitDiscount: '0.00',
    freeQty: '0.00',
    returnedQty: '0.00',
});
const orderOf = dispatchedQty => ({
    subtotal: '100.00',
    discount: '5.00',
    freight: '0.00',
    total: '95.00',
    lines: [line('10.00', dispatchedQty)],
});

test('status follows from the lines, and an order with nothing left is dispatched though nothing is out', () => {
    const statuses = [[line('1.00')], [line('1.00', '1.00'), line('1.00')], [line('1.00', '1.00')], [line('0.00')]];
    assert.deepEqual(statuses.map(domain.statusOf), ['booked', 'partially_dispatched', 'dispatched', 'dispatched']);
});

test('an amendment shrinks the discount only once goods are out, and never raises it', () => {
    const discountAfter = (out, quantity, set?) =>
        domain.amendedTotals(orderOf(out), [line(quantity)], {discount: set}).discount;
    assert.equal(discountAfter('0.00', '5.00'), '5.00');
    assert.equal(discountAfter('1.00', '5.00'), '2.50');
    assert.equal(discountAfter('1.00', '20.00'), '5.00');
    assert.equal(discountAfter('1.00', '5.00', '0.00'), '0.00');
});

const by = role => ({member: {role}, company: {currency: 'INR'}});

test('only an Administrator has no ceiling on the discount once goods are out', () => {
    const refusal = (role, out, discount) => domain.billRefusal(by(role), orderOf(out), [line('5.00')], {discount});
    assert.equal(refusal('sales', '0.00', '9.00'), undefined);
    assert.equal(refusal('admin', '1.00', '9.00'), undefined);
    assert.equal(refusal('sales', '1.00', '2.50'), undefined);
    assert.match(refusal('sales', '1.00', '2.51').message, /above ₹2.50/);
});

test('a line stops at what is out, and is raised only while its product is sold as it was', () => {
    const booked = {...line('10.00', '4.00'), productName: 'Bran', unit: 'bag', bagWeightKg: '50.00'};
    const product = {archived: false, price: '10.00', bagWeightKg: '50.00'};
    const why = (quantity, change = {}) =>
        domain.lineRefusal(by('admin'), booked, {quantity}, {...product, ...change})?.message;
    assert.deepEqual(
        [why('4.00', {archived: true}), why('10.00', {price: '9.00'}), why('11.00')],
        Array(3).fill(undefined),
    );
    assert.equal(why('3.99'), 'Bran cannot go below the 4 bags already dispatched.');
    assert.equal(domain.lineRefusal(by('admin'), booked).message, why('3.99'));
    assert.match(why('11.00', {archived: true}), /archived/);
    assert.match(why('11.00', {price: '9.00'}), /^The price/);
    assert.match(why('11.00', {bagWeightKg: null}), /^The bag weight/);
});

test('a return shrinks the discount in proportion, half up', () => {
    const {subtotal, discount, total} = domain.returnedTotals(orderOf('10.00'), [
        {orderLineId: 'line', quantity: '0.25'},
    ]);
    assert.deepEqual([subtotal, discount, total], ['97.50', '4.88', '92.62']);
});

test('a vehicle is the same whatever its letter case, spaces, hyphens and digits', () => {
    for (const typed of ['MH 15 XX 0101', 'mh-15-xx-0101', 'MH–15‑XX ०१०१']) {
        assert.equal(domain.vehicleKey(typed), 'mh15xx0101');
    }
});
