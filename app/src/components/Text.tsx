import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {type Tone, TYPE, useColors} from '../styles/theme';

interface Props extends TextProps {
    kind?: keyof typeof TYPE;
    color?: Tone | 'muted' | 'primary';
    /** An expected figure that was not met. */
    struck?: boolean;
}

const STRUCK = {textDecorationLine: 'line-through'} as const;

export function Text({kind = 'body', color, struck, style, ...rest}: Props): ReactElement {
    const colors = useColors();
    const name = color ?? 'text';
    const shade = name === 'text' || name === 'muted' || name === 'primary' ? colors[name] : colors.tones[name].text;
    return <NativeText {...rest} style={[TYPE[kind], {color: shade}, struck && STRUCK, style]} />;
}
