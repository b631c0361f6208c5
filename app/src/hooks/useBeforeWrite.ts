import type {WriteName} from '@feed-erp/domain';
import {useEffect, useRef, useState} from 'react';
import {useStore} from 'zustand';
import {useWorkspace} from './useWorkspace';
import {slotOf} from './useWrite';

/** The value, standing still while this write awaits its reply: a form's own effect is no colleague's change. */
export function useBeforeWrite<Value>(value: Value, endpoint: WriteName, subject: string): Value {
    const pending = useStore(useWorkspace().writes.state, state => !!state[slotOf(endpoint, subject)]);
    const [wasPending, setWasPending] = useState(pending);
    useEffect(() => {
        if (pending) {
            return setWasPending(true);
        }
        // A turn later, by when a form that was saved has closed.
        const timer = setTimeout(() => setWasPending(false));
        return () => clearTimeout(timer);
    }, [pending]);

    const kept = useRef(value);
    if (!pending && !wasPending) {
        kept.current = value;
    }
    return kept.current;
}
