/** Most text has none, and can skip the slow Unicode steps. */
const BEYOND_ASCII = /[\u0080-\uffff]/;
const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGITS = /(?![0-9])\p{Nd}/gu;
/** Zero-width characters and direction marks, which come along when text is pasted from a chat. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** The block that holds Latin accents. Indic vowel signs are combining marks too, but lie outside it. */
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
/** Latin letters whose accent Unicode does not split off. */
const FUSED_LETTERS: Record<string, string> = {ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', '’': "'"};
const FUSED = new RegExp(`[${Object.keys(FUSED_LETTERS).join('')}]`, 'g');
const NATIONAL_NUMBER_LENGTH = 10;

export const PHONE_MIN_DIGITS = 5;

/** Unicode lays each script's digits out in a run from 0 to 9, so the place in the run is the value. */
function digitValue(digit: string): string {
    const code = digit.codePointAt(0) ?? 0;
    let place = 0;
    while (DIGIT.test(String.fromCodePoint(code - place - 1))) {
        place += 1;
    }
    return String(place % 10);
}

/** Text without invisible marks, full-width forms or outer spaces, and with every script's digits as 0 to 9. */
export function plainText(text: string): string {
    if (!BEYOND_ASCII.test(text)) {
        return text.trim();
    }
    return text.normalize('NFKC').replace(INVISIBLE, '').replace(FOREIGN_DIGITS, digitValue).trim();
}

function withoutLatinAccents(text: string): string {
    return text
        .normalize('NFD')
        .replace(LATIN_ACCENTS, '')
        .replace(FUSED, letter => FUSED_LETTERS[letter] ?? letter)
        .normalize('NFC');
}

/** The form in which text is searched and sorted: no letter case, no Latin accents, single spaces. */
export function fold(text: string): string {
    const lower = plainText(text).toLowerCase();
    return (BEYOND_ASCII.test(lower) ? withoutLatinAccents(lower) : lower).replace(/\s+/g, ' ');
}

export function digitsOf(text: string): string {
    return plainText(text).replace(/\D/g, '');
}

/** A phone number's last ten digits, which are the same with or without a country prefix. */
export function nationalNumber(phone: string): string {
    return digitsOf(phone).slice(-NATIONAL_NUMBER_LENGTH);
}
