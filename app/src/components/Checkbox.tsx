import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useColors} from '../styles/theme';
import {Glyph} from './Glyph';
import {Tappable} from './Tappable';

export interface CheckboxProps {
    /** What a screen reader says. */
    label: string;
    checked: boolean;
    disabled?: boolean;
    onChange(checked: boolean): void;
}

/** As tall as the row that it stands in. Paper's own is fixed at 36 points. */
export function Checkbox({label, checked, disabled, onChange}: CheckboxProps): ReactElement {
    const {primary, muted, divider} = useColors();
    const ink = checked ? primary : muted;
    return (
        <Tappable
            role="checkbox"
            label={label}
            aria-checked={checked}
            disabled={disabled}
            style={styles.box}
            onPress={() => onChange(!checked)}>
            <Glyph
                name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={28}
                color={disabled ? divider : ink}
            />
        </Tappable>
    );
}

const styles = StyleSheet.create({box: {alignSelf: 'stretch', alignItems: 'center'}});
