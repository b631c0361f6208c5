import {useSyncExternalStore} from 'react';
import type {StoreApi} from 'zustand';
import {useInFront} from '../navigation/InFront';

const hearNothing = () => (): void => undefined;

/** A store's state. A screen that is out of sight is not redrawn for it, and catches up when it returns. */
export function useStoreInFront<State>(store: StoreApi<State>): State {
    return useSyncExternalStore(useInFront() ? store.subscribe : hearNothing, store.getState);
}
