import {type NavigationContainerRef, useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import {useBrowserBack} from '../device/back';
import {useUpgradeHold} from '../device/upgrades';
import {type Routes, TAB_HOME} from '../navigation/routes';

const FIRST_SCREENS: unknown[] = [TAB_HOME, 'SignIn'];

/** Has a browser's Back go back one screen, and a new version wait for a first screen. */
export function BrowserControls(): null {
    const navigation = useNavigation<NavigationContainerRef<Routes>>();
    const watch = useCallback((onChange: () => void) => navigation.addListener('state', onChange), [navigation]);
    const screen = useSyncExternalStore(watch, () => navigation.getCurrentRoute()?.name);
    const canGoBack = useSyncExternalStore(watch, navigation.canGoBack);
    useBrowserBack('screens', canGoBack ? navigation.goBack : undefined);
    useUpgradeHold(!FIRST_SCREENS.includes(screen));
    return null;
}
