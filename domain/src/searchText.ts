import {digitsOf, fold, nationalNumber, PHONE_MIN_DIGITS} from './text';

const APOSTROPHES = /['`‘ʼ]/g;
const WORD = /[^\s.,;:/()&+#"“”।‐-―−-]+/g;
const INITIALS = /(^| )(\S(?: \S)+)(?= |$)/g;
const PHONE_CHARACTERS = /^[\d\s+().-]+$/;
/** Where no space ends the prefix, it is taken to have two digits, apart from +1 and +7. */
const COUNTRY_PREFIX = /(^|[\s(])\+(?:\d{1,3}(?!\d)|[17]|\d\d)/;
const TRUNK_PREFIX = /^0(?=[1-9]\d{4})/;
/** `SO-2027-00012`, `so 2027 12`, `SO202700012`, `#00012` or `12`. */
const WHOLE_NUMBER = /^(so|dn)?[\s#/-]*(?:(\d{4})(?:[\s/-]+|(?=\d{5})))?(\d{1,9})$/;
const YEAR_OF_NUMBERS = /^(so|dn)[\s#/-]*(20\d\d)[\s/-]*$/;

/** In a key, between the words and the same words run together. */
export const KEY_DIVIDER = '\n';

function wordsOf(folded: string): string[] {
    return folded.replace(APOSTROPHES, '').match(WORD) ?? [];
}

/** What a record is found by: its words, without letter case, Latin accents or punctuation. */
export function searchKey(text: string): string {
    const words = wordsOf(fold(text));
    return words.join(' ') + KEY_DIVIDER + words.join('');
}

export function customerSearchKey(customer: {name: string; phone: string; locality: string}): string {
    return searchKey(customerWords(customer));
}

export function customerWords({name, locality, phone}: {name: string; phone: string; locality: string}): string {
    return `${name} ${locality} ${digitsOf(phone)}`;
}

/** The words of a search. Initials are one term, and so is a phone number, however it is spaced or prefixed. */
export function searchTerms(text: string): string[] {
    const folded = fold(text);
    const local = folded.replace(COUNTRY_PREFIX, '$1');
    if (PHONE_CHARACTERS.test(local) && digitsOf(local).length >= PHONE_MIN_DIGITS) {
        return [nationalNumber(local).replace(TRUNK_PREFIX, '')];
    }
    return wordsOf(local)
        .join(' ')
        .replace(INITIALS, (_, before: string, initials: string) => before + initials.replace(/ /g, ''))
        .split(' ')
        .filter(Boolean);
}

/** What was typed of an order's or a dispatch's number. It has a year, digits or both. */
export interface NumberSearch {
    prefix?: string;
    year?: number;
    /** The serial number or its end, with any zeros that were typed. */
    digits?: string;
}

export function readNumberSearch(text: string): NumberSearch | undefined {
    const folded = fold(text);
    const [found, prefix, year, digits] = YEAR_OF_NUMBERS.exec(folded) ?? WHOLE_NUMBER.exec(folded) ?? [];
    return found ? {prefix: prefix?.toUpperCase(), year: year ? Number(year) : undefined, digits} : undefined;
}

/** `23` is order 00023 exactly, and part of 00123. `SO-2026` is part of each order number of that year. */
export function matchNumber(search: NumberSearch, number: string): 'exact' | 'part' | undefined {
    const [prefix, year, serial = ''] = number.split('-');
    if ((search.prefix && search.prefix !== prefix) || (search.year && search.year !== Number(year))) {
        return undefined;
    }
    if (search.digits && Number(search.digits) === Number(serial)) {
        return 'exact';
    }
    return serial.endsWith(search.digits ?? '') ? 'part' : undefined;
}
