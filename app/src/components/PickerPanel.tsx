import {type ReactElement, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../styles/theme';
import {IconButton} from './Button';
import {Overlay} from './Overlay';
import {SearchBox} from './SearchBox';
import {TopBar} from './TopBar';

interface Props {
    title: string;
    searchLabel: string;
    onClose(): void;
    /** The list for what has been typed. */
    children(text: string): ReactNode;
}

/** A searchable list laid over a form, to choose one of many. */
export function PickerPanel({title, searchLabel, onClose, children}: Props): ReactElement {
    const styles = useStyles();
    const {bottom} = useSafeAreaInsets();
    const [text, setText] = useState('');
    return (
        <Overlay label={title} onClose={onClose}>
            <View style={[styles.panel, {paddingBottom: bottom}]}>
                <TopBar title={title} left={<IconButton label="Close the list" icon="close" onPress={onClose} />} />
                <SearchBox label={searchLabel} onChange={setText} autoFocus />
                {children(text)}
            </View>
        </Overlay>
    );
}

const useStyles = themedStyles(colors => ({panel: {flex: 1, backgroundColor: colors.surface}}));
