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

/** Finds items that hold every typed word, in any order. A word that no item holds is taken for a misspelling. */
export function createSearch<Item>(unsorted: readonly Keyed<Item>[]): Search<Item> {
    const entries = [...unsorted].sort((a, b) => (a.key < b.key ? -1 : 1));
    let vocabulary: string[] | undefined;

    // Fuse runs over distinct words that begin alike, not over the items: that keeps it quick among thousands.
    function spellingsOf(term: string): string[] {
        if (term.length < SHORTEST_CORRECTED_TERM || /\d/.test(term) || entries.some(({key}) => key.includes(term))) {
            return [term];
        }
        vocabulary ??= [...new Set(entries.flatMap(({key}) => key.match(/[^\s\d]{3,}/g) ?? []))];
        const alike = vocabulary.filter(word => word[0] === term[0] || word.startsWith(term.slice(1, 3), 1));
        const near = new Fuse(alike, {threshold: 0.4, includeScore: true}).search(term, {limit: NEAREST_WORDS});
        const best = near[0]?.score ?? 0;
        return near.filter(({score = 0}) => score <= best + 0.1).map(({item}) => item);
    }

    return (text, limit = Infinity) => {
        const terms = searchTerms(text).map(spellingsOf);
        const matches = entries.filter(({key}) => terms.every(spellings => spellings.some(word => key.includes(word))));
        const first = terms[0] ?? [];
        const ranked: Item[][] = [[], [], []];
        for (const {key, item} of matches) {
            const startsAWord = first.some(word => key.includes(` ${word}`)) ? 1 : 2;
            ranked[first.some(word => key.startsWith(word)) ? 0 : startsAWord]?.push(item);
        }
        return ranked.flatMap(items => items.slice(0, limit)).slice(0, limit);
    };
}
