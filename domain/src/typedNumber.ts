import type {Figure} from './decimal';
import {plainText} from './text';

type TypedNumber = {value: Figure; fault?: undefined} | {value?: undefined; fault: string};

const PLAIN = /^(\d+)(?:\.(\d{1,2}))?$/;
const CURRENCY_BEFORE = /^(?:\p{Sc}|rs\.?|inr|रु\.?|रू\.?)\s*/iu;
/** `/-` and `/=` close an amount in South Asia and East Africa. */
const CURRENCY_AFTER = /\s*(?:\p{Sc}|\/[-=])$/u;
const SIGN = /^([+\-−–])\s*/;
/** Groups of three (100,000) or the Indian twos and a three (1,00,000), with one separator throughout. */
const GROUPED = /^[1-9]\d{0,2}([,. '’])(?:\d{3}\1)*\d{3}$|^[1-9]\d?([, ])(?:\d{2}\2)+\d{3}$/;
const ENDS_IN_FRACTION = /^(.*)([.,])(\d*)$/;

function twoPlaces(whole: string, fraction = '', negative = false): TypedNumber {
    const size = `${whole.replace(/\D/g, '').replace(/^0+/, '') || '0'}.${fraction.padEnd(2, '0')}`;
    return {value: (negative && size !== '0.00' ? `-${size}` : size) as Figure};
}

function readDigits(digits: string, negative: boolean): TypedNumber {
    if (!/\d/.test(digits) || /[^\d,. '’]/.test(digits)) {
        return {fault: 'Enter a number, such as 40 or 12.50'};
    }
    if (/^[1-9]\d{0,2}\.\d{3}$/.test(digits)) {
        return {fault: `${digits} is unclear: type ${digits.replace('.', '')}, or use 2 decimal places at most`};
    }
    if (/^\d+$/.test(digits) || GROUPED.test(digits)) {
        return twoPlaces(digits, '', negative);
    }
    const [, whole = '', mark, fraction = ''] = ENDS_IN_FRACTION.exec(digits) ?? [];
    if (!mark || whole.includes(mark) || !(/^\d*$/.test(whole) || GROUPED.test(whole))) {
        return {fault: `The digits of ${digits} are grouped unevenly: type it without separators`};
    }
    if (fraction.length <= 2) {
        return twoPlaces(whole, fraction, negative);
    }
    return mark === ','
        ? {fault: `The comma in ${digits} is unclear: leave it out, or use 2 decimal places at most`}
        : {fault: 'Use 2 decimal places at most'};
}

/** Reads a number as people type it into a decimal with two places, or says why it cannot. It never rounds. */
export function readTypedNumber(typed: string): TypedNumber {
    const plain = PLAIN.exec(typed);
    if (plain?.[1]) {
        return twoPlaces(plain[1], plain[2]);
    }
    // Folding would turn the superscript of 10² into a third digit.
    const text = plainText(typed.replace(/\p{No}/gu, '?'))
        .replace(/\u066b/g, '.')
        .replace(/\u066c/g, ',')
        .replace(/\s+/g, ' ')
        .replace(CURRENCY_BEFORE, '');
    const sign = SIGN.exec(text)?.[1] ?? '+';
    return readDigits(text.replace(SIGN, '').replace(CURRENCY_BEFORE, '').replace(CURRENCY_AFTER, ''), sign !== '+');
}
