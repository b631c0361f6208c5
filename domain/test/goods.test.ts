import assert from 'node:assert/strict';
import {test} from 'node:test';
import {cargoOf, toldApart, weigh} from '../src';

test('goods are weighed as far as they can be, though their whole weight is unknown', () => {
    const lines = [
        {unit: 'bag', bagWeightKg: '50.00', quantity: '40.00'},
        {unit: 'bag', bagWeightKg: null, quantity: '6.00'},
        {unit: 'kg', bagWeightKg: null, quantity: '12.50'},
    ];
    assert.deepEqual(weigh(lines), {bags: '46.00', kg: '12.50', knownWeightKg: '2012.50', unweighedBags: '6.00'});
    assert.equal(cargoOf(lines).weightKg, null);
});

test('only namesakes get their SKU and bag weight, whatever their letter case, and only once', () => {
    const lines = [
        {productId: '1', productName: 'Bran', sku: 'B-1', bagWeightKg: '50.00'},
        {productId: '2', productName: 'BRAN', sku: 'B-2', bagWeightKg: null},
        {productId: '3', productName: 'Mash', sku: 'M', bagWeightKg: '25.00'},
        {productId: '3', productName: 'Mash', sku: 'M', bagWeightKg: '25.00'},
    ];
    const names = toldApart(toldApart(lines)).map(line => line.productName);
    assert.deepEqual(names, ['Bran (B-1 · 50 kg bag)', 'BRAN (B-2)', 'Mash', 'Mash']);
});
