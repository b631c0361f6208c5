import {useRef} from 'react';
import type {GestureResponderEvent} from 'react-native';

/** Two taps lifted within this time, and this many points of each other, are one double tap. */
const DOUBLE_TAP = {ms: 400, distance: 32};

interface Tap {
    x: number;
    y: number;
    /** By the touch's own clock, as drawing the next screen can keep a tap waiting for longer than a double tap lasts. */
    time: number;
    control: object;
    label: string;
}

let lastTap: Tap | undefined;

function isDoubleTap(first: Tap, second: Tap): boolean {
    const gap = second.time - first.time;
    return gap >= 0 && gap < DOUBLE_TAP.ms && Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP.distance;
}

/**
 * Ignores the second half of a double tap when the first half has put another control under the finger. A quick tap
 * elsewhere counts, and so does another on the same control, such as Plus.
 */
export function useSingleTap(label: string, onPress?: () => void): (event?: GestureResponderEvent) => void {
    const control = useRef(null);
    return event => {
        // A key, Android's Back and a screen reader press with no position.
        if (event?.nativeEvent?.pageX) {
            const {pageX, pageY, timestamp} = event.nativeEvent;
            const tap = {x: pageX, y: pageY, time: timestamp ?? event.timeStamp, control, label};
            if (lastTap && isDoubleTap(lastTap, tap) && (lastTap.control !== control || lastTap.label !== label)) {
                return;
            }
            lastTap = tap;
        }
        onPress?.();
    };
}
