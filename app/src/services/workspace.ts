import {can, type Customer, type Input, type OrderDetail} from '@feed-erp/domain';
import type {QueryClient} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {createStore, type StoreApi} from 'zustand';
import {version} from '../../package.json';
import {watchNetwork} from '../device/network';
import type {SignedIn} from './account';
import {type Call, NoReply} from './api';
import {type Connection, openConnection} from './connection';
import {type Directory, DIRECTORY_KEY, eraseDirectory, openDirectory} from './directory';
import {type DraftStore, openDraft, removeBookedDraft} from './draft';
import {type OpenOrders, restoreOpenOrders} from './openOrders';
import {sparingHistory} from './orderHistory';
import {openPendingWrites, type PendingWrites} from './pendingWrites';
import {openPriceLists, PRICE_LISTS_KEY, type PriceLists} from './priceLists';
import {openReadCache} from './readCache';
import {createRefresher} from './refresher';
import {showSaved} from './savedRecords';

/** Everything that the screens of one signed-in member share. */
export interface Workspace {
    call: Call;
    reads: QueryClient;
    writes: PendingWrites;
    draft: DraftStore;
    directory: Directory;
    priceLists: PriceLists;
    openOrders: OpenOrders;
    connection: Connection['state'];
    /** A line that shows briefly on whichever screen is in front. It is `done` if it tells of something saved. */
    toast: StoreApi<{message?: string; done?: boolean}>;
    reconnect(): void;
    /** Outdates every read. */
    refetch(): void;
    close(): void;
}

export const OPEN_ORDERS_KEY = ['listOpenOrders', {}] as const;

/** The whole orders in a write's reply, which is one, carries some, or has none. */
function ordersIn(reply: unknown): OrderDetail[] {
    const {order, orders = []} = (reply ?? {}) as {order?: object; orders?: object[]};
    return [reply, order, ...orders].filter((each): each is OrderDetail => 'timeline' in Object(each));
}

export async function openWorkspace({session, storage}: Omit<SignedIn, 'profile'>, scope: string): Promise<Workspace> {
    const call: Call = async (name, input) => {
        const dropSocket = connection.guardSocket();
        try {
            return await session.call(name, input, connection.send);
        } catch (error) {
            if (error instanceof NoReply) {
                dropSocket();
            }
            throw error;
        }
    };

    if (!can(session.current().member, 'customer.read')) {
        await Promise.all([eraseDirectory(storage.cache), storage.cache.removeItem(PRICE_LISTS_KEY)]);
    }

    const toast: Workspace['toast'] = createStore(() => ({}));
    // Another release's replies may have another shape.
    const cacheScope = `${version} ${scope}`;
    const orderKey = ({id}: OrderDetail): unknown[] => ['getOrder', {id}];
    const directory = openDirectory(storage.cache, call);
    const [cache, draft, openOrders] = await Promise.all([
        openReadCache(storage.cache, cacheScope),
        openDraft(storage.work),
        restoreOpenOrders(storage.cache, cacheScope, call, (order): void => {
            cache.client.setQueryData(orderKey(order), (read: unknown) => read && order);
        }),
    ]);
    const refresher = createRefresher(cache.client);

    const write = sparingHistory(call, () => openOrders.state.getState().orders);
    const writes = await openPendingWrites(storage.work, write, async outcome => {
        const {name, input, label} = outcome;
        if (outcome.status === 'saved') {
            if (name === 'bookOrder') {
                await removeBookedDraft(draft, outcome);
            }
            showSaved(cache.client, name, input, outcome.reply);
            if (name === 'createCustomer' || name === 'changeCustomer' || name === 'deleteCustomer') {
                const customer = outcome.reply as Customer | undefined;
                directory.put((customer ?? (input as Input<'deleteCustomer'>)).id, customer);
            }
            for (const order of ordersIn(outcome.reply)) {
                openOrders.put(order);
                cache.client.setQueryData(orderKey(order), order);
            }
            toast.setState({message: `${outcome.tooLateToWithdraw ? 'Done already' : 'Done'}: ${label}`, done: true});
        }
        if (outcome.status === 'refused') {
            openOrders.outdate();
        }
        refresher.everything();
        if (outcome.status === 'saved' && directory.state.getState().copy) {
            // The customer's new balance, while there is a signal.
            void cache.client.prefetchQuery({queryKey: DIRECTORY_KEY, queryFn: directory.sync});
        }
    });

    function refetch(): void {
        openOrders.outdate();
        refresher.everything();
    }

    // A profile that cannot be fetched now is fetched when the socket is next ready.
    const reloadProfile = (): Promise<void> => session.reloadProfile().catch(() => undefined);
    const connection = openConnection(session, {
        onReady() {
            refetch();
            void reloadProfile();
        },
        onChange(event) {
            openOrders.outdate(event);
            refresher.after(event);
            if (event.type === 'team.changed') {
                void reloadProfile();
            }
        },
    });

    // While no event can be heard, a sync with nothing to fetch would pass the copy off as current.
    connection.state.subscribe(({offline}) => offline && openOrders.outdate());
    const stopWatchingNetwork = watchNetwork(connected => (connected ? connection.wake() : connection.drop()));
    const foreground = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
            connection.wake();
            refetch();
        }
    });

    return {
        call,
        reads: cache.client,
        writes,
        draft,
        directory,
        priceLists: openPriceLists(storage.cache, call),
        openOrders,
        refetch,
        connection: connection.state,
        toast,
        reconnect: connection.wake,
        close() {
            stopWatchingNetwork();
            foreground.remove();
            draft.close();
            writes.close();
            connection.close();
            refresher.close();
            cache.close();
        },
    };
}
