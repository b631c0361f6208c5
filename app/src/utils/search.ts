import {searchTerms} from '@feed-erp/domain';
import Fuse from 'fuse.js';

/** An item with the folded text by which it is found and sorted. */
export interface Keyed<Item> {
    key: string;
    item: Item;
}

/** Gives the best matches first. Blank text matches everything. */
export type Search<Item> = (text: string, limit?: number) => Item[];

const SHORTEST_CORRECTED_TERM = 3;
const NEAREST_WORDS = 8;

/** For each typed word, the spellings that will do. */
type Terms = string[][];

function holding<Entry extends Keyed<unknown>>(entries: readonly Entry[], terms: Terms): Entry[] {
    return entries.filter(({key}) => terms.every(spellings => spellings.some(word => key.includes(word))));
}

function wordsOf(entries: readonly Keyed<unknown>[]): string[] {
    return [...new Set(entries.flatMap(({key}) => key.match(/[^\s\d]{3,}/g) ?? []))];
}

function mayBeMisspelt(term: string): boolean {
    return term.length >= SHORTEST_CORRECTED_TERM && !/\d/.test(term);
}

/** Fuse runs over distinct words that begin alike, not over the items: that keeps it quick among thousands. */
function nearest(term: string, words: string[]): string[] {
    const alike = words.filter(word => word[0] === term[0] || word.startsWith(term.slice(1, 3), 1));
    const near = new Fuse(alike, {threshold: 0.4, includeScore: true}).search(term, {limit: NEAREST_WORDS});
    const best = near[0]?.score ?? 0;
    return near.filter(({score = 0}) => score <= best + 0.1).map(({item}) => item);
}

/** Finds items that hold every typed word, in any order, allowing for misspellings when there is none. */
export function createSearch<Item>(unsorted: readonly Keyed<Item>[]): Search<Item> {
    const entries = [...unsorted].sort((a, b) => (a.key < b.key ? -1 : 1));
    let vocabulary: string[] | undefined;

    function spellingsOf(term: string): string[] {
        return mayBeMisspelt(term) && !entries.some(({key}) => key.includes(term))
            ? nearest(term, (vocabulary ??= wordsOf(entries)))
            : [term];
    }

    // A slip can spell some other item's word. So each word in turn is looked for among the items that hold the rest.
    function withOneSlip(typed: string[], terms: Terms): Keyed<Item>[] {
        return typed.flatMap((term, place) => {
            const others = terms.filter((_, other) => other !== place);
            const candidates = others.length > 0 && mayBeMisspelt(term) ? holding(entries, others) : [];
            return holding(candidates, [nearest(term, wordsOf(candidates))]);
        });
    }

    return (text, limit = Infinity) => {
        const typed = searchTerms(text);
        const terms = typed.map(spellingsOf);
        const plain = holding(entries, terms);
        const first = terms[0] ?? [];
        const ranked: Item[][] = [[], [], []];
        for (const {key, item} of plain.length > 0 ? plain : withOneSlip(typed, terms)) {
            const startsAWord = first.some(word => key.includes(` ${word}`)) ? 1 : 2;
            ranked[first.some(word => key.startsWith(word)) ? 0 : startsAWord]?.push(item);
        }
        return ranked.flatMap(items => items.slice(0, limit)).slice(0, limit);
    };
}
