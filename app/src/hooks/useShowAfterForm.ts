import {type StackRoutes, useAppNavigation} from '../navigation/routes';
import {TABS} from '../navigation/tabs';
import {useWorkspace} from './useWorkspace';

/** Closes the form and opens a screen in the tab under it, unless another form lies between. */
export function useShowAfterForm(): <Name extends keyof StackRoutes>(screen: Name, params: StackRoutes[Name]) => void {
    const navigation = useAppNavigation();
    const {member} = useWorkspace();
    return (screen, params) => {
        if (navigation.getState().routes.length > 2) {
            return navigation.goBack();
        }
        const tabs = TABS[member.role];
        const tab = tabs[navigation.getState().routes[0]?.state?.index ?? 0] ?? tabs[0];
        navigation.popTo('Tabs', {screen: `${tab.label} tab`, params: {screen, params}});
    };
}
