import {LIMITS} from '@feed-erp/domain';
import {type ReactElement, startTransition, useState} from 'react';
import {TextInput, useWindowDimensions, View} from 'react-native';
import {GUTTER, NO_FOCUS_RING, TARGET, themedStyles, TYPE, useColors} from '../styles/theme';
import {IconButton} from './Button';
import {Glyph} from './Glyph';

interface Props {
    label: string;
    autoFocus?: boolean;
    onChange(text: string): void;
}

/** A placeholder cannot wrap, so on a narrower screen or with larger text it would be cut off. */
const ROOM_FOR_THE_LABEL = 340;

export function SearchBox({label, autoFocus, onChange}: Props): ReactElement {
    const [value, setValue] = useState('');
    const styles = useStyles();
    const {muted} = useColors();
    const {width, fontScale} = useWindowDimensions();

    // The letter shows at once, and the list follows when there is time.
    function type(text: string): void {
        setValue(text);
        startTransition(() => onChange(text));
    }

    return (
        <View style={styles.box}>
            <Glyph name="magnify" color={muted} />
            <TextInput
                aria-label={label}
                placeholder={width / fontScale < ROOM_FOR_THE_LABEL ? 'Search' : label}
                placeholderTextColor={muted}
                value={value}
                onChangeText={type}
                maxLength={LIMITS.textLength}
                autoFocus={autoFocus}
                autoCorrect={false}
                autoCapitalize="none"
                enterKeyHint="search"
                style={styles.input}
            />
            {value !== '' && <IconButton label="Clear the search" icon="close" onPress={() => type('')} />}
        </View>
    );
}

const useStyles = themedStyles(colors => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: GUTTER,
        marginVertical: 8,
        paddingLeft: 14,
        borderRadius: TARGET / 2,
        backgroundColor: colors.band,
    },
    input: {
        ...TYPE.body,
        flex: 1,
        minWidth: 0,
        minHeight: TARGET,
        paddingHorizontal: 10,
        color: colors.text,
        ...NO_FOCUS_RING,
    },
}));
