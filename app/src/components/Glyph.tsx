import {memo, type ReactElement} from 'react';
import Icon from 'react-native-vector-icons/MaterialCommunityIcons';
import {useColors} from '../styles/theme';

interface Props {
    name: string;
    size?: number;
    color?: string;
}

/** An icon that only decorates, so screen readers pass over it. */
export const Glyph = memo(({name, size = 24, color}: Props): ReactElement => {
    const {outline} = useColors();
    return <Icon aria-hidden name={name} size={size} color={color ?? outline} style={{lineHeight: size}} />;
});
