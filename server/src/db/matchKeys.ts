/** What possible duplicates are found by. Rows store these keys, so a change to one needs a migration. */
import {digitsOf, type Figure, nationalNumber} from '@feed-erp/domain';
import {sortKeyOf, toHundredths} from './values';

/** Vowel signs are marks, and tell one name from another. */
const SPACING_AND_PUNCTUATION = /[^\p{L}\p{M}\p{N}]/gu;
/** A prime that SQLite stores in two bytes. */
const CHECKSUMS = 32_749n;

function lettersOf(text: string): string {
    return sortKeyOf(text).replace(SPACING_AND_PUNCTUATION, '');
}

/** `CHQ 004417` is `4417`, and `cash` is none. */
export function referenceDigitsOf(reference: string): string {
    return digitsOf(reference).replace(/^0+/, '');
}

/** The same for the same products and quantities in any order, and seldom for others. An id ends in random digits. */
export function goodsChecksumOf(lines: readonly {productId: string; quantity: Figure}[]): bigint {
    const terms = lines.map(line => BigInt(`0x${line.productId.slice(-4)}`) * toHundredths(line.quantity));
    return terms.reduce((sum, term) => sum + term, 0n) % CHECKSUMS;
}

export function receiptKeys(receipt: Record<'supplier' | 'reference', string>): {
    supplierKey: string;
    referenceDigits: string;
} {
    return {supplierKey: lettersOf(receipt.supplier), referenceDigits: referenceDigitsOf(receipt.reference)};
}

export function customerKeys({name, phone, locality}: Record<'name' | 'phone' | 'locality', string>): {
    phoneKey: string;
    nameAndTownKey: string;
} {
    return {phoneKey: nationalNumber(phone), nameAndTownKey: `${lettersOf(name)} ${lettersOf(locality)}`};
}
