import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {type InfiniteData, type Query, QueryClient} from '@tanstack/react-query';
import {
    type PersistedClient,
    type PersistQueryClientOptions,
    persistQueryClientRestore,
    persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import type {StorageArea} from './memberStorage';

/** Reads of one kind (one endpoint, with the same filters named) that are kept, so that browsing never evicts a tab. */
const READS_PER_KIND = 15;
/** Android cannot read back a row of more than about 2 MB, and a character can take three bytes. */
const SAVED_CHARACTERS = 600_000;
/** The library would save at once when a read begins, which holds up the screen that is opening. */
const SAVE_AFTER_MS = 1_000;

type SavedRead = PersistedClient['clientState']['queries'][number];

function kindOf({queryKey: [name, input]}: Query): string {
    const filters = Object.entries(input ?? {}).filter(([, value]) => value);
    return `${name} ${filters.map(([filter]) => filter)}`;
}

function evictOldest(client: QueryClient, added: Query): void {
    const cache = client.getQueryCache();
    const kind = kindOf(added);
    cache
        .findAll({type: 'inactive', fetchStatus: 'idle', predicate: read => read !== added && kindOf(read) === kind})
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .slice(READS_PER_KIND)
        .forEach(read => cache.remove(read));
}

/** A saved list keeps its first two pages, and a read that last failed keeps the data it had. */
function slim(read: SavedRead): SavedRead {
    const {pages, pageParams = []} = read.state.data as Partial<InfiniteData<unknown>>;
    const data = pages ? {pages: pages.slice(0, 2), pageParams: pageParams.slice(0, 2)} : read.state.data;
    return {...read, state: {...read.state, data, status: 'success', error: null, fetchFailureReason: null}};
}

/** The newest reads that fit in one row. */
function serialize(saved: PersistedClient): string {
    let room = SAVED_CHARACTERS;
    const queries = saved.clientState.queries
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .map(slim)
        .filter(read => {
            const size = JSON.stringify(read).length;
            const fits = size < room;
            room -= fits ? size : 0;
            return fits;
        });
    return JSON.stringify({...saved, clientState: {queries, mutations: []}});
}

interface ReadCache {
    client: QueryClient;
    close(): void;
}

/** The cache of reads, restored from the device. What was saved under another `scope` is dropped. */
export async function openReadCache(area: StorageArea, scope: string): Promise<ReadCache> {
    const client = new QueryClient({
        defaultOptions: {
            queries: {
                // The socket says when to refetch; the age limit only lets "today" move on.
                staleTime: 5 * 60_000,
                gcTime: Infinity,
                networkMode: 'always',
                retry: false,
                refetchOnReconnect: false,
            },
        },
    });
    const persistence: PersistQueryClientOptions = {
        queryClient: client,
        persister: createAsyncStoragePersister({storage: area, key: 'reads', serialize}),
        buster: scope,
        maxAge: Infinity,
        dehydrateOptions: {shouldDehydrateQuery: read => read.state.data !== undefined},
    };
    // The library has discarded a cache that it could not read, and the app starts without one.
    await persistQueryClientRestore(persistence).catch(() => undefined);
    let saving: ReturnType<typeof setTimeout> | undefined;
    function save(): void {
        saving = undefined;
        void persistQueryClientSave(persistence);
    }
    const unsubscribe = client.getQueryCache().subscribe(event => {
        if (event.type === 'added') {
            evictOldest(client, event.query as Query);
        } else if (event.type === 'updated' && event.action.type === 'success') {
            saving ??= setTimeout(save, SAVE_AFTER_MS);
        }
    });
    return {
        client,
        close() {
            clearTimeout(saving);
            unsubscribe();
            client.clear();
        },
    };
}
