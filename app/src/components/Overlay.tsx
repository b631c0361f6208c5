import {type ReactElement, type ReactNode, useEffect} from 'react';
import {BackHandler, Platform, Pressable, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {themedStyles} from '../styles/theme';

interface Props {
    label: string;
    onClose(): void;
    children: ReactNode;
}

/** Covers its screen until it is closed, by a tap outside its content or by Android's back button. */
export function Overlay({label, onClose, children}: Props): ReactElement {
    const styles = useStyles();
    useEffect(() => {
        if (Platform.OS === 'android') {
            const back = BackHandler.addEventListener('hardwareBackPress', () => {
                onClose();
                return true;
            });
            return () => back.remove();
        }
    }, [onClose]);
    return (
        <Portal>
            <View style={styles.overlay} role="dialog" aria-modal aria-label={label} onAccessibilityEscape={onClose}>
                <Pressable aria-hidden focusable={false} style={styles.backdrop} onPress={onClose} />
                {children}
            </View>
        </Portal>
    );
}

const useStyles = themedStyles(colors => ({
    overlay: {...StyleSheet.absoluteFill, justifyContent: 'flex-end'},
    backdrop: {...StyleSheet.absoluteFill, backgroundColor: colors.backdrop},
}));
