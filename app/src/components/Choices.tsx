import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {GUTTER, themedStyles, useColors} from '../styles/theme';
import {Glyph} from './Glyph';
import {Tappable} from './Tappable';
import {Text} from './Text';

export interface Choice<Value extends string = string> {
    value: Value;
    label: string;
}

interface Props<Value extends string> {
    label: string;
    choices: readonly Choice<Value>[];
    value: Value | undefined;
    /** For inside something that already has the side gutters: the line still scrolls to the screen's edges. */
    flush?: boolean;
    onChange(value: NoInfer<Value>): void;
}

/** One of a few, each a single tap away, on a line that scrolls sideways. */
export function Choices<Value extends string>({label, choices, value, flush, onChange}: Props<Value>): ReactElement {
    const styles = useStyles();
    const {primary} = useColors();
    return (
        <View role="radiogroup" aria-label={label} style={flush && styles.flush}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.line}>
                {choices.map(choice => {
                    const chosen = choice.value === value;
                    return (
                        <Tappable
                            key={choice.value}
                            role="radio"
                            aria-checked={chosen}
                            label={choice.label}
                            onPress={() => onChange(choice.value)}>
                            <View style={[styles.chip, chosen && styles.chosen]}>
                                {chosen && <Glyph name="check" size={18} color={primary} />}
                                <Text kind="label" color={chosen ? 'primary' : undefined}>
                                    {choice.label}
                                </Text>
                            </View>
                        </Tappable>
                    );
                })}
            </ScrollView>
        </View>
    );
}

const useStyles = themedStyles(colors => ({
    flush: {marginHorizontal: -GUTTER},
    line: {gap: 8, paddingHorizontal: GUTTER, paddingVertical: 2},
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        minHeight: 38,
        paddingHorizontal: 14,
        borderRadius: 19,
        borderWidth: 1,
        borderColor: colors.outline,
    },
    chosen: {backgroundColor: colors.primaryTint, borderColor: colors.primary},
}));
