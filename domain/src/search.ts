import Fuse from 'fuse.js';
import {KEY_DIVIDER, matchNumber, readNumberSearch, searchTerms} from './searchText';

export {
    customerSearchKey,
    customerWords,
    matchNumber,
    type NumberSearch,
    readNumberSearch,
    searchKey,
    searchTerms,
} from './searchText';

/** Whether a `searchKey` is found by one search. */
export type Matcher = (key: string) => boolean;

export interface Searchable<Item> {
    key: string;
    /** An order's or a dispatch's. */
    number?: string;
    item: Item;
}

/** Gives the best matches first, and equal ones in the order given. Blank text matches everything. */
export type Search<Item> = (text: string) => Item[];

const SHORTEST_CORRECTED_TERM = 3;
const NEAREST_WORDS = 8;

/** A term is found inside a word, or across words from the start of one: `sk` in "S.K. Agro", but not in "Das Kumar". */
function termMatcher(term: string): Matcher {
    const letters = [...term].map(letter => letter.replace(/[\\^$*?[\]{}|]/, '\\$&'));
    const acrossWords = new RegExp(`(?:^| )${letters.join(' ?')}`);
    return key => {
        const place = key.indexOf(term);
        return place >= 0 && (place < key.indexOf(KEY_DIVIDER) || acrossWords.test(key));
    };
}

const allOf =
    (matchers: Matcher[]): Matcher =>
    key =>
        matchers.every(matches => matches(key));

const anyOf =
    (matchers: Matcher[]): Matcher =>
    key =>
        matchers.some(matches => matches(key));

function vocabularyOf(keys: readonly string[]): string[] {
    return [...new Set(keys.flatMap(key => key.slice(0, key.indexOf(KEY_DIVIDER)).match(/[^\s\d]{3,}/g) ?? []))];
}

function mayBeMisspelt(term: string): boolean {
    return term.length >= SHORTEST_CORRECTED_TERM && !/\d/.test(term);
}

/** Fuse runs over distinct words that begin alike, not over the records: that keeps it quick among thousands. */
function nearestWords(term: string, words: string[]): string[] {
    const alike = words.filter(word => word[0] === term[0] || word.startsWith(term.slice(1, 3), 1));
    const near = new Fuse(alike, {threshold: 0.4, includeScore: true}).search(term, {limit: NEAREST_WORDS});
    const best = near[0]?.score ?? 0;
    return near.filter(({score = 0}) => score <= best + 0.1).map(({item}) => item);
}

function anyWordOf(words: string[]): Matcher {
    return anyOf(words.map(termMatcher));
}

/** The longest start that the words share, which a key with any of them holds. */
function commonStart([first = '', ...rest]: string[]): string {
    let length = first.length;
    while (!rest.every(word => word.startsWith(first.slice(0, length)))) {
        length -= 1;
    }
    return first.slice(0, length);
}

/**
 * The one search rule: a key must hold every typed word, in any order, and misspellings are allowed for when none
 * does. Keep the result while `keys` stand, as it remembers their words. Keys added since can be given with the text.
 * A caller with an index gives `narrowed`, which may leave out any key that lacks one of the terms. Every match
 * holds the matcher's `foundTerms`.
 */
export function createMatchers(
    keys: readonly string[],
    narrowed: (terms: readonly string[]) => Iterable<string> = () => keys,
): (text: string, addedKeys?: readonly string[]) => Matcher & {foundTerms: readonly string[]} {
    let vocabulary: string[] | undefined;

    return (text, addedKeys = []) => {
        function findsAny(matches: Matcher, foundTerms: readonly string[]): boolean {
            for (const key of narrowed(foundTerms)) {
                if (matches(key)) {
                    return true;
                }
            }
            return addedKeys.some(matches);
        }
        const terms = searchTerms(text);
        const asTyped = allOf(terms.map(termMatcher));
        if (!terms.some(mayBeMisspelt) || findsAny(asTyped, terms)) {
            return Object.assign(asTyped, {foundTerms: terms});
        }

        const foundTerms = terms.filter(term => !mayBeMisspelt(term) || findsAny(termMatcher(term), [term]));
        const readings = terms.map(term => {
            const near = foundTerms.includes(term)
                ? []
                : nearestWords(term, (vocabulary ??= vocabularyOf(keys)).concat(vocabularyOf(addedKeys)));
            return near.length > 0 ? near : [term];
        });
        const [corrected, starts] = [readings.map(anyWordOf), readings.map(commonStart)];
        if (terms.length === 1 || findsAny(allOf(corrected), starts)) {
            return Object.assign(allOf(corrected), {foundTerms: starts});
        }

        // A slip can spell another record's word. So each word in turn is looked for among the keys that hold the rest.
        const withOneSlip = terms.flatMap((term, place) => {
            if (!mayBeMisspelt(term)) {
                return [];
            }
            const others = allOf(corrected.filter((_, other) => other !== place));
            const candidates = [...narrowed(foundTerms.filter(found => found !== term)), ...addedKeys].filter(others);
            return allOf([anyWordOf(nearestWords(term, vocabularyOf(candidates))), others]);
        });
        return Object.assign(anyOf(withOneSlip), {foundTerms: foundTerms.filter(term => !mayBeMisspelt(term))});
    };
}

/** Ranks an exact number first, then part of one, then the start of a name, the start of a word, and the rest. */
export function createSearch<Item>(entries: readonly Searchable<Item>[]): Search<Item> {
    const matcherFor = createMatchers(entries.map(({key}) => key));

    return text => {
        const matches = matcherFor(text);
        const typedNumber = readNumberSearch(text);
        const [first = ''] = searchTerms(text);
        const [startOfName, startOfWord] = [KEY_DIVIDER + first, ` ${first}`];
        const ranks: Record<'exact' | 'part' | 'name' | 'word' | 'rest', Item[]> = {
            exact: [],
            part: [],
            name: [],
            word: [],
            rest: [],
        };
        for (const {key, number, item} of entries) {
            const byNumber = typedNumber && number && matchNumber(typedNumber, number);
            if (byNumber) {
                ranks[byNumber].push(item);
            } else if (matches(key)) {
                const inside = key.includes(startOfWord) ? ranks.word : ranks.rest;
                (key.includes(startOfName) ? ranks.name : inside).push(item);
            }
        }
        return ranks.exact.concat(ranks.part, ranks.name, ranks.word, ranks.rest);
    };
}
