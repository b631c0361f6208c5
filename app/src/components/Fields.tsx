import {Picker} from '@react-native-picker/picker';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useController} from 'react-hook-form';
import {type TextInputProps, View} from 'react-native';
import {TextInput} from 'react-native-paper';
import {useSelectOnFocus} from '../device/selectOnFocus';
import {RADIUS, TARGET, themedStyles, TYPE, useColors} from '../styles/theme';
import {IconButton} from './Button';
import type {Choice} from './Choices';
import {useFaultMark} from './faults';
import {ReadAs} from './ReadAs';
import {Text} from './Text';

const VERBATIM = {autoCapitalize: 'none', autoCorrect: false} as const;

/**
 * Far more than any field takes, so what is left of a longer paste is still refused in words. Megabytes would freeze the
 * form, and Android could not read back the draft that held them.
 */
export const LONGEST_PASTE = 2_000;

const KEYPADS = {
    words: {autoCapitalize: 'words', autoCorrect: false},
    sentence: {autoCapitalize: 'sentences'},
    code: {autoCapitalize: 'characters', autoCorrect: false},
    number: {inputMode: 'decimal'},
    phone: {inputMode: 'tel'},
    email: {...VERBATIM, inputMode: 'email', autoComplete: 'email'},
    address: {...VERBATIM, inputMode: 'url'},
    cells: {...VERBATIM, multiline: true, maxLength: undefined},
    password: {...VERBATIM, autoComplete: 'current-password'},
    newPassword: {...VERBATIM, autoComplete: 'new-password'},
} as const satisfies Record<string, TextInputProps>;

interface FrameProps {
    label: string;
    hint?: string;
    error?: string;
}

export function FieldError({error}: {error?: string}): ReactElement | null {
    const mark = useFaultMark(!!error);
    return error ? (
        <View ref={mark} collapsable={false}>
            <Text kind="label" color="wrong" role="alert">
                {error}
            </Text>
        </View>
    ) : null;
}

export function FieldFrame({label, hint, error, children}: FrameProps & {children: ReactNode}): ReactElement {
    return (
        <View style={useStyles().frame}>
            <Text kind="label" aria-hidden>
                {label}
            </Text>
            {children}
            <FieldError error={error} />
            {!error && !!hint && (
                <Text kind="note" color="muted">
                    {hint}
                </Text>
            )}
        </View>
    );
}

interface InputProps
    extends FrameProps, Pick<TextInputProps, 'autoFocus' | 'editable' | 'maxLength' | 'onSubmitEditing'> {
    /** For a screen reader, where several fields have the same label. */
    spoken?: string;
    keypad?: keyof typeof KEYPADS;
}

export function TextBox(props: InputProps & {value: string; onChange(text: string): void}): ReactElement {
    const {label, spoken = label, hint, error, keypad = 'words', onChange, ...rest} = props;
    const styles = useStyles();
    const [revealed, setRevealed] = useState(false);
    const selectOnFocus = useSelectOnFocus(props.value);
    const secret = keypad === 'password' || keypad === 'newPassword';
    return (
        <FieldFrame label={label} hint={hint} error={error}>
            <View style={styles.line}>
                <TextInput
                    maxLength={LONGEST_PASTE}
                    {...KEYPADS[keypad]}
                    {...(keypad === 'number' && selectOnFocus)}
                    {...rest}
                    mode="outlined"
                    aria-label={spoken}
                    error={!!error}
                    secureTextEntry={secret && !revealed}
                    onChangeText={onChange}
                    style={styles.input}
                    contentStyle={keypad === 'cells' && styles.cells}
                    outlineStyle={styles.outline}
                />
                {secret && (
                    <IconButton
                        label={revealed ? 'Hide the password' : 'Show the password'}
                        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                        onPress={() => setRevealed(!revealed)}
                    />
                )}
            </View>
            {keypad === 'number' && <ReadAs typed={props.value} />}
        </FieldFrame>
    );
}

/** A text box bound to the field `name` of the form around it. */
export function TextField({name, ...rest}: InputProps & {name: string}): ReactElement {
    const {field, fieldState} = useController({name});
    return <TextBox {...rest} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

interface SelectProps extends FrameProps {
    name: string;
    choices: readonly Choice[];
    enabled?: boolean;
}

/** The platform's own picker, bound to the field `name` of the form around it. */
export function SelectField({name, label, hint, choices, enabled}: SelectProps): ReactElement {
    const styles = useStyles();
    const {muted} = useColors();
    const {field, fieldState} = useController({name});
    const unchosen = choices.some(({value}) => value === field.value) ? [] : [{value: '', label: 'Choose…'}];
    return (
        <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
            <View style={styles.pickerFrame}>
                <Picker
                    accessibilityLabel={label}
                    selectedValue={field.value}
                    onValueChange={value => field.onChange(value)}
                    enabled={enabled}
                    dropdownIconColor={muted}
                    style={styles.picker}
                    itemStyle={styles.wheel}>
                    {[...unchosen, ...choices].map(choice => (
                        <Picker.Item key={choice.value} {...choice} />
                    ))}
                </Picker>
            </View>
        </FieldFrame>
    );
}

export function choicesOf<Value extends string>(names: Record<Value, string>): Choice<Value>[] {
    return (Object.keys(names) as Value[]).map(value => ({value, label: names[value]}));
}

const useStyles = themedStyles(colors => ({
    frame: {gap: 6},
    line: {flexDirection: 'row', alignItems: 'center'},
    input: {flex: 1, minWidth: 0, backgroundColor: colors.surface},
    // It may hold thousands of pasted rows, and scrolls them inside itself.
    cells: {height: 150, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top'},
    outline: {borderRadius: RADIUS},
    pickerFrame: {
        paddingHorizontal: 8,
        borderWidth: 1,
        borderRadius: RADIUS,
        borderColor: colors.outline,
        overflow: 'hidden',
    },
    picker: {...TYPE.body, minHeight: TARGET + 6, borderWidth: 0, color: colors.text, backgroundColor: colors.surface},
    wheel: {...TYPE.body, height: 130, color: colors.text},
}));
