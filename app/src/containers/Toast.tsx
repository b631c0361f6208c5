import {type ReactElement, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useStore} from 'zustand';
import {Glyph} from '../components/Glyph';
import {LiveRegion} from '../components/LiveRegion';
import {Text} from '../components/Text';
import {useWorkspace} from '../hooks/useWorkspace';
import {useInFront} from '../navigation/InFront';
import type {Workspace} from '../services/workspace';
import {type Tone, TONE_ICONS, useColors} from '../styles/theme';

interface Look {
    tone: Tone;
    shownMs: number;
}

const DONE: Look = {tone: 'good', shownMs: 4_000};
const NEWS: Look = {tone: 'info', shownMs: 6_000};

/** "Done" belongs to the tab where the work was done. Anything else follows the member, who may not have seen it. */
export function dismissDone(toast: Workspace['toast']): void {
    if (toast.getState().done) {
        toast.setState({message: undefined});
    }
}

/** Says what was saved or has just happened, on a strip of its own under the screen's content, so that it hides no row. */
export function Toast(): ReactElement | null {
    const {tones} = useColors();
    const {toast} = useWorkspace();
    const inFront = useInFront();
    const {message, done} = useStore(toast);
    const {tone, shownMs} = done ? DONE : NEWS;
    const dismiss = (): void => toast.setState({message: undefined});
    // The snackbar's own timer would stop under a form, and the message would be back when the form closed.
    useEffect(() => {
        const timer = message ? setTimeout(() => toast.setState({message: undefined}), shownMs) : undefined;
        return () => clearTimeout(timer);
    }, [message, shownMs, toast]);
    return message && inFront ? (
        <Snackbar
            visible
            duration={Infinity}
            onDismiss={dismiss}
            elevation={0}
            accessibilityLiveRegion="none"
            wrapperStyle={styles.place}
            contentStyle={styles.content}
            style={[styles.strip, {backgroundColor: tones[tone].tint}]}>
            <LiveRegion role="status" spoken={message} style={styles.line}>
                <Glyph name={TONE_ICONS[tone]} size={20} color={tones[tone].text} />
                <Text kind="action" color={tone} style={styles.words}>
                    {message}
                </Text>
            </LiveRegion>
        </Snackbar>
    ) : null;
}

const styles = StyleSheet.create({
    place: {position: 'relative', paddingBottom: 0},
    strip: {margin: 0, minHeight: 0, borderRadius: 0},
    content: {marginVertical: 10},
    line: {flexDirection: 'row', alignItems: 'center', gap: 8},
    words: {flex: 1},
});
