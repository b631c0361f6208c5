import {useDeferredValue} from 'react';

/** How many quantity boxes reach the bottom of a phone's screen. */
const BOXES_IN_SIGHT = 3;

/** A form's lines. Those that are out of sight are left until after its first paint. */
export function useScreenful<Line>(lines: Line[]): Line[] {
    return useDeferredValue(true, false) ? lines : lines.slice(0, BOXES_IN_SIGHT);
}
