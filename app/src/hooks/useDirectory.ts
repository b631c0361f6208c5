import {useStore} from 'zustand';
import {DIRECTORY_KEY, type DirectoryCopy} from '../services/directory';
import {type Read, useCached} from './useRead';
import {useWorkspace} from './useWorkspace';

/** All customers, from the device. */
export function useDirectory(): Read<DirectoryCopy> {
    const {directory} = useWorkspace();
    const data = useStore(directory.state, state => state.copy);
    return {...useCached(...DIRECTORY_KEY, directory.sync), data};
}
