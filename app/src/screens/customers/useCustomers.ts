import type {Customer, DirectoryEntry} from '@feed-erp/domain';
import {useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {useDebounced} from '../../hooks/useDebounced';
import {type Read, useCached, usePages} from '../../hooks/useRead';
import {useWorkspace} from '../../hooks/useWorkspace';

/** A match has no balance until the server has sent it. */
export type ListedCustomer = DirectoryEntry | Customer;

/** How many matches are listed at a time. It also keeps a request for their balances short. */
const PAGE_SIZE = 30;

function useWithBalances(matches: DirectoryEntry[] | undefined): Customer[] | undefined {
    const {call} = useWorkspace();
    const ids = useDebounced(matches?.map(({id}) => id).join());
    return useCached('listCustomers', ids ? {ids} : null, async () => {
        const all = ids?.split(',') ?? [];
        const pages = [];
        while (all.length) {
            pages.push(call('listCustomers', {ids: all.splice(0, PAGE_SIZE).join(), limit: PAGE_SIZE}));
        }
        return (await Promise.all(pages)).flatMap(page => page.items);
    }).data;
}

/** Every customer by name, or the matches for `text`, best first: found on the device at once, with balances to follow. */
export function useCustomers(text: string): Read<ListedCustomer[]> {
    const {directory} = useWorkspace();
    const everyone = usePages('listCustomers', {});
    const synced = useCached('syncDirectory', {}, directory.sync);
    const search = useStore(directory.state, state => state.search);
    const wanted = text.trim();
    const matches = useMemo(() => (wanted ? search?.(wanted) : undefined), [search, wanted]);

    // The balances that were showing stay while those of the longer list are fetched.
    const [scrolled, setScrolled] = useState<{wanted: string; count: number; balances?: Customer[]}>();
    const {count = PAGE_SIZE, balances: earlier} = scrolled?.wanted === wanted ? scrolled : {};
    const shown = useMemo(() => matches?.slice(0, count), [matches, count]);
    const balances = useWithBalances(shown) ?? earlier;
    const data = useMemo(() => {
        const byId = new Map(balances?.map(customer => [customer.id, customer]));
        return shown?.map(match => byId.get(match.id) ?? match);
    }, [shown, balances]);

    const more = (): void => setScrolled({wanted, count: count + PAGE_SIZE, balances});
    return wanted
        ? {...synced, key: wanted, data, more: matches && matches.length > count ? more : undefined}
        : everyone;
}
