/** What possible duplicates are found by. Rows store these keys, so a change to one needs a migration. */
import {digitsOf, nationalNumber} from '@feed-erp/domain';
import {sortKeyOf} from './values';

/** Vowel signs are marks, and tell one name from another. */
const SPACING_AND_PUNCTUATION = /[^\p{L}\p{M}\p{N}]/gu;

function lettersOf(text: string): string {
    return sortKeyOf(text).replace(SPACING_AND_PUNCTUATION, '');
}

/** `CHQ 004417` is `4417`, and `cash` is none. */
export function referenceDigitsOf(reference: string): string {
    return digitsOf(reference).replace(/^0+/, '');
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
