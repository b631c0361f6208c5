import {LIMITS} from '@feed-erp/domain';
import {memo, type ReactElement, startTransition, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {Searchbar} from 'react-native-paper';
import {GUTTER, TARGET, themedStyles, TYPE, useColors} from '../styles/theme';
import {IconButton} from './Button';

interface Props {
    label: string;
    autoFocus?: boolean;
    onChange(text: string): void;
}

/** A placeholder cannot wrap, so on a narrower screen or with larger text it would be cut off. */
const ROOM_FOR_THE_LABEL = 340;

export const SearchBox = memo(({label, autoFocus, onChange}: Props): ReactElement => {
    const [value, setValue] = useState('');
    const styles = useStyles();
    const {faint} = useColors();
    const {width, fontScale} = useWindowDimensions();

    // The letter shows at once, and the list follows when there is time.
    function type(text: string): void {
        setValue(text);
        startTransition(() => onChange(text));
    }

    return (
        <Searchbar
            aria-label={label}
            // Paper's "search" makes the field a landmark in a browser, and no longer a text box.
            accessibilityRole={undefined}
            placeholder={width / fontScale < ROOM_FOR_THE_LABEL ? 'Search' : label}
            placeholderTextColor={faint}
            value={value}
            onChangeText={type}
            maxLength={LIMITS.textLength}
            autoFocus={autoFocus}
            autoCorrect={false}
            autoCapitalize="none"
            // In place of Paper's own button, which is 40 points across.
            right={() => value !== '' && <IconButton label="Clear the search" icon="close" onPress={() => type('')} />}
            style={styles.box}
            inputStyle={styles.input}
        />
    );
});

const useStyles = themedStyles(colors => ({
    box: {marginHorizontal: GUTTER, marginVertical: 6},
    input: {...TYPE.body, minHeight: TARGET, color: colors.text},
}));
