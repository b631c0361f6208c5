import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useColors} from '../styles/theme';
import {Glyph} from './Glyph';
import {Tappable} from './Tappable';
import {Text} from './Text';

export interface CheckboxProps {
    /** What a screen reader says. */
    label: string;
    /** Shows the label too. */
    labelled?: boolean;
    checked: boolean;
    disabled?: boolean;
    onChange(checked: boolean): void;
}

/** As tall as the row that it stands in. Paper's own is fixed at 36 points. */
export function Checkbox({label, labelled, checked, disabled, onChange}: CheckboxProps): ReactElement {
    const {primary, muted, divider} = useColors();
    const ink = checked ? primary : muted;
    return (
        <Tappable
            role="checkbox"
            label={label}
            aria-checked={checked}
            disabled={disabled}
            style={labelled ? styles.line : styles.box}
            onPress={() => onChange(!checked)}>
            <Glyph
                name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={28}
                color={disabled ? divider : ink}
            />
            {labelled && <Text style={styles.words}>{label}</Text>}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    box: {alignSelf: 'stretch', alignItems: 'center'},
    line: {flexDirection: 'row', alignItems: 'center', gap: 10},
    words: {flex: 1},
});
