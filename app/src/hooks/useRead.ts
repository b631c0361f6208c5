import {type Input, LIMITS, type Page, type ReadName, type Reply} from '@feed-erp/domain';
import {keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useInFront} from '../navigation/InFront';
import {useWorkspace} from './useWorkspace';

export interface Read<Data> {
    data: Data | undefined;
    error: Error | null;
    /** When the data came from the server. */
    asOf: number;
    /** The data is known to be out of date, and newer is on its way. */
    outdated: boolean;
    refresh(): Promise<unknown>;
    /** Fetches the next page of a list that has one. */
    more?(): void;
}

type ListName = {[Name in ReadName]: Reply<Name> extends Page<unknown> ? Name : never}[ReadName];
type ItemOf<Name extends ListName> = Reply<Name> extends Page<infer Item> ? Item : never;
type Result = Pick<UseQueryResult, 'error' | 'dataUpdatedAt' | 'isStale' | 'isFetching'> & {
    refetch(): Promise<unknown>;
};

function asRead<Data>(result: Result, data: Data | undefined): Read<Data> {
    const {error, dataUpdatedAt, isStale, isFetching, refetch} = result;
    return {data, error, asOf: dataUpdatedAt, outdated: isStale && isFetching, refresh: refetch};
}

/**
 * The one way to read from the server: cached on the device, and refetched when an event outdates it. Only the screen
 * in front refetches; the others catch up when they return. A null `input` reads nothing.
 */
export function useCached<Data>(name: ReadName, input: object | null, fetch: () => Promise<Data>): Read<Data> {
    const subscribed = useInFront();
    const result = useQuery({queryKey: [name, input], queryFn: fetch, enabled: input !== null, subscribed});
    return asRead(result, result.data);
}

export function useRead<Name extends ReadName>(name: Name, input: Input<Name> | null): Read<Reply<Name>> {
    const {call} = useWorkspace();
    return useCached(name, input as object | null, () => call(name, input as Input<Name>));
}

/** A short list, whole. */
export function useAll<Name extends ListName>(name: Name, input: Input<Name> | null): Read<ItemOf<Name>[]> {
    const {call} = useWorkspace();
    const query = input && {...(input as object), limit: LIMITS.pageSize};
    return useCached(name, query, async () => {
        const items: ItemOf<Name>[] = [];
        let cursor: string | null = null;
        do {
            const page = (await call(name, {...query, cursor} as Input<Name>)) as Page<ItemOf<Name>>;
            items.push(...page.items);
            cursor = page.nextCursor;
        } while (cursor);
        return items;
    });
}

/** A long list, a page at a time. While a search (`q`) is on its way, the rows before it stay up. */
export function usePages<Name extends ListName>(name: Name, input: Input<Name> & {q?: string}): Read<ItemOf<Name>[]> {
    const {call} = useWorkspace();
    const result = useInfiniteQuery({
        queryKey: [name, input, 'pages'],
        queryFn: ({pageParam}) => call(name, {...input, cursor: pageParam}) as Promise<Page<ItemOf<Name>>>,
        initialPageParam: null as string | null,
        getNextPageParam: page => page.nextCursor,
        placeholderData: input.q ? keepPreviousData : undefined,
        subscribed: useInFront(),
    });
    const {data, hasNextPage, isFetching, fetchNextPage} = result;
    const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
    const more = (): void => {
        if (!isFetching) {
            void fetchNextPage();
        }
    };
    return {...asRead(result, items), more: hasNextPage ? more : undefined};
}
