import {fold} from '@feed-erp/domain';
import {useMemo} from 'react';
import {createSearch} from '../utils/search';

/** The items that forgivingly match `text`, or all of them in their own order. `wordsOf` must not change. */
export function useSearch<Item>(
    items: Item[] | undefined,
    wordsOf: (item: Item) => string,
    text: string,
): Item[] | undefined {
    const wanted = text.trim();
    const searching = wanted !== '';
    const search = useMemo(
        () => (searching && items ? createSearch(items.map(item => ({key: fold(wordsOf(item)), item}))) : undefined),
        [searching, items, wordsOf],
    );
    return useMemo(() => search?.(wanted) ?? items, [search, wanted, items]);
}
