import {type ReactElement, useEffect, useMemo, useState} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {WorkspaceProvider} from './shell/WorkspaceProvider';
import {KeyboardRoot} from './device/keyboard';
import {AccountContext, useAccount} from './hooks/useAccount';
import {GuestNavigator, MemberNavigator} from './shell/Navigators';
import {StartScreen} from './screens/account/StartScreen';
import {createAccount} from './services/account';
import {httpTransport, type Transport} from './services/transport';
import {paperTheme} from './styles/libraryThemes';
import {ColorsContext, DARK, LIGHT} from './styles/theme';

function ByRole(): ReactElement {
    const starting = useAccount(state => state.starting);
    const signedIn = useAccount(state => state.signedIn);
    const link = useAccount(state => state.link);
    if (!signedIn || link) {
        return starting ? <StartScreen /> : <GuestNavigator />;
    }
    // A new role or warehouse starts afresh: other tabs, and nothing cached that it may not read.
    const {id, role, warehouseId} = signedIn.profile.member;
    const scope = `${id} ${role} ${warehouseId}`;
    return (
        <WorkspaceProvider key={scope} signedIn={signedIn} scope={scope}>
            <MemberNavigator />
        </WorkspaceProvider>
    );
}

export function App({transport = httpTransport}: {transport?: Transport}): ReactElement {
    const colors = useColorScheme() === 'dark' ? DARK : LIGHT;
    const theme = useMemo(() => paperTheme(colors), [colors]);
    const [account] = useState(() => createAccount(transport));
    useEffect(() => {
        void account.getState().start();
    }, [account]);
    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardRoot>
                <ColorsContext.Provider value={colors}>
                    <PaperProvider theme={theme}>
                        <StatusBar barStyle={colors.dark ? 'light-content' : 'dark-content'} />
                        <AccountContext.Provider value={account}>
                            <ByRole />
                        </AccountContext.Provider>
                    </PaperProvider>
                </ColorsContext.Provider>
            </KeyboardRoot>
        </SafeAreaProvider>
    );
}
