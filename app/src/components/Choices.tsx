import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {GUTTER, themedStyles, useColors} from '../styles/theme';
import {Glyph} from './Glyph';
import {SideScroll} from './SideScroll';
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
    /** Runs on to further lines, rather than scrolling sideways. */
    wrap?: boolean;
    /** A button that stays at the end of the line, and leads to the choices that are left out. */
    more?: ReactNode;
    onChange(value: NoInfer<Value>): void;
}

type ChipProps<Value extends string> = Choice<Value> & Pick<Props<Value>, 'wrap' | 'onChange'> & {chosen: boolean};

function Chip<Value extends string>({value, label, chosen, wrap, onChange}: ChipProps<Value>): ReactElement {
    const styles = useStyles();
    const {primary} = useColors();
    return (
        <Tappable
            role="radio"
            aria-checked={chosen}
            label={label}
            style={[styles.target, wrap && styles.within]}
            onPress={() => onChange(value)}>
            <View style={[styles.chip, chosen && styles.chosen]}>
                {chosen && <Glyph name="check" size={18} color={primary} />}
                <Text kind="label" color={chosen ? 'primary' : undefined} style={styles.label}>
                    {label}
                </Text>
            </View>
        </Tappable>
    );
}

/** One of a few, each a single tap away. */
export function Choices<Value extends string>(props: Props<Value>): ReactElement {
    const {label, choices, value, flush, wrap, more, onChange} = props;
    const styles = useStyles();
    const chips = choices.map(choice => (
        <Chip key={choice.value} {...choice} chosen={choice.value === value} wrap={wrap} onChange={onChange} />
    ));
    return (
        <View role="radiogroup" aria-label={label} style={[flush && styles.flush, wrap && [styles.line, styles.wrap]]}>
            {wrap ? (
                chips
            ) : (
                <SideScroll label={label} lineStyle={styles.line} end={more}>
                    {chips}
                </SideScroll>
            )}
        </View>
    );
}

const useStyles = themedStyles(colors => ({
    flush: {marginHorizontal: -GUTTER},
    wrap: {flexDirection: 'row', flexWrap: 'wrap'},
    target: {borderRadius: 19},
    within: {maxWidth: '100%'},
    label: {flexShrink: 1},
    line: {columnGap: 8, paddingHorizontal: GUTTER, paddingVertical: 2},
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
