import {type Input, LIMITS, type Page, type ReadName, type Reply} from '@feed-erp/domain';
import {hashKey, useInfiniteQuery, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {useInFront} from '../navigation/InFront';
import {useWorkspace} from './useWorkspace';

export interface Read<Data> {
    /** Differs for each query, so that a list can tell other results from newer ones. */
    key: string;
    data: Data | undefined;
    error: Error | null;
    /** When the data came from the server. */
    asOf: number;
    /** The data is known to be out of date, and newer is on its way. */
    outdated: boolean;
    /** What was searched for, if that matched nothing and the data is spelt like it. */
    correctedFrom?: string;
    refresh(): Promise<unknown>;
    /** Fetches the next page of a list that has one. */
    more?(): void;
}

type ListName = {[Name in ReadName]: Reply<Name> extends Page<unknown> ? Name : never}[ReadName];
type ItemOf<Name extends ListName> = Reply<Name> extends Page<infer Item> ? Item : never;
type Result = Pick<UseQueryResult, 'error' | 'dataUpdatedAt' | 'isStale' | 'isFetching'> & {
    refetch(): Promise<unknown>;
};

function asRead<Data>(queryKey: unknown[], result: Result, data: Data | undefined): Read<Data> {
    const {error, dataUpdatedAt, isStale, isFetching, refetch} = result;
    return {
        key: hashKey(queryKey),
        data,
        error,
        asOf: dataUpdatedAt,
        outdated: isStale && isFetching,
        refresh: refetch,
    };
}

/**
 * The one way to read from the server: cached on the device, and refetched when an event outdates it. Only the screen
 * in front refetches; the others catch up when they return. A null `input` reads nothing. A `copy` kept elsewhere
 * on the device spares the first fetch.
 */
export function useCached<Data>(
    name: ReadName,
    input: object | null,
    fetch: () => Promise<Data>,
    copy?: {data: Data; asOf: number},
): Read<Data> {
    const subscribed = useInFront();
    const queryKey = [name, input];
    const result = useQuery({
        queryKey,
        queryFn: fetch,
        enabled: input !== null,
        subscribed,
        initialData: copy?.data,
        initialDataUpdatedAt: copy?.asOf,
    });
    return asRead(queryKey, result, result.data);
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

/** A long list, a page at a time, with the `pages` themselves for what else they carry. A null `input` reads nothing. */
export function usePages<Name extends ListName>(
    name: Name,
    input: Input<Name> | null,
): Read<ItemOf<Name>[]> & {pages?: Reply<Name>[]} {
    const {call} = useWorkspace();
    const queryKey = [name, input, 'pages'];
    const result = useInfiniteQuery({
        queryKey,
        queryFn: ({pageParam}) =>
            call(name, {...(input as object), cursor: pageParam} as Input<Name>) as Promise<
                Page<ItemOf<Name>> & {correctedFrom?: string}
            >,
        initialPageParam: null as string | null,
        getNextPageParam: page => page.nextCursor,
        enabled: input !== null,
        subscribed: useInFront(),
    });
    const {data, hasNextPage, isFetching, fetchNextPage} = result;
    const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
    const read = asRead(queryKey, result, items);

    // A list says only once that its end was reached, so a wish made during a refetch has to wait for it.
    const [wantedFor, setWantedFor] = useState<string>();
    useEffect(() => {
        if (wantedFor === read.key && !isFetching) {
            setWantedFor(undefined);
            void fetchNextPage();
        }
    }, [wantedFor, read.key, isFetching, fetchNextPage]);
    const more = (): void => setWantedFor(result.isFetchingNextPage ? undefined : read.key);
    return {
        ...read,
        correctedFrom: data?.pages[0]?.correctedFrom,
        pages: data?.pages as Reply<Name>[] | undefined,
        more: hasNextPage ? more : undefined,
    };
}
