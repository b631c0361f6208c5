import type {WriteName} from '@feed-erp/domain';
import {useRef} from 'react';
import {useTrackedWrite} from './useWrite';

/** The value, standing still from sending until a refusal: a form's own effect is no colleague's change. */
export function useBeforeWrite<Value>(value: Value, endpoint: WriteName, subject: string): Value {
    const write = useTrackedWrite(endpoint, subject);
    const kept = useRef(value);
    if (!write || write.status === 'refused') {
        kept.current = value;
    }
    return kept.current;
}
