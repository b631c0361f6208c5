import {useIsFocused} from '@react-navigation/native';
import {createContext, type ReactElement, type ReactNode, useContext, useDeferredValue} from 'react';

const InFrontContext = createContext(true);

/** Tells a screen at once that it is in front, but that it has left only when the next screen has been drawn. */
export function InFrontProvider({children}: {children: ReactNode}): ReactElement {
    const focused = useIsFocused();
    const wasFocused = useDeferredValue(focused);
    return <InFrontContext.Provider value={focused || wasFocused}>{children}</InFrontContext.Provider>;
}

export function useInFront(): boolean {
    return useContext(InFrontContext);
}
