import {Vibration} from 'react-native';

/** One short buzz. iOS chooses its own length. */
export function vibrate(): void {
    Vibration.vibrate(400);
}
