import {useEffect, useEffectEvent} from 'react';

/** Marks the one entry that the app adds to the browser's history, so that Back has something to step off. */
const INSIDE = 'inside';
const listeners: (() => void)[] = [];

window.addEventListener('popstate', ({state}) => {
    if (state === INSIDE || location.hash) {
        return;
    }
    const listener = listeners.at(-1);
    // Not a new entry: once a page adds one without a tap, Chrome's Back skips the whole page.
    history.go(listener ? 1 : -1);
    listener?.();
});

export function useBrowserBack(layer: 'overlay' | 'screens', onBack: (() => void) | undefined): void {
    const goBack = useEffectEvent(() => onBack?.());
    const wanted = !!onBack;
    useEffect(() => {
        if (!wanted) {
            return;
        }
        if (listeners.length === 0 && history.state !== INSIDE) {
            history.pushState(INSIDE, '');
        }
        const listener = (): void => goBack();
        listeners.splice(layer === 'overlay' ? listeners.length : 0, 0, listener);
        return () => {
            listeners.splice(listeners.indexOf(listener), 1);
        };
    }, [layer, wanted]);
}
