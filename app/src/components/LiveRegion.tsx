import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, Platform, View, type ViewProps} from 'react-native';
import {useInFront} from '../navigation/InFront';

interface Props extends Pick<ViewProps, 'style' | 'children'> {
    role: 'alert' | 'status';
    /** The words that the children show. */
    spoken: string;
}

/** Is read out when it appears or changes. iOS has no live regions, so there it is announced. */
export function LiveRegion({spoken, ...view}: Props): ReactElement {
    const inFront = useInFront();
    useEffect(() => {
        if (Platform.OS === 'ios' && inFront) {
            AccessibilityInfo.announceForAccessibilityWithOptions(spoken, {queue: true});
        }
    }, [spoken, inFront]);
    return <View accessible aria-live="polite" {...view} />;
}
