import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {Platform, View, type ViewProps} from 'react-native';
import {useStore} from 'zustand';
import {Glyph} from '../components/Glyph';
import {Tappable} from '../components/Tappable';
import {Text} from '../components/Text';
import {dismissDone} from '../containers/Toast';
import {useRead} from '../hooks/useRead';
import {useWorkspace} from '../hooks/useWorkspace';
import type {Tab} from '../navigation/tabs';
import {useUnseenCount} from '../screens/queue/OrderNews';
import {listDrafts} from '../services/draft';
import {themedStyles, useColors} from '../styles/theme';

const LARGEST_BADGE = 99;
/** Four labels share 320 points, and both platforms keep tab labels small under large text. */
const LARGEST_SCALE = 1.15;

/** iOS knows no "tab": there a tab is a button in a "tabbar", which is a role that Android refuses. */
const ROLES: {bar: ViewProps; tab: ViewProps['role']} =
    Platform.OS === 'ios' ? {bar: {accessibilityRole: 'tabbar'}, tab: 'button'} : {bar: {role: 'tablist'}, tab: 'tab'};

export function TabBar({tabs, state, navigation, insets}: BottomTabBarProps & {tabs: readonly Tab[]}): ReactElement {
    const styles = useStyles();
    const {primary, faint} = useColors();
    const {toast, draft} = useWorkspace();
    const unseenOrders = useUnseenCount();
    const workload = useRead('getWorkload', tabs.some(({badge}) => badge && badge !== 'drafts') ? {} : null).data;
    const counts = {...workload, drafts: useStore(draft, drafts => listDrafts(drafts).length)};
    return (
        <View {...ROLES.bar} style={[styles.bar, {paddingBottom: insets.bottom}]}>
            {state.routes.map((route, index) => {
                const {label, icon, badge} = tabs[index] as Tab;
                const selected = index === state.index;
                const waiting = (badge && counts[badge]) || 0;
                const unseen = badge === 'awaitingDispatch' ? unseenOrders : 0;
                const open = (): void => {
                    dismissDone(toast);
                    // A stack hears this and, if its tab is already selected, returns to its first screen.
                    navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
                    navigation.navigate(route.name);
                };
                return (
                    <Tappable
                        key={route.key}
                        role={ROLES.tab}
                        aria-selected={selected}
                        label={[
                            label,
                            waiting && `${waiting} ${badge === 'drafts' ? 'not booked' : 'waiting'}`,
                            unseen && `${unseen} new`,
                        ]
                            .filter(Boolean)
                            .join(', ')}
                        onPress={open}
                        style={styles.tab}>
                        <Glyph name={icon} size={26} color={selected ? primary : faint} />
                        <Text kind="tag" color={selected ? 'primary' : 'muted'} maxFontSizeMultiplier={LARGEST_SCALE}>
                            {label}
                        </Text>
                        {unseen > 0 && (
                            <Text kind="tag" maxFontSizeMultiplier={1} style={[styles.badge, styles.news]}>
                                New
                            </Text>
                        )}
                        {waiting > 0 && (
                            <Text kind="tag" maxFontSizeMultiplier={LARGEST_SCALE} style={[styles.badge, styles.count]}>
                                {waiting > LARGEST_BADGE ? `${LARGEST_BADGE}+` : waiting}
                            </Text>
                        )}
                    </Tappable>
                );
            })}
        </View>
    );
}

const useStyles = themedStyles(colors => ({
    bar: {flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface},
    tab: {flex: 1, alignItems: 'center', paddingVertical: 7, gap: 1},
    badge: {
        position: 'absolute',
        top: 3,
        minWidth: 20,
        paddingHorizontal: 5,
        paddingVertical: 2,
        borderRadius: 10,
        overflow: 'hidden',
        textAlign: 'center',
        color: colors.surface,
    },
    count: {left: '55%', backgroundColor: colors.tones.wrong.text},
    news: {right: '62%', backgroundColor: colors.primary},
}));
