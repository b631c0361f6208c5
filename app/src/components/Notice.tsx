import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER, RADIUS, type Tone, TONE_ICONS, useColors} from '../styles/theme';
import {useFaultMark} from './faults';
import {Glyph} from './Glyph';
import {LiveRegion} from './LiveRegion';
import {Text} from './Text';

interface Props {
    tone: Tone;
    title?: string;
    text?: string;
    /** Cuts the text short. */
    lines?: number;
    /** Runs from edge to edge, rather than as a rounded box. */
    strip?: boolean;
    /** Buttons. */
    children?: ReactNode;
}

export function Notice({tone, title, text, lines, strip, children}: Props): ReactElement {
    const shades = useColors().tones[tone];
    const mark = useFaultMark(tone === 'wrong');
    return (
        <View ref={mark} style={[styles.notice, strip ? styles.strip : styles.box, {backgroundColor: shades.tint}]}>
            <LiveRegion
                role="alert"
                spoken={[title, text].filter(Boolean).join('. ')}
                style={[styles.message, !!text && styles.wordy]}>
                <Glyph name={TONE_ICONS[tone]} size={20} color={shades.text} />
                <View style={styles.words}>
                    {!!title && (
                        <Text kind="strong" color={tone}>
                            {title}
                        </Text>
                    )}
                    {!!text && (
                        <Text kind="label" color={tone} numberOfLines={lines}>
                            {text}
                        </Text>
                    )}
                </View>
            </LiveRegion>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: 8},
    strip: {paddingHorizontal: GUTTER, paddingVertical: 8},
    box: {paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADIUS},
    message: {flexDirection: 'row', alignItems: 'center', gap: 8, flexGrow: 1, flexBasis: 150, minHeight: 28},
    wordy: {flexBasis: 220},
    words: {flex: 1, gap: 2},
});
