import {QueryClientProvider} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState} from 'react';
import {useStore} from 'zustand';
import {fetchUpgrade, useUpgradeHold} from '../device/upgrades';
import {useFormats} from '../hooks/useFormats';
import {useOpenOrders} from '../hooks/useOpenOrders';
import {usePriceLists} from '../hooks/usePriceLists';
import {useWorkspace, WorkspaceContext} from '../hooks/useWorkspace';
import {StartScreen} from '../screens/account/StartScreen';
import type {SignedIn} from '../services/account';
import {messageOf} from '../services/api';
import {openWorkspace, type Workspace} from '../services/workspace';

interface Props {
    signedIn: SignedIn;
    scope: string;
    children: ReactNode;
}

/** Keeps the copy current behind every screen, so that it is there when the signal goes. */
function KeepOpenOrders(): null {
    useOpenOrders();
    return null;
}

function KeepPriceLists(): null {
    const {priceLists} = useWorkspace();
    const {data, asOf} = usePriceLists();
    useEffect(() => {
        if (data) {
            void priceLists.keep(data);
        }
    }, [priceLists, data, asOf]);
    return null;
}

/** An upgraded server has been out of reach. A new version starts with no cache, so it waits for a signal. */
function WatchForUpgrade(): null {
    const {connection, writes} = useWorkspace();
    const offline = useStore(connection, state => state.offline);
    const sending = useStore(writes.state, all => Object.values(all).some(write => write?.status === 'sending'));
    useEffect(() => (offline ? undefined : fetchUpgrade()), [offline]);
    useUpgradeHold(offline || sending);
    return null;
}

/** Opens the member's cache, draft and socket, and closes them when the member leaves. */
export function WorkspaceProvider({signedIn: {session, storage, profile}, scope, children}: Props): ReactElement {
    const [workspace, setWorkspace] = useState<Workspace>();
    const [failure, setFailure] = useState<string>();

    useEffect(() => {
        if (failure) {
            return;
        }
        const opening = openWorkspace({session, storage}, scope);
        opening.then(setWorkspace, error => setFailure(messageOf(error)));
        return () => {
            opening.then(
                opened => opened.close(),
                () => undefined,
            );
        };
    }, [session, storage, scope, failure]);

    const formats = useFormats(profile.company);
    const value = useMemo(() => workspace && {...workspace, ...profile, formats}, [workspace, profile, formats]);
    const shownDay = useRef(formats.today);
    useEffect(() => {
        if (shownDay.current !== formats.today) {
            shownDay.current = formats.today;
            workspace?.refetch();
        }
    }, [formats.today, workspace]);
    if (!value) {
        return <StartScreen failure={failure} onRetry={() => setFailure(undefined)} />;
    }
    return (
        <QueryClientProvider client={value.reads}>
            <WorkspaceContext.Provider value={value}>
                <KeepOpenOrders />
                <WatchForUpgrade />
                <KeepPriceLists />
                {children}
            </WorkspaceContext.Provider>
        </QueryClientProvider>
    );
}
