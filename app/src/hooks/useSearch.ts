import {createSearch, type Found, searchKey} from '@feed-erp/domain';
import {useMemo} from 'react';

/**
 * The items that match `text`, best first, or all of them in their own order. `numberOf` gives an order's or a
 * dispatch's number. Neither function may change between renders.
 */
export function useSearch<Item>(
    items: Item[] | undefined,
    wordsOf: (item: Item) => string,
    text: string,
    numberOf?: (item: Item) => string,
): Found<Item> | undefined {
    const wanted = text.trim();
    const searching = wanted !== '';
    const search = useMemo(
        () =>
            searching && items
                ? createSearch(items.map(item => ({key: searchKey(wordsOf(item)), number: numberOf?.(item), item})))
                : undefined,
        [searching, items, wordsOf, numberOf],
    );
    return useMemo(() => search?.(wanted) ?? items, [search, wanted, items]);
}
