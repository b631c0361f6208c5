import type {ReactElement, ReactNode} from 'react';
import {type PressableProps, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {PRESSED, TARGET} from '../styles/theme';
import {useSingleTap} from './useSingleTap';

interface Props extends Pick<PressableProps, 'role' | 'aria-busy' | 'aria-checked' | 'aria-selected'> {
    label: string;
    /** What tells it from another control in its place, where its label can change between two taps. */
    name?: string;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
    onPress(): void;
    children: ReactNode;
}

/** Android draws a ripple behind the control's children unless told otherwise, where a chip's fill would hide it. */
const RIPPLE = {rippleColor: PRESSED, underlayColor: PRESSED, background: {color: PRESSED, foreground: true}};

/** What every control is built on: it has a spoken label and a thumb-sized target, and shows that it is pressed. */
export function Tappable({label, name = label, style, onPress, children, ...rest}: Props): ReactElement {
    return (
        <TouchableRipple
            {...RIPPLE}
            borderless
            role="button"
            aria-label={label}
            style={[styles.target, style]}
            onPress={useSingleTap(name, onPress)}
            {...rest}>
            <>{children}</>
        </TouchableRipple>
    );
}

const styles = StyleSheet.create({target: {minHeight: TARGET, minWidth: TARGET, justifyContent: 'center'}});
