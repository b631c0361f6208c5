import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, hairline, themedStyles} from '../styles/theme';
import {Text} from './Text';

interface Props {
    title: string;
    left?: ReactNode;
    right?: ReactNode;
}

export function TopBar({title, left, right}: Props): ReactElement {
    const styles = useStyles();
    const {top} = useSafeAreaInsets();
    return (
        <View style={[styles.bar, {paddingTop: top + 4}]}>
            {left}
            <Text kind="title" role="heading" maxFontSizeMultiplier={1.3} style={[styles.title, !left && styles.first]}>
                {title}
            </Text>
            {right}
        </View>
    );
}

const useStyles = themedStyles(colors => ({
    bar: {flexDirection: 'row', alignItems: 'center', gap: 4, padding: 4, ...hairline(colors)},
    title: {flex: 1, paddingVertical: 12},
    first: {paddingLeft: GUTTER - 4},
}));
