import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {formatForTyping, formatMoney, formatQuantity, readTypedNumber} from '../src';

const READS = {
    '1,00,000': '100000.00',
    '100,000': '100000.00',
    '₹ 4,000': '4000.00',
    ' 40 ': '40.00',
    '१२': '12.00',
    '.5': '0.50',
    '1,35': '1.35',
    '1,5': '1.50',
    '40.': '40.00',
    '007': '7.00',
    'Rs. 4,000/-': '4000.00',
    '1 000': '1000.00',
    '1\u202f234,50 €': '1234.50',
    '1.234,50': '1234.50',
    '1,234.5': '1234.50',
    '1.000.000': '1000000.00',
    "1'000": '1000.00',
    '১২.৫': '12.50',
    '௧௨': '12.00',
    '١٢٫٥': '12.50',
    '４０': '40.00',
    '\u200e40': '40.00',
    '-10': '-10.00',
    '− 10': '-10.00',
    '-₹10': '-10.00',
    '+5': '5.00',
    '-0': '0.00',
    '12,34,567.89': '1234567.89',
};
for (const [typed, value] of Object.entries(READS)) {
    test(`${JSON.stringify(typed)} reads as ${value}`, () => assert.deepEqual(readTypedNumber(typed), {value}));
}

const FAULTS = {
    '1.000': /1\.000 is unclear/,
    '1,2345': /comma in 1,2345/,
    '0,500': /comma/,
    '0.125': /2 decimal places/,
    '12.3456': /2 decimal places/,
    '1,00,00': /grouped unevenly/,
    '4 0': /grouped unevenly/,
    '1.2.3': /grouped/,
    '1e1': /Enter a number/,
    NaN: /Enter a number/,
    '.': /Enter a number/,
    '40 kg': /Enter a number/,
    '½': /Enter a number/,
    '1½': /Enter a number/,
    '--4': /Enter a number/,
    '10²': /Enter a number/,
};
for (const [typed, fault] of Object.entries(FAULTS)) {
    test(`${JSON.stringify(typed)} is refused with its cause`, () => assert.match(readTypedNumber(typed).fault, fault));
}

test('whatever the app shows reads back as the same figure', () => {
    fc.assert(
        fc.property(fc.bigInt(0n, 9999999999999n), hundredths => {
            const value = `${hundredths / 100n}.${String(hundredths % 100n).padStart(2, '0')}`;
            for (const shown of [
                formatMoney(value, 'INR'),
                formatMoney(value, 'USD'),
                formatQuantity(value),
                formatForTyping(value),
            ]) {
                assert.deepEqual(readTypedNumber(shown), {value});
            }
        }),
        {seed: 1, numRuns: 500},
    );
});
