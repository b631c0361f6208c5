import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useRoute} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useContext} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardFooter} from '../device/keyboard';
import {useAccount} from '../hooks/useAccount';
import type {Read} from '../hooks/useRead';
import {WorkspaceContext} from '../hooks/useWorkspace';
import {TAB_HOME, useAppNavigation} from '../navigation/routes';
import {GUTTER, themedStyles} from '../styles/theme';
import {Button, IconButton} from '../components/Button';
import {Notice} from '../components/Notice';
import {NotSaved} from './NotSaved';
import {StaleBanner} from './StaleBanner';
import {Toast} from './Toast';
import {TopBar} from '../components/TopBar';
import {UnconfirmedWrites} from './Unconfirmed';

export interface ScreenProps {
    title: string;
    /** The read that the screen is about: its age is shown when it cannot be refreshed. */
    read?: Read<unknown>;
    /** Buttons for the right of the top bar. */
    actions?: ReactNode;
    /** Stays under the thumb, and in a modal above the keyboard. */
    footer?: ReactNode;
    onFooterHeight?(height: number): void;
    /** A modal has Cancel in place of Back. */
    modal?: boolean;
    /** In place of Cancel, on a form whose own work is to cancel something. */
    cancelLabel?: string;
    /** There is nothing to go back to. */
    first?: boolean;
    children: ReactNode;
}

const FOOTER_PADDING = 10;

export function Screen({
    title,
    read,
    actions,
    footer,
    onFooterHeight,
    modal,
    cancelLabel = 'Cancel',
    first,
    children,
}: ScreenProps): ReactElement {
    const styles = useStyles();
    const navigation = useAppNavigation();
    const isTabHome = useRoute().name === TAB_HOME;
    const signedIn = useContext(WorkspaceContext) !== null;
    const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
    const {bottom} = useSafeAreaInsets();
    const bottomInset = aboveTabs ? 0 : bottom;

    const back = modal ? (
        <Button label={cancelLabel} look="bare" onPress={navigation.goBack} />
    ) : (
        <IconButton label="Back" icon="arrow-left" onPress={navigation.goBack} />
    );
    const profile = (
        <IconButton label="Profile" icon="account-circle-outline" onPress={() => navigation.navigate('Profile')} />
    );
    const bar = !!footer && (
        <View
            style={[styles.footer, {paddingBottom: bottomInset + FOOTER_PADDING}]}
            onLayout={({nativeEvent}) => onFooterHeight?.(nativeEvent.layout.height)}>
            {footer}
        </View>
    );

    return (
        <View style={[styles.screen, !footer && {paddingBottom: bottomInset}]}>
            <TopBar
                title={title}
                left={!isTabHome && !first && back}
                right={
                    <>
                        {actions}
                        {isTabHome && profile}
                    </>
                }
            />
            <RootWarning />
            {isTabHome && <HomeScreenTip />}
            {signedIn && <StaleBanner read={read} />}
            {signedIn && <NotSaved />}
            {signedIn && !modal && <UnconfirmedWrites />}
            <View style={styles.content}>{children}</View>
            {signedIn && !modal && <Toast />}
            {modal && bar ? <KeyboardFooter bottomInset={bottomInset}>{bar}</KeyboardFooter> : bar}
        </View>
    );
}

function RootWarning(): ReactElement | null {
    const shown = useAccount(state => state.rootWarning);
    const dismiss = useAccount(state => state.dismissRootWarning);
    return shown ? (
        <Notice
            strip
            tone="attention"
            text="This device is rooted or jailbroken. Other apps on it may be able to read your sign-in.">
            <Button label="Dismiss" look="bare" onPress={dismiss} />
        </Notice>
    ) : null;
}

function HomeScreenTip(): ReactElement | null {
    const tip = useAccount(state => state.homeScreenTip);
    const dismiss = useAccount(state => state.dismissHomeScreenTip);
    return tip ? (
        <Notice strip tone="info" text={tip}>
            <Button label="Dismiss" look="bare" onPress={dismiss} />
        </Notice>
    ) : null;
}

const useStyles = themedStyles(colors => ({
    screen: {flex: 1, backgroundColor: colors.surface},
    content: {flex: 1},
    footer: {
        gap: 8,
        paddingHorizontal: GUTTER,
        paddingTop: FOOTER_PADDING,
        backgroundColor: colors.surface,
        borderTopWidth: 1,
        borderColor: colors.divider,
    },
}));
