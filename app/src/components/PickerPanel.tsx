import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardHeight} from '../device/keyboard';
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
    const keyboard = useKeyboardHeight();
    const {bottom} = useSafeAreaInsets();
    const [text, setText] = useState('');
    return (
        <Overlay full label={title} onClose={onClose}>
            <View style={[styles.panel, {paddingBottom: Math.max(bottom, keyboard)}]}>
                <TopBar title={title} left={<IconButton label="Close the list" icon="close" onPress={onClose} />} />
                <SearchBox label={searchLabel} onChange={setText} autoFocus />
                {children(text)}
            </View>
        </Overlay>
    );
}

const styles = StyleSheet.create({panel: {flex: 1}});
