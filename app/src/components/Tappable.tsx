import type {ReactElement} from 'react';
import {Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {TARGET} from '../styles/theme';

interface Props extends Omit<PressableProps, 'style'> {
    label: string;
    style?: StyleProp<ViewStyle>;
}

/** What every control is built on: it has a spoken label and a thumb-sized target, and dims while pressed. */
export function Tappable({label, style, ...rest}: Props): ReactElement {
    return (
        <Pressable
            role="button"
            aria-label={label}
            style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    target: {minHeight: TARGET, minWidth: TARGET, justifyContent: 'center'},
    pressed: {opacity: 0.55},
});
