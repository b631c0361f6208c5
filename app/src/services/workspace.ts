import {can, type OrderDetail, type WriteName} from '@feed-erp/domain';
import type {QueryClient} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {createStore, type StoreApi} from 'zustand';
import {watchNetwork} from '../device/network';
import type {SignedIn} from './account';
import {type Call, NoReply} from './api';
import {type Connection, openConnection} from './connection';
import {type Directory, eraseDirectory, openDirectory} from './directory';
import {BLANK_DRAFT, type DraftStore, openDraft} from './draft';
import {openPendingWrites, type PendingWrites} from './pendingWrites';
import {openReadCache} from './readCache';
import {createRefresher} from './refresher';

/** Everything that the screens of one signed-in member share. */
export interface Workspace {
    call: Call;
    reads: QueryClient;
    writes: PendingWrites;
    draft: DraftStore;
    directory: Directory;
    connection: Connection['state'];
    /** A line that shows briefly on whichever screen is in front. */
    toast: StoreApi<{message?: string}>;
    reconnect(): void;
    close(): void;
}

const ANSWER_WITH_THE_ORDER: readonly WriteName[] = ['bookOrder', 'cancelOrder', 'closeOrder'];

export async function openWorkspace({session, storage}: Omit<SignedIn, 'profile'>, scope: string): Promise<Workspace> {
    const call: Call = async (name, input) => {
        const dropSocket = connection.guardSocket();
        try {
            return await session.call(name, input);
        } catch (error) {
            if (error instanceof NoReply) {
                dropSocket();
            }
            throw error;
        }
    };

    if (!can(session.current().member, 'customer.read')) {
        await eraseDirectory(storage.cache);
    }

    const toast: Workspace['toast'] = createStore(() => ({}));
    const [cache, draft] = await Promise.all([openReadCache(storage.cache, scope), openDraft(storage.work)]);
    const refresher = createRefresher(cache.client);

    const writes = await openPendingWrites(storage.work, call, async ({name, label}, outcome) => {
        if (outcome.status === 'saved') {
            if (name === 'bookOrder') {
                await draft.setState(BLANK_DRAFT);
            }
            if (ANSWER_WITH_THE_ORDER.includes(name)) {
                const order = outcome.reply as OrderDetail;
                cache.client.setQueryData(['getOrder', {id: order.id}], order);
            }
            toast.setState({message: `Done: ${label}`});
        }
        refresher.everything();
    });

    // A profile that cannot be fetched now is fetched when the socket is next ready.
    const reloadProfile = (): Promise<void> => session.reloadProfile().catch(() => undefined);
    const connection = openConnection(session, {
        onReady() {
            refresher.everything();
            void reloadProfile();
        },
        onChange(event) {
            refresher.after(event);
            if (event.type === 'team.changed') {
                void reloadProfile();
            }
        },
    });

    const stopWatchingNetwork = watchNetwork(connected => {
        if (!connected) {
            connection.drop();
        } else if (connection.state.getState().offline) {
            connection.wake();
        }
    });
    const foreground = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
            connection.wake();
            refresher.everything();
        }
    });

    return {
        call,
        reads: cache.client,
        writes,
        draft,
        directory: openDirectory(storage.cache, call),
        connection: connection.state,
        toast,
        reconnect: connection.wake,
        close() {
            stopWatchingNetwork();
            foreground.remove();
            writes.close();
            connection.close();
            refresher.close();
            cache.close();
        },
    };
}
