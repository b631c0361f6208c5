/* eslint-disable no-bitwise */

const WORDS = 8;

function sign(text: string, bits: Int32Array, start: number): void {
    for (let index = 1; index < text.length; index += 1) {
        const bit = Math.imul((text.charCodeAt(index - 1) << 16) | text.charCodeAt(index), 0x9e3779b1) >>> 24;
        const word = start + (bit >>> 5);
        bits[word] = (bits[word] ?? 0) | (1 << (bit & 31));
    }
}

/**
 * For each of many texts, 256 bits, with one set for each pair of neighbouring characters. A text that lacks one of a
 * term's bits cannot contain the term, which rules nearly all of them out unread. The rest must still be read.
 * Reading every text instead makes a search ten times as slow among 15,000 customers as among 1,500.
 */
export class Signatures {
    private readonly bits: Int32Array;

    constructor(texts: readonly string[]) {
        this.bits = new Int32Array(texts.length * WORDS);
        texts.forEach((text, place) => sign(text, this.bits, place * WORDS));
    }

    /** The places, from `first` on, whose text may have every term. */
    *candidates(terms: readonly string[], first = 0): Generator<number, void> {
        const wanted = new Int32Array(WORDS);
        terms.forEach(term => sign(term, wanted, 0));
        for (let place = this.next(wanted, first); place >= 0; place = this.next(wanted, place + 1)) {
            yield place;
        }
    }

    private next(wanted: Int32Array, from: number): number {
        const {bits} = this;
        for (let start = from * WORDS; start < bits.length; start += WORDS) {
            let missing = 0;
            for (let word = 0; word < WORDS && !missing; word += 1) {
                missing = (wanted[word] ?? 0) & ~(bits[start + word] ?? 0);
            }
            if (!missing) {
                return start / WORDS;
            }
        }
        return -1;
    }
}
