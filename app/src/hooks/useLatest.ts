import {type RefObject, useRef} from 'react';

/** The value of the latest render, for code that resumes after waiting on the user or the server. */
export function useLatest<Value>(value: Value): RefObject<Value> {
    const latest = useRef(value);
    latest.current = value;
    return latest;
}
