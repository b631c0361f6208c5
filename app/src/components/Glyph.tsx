import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'react-native-paper';
import {useColors} from '../styles/theme';

interface Props {
    name: string;
    size?: number;
    color?: string;
}

/** An icon that only decorates, so screen readers pass over it. */
export function Glyph({name, size = 24, color}: Props): ReactElement {
    const {outline} = useColors();
    return (
        <View aria-hidden>
            <Icon source={name} size={size} color={color ?? outline} allowFontScaling={false} />
        </View>
    );
}
