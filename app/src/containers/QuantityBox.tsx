import {
    add,
    atLeastZero,
    type Figure,
    formatForTyping,
    negate,
    ONE,
    readTypedNumber,
    type Unit,
    unitName,
    ZERO,
} from '@feed-erp/domain';
import {type ReactElement, type ReactNode, useState} from 'react';
import {Platform, TextInput, type TextInputProps, useWindowDimensions, View} from 'react-native';
import {useSelectOnFocus} from '../device/selectOnFocus';
import {GUTTER, hairline, NO_FOCUS_RING, RADIUS, themedStyles, TYPE} from '../styles/theme';
import {IconButton} from '../components/Button';
import {FieldError, LONGEST_PASTE} from '../components/Fields';
import {ReadAs} from '../components/ReadAs';
import {Text} from '../components/Text';

export interface QuantityBoxProps {
    productName: string;
    /** For a screen reader, where several boxes hold the same product. */
    spokenName?: string;
    unit: Unit;
    /** Under the name: the price, or what is expected. */
    detail?: ReactNode;
    /** As typed. */
    value: string;
    /** What comes on top of the figure, such as "+ 1 free". */
    bonus?: string;
    error?: string;
    autoFocus?: boolean;
    onChange(text: string): void;
    onRemove?(): void;
    /** Under the figure. */
    children?: ReactNode;
}

/** A digit's width, as a share of the font size. */
const DIGIT_WIDTH = 0.6;
/** What the gutters and the two step buttons take from the screen's width. */
const BESIDE_THE_FIGURE = 2 * GUTTER + 2 * 64 + 16;

/**
 * Android takes a centred one-line field for one that scrolls sideways, and keeps every swipe that starts on it. A
 * field of several lines does not scroll sideways, and its Enter key can still end the typing.
 */
const LETS_SWIPES_THROUGH = Platform.select<TextInputProps>({
    android: {multiline: true, submitBehavior: 'blurAndSubmit', textAlignVertical: 'center'},
});

/** One line of a document, with the quantity being decided in huge figures. */
export function QuantityBox(props: QuantityBoxProps): ReactElement {
    const {productName, unit, detail, value, bonus, error, autoFocus, onChange, onRemove, children} = props;
    const {spokenName = productName} = props;
    const styles = useStyles();

    const [focused, setFocused] = useState(false);
    const selectOnFocus = useSelectOnFocus(value);
    const {width} = useWindowDimensions();
    const fontSize = Math.min(TYPE.huge.fontSize, (width - BESIDE_THE_FIGURE) / (DIGIT_WIDTH * (value.length || 1)));
    const quantity = readTypedNumber(value).value;
    const step = (by: Figure): void => onChange(formatForTyping(atLeastZero(add(quantity ?? ZERO, by))));
    return (
        <View style={styles.line}>
            <View style={styles.across}>
                <View style={styles.name}>
                    <Text kind="strong">{productName}</Text>
                    {!!detail && (
                        <Text kind="note" color="muted">
                            {detail}
                        </Text>
                    )}
                </View>
                {onRemove && <IconButton label={`Remove ${spokenName}`} icon="close" onPress={onRemove} />}
            </View>
            <View style={styles.across}>
                <IconButton
                    label={`One less of ${spokenName}`}
                    icon="minus"
                    style={styles.step}
                    onPress={() => step(negate(ONE))}
                />
                <View style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
                    <TextInput
                        {...selectOnFocus}
                        {...LETS_SWIPES_THROUGH}
                        aria-label={`Quantity of ${spokenName}`}
                        value={value}
                        onChangeText={onChange}
                        onFocus={() => {
                            setFocused(true);
                            selectOnFocus.onFocus();
                        }}
                        onBlur={() => setFocused(false)}
                        autoFocus={autoFocus}
                        inputMode="decimal"
                        maxLength={LONGEST_PASTE}
                        allowFontScaling={false}
                        style={[styles.figure, {fontSize: Math.max(fontSize, TYPE.body.fontSize)}]}
                    />
                    <Text kind="note" color="muted" style={styles.unit}>
                        {unitName(unit, quantity)}
                        {!!bonus && <Text kind="strong" color="good">{` ${bonus}`}</Text>}
                    </Text>
                </View>
                <IconButton
                    label={`One more of ${spokenName}`}
                    icon="plus"
                    style={styles.step}
                    onPress={() => step(ONE)}
                />
            </View>
            <ReadAs typed={value} />
            <FieldError error={error} />
            {children}
        </View>
    );
}

const useStyles = themedStyles(colors => ({
    line: {gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12, ...hairline(colors)},
    across: {flexDirection: 'row', alignItems: 'center', gap: 8},
    name: {flex: 1, gap: 2},
    step: {width: 56, alignSelf: 'stretch', borderRadius: RADIUS, backgroundColor: colors.primaryTint},
    box: {flex: 1, borderWidth: 2, borderRadius: RADIUS, borderColor: colors.outline},
    focused: {borderColor: colors.primary},
    wrong: {borderColor: colors.tones.wrong.text},
    figure: {
        ...TYPE.huge,
        width: '100%',
        minHeight: 56,
        padding: 0,
        textAlign: 'center',
        color: colors.text,
        ...NO_FOCUS_RING,
    },
    unit: {marginTop: -4, marginBottom: 4, textAlign: 'center', pointerEvents: 'none'},
}));
