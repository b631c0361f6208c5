import {useWorkspace} from '../hooks/useWorkspace';
import {type StackRoutes, useGo} from './routes';
import {TABS} from './tabs';

/** Closes the form and opens a screen in the tab under it. */
export function useShowAfterForm(): <Name extends keyof StackRoutes>(screen: Name, params: StackRoutes[Name]) => void {
    const go = useGo();
    const {member} = useWorkspace();
    return (screen, params) => {
        const tabs = TABS[member.role];
        const tab = tabs[go.getState().routes[0]?.state?.index ?? 0] ?? tabs[0];
        go.popTo('Tabs', {screen: `${tab.label} tab`, params: {screen, params}});
    };
}
