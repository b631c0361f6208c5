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
type Matcher = (key: string) => boolean;

interface Searchable<Item> {
    key: string;
    /** An order's or a dispatch's. */
    number?: string;
    item: Item;
}

/** `correctedFrom` is the typed text, if that matched nothing and these are spelt like it. */
export type Found<Item> = Item[] & {correctedFrom?: string};

/** Gives the best matches first, and equal ones in the order given. Blank text matches everything. */
export type Search<Item> = (text: string) => Found<Item>;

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

/** A key must hold every typed word, in any order. */
export function matcherAsTyped(text: string): Matcher {
    return allOf(searchTerms(text).map(termMatcher));
}

/**
 * The one search rule: as typed, or allowing for misspellings when that finds none of the keys. Keep the result while
 * `keys` stand, as it remembers their words.
 */
export function createMatchers(keys: readonly string[]): (text: string) => {matches: Matcher; corrected: boolean} {
    let vocabulary: string[] | undefined;

    function readingOf(term: string): Matcher {
        const stands = !mayBeMisspelt(term) || keys.some(termMatcher(term));
        return anyWordOf(stands ? [term] : nearestWords(term, (vocabulary ??= vocabularyOf(keys))));
    }

    return text => {
        const terms = searchTerms(text);
        const asTyped = matcherAsTyped(text);
        if (!terms.some(mayBeMisspelt) || keys.some(asTyped)) {
            return {matches: asTyped, corrected: false};
        }
        const readings = terms.map(readingOf);
        if (terms.length === 1 || keys.some(allOf(readings))) {
            return {matches: allOf(readings), corrected: true};
        }

        // A slip can spell another record's word. So each word in turn is looked for among the keys that hold the rest.
        const withOneSlip = terms.flatMap((term, place) => {
            if (!mayBeMisspelt(term)) {
                return [];
            }
            const others = allOf(readings.filter((_, other) => other !== place));
            return allOf([anyWordOf(nearestWords(term, vocabularyOf(keys.filter(others)))), others]);
        });
        return {matches: anyOf(withOneSlip), corrected: true};
    };
}

/** Ranks an exact number first, then part of one, then the start of a name, the start of a word, and the rest. */
export function createSearch<Item>(entries: readonly Searchable<Item>[]): Search<Item> {
    const matcherFor = createMatchers(entries.map(({key}) => key));

    return text => {
        const {matches, corrected} = matcherFor(text);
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
        const found = ranks.exact.concat(ranks.part, ranks.name, ranks.word, ranks.rest);
        return corrected && found.length > 0 ? Object.assign(found, {correctedFrom: text}) : found;
    };
}
