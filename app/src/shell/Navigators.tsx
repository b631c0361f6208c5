import {can} from '@feed-erp/domain';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ComponentType, memo, type ReactElement, type ReactNode} from 'react';
import {screenLayout} from '../containers/ScreenBoundary';
import {useAll} from '../hooks/useRead';
import {useWorkspace} from '../hooks/useWorkspace';
import {TAB_HOME} from '../navigation/routes';
import {type Tab, TABS} from '../navigation/tabs';
import {OrderNewsProvider} from '../screens/queue/OrderNews';
import {navigationTheme} from '../styles/libraryThemes';
import {useColors} from '../styles/theme';
import {BrowserControls} from './BrowserControls';
import {GUEST_SCREENS, MODAL_SCREENS, STACK_SCREENS} from './screens';
import {TabBar} from './TabBar';

const Stack = createNativeStackNavigator();
const BottomTabs = createBottomTabNavigator();

// Each screen draws its own top bar, so that it grows with large text and looks the same on every platform.
const BARE = {headerShown: false};
const MODAL = {presentation: 'fullScreenModal', animation: 'slide_from_bottom'} as const;
const TITLE = {formatter: () => 'Feed ERP'};

function screensOf(screens: object): ReactElement[] {
    return Object.entries(screens).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} getComponent={screen} />
    ));
}

function Root({children}: {children: ReactNode}): ReactElement {
    return (
        <NavigationContainer theme={navigationTheme(useColors())} documentTitle={TITLE}>
            <Stack.Navigator screenOptions={BARE}>{children}</Stack.Navigator>
            <BrowserControls />
        </NavigationContainer>
    );
}

const TabStack = memo(({tab}: {tab: Tab}): ReactElement => {
    return (
        <Stack.Navigator screenOptions={BARE} screenLayout={screenLayout}>
            <Stack.Screen name={TAB_HOME} getComponent={STACK_SCREENS[tab.home] as () => ComponentType} />
            {screensOf(STACK_SCREENS)}
        </Stack.Navigator>
    );
});

function RoleTabs(): ReactElement {
    const {member} = useWorkspace();
    const tabs = TABS[member.role];
    // Read ahead, so that an order can be drafted where there is no signal.
    const ahead = can(member, 'order.book') ? {} : null;
    useAll('listProducts', ahead);
    useAll('listWarehouses', ahead);

    return (
        <BottomTabs.Navigator screenOptions={BARE} tabBar={props => <TabBar {...props} tabs={tabs} />}>
            {tabs.map(tab => (
                <BottomTabs.Screen key={tab.label} name={`${tab.label} tab`}>
                    {() => <TabStack tab={tab} />}
                </BottomTabs.Screen>
            ))}
        </BottomTabs.Navigator>
    );
}

export function MemberNavigator(): ReactElement {
    return (
        <OrderNewsProvider>
            <Root>
                <Stack.Screen name="Tabs" component={RoleTabs} />
                <Stack.Group screenOptions={MODAL} screenLayout={screenLayout}>
                    {screensOf(MODAL_SCREENS)}
                </Stack.Group>
            </Root>
        </OrderNewsProvider>
    );
}

export function GuestNavigator(): ReactElement {
    return (
        <Root>
            <Stack.Group screenLayout={screenLayout}>{screensOf(GUEST_SCREENS)}</Stack.Group>
        </Root>
    );
}
