import type {Profile} from '@feed-erp/domain';
import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {Workspace} from '../services/workspace';
import type {Formats} from '../utils/formats';

interface MemberWorkspace extends Workspace, Profile {
    formats: Formats & {today: string};
}

export const WorkspaceContext = createContext<MemberWorkspace | null>(null);

export function useWorkspace(): MemberWorkspace {
    const workspace = useContext(WorkspaceContext);
    if (!workspace) {
        throw new Error('useWorkspace needs a signed-in member');
    }
    return workspace;
}

export function useOffline(): boolean {
    return useStore(useWorkspace().connection, state => state.offline);
}
