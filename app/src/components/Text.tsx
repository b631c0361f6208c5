import {memo, type ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {byTone, themedStyles, type Tone, TYPE} from '../styles/theme';

interface Props extends TextProps {
    kind?: keyof typeof TYPE;
    color?: Tone | 'muted' | 'faint' | 'primary';
    /** An expected figure that was not met. */
    struck?: boolean;
}

export const Text = memo(({kind = 'body', color, struck, style, ...rest}: Props): ReactElement => {
    const ink = useInks()[color ?? 'text'];
    return <NativeText {...rest} style={[styles[kind], ink, struck && styles.struck, style]} />;
});

const styles = StyleSheet.create({...TYPE, struck: {textDecorationLine: 'line-through'}});

const useInks = themedStyles(colors => ({
    text: {color: colors.text},
    muted: {color: colors.muted},
    faint: {color: colors.faint},
    primary: {color: colors.primary},
    ...byTone(colors, ({text}) => ({color: text})),
}));
