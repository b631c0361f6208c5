import {createContext, type ReactElement, type ReactNode, useContext, useLayoutEffect, useState} from 'react';
import {View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useBrowserBack} from '../device/back';
import {useUpgradeHold} from '../device/upgrades';
import {themedStyles} from '../styles/theme';
import {useSingleTap} from './useSingleTap';

const CountOverlayContext = createContext<(update: (count: number) => number) => void>(() => undefined);

/**
 * Gives a screen a place for its overlays, since a native modal would hide the app's. While one is open, screen
 * readers pass over the screen: the overlay's own "modal" hides only its siblings on iOS, and nothing on Android.
 */
export function OverlayHost({children}: {children: ReactNode}): ReactElement {
    const styles = useStyles();
    const [count, setCount] = useState(0);
    return (
        <CountOverlayContext.Provider value={setCount}>
            <Portal.Host>
                <View collapsable={false} style={styles.fill} aria-hidden={count > 0}>
                    {children}
                </View>
            </Portal.Host>
        </CountOverlayContext.Provider>
    );
}

interface Props {
    label: string;
    /** Takes the whole screen, rather than rising from the bottom. */
    full?: boolean;
    onClose(): void;
    children: ReactNode;
}

/** Covers its screen until it is closed, by a tap outside its content or by Back. */
export function Overlay({label, full, onClose, children}: Props): ReactElement {
    const styles = useStyles();
    const dismiss = useSingleTap(label, onClose);
    useBrowserBack('overlay', onClose);
    useUpgradeHold(true);
    const setCount = useContext(CountOverlayContext);
    useLayoutEffect(() => {
        setCount(count => count + 1);
        return () => setCount(count => count - 1);
    }, [setCount]);
    return (
        <Portal>
            <Modal
                visible
                onDismiss={dismiss}

                style={styles.frame}
                contentContainerStyle={[styles.surface, full ? styles.full : styles.sheet]}>
                <View role="dialog" aria-label={label} style={full && styles.fill}>
                    {children}
                </View>
            </Modal>
        </Portal>
    );
}

const useStyles = themedStyles(colors => ({
    fill: {flex: 1},
    frame: {justifyContent: 'flex-end', marginTop: 0, marginBottom: 0},
    surface: {backgroundColor: colors.surface},
    // On iOS Paper passes a height on to its inner layer, but not a flex.
    full: {height: '100%'},
    sheet: {borderTopLeftRadius: 18, borderTopRightRadius: 18},
}));
