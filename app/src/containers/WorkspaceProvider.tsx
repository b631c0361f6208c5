import {QueryClientProvider} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useEffect, useMemo, useState} from 'react';
import {WorkspaceContext} from '../hooks/useWorkspace';
import {StartScreen} from '../screens/account/StartScreen';
import type {SignedIn} from '../services/account';
import {messageOf} from '../services/api';
import {openWorkspace, type Workspace} from '../services/workspace';
import {createFormats} from '../utils/formats';

interface Props {
    signedIn: SignedIn;
    scope: string;
    children: ReactNode;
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

    const value = useMemo(
        () => workspace && {...workspace, ...profile, formats: createFormats(profile.company)},
        [workspace, profile],
    );
    const formats = value?.formats;
    useEffect(() => {
        // The first date is slow, as it loads the time zone's rules. Better now than when a list is opening.
        const timer = setTimeout(() => formats?.moment(Date.now()));
        return () => clearTimeout(timer);
    }, [formats]);

    if (!value) {
        return <StartScreen failure={failure} onRetry={() => setFailure(undefined)} />;
    }
    return (
        <QueryClientProvider client={value.reads}>
            <WorkspaceContext.Provider value={value}>{children}</WorkspaceContext.Provider>
        </QueryClientProvider>
    );
}
