import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {RADIUS, TARGET, useColors} from '../styles/theme';
import {Glyph} from './Glyph';
import {Tappable} from './Tappable';
import {Text} from './Text';

export interface ButtonProps {
    label: string;
    /** What a screen reader says, where the label alone would not tell two buttons apart. */
    spoken?: string;
    icon?: string;
    look?: 'filled' | 'outlined' | 'bare';
    danger?: boolean;
    disabled?: boolean;
    busy?: boolean;
    /** Shares the width of a `Spread` with its neighbours. */
    grow?: boolean;
    style?: StyleProp<ViewStyle>;
    onPress(): void;
}

export function Button(props: ButtonProps): ReactElement {
    const {label, spoken, icon, look = 'filled', danger, disabled, busy, grow, style, onPress} = props;
    const colors = useColors();
    const hue = danger ? colors.tones.wrong.text : colors.primary;
    const looks = {
        filled: {ink: danger ? colors.surface : colors.onPrimary, backgroundColor: hue, borderColor: hue},
        outlined: {ink: hue, backgroundColor: colors.surface, borderColor: hue},
        bare: {ink: hue, backgroundColor: 'transparent', borderColor: 'transparent'},
        disabled: {ink: colors.faint, backgroundColor: colors.band, borderColor: colors.band},
    };
    const {ink, ...fill} = looks[disabled && !busy ? 'disabled' : look];
    return (
        <Tappable
            label={spoken ?? label}
            disabled={disabled || busy}
            aria-busy={busy}
            onPress={() => onPress()}
            style={[styles.button, fill, grow && styles.grow, style]}>
            {busy ? <ActivityIndicator color={ink} /> : icon && <Glyph name={icon} size={20} color={ink} />}
            <Text kind="action" style={[styles.label, {color: ink}]}>
                {label}
            </Text>
        </Tappable>
    );
}

export function IconButton({label, icon, disabled, style, onPress}: ButtonProps & {icon: string}): ReactElement {
    const {primary, outline} = useColors();
    return (
        <Tappable label={label} disabled={disabled} onPress={() => onPress()} style={[styles.icon, style]}>
            <Glyph name={icon} size={26} color={disabled ? outline : primary} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: 14,
        paddingVertical: 8,
        borderRadius: RADIUS,
        borderWidth: 1,
        maxWidth: '100%',
    },
    grow: {flexGrow: 1},
    label: {flexShrink: 1, textAlign: 'center'},
    icon: {alignItems: 'center', borderRadius: TARGET / 2},
});
