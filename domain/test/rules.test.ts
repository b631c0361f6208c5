import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import * as domain from '../src';

test('each line rounds half up before the lines are summed', () => {
    const line = {quantity: '0.50', unitPrice: '2.01'};
    assert.deepEqual(domain.orderTotals([line, line], '0.02'), {
        subtotal: '2.02',
        discount: '0.02',
        freight: '0.00',
        total: '2.00',
    });
});

test('the largest quantity at the largest price is exact, and over the limit', () => {
    const totals = domain.orderTotals([{quantity: '9999999.99', unitPrice: '99999999999.99'}], '0.00');
    assert.equal(totals.total, '999999998999900000.00');
    assert.equal(domain.totalsError(totals).path, 'lines');
});

test('figures that differ by a hundredth compare rightly, also past what a float tells apart', () => {
    const rising = [
        '-99999999999.99',
        '-0.01',
        '0.00',
        '9.99',
        '10.00',
        '999999998999900000.00',
        '999999998999900000.01',
    ];
    for (const [place, a] of rising.entries()) {
        assert.deepEqual(
            rising.map(b => domain.exceeds(a, b)),
            rising.map((_, other) => place > other),
        );
    }
    assert.equal(domain.exceeds('0.00', '0'), false);
});

test('closing shrinks the discount in proportion, half up', () => {
    const lines = [{quantity: '2.00', dispatchedQty: '1.00', freeQty: '0.00', unitPrice: '10.00'}];
    const {subtotal, discount, total} = domain.closedTotals(lines, domain.orderTotals(lines, '0.05'));
    assert.deepEqual([subtotal, discount, total], ['10.00', '0.03', '9.97']);
});

test('a free order is paid, and money on a cancelled order is a refund', () => {
    assert.equal(domain.balanceOf({status: 'booked', total: '0.00', paidAmount: '0.00'}).paymentStatus, 'paid');
    assert.deepEqual(domain.balanceOf({status: 'cancelled', total: '100.00', paidAmount: '40.00'}), {
        paymentStatus: 'partial',
        balanceDue: '0.00',
        refundDue: '40.00',
    });
});

test('amounts group the Indian way for rupees alone', () => {
    assert.equal(domain.formatMoney('1234567.50', 'INR'), '₹12,34,567.50');
    assert.equal(domain.formatMoney('-1234567.00', 'USD'), '-$1,234,567');
    assert.equal(domain.formatMoney('100.00', 'KES'), 'KES\u00a0100');
});

test('search ignores case and Latin accents, and keeps Indic vowel signs', () => {
    assert.equal(domain.fold('  MARÍA   Søn '), 'maria son');
    assert.notEqual(domain.fold('किसान'), domain.fold('कसन'));
});

test('a phone number is one search term however it is spaced', () => {
    for (const typed of ['90000 00001', '+91 90000-00001', '(0) 900 000 0001', '९००००००००१']) {
        assert.deepEqual(domain.searchTerms(typed), ['9000000001']);
    }
});

test('text is trimmed, counted in characters, and blank counts as missing', () => {
    assert.equal(domain.text.parse(' a '), 'a');
    assert.ok(domain.text.safeParse('🐄'.repeat(200)).success);
    for (const bad of ['a'.repeat(201), ' \u200b ', 'a\0', 'a\ud800']) {
        assert.equal(domain.text.safeParse(bad).success, false);
    }
});

test('a change tells a blank field from one left out', () => {
    assert.deepEqual(domain.customerChange.parse({creditLimit: ' '}), {creditLimit: null});
    assert.deepEqual(domain.customerChange.parse({name: 'A'}), {name: 'A'});
});

test('lines of one product merge, within the limits', () => {
    const productId = randomUUID();
    const read = (...quantities) =>
        domain.orderForm.shape.lines.safeParse(quantities.map(quantity => ({productId, quantity})));
    assert.deepEqual(
        read('30', 30.5).data.map(line => [line.productId, line.quantity]),
        [[productId, '60.50']],
    );
    assert.equal(domain.fieldErrors(read('9999999', '1').error)[0].path, '1.quantity');
    assert.deepEqual(domain.fieldErrors(read(...Array(201).fill('x')).error), [
        {path: '', message: 'Use 200 lines at most'},
    ]);
});
