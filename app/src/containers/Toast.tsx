import {type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useWorkspace} from '../hooks/useWorkspace';
import {useInFront} from '../navigation/InFront';
import {GUTTER, RADIUS, themedStyles} from '../styles/theme';
import {Text} from '../components/Text';

const SHOWN_MS = 4_000;

/** Says how a write ended. Taps pass through it, so that it never holds up the next order. */
export function Toast(): ReactElement | null {
    const styles = useStyles();
    const {toast} = useWorkspace();
    const inFront = useInFront();
    const message = useStore(toast, state => state.message);
    useEffect(() => {
        const timer = message ? setTimeout(() => toast.setState({message: undefined}), SHOWN_MS) : undefined;
        return () => clearTimeout(timer);
    }, [message, toast]);
    return message && inFront ? (
        <View style={styles.toast} role="status" aria-live="polite">
            <Text style={styles.words}>{message}</Text>
        </View>
    ) : null;
}

const useStyles = themedStyles(colors => ({
    toast: {
        position: 'absolute',
        left: GUTTER,
        right: GUTTER,
        bottom: 10,
        padding: 14,
        borderRadius: RADIUS,
        backgroundColor: colors.text,
        pointerEvents: 'none',
    },
    words: {color: colors.surface},
}));
